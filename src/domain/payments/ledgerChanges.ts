import { sumOf } from '../collections';
import type { Minor } from '../money/exact';
import { canPayInvoice, isReceipt, type Payment } from '../records/payment';
import { Refusal } from '../refusal';
import { withDerivedParts } from './derivedParts';
import {
  getAllocatedAmount,
  getAmountDue,
  getRefunds,
  owedOn,
  unallocatedOf,
  type Ledger,
  type Receivable,
  type Share,
} from './ledger';
import { getDeductedRefundCredit } from './refundCredit';

/** Pays the invoices in turn, each up to what is due on it. */
function spread(ledger: Ledger, paymentId: string, money: Minor, invoices: readonly Receivable[]): Share[] {
  const shares: Share[] = [];
  let left = money;
  for (const invoice of invoices) {
    const amount = Math.min(left, getAmountDue(ledger, invoice));
    if (amount > 0) shares.push({ paymentId, invoiceId: invoice.id, amount });
    left -= amount;
  }
  return shares;
}

/** The invoice that a payment was recorded against. Its excess may have gone on to others. */
export function invoicePaidBy({ shares }: Ledger, paymentId: string): string | null {
  return shares.find((share) => share.paymentId === paymentId)?.invoiceId ?? null;
}

/** Returns all shares of `ledger`, with `payment` allocated to `invoiceId` and then to the other unpaid invoices. */
function allocatePayment(ledger: Ledger, payment: Payment, invoiceId: string | null): readonly Share[] {
  const otherShares = ledger.shares.filter(({ paymentId }) => paymentId !== payment.id);
  const selectedInvoice = ledger.invoices.find(({ id }) => id === invoiceId);
  if (!selectedInvoice || !canPayInvoice(payment.kind)) return otherShares;
  const storedPayment = ledger.payments.find(({ id }) => id === payment.id);
  if (storedPayment?.settles === payment.settles && invoicePaidBy(ledger, payment.id) === invoiceId)
    return ledger.shares;

  // A refunded amount that an invoice has deducted must not also pay an invoice.
  const deductedCredit = storedPayment ? getDeductedRefundCredit(ledger, storedPayment) : 0;
  const amount = Math.max(0, (payment.settles ?? 0) - deductedCredit);
  const invoices = [selectedInvoice, ...ledger.invoices.filter((invoice) => invoice !== selectedInvoice)];
  return [...otherShares, ...spread({ ...ledger, shares: otherShares }, payment.id, amount, invoices)];
}

/** Adds a payment, or replaces the one with its id. It pays the given invoice, and then the next unpaid. */
export function withPayment(ledger: Ledger, payment: Payment, invoiceId: string | null): Ledger {
  const payments = [...ledger.payments.filter(({ id }) => id !== payment.id), payment].sort(
    (a, b) => a.createdAt - b.createdAt,
  );
  const changed = { ...ledger, payments, shares: allocatePayment(ledger, payment, invoiceId) };

  const original = payments.find(
    ({ id }) => id === (payment.kind === 'refund' ? payment.refundOf : payment.id),
  );
  if (!original) throw new Refusal('recordGone');
  const refundable = isReceipt(original.kind) ? original.amount : 0;
  if (sumOf(getRefunds(changed, original.id), ({ amount }) => amount) > refundable)
    throw new Refusal('refundTooLarge');
  if (payment.commission > payment.amount) throw new Refusal('commissionTooLarge');

  const after = withDerivedParts(changed, ledger);
  const saved = after.payments.find(({ id }) => id === payment.id);
  const grew = payment.amount > (ledger.payments.find(({ id }) => id === payment.id)?.amount ?? 0);
  if (saved?.kind === 'writeOff' && grew && getAllocatedAmount(after, saved) < saved.amount) {
    if (saved.credit > owedOn(withoutPayment(ledger, saved.id))) throw new Refusal('writeOffTooLarge');
  }
  return after;
}

/** Its refunds go with it, and the invoices that it paid open again. */
export function withoutPayment(ledger: Ledger, paymentId: string): Ledger {
  const payments = ledger.payments.filter(({ id, refundOf }) => id !== paymentId && refundOf !== paymentId);
  const shares = ledger.shares.filter((share) => share.paymentId !== paymentId);
  return withDerivedParts({ ...ledger, payments, shares }, ledger);
}

/** Brings back a payment and its refunds as they were in an earlier ledger, as far as its invoices are still due. */
export function withRestoredPayment(ledger: Ledger, earlier: Ledger, paymentId: string): Ledger {
  const restored = earlier.payments.filter(({ id, refundOf }) => id === paymentId || refundOf === paymentId);
  const refund = restored.find(({ id, kind }) => id === paymentId && kind === 'refund');
  // Refuses a refund whose payment has since gone, or has been refunded again.
  if (refund) withPayment(ledger, refund, null);
  const shares = earlier.shares
    .filter((share) => share.paymentId === paymentId)
    .flatMap(({ invoiceId, amount }) =>
      spread(
        ledger,
        paymentId,
        amount,
        ledger.invoices.filter(({ id }) => id === invoiceId),
      ),
    );
  const payments = [...ledger.payments, ...restored].sort((a, b) => a.createdAt - b.createdAt);
  const whole = { ...ledger, payments, shares: [...ledger.shares, ...shares] };
  return withDerivedParts(whole, whole);
}

/** Allocates the unallocated part of each payment to `invoiceId`, oldest payment first. */
export function applyUnallocatedPayments(ledger: Ledger, invoiceId: string): Ledger {
  const invoice = ledger.invoices.find(({ id }) => id === invoiceId);
  if (!invoice) return ledger;
  let amountDue = getAmountDue(ledger, invoice);
  const newShares: Share[] = [];
  for (const payment of ledger.payments) {
    const amount = Math.min(amountDue, unallocatedOf(ledger, payment));
    if (amount <= 0) continue;
    newShares.push({ paymentId: payment.id, invoiceId, amount });
    amountDue -= amount;
  }
  if (newShares.length === 0) return ledger;
  return withDerivedParts({ ...ledger, shares: merged([...ledger.shares, ...newShares]) }, ledger);
}

/** One share for each payment and invoice. */
function merged(shares: readonly Share[]): Share[] {
  const byPair = new Map<string, Share>();
  for (const share of shares) {
    const pair = `${share.paymentId} ${share.invoiceId}`;
    byPair.set(pair, { ...share, amount: share.amount + (byPair.get(pair)?.amount ?? 0) });
  }
  return [...byPair.values()];
}

export function withInvoice(ledger: Ledger, invoice: Receivable, useReceived: boolean): Ledger {
  const added = { ...ledger, invoices: [...ledger.invoices, invoice] };
  return useReceived ? applyUnallocatedPayments(added, invoice.id) : added;
}

/** Releases an invoice's payments. A write-off sheds that invoice's tax, which nobody owes any longer. */
export function withoutInvoice(ledger: Ledger, invoiceId: string): Ledger {
  const invoices = ledger.invoices.filter(({ id }) => id !== invoiceId);
  const shares = ledger.shares.filter((share) => share.invoiceId !== invoiceId);
  const released = withDerivedParts({ ...ledger, invoices, shares }, ledger);
  const payments = released.payments.map((payment, index) => {
    if (payment.kind !== 'writeOff') return payment;
    const credit = Math.max(1, ledger.payments[index]?.credit ?? 0);
    const amount = credit + payment.settlesTax;
    return { ...payment, credit, amount, settles: amount };
  });
  return { ...released, payments };
}

/** How much more of the money already received would count as tax. Negative if less would. */
export function taxShift(before: Ledger, after: Ledger): Minor {
  const taxIn = ({ payments }: Ledger): Minor =>
    sumOf(payments, ({ kind, settlesTax }) => (isReceipt(kind) ? settlesTax : 0));
  return taxIn(after) - taxIn(before);
}
