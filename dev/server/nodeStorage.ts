import type SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type logger from '@nozbe/watermelondb/utils/common/logger';
import type Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import type { Storage } from '../../src/services/storage';

// Node's own loader, because Jest's React Native preset would pick the adapter's phone half.
const load = process.getBuiltinModule('module').createRequire(__filename);
const Adapter: typeof SQLiteAdapter = load('@nozbe/watermelondb/adapters/sqlite').default;
const Connection: typeof Sqlite = load('better-sqlite3');
const adapterLog: typeof logger = load('@nozbe/watermelondb/utils/common/logger').default;

adapterLog.silence();

/** WatermelonDB's Node adapter, on an absolute path that ends in `.db`, or on `:memory:`. */
export function nodeStorage(file: string): Storage {
  return {
    async storedVersion() {
      if (!existsSync(file)) return 0;
      const connection = new Connection(file, { fileMustExist: true });
      try {
        return Number(connection.pragma('user_version', { simple: true }));
      } finally {
        connection.close();
      }
    },
    async open(layout) {
      const adapter = new Adapter({ ...layout, dbName: file });
      await adapter.initializingPromise;
      return adapter;
    },
  };
}
