import { screen } from '@testing-library/react-native';
import type { Records } from '../../../test/support/books';
import { aClient } from '../../../test/support/records';
import { renderApp, tap, type } from '../../../test/support/renderApp';

const rupees = { id: 'rate', base: 'USD', quote: 'LKR', rate: '302', date: '2027-01-07' };

async function openRates(records: Records, services = {}) {
  const app = await renderApp({ records, services });
  await tap('Settings', 'tab');
  await tap(/^Exchange rates/);
  return app;
}

test('reference rates are shown with their date and source', async () => {
  const rates = { latest: async () => [{ currency: 'USD', perEur: '1.25', date: '2026-05-04' }] };
  await openRates({}, { rates });

  expect(await screen.findByText('Rates from May 4, 2026')).toBeOnTheScreen();
  expect(screen.getByText('1 EUR = 1.25 USD')).toBeOnTheScreen();
  expect(screen.getByText(/European Central Bank/)).toBeOnTheScreen();
});

test('a new rate is for the currency that needs one, and must be above zero', async () => {
  const { books } = await openRates({ clients: [aClient({ defaultCurrency: 'LKR' })] });
  await tap('Add rate');
  for (const wrong of ['0', '0.000', '-302']) {
    await type('Rate', wrong);
    await tap('Save');
    expect(screen.getByText('Type a number above zero.')).toBeOnTheScreen();
  }
  expect(await books.count('manualRates')).toBe(0);

  await type('Rate', '302,5');
  await tap('Save');
  expect(await screen.findByText('1 USD = 302.5 LKR')).toBeOnTheScreen();
});

test('a second rate for the same pair and day is refused, either way round', async () => {
  const { books } = await openRates({ manualRates: [rupees] });
  await tap('Add rate');
  await tap('Swap currencies');
  await type('Rate', '0.004');
  await tap('Save');

  expect(screen.getByText(/^You have a rate for these currencies on this day/)).toBeOnTheScreen();
  expect(await books.list('manualRates')).toEqual([rupees]);
});

test('a rate can be edited, deleted and brought back', async () => {
  const older = { ...rupees, id: 'older', rate: '290', date: '2026-01-01' };
  const { books } = await openRates({ manualRates: [rupees, older] });
  await tap(/^1 USD = 302 LKR/);
  await type('Rate', '305');
  await tap('Save');
  await tap(/^1 USD = 305 LKR/);
  await tap('Delete rate');
  expect(await books.list('manualRates')).toEqual([older]);

  await tap('Undo');
  expect(await books.list('manualRates', 'order by date')).toEqual([older, { ...rupees, rate: '305' }]);
});
