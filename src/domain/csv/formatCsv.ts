import Papa from 'papaparse';

/** Text, or a number written with a decimal point and no grouping. */
export type Cell = string | { number: string };

export type DecimalSeparator = '.' | ',';

/** Maps each column's heading to the function that returns its cell. */
export type Layout<Item> = Record<string, (item: Item) => Cell>;

/** Without it, Excel decodes the file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Also matches text that is already escaped, which is escaped again so that unescaping restores it exactly. */
const formulaPattern = /^'*[=+\-@\t\r]/;

/** Papa's `escapeFormulae` cannot distinguish a negative amount from text that starts with a minus sign. */
function escapeFormula(text: string): string {
  return formulaPattern.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && formulaPattern.test(text) ? text.slice(1) : text;
}

/** If a spreadsheet splits at the wrong delimiter, part of an unquoted cell could start a formula. */
const needsQuotes = (cell: string): boolean => /[;\t]|,[=+\-@]/.test(cell);

function formatLines(rows: Cell[][], decimalSeparator: DecimalSeparator): string {
  if (rows.length === 0) return '';
  const formatCell = (cell: Cell): string =>
    typeof cell === 'string' ? escapeFormula(cell) : cell.number.replace('.', decimalSeparator);
  // Spreadsheets in decimal-comma locales expect semicolons.
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  const text = Papa.unparse(
    rows.map((row) => row.map(formatCell)),
    { delimiter, quotes: needsQuotes },
  );
  return `${text}\r\n`;
}

export function formatCsvHeader<Item>(layout: Layout<Item>, decimalSeparator: DecimalSeparator): string {
  return BYTE_ORDER_MARK + formatLines([Object.keys(layout)], decimalSeparator);
}

export function formatCsvRows<Item>(
  layout: Layout<Item>,
  items: readonly Item[],
  decimalSeparator: DecimalSeparator,
): string {
  const cellGetters = Object.values(layout);
  const rows = items.map((item) => cellGetters.map((getCell) => getCell(item)));
  return formatLines(rows, decimalSeparator);
}
