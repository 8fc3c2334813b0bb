import type { InvoiceBalance, Standing } from '../invoicing/standing';
import { digitsOf } from '../money/currencies';
import { scale, toPlainNumber, type Decimal, type Minor } from '../money/exact';
import type { Income } from '../money/income';
import type { Invoice } from '../records/invoice';
import type { Payment } from '../records/payment';
import { DAY_MS, type Instant, type PlainDate } from '../time/calendar';
import { hoursAndMinutes, stopwatch } from '../time/durations';
import { createZoneConverter } from '../time/zoneConverter';
import type { Cell, Layout } from './formatCsv';

export interface ProjectNames {
  client: string;
  project: string;
  parent: string;
  platform: string;
}

export interface ExportedEntry {
  names: ProjectNames;
  startedAt: Instant;
  endedAt: Instant;
  task: string;
  note: string;
  billable: 0 | 1;
  settled: 0 | 1;
  hourlyRate: Minor | null;
  currency: string;
  invoice: string;
}

function createMoneyCell(amount: Minor | null, currency: string): Cell {
  return amount === null ? '' : { number: toPlainNumber(amount, digitsOf(currency)) };
}

/** Times are local to `zone`. The offset column makes a re-import independent of the importer's zone. */
export function createTimeLayout(zone: string): Layout<ExportedEntry> {
  const { toDate, getOffset } = createZoneConverter(zone);
  const formatTime = (instant: Instant): string =>
    stopwatch(((instant + getOffset(instant) + DAY_MS) % DAY_MS) / 1000).padStart(8, '0');
  const getSeconds = ({ startedAt, endedAt }: ExportedEntry): number => (endedAt - startedAt) / 1000;
  return {
    'Start date': ({ startedAt }) => toDate(startedAt),
    'Start time': ({ startedAt }) => formatTime(startedAt),
    'End date': ({ endedAt }) => toDate(endedAt),
    'End time': ({ endedAt }) => formatTime(endedAt),
    Duration: (entry) => stopwatch(getSeconds(entry)),
    'Duration (decimal)': (entry) => ({ number: toPlainNumber(scale(getSeconds(entry), 10_000, 3600), 4) }),
    Client: ({ names }) => names.client,
    Project: ({ names }) => names.project,
    'Parent project': ({ names }) => names.parent,
    Task: ({ task }) => task,
    Note: ({ note }) => note,
    Billable: ({ billable }) => (billable ? 'Yes' : 'No'),
    'Hourly rate': ({ hourlyRate, currency }) => createMoneyCell(hourlyRate, currency),
    Currency: ({ currency }) => currency,
    Invoice: ({ invoice, settled }) => (settled ? 'Settled elsewhere' : invoice),
    'UTC offset'({ startedAt }) {
      const offset = getOffset(startedAt) / 1000;
      return `UTC${offset < 0 ? '-' : '+'}${hoursAndMinutes(Math.abs(offset)).padStart(5, '0')}`;
    },
  };
}

/** Converts `partPaid` to `Part paid`. These values are part of the file format, so they are not translated. */
const formatEnumValue = (value: string): string =>
  value.charAt(0).toUpperCase() + value.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase();

interface ExportedPayment {
  names: ProjectNames;
  payment: Payment;
  income: Income;
  invoices: string[];
  reportingCurrency: string;
  convertedNet: Minor | null;
  rate: Decimal | null;
  rateDate: PlainDate | null;
}

export const paymentLayout: Layout<ExportedPayment> = {
  Date: ({ payment }) => payment.receivedOn,
  Client: ({ names }) => names.client,
  Project: ({ names }) => names.project,
  Platform: ({ names }) => names.platform,
  Type: ({ payment }) => formatEnumValue(payment.kind),
  Invoice: ({ invoices }) => invoices.join(', '),
  Currency: ({ payment }) => payment.currency,
  Gross: ({ income, payment }) => createMoneyCell(income.gross, payment.currency),
  Tax: ({ income, payment }) => createMoneyCell(income.tax, payment.currency),
  Commission: ({ income, payment }) => createMoneyCell(income.commission, payment.currency),
  Net: ({ income, payment }) => createMoneyCell(income.net, payment.currency),
  'Reporting currency': ({ reportingCurrency }) => reportingCurrency,
  'Converted net': ({ convertedNet, reportingCurrency }) => createMoneyCell(convertedNet, reportingCurrency),
  Rate: ({ convertedNet, rate }) => (convertedNet === null ? 'Rate missing' : { number: rate ?? '1' }),
  'Rate date': ({ rateDate }) => rateDate ?? '',
  Note: ({ payment }) => payment.note,
};

type ExportedInvoice = Pick<Invoice, 'number' | 'issueDate' | 'dueDate' | 'currency' | 'preTax' | 'total'> &
  InvoiceBalance & { standing: Standing; clientName: string; projectName: string };

/** A void invoice has a row, so that the number sequence has no gap, but empty amounts, so that sums exclude it. */
const createAmountColumn =
  (getAmount: (invoice: ExportedInvoice) => Minor) =>
  (invoice: ExportedInvoice): Cell =>
    createMoneyCell(invoice.standing === 'void' ? null : getAmount(invoice), invoice.currency);

export const invoiceLayout: Layout<ExportedInvoice> = {
  Number: ({ number }) => number,
  'Issue date': ({ issueDate }) => issueDate,
  'Due date': ({ dueDate }) => dueDate,
  Client: ({ clientName }) => clientName,
  Project: ({ projectName }) => projectName,
  Status: ({ standing }) => formatEnumValue(standing),
  Currency: ({ currency }) => currency,
  'Before tax': createAmountColumn(({ preTax }) => preTax),
  Tax: createAmountColumn(({ total, preTax }) => total - preTax),
  Total: createAmountColumn(({ total }) => total),
  Paid: createAmountColumn(({ paid }) => paid),
  'Written off': createAmountColumn(({ writtenOff }) => writtenOff),
  Due: createAmountColumn(({ due }) => due),
};
