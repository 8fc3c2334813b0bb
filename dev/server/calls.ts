import type { DatabaseAdapter } from '@nozbe/watermelondb';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import { mkdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { openAdapter } from '../../src/data/store/openBooks';
import type { AppFile, Files } from '../../src/services/files';
import type { PdfPrinter } from '../../src/services/pdf';
import { chromiumPdf } from './chromiumPdf';
import { nodeFiles, pathOf } from './nodeFiles';
import { nodeStorage } from './nodeStorage';

/** All that the page can ask of the server. */
export interface ServerCalls extends Files, Pick<PdfPrinter, 'print'> {
  readBase64(file: AppFile): Promise<string>;
  storedVersion(): Promise<number>;
  query(query: Parameters<DatabaseAdapter['unsafeQueryRaw']>[0]): Promise<unknown[]>;
  execute(work: Parameters<DatabaseAdapter['unsafeExecute']>[0]): Promise<void>;
  getLocal(key: string): Promise<string | undefined>;
  setLocal(key: string, value: string): Promise<void>;
  removeLocal(key: string): Promise<void>;
}

export function serverCalls(dataDir: string): ServerCalls {
  mkdirSync(dataDir, { recursive: true });
  const storage = nodeStorage(path.join(dataDir, 'books.db'));
  let opened: DatabaseAdapter | undefined;

  async function withAdapter<Value>(
    call: (adapter: DatabaseAdapter, done: ResultCallback<Value>) => void,
  ): Promise<Value> {
    const adapter = (opened ??= await openAdapter(storage));
    return new Promise((resolve, reject) =>
      call(adapter, (result) => ('error' in result ? reject(result.error) : resolve(result.value))),
    );
  }

  return {
    ...nodeFiles(dataDir),
    print: chromiumPdf(dataDir).print,
    readBase64: (file) => readFile(pathOf(dataDir, file), 'base64'),
    storedVersion: storage.storedVersion,
    query: (query) => withAdapter((adapter, done) => adapter.unsafeQueryRaw(query, done)),
    execute(work) {
      // Other statements, such as ATTACH, can name a file outside the data folder.
      const changesRows =
        'sqls' in work && work.sqls.every(([sql]) => /^\s*(insert|update|delete)\s/i.test(sql));
      if (!changesRows) throw new Error('Only rows can be changed');
      return withAdapter((adapter, done) => adapter.unsafeExecute(work, done));
    },
    getLocal: (key) => withAdapter((adapter, done) => adapter.getLocal(key, done)),
    setLocal: (key, value) => withAdapter((adapter, done) => adapter.setLocal(key, value, done)),
    removeLocal: (key) => withAdapter((adapter, done) => adapter.removeLocal(key, done)),
  };
}
