import { nodeStorage } from '../../dev/server/nodeStorage';
import type { Books } from '../../src/data/store/books';
import { openBooks } from '../../src/data/store/openBooks';
import { tableNames, type RecordOf, type Table } from '../../src/domain/records/tables';
import type { DeviceLocale } from '../../src/services/locale';

export const testLocale: DeviceLocale = {
  tag: 'en-US',
  country: 'US',
  currency: 'USD',
  zone: 'UTC',
  uses24HourClock: true,
  decimalSeparator: '.',
};

export type Records = { [Name in Table]?: RecordOf<Name>[] };

export function addRecords(books: Books, records: Records) {
  return books.write((transaction) => {
    for (const [table, rows] of Object.entries(records)) transaction.insertAll(table as Table, rows);
  });
}

/** Fresh books on real SQLite, in memory unless a file is named, holding the given records. */
export async function booksWith(records: Records = {}, file = ':memory:') {
  const books = await openBooks({ storage: nodeStorage(file), locale: { current: () => testLocale } });
  await addRecords(books, records);
  return books;
}

export function everythingIn(books: Books) {
  return Promise.all(tableNames.map((table) => books.list(table, 'order by id')));
}
