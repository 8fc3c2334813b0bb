import { backupOf, restoreText } from '../../../test/support/backups';
import { addRecords } from '../../../test/support/books';
import { aClient, anEntry, aPayment, aProject, at, HOUR } from '../../../test/support/records';
import { testServices } from '../../../test/support/services';
import { openBooks } from '../store/openBooks';
import { exportBackup } from './exportBackup';
import { isBackupOverdue } from './reminder';
import { deleteAllData } from './replaceBooks';

async function phone() {
  let now = at('2027-01-07T15:00');
  const services = testServices({ clock: { now: () => now } });
  const books = await openBooks(services);
  await addRecords(books, { clients: [aClient()], projects: [aProject()] });
  return {
    books,
    services,
    work: () => addRecords(books, { payments: [aPayment()] }),
    save: (handOver = async () => true) => exportBackup(books, services, handOver),
    overdueAfter(days: number) {
      now += days * 24 * HOUR;
      return isBackupOverdue(books, services);
    },
  };
}

test('the 14 days run from the first change that no backup holds', async () => {
  const { work, save, overdueAfter } = await phone();
  await save();
  expect(await overdueAfter(100)).toBe(false);

  await work();
  expect(await overdueAfter(14)).toBe(false);
  await work();
  expect(await overdueAfter(0.01)).toBe(true);
});

test('only a backup that was saved ends the reminder', async () => {
  const { save, overdueAfter } = await phone();
  await save(async () => false);
  expect(await overdueAfter(15)).toBe(true);

  await save();
  expect(await overdueAfter(0)).toBe(false);
});

test('a change made while the save dialog is open is not in the backup', async () => {
  const { work, save, overdueAfter } = await phone();

  await save(() => work().then(() => true));

  expect(await overdueAfter(15)).toBe(true);
});

test('old time that was just entered counts as old work', async () => {
  const { books, overdueAfter } = await phone();

  await addRecords(books, { entries: [anEntry({ startedAt: at('2026-12-01T09:00') })] });

  expect(await overdueAfter(0)).toBe(true);
});

test('books restored from a file need no backup, and nor do empty ones', async () => {
  const { books, services, overdueAfter } = await phone();
  await restoreText(books, await backupOf(books), services);
  expect(await overdueAfter(30)).toBe(false);

  await deleteAllData(books, services, 'keep');
  expect(await overdueAfter(30)).toBe(false);
});

test('the reminder finds old time through an index', async () => {
  const { books, overdueAfter } = await phone();
  const queries = jest.spyOn(books, 'rows');
  await overdueAfter(0);

  const [[sql, args]] = queries.mock.calls;
  expect(await books.rows(`explain query plan ${sql}`, args)).toMatchObject([
    { detail: expect.stringMatching(/^SEARCH entries USING COVERING INDEX/) },
  ]);
});
