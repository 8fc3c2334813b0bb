import { backupOf, restoreText } from '../../../test/support/backups';
import { addRecords, booksWith } from '../../../test/support/books';
import { everyRow } from '../../../test/support/everyRow';
import { aClient, anEntry, aProject } from '../../../test/support/records';
import { testServices } from '../../../test/support/services';
import { ALL_TIME, exportCsv } from '../csv/exportCsv';
import { saveSettings } from '../settings';
import { listCopies } from './automaticCopies';
import { checkBackup } from './checkBackup';
import { OUTBOX } from './exportBackup';
import { deleteAllData, restoreBackup } from './replaceBooks';
import { keepSafetyCopy } from './safetyCopy';

const someBooks = () => booksWith({ clients: [aClient()], projects: [aProject()], entries: [anEntry()] });
const otherBackup = async () =>
  backupOf(await booksWith({ clients: [aClient({ id: 'oak', name: 'Oak & Ash' })] }));

async function restoreNewestCopy(books, services) {
  const [copy] = await listCopies(services.files);
  await restoreText(books, await services.files.read(copy.file), services);
}

test('a restore is one write, and its safety copy takes it back', async () => {
  const [books, services] = [await someBooks(), testServices()];
  const before = await everyRow(books);
  const listener = jest.fn();
  books.onChange(listener);

  await restoreText(books, await otherBackup(), services);
  expect(await books.list('clients')).toMatchObject([{ name: 'Oak & Ash' }]);
  expect(listener).toHaveBeenCalledTimes(1);

  await restoreNewestCopy(books, services);
  expect(await everyRow(books)).toEqual(before);
});

test('a restore that the database refuses part-way changes neither the books nor the copies', async () => {
  const [books, services] = [await someBooks(), testServices()];
  for (let round = 0; round < 3; round++) await keepSafetyCopy(books, services, 'restore');
  const before = [await everyRow(books), await listCopies(services.files)];
  const backup = await checkBackup(await otherBackup());
  backup.tables.entries = [anEntry({ id: 'twice' }), anEntry({ id: 'twice' })];

  await expect(restoreBackup(books, services, backup, 'file')).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_PRIMARYKEY',
  });

  expect([await everyRow(books), await listCopies(services.files)]).toEqual(before);
});

test('reference rates are neither backed up nor taken from a file', async () => {
  const rate = { id: 'rate', currency: 'USD', date: '2026-03-13', perEur: '1.1476' };
  const books = await booksWith({ referenceRates: [rate] });
  const json = JSON.parse(await backupOf(books));
  expect(json.tables).not.toHaveProperty('referenceRates');

  json.tables.referenceRates = [{ ...rate, perEur: '9' }];
  await restoreText(books, JSON.stringify(json));

  expect(await books.list('referenceRates')).toEqual([rate]);
});

test('progress only ever goes forward, in many steps', async () => {
  const books = await someBooks();
  await addRecords(books, { entries: Array.from({ length: 5000 }, () => anEntry()) });
  const [checking, restoring]: number[][] = [[], []];

  const backup = await checkBackup(await backupOf(books), (done) => void checking.push(done));
  await restoreBackup(books, testServices(), backup, 'file', (done) => void restoring.push(done));

  for (const steps of [checking, restoring]) {
    expect(steps).toEqual([...steps].sort((a, b) => a - b));
    expect(new Set(steps).size).toBeGreaterThan(10);
    expect(steps.at(-1)).toBeLessThanOrEqual(1);
  }
});

test('deleting all data leaves new books, and a copy to go back to', async () => {
  const [books, services] = [await someBooks(), testServices()];
  await saveSettings(books, { nextSeq: 12 });
  const before = await everyRow(books);

  await deleteAllData(books, services, 'keep');
  expect(await everyRow(books)).toEqual(await everyRow(await booksWith()));

  await deleteAllData(books, services, 'keep');
  await restoreNewestCopy(books, services);
  expect(await everyRow(books)).toEqual(before);
});

test('nothing is deleted when the copy cannot be kept', async () => {
  const [books, services] = [await someBooks(), testServices()];
  services.files.append = () => Promise.reject(new Error('No space'));

  await expect(deleteAllData(books, services, 'keep')).rejects.toThrow('No space');

  expect(await books.count('entries')).toBe(1);
});

test('erasing takes the automatic copies and the files that were shared too', async () => {
  const [books, services] = [await someBooks(), testServices()];
  await keepSafetyCopy(books, services, 'import');
  await backupOf(books, services);
  const csv = await exportCsv(books, services.files, {
    kind: 'time',
    range: ALL_TIME,
    zone: 'UTC',
    decimalSeparator: '.',
  });
  await services.files.write({ folder: 'cache', path: 'INV-1.pdf' }, '%PDF');

  expect(await deleteAllData(books, services, 'erase')).toBe('deleted');

  expect([await listCopies(services.files), await services.files.list(OUTBOX)]).toEqual([[], []]);
  expect(await services.files.list({ folder: 'cache', path: '' })).toEqual([]);
  await expect(services.files.read(csv)).rejects.toMatchObject({ code: 'ENOENT' });
});

test('copies that cannot be erased are reported', async () => {
  const services = testServices();
  services.files.remove = () => Promise.reject(new Error('Busy'));

  expect(await deleteAllData(await someBooks(), services, 'erase')).toBe('copiesRemain');
});
