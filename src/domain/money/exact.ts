import { memoize } from '../memoize';

/** A whole number of a currency's minor units. */
export type Minor = number;

/** An exact, unsigned decimal written with a point, such as `9.975`. */
export type Decimal = string;

export interface Money {
  amount: Minor;
  currency: string;
}

export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

const getPowerOfTen = memoize((exponent: number) => BigInt('1' + '0'.repeat(exponent)));

export function parseFraction(decimal: Decimal): Fraction {
  const pointIndex = decimal.indexOf('.');
  const decimalCount = pointIndex < 0 ? 0 : decimal.length - pointIndex - 1;
  return { numerator: BigInt(decimal.replace('.', '')), denominator: getPowerOfTen(decimalCount) };
}

/** value × numerator ÷ denominator, rounded half away from zero. All rounding of money happens here. */
export function scale(value: number, numerator: number | bigint, denominator: number | bigint): number {
  const product = BigInt(value) * BigInt(numerator);
  const divisor = BigInt(denominator);
  const half = product < 0n === divisor < 0n ? divisor : -divisor;
  return Number((2n * product + half) / (2n * divisor));
}

export function times(amount: Minor, factor: Decimal): Minor {
  const { numerator, denominator } = parseFraction(factor);
  return scale(amount, numerator, denominator);
}

export function percentOf(amount: Minor, percent: Decimal): Minor {
  const { numerator, denominator } = parseFraction(percent);
  return scale(amount, numerator, denominator * 100n);
}

export function valueOfTime(seconds: number, hourlyRate: Minor): Minor {
  return scale(hourlyRate, seconds, 3600);
}

/** Minor units as plain digits with a point, such as `-1234.50`. */
export function toPlainNumber(amount: Minor, digits: number): string {
  const padded = String(Math.abs(amount)).padStart(digits + 1, '0');
  const point = padded.length - digits;
  return (amount < 0 ? '-' : '') + padded.slice(0, point) + (digits > 0 ? '.' + padded.slice(point) : '');
}
