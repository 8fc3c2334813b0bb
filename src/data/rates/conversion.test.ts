import { booksWith } from '../../../test/support/books';
import { bundledRates, firstReportingCurrency } from './bundledRates';
import { readConversion } from './conversion';
import { loadReferenceRates } from './loadReferenceRates';

/** Manual rates are written as `USD 302 LKR 2026-01-01`. */
async function converted(amount: number, currency: string, to: string, date: string, ...typed: string[]) {
  const manualRates = typed.map((text, index) => {
    const [base, rate, quote, on] = text.split(' ');
    return { id: `rate-${index}`, base, rate, quote, date: on };
  });
  const books = await booksWith({ manualRates });
  await loadReferenceRates(books, bundledRates, [currency, to]);
  const conversion = await readConversion(books, { amount, currency }, to, date);
  return conversion && [conversion.amount, conversion.rateDate];
}

const SUNDAY = '2026-03-15';
const FRIDAY = '2026-03-13';
const RUPEES = 'USD 302 LKR 2026-01-01';

describe('the bundled table', () => {
  test('gives a Sunday the rate of the Friday before', async () => {
    expect(await converted(16_000, 'USD', 'BRL', SUNDAY)).toEqual([83_893, FRIDAY]);
    expect(await converted(16_000, 'USD', 'EUR', SUNDAY)).toEqual([13_942, FRIDAY]);
  });

  test('never lends a later rate to an earlier day', async () => {
    expect(await converted(10_000, 'EUR', 'USD', '2020-01-01')).toBeNull();
    expect(await converted(10_000, 'EUR', 'USD', '2020-01-02')).toEqual([11_193, '2020-01-02']);
  });

  test('holds no currency that the bank has stopped publishing', async () => {
    expect(await bundledRates.latest(['RUB', 'LKR', 'BGN'])).toEqual([]);
  });

  test('decides the first reporting currency', () => {
    expect(['EUR', 'BRL', 'LKR', 'RUB'].map(firstReportingCurrency)).toEqual(['EUR', 'BRL', 'USD', 'USD']);
  });
});

test('an amount in the same currency needs no rate', async () => {
  expect(await converted(500, 'LKR', 'LKR', '1999-01-01')).toEqual([500, null]);
});

test('currencies keep their own decimals, and halves round away from zero', async () => {
  expect(await converted(200, 'EUR', 'JPY', '2026-04-13')).toEqual([374, '2026-04-13']);
  expect(await converted(-200, 'EUR', 'JPY', '2026-04-13')).toEqual([-374, '2026-04-13']);
  expect(await converted(1000, 'JPY', 'TND', SUNDAY, `JPY 0.0184565 TND ${SUNDAY}`)).toEqual([
    18_457,
    SUNDAY,
  ]);
});

describe('a manual rate', () => {
  test('converts its own pair exactly as typed, both ways', async () => {
    expect(await converted(16_000, 'USD', 'LKR', SUNDAY, RUPEES)).toEqual([4_832_000, '2026-01-01']);
    expect(await converted(4_832_000, 'LKR', 'USD', SUNDAY, RUPEES)).toEqual([16_000, '2026-01-01']);
  });

  test("reaches other currencies through the reference rates of the payment's day", async () => {
    expect(await converted(10_000, 'GBP', 'LKR', SUNDAY, RUPEES)).toEqual([4_006_511, '2026-01-01']);
  });

  test('does not cover earlier days', async () => {
    expect(await converted(5_000_000, 'LKR', 'USD', '2025-12-31', RUPEES)).toBeNull();
  });

  test('gives way to a later one, whichever way round that was typed', async () => {
    const later = 'LKR 0.004 USD 2026-02-01';
    expect(await converted(100, 'USD', 'LKR', '2026-01-31', later, RUPEES)).toEqual([30_200, '2026-01-01']);
    expect(await converted(100, 'USD', 'LKR', '2026-02-01', later, RUPEES)).toEqual([25_000, '2026-02-01']);
  });

  test('joins two currencies that the table lacks', async () => {
    const roubles = 'USD 80 RUB 2026-02-01';
    expect(await converted(30_200, 'LKR', 'RUB', SUNDAY, RUPEES, roubles)).toEqual([8000, '2026-01-01']);
  });

  test('beats a reference rate of the same date, and loses to a newer one', async () => {
    expect(await converted(16_000, 'USD', 'BRL', SUNDAY, `USD 5 BRL ${FRIDAY}`)).toEqual([80_000, FRIDAY]);
    expect(await converted(16_000, 'USD', 'EUR', SUNDAY, `EUR 1.6 USD ${FRIDAY}`)).toEqual([10_000, FRIDAY]);
    expect(await converted(16_000, 'USD', 'BRL', SUNDAY, 'USD 5 BRL 2026-03-12')).toEqual([83_893, FRIDAY]);
  });

  test('leaves other pairs alone', async () => {
    const typed = [`USD 302 LKR ${SUNDAY}`, `EUR 400 LKR ${SUNDAY}`, `GBP 2 USD ${SUNDAY}`];
    expect(await converted(16_000, 'USD', 'EUR', SUNDAY, ...typed)).toEqual([13_942, FRIDAY]);
    expect(await converted(100, 'EUR', 'LKR', SUNDAY, ...typed)).toEqual([40_000, SUNDAY]);
  });
});
