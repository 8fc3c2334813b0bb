import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { Platform } from 'react-native';
import type { Storage } from '../src/services/storage';
import DatabaseProbe from './specs/NativeDatabaseProbe';

const NAME = 'books';

const probe = (sql: string): Promise<string | null> => DatabaseProbe.firstValue(NAME, sql);

async function wouldSurviveOpening(version: number): Promise<boolean> {
  // WatermelonDB erases whatever it finds at version 0.
  if (version === 0) {
    return Number(await probe("select count(*) from sqlite_master where name <> 'android_metadata'")) === 0;
  }
  // Android deletes the whole file as soon as one of WatermelonDB's queries meets a damaged page.
  return Platform.OS !== 'android' || (await probe('pragma quick_check(1)')) === 'ok';
}

export const storage: Storage = {
  async storedVersion() {
    const stored = await probe('pragma user_version');
    if (!stored) return 0;
    if (!(await wouldSurviveOpening(Number(stored)))) throw new Error('The database is damaged');
    return Number(stored);
  },
  async open(layout) {
    const adapter = new SQLiteAdapter({ ...layout, dbName: NAME, jsi: false });
    await adapter.initializingPromise;
    return adapter;
  },
};
