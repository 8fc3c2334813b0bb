import { saveSettings } from '../../src/data/settings';
import { expect, test, type AppInBrowser } from '../support/journey';
import { pdfPages } from '../support/pdf';
import { aClient, anEntry, aProject, at } from '../support/records';

async function startProject(app: AppInBrowser, model: string, field: string, amount: string) {
  await app.open({ records: { clients: [aClient()] } });
  await app.tab('Projects');
  await app.tap('Add project');
  await app.type('Name', 'Robot character');
  await app.choose(model);
  await app.type(field, amount);
}

async function issuedText(app: AppInBrowser) {
  await app.type('Business name', 'Juniper Studio');
  return (await pdfPages((await app.download('Issue and share')).bytes)).join(' ');
}

test('a platform’s commission comes off a payment', async ({ app }) => {
  await startProject(app, 'Fixed', 'Price', '500');
  await app.pick('Platform', 'Add platform');
  await app.tap('Fiverr');
  await app.tap('Save');
  await expect(app.button('Platform, Fiverr')).toBeVisible();
  await app.tap('Save');

  await app.tap('Add payment');
  await app.type('Client paid', '200');
  await app.tap('Save');
  await app.expectFigures({ Net: '$160.00', Outstanding: '$300.00' });
});

test('a done revision adds to a fixed price, and half the price is invoiced with it', async ({ app }) => {
  await startProject(app, 'Fixed', 'Price', '300');
  await app.tap('Save');
  await app.tab('Revisions');
  await app.tap('Add revision');
  await app.type('Name', 'Second outfit');
  await app.type('Extra charge', '50');
  await app.tap('Save');
  await app.expectFigures({ Pending: '$50.00' });
  await app.tap('Mark done, Second outfit');
  await app.tab('Overview');
  await app.expectFigures({ Billed: '$350.00' });

  await app.tap('Create invoice');
  await app.choose('Percent');
  await app.type('Percent of the price', '50');
  const text = await issuedText(app);
  for (const part of [/50% of the fixed price/, /150\.00/, /Second outfit/, /Total\s+\$200\.00/])
    expect(text).toMatch(part);
  await app.tap('Back');
  await app.expectFigures({ Invoiced: '$200.00', Billed: '$350.00' });
});

test('a retainer bills each started month, and is invoiced with a discount', async ({ app }) => {
  await startProject(app, 'Retainer', 'Monthly fee', '500');
  await app.pick('Currency', 'EUR');
  await app.pickDate('Start date', '2026-11-06', 2);
  await expect(app.text(/Nov 6, 2026 · Dec 6, 2026 · Jan 6, 2027/)).toBeVisible();
  await app.tap('Save');
  await app.expectFigures({ Billed: '€1,500.00' });

  await app.tap('Create invoice');
  await app.tap('Add discount');
  await app.type('Discount %', '10');
  const text = await issuedText(app);
  for (const part of [
    /Nov 6 – Dec 5, 2026/,
    /Jan 6 – Feb 5, 2027/,
    /Subtotal\s+€1,500\.00/,
    /Total\s+€1,350\.00/,
  ])
    expect(text).toMatch(part);
});

test('hourly work is invoiced once under the next number, which cannot be used again', async ({
  app,
  page,
}) => {
  const entries = [anEntry({ endedAt: at('2027-01-07T09:46') })];
  await app.open({
    records: {
      clients: [aClient()],
      projects: [aProject({ hourlyRates: [{ from: 0, rate: 4800 }] })],
      entries,
    },
    prepare: (books) => saveSettings(books, { nextSeq: 7 }),
  });
  await app.tab('Projects');
  await app.tap(/^Booking API/);
  await app.tap('Create invoice');
  await app.type('Business name', 'Juniper Studio');
  await app.tap('Add tax');
  await app.type('Tax name', 'VAT');
  await app.type('Tax %', '19');
  await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    app.button('Issue and share').evaluate((button: HTMLElement) => [button.click(), button.click()]),
  ]);
  expect(await (await app.books()).count('invoices')).toBe(1);

  const again = await app.download('Share');
  const [text] = await pdfPages(again.bytes);
  expect(again.name).toBe('INV-2027-7.pdf');
  for (const part of [/0:46 × 48\.00 = 36\.80/, /VAT.*19%.*\$6\.99/, /Total\s+\$43\.79/])
    expect(text).toMatch(part);

  await app.tap('Back');
  await app.tap('Create invoice');
  await expect(app.field('Invoice number')).toHaveValue('INV-2027-8');
  await app.type('Invoice number', '7');
  await expect(app.text(/INV-2027-7 is already used/)).toBeVisible();
});
