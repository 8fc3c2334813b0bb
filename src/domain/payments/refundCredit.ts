import { sumOf } from '../collections';
import type { Minor } from '../money/exact';
import type { Payment } from '../records/payment';
import { getAllocatedAmount, getRefunds, preTaxOf, type Ledger } from './ledger';

/**
 * The amount by which refunds of the unallocated part of `payment` have lowered billed. An invoice for that
 * work must deduct this amount.
 */
function getRefundCredit(ledger: Ledger, payment: Payment): Minor {
  const refunds = getRefunds(ledger, payment.id);
  const refundedAmount = sumOf(refunds, ({ settles }) => settles ?? 0);
  const unallocatedAmount = (payment.settles ?? 0) - getAllocatedAmount(ledger, payment);
  const returnedOverpayment = sumOf(refunds, (refund) => -preTaxOf(refund) - refund.credit);
  return Math.max(0, Math.min(refundedAmount, unallocatedAmount) - returnedOverpayment);
}

/** The refund credit that no issued invoice has deducted yet. */
export function getAvailableRefundCredit(ledger: Ledger): Minor {
  const totalCredit = sumOf(ledger.payments, (payment) => getRefundCredit(ledger, payment));
  return Math.max(0, totalCredit - sumOf(ledger.invoices, ({ refundCredit }) => refundCredit));
}

/** The part of the refund credit of `payment` that issued invoices have deducted. */
export function getDeductedRefundCredit(ledger: Ledger, payment: Payment): Minor {
  return Math.max(0, getRefundCredit(ledger, payment) - getAvailableRefundCredit(ledger));
}
