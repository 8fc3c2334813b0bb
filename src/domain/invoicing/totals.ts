import { sumOf } from '../collections';
import { percentOf, type Minor } from '../money/exact';
import type { InvoiceDocument } from '../records/invoice';
import type { Portion, TaxRate } from '../records/invoiceChoices';

export function portionOf(whole: Minor, portion: Portion): Minor {
  return portion.kind === 'percent' ? percentOf(whole, portion.percent) : portion.amount;
}

interface Totals extends Pick<InvoiceDocument, 'subtotal' | 'discountAmount' | 'taxes'> {
  preTax: Minor;
  total: Minor;
}

/** Each tax is rounded once, on the discounted subtotal. */
export function totalsOf(
  lines: readonly { amount: Minor }[],
  discount: Portion | null,
  rates: readonly TaxRate[],
): Totals {
  const subtotal = sumOf(lines, ({ amount }) => amount);
  const discountAmount = discount ? portionOf(subtotal, discount) : 0;
  const preTax = subtotal - discountAmount;
  const taxes = rates.map((rate) => ({ ...rate, amount: percentOf(preTax, rate.percent) }));
  return { subtotal, discountAmount, preTax, taxes, total: preTax + sumOf(taxes, ({ amount }) => amount) };
}
