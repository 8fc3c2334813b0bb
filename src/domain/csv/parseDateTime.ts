import { addDays, isPlainDate, type PlainDate } from '../time/calendar';
import { parseTimeOfDay } from '../time/timeOfDay';
import { normalizeText } from './normalizeText';

export const dateOrders = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof dateOrders)[number];

/** The date under each order, or null where that order makes it invalid. Equal for unambiguous formats. */
export type DateCandidates = Record<DateOrder, PlainDate | null>;

/** The components of a date-time cell. Those that the cell lacks are null. */
export interface ParsedDateTime {
  date: DateCandidates | null;
  /** Seconds since midnight. */
  time: number | null;
  /** The UTC offset in milliseconds. */
  offset: number | null;
}

export const DAY_SECONDS = 86_400;

/** Prefixes of the month names in English, German, Spanish, Portuguese and French. */
const monthPatterns = [
  /^(jan|ene)/,
  /^fe[bv]/,
  /^(mar|mrz)/,
  /^a[pbv]r/,
  /^ma[yi]/,
  /^jui?n/,
  /^jui?l/,
  /^(aug|ago|aou)/,
  /^se[pt]/,
  /^o[cku]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];

/** `month` is a number or a name, and `year` has two or four digits. */
function buildDate(year: string, month: string, day: string): PlainDate | null {
  const monthNumber = /\d/.test(month)
    ? month
    : String(monthPatterns.findIndex((pattern) => pattern.test(month)) + 1);
  const century = year < '70' ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const date = [fullYear, monthNumber, day].map((part) => part.padStart(2, '0')).join('-');
  return isPlainDate(date) && date >= '1971' && date < '2100' ? date : null;
}

function createCandidates(
  dayFirst: PlainDate | null,
  monthFirst = dayFirst,
  yearFirst = dayFirst,
): DateCandidates | null {
  return dayFirst || monthFirst || yearFirst ? { dayFirst, monthFirst, yearFirst } : null;
}

function parseDate(text: string): DateCandidates | null {
  const tokens = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3').match(/\d+|[a-z]+/g) ?? [];
  const parts = tokens.filter((token) => !/^(st|nd|rd|th|of|de|at)$/.test(token));
  const startsWithWeekday = parts.length === 4 && /^[a-z]/.test(text);
  if (startsWithWeekday) parts.shift();
  if (parts.length !== 3) return null;
  const [first = '', second = '', third = ''] = parts;
  if (/^\d{4}$/.test(first)) return createCandidates(buildDate(first, second, third));
  if (/\D/.test(first)) return createCandidates(buildDate(third, first, second));
  if (/\D/.test(second)) return createCandidates(buildDate(third, second, first));
  const isShortIsoFormat = /^\d\d-\d\d-\d\d$/.test(text);
  return createCandidates(
    buildDate(third, second, first),
    buildDate(third, first, second),
    isShortIsoFormat ? buildDate(first, second, third) : null,
  );
}

/** Returns seconds since midnight, or null if `text` is not a time of day. */
export function parseTime(text: string): number | null {
  if (/^24:00(:00)?$/.test(text)) return DAY_SECONDS;
  const [, hourAndMinute = text, seconds = 0, suffix = ''] =
    /^(\d+:\d\d):([0-5]\d)(?:[.,]\d+)?(.*)$/.exec(text) ?? [];
  const time = parseTimeOfDay((hourAndMinute + suffix).replace('. m', '.m'));
  return time && time.hour * 3600 + time.minute * 60 + Number(seconds);
}

/** Parses `Z`, `+02:00` or `UTC-5` to milliseconds. */
export function parseUtcOffset(text: string): number | null {
  const match = /^(?:z|utc|gmt)?(?:([+-])([01]?\d)(?::?([0-5]\d))?)?$/i.exec(text);
  if (!match || text === '') return null;
  const [, sign, hours = 0, minutes = 0] = match;
  return (sign === '-' ? -60_000 : 60_000) * (Number(hours) * 60 + Number(minutes));
}

/** A spreadsheet's serial date counts days since 1899-12-30, with the time of day as the fraction. */
function parseSerialDate(text: string): ParsedDateTime | null {
  const [, days, fraction = ''] = /^([3-6]\d{4})(?:[.,](\d+))?$/.exec(text) ?? [];
  if (!days) return null;
  const time = Math.round(Number(`0.${fraction}`) * DAY_SECONDS) || null;
  return { date: createCandidates(addDays('1899-12-30', Number(days))), time, offset: null };
}

const MAX_DATE_TIME_LENGTH = 60;

/** Captures an optional date, a time with a colon, and an optional UTC offset. */
const dateTimePattern =
  /^(?:(.*?)[ t,])?(\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?(?: ?[ap]\.? ?m?\.?)?) ?((?:z|utc|gmt)?(?:[+-][\d:]+)?)$/;

/** Parses a date, a time of day or both. Returns null if `cell` is none of these. */
export function parseDateTime(cell: string): ParsedDateTime | null {
  if (cell.length > MAX_DATE_TIME_LENGTH) return null;
  const text = normalizeText(cell).replace(/(\d) ?(?:uhr|h)$/, '$1');
  const [, dateText, timeText, offsetText = ''] = dateTimePattern.exec(text) ?? [];
  if (timeText) {
    const date = dateText ? parseDate(dateText) : null;
    const time = parseTime(timeText);
    return time === null || (dateText && !date) ? null : { date, time, offset: parseUtcOffset(offsetText) };
  }
  const date = parseDate(text);
  if (date) return { date, time: null, offset: null };
  const time = parseTime(text);
  return time === null ? parseSerialDate(text) : { date: null, time, offset: null };
}

const timeRangePattern = /^(\d[\d:.h]{0,7} ?(?:[ap]m?)?) ?(?:-|–|to) ?(\d[\d:.h]{0,7} ?(?:[ap]m?)?)$/i;

/** Splits a cell such as `9:30 - 11:00`. */
export function splitTimeRange(cell: string): { start: string; end: string } | null {
  const [, start, end] = timeRangePattern.exec(cell) ?? [];
  return start && end ? { start: start.trim(), end } : null;
}
