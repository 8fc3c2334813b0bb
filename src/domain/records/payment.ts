import * as v from 'valibot';
import { amount, currency, date, id, idIn, instant, positive, positiveDecimal, text } from './fields';

/** `importedWork` is a late payment for imported work that was settled elsewhere. */
export const paymentKinds = [
  'deposit',
  'partial',
  'final',
  'tip',
  'importedWork',
  'refund',
  'writeOff',
] as const;

/** Every figure is unsigned, a refund's too: the kind gives the direction. */
export const payment = v.object({
  id,
  projectId: idIn('projects'),
  kind: v.picklist(paymentKinds),
  receivedOn: date,
  currency,
  /** What the client paid, and the commission and tax within it, in the payment's currency. */
  amount: positive,
  commission: amount,
  tax: amount,
  /** The amount and its tax in the project's currency. Null while the rate is missing. */
  settles: v.nullable(amount),
  settlesTax: amount,
  /** How far a refund or a write-off lowers billed, in the project's currency. */
  credit: amount,
  refundOf: v.nullable(idIn('payments')),
  /** The rate that the user really got: one unit of the payment's currency, in `rateCurrency`. */
  rateToReporting: v.nullable(positiveDecimal),
  rateCurrency: v.nullable(currency),
  note: text,
  createdAt: instant,
});
export type Payment = v.InferOutput<typeof payment>;

/** The part of a payment that pays one invoice, tax included, in the project's currency. */
export const allocation = v.object({
  id,
  projectId: idIn('projects'),
  paymentId: idIn('payments'),
  invoiceId: idIn('invoices'),
  amount: positive,
});
export type Allocation = v.InferOutput<typeof allocation>;

/** Money that came in. */
export function isReceipt(kind: Payment['kind']): boolean {
  return kind !== 'refund' && kind !== 'writeOff';
}

export function canPayInvoice(kind: Payment['kind']): boolean {
  return kind !== 'tip' && kind !== 'importedWork' && kind !== 'refund';
}
