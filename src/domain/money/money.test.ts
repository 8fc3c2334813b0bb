import fc from 'fast-check';
import { testLocale } from '../../../test/support/books';
import { formatFor } from '../../i18n/format';
import { calculateTotals } from '../invoicing/totals';
import { scale, times, valueOfTime } from './exact';
import { parseAmount } from './typedNumbers';

describe('rounding', () => {
  test.each([
    [46 * 60, 4800, 3680],
    [125, 4000, 139],
    [30 * 60, 3225, 1613],
  ])('%i seconds at %i an hour is %i', (seconds, rate, value) => {
    expect(valueOfTime(seconds, rate)).toBe(value);
  });

  test('3 × TND 12.345 is 37.035', () => {
    expect(times(12_345, '3')).toBe(37_035);
  });

  test('goes to the nearest whole number, and halves go away from zero', () => {
    expect([scale(1, 1, 2), scale(-1, 1, 2), scale(5, 1, 2), scale(-5, 1, 2)]).toEqual([1, -1, 3, -3]);
    fc.assert(
      fc.property(
        fc.maxSafeInteger(),
        fc.nat(1e6),
        fc.integer({ min: 1e6, max: 1e9 }),
        (value, above, below) => {
          const error = BigInt(scale(value, above, below)) * BigInt(below) - BigInt(value) * BigInt(above);
          expect((error < 0n ? -error : error) * 2n <= BigInt(below)).toBe(true);
        },
      ),
    );
  });
});

describe('invoice totals', () => {
  test.each([
    { lines: [1613, 1613], rates: [], taxes: [], total: 3226 },
    { lines: [14_000], rates: ['5', '9.975'], taxes: [700, 1397], total: 16_097 },
    { lines: [13_866], rates: ['19'], taxes: [2635], total: 16_501 },
    { lines: [10, 10, 10], rates: ['25'], taxes: [8], total: 38 },
    { lines: [100_000], less: '10', rates: ['19'], taxes: [17_100], total: 107_100 },
    { lines: [1667], rates: ['20'], taxes: [333], total: 2000 },
    { lines: [62_574_354], rates: ['25'], taxes: [15_643_589], total: 78_217_943 },
  ])('$lines with taxes of $rates come to $total', ({ lines, less, rates, taxes, total }) => {
    const totals = calculateTotals(
      lines.map((amount) => ({ amount })),
      less ? { kind: 'percent', percent: less } : null,
      rates.map((percent) => ({ name: 'Tax', percent })),
    );
    expect(totals.taxes.map(({ amount }) => amount)).toEqual(taxes);
    expect(totals.total).toBe(total);
  });
});

describe.each(['.', ','])('typed amounts, where the decimal separator is "%s"', (separator) => {
  test.each([
    ['123,00', 12_300],
    ['123.00', 12_300],
    ['1.234,56', 123_456],
    ['1,234.56', 123_456],
    ['1 234,56', 123_456],
    ['1\u202f234,56', 123_456],
    ["1'234.56", 123_456],
    ['1,23,456.78', 12_345_678],
    ['1.234.567', 123_456_700],
    [' ,5 ', 50],
    ['12.', 1200],
    ['99,999,999,999', 9_999_999_999_900],
  ])('%s is read', (typed, value) => {
    expect(parseAmount(typed, 'USD', separator)).toEqual({ ok: true, value });
  });

  test.each([
    ['12abc', 'notANumber'],
    ['1e3', 'notANumber'],
    ['1,2,3', 'notANumber'],
    ['1.234.56', 'notANumber'],
    ['.', 'notANumber'],
    ['-5', 'negative'],
    ['1.2345', 'tooManyDecimals'],
    ['0,125', 'tooManyDecimals'],
    ['99999999999.01', 'tooLarge'],
    ['100000000000', 'tooLarge'],
  ])('%s is refused', (typed, problem) => {
    expect(parseAmount(typed, 'USD', separator)).toEqual({ ok: false, problem });
  });

  test('three digits after one mark follow the device', () => {
    const grouping = separator === '.' ? ',' : '.';
    expect(parseAmount(`1${grouping}234`, 'TND', separator)).toEqual({ ok: true, value: 1_234_000 });
    expect(parseAmount(`1${separator}234`, 'TND', separator)).toEqual({ ok: true, value: 1234 });
    expect(parseAmount(`1${separator}000`, 'USD', separator)).toEqual({
      ok: false,
      problem: 'tooManyDecimals',
    });
  });
});

test('an amount as any locale shows it reads back as itself', () => {
  const locales = [
    ['en-US', '.'],
    ['de-DE', ','],
    ['fr-FR', ','],
    ['pt-BR', ','],
    ['en-IN', '.'],
    ['de-CH', '.'],
  ] as const;
  const formats = locales.map(([tag, decimalSeparator]) => ({
    decimalSeparator,
    ...formatFor({ ...testLocale, tag, decimalSeparator }),
  }));
  fc.assert(
    fc.property(
      fc.constantFrom(...formats),
      fc.constantFrom('USD', 'JPY', 'TND'),
      fc.integer({ min: 0, max: 99_999_999_999 }),
      (format, currency, value) => {
        for (const shown of [format.amount(value, currency), format.typedAmount(value, currency)]) {
          expect(parseAmount(shown, currency, format.decimalSeparator)).toEqual({ ok: true, value });
        }
      },
    ),
    { numRuns: 500 },
  );
});

test.each(['en-US', 'en-CA', 'en-AU', 'es-MX', 'de-DE'])('no two dollars look alike in %s', (tag) => {
  const dollars = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN'];
  const { money } = formatFor({ ...testLocale, tag });
  expect(new Set(dollars.map((currency) => money(100, currency))).size).toBe(dollars.length);
});
