import AxeBuilder from '@axe-core/playwright';
import Papa from 'papaparse';
import { sumOf } from '../../src/domain/collections';
import { expect, test, type AppInBrowser } from '../support/journey';
import { aClient, aPayment, aProject } from '../support/records';
import { timeFiles } from '../support/timeFiles';

async function expectAccessible({ page }: AppInBrowser) {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);
}

async function chooseFile(app: AppInBrowser) {
  await app.tab('Settings');
  await app.tap('Import time');
  await app.upload('Choose file', 'harvest.csv', timeFiles.harvest.text);
}

test.describe('the import preview', () => {
  test.beforeEach(async ({ app }) => {
    await app.open({ now: '2026-11-20T15:00' });
    await chooseFile(app);
  });

  test('summarizes the file', async ({ app }) => {
    await app.expectFigures({ 'Total time': '3:45', Entries: '3', Dates: 'Nov 9 – Nov 10, 2026' });
    await expect(app.text(/Alder Works \(new\)\s+New project, £65.00 an hour/)).toBeVisible();
  });

  test('has no accessibility violations', ({ app }) => expectAccessible(app));
});

test.describe('after an import', () => {
  test.beforeEach(async ({ app }) => {
    await app.open({ now: '2026-11-20T15:00' });
    await chooseFile(app);
    await app.tap('Import 3 entries');
    await app.tap(/3 entries were imported/);
  });

  test('the imported time is not billed', async ({ app }) => {
    await app.tap(/^Shop/);
    await app.expectFigures({ Billed: '£0.00' });
  });

  test('Insights shows the imported hours', async ({ app }) => {
    await app.tab('Insights');
    await app.expectFigures({ Hours: '3:45' });
  });

  test('the same file cannot be imported again', async ({ app }) => {
    await chooseFile(app);
    await expect(app.text('Nothing to add: all 3 entries in this file are already here.')).toBeVisible();
    await expect(app.button('Import')).toBeDisabled();
  });

  test('the list of past imports has no accessibility violations', async ({ app }) => {
    await chooseFile(app);
    await app.tap('Close');
    await app.button('Undo harvest.csv').waitFor();
    await expectAccessible(app);
  });

  test('Undo deletes the imported records', async ({ app }) => {
    await app.tab('Settings');
    await app.tap('Import time');
    await app.tap('Undo harvest.csv');
    await app.tap('Undo import');
    await expect(app.text('The import is undone.')).toBeVisible();

    const books = await app.books();
    const rowCounts = [
      await books.count('entries'),
      await books.count('projects'),
      await books.count('clients'),
    ];
    expect(rowCounts).toEqual([0, 0, 0]);
  });
});

test.describe('the payment export from Insights', () => {
  test.beforeEach(async ({ app }) => {
    const payments = [
      aPayment({ id: 'euros', receivedOn: '2026-03-15', currency: 'EUR', amount: 20_000, commission: 4000 }),
      aPayment({
        receivedOn: '2026-03-18',
        currency: 'EUR',
        kind: 'refund',
        refundOf: 'euros',
        amount: 3333,
      }),
      aPayment({ receivedOn: '2026-03-19', currency: 'JPY', amount: 1667 }),
      aPayment({ receivedOn: '2026-03-19', currency: 'LKR' }),
      aPayment({ receivedOn: '2026-02-28' }),
    ];
    await app.open({
      now: '2026-03-20T15:00',
      records: { clients: [aClient()], projects: [aProject()], payments },
    });

    await app.tab('Insights');
    await app.tap('Export');
    await expect(app.text('Rate missing: 1 payment is in the file, but not in this total.')).toBeVisible();
  });

  async function downloadRows(app: AppInBrowser) {
    const { bytes } = await app.download('Share');
    return Papa.parse<Record<string, string>>(String(bytes), { header: true, skipEmptyLines: true }).data;
  }

  test('has no accessibility violations', ({ app }) => expectAccessible(app));

  test('is named after the period', async ({ app }) => {
    expect((await app.download('Share')).name).toBe('payments-from-2026-03-01-to-2026-03-31.csv');
  });

  test('has rows that add up to the net income', async ({ app }) => {
    const rows = await downloadRows(app);
    await app.tap('Back');

    expect(rows).toHaveLength(4);
    await app.expectFigures({
      'Net income': `$${sumOf(rows, (row) => Number(row['Converted net'])).toFixed(2)}`,
    });
  });
});
