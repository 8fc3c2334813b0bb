import type { Parsed } from '../parsed';
import { digitsOf } from './currencies';
import type { Decimal, Minor } from './exact';

export type NumberProblem = 'notANumber' | 'negative' | 'tooManyDecimals' | 'tooLarge';

export const MAX_TYPED_NUMBER = 99_999_999_999;

/** Thousands in threes, or India's lakhs and crores in twos, with one mark throughout. */
const grouped = /^[1-9]\d{0,2}([., ])(\d{3}\1)*\d{3}$|^[1-9]\d?([., ])(\d{2}\3)+\d{3}$/;

function splitAtDecimalMark(text: string, decimalSeparator: string): [whole: string, decimals: string] {
  const [, before = '', mark = '', after = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  // Only a shape such as 1,234 reads both ways, and there the device's own separator decides.
  const markGroups = before.includes(mark) || (grouped.test(text) && mark !== decimalSeparator);
  return mark === '' || markGroups ? [text, ''] : [before, after];
}

/** Reads an unsigned number as people type it in any country, into its shortest exact form. */
export function parseDecimal(
  typed: string,
  decimalSeparator: string,
  maxDecimals: number,
): Parsed<Decimal, NumberProblem> {
  const text = typed.trim().replace(/[\s'’]/g, ' ');
  if (/^[-−] ?\d/.test(text)) return { ok: false, problem: 'negative' };
  const [typedWhole, typedDecimals] = splitAtDecimalMark(text, decimalSeparator);
  if (!/\d/.test(text) || !(/^\d*$/.test(typedWhole) || grouped.test(typedWhole))) {
    return { ok: false, problem: 'notANumber' };
  }
  const whole = typedWhole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const decimals = typedDecimals.replace(/0+$/, '');
  // "1.000" meant as a thousand must not pass for 1.00, so three typed decimals always count.
  const decimalCount = typedDecimals.length === 3 ? 3 : decimals.length;
  if (decimalCount > maxDecimals) return { ok: false, problem: 'tooManyDecimals' };
  if (Number(whole) + (decimals ? 1 : 0) > MAX_TYPED_NUMBER) return { ok: false, problem: 'tooLarge' };
  return { ok: true, value: decimals ? `${whole}.${decimals}` : whole };
}

export function parseAmount(
  typed: string,
  currency: string,
  decimalSeparator: string,
): Parsed<Minor, NumberProblem> {
  const digits = digitsOf(currency);
  const parsed = parseDecimal(typed, decimalSeparator, digits);
  if (!parsed.ok) return parsed;
  const [whole, decimals = ''] = parsed.value.split('.');
  return { ok: true, value: Number(whole + decimals.padEnd(digits, '0')) };
}
