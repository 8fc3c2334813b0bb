import { render, screen, waitFor } from '@testing-library/react-native';
import { backupOf } from '../../../test/support/backups';
import { booksWith } from '../../../test/support/books';
import { aClient, anEntry, aProject, at } from '../../../test/support/records';
import { renderApp, settle, tap } from '../../../test/support/renderApp';
import { testServices } from '../../../test/support/services';
import { App } from '../../app/App';
import { listCopies } from '../../data/backup/automaticCopies';
import { keepSafetyCopy } from '../../data/backup/safetyCopy';
import { readSettings, saveSettings } from '../../data/settings';

const records = { clients: [aClient()], projects: [aProject()], entries: [anEntry(), anEntry()] };

async function openBackup() {
  const app = await renderApp({ records });
  await tap('Settings', 'tab');
  await tap(/^Backup and restore/);
  return app;
}

async function chooseFile(services, file: { text: string } | { tooLarge: true }) {
  services.pickers.pickTextFile.mockResolvedValueOnce({ name: 'backup.json', tooLarge: false, ...file });
  await tap('Restore from file');
}

async function olderBackup() {
  const books = await booksWith({ clients: [aClient({ name: 'Oak & Ash' })] });
  await saveSettings(books, { nextSeq: 7 });
  return backupOf(books, testServices({ clock: { now: () => at('2026-12-01T08:30') } }));
}

test('Settings shows when a backup was saved, and a cancelled or failed one does not count', async () => {
  const { services } = await openBackup();
  services.pickers.saveFile.mockResolvedValueOnce(false).mockRejectedValueOnce(new Error('No space'));

  await tap('Back up now');
  await waitFor(() => expect(services.pickers.saveFile).toHaveBeenCalled());
  await tap('Back up now');
  expect(await screen.findByText(/^The backup could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Last saved Never')).toBeOnTheScreen();

  await tap('Back up now');
  expect(await screen.findByLabelText('Last saved Jan 7, 2027')).toBeOnTheScreen();
  await tap('Back');
  expect(await screen.findByText('Last saved Jan 7, 2027 at 15:00')).toBeOnTheScreen();
});

test('a shared backup counts only once the user says that it arrived', async () => {
  const { services } = await openBackup();

  await tap('Share backup');
  await tap('No');
  expect(screen.getByLabelText('Last saved Never')).toBeOnTheScreen();

  await tap('Share backup');
  await tap('Yes, it is saved');
  expect(await screen.findByLabelText('Last saved Jan 7, 2027')).toBeOnTheScreen();
  expect(services.share.file.mock.lastCall[0]).toEqual({
    folder: 'cache',
    path: 'backup/freelancer-tracker-2027-01-07.json',
  });
});

test('a restore shows the file beside the present books, and waits for a yes', async () => {
  const { books, services } = await openBackup();
  await chooseFile(services, { text: await olderBackup() });

  expect(await screen.findByLabelText('Saved Dec 1, 2026 at 08:30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time entries: 0 in the backup, 2 now')).toBeOnTheScreen();
  expect(screen.getByText(/^The next invoice number will be INV-2027-7\./)).toBeOnTheScreen();
  expect(await books.count('entries')).toBe(2);

  await tap('Replace all data');
  expect(await screen.findByText('Before a restore')).toBeOnTheScreen();
  expect(await books.count('entries')).toBe(0);
  await waitFor(() => expect(services.monitoring.breadcrumb).toHaveBeenCalledWith('backup_restored'));
});

test.each([
  ['Skip them', 12],
  ['Use them again', 7],
])('when the invoice number goes back, “%s” leaves it at %i', async (answer, nextSeq) => {
  const { books, services } = await openBackup();
  await settle(() => saveSettings(books, { nextSeq: 12 }));
  await chooseFile(services, { text: await olderBackup() });
  expect(
    await screen.findByText('The next invoice number goes back from INV-2027-12 to INV-2027-7.'),
  ).toBeOnTheScreen();

  await tap('Replace all data');
  await tap(answer);

  await waitFor(async () => expect(await readSettings(books)).toMatchObject({ nextSeq }));
});

test('a bad file’s message names the cause', async () => {
  const { services } = await openBackup();

  await chooseFile(services, { tooLarge: true });
  expect(await screen.findByText(/^This file is over 100 MB/)).toBeOnTheScreen();
  expect(services.pickers.pickTextFile).toHaveBeenCalledWith(100_000_000);
  await tap('OK');

  await chooseFile(services, {
    text: (await olderBackup()).replace('"defaultCurrency":"USD"', '"defaultCurrency":5'),
  });
  expect(
    await screen.findByText(
      'Client 1 (“Oak & Ash”) in this backup is wrong: “defaultCurrency” is missing or not valid. Nothing was changed.',
    ),
  ).toBeOnTheScreen();
});

test('deleting all data asks first, and can erase the automatic copies too', async () => {
  const { books, services } = await openBackup();
  await settle(() => keepSafetyCopy(books, services, 'import'));

  await tap('Delete all data');
  expect(await screen.findByLabelText('Time entries 2')).toBeOnTheScreen();
  await tap('Erase the automatic copies too', 'switch');
  await tap('Delete all data');

  expect(await screen.findByText('All data deleted')).toBeOnTheScreen();
  expect([await books.count('entries'), await listCopies(services.files)]).toEqual([0, []]);
});

test('books from a newer version ask for an update, and are not opened', async () => {
  const storage = { storedVersion: async () => 999, open: jest.fn() };
  render(<App services={testServices({ storage })} />);

  expect(await screen.findByText('Update the app to open your books')).toBeOnTheScreen();
  expect(storage.open).not.toHaveBeenCalled();
});

test('books that will not open offer the newest automatic copy, and another try', async () => {
  const services = testServices();
  await keepSafetyCopy(await booksWith(records), services, 'import');
  jest.spyOn(services.storage, 'storedVersion').mockRejectedValueOnce(new Error('Unreadable'));
  render(<App services={services} />);

  await tap('Save the copy');
  expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  expect(await services.files.read(services.pickers.saveFile.mock.lastCall[0])).toContain('Harbor Labs');

  await tap('Try again');
  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('the restore preview reports a running timer in the backup', async () => {
  const { services } = await openBackup();
  const books = await booksWith({ ...records, entries: [anEntry({ endedAt: null })] });
  await chooseFile(services, { text: await backupOf(books, testServices()) });

  expect(await screen.findByText(/A timer was running/)).toBeOnTheScreen();
});
