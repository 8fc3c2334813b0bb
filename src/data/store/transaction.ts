import randomId from '@nozbe/watermelondb/utils/common/randomId';
import * as v from 'valibot';
import { chunksOf } from '../../domain/collections';
import type { RecordOf, Table } from '../../domain/records/tables';
import { columns, toSqlValue, type Column, type SqlValue } from './columns';
import { placeholders, Reader } from './reader';

export const MAX_SQL_VALUES = 999;

export function newId(): string {
  return randomId();
}

function checkedValue(table: Table, column: Column, record: object): SqlValue {
  const checked = v.safeParse(column.field, (record as Record<string, unknown>)[column.name]);
  // Valibot's own message quotes the value, which must not reach a crash report.
  if (!checked.success) throw new Error(`Invalid ${table}.${column.name}`);
  return toSqlValue(column, checked.output);
}

/**
 * Collects the changes of one user action, to be saved together or not at all.
 * Its reads see the books as they were before any of those changes.
 */
export class Transaction extends Reader {
  readonly statements: [sql: string, args: SqlValue[]][] = [];
  readonly changed = new Set<Table>();

  insert<Name extends Table>(table: Name, record: RecordOf<Name>): void {
    this.insertAll(table, [record]);
  }

  insertAll<Name extends Table>(table: Name, records: readonly RecordOf<Name>[]): void {
    const all = columns[table];
    const names = all.map(({ name }) => `"${name}"`).join(', ');
    const row = `(${placeholders(all)})`;
    for (const chunk of chunksOf(records, Math.floor(MAX_SQL_VALUES / all.length))) {
      const values = chunk.flatMap((record) => all.map((column) => checkedValue(table, column, record)));
      this.add(table, `insert into ${table} (${names}) values ${chunk.map(() => row).join(',')}`, values);
    }
  }

  update<Name extends Table>(table: Name, id: string, changes: Partial<RecordOf<Name>>): void {
    this.updateAll(table, changes, 'where id = ?', [id]);
  }

  updateEach<Name extends Table>(
    table: Name,
    ids: readonly string[],
    changes: Partial<RecordOf<Name>>,
  ): void {
    for (const chunk of chunksOf(ids, MAX_SQL_VALUES - columns[table].length)) {
      this.updateAll(table, changes, `where id in (${placeholders(chunk)})`, chunk);
    }
  }

  updateAll<Name extends Table>(
    table: Name,
    changes: Partial<RecordOf<Name>>,
    clauses: string,
    args: SqlValue[] = [],
  ): void {
    const changing = columns[table].filter(({ name }) => name in changes);
    if (changing.length === 0) return;
    const assignments = changing.map(({ name }) => `"${name}" = ?`).join(', ');
    const values = changing.map((column) => checkedValue(table, column, changes));
    this.add(table, `update ${table} set ${assignments} ${clauses}`, [...values, ...args]);
  }

  remove(table: Table, id: string): void {
    this.removeAll(table, 'where id = ?', [id]);
  }

  removeAll(table: Table, clauses: string, args: SqlValue[] = []): void {
    this.add(table, `delete from ${table} ${clauses}`, args);
  }

  private add(table: Table, sql: string, args: SqlValue[]): void {
    this.changed.add(table);
    this.statements.push([sql, args]);
  }
}
