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
export function incomeOf(payment: Pick<Payment, 'kind' | 'amount' | 'tax' | 'commission'>): Income {
  if (payment.kind === 'writeOff') return { gross: 0, tax: 0, commission: 0, net: 0 };
  const signed = (amount: Minor): Minor => (payment.kind === 'refund' ? 0 - amount : amount);
  return {
    gross: signed(payment.amount),
    tax: signed(payment.tax),
    commission: signed(payment.commission),
    net: signed(payment.amount - payment.tax - payment.commission),
  };
}
