import { isSettledElsewhere } from '../billing/settledElsewhere';
import { createGroupLookup, sumOf } from '../collections';
import type { InvoiceBalance } from '../invoicing/standing';
import type { Minor } from '../money/exact';
import type { Invoice } from '../records/invoice';
import type { Allocation, Payment } from '../records/payment';
import type { PlainDate } from '../time/calendar';

export interface Receivable extends Pick<Invoice, 'id' | 'number' | 'refundCredit' | 'preTax' | 'total'> {
  /** Set in a partial ledger: the amount allocated by the older payments that were not loaded. */
  previouslyAllocated?: Minor;
}

export type Share = Pick<Allocation, 'paymentId' | 'invoiceId' | 'amount'>;

/** One project's issued invoices and payments, and which pays which. */
export interface Ledger {
  /** Billed, before refunds and write-offs. */
  earned: Minor;
  settledThrough: PlainDate | null;
  /** Oldest first. */
  invoices: readonly Receivable[];
  /** In the order they were recorded. */
  payments: readonly Payment[];
  shares: readonly Share[];
}

const getSharesByInvoiceId = createGroupLookup<Share>(({ invoiceId }) => invoiceId);
const getSharesByPaymentId = createGroupLookup<Share>(({ paymentId }) => paymentId);
const getRefundsByPaymentId = createGroupLookup<Payment>(({ refundOf }) => refundOf);

export function getAmountDue({ shares }: Ledger, { id, total, previouslyAllocated = 0 }: Receivable): Minor {
  return total - previouslyAllocated - sumOf(getSharesByInvoiceId(shares, id), ({ amount }) => amount);
}

export function getAllocatedAmount({ shares }: Ledger, payment: Payment): Minor {
  return sumOf(getSharesByPaymentId(shares, payment.id), ({ amount }) => amount);
}

export function getRefunds({ payments }: Ledger, paymentId: string): Payment[] {
  return getRefundsByPaymentId(payments, paymentId);
}

type Purpose = 'work' | 'tip' | 'history' | 'writeOff';

/** What the money was for. Only `work` settles anything. A refund has the purpose of what it returns. */
export function purposeOf(ledger: Ledger, payment: Payment): Purpose {
  const source = (payment.refundOf && ledger.payments.find(({ id }) => id === payment.refundOf)) || payment;
  if (source.kind === 'tip' || source.kind === 'writeOff') return source.kind;
  if (source.kind === 'importedWork') return 'history';
  return isSettledElsewhere(source.receivedOn, ledger.settledThrough) &&
    getAllocatedAmount(ledger, source) === 0
    ? 'history'
    : 'work';
}

/** In the project's currency, and negative for a refund. */
export function preTaxOf({ kind, settles, settlesTax }: Payment): Minor {
  return kind === 'refund' ? settlesTax - (settles ?? 0) : (settles ?? 0) - settlesTax;
}

export function receivedFor(ledger: Ledger, purpose: Purpose): Minor {
  return sumOf(ledger.payments, (payment) =>
    purposeOf(ledger, payment) === purpose ? preTaxOf(payment) : 0,
  );
}

/** Billed less paid. It is negative when the project is overpaid. */
export function owedOn(ledger: Ledger): Minor {
  return (
    Math.max(0, ledger.earned - sumOf(ledger.payments, ({ credit }) => credit)) - receivedFor(ledger, 'work')
  );
}

/** The part of a payment or write-off that no invoice has taken and no refund has returned. */
export function unallocatedOf(ledger: Ledger, payment: Payment): Minor {
  if (payment.kind === 'refund' || ['tip', 'history'].includes(purposeOf(ledger, payment))) return 0;
  const refunded = sumOf(getRefunds(ledger, payment.id), ({ settles }) => settles ?? 0);
  return Math.max(0, (payment.settles ?? 0) - getAllocatedAmount(ledger, payment) - refunded);
}

/** Money and write-offs that could still go towards an invoice. */
export function unallocatedIn(ledger: Ledger): Minor {
  return sumOf(ledger.payments, (payment) => unallocatedOf(ledger, payment));
}

export function balanceOn(ledger: Ledger, invoice: Receivable): InvoiceBalance {
  const writeOffs = new Set(ledger.payments.filter(({ kind }) => kind === 'writeOff').map(({ id }) => id));
  const writtenOff = sumOf(ledger.shares, ({ invoiceId, paymentId, amount }) =>
    invoiceId === invoice.id && writeOffs.has(paymentId) ? amount : 0,
  );
  const due = getAmountDue(ledger, invoice);
  return { paid: invoice.total - due - writtenOff, writtenOff, due };
}
