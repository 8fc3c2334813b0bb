import * as v from 'valibot';
import { chunksOf } from '../../domain/collections';
import { entry, type Entry } from '../../domain/records/work';
import { columns, toSqlValue, type Column, type SqlValue } from '../store/columns';
import { placeholders } from '../store/reader';
import { MAX_SQL_VALUES, type Transaction } from '../store/transaction';

const getSqlValue = (record: Entry, column: Column): SqlValue =>
  toSqlValue(column, record[column.name as keyof Entry]);

/**
 * Like `insertAll`, but binds a column that is constant across `entries` only once. A transaction retains its
 * bound values until it commits, so they dominate an import's memory use.
 */
export function insertEntries(transaction: Transaction, entries: Entry[]): void {
  const [first] = entries;
  if (!first) return;
  if (!entries.every((record) => v.is(entry, record))) throw new Error('Invalid entry');
  const varyingColumns = columns.entries.filter(
    (column) =>
      column.name === 'id' ||
      entries.some((record) => getSqlValue(record, column) !== getSqlValue(first, column)),
  );
  const constantColumns = columns.entries.filter((column) => !varyingColumns.includes(column));
  const columnNames = [...varyingColumns, ...constantColumns].map(({ name }) => name).join(', ');
  const selectList = ['*', ...constantColumns.map(() => '?')].join(', ');
  const rowPlaceholders = `(${placeholders(varyingColumns)})`;
  transaction.changed.add('entries');
  for (const chunk of chunksOf(
    entries,
    Math.floor((MAX_SQL_VALUES - constantColumns.length) / varyingColumns.length),
  )) {
    transaction.statements.push([
      `insert into entries (${columnNames}) select ${selectList} from (values ${chunk.map(() => rowPlaceholders).join()})`,
      constantColumns
        .map((column) => getSqlValue(first, column))
        .concat(...chunk.map((record) => varyingColumns.map((column) => getSqlValue(record, column)))),
    ]);
  }
}
