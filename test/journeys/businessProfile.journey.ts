import AxeBuilder from '@axe-core/playwright';
import { aLogo } from '../support/invoiceSamples';
import { expect, test } from '../support/journey';

test('a business profile with a logo, a colour and an IBAN outlasts a restart', async ({ app, page }) => {
  const openProfile = async () => {
    await app.tab('Settings');
    await app.tap(/^Business profile/);
  };
  await app.open();
  await openProfile();
  await app.type('Business name', 'Juniper Studio');
  await app.upload('Choose logo', 'logo.png', Buffer.from(aLogo().base64, 'base64'), 'image/png');
  await expect(app.button('Remove logo')).toBeVisible();
  await app.choose('Violet');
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
});
