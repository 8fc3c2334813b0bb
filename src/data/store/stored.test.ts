import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { backupOf, restoreText } from '../../../test/support/backups';
import { booksWith } from '../../../test/support/books';
import { everyRow } from '../../../test/support/everyRow';
import { everyTotal } from '../../../test/support/everyTotal';
import { scratchFolder } from '../../../test/support/services';
import { BACKUP_VERSION } from '../../domain/backup/format';
import type { Books } from './books';
import { schema } from './schema';

// When a record changes, these fail until "Changing the format" in docs/backup.md has been followed.

const stored = (...parts: string[]) => path.join(__dirname, '../../../test/stored', ...parts);
const versionsUpTo = (last: number) => Array.from({ length: last }, (_, index) => index + 1);

async function expectEverythingIn(books: Books, folder: string) {
  const { rows, totals } = JSON.parse(readFileSync(stored(folder, 'expected.json'), 'utf8'));
  expect(Object.keys(rows).filter((table) => rows[table].length === 0)).toEqual([]);
  expect(await everyRow(books)).toMatchObject(rows);
  expect(await everyTotal(books)).toEqual(totals);
}

/** A migration adds its columns at the end, so their order does not count. */
function layoutOf(books: Books) {
  return books.rows(
    `select tables.name as owner, columns.name as part from sqlite_master tables, pragma_table_info(tables.name) columns
     union select tbl_name, sql from sqlite_master where type = 'index' order by 1, 2`,
  );
}

describe.each(versionsUpTo(schema.version))('the stored database of version %i', (version) => {
  function open() {
    const copy = path.join(scratchFolder(), 'books.db');
    copyFileSync(stored(`database-${version}`, 'books.db'), copy);
    return booksWith({}, copy);
  }

  test('opens with the tables, columns and indexes of a new one', async () => {
    expect(await layoutOf(await open())).toEqual(await layoutOf(await booksWith()));
  });

  test('opens with every record and total', async () => {
    await expectEverythingIn(await open(), `database-${version}`);
  });

  test('can be backed up and restored, so its lists and documents have today’s fields too', async () => {
    const books = await open();
    await restoreText(books, await backupOf(books));

    await expectEverythingIn(books, `database-${version}`);
  });
});

test.each(versionsUpTo(BACKUP_VERSION))(
  'the stored backup of version %i restores every record and total',
  async (version) => {
    const books = await booksWith();

    await restoreText(books, readFileSync(stored(`backup-${version}`, 'backup.json'), 'utf8'));

    await expectEverythingIn(books, `backup-${version}`);
  },
);
