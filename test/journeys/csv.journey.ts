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

test('history is imported, shows in Insights, is not added twice, and is undone', async ({ app }) => {
  async function chooseFile() {
    await app.tab('Settings');
    await app.tap('Import time');
    await app.upload('Choose file', 'harvest.csv', timeFiles.harvest.text);
  }
  await app.open({ now: '2026-11-20T15:00' });

  await chooseFile();
  await app.expectFigures({ 'Total time': '3:45', Entries: '3', Dates: 'Nov 9 – Nov 10, 2026' });
  await expect(app.text(/Alder Works \(new\)\s+New project, £65.00 an hour/)).toBeVisible();
  await expectAccessible(app);
  await app.tap('Import 3 entries');
  await app.tap(/3 entries were imported/);

  await app.tap(/^Shop/);
  await app.expectFigures({ Billed: '£0.00' });
  await app.tap('Back');
  await app.tab('Insights');
  await app.expectFigures({ Hours: '3:45' });

  await chooseFile();
  await expect(app.text('Nothing to add: all 3 entries in this file are already here.')).toBeVisible();
  await expect(app.button('Import')).toBeDisabled();
  await app.tap('Close');

  await expectAccessible(app);
  await app.tap('Undo harvest.csv');
  await app.tap('Undo import');
  await expect(app.text('The import is undone.')).toBeVisible();
  const books = await app.books();
  expect([await books.count('entries'), await books.count('projects'), await books.count('clients')]).toEqual(
    [0, 0, 0],
  );
});

test('the payments exported from Insights add up to its net income', async ({ app }) => {
  const payments = [
    aPayment({ id: 'euros', receivedOn: '2026-03-15', currency: 'EUR', amount: 20_000, commission: 4000 }),
    aPayment({ receivedOn: '2026-03-18', currency: 'EUR', kind: 'refund', refundOf: 'euros', amount: 3333 }),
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
  await expectAccessible(app);
  const { name, bytes } = await app.download('Share');
  await app.tap('Back');

  const { data } = Papa.parse<Record<string, string>>(String(bytes), { header: true, skipEmptyLines: true });
  expect([name, data.length]).toEqual(['payments-from-2026-03-01-to-2026-03-31.csv', 4]);
  await app.expectFigures({
    'Net income': `$${sumOf(data, (row) => Number(row['Converted net'])).toFixed(2)}`,
  });
});
