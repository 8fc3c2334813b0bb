import Papa from 'papaparse';

/** Text, or a number as plain digits with a point. */
export type Cell = string | { number: string };

export type DecimalMark = '.' | ',';

/** Each column's heading, and what it holds for a record. */
export type Layout<Item> = Record<string, (item: Item) => Cell>;

/** Without it, Excel reads accents in the computer's old code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that already has apostrophes before the sign gets one more, so that reading it back is exact. */
const formulaLike = /^'*[=+\-@\t\r]/;

export function withoutFormulaGuard(text: string): string {
  return text.startsWith("'") && formulaLike.test(text) ? text.slice(1) : text;
}

function linesOf(rows: Cell[][], mark: DecimalMark): string {
  if (rows.length === 0) return '';
  // Papa's own guard cannot tell a negative amount from text that starts with a minus.
  const written = (cell: Cell): string => {
    if (typeof cell !== 'string') return cell.number.replace('.', mark);
    return formulaLike.test(cell) ? `'${cell}` : cell;
  };
  const text = Papa.unparse(
    rows.map((row) => row.map(written)),
    // Spreadsheets that write a decimal comma split at semicolons. Some split at every separator they know.
    { delimiter: mark === ',' ? ';' : ',', quotes: (cell: string) => /[,;\t]/.test(cell) },
  );
  return `${text}\r\n`;
}

export function csvHeading<Item>(layout: Layout<Item>, mark: DecimalMark): string {
  return BYTE_ORDER_MARK + linesOf([Object.keys(layout)], mark);
}

export function csvLines<Item>(layout: Layout<Item>, items: readonly Item[], mark: DecimalMark): string {
  const columns = Object.values(layout);
  return linesOf(
    items.map((item) => columns.map((cellOf) => cellOf(item))),
    mark,
  );
}
