import * as v from 'valibot';
import { amount, date, name, percent, positiveDecimal, text } from './fields';

export const taxRate = v.object({ name, percent });
export type TaxRate = v.InferOutput<typeof taxRate>;

/** A part of a sum, such as a discount. */
export const portion = v.variant('kind', [
  v.object({ kind: v.literal('percent'), percent }),
  v.object({ kind: v.literal('amount'), amount }),
]);
export type Portion = v.InferOutput<typeof portion>;

/** How time is laid out on an invoice. */
export const timeLayout = v.object({
  grouping: v.picklist(['rate', 'task', 'day', 'entry']),
  rounding: v.picklist(['exact', 'nearestMinute', 'up6', 'up15', 'up30']),
  timesheet: v.boolean(),
});
export type TimeLayout = v.InferOutput<typeof timeLayout>;

/** All that the user decides in the invoice builder. */
export const invoiceChoices = v.object({
  ...timeLayout.entries,
  /** Limits the time to entries that started on these days. */
  from: v.nullable(date),
  to: v.nullable(date),
  /** The keys of the unbilled work that is not ticked. */
  leftOut: v.array(text),
  /** The part of the fixed price to invoice, as a percentage of it or an amount. Null is all that is left. */
  slice: v.nullable(portion),
  freeLines: v.array(v.object({ label: name, quantity: positiveDecimal, unitPrice: amount })),
  discount: v.nullable(portion),
  taxes: v.array(taxRate),
  note: text,
  /** Whether money already received pays this invoice. Null leaves it to the default. */
  useReceived: v.nullable(v.boolean()),
});
export type InvoiceChoices = v.InferOutput<typeof invoiceChoices>;
