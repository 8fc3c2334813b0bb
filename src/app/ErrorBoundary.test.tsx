import { screen } from '@testing-library/react-native';
import { inspect } from 'node:util';
import { aClient } from '../../test/support/records';
import { renderApp, tap } from '../../test/support/renderApp';
import { addCopy } from '../data/backup/automaticCopies';

async function crashedApp() {
  const app = await renderApp({ records: { clients: [aClient()] } });
  // React logs what a boundary catches.
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const reads = jest.spyOn(app.books, 'rows').mockRejectedValue(new Error('Harbor Labs owes 1190.00'));
  await tap('Clients', 'tab');
  await screen.findByText('Something went wrong');
  reads.mockRestore();
  log.mockRestore();
  return app;
}

test('a crash is reported with no name or amount, and there is a way back', async () => {
  const { services } = await crashedApp();
  const reports = jest.mocked(services.monitoring.error).mock.calls;
  expect(reports).toHaveLength(1);
  expect(inspect(reports, { showHidden: true, depth: 9 })).not.toMatch(/Harbor|1190\.00/);

  await tap('Back to Today');
  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('the books can be backed up from the crash screen, and a failure says so', async () => {
  const { services } = await crashedApp();
  let saved = '';
  jest
    .mocked(services.pickers.saveFile)
    .mockRejectedValueOnce(new Error('No space'))
    .mockImplementationOnce(async (file) => Boolean((saved = await services.files.read(file))));

  await tap('Back up now');
  await screen.findByText(/The backup could not be saved/);
  await tap('Back up now');
  await screen.findByText('Backup saved.');
  expect(saved).toContain('Harbor Labs');
});

test('the newest automatic copy is offered when the database cannot be backed up', async () => {
  const { books, services } = await crashedApp();
  await addCopy(books, services, 'daily');
  jest.spyOn(books, 'rows').mockRejectedValue(new Error('database disk image is malformed'));
  await tap('Back up now');

  expect(await screen.findByRole('button', { name: 'Save the copy' })).toBeOnTheScreen();
});
