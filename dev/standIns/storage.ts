import type { DatabaseAdapter } from '@nozbe/watermelondb';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import type { Storage } from '../../src/services/storage';
import { lineToServer } from './server';

const call = lineToServer();

function answer<Value>(result: Promise<Value>, callback: ResultCallback<Value>): void {
  result.then(
    (value) => callback({ value }),
    (error: Error) => callback({ error }),
  );
}

/** The books use no models, so these are all the adapter calls that they make. */
const forwarded: Partial<DatabaseAdapter> = {
  unsafeQueryRaw: (query, callback) => answer(call('query', query), callback),
  unsafeExecute: (work, callback) => answer(call('execute', work), callback),
  getLocal: (key, callback) => answer(call('getLocal', key), callback),
  setLocal: (key, value, callback) => answer(call('setLocal', key, value), callback),
  removeLocal: (key, callback) => answer(call('removeLocal', key), callback),
};

/** Forwards to WatermelonDB's Node adapter in the dev server. */
export const storage: Storage = {
  storedVersion: () => call('storedVersion'),
  open: async (layout) => ({ ...layout, ...forwarded }) as DatabaseAdapter,
};
