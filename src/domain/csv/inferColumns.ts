import { matchColumns, type ColumnMap } from './columns';
import { normalizeText } from './normalizeText';
import { parseDateTime, splitTimeRange } from './parseDateTime';

/** Maps columns by heading, and by their values where the heading is ambiguous. Unclear columns stay unmapped. */
export function inferColumns(header: string[], sampleRows: string[][]): ColumnMap {
  const columns = matchColumns(header);
  const getNumericCells = (index: number): string[] =>
    sampleRows.map((cells) => cells[index] ?? '').filter((cell) => /\d/.test(cell));
  const hasTimeValues = (index: number): boolean =>
    getNumericCells(index).some((cell) => /^\d+:\d\d[\d: apm]*$/i.test(cell));
  const hasMostlyRanges = (index: number): boolean =>
    getNumericCells(index).filter(splitTimeRange).length > getNumericCells(index).length / 2;
  const findNumericColumn = (pattern: RegExp): number =>
    header.findIndex(
      (heading, index) => pattern.test(normalizeText(heading)) && getNumericCells(index).length > 0,
    );

  // A heading that spans two merged columns: the weekday, then the date.
  const hasDateValues = (index: number): boolean =>
    getNumericCells(index).some((cell) => parseDateTime(cell)?.date);
  if (columns.date !== null && header[columns.date + 1] === '') {
    if (!hasDateValues(columns.date) && hasDateValues(columns.date + 1)) columns.date++;
  }

  // "Hours" can hold ranges such as `9-5`.
  if (columns.duration !== null && columns.start === null && hasMostlyRanges(columns.duration)) {
    columns.start = columns.duration;
    columns.duration = null;
  }

  // "Total" can be a duration or an amount of money.
  const totalIndex = findNumericColumn(/^(total|gesamt|summe)$/);
  if (hasTimeValues(totalIndex)) columns.duration ??= totalIndex;

  // "Time" can be a start time or a duration.
  const timeIndex = findNumericColumn(/^(time|zeit|tiempo|tempo|temps)$/);
  if (timeIndex >= 0) {
    if (hasMostlyRanges(timeIndex) || (hasTimeValues(timeIndex) && columns.duration !== null))
      columns.start ??= timeIndex;
    else if (!hasTimeValues(timeIndex) || columns.start !== null) columns.duration ??= timeIndex;
  }

  // With a second shift or break times in the row, the first start and end do not give its duration.
  const mappedIndexes = Object.values(columns);
  const unmappedTimeColumns = header.filter(
    (_, index) => !mappedIndexes.includes(index) && hasTimeValues(index),
  );
  if (columns.duration === null && unmappedTimeColumns.length > 1) columns.end = null;
  return columns;
}
