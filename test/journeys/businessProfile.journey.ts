import AxeBuilder from '@axe-core/playwright';
import { aLogo } from '../support/invoiceSamples';
import { expect, test } from '../support/journey';
import { pdfPages, scanPdf } from '../support/pdf';
import { aClient, anEntry, aProject } from '../support/records';

test('a business profile outlasts a restart, and the next invoice can be paid by scanning', async ({
  app,
  page,
}) => {
  const openProfile = async () => {
    await app.tab('Settings');
    await app.tap(/^Business profile/);
  };
  await app.open({
    records: { clients: [aClient()], projects: [aProject({ currency: 'EUR' })], entries: [anEntry()] },
  });
  await openProfile();
  await app.type('Business name', 'Juniper Studio');
  await app.upload('Choose logo', 'logo.png', Buffer.from(aLogo().base64, 'base64'), 'image/png');
  await expect(app.button('Remove logo')).toBeVisible();
  await app.choose('Violet');
  await app.type('Payment terms', '30');
  await app.tap('More options');
  await app.type('IBAN', 'de89370400440532013000');
  await app.type('Payment link', 'pay.example/juniper');
  await app.tap('Save');
  await expect(app.text('Juniper Studio')).toBeVisible();

  await app.restart();
  await openProfile();

  await expect(app.field('IBAN')).toHaveValue('DE89 3704 0044 0532 0130 00');
  await expect(app.field('Payment link')).toHaveValue('https://pay.example/juniper');
  await expect(page.getByRole('radio', { name: 'Violet' })).toBeChecked();
  await expect(page.getByRole('img', { name: 'Logo' })).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);

  await app.tap('Close');
  await app.tab('Projects');
  await app.tap(/^Booking API/);
  await app.tap('Create invoice');
  const { name, bytes } = await app.download('Issue and share');

  expect(name).toBe('INV-2027-1.pdf');
  expect(await pdfPages(bytes)).toEqual([
    expect.stringContaining('Amount due €40.00 Please pay by Feb 6, 2027'),
  ]);
  expect(await scanPdf(bytes)).toContain('Juniper Studio\nDE89370400440532013000\nEUR40.00\n\n\nINV-2027-1');
});
