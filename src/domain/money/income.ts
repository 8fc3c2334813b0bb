import type { Payment } from '../records/payment';
import type { Minor } from './exact';

/** What a payment adds to income, in its own currency. Net is gross less tax and commission. */
export interface Income {
  gross: Minor;
  tax: Minor;
  commission: Minor;
  net: Minor;
}

/** A refund counts against income, and a write-off is no income at all. */
export function calculateIncome(payment: Pick<Payment, 'kind' | 'amount' | 'tax' | 'commission'>): Income {
  if (payment.kind === 'writeOff') return { gross: 0, tax: 0, commission: 0, net: 0 };
  const { amount, tax, commission } = payment;
  const net = amount - tax - commission;
  // `0 - value`, because `-value` gives -0 for 0.
  if (payment.kind === 'refund')
    return { gross: 0 - amount, tax: 0 - tax, commission: 0 - commission, net: 0 - net };
  return { gross: amount, tax, commission, net };
}
