import { Database, Model, Q, type DatabaseAdapter } from '@nozbe/watermelondb';
import type { Table } from '../../domain/records/tables';
import { Reader } from './reader';
import { Transaction } from './transaction';

/** WatermelonDB runs raw queries through a collection, so it is given one. No model is ever loaded. */
class QueryAnchor extends Model {
  static table: Table = 'settings';
}

type ChangeListener = (changed: ReadonlySet<Table>) => void;

/**
 * The open database. Everything is read and written as rows, because WatermelonDB's cached models
 * go stale after a failed batch or a restore, and can then overwrite good data.
 */
export class Books extends Reader {
  private readonly database: Database;
  private readonly listeners = new Set<ChangeListener>();

  constructor(adapter: DatabaseAdapter) {
    const database = new Database({ adapter, modelClasses: [QueryAnchor] });
    const anchor = database.get(QueryAnchor.table);
    super((sql, args) => anchor.query(Q.unsafeSqlQuery(sql, args)).unsafeFetchRaw());
    this.database = database;
  }

  /** Small facts about this device, which no backup holds and no restore replaces. */
  get device(): Database['localStorage'] {
    return this.database.localStorage;
  }

  /** Runs one action at a time, so what it reads still holds when its changes are saved. Never nest it. */
  write<Result>(action: (transaction: Transaction) => Result | Promise<Result>): Promise<Result> {
    return this.database.write(async () => {
      const transaction = new Transaction((sql, args) => this.rows(sql, args));
      const result = await action(transaction);
      if (transaction.statements.length > 0) {
        await this.database.adapter.unsafeExecute({ sqls: transaction.statements });
        for (const listener of [...this.listeners]) listener(transaction.changed);
      }
      return result;
    });
  }

  /** Holds writes back until a read of several queries has finished. */
  readConsistently<Result>(read: (reader: Reader) => Promise<Result>): Promise<Result> {
    return this.database.read(() => read(this));
  }

  /** Hears of every saved write. Returns a function that stops listening. */
  onChange(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
