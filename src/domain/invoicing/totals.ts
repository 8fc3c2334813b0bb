import { sumOf } from '../collections';
import { percentOf, type Minor } from '../money/exact';
import type { InvoiceDocument } from '../records/invoice';
import type { Portion, TaxRate } from '../records/invoiceChoices';

export function portionOf(whole: Minor, portion: Portion): Minor {
  return portion.kind === 'percent' ? percentOf(whole, portion.percent) : portion.amount;
}

interface Totals extends Pick<InvoiceDocument, 'subtotal' | 'discountAmount' | 'taxes'> {
  refundCredit: Minor;
  preTax: Minor;
  total: Minor;
}

/** Each tax is rounded once, on the subtotal less the discount and as much of `availableRefundCredit` as fits. */
export function calculateTotals(
  lines: readonly { amount: Minor }[],
  discount: Portion | null,
  rates: readonly TaxRate[],
  availableRefundCredit: Minor = 0,
): Totals {
  const subtotal = sumOf(lines, ({ amount }) => amount);
  const discountAmount = discount ? portionOf(subtotal, discount) : 0;
  const refundCredit = Math.min(availableRefundCredit, Math.max(0, subtotal - discountAmount));
  const preTax = subtotal - discountAmount - refundCredit;
  const taxes = rates.map((rate) => ({ ...rate, amount: percentOf(preTax, rate.percent) }));
  const total = preTax + sumOf(taxes, ({ amount }) => amount);
  return { subtotal, discountAmount, refundCredit, preTax, taxes, total };
}

export function hasTax({ total, preTax }: Pick<Totals, 'total' | 'preTax'>): boolean {
  return total > preTax;
}
