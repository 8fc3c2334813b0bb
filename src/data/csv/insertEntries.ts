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
  const [firstEntry] = entries;
  if (!firstEntry) return;
  const invalidIndex = entries.findIndex((record) => !v.is(entry, record));
  if (invalidIndex >= 0) throw new Error(`entries[${invalidIndex}] does not match the entry schema`);
  const varyingColumns = columns.entries.filter(
    (column) =>
      column.name === 'id' ||
      entries.some((record) => getSqlValue(record, column) !== getSqlValue(firstEntry, column)),
  );
  const constantColumns = columns.entries.filter((column) => !varyingColumns.includes(column));
  const columnNames = [...varyingColumns, ...constantColumns].map(({ name }) => name).join(', ');
  const selectList = ['*', ...constantColumns.map(() => '?')].join(', ');
  const rowPlaceholders = `(${placeholders(varyingColumns)})`;
  transaction.changed.add('entries');
  const rowsPerStatement = Math.floor((MAX_SQL_VALUES - constantColumns.length) / varyingColumns.length);
  const constantValues = constantColumns.map((column) => getSqlValue(firstEntry, column));
  for (const chunk of chunksOf(entries, rowsPerStatement)) {
    const rowValues = chunk.map((record) => varyingColumns.map((column) => getSqlValue(record, column)));
    transaction.statements.push([
      `insert into entries (${columnNames}) select ${selectList} from (values ${chunk.map(() => rowPlaceholders).join()})`,
      constantValues.concat(...rowValues),
    ]);
  }
}
