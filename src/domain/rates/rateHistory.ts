import { parseFraction, type Decimal } from '../money/exact';
import type { PlainDate } from '../time/calendar';
import type { Rate } from './rate';

/** The latest rate on or before a date. */
export type RateHistory = (date: PlainDate) => Rate | null;

/**
 * `dates` come oldest first, and the nth rate belongs to the nth date. Payments are converted in order of
 * date, so each search starts where the last one ended. A rate's text is parsed when it is first used.
 */
export function rateHistory(dates: readonly PlainDate[], rates: readonly Decimal[]): RateHistory {
  const parsed = new Map<number, Rate>();
  let at = -1;
  return (date) => {
    while (at + 1 < dates.length && (dates[at + 1] as PlainDate) <= date) at++;
    while (at >= 0 && (dates[at] as PlainDate) > date) at--;
    if (at < 0) return null;
    let rate = parsed.get(at);
    if (!rate) {
      const { numerator, denominator } = parseFraction(rates[at] as Decimal);
      rate = { numerator, denominator, date: dates[at] as PlainDate };
      parsed.set(at, rate);
    }
    return rate;
  };
}
