import { DateTime } from 'luxon';

/** Milliseconds since 1970, UTC. */
export type Instant = number;

/** A calendar date, `YYYY-MM-DD`. It never shifts with the zone, and sorts as text. */
export type PlainDate = string;

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: Instant;
  end: Instant;
}

/** Both days are included. */
export interface DateRange {
  first: PlainDate;
  last: PlainDate;
}

export const DAY_MS = 86_400_000;

// Plain dates are worked on as UTC midnights, where every day is 24 hours long.
const utcDate = (instant: Instant): PlainDate => new Date(instant).toISOString().slice(0, 10);

export function isPlainDate(text: string): boolean {
  const midnight = /^\d{4}-\d{2}-\d{2}$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(midnight) && utcDate(midnight) === text;
}

export function addDays(date: PlainDate, days: number): PlainDate {
  return utcDate(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(earlier: PlainDate, later: PlainDate): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY_MS;
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(date: PlainDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function weekOf(date: PlainDate, firstWeekday: number): DateRange {
  const first = addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
  return { first, last: addDays(first, 6) };
}

export function datesIn({ first, last }: DateRange): PlainDate[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDays(first, index));
}

export function dateAt(instant: Instant, zone: string): PlainDate {
  return utcDate(instant + DateTime.fromMillis(instant, { zone }).offset * 60_000);
}

export function startOfDay(date: PlainDate, zone: string): Instant {
  return DateTime.fromISO(date, { zone }).toMillis();
}

export function spanOfDates({ first, last }: DateRange, zone: string): Span {
  return { start: startOfDay(first, zone), end: startOfDay(addDays(last, 1), zone) };
}

export function spanOfDay(date: PlainDate, zone: string): Span {
  return spanOfDates({ first: date, last: date }, zone);
}
