import { digitsOf } from '../money/currencies';
import { scale, toPlainNumber, type Decimal, type Fraction, type Minor } from '../money/exact';
import type { PlainDate } from '../time/calendar';

export const EURO = 'EUR';

/** What one unit of a currency is worth in another, exactly. A chain of rates has the date of its oldest. */
export interface Rate extends Fraction {
  date: PlainDate;
}

export function inverse(rate: Rate | null): Rate | null {
  return rate && { numerator: rate.denominator, denominator: rate.numerator, date: rate.date };
}

export function chained(first: Rate | null, second: Rate | null): Rate | null {
  if (!first || !second) return null;
  return {
    numerator: first.numerator * second.numerator,
    denominator: first.denominator * second.denominator,
    date: first.date < second.date ? first.date : second.date,
  };
}

/** On the same date, `preferred` wins. */
export function newer(preferred: Rate | null, other: Rate | null): Rate | null {
  return !preferred || (other && other.date > preferred.date) ? other : preferred;
}

export function convert(amount: Minor, from: string, to: string, rate: Fraction): Minor {
  if (amount === 0) return 0;
  const { numerator, denominator } = rate;
  const extraDigits = digitsOf(to) - digitsOf(from);
  return scale(
    amount,
    extraDigits > 0 ? numerator * BigInt(10 ** extraDigits) : numerator,
    extraDigits < 0 ? denominator * BigInt(10 ** -extraDigits) : denominator,
  );
}

/** A rate for people to read, rounded to its leading digits. Conversions use the exact one. */
export function toDecimal({ numerator, denominator }: Fraction, leadingDigits: number): Decimal {
  const wholeDigits = Math.floor(Math.log10(Number(numerator) / Number(denominator))) + 1;
  const decimals = Math.max(0, leadingDigits - wholeDigits);
  const digits = scale(1, numerator * BigInt('1' + '0'.repeat(decimals)), denominator);
  return toPlainNumber(digits, decimals).replace(/\.0*$|(\.\d*?)0+$/, '$1');
}
