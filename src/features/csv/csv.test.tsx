import { screen } from '@testing-library/react-native';
import { testLocale } from '../../../test/support/books';
import { aClient, aPayment, aProject, at } from '../../../test/support/records';
import { renderApp, tap, type } from '../../../test/support/renderApp';
import { ambiguousFile } from '../../../test/support/timeFiles';
import type { Services } from '../../services/services';

async function chooseFile(file: { text: string } | { tooLarge: true }) {
  const app = await renderApp();
  jest
    .mocked(app.services.pickers.pickTextFile)
    .mockResolvedValue({ name: 'hours.csv', tooLarge: false, ...file });
  await tap('Settings', 'tab');
  await tap('Import time');
  await tap('Choose file');
  return app;
}

async function importSingleEntry() {
  await tap('Import 1 entry');
  await screen.findByText('1 entry was imported.');
}

describe('import', () => {
  const text = 'Start,Duration\n2026-11-05 08:00,1:30';

  test('is disabled while the date order is ambiguous', async () => {
    await chooseFile({ text: ambiguousFile });

    expect(await screen.findByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('uses the selected date order', async () => {
    const { books } = await chooseFile({ text: ambiguousFile });
    await tap('Month first: May 11, 2026', 'radio');
    await importSingleEntry();

    expect(await books.list('entries')).toMatchObject([{ startedAt: at('2026-05-11T08:00') }]);
  });

  test('uses the selected year', async () => {
    const { books } = await chooseFile({ text: 'Date,Hours\n4-May,2' });
    await tap('2026', 'radio');
    await importSingleEntry();

    expect(await books.list('entries')).toMatchObject([{ startedAt: at('2026-05-04T09:00') }]);
  });

  test('uses the selected time zone', async () => {
    const { books } = await chooseFile({ text });
    await tap('Time zone, UTC');
    await type('Search', 'sri lanka');
    await tap(/Colombo/);
    await importSingleEntry();

    expect(await books.list('entries')).toMatchObject([{ startedAt: at('2026-11-05T02:30') }]);
  });

  test('uses the selected columns', async () => {
    await chooseFile({ text: 'Päivä;Kesto\n17.3.2026;1,5' });
    await tap('Date, None');
    await tap(/^Päivä/);
    await tap('Duration, None');
    await tap(/^Kesto/);

    expect(await screen.findByLabelText('Total time 1:30')).toBeOnTheScreen();
  });

  test('uses the entered fallback client', async () => {
    const { books } = await chooseFile({ text });
    await tap(/^Rows without a client or project/);
    await type('Client', 'Fern Press');
    await tap('OK');
    await screen.findByText('Fern Press · Imported time');
    await importSingleEntry();

    expect(await books.list('clients')).toMatchObject([{ name: 'Fern Press' }]);
  });

  test('marks entries as settled by default', async () => {
    const { books } = await chooseFile({ text });
    await importSingleEntry();

    expect(await books.list('entries')).toMatchObject([{ settled: true }]);
  });

  test('leaves entries unsettled if the settled date is cleared', async () => {
    const { books } = await chooseFile({ text });
    await tap('Clear Settled elsewhere up to');
    await importSingleEntry();

    expect(await books.list('entries')).toMatchObject([{ settled: false }]);
  });

  test('shows the number of skipped rows', async () => {
    await chooseFile({ text: `${text}\nnext week,2:00` });

    expect(await screen.findByLabelText('Skipped rows 1')).toBeOnTheScreen();
  });

  test('rejects a file over 50 MB', async () => {
    const { services } = await chooseFile({ tooLarge: true });

    expect(services.pickers.pickTextFile).toHaveBeenCalledWith(50_000_000);
    expect(await screen.findByText(/^This file is over 50 MB/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  async function openExport(decimalSeparator = '.') {
    const payments = [
      aPayment({ receivedOn: '2026-10-01', amount: 1250 }),
      aPayment({ receivedOn: '2026-09-30' }),
    ];
    const { services } = await renderApp({
      records: { clients: [aClient()], projects: [aProject()], payments },
      services: { locale: { current: () => ({ ...testLocale, decimalSeparator }) } },
    });
    await tap('Settings', 'tab');
    await tap('Export');
    return services;
  }

  async function saveLastQuarterPayments(services: Services) {
    await tap('Payments', 'radio');
    await tap('Period, All time');
    await tap('Last quarter');
    await screen.findByLabelText('Net $12.50');
    await tap('Save file');
    await screen.findByText('The file is saved.');
    return jest.mocked(services.pickers.saveFile).mock.calls[0][0];
  }

  test('is disabled if the period has no rows', async () => {
    await openExport();

    expect(await screen.findByText('No time in this period.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  test('starts a custom period as the year to date', async () => {
    await openExport();
    await tap('Period, All time');
    await tap('Custom');

    expect(await screen.findByRole('button', { name: 'From, Jan 1, 2027' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'To, Jan 7, 2027' })).toBeOnTheScreen();
  });

  test('names the file after its kind and period', async () => {
    const file = await saveLastQuarterPayments(await openExport());

    expect(file.path).toBe('export/payments-from-2026-10-01-to-2026-12-31.csv');
  });

  test('defaults to the decimal separator of the device', async () => {
    const services = await openExport(',');
    const file = await saveLastQuarterPayments(services);

    expect(await services.files.read(file)).toContain(';USD;12,50;');
  });
});
