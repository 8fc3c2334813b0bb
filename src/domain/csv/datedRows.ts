import { memoize } from '../memoize';
import { importFields, type ColumnMap, type ImportField } from './columns';
import { parseRowBatches, type CsvRow } from './csvRows';
import type { CsvTable } from './csvTable';
import { unescapeFormula } from './formatCsv';
import { createSkippedRow, MAX_ROWS, type FileError, type SkippedRow } from './importErrors';
import { parseDateTime, splitTimeRange, type DateCandidates, type ParsedDateTime } from './parseDateTime';
import type { OnProgress } from './progress';
import { isTotalLabel } from './totalRows';
import { createYearAssigner, parseYearlessDate, PLACEHOLDER_YEAR } from './yearlessDates';

type FieldCells = Record<ImportField, string>;

/** A data row that has a date, with its start and end parsed. */
export interface DatedRow {
  line: number;
  cells: FieldCells;
  start: ParsedDateTime;
  end: ParsedDateTime;
  /** The date cell has no year, so `start.date` depends on the `year` option. */
  isYearless: boolean;
}

/** Higher than `MAX_ROWS`, because a spreadsheet may save a million empty rows. */
const MAX_LINES = 2_000_000;

/** Stops counting above `MAX_LINES`. */
function countLines(text: string): number {
  let lineCount = 1;
  let index = text.indexOf('\n');
  while (index >= 0 && lineCount <= MAX_LINES) {
    lineCount++;
    index = text.indexOf('\n', index + 1);
  }
  return lineCount;
}

const emptyCells = Object.fromEntries(importFields.map((field) => [field, ''])) as FieldCells;

function mapCellsToFields(row: string[], columns: ColumnMap): FieldCells {
  const cells = { ...emptyCells };
  for (const field of importFields) {
    const index = columns[field];
    const cell = index === null ? '' : (row[index] ?? '');
    cells[field] = cell === '-' ? '' : unescapeFormula(cell);
  }
  return columns.end === null ? Object.assign(cells, splitTimeRange(cells.start)) : cells;
}

/** Returns null if the row has more cells than the header and the extra cells cannot be assigned. */
function alignWithHeader(
  { header, delimiter }: CsvTable,
  columns: ColumnMap,
  cells: string[],
): string[] | null {
  if (!cells.slice(header.length).some(Boolean)) return cells;
  // An unquoted note in the last column can be rejoined, unless it starts with the decimals of a split number.
  const lastIndex = header.length - 1;
  if (columns.note !== lastIndex || /^\d+$/.test(cells[lastIndex] ?? '')) return null;
  return [...cells.slice(0, lastIndex), cells.slice(lastIndex).filter(Boolean).join(`${delimiter} `)];
}

/** Returns the non-empty cells that describe the work. A total row has none, or only its label. */
function getDescriptiveCells({ start, client, project, task, note }: FieldCells): string[] {
  return [start, client, project, task, note].filter(Boolean);
}

function isLabelledTotal(cells: FieldCells): boolean {
  const descriptiveCells = getDescriptiveCells(cells);
  return isTotalLabel(cells.date) || (descriptiveCells.length === 1 && descriptiveCells.every(isTotalLabel));
}

/** Calls `onRow` for each row that has a date, without retaining it. Resolves with the skipped rows. */
export async function forEachDatedRow(
  table: CsvTable,
  { columns, fillDates, year }: { columns: ColumnMap; fillDates?: boolean; year?: number },
  onRow: (row: DatedRow) => void,
  onProgress: OnProgress,
): Promise<SkippedRow[] | FileError> {
  const lineCount = countLines(table.text);
  if (lineCount > MAX_LINES) return { error: 'tooManyRows' };
  const parseCell = memoize(parseDateTime);
  const assignYear = createYearAssigner(year ?? PLACEHOLDER_YEAR);
  const skipped: SkippedRow[] = [];
  let rowCount = 0;
  let previousDate: DateCandidates | null = null;

  function combineDateAndTime(dateCell: string, timeCell: string): ParsedDateTime {
    const dateValue = parseCell(dateCell);
    const timeValue = parseCell(timeCell);
    return {
      date: timeValue?.date ?? dateValue?.date ?? null,
      time: (timeCell ? timeValue : dateValue)?.time ?? null,
      offset: timeValue?.offset ?? dateValue?.offset ?? null,
    };
  }

  function parseRow(row: CsvRow): DatedRow | SkippedRow {
    const { line } = row;
    const alignedCells = alignWithHeader(table, columns, row.cells);
    if (!alignedCells) return createSkippedRow(line, 'extraCells');
    const cells = mapCellsToFields(alignedCells, columns);
    if (isLabelledTotal(cells)) return createSkippedRow(line, 'total');

    let start = combineDateAndTime(cells.date, cells.start);
    const yearlessDate = start.date ? null : parseYearlessDate(cells.date);
    // The date cell is left out, because `14.05` is also a valid time of day.
    if (yearlessDate) start = { ...combineDateAndTime('', cells.start), date: assignYear(yearlessDate) };
    if (!start.date) {
      if (row.cells.some(isTotalLabel)) return createSkippedRow(line, 'total');
      const dateCell = columns.date === null ? cells.start : cells.date;
      if (dateCell) return createSkippedRow(line, 'invalidDate', dateCell);
      if (cells.duration && getDescriptiveCells(cells).length === 0) return createSkippedRow(line, 'total');
      if (!fillDates || !previousDate) return createSkippedRow(line, 'missingDate');
      start.date = previousDate;
    }
    previousDate = start.date;
    const end = combineDateAndTime(cells.endDate, cells.end);
    // Spreadsheets often save a plain date with the time 00:00.
    if (!cells.start && start.time === 0 && !parseCell(cells.endDate)?.time) start.time = null;
    return { line, cells, start, end, isYearless: yearlessDate !== null };
  }

  for (const batch of parseRowBatches(table.text, table.delimiter)) {
    for (const row of batch) {
      if (row.isMalformed) return { error: 'malformedRow', line: row.line };
      if (row.line <= table.headerLine) continue;
      if (++rowCount > MAX_ROWS) return { error: 'tooManyRows' };
      const result = parseRow(row);
      if ('reason' in result) skipped.push(result);
      else onRow(result);
    }
    if (batch[0]) await onProgress(batch[0].line / lineCount);
  }
  return skipped;
}
