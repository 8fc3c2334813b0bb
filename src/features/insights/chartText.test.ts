import { testLocale } from '../../../test/support/books';
import { formatFor } from '../../i18n/format';
import { compactAmount, shortened } from './chartText';

test.each([
  [0, 'USD', '0'],
  [66_000, 'USD', '660'],
  [482_049, 'USD', '4.82K'],
  [99_999_900, 'USD', '1M'],
  [-340_400_000, 'JPY', '-340M'],
  [1_250_000_000_000, 'TND', '1.25B'],
])('%d minor units of %s are %s on a chart', (amount, currency, text) => {
  expect(compactAmount(amount, currency, formatFor(testLocale))).toBe(text);
});

test('a name is shortened by the room that its characters take', () => {
  expect(['Upwork', 'Harbor Labs', '株式会社みなと'].map((name) => shortened(name, 8))).toEqual([
    'Upwork',
    'Harbor…',
    '株式会…',
  ]);
});
