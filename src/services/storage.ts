import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

/** The one SQLite file that holds the books. */
export interface Storage {
  /** The file's schema version, read without changing it: 0 if there is none. Rejects if it is unreadable. */
  storedVersion(): Promise<number>;
  /** Creates or migrates the file. Check the version first: WatermelonDB erases a file it cannot migrate. */
  open(layout: { schema: AppSchema; migrations: SchemaMigrations }): Promise<DatabaseAdapter>;
}
