import { matchColumns, normalizeText, type ColumnMap } from './columns';
import { splitTimeRange } from './parseDateTime';

/** Maps columns by heading, and by their values where the heading is ambiguous. Unclear columns stay unmapped. */
export function inferColumns(header: string[], sampleRows: string[][]): ColumnMap {
  const columns = matchColumns(header);
  const getNumericCells = (index: number): string[] =>
    sampleRows.map((cells) => cells[index] ?? '').filter((cell) => /\d/.test(cell));
  const hasTimeValues = (index: number): boolean =>
    getNumericCells(index).some((cell) => /^\d+:\d\d[\d: apm]*$/i.test(cell));
  const findNumericColumn = (pattern: RegExp): number =>
    header.findIndex(
      (heading, index) => pattern.test(normalizeText(heading)) && getNumericCells(index).length > 0,
    );

  // "Total" can be a duration or an amount of money.
  const totalIndex = findNumericColumn(/^(total|gesamt|summe)$/);
  if (hasTimeValues(totalIndex)) columns.duration ??= totalIndex;

  // "Time" can be a start time or a duration.
  const timeIndex = findNumericColumn(/^(time|zeit|tiempo|tempo|temps)$/);
  if (timeIndex >= 0) {
    const hasRanges = getNumericCells(timeIndex).every(splitTimeRange);
    if (hasRanges || (hasTimeValues(timeIndex) && columns.duration !== null)) columns.start ??= timeIndex;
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
