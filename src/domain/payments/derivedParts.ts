import { scale, type Minor } from '../money/exact';
import type { Payment } from '../records/payment';
import { groupBy } from '../collections';
import { getAllocatedAmount, owedOn, preTaxOf, purposeOf, type Ledger } from './ledger';

/**
 * The part of `sum` that falls between two points of a whole. Rounding the running total, and not each
 * part, makes the parts add up to the sum exactly.
 */
function partBetween(sum: Minor, from: Minor, to: Minor, whole: Minor): Minor {
  return sum === 0 ? 0 : scale(sum, to, whole) - scale(sum, from, whole);
}

function recalculateTaxParts(ledger: Ledger): Payment[] {
  const sharesByPayment = groupBy(ledger.shares, ({ paymentId }) => paymentId);
  const invoices = new Map(
    ledger.invoices.map((invoice) => [invoice.id, { ...invoice, covered: invoice.previouslyAllocated ?? 0 }]),
  );
  return ledger.payments.map((payment) => {
    let settlesTax = 0;
    for (const { invoiceId, amount } of sharesByPayment.get(payment.id) ?? []) {
      const invoice = invoices.get(invoiceId);
      if (!invoice) continue;
      settlesTax += partBetween(
        invoice.total - invoice.preTax,
        invoice.covered,
        invoice.covered + amount,
        invoice.total,
      );
      invoice.covered += amount;
    }
    const tax = payment.settles && settlesTax ? scale(payment.amount, settlesTax, payment.settles) : 0;
    const credit = payment.kind === 'writeOff' ? payment.amount - settlesTax : payment.credit;
    // Forms recalculate the ledger on each keystroke, so unchanged payments are not copied.
    const isUnchanged = settlesTax === payment.settlesTax && tax === payment.tax && credit === payment.credit;
    return isUnchanged ? payment : { ...payment, settlesTax, tax, credit };
  });
}

/** A refund's share of its payment. Money that paid no invoice goes back first, and carries no tax. */
function reversing(original: Payment, allocated: Minor, refundedBefore: Minor, refund: Payment): Payment {
  const refundedAfter = refundedBefore + refund.amount;
  const partOf = (sum: Minor): Minor => partBetween(sum, refundedBefore, refundedAfter, original.amount);
  const settles = original.settles ?? 0;
  const fromInvoices = (refunded: Minor): Minor =>
    Math.max(0, scale(settles, refunded, original.amount) - (settles - allocated));
  const taxPartOf = (sum: Minor): Minor =>
    partBetween(sum, fromInvoices(refundedBefore), fromInvoices(refundedAfter), allocated);
  return {
    ...refund,
    currency: original.currency,
    commission: partOf(original.commission),
    settles: original.settles === null ? null : partOf(settles),
    tax: taxPartOf(original.tax),
    settlesTax: taxPartOf(original.settlesTax),
  };
}

/**
 * Works out every figure that follows from the others: tax parts, and what refunds and write-offs take back.
 * A refund keeps the credit that it had `before` unless its size changed, so later work cannot rewrite it.
 */
export function withDerivedParts(ledger: Ledger, before: Ledger): Ledger {
  const taxed = recalculateTaxParts(ledger);
  const refunded = new Map<string, Minor>();
  const payments = taxed.map((payment) => {
    const original = payment.refundOf && taxed.find(({ id }) => id === payment.refundOf);
    if (!original) return payment;
    const refundedBefore = refunded.get(original.id) ?? 0;
    refunded.set(original.id, refundedBefore + payment.amount);
    const refund = reversing(original, getAllocatedAmount(ledger, original), refundedBefore, payment);
    return {
      ...refund,
      credit: purposeOf(ledger, refund) === 'work' ? Math.min(refund.credit, 0 - preTaxOf(refund)) : 0,
    };
  });

  const isResized = (refund: Payment): boolean => {
    const earlier = before.payments.find(({ id }) => id === refund.id);
    return earlier?.settles !== refund.settles || purposeOf(before, earlier) !== 'work';
  };
  const resized = new Set(
    payments.filter(
      (payment) => payment.refundOf && purposeOf(ledger, payment) === 'work' && isResized(payment),
    ),
  );
  for (const refund of resized) {
    const overpaid = Math.max(
      0,
      -owedOn({ ...ledger, payments: payments.filter((other) => !resized.has(other)) }),
    );
    refund.credit = Math.max(0, -preTaxOf(refund) - overpaid);
    resized.delete(refund);
  }
  return { ...ledger, payments };
}
