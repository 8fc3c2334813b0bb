import { sumOf } from '../collections';
import { memoize } from '../memoize';
import { createZoneConverter, type ZoneConverter } from '../time/zoneConverter';
import type { ColumnMap, ImportField } from './columns';
import type { CsvTable } from './csvTable';
import { forEachDatedRow, type DatedRow } from './datedRows';
import {
  createDateOrderDetector,
  createDurationUnitDetector,
  type AmbiguousCell,
  type AmbiguousDate,
} from './formatDetectors';
import { MAX_ROWS, type FileError, type SkippedRow } from './importErrors';
import { DAY_SECONDS, parseDateTime, splitTimeRange, type DateOrder } from './parseDateTime';
import {
  assignStartTimes,
  createRowParser,
  splitIntoEntries,
  type ParsedEntry,
  type ParsedRow,
} from './parsedEntries';
import { parseDurationCell, parseHeadingUnit, type DurationUnit } from './parseDurationCell';
import { parseCurrency } from './parseRate';
import { forEachBatch, scaleProgress, type OnProgress } from './progress';
import { resolveInterval, type IntervalContext } from './resolveInterval';

export interface ParseOptions {
  zone: string;
  columns: ColumnMap;
  /** `dateOrder` and `durationUnit` apply only if the file is ambiguous. */
  dateOrder?: DateOrder;
  durationUnit?: DurationUnit;
  /** The year of the first date that has none. Later such dates continue from it. */
  year?: number;
  /** Rows without a date inherit the date of the previous row. */
  fillDates?: boolean;
}

export type RequiredField = 'date' | 'duration';

interface Ambiguities {
  year?: AmbiguousCell;
  dateOrder?: AmbiguousDate;
  durationUnit?: AmbiguousCell;
}

export interface ParseResult {
  /** False while a required field is unmapped or an ambiguity is unresolved. `entries` is then empty. */
  isComplete: boolean;
  missingFields: RequiredField[];
  /** Includes those that the options resolve. */
  ambiguities: Ambiguities;
  entries: ParsedEntry[];
  skipped: SkippedRow[];
  /** The number of rows with each kind of adjustment. */
  adjustments: Record<'untimed' | 'split' | 'pmAssumed' | 'truncated', number>;
}

const incompleteResult: ParseResult = {
  isComplete: false,
  missingFields: [],
  ambiguities: {},
  entries: [],
  skipped: [],
  adjustments: { untimed: 0, split: 0, pmAssumed: 0, truncated: 0 },
};

function findMissingFields({ sampleValues }: CsvTable, columns: ColumnMap): RequiredField[] {
  const isMapped = (field: ImportField): boolean => columns[field] !== null;
  const getSample = (field: ImportField): string => sampleValues[columns[field] ?? -1] ?? '';
  const containsTime = (field: ImportField): boolean =>
    typeof parseDateTime(getSample(field))?.time === 'number';
  const hasDate = isMapped('date') || parseDateTime(getSample('start'))?.date;
  const hasStart = isMapped('start') || containsTime('date');
  const hasEnd = isMapped('end') || containsTime('endDate') || splitTimeRange(getSample('start'));
  const missingFields: RequiredField[] = [];
  if (!hasDate) missingFields.push('date');
  if (!isMapped('duration') && !(hasStart && hasEnd)) missingFields.push('duration');
  return missingFields;
}

/** A UTF-8 decoder substitutes U+FFFD for the accented letters of a legacy encoding. */
function hasReplacementCharacter({ client, project, task, note }: ParsedRow): boolean {
  return [client, project, task, note].some((text) => text.includes('\uFFFD'));
}

/** Parses with an assumed date order and duration unit, and again if the detected ones differ. */
async function parseRows(
  table: CsvTable,
  options: ParseOptions,
  converter: ZoneConverter,
  onProgress: OnProgress,
): Promise<{ rows: ParsedRow[]; skipped: SkippedRow[]; ambiguities: Ambiguities } | FileError> {
  const getHeading = (field: ImportField): string => table.header[options.columns[field] ?? -1] ?? '';
  const headingUnit = parseHeadingUnit(getHeading('duration'));
  const context: IntervalContext = {
    dateOrder: options.dateOrder ?? 'dayFirst',
    durationUnit: headingUnit ?? options.durationUnit ?? 'hours',
    breakUnit: parseHeadingUnit(getHeading('break')),
    converter,
    parseDuration: memoize(parseDurationCell),
  };
  const parseRow = createRowParser(parseCurrency(getHeading('rate')) ?? parseCurrency(getHeading('amount')));
  const orderDetector = createDateOrderDetector();
  const unitDetector = createDurationUnitDetector(context.parseDuration);
  const rows: ParsedRow[] = [];
  const invalidRows: SkippedRow[] = [];
  let yearlessDate: AmbiguousCell | undefined;

  function addRow(row: DatedRow): void {
    if (row.isYearless) yearlessDate ??= { line: row.line, value: row.cells.date };
    orderDetector.addRow(row);
    if (!headingUnit) unitDetector.addRow(row);
    const interval = resolveInterval(row, context);
    if ('reason' in interval) invalidRows.push(interval);
    else rows.push(parseRow(row, interval));
  }
  const undatedRows = await forEachDatedRow(table, options, addRow, scaleProgress(onProgress, 0, 0.6));
  if ('error' in undatedRows) return undatedRows;

  const { format: dateOrder = context.dateOrder, ambiguity: ambiguousDate } = orderDetector.getResult();
  const { format: detectedUnit, ambiguity: ambiguousDuration } = unitDetector.getResult();
  const durationUnit = ambiguousDuration ? context.durationUnit : (headingUnit ?? detectedUnit ?? 'hours');
  if (dateOrder !== context.dateOrder || durationUnit !== context.durationUnit) {
    return parseRows(
      table,
      { ...options, dateOrder, durationUnit },
      converter,
      scaleProgress(onProgress, 0.6, 1),
    );
  }
  return {
    rows,
    skipped: [...undatedRows, ...invalidRows].sort((a, b) => a.line - b.line),
    ambiguities: { year: yearlessDate, dateOrder: ambiguousDate, durationUnit: ambiguousDuration },
  };
}

/** Parses any tracker's table into entries, without reading the database. */
export async function parseTimeFile(
  table: CsvTable,
  options: ParseOptions,
  onProgress?: OnProgress,
): Promise<ParseResult | FileError> {
  const missingFields = findMissingFields(table, options.columns);
  if (missingFields.length > 0) return { ...incompleteResult, missingFields };

  const converter = createZoneConverter(options.zone);
  const parsed = await parseRows(table, options, converter, scaleProgress(onProgress, 0, 0.85));
  if ('error' in parsed) return parsed;
  const { rows, skipped, ambiguities } = parsed;
  if (rows.some(hasReplacementCharacter)) return { error: 'notUtf8' };
  // The year comes first, because the candidates of an ambiguous date depend on it.
  if (ambiguities.year && !options.year)
    return { ...incompleteResult, ambiguities: { year: ambiguities.year } };
  if ((ambiguities.dateOrder && !options.dateOrder) || (ambiguities.durationUnit && !options.durationUnit)) {
    return { ...incompleteResult, ambiguities };
  }
  const entryCount = sumOf(rows, ({ interval }) => Math.ceil(interval.seconds / DAY_SECONDS));
  if (entryCount > MAX_ROWS) return { error: 'tooManyRows' };

  const assignedStarts = assignStartTimes(rows, converter);
  const entries: ParsedEntry[] = [];
  await forEachBatch(rows, scaleProgress(onProgress, 0.85, 1), (batch) => {
    for (const row of batch) {
      entries.push(...splitIntoEntries(row, row.interval.start ?? assignedStarts.get(row) ?? 0, converter));
    }
  });
  const adjustments = {
    untimed: assignedStarts.size,
    split: rows.filter(({ interval }) => interval.seconds > DAY_SECONDS).length,
    pmAssumed: rows.filter(({ interval }) => interval.isPmAssumed).length,
    truncated: rows.filter(({ isTruncated }) => isTruncated).length,
  };
  return { isComplete: true, missingFields, ambiguities, entries, skipped, adjustments };
}
