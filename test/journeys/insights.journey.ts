import AxeBuilder from '@axe-core/playwright';
import { twoPlatforms } from '../support/insights';
import { expect, test } from '../support/journey';
import { aClient, aPayment, aProject } from '../support/records';

test('grouping the month by platform shows two bars with their net totals', async ({ app, page }) => {
  await app.open({ records: twoPlatforms });
  await app.tab('Insights');
  await app.choose('Platform');

  await app.expectFigures({ 'Net income': '$610.00', Gross: '$700.00', Commission: '-$90.00' });
  const chart = page.getByRole('img', { name: 'Net income: Upwork $450.00, Fiverr $160.00' });
  const bars = await chart.locator('rect:has(+ text)').all();
  const [upwork, fiverr] = await Promise.all(bars.map((bar) => bar.boundingBox()));
  expect(bars).toHaveLength(2);
  expect(upwork!.height / fiverr!.height).toBeCloseTo(450 / 160, 1);
  await expect(app.text('$45.00/h')).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);

  await page.mouse.click(fiverr!.x + fiverr!.width / 2, fiverr!.y + fiverr!.height / 2);
  await app.expectFigures({ 'Net income': '$160.00' });
  await app.tap(/Jan 7, 2027 · \$200.00 paid/);
  await expect(app.field('Client paid')).toHaveValue('200.00');
});

test('a payment with no rate is left out, until the rate is added from its note', async ({ app }) => {
  const rupees = aPayment({ currency: 'LKR', amount: 5_000_000, settles: null, receivedOn: '2027-01-03' });
  await app.open({ records: { clients: [aClient()], projects: [aProject()], payments: [rupees] } });
  await app.tab('Insights');
  await app.expectFigures({ 'Net income': '$0.00' });

  await app.tap(/Rate missing: a payment of LKR\s50,000.00 is left out/);
  await expect(app.button('Date, Jan 3, 2027')).toBeVisible();
  await app.type('Rate', '302');
  await app.tap('Save');
  await app.expectFigures({ 'Net income': '$165.56' });
  await expect(app.text(/Rate missing/)).toHaveCount(0);

  await app.tap(/Harbor Labs/);
  await expect(app.text(/LKR\s50,000.00 paid[^]*Rate of Jan 3, 2027/)).toBeVisible();
});

test('a new reporting currency converts earlier payments at the rate of their day', async ({ app }) => {
  const payments = [aPayment({ amount: 16_000, receivedOn: '2026-03-15' })];
  await app.open({ records: { clients: [aClient()], projects: [aProject()], payments } });
  await app.tab('Settings');
  await app.tap(/^Reporting currency/);
  await app.page.getByRole('searchbox').fill('real');
  await app.tap(/^BRL/);

  await app.tab('Insights');
  await app.choose('Year');
  await app.tap('Previous period');
  await app.expectFigures({ 'Net income': 'R$838.93' });
  await expect(app.text('Rates of Mar 13, 2026')).toBeVisible();
  await expect(app.text('Received as $160.00')).toBeVisible();
});
