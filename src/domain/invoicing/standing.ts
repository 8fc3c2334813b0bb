import type { Minor } from '../money/exact';
import type { Invoice } from '../records/invoice';
import type { PlainDate } from '../time/calendar';

/** Tax included. */
export interface InvoiceBalance {
  paid: Minor;
  writtenOff: Minor;
  due: Minor;
}

export type Standing =
  'draft' | 'due' | 'partPaid' | 'overdue' | 'paid' | 'partWrittenOff' | 'writtenOff' | 'void';

type Header = Pick<Invoice, 'status' | 'total' | 'dueDate' | 'detached'>;

export function balanceOf(invoice: Header, settled: Omit<InvoiceBalance, 'due'>): InvoiceBalance {
  const { paid, writtenOff } = invoice.detached ?? settled;
  return { paid, writtenOff, due: invoice.status === 'void' ? 0 : invoice.total - paid - writtenOff };
}

export function getStanding(
  invoice: Header,
  { paid, writtenOff, due }: InvoiceBalance,
  today: PlainDate,
): Standing {
  if (invoice.status !== 'issued') return invoice.status;
  if (due === 0 && writtenOff === 0) return 'paid';
  if (due === 0) return paid > 0 ? 'partWrittenOff' : 'writtenOff';
  if (invoice.dueDate < (invoice.detached?.on ?? today)) return 'overdue';
  return paid > 0 ? 'partPaid' : 'due';
}
