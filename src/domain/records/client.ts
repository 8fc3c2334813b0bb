import * as v from 'valibot';
import { count, currency, id, instant, line, name, text } from './fields';
import { taxRate, timeLayout } from './invoiceChoices';

export const client = v.object({
  id,
  name,
  company: line,
  email: line,
  phone: line,
  /** ISO 3166, two letters. */
  country: v.nullable(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/))),
  defaultCurrency: currency,
  notes: text,
  address: text,
  taxId: line,
  defaultTaxes: v.array(taxRate),
  /** Printed on invoices, for reverse charge or an exemption. */
  taxNote: text,
  /** Remembered from the client's last invoice. */
  timeLayout: v.nullable(timeLayout),
  /** Days from issue date to due date. Null uses the business profile's. */
  termsDays: v.nullable(count),
  createdAt: instant,
});
export type Client = v.InferOutput<typeof client>;

/** A client's optional fields, as they are until someone fills them in. */
export const clientDefaults: Omit<Client, 'id' | 'name' | 'defaultCurrency' | 'createdAt'> = {
  company: '',
  email: '',
  phone: '',
  country: null,
  notes: '',
  address: '',
  taxId: '',
  defaultTaxes: [],
  taxNote: '',
  timeLayout: null,
  termsDays: null,
};
