import { sumOf } from '../../domain/collections';
import type { Money } from '../../domain/money/exact';
import { totalsByCurrency } from '../../domain/money/totals';
import { spanOfDates } from '../../domain/time/calendar';
import { readConvertedPayments } from '../insights/convertedPayments';
import { readSettings } from '../settings';
import type { Reader } from '../store/reader';
import { readIssuedInvoices, type ExportScope } from './exportCsv';
import { readTimeTotals } from './exportedTime';

export type ExportTotals = { count: number } & (
  | { kind: 'time'; seconds: number }
  | { kind: 'payments'; net: Money; missingRateCount: number }
  | { kind: 'invoices'; invoiced: Money[] }
);

/** Returns the row count and totals of the file that `scope` would export. */
export async function readExportTotals(reader: Reader, scope: ExportScope): Promise<ExportTotals> {
  const { kind, range, zone } = scope;
  if (kind === 'time') return { kind, ...(await readTimeTotals(reader, spanOfDates(range, zone))) };
  if (kind === 'invoices') {
    const invoices = await readIssuedInvoices(reader, scope);
    const invoiced = totalsByCurrency(invoices, ({ status, total }) => (status === 'void' ? 0 : total));
    return { kind, count: invoices.length, invoiced };
  }
  const payments = await readConvertedPayments(reader, range);
  const { reportingCurrency: currency } = await readSettings(reader);
  return {
    kind,
    count: payments.length,
    net: { amount: sumOf(payments, ({ convertedNet }) => convertedNet ?? 0), currency },
    missingRateCount: payments.filter(({ convertedNet }) => convertedNet === null).length,
  };
}
