import { DAY_MS, type Instant, type PlainDate } from '../time/calendar';
import type { ZoneConverter } from '../time/zoneConverter';
import type { DatedRow } from './datedRows';
import { createSkippedRow, MAX_ROW_HOURS, type SkippedRow } from './importErrors';
import { DAY_SECONDS, parseUtcOffset, type DateOrder } from './parseDateTime';
import { convertToSeconds, type DurationUnit, type ParsedDuration } from './parseDurationCell';

export interface IntervalContext {
  dateOrder: DateOrder;
  durationUnit: DurationUnit;
  breakUnit: DurationUnit | null;
  converter: ZoneConverter;
  parseDuration: (cell: string) => ParsedDuration | null;
}

export interface RowInterval {
  date: PlainDate;
  /** Null if the row has no time of day. */
  start: Instant | null;
  seconds: number;
  /** Identifies the start as written in the file, independently of the import's time zone. */
  startKey: string;
  /** A time without AM or PM was taken as PM. */
  isPmAssumed: boolean;
}

type Endpoints = Pick<RowInterval, 'start' | 'startKey' | 'isPmAssumed'> & { end: Instant | null };

/** The largest rounding error in seconds, given two decimals for hours and days and none for minutes. */
const roundingTolerance: Record<DurationUnit, number> = { hours: 18, minutes: 59, seconds: 0, days: 432 };

/** An hour from 1 to 12 with neither a leading zero nor AM or PM. */
const twelveHourPattern = /^([1-9]|1[0-2])([:.]\d\d){0,2}$/;

const HALF_DAY_SECONDS = DAY_SECONDS / 2;

/** Returns the endpoint that omits AM or PM and has to be PM for the row to last under 12 hours, if any. */
function findImpliedPm({ cells, start, end }: DatedRow): 'start' | 'end' | null {
  if (start.time === null || end.time === null || end.date) return null;
  if ((end.time - start.time + DAY_SECONDS) % DAY_SECONDS <= HALF_DAY_SECONDS) return null;
  const hasMeridiem = (cell: string): boolean => /[ap]\.? ?m?\.?$/i.test(cell);
  // `1-3pm`
  if (twelveHourPattern.test(cells.start) && hasMeridiem(cells.end) && start.time < HALF_DAY_SECONDS)
    return 'start';
  // `9-5` and `1pm-3`, but not `18:00-7:00`, whose start shows a 24-hour clock.
  const isTwelveHourStart = start.time < 13 * 3600 || hasMeridiem(cells.start);
  return isTwelveHourStart && twelveHourPattern.test(cells.end) && end.time < start.time ? 'end' : null;
}

function resolveEndpoints(
  row: DatedRow,
  date: PlainDate,
  { dateOrder, converter }: IntervalContext,
): Endpoints {
  if (row.start.time === null) return { start: null, end: null, startKey: date, isPmAssumed: false };
  const toInstant = (localTime: number, offset: number | null): Instant =>
    offset === null ? converter.toInstant(localTime) : localTime - offset;

  const impliedPm = findImpliedPm(row);
  const localStart =
    Date.parse(date) + (row.start.time + (impliedPm === 'start' ? HALF_DAY_SECONDS : 0)) * 1000;
  const startOffset = row.start.offset ?? parseUtcOffset(row.cells.offset);
  const start = toInstant(localStart, startOffset);
  const startKey = startOffset === null ? `${localStart / 1000}` : `${start / 1000}Z`;

  const endDate = row.end.date || row.cells.endDate ? row.end.date?.[dateOrder] : date;
  if (row.end.time === null || !endDate) return { start, end: null, startKey, isPmAssumed: false };
  let localEnd = Date.parse(endDate) + (row.end.time + (impliedPm === 'end' ? HALF_DAY_SECONDS : 0)) * 1000;
  if (!row.end.date && localEnd < localStart) localEnd += DAY_MS;
  return {
    start,
    end: toInstant(localEnd, row.end.offset ?? startOffset),
    startKey,
    isPmAssumed: impliedPm !== null,
  };
}

/** Names the cause for a row that has neither a valid duration nor a valid start and end. */
function diagnoseMissingDuration({ line, cells, start, end }: DatedRow): SkippedRow {
  if (cells.duration) return createSkippedRow(line, 'invalidDuration', cells.duration);
  if (!cells.start || !cells.end) return createSkippedRow(line, 'missingDuration');
  if (start.time === null) return createSkippedRow(line, 'invalidTime', cells.start);
  if (end.time === null) return createSkippedRow(line, 'invalidTime', cells.end);
  return createSkippedRow(line, 'invalidDate', cells.endDate || cells.end);
}

/** Returns null if `cell` is invalid. */
function parseBreakSeconds(cell: string, { breakUnit, parseDuration }: IntervalContext): number | null {
  if (!cell || /^(no|none|n\/a)$/i.test(cell)) return 0;
  const duration = parseDuration(cell);
  if (!duration) return null;
  // Without a unit in the heading, a break of 1 is an hour and a break of 30 is minutes.
  const likelyUnit = 'unitless' in duration && duration.unitless < 5 ? 'hours' : 'minutes';
  return convertToSeconds(duration, breakUnit ?? likelyUnit);
}

/** The duration cell takes precedence over end minus start, unless the two differ only by rounding. */
export function resolveInterval(row: DatedRow, context: IntervalContext): RowInterval | SkippedRow {
  const { line, cells } = row;
  const date = row.start.date?.[context.dateOrder];
  if (!date) return createSkippedRow(line, 'invalidDate', cells.date || cells.start);
  const { start, end, startKey, isPmAssumed } = resolveEndpoints(row, date, context);
  const elapsedSeconds = start === null || end === null ? null : (end - start) / 1000;
  const duration = context.parseDuration(cells.duration);

  let seconds: number;
  if (duration) {
    seconds = convertToSeconds(duration, context.durationUnit);
    const tolerance = 'unitless' in duration ? roundingTolerance[context.durationUnit] : 0;
    if (elapsedSeconds && Math.abs(elapsedSeconds - seconds) <= tolerance) seconds = elapsedSeconds;
  } else {
    if (elapsedSeconds === null) return diagnoseMissingDuration(row);
    const breakSeconds = parseBreakSeconds(cells.break, context);
    if (breakSeconds === null) return createSkippedRow(line, 'invalidDuration', cells.break);
    seconds = elapsedSeconds - breakSeconds;
  }

  if (seconds === 0) return createSkippedRow(line, 'zeroDuration');
  if (seconds < 0) return createSkippedRow(line, 'negativeDuration');
  if (seconds > MAX_ROW_HOURS * 3600) return createSkippedRow(line, 'tooLong');
  return { date, start, seconds, startKey, isPmAssumed };
}
