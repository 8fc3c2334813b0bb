import { groupBy } from '../../domain/collections';
import { createTimeLayout, invoiceLayout, paymentLayout } from '../../domain/csv/exportLayouts';
import { formatCsvHeader, formatCsvRows, type DecimalSeparator } from '../../domain/csv/formatCsv';
import type { OnProgress } from '../../domain/csv/progress';
import { spanOfDates, type DateRange, type PlainDate } from '../../domain/time/calendar';
import type { AppFile, Files } from '../../services/files';
import { readConvertedPayments } from '../insights/convertedPayments';
import { readInvoiceList, type ListedInvoice } from '../invoices/list';
import type { Books } from '../store/books';
import type { Reader } from '../store/reader';
import { readNameLookup } from './exportedNames';
import { forEachEntryPage, readTimeTotals } from './exportedTime';

export const exportKinds = ['time', 'payments', 'invoices'] as const;
export type ExportKind = (typeof exportKinds)[number];

export const ALL_TIME: DateRange = { first: '1900-01-01', last: '9998-12-31' };

export interface ExportScope {
  kind: ExportKind;
  range: DateRange;
  zone: string;
  today: PlainDate;
}

type ExportRequest = ExportScope & { decimalSeparator: DecimalSeparator };

/** Returns the invoices issued within `range`, oldest first. Excludes drafts. */
export async function readIssuedInvoices(
  reader: Reader,
  { range, today }: ExportScope,
): Promise<ListedInvoice[]> {
  const invoices = await readInvoiceList(reader, today);
  return invoices
    .filter(
      ({ status, issueDate }) => status !== 'draft' && issueDate >= range.first && issueDate <= range.last,
    )
    .reverse();
}

type Writer = (
  reader: Reader,
  request: ExportRequest,
  append: (text: string, progress: number) => Promise<void>,
) => Promise<void>;

const writeTime: Writer = async (reader, { range, zone, decimalSeparator }, append) => {
  const span = spanOfDates(range, zone);
  const layout = createTimeLayout(zone);
  const { count: totalCount } = await readTimeTotals(reader, span);
  let writtenCount = 0;
  await append(formatCsvHeader(layout, decimalSeparator), 0);
  await forEachEntryPage(reader, span, (entries) => {
    writtenCount += entries.length;
    return append(formatCsvRows(layout, entries, decimalSeparator), writtenCount / (totalCount || 1));
  });
};

const writePayments: Writer = async (reader, { range, decimalSeparator }, append) => {
  const getNames = await readNameLookup(reader);
  const allocations = await reader.rows<{ paymentId: string; number: string }>(
    'select paymentId, number from allocations join invoices on invoices.id = invoiceId order by allocations.rowid',
  );
  const allocationsByPayment = groupBy(allocations, ({ paymentId }) => paymentId);
  const payments = (await readConvertedPayments(reader, range)).map((converted) => {
    const { id, refundOf, projectId } = converted.payment;
    const invoices = (allocationsByPayment.get(refundOf ?? id) ?? []).map(({ number }) => number);
    return { ...converted, names: getNames(projectId), invoices };
  });
  await append(formatCsvHeader(paymentLayout, decimalSeparator), 0);
  await append(formatCsvRows(paymentLayout, payments, decimalSeparator), 1);
};

const writeInvoices: Writer = async (reader, { decimalSeparator, ...scope }, append) => {
  const invoices = await readIssuedInvoices(reader, scope);
  await append(formatCsvHeader(invoiceLayout, decimalSeparator), 0);
  await append(formatCsvRows(invoiceLayout, invoices, decimalSeparator), 1);
};

const writers: Record<ExportKind, Writer> = {
  time: writeTime,
  payments: writePayments,
  invoices: writeInvoices,
};

function buildFileName({ kind, range }: ExportScope): string {
  return range.first === ALL_TIME.first ? `${kind}.csv` : `${kind}-from-${range.first}-to-${range.last}.csv`;
}

/** Writes the CSV file to the cache directory, from a single consistent read. */
export async function exportCsv(
  books: Books,
  files: Files,
  request: ExportRequest,
  onProgress?: OnProgress,
): Promise<AppFile> {
  const file: AppFile = { folder: 'cache', path: `export/${buildFileName(request)}` };
  await files.write(file, '');
  await books.readConsistently((reader) =>
    writers[request.kind](reader, request, async (text, progress) => {
      await files.append(file, text);
      await onProgress?.(progress);
    }),
  );
  return file;
}
