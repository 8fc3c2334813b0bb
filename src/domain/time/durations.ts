import { times } from '../money/exact';
import { padToTwoDigits } from './padToTwoDigits';

/** No stopped entry is longer. That also bounds how far back a query looks for entries reaching into a day. */
export const MAX_ENTRY_MS = 24 * 3_600_000;

const clockForm = /^(\d{0,5}):([0-5]\d)(?::([0-5]\d))?$/;
const amount = String.raw`(\d{1,5}(?:[.,]\d{0,6})?|[.,]\d{1,6})`;
const hoursForm = new RegExp(
  String.raw`^${amount}(?:(?:h|hrs?|hours?)(?:(\d{1,2})(?:m|mins?|minutes?)?)?)?$`,
);
const minutesForm = new RegExp(`^${amount}(?:m|mins?|minutes?)$`);

/** Seconds in a typed duration: `2:30`, `2.5`, `2,5`, `2h30` and `150m` are the same. Null if it is none. */
export function parseDuration(typed: string): number | null {
  const text = typed
    .trim()
    .toLowerCase()
    .replace(/\s*([a-z]+)\s*/g, '$1')
    .replace(',', '.');
  const clock = clockForm.exec(text);
  if (clock) return Number(clock[1]) * 3600 + Number(clock[2]) * 60 + Number(clock[3] ?? 0);
  const [, hours, extraMinutes = 0] = hoursForm.exec(text) ?? [];
  if (hours) return times(3600, hours) + Number(extraMinutes) * 60;
  const [, minutes] = minutesForm.exec(text) ?? [];
  return minutes ? times(60, minutes) : null;
}

/** `2:30`. Left-over seconds are dropped. */
export function hoursAndMinutes(seconds: number): string {
  return `${Math.floor(seconds / 3600)}:${padToTwoDigits(Math.floor(seconds / 60) % 60)}`;
}

/** `2:30:05`, as a running timer shows it. */
export function stopwatch(seconds: number): string {
  return `${hoursAndMinutes(seconds)}:${padToTwoDigits(Math.floor(seconds) % 60)}`;
}

/** `2:30`, with the seconds when there are any. */
export function exactDuration(seconds: number): string {
  return seconds % 60 === 0 ? hoursAndMinutes(seconds) : stopwatch(seconds);
}
