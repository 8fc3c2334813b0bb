export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;
export const MAX_ROWS = 500_000;
/** Other trackers export durations of up to 999 hours. */
export const MAX_ROW_HOURS = 1000;

/** An error that prevents the import of the whole file. */
export interface FileError {
  error: 'tooLarge' | 'tooManyRows' | 'empty' | 'notUtf8' | 'notATable' | 'noRows' | 'malformedRow';
  line?: number;
}

type SkipReason =
  | 'total'
  | 'extraCells'
  | 'missingDate'
  | 'invalidDate'
  | 'invalidTime'
  | 'missingDuration'
  | 'invalidDuration'
  | 'zeroDuration'
  | 'negativeDuration'
  | 'tooLong';

export interface SkippedRow {
  line: number;
  reason: SkipReason;
  /** A prefix of the invalid cell, or '' if the reason concerns the whole row. */
  value: string;
}

export function createSkippedRow(line: number, reason: SkipReason, cell = ''): SkippedRow {
  return { line, reason, value: cell.slice(0, 40) };
}
