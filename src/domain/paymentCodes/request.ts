import { digitsOf } from '../money/currencies';
import { toPlainNumber, type Money } from '../money/exact';

/** What a client is asked to pay. The reference is the invoice's number. */
export interface PaymentRequest extends Money {
  reference: string;
}

export function plainAmount({ amount, currency }: PaymentRequest): string {
  return toPlainNumber(amount, digitsOf(currency));
}
