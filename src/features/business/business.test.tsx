import { screen } from '@testing-library/react-native';
import { testLocale } from '../../../test/support/books';
import { aLogo, aSeller } from '../../../test/support/invoiceSamples';
import { renderApp, tap, type } from '../../../test/support/renderApp';
import { readBusinessProfile, saveBusinessProfile } from '../../data/business';

async function openProfile(country = 'US', prepare = undefined) {
  const app = await renderApp({
    prepare,
    services: { locale: { current: () => ({ ...testLocale, country }) } },
  });
  await tap('Settings', 'tab');
  await tap(/Business profile/);
  await screen.findByLabelText('Business name');
  return app;
}

test('a mistyped IBAN is stopped at its field, and a mended one is saved in groups of four', async () => {
  const { books } = await openProfile('DE');
  await type('Business name', 'Juniper Studio');
  await type('IBAN', 'de89370400440532013001');
  await tap('Save');
  expect(screen.getByText(/not a valid IBAN/)).toBeOnTheScreen();
  expect((await readBusinessProfile(books)).business.name).toBe('');

  await type('IBAN', 'de89370400440532013000');
  await type('Payment terms', '30');
  await tap('Blue', 'radio');
  await tap('Save');

  expect(await readBusinessProfile(books)).toMatchObject({
    business: {
      name: 'Juniper Studio',
      iban: 'DE89 3704 0044 0532 0130 00',
      bic: '',
      accentColor: '#1F56C2',
    },
    termsDays: 30,
  });
});

test('in Brazil, Pix is in view, and needs a key with one meaning and a city', async () => {
  await openProfile('BR');
  expect(screen.queryByLabelText('IBAN')).toBeNull();
  await type('Pix key', '52998224725');
  await tap('Save');
  expect(screen.getByText(/could be a CPF or a mobile number/)).toBeOnTheScreen();

  await type('Pix key', '529.982.247-25');
  await tap('Save');
  expect(screen.getByText('A Pix code needs your city.')).toBeOnTheScreen();
});

test('emptying one payment detail removes it and changes nothing else', async () => {
  const { books } = await openProfile('US', (opened) =>
    saveBusinessProfile(opened, { business: aSeller(), logo: aLogo(), termsDays: 0 }),
  );
  const before = await readBusinessProfile(books);

  await type('UPI ID', '');
  await tap('Save');

  expect(await readBusinessProfile(books)).toEqual({ ...before, business: aSeller({ upiId: '' }) });
});

test('a refused permission or an unreadable picture leaves the logo empty', async () => {
  const { books, services } = await openProfile();
  expect(services.pickers.pickImage).not.toHaveBeenCalled();
  await tap('Choose logo');
  expect(screen.queryByText(/could not be read/)).toBeNull();

  services.pickers.pickImage.mockResolvedValue(btoa('\0\0\0\x18ftypheic'));
  await tap('Choose logo');
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  await tap('Save');

  expect(await books.list('logos')).toEqual([]);
});
