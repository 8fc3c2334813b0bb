import type { Reader } from './store/reader';

/** Brings back what was just deleted. */
export type Undo = () => Promise<unknown>;

/** Work that comes back keeps its invoice, unless that was voided or deleted in between. */
export async function stillIssued(reader: Reader, invoiceId: string | null): Promise<string | null> {
  return (await reader.count('invoices', `where id = ? and status = 'issued'`, [invoiceId])) > 0
    ? invoiceId
    : null;
}
