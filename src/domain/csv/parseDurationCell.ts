import { parseDecimal } from '../money/typedNumbers';
import { parseDuration } from '../time/durations';
import { normalizeText } from './normalizeText';
import { DAY_SECONDS, parseTime } from './parseDateTime';

/** `days` is for spreadsheets, which store a duration as a fraction of a day. */
const secondsPerUnit = { hours: 3600, minutes: 60, seconds: 1, days: DAY_SECONDS };
export type DurationUnit = keyof typeof secondsPerUnit;
export const durationUnits = Object.keys(secondsPerUnit) as DurationUnit[];

/** A duration in seconds, or a number whose unit has to come from the rest of the file. */
export type ParsedDuration = { seconds: number } | { unitless: number };

export const MAX_NUMBER_LENGTH = 40;

export function convertToSeconds(duration: ParsedDuration, unit: DurationUnit): number {
  return 'unitless' in duration ? Math.round(duration.unitless * secondsPerUnit[unit]) : duration.seconds;
}

export function parseHeadingUnit(heading: string): DurationUnit | null {
  const text = normalizeText(heading);
  if (/minut|\bmins?\b/.test(text)) return 'minutes';
  if (/second|sekund|segund|\bsecs?\b|\(s\)/.test(text)) return 'seconds';
  return /hour|stunden|horas|heures|часы|de[cz]imal|\b(h|hrs|std)\b/.test(text) ? 'hours' : null;
}

/** Extends `parseDuration` with the formats that occur only in files. */
function parseSeconds(text: string): number | null {
  // `02:00:00 am`: a spreadsheet has formatted the duration as a time of day.
  if (/:.*[ap]m$/.test(text)) return parseTime(text);

  // `1:5:3`.
  const [, hours, minutes, seconds] = /^(\d+):([0-5]?\d):([0-5]?\d)(?:[.,]\d+)?(?: ?h)?$/.exec(text) ?? [];
  if (seconds) return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);

  // `18:25 min`.
  const [, totalMinutes, remainingSeconds] = /^(\d+):([0-5]\d) ?min$/.exec(text) ?? [];
  if (remainingSeconds) return Number(totalMinutes) * 60 + Number(remainingSeconds);

  // `45 sec` or `1h 2m 3s`.
  const [, prefix = '0', trailingSeconds] = /^(?:(.*[a-z]) ?)?(\d+) ?s(?:ec(?:ond)?s?)?$/.exec(text) ?? [];
  if (trailingSeconds) {
    const prefixSeconds = parseDuration(prefix);
    return prefixSeconds === null ? null : prefixSeconds + Number(trailingSeconds);
  }
  return parseDuration(text.replace(/(:\d\d) ?(h|hrs?|hours?)$/, '$1'));
}

export function parseDurationCell(cell: string): ParsedDuration | null {
  if (cell.length > MAX_NUMBER_LENGTH) return null;
  const text = normalizeText(cell)
    .replace(/([a-z])(?:[.,]| and\b)(?!\d)/g, '$1')
    .replace(/(?:std|stunden?|horas?|heures?|hrs?)\b/, 'h');
  // No entry lasts 1,250 hours, so a single separator is always the decimal separator.
  const decimal = parseDecimal(text, /\.\d*$/.test(text) ? '.' : ',', MAX_NUMBER_LENGTH);
  if (decimal.ok) return { unitless: Number(decimal.value) };
  const seconds = parseSeconds(text);
  return seconds === null ? null : { seconds };
}
