import { DateTime } from 'luxon';
import { addDays, datesIn, daysBetween, weekOf, type DateRange, type PlainDate } from '../time/calendar';

type PeriodUnit = 'week' | 'month' | 'quarter' | 'year';

const dayOf = (date: PlainDate): DateTime => DateTime.fromMillis(Date.parse(date), { zone: 'utc' });
const plain = (day: DateTime): PlainDate => day.toISODate() as PlainDate;

export function periodAround(date: PlainDate, unit: PeriodUnit, firstWeekday: number): DateRange {
  if (unit === 'week') return weekOf(date, firstWeekday);
  return { first: plain(dayOf(date).startOf(unit)), last: plain(dayOf(date).endOf(unit)) };
}

export function monthsFrom(first: PlainDate, months: number): DateRange {
  return { first, last: addDays(plain(dayOf(first).plus({ months })), -1) };
}

/** Moves a date by a range's length: in months for a quarter or a tax year, and otherwise in days. */
function movedBy({ first, last }: DateRange, steps: number, date: PlainDate): PlainDate {
  const start = dayOf(first);
  const next = dayOf(addDays(last, 1));
  if (start.day !== next.day || start.day > 28) return addDays(date, steps * (daysBetween(first, last) + 1));
  const months = (next.year - start.year) * 12 + next.month - start.month;
  return plain(dayOf(date).plus({ months: steps * months }));
}

/** The period of the same length that comes before (-1) or after (1). */
export function adjacentPeriod(range: DateRange, step: -1 | 1): DateRange {
  return {
    first: movedBy(range, step, range.first),
    last: addDays(movedBy(range, step, addDays(range.last, 1)), -1),
  };
}

/** The previous period or, while this one is unfinished, as much of it as has passed of this one. */
export function comparedPeriod(range: DateRange, today: PlainDate): DateRange {
  const previous = adjacentPeriod(range, -1);
  const unfinished = range.first <= today && today < range.last;
  return unfinished ? { first: previous.first, last: movedBy(range, -1, today) } : previous;
}

export interface TrendSteps {
  unit: 'day' | 'month' | 'year';
  /** What each step's dates begin with: `2026-03-15`, `2026-03` or `2026`. */
  prefixes: string[];
}

/** Days for up to two months, months for up to three years, and years beyond. */
export function trendSteps(range: DateRange): TrendSteps {
  if (daysBetween(range.first, range.last) < 62) return { unit: 'day', prefixes: datesIn(range) };
  const [first, last] = [dayOf(range.first), dayOf(range.last)];
  const years = Array.from({ length: last.year - first.year + 1 }, (_, index) => String(first.year + index));
  const months = years
    .flatMap((year) =>
      Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`),
    )
    .slice(first.month - 1, (years.length - 1) * 12 + last.month);
  return months.length <= 36 ? { unit: 'month', prefixes: months } : { unit: 'year', prefixes: years };
}
