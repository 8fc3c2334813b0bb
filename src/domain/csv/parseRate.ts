import { digitsOf, isCurrency } from '../money/currencies';
import { scale, valueOfTime, type Minor } from '../money/exact';
import { MAX_TYPED_NUMBER, parseAmount } from '../money/typedNumbers';
import { MAX_NUMBER_LENGTH } from './parseDurationCell';

/** `$` is omitted because many currencies use it. */
const currenciesBySymbol = { '€': 'EUR', '£': 'GBP', R$: 'BRL', '₹': 'INR', '₽': 'RUB' };

/** Returns the currency code in a cell or heading such as `Euro - EUR`, `Billable Rate (GBP)` or `€80`. */
export function parseCurrency(text: string): string | null {
  const words =
    text
      .slice(-MAX_NUMBER_LENGTH)
      .normalize('NFKC')
      .match(/[A-Za-z]+/g) ?? [];
  // Only the last word may be lower-case, because "all" and "top" are also currency codes.
  const code = [words[words.length - 1]?.toUpperCase() ?? '', ...words].find(isCurrency);
  if (code) return code;
  return Object.entries(currenciesBySymbol).find(([symbol]) => text.includes(symbol))?.[1] ?? null;
}

function parsePositiveAmount(cell: string, currency: string): Minor | null {
  if (cell.length > MAX_NUMBER_LENGTH) return null;
  const numberText = cell.normalize('NFKC').replace(/^[^\d-]*[^\d.,-]|\D+$/g, '');
  // A separator before three digits groups thousands, unless the currency has three decimals.
  const decimalSeparator = digitsOf(currency) === 3 ? numberText.replace(/[^.,]/g, '').slice(-1) : '';
  const amount = parseAmount(numberText, currency, decimalSeparator);
  return amount.ok && amount.value > 0 ? amount.value : null;
}

/** Returns the `rate` cell, or else the rate that `amount` implies. Null unless it is positive. */
export function parseHourlyRate(
  cells: { rate: string; amount: string },
  seconds: number,
  currency: string,
): Minor | null {
  if (cells.rate) return parsePositiveAmount(cells.rate, currency);
  const amount = cells.amount ? parsePositiveAmount(cells.amount, currency) : null;
  if (!amount || amount > MAX_TYPED_NUMBER || seconds < 60) return null;
  if (seconds >= 3600) return scale(amount, 3600, seconds);
  // Under an hour, several rates round to the same amount, so only a whole-number rate is accepted.
  const minorPerMajor = 10 ** digitsOf(currency);
  const wholeRate = scale(amount, 3600, seconds * minorPerMajor) * minorPerMajor;
  return valueOfTime(seconds, wholeRate) === amount ? wholeRate : null;
}
