import { groupBy, sumOf } from '../collections';
import { memoize } from '../memoize';
import { MAX_LINE_LENGTH, MAX_TEXT_LENGTH } from '../records/fields';
import { DAY_MS, type Instant, type PlainDate, type Span } from '../time/calendar';
import { splitLongSpan } from '../time/entries';
import type { ZoneConverter } from '../time/zoneConverter';
import type { DatedRow } from './datedRows';
import { normalizeText } from './normalizeText';
import { parseCurrency } from './parseRate';
import type { RowInterval } from './resolveInterval';

/** A valid row. Names that it omits are ''. */
export interface ParsedRow {
  interval: RowInterval;
  client: string;
  project: string;
  task: string;
  note: string;
  billable: boolean;
  /** `rate` and `amount` stay unparsed until the project's currency is known. */
  rate: string;
  amount: string;
  currency: string | null;
  /** A name or the note exceeded its maximum length. */
  isTruncated: boolean;
}

/** A row over 24 hours yields several entries, numbered by `partIndex`. */
export interface ParsedEntry extends Span {
  row: ParsedRow;
  partIndex: number;
  date: PlainDate;
}

const nonBillablePattern =
  /^(n|no|nein|nao|non|нет|false|falsch|falso|faux|0([.,]0+)?|(non|not|un)[ -]?billable)\.?$/;

/** Does not split a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}

/** `headingCurrency` applies to rows that name no currency. */
export function createRowParser(
  headingCurrency: string | null,
): (row: DatedRow, interval: RowInterval) => ParsedRow {
  const parseName = memoize((cell: string) =>
    truncateText(cell.normalize().replace(/[\n\t]+/g, ' '), MAX_LINE_LENGTH),
  );
  const parseBillable = memoize((cell: string) => !nonBillablePattern.test(normalizeText(cell)));
  const parseCellCurrency = memoize(parseCurrency);
  return ({ cells }, interval) => {
    const { client, project, task, rate, amount } = cells;
    // A task too long for a title moves to the note.
    const isTaskTooLong = task.length > MAX_LINE_LENGTH;
    const note = isTaskTooLong ? `${task}\n${cells.note}`.trim() : cells.note;
    return {
      interval,
      client: parseName(client),
      project: parseName(project),
      task: isTaskTooLong ? '' : parseName(task),
      note: truncateText(note, MAX_TEXT_LENGTH),
      billable: parseBillable(cells.billable),
      rate,
      amount,
      currency: parseCellCurrency(cells.currency) ?? parseCellCurrency(rate || amount) ?? headingCurrency,
      isTruncated: Math.max(client.length, project.length) > MAX_LINE_LENGTH || note.length > MAX_TEXT_LENGTH,
    };
  };
}

const DEFAULT_START_MS = 9 * 3_600_000;

/** Gives rows without a time of day consecutive starts from 09:00, or from earlier if they would pass midnight. */
export function assignStartTimes(
  rows: readonly ParsedRow[],
  converter: ZoneConverter,
): Map<ParsedRow, Instant> {
  const starts = new Map<ParsedRow, Instant>();
  const untimedRows = rows.filter(({ interval }) => interval.start === null);
  for (const [date, dayRows] of groupBy(untimedRows, ({ interval }) => interval.date)) {
    const localMidnight = Date.parse(date);
    const dayStart = converter.toInstant(localMidnight);
    const dayEnd = converter.toInstant(localMidnight + DAY_MS);
    const defaultStart = converter.toInstant(localMidnight + DEFAULT_START_MS);
    const totalMs = sumOf(dayRows, ({ interval }) => interval.seconds * 1000);
    let nextStart = Math.max(dayStart, Math.min(defaultStart, dayEnd - totalMs));
    for (const row of dayRows) {
      const durationMs = row.interval.seconds * 1000;
      // If the total exceeds the day, rows overlap so that they keep their date.
      if (nextStart + durationMs > dayEnd) nextStart = dayStart;
      starts.set(row, nextStart);
      nextStart += durationMs;
    }
  }
  return starts;
}

export function splitIntoEntries(row: ParsedRow, start: Instant, converter: ZoneConverter): ParsedEntry[] {
  return splitLongSpan({ start, end: start + row.interval.seconds * 1000 }).map((span, partIndex) => ({
    row,
    partIndex,
    start: span.start,
    end: span.end,
    date: converter.toDate(span.start),
  }));
}
