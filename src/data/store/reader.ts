import type { RecordOf, Table } from '../../domain/records/tables';
import { Refusal } from '../../domain/refusal';
import { toRecord, type SqlValue } from './columns';

export type RunQuery = (sql: string, args: SqlValue[]) => Promise<unknown[]>;

/**
 * Reads plain objects. Values always go in `args`, at most 999 of them. The SQL must run on SQLite 3.18,
 * which Android 8 has: no window functions, upsert, RETURNING, FILTER, IIF, TRUE, FALSE or JSON functions.
 */
export class Reader {
  private readonly runQuery: RunQuery;

  constructor(runQuery: RunQuery) {
    this.runQuery = runQuery;
  }

  /** The rows of any query, as SQLite gives them: booleans are 0 or 1, and JSON is text. */
  rows<Row>(sql: string, args: SqlValue[] = []): Promise<Row[]> {
    return this.runQuery(sql, args) as Promise<Row[]>;
  }

  /** Whole records. `clauses` is what follows the table's name, such as `where done = 0 order by title`. */
  async list<Name extends Table>(
    table: Name,
    clauses = '',
    args: SqlValue[] = [],
  ): Promise<RecordOf<Name>[]> {
    const rows = await this.rows<Record<string, SqlValue>>(`select * from ${table} ${clauses}`, args);
    return rows.map((row) => toRecord(table, row));
  }

  async count(table: Table, clauses = '', args: SqlValue[] = []): Promise<number> {
    const [row] = await this.rows<{ total: number }>(
      `select count(*) as total from ${table} ${clauses}`,
      args,
    );
    return row?.total ?? 0;
  }

  async find<Name extends Table>(table: Name, id: string): Promise<RecordOf<Name> | null> {
    const [record] = await this.list(table, 'where id = ?', [id]);
    return record ?? null;
  }

  /** Like `find`, for a record that has to be there. */
  async get<Name extends Table>(table: Name, id: string): Promise<RecordOf<Name>> {
    const record = await this.find(table, id);
    if (!record) throw new Refusal('recordGone');
    return record;
  }
}

/** `?, ?, ?`, one for each value. */
export function placeholders(values: readonly unknown[]): string {
  return values.map(() => '?').join(', ');
}
