import * as v from 'valibot';
import { business } from './business';
import { amount, count, currency, date, decimal, id, idIn, instant, line, name, text } from './fields';
import { invoiceChoices, portion, taxRate } from './invoiceChoices';

const priced = { label: text, detail: text, unitPrice: amount, amount };

const invoiceLine = v.variant('kind', [
  v.object({ kind: v.literal('time'), seconds: count, ...priced }),
  v.object({ kind: v.literal('item'), quantity: decimal, ...priced }),
]);
export type InvoiceLine = v.InferOutput<typeof invoiceLine>;

/** The invoice's own copy of everything it prints, untouched by later edits to the books. */
const invoiceDocument = v.object({
  seller: business,
  buyer: v.object({ name, company: line, address: text, country: line, taxId: line, email: line }),
  projectName: name,
  workPeriod: v.nullable(v.object({ first: date, last: date })),
  lines: v.array(invoiceLine),
  /** The sum of the lines. */
  subtotal: amount,
  discount: v.nullable(portion),
  discountAmount: amount,
  taxes: v.array(v.object({ ...taxRate.entries, amount })),
  taxNote: text,
  note: text,
  /** Empty when the invoice has no timesheet page. */
  timesheet: v.array(v.object({ date, task: line, note: text, seconds: count })),
});
export type InvoiceDocument = v.InferOutput<typeof invoiceDocument>;

export const invoice = v.object({
  id,
  /** Null once the project is deleted and the invoice is only a document. */
  projectId: v.nullable(idIn('projects')),
  /** Paid, part paid and overdue are never stored: they follow from the allocations. */
  status: v.picklist(['draft', 'issued', 'void']),
  number: line,
  /** The number without case or outer spaces. Null on a draft, which reserves nothing. */
  numberKey: v.nullable(name),
  issueDate: date,
  dueDate: date,
  currency,
  /** Deducted before tax, for work that was paid and then refunded before it was invoiced. */
  refundCredit: amount,
  /** After the discount and the refund credit, before tax. */
  preTax: amount,
  total: amount,
  /** How much of the project's fixed price it covers. */
  slice: amount,
  /** How it stood on the day that its project, and so its payments, were deleted. */
  detached: v.nullable(v.object({ on: date, paid: amount, writtenOff: amount })),
  logoId: v.nullable(idIn('logos')),
  createdAt: instant,
  /** What the builder held when a draft was saved. */
  draft: v.nullable(invoiceChoices),
  document: invoiceDocument,
});
export type Invoice = v.InferOutput<typeof invoice>;
