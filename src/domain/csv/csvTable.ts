import { importFields, matchColumns, type ColumnMap } from './columns';
import { parseRowBatches, type CsvRow } from './csvRows';
import type { FileError } from './importErrors';
import { inferColumns } from './inferColumns';
import { parseDateTime } from './parseDateTime';

/** A file with its detected delimiter and header. The rows stay unparsed in `text`, to save memory. */
export interface CsvTable {
  text: string;
  delimiter: string;
  /** 1-based, or 0 if the table has no header. */
  headerLine: number;
  header: string[];
  /** One value of each column. */
  sampleValues: string[];
  columns: ColumnMap;
}

/** The first rows of a file, split at one delimiter. */
interface DelimiterCandidate {
  delimiter: string;
  headerRow: CsvRow | undefined;
  dataRows: string[][];
  headerScore: number;
  hasDates: boolean;
  columnCount: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const DETECTION_LENGTH = 200_000;
const MAX_HEADING_LENGTH = 100;
const MAX_SAMPLE_LENGTH = 60;

const containsDate = (cells: string[]): boolean => cells.some((cell) => parseDateTime(cell)?.date);

/** The number of known headings, or 0 for fewer than two. A row that can date its entries outranks all that cannot. */
function scoreHeader({ cells }: CsvRow): number {
  if (containsDate(cells)) return 0;
  const columns = matchColumns(cells.filter((cell) => cell.length < MAX_HEADING_LENGTH));
  const headingCount = importFields.filter((field) => columns[field] !== null).length;
  if (headingCount < 2) return 0;
  return columns.date !== null || columns.start !== null ? headingCount + importFields.length : headingCount;
}

/** The header is the row with the highest score or, if all score 0, the row above the first date. */
function createCandidate(text: string, delimiter: string): DelimiterCandidate {
  const [firstBatch = []] = parseRowBatches(text, delimiter);
  const rows = firstBatch.filter(({ cells }) => cells.filter(Boolean).length > 1);
  const scores = rows.map(scoreHeader);
  const headerScore = Math.max(0, ...scores);
  const firstDateIndex = rows.findIndex(({ cells }) => containsDate(cells));
  const hasDates = firstDateIndex >= 0;

  let headerIndex = 0;
  if (headerScore > 0) headerIndex = scores.indexOf(headerScore);
  else if (hasDates) headerIndex = firstDateIndex - 1;

  const headerRow = rows[headerIndex];
  const dataRows = rows.slice(headerIndex + 1).map(({ cells }) => cells);
  const columnCount = headerRow?.cells.length ?? Math.max(0, ...dataRows.map((cells) => cells.length));
  return { delimiter, headerRow, dataRows, headerScore, hasDates, columnCount };
}

/** Sorts the best candidate first. */
function compareCandidates(a: DelimiterCandidate, b: DelimiterCandidate): number {
  return (
    b.headerScore - a.headerScore || Number(b.hasDates) - Number(a.hasDates) || b.columnCount - a.columnCount
  );
}

/** Papa recognises an opening quote only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`[${delimiter}] +"(?!"[^"${delimiter}\\n])`, 'g'), `${delimiter}"`);
}

export function detectTable(content: string): CsvTable | FileError {
  // CRLF stays as it is, which avoids copying the text: rows are split at LF and cells are trimmed.
  const text = content.replace(/\r(?!\n)/g, '\n').trimEnd();
  if (text === '') return { error: 'empty' };
  // UTF-16 text and XLSX workbooks have NUL bytes near their start.
  if (text.slice(0, 16).includes('\0')) return { error: 'notUtf8' };

  // Papa's delimiter detection reads only the first rows, where a title or a decimal comma gives a wrong result.
  const prefix = text.slice(0, DETECTION_LENGTH);
  const [best] = DELIMITERS.map((delimiter) => createCandidate(prefix, delimiter)).sort(compareCandidates);
  if (!best?.columnCount) return { error: 'notATable' };
  const { delimiter, headerRow, dataRows } = best;
  if (dataRows.length === 0) return { error: best.headerScore > 0 ? 'noRows' : 'notATable' };

  const headerLine = headerRow?.line ?? 0;
  const hasPaddedCells = prefix.split('\n', headerLine)[headerLine - 1]?.includes(`${delimiter} `);
  const header =
    headerRow?.cells.map((cell) => cell.replace(/^"|"$/g, '')) ?? Array<string>(best.columnCount).fill('');
  const sampleRows = [...dataRows.filter(containsDate), ...dataRows];
  return {
    text: hasPaddedCells ? removeSpacesBeforeQuotes(text, delimiter) : text,
    delimiter,
    headerLine,
    header,
    sampleValues: header.map(
      (_, index) => sampleRows.find((cells) => cells[index])?.[index]?.slice(0, MAX_SAMPLE_LENGTH) ?? '',
    ),
    columns: inferColumns(header, dataRows),
  };
}
