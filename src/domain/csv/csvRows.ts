import Papa from 'papaparse';
import { BATCH_SIZE } from './progress';

export interface CsvRow {
  /** The 1-based line on which the row starts. A quoted cell can span several lines. */
  line: number;
  cells: string[];
  /** The row has invalid quoting, or is longer than `MAX_WINDOW_LENGTH`. */
  isMalformed: boolean;
}

/** Hermes copies sliced strings, so Papa gets a window of the text that is barely larger than a batch. */
const INITIAL_WINDOW_LENGTH = 16_384;
const MAX_WINDOW_LENGTH = 2_000_000;
const MAX_COLUMNS = 200;

/** Yields the non-empty rows of `text`, at most `BATCH_SIZE` at a time. */
export function* parseRowBatches(text: string, delimiter: string): Generator<CsvRow[]> {
  const options = { delimiter, newline: '\n', preview: BATCH_SIZE, fastMode: false } as const;
  let line = 1;
  let position = 0;
  let windowLength = INITIAL_WINDOW_LENGTH;
  while (position < text.length) {
    // Papa also skips a byte-order mark, but does not count it in `meta.cursor`.
    while (text[position] === '\uFEFF') position++;
    const { data, errors, meta } = Papa.parse<string[]>(
      text.slice(position, position + windowLength),
      options,
    );
    const isFullBatch = data.length === BATCH_SIZE && meta.cursor < windowLength;
    const isTruncated = !isFullBatch && position + windowLength < text.length;
    if (isTruncated && windowLength < MAX_WINDOW_LENGTH) {
      windowLength *= 2;
      continue;
    }
    const rows: CsvRow[] = [];
    for (const [index, papaRow] of data.entries()) {
      // Papa's result survives until the next full garbage collection, so its arrays are emptied.
      const rawCells = papaRow.splice(0);
      const cells = rawCells.slice(0, MAX_COLUMNS).map((cell) => cell.trim().replace(/\r\n/g, '\n'));
      const isMalformed = errors[0]?.row === index || (isTruncated && index === data.length - 1);
      if (isMalformed || cells.some(Boolean)) rows.push({ line, cells, isMalformed });
      line++;
      for (const cell of rawCells) if (cell.includes('\n')) line += cell.split('\n').length - 1;
    }
    yield rows;
    position = isFullBatch ? position + meta.cursor : text.length;
  }
}
