import { parseFraction } from '../money/exact';
import type { Income } from '../money/income';
import type { Payment } from '../records/payment';
import { convert, type Rate } from './rate';
import type { RateTable } from './rateTable';

export type RatedPayment = Pick<Payment, 'currency' | 'receivedOn' | 'rateToReporting' | 'rateCurrency'>;

/** `rate` is null when the payment was in that currency already. */
export interface ConvertedIncome extends Income {
  rate: Rate | null;
}

/** The rate that the user really got, if it is to this currency, and otherwise the table's. */
export function rateFor(payment: RatedPayment, to: string, rates: RateTable): Rate | null {
  return payment.rateToReporting !== null && payment.rateCurrency === to
    ? { ...parseFraction(payment.rateToReporting), date: payment.receivedOn }
    : rates.between(payment.currency, to)(payment.receivedOn);
}

/** A payment's income in another currency, or null when the rate is missing. */
export function convertIncome(
  payment: RatedPayment,
  income: Income,
  to: string,
  rates: RateTable,
): ConvertedIncome | null {
  const from = payment.currency;
  let { net, commission, tax } = income;
  let rate = null;
  if (from !== to) {
    rate = rateFor(payment, to, rates);
    if (!rate) return null;
    net = convert(net, from, to, rate);
    commission = convert(commission, from, to, rate);
    tax = convert(tax, from, to, rate);
  }
  // Converted on its own, gross could differ from its parts by a cent.
  return { gross: net + commission + tax, tax, commission, net, rate };
}
