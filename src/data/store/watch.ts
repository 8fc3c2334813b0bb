import { tableNames, type Table } from '../../domain/records/tables';
import type { Books } from './books';
import { Reader } from './reader';

const anyTable = new RegExp(`\\b(${tableNames.join('|')})\\b`, 'g');

/**
 * Runs a read now, and again after each write to a table that its SQL named. A result that a write
 * overtook is dropped, so what arrives is always consistent. Returns a function that stops it.
 */
export function watch<Result>(
  books: Books,
  read: (reader: Reader) => Promise<Result>,
  onResult: (result: Result) => void,
  onError: (error: unknown) => void,
): () => void {
  const tablesRead = new Set<Table>();
  const reader = new Reader((sql, args) => {
    sql.match(anyTable)?.forEach((table) => tablesRead.add(table as Table));
    return books.rows(sql, args);
  });
  let latestRun = 0;

  function run(): void {
    const thisRun = ++latestRun;
    read(reader).then(
      (result) => thisRun === latestRun && onResult(result),
      (error: unknown) => thisRun === latestRun && onError(error),
    );
  }

  const stopListening = books.onChange((changed) => {
    if ([...changed].some((table) => tablesRead.has(table))) run();
  });
  run();
  return () => {
    latestRun++;
    stopListening();
  };
}
