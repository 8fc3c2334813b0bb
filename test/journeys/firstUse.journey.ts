import { expect, test } from '../support/journey';
import { pdfPages } from '../support/pdf';

test('a fresh install opens on Today, with no sign-in and empty states everywhere', async ({ app }) => {
  await app.open();
  await expect(app.text('No time logged today')).toBeVisible();
  await app.tap('Go to Projects');
  await expect(app.text(/add a client first/)).toBeVisible();
  await app.tab('Clients');
  await expect(app.text('No clients yet')).toBeVisible();
  await app.tab('Insights');
  await expect(app.text(/^No payments in this period/)).toBeVisible();
});

test('from a new client to a shared PDF invoice, on the live dev server', async ({ app }) => {
  await app.open({ live: true });
  await expect(app.button('Go to Projects')).toBeVisible({ timeout: 120_000 });
  await app.tap('Go to Projects');
  await app.tap('Add client');
  await app.type('Name', 'Harbor Labs');
  await app.tap('Save');

  await expect(app.button('Client, Harbor Labs')).toBeVisible();
  await app.type('Name', 'Booking API');
  await app.type('Hourly rate', '40');
  await app.type('Commission %', '20');
  await app.tap('Save');

  await app.tab('Time');
  await app.tap('Add entry');
  await app.type('Duration', '2:30');
  await app.tap('Save');
  await app.tab('Overview');
  await app.expectFigures({ Billed: '$100.00' });

  await app.tap('Add payment');
  await app.type('Client paid', '50');
  await expect(app.field('You receive')).toHaveValue('40.00');
  await app.tap('Save');
  await app.expectFigures({ Paid: '$50.00', Commission: '-$10.00', Net: '$40.00', Outstanding: '$50.00' });

  await app.tap('Create invoice');
  await app.type('Business name', 'Juniper Studio');
  const pdf = await app.download('Issue and share');
  const [text] = await pdfPages(pdf.bytes);
  expect(pdf.name).toBe('INV-2027-1.pdf');
  for (const part of [
    /INV-2027-1/,
    /Juniper Studio/,
    /Harbor Labs/,
    /2:30 × 40\.00 = 100\.00/,
    /Total\s+\$100\.00/,
    /Amount due\s+\$50\.00/i,
  ])
    expect(text).toMatch(part);
});

test('a wide window offers the sample books, and asks before replacing data', async ({ app, page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await app.open();
  await app.tap('Load sample books');
  await app.tap('Keep my data');
  await expect(app.text('No time logged today')).toBeVisible();

  await app.tap('Load sample books');
  await app.tap('Replace all data');
  await expect(app.button(/^1 invoice overdue/)).toBeVisible();

  await page.setViewportSize({ width: 390, height: 844 });
  await expect(app.button('Load sample books')).toBeHidden();
});
