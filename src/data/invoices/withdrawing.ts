import { withoutInvoice } from '../../domain/payments/ledgerChanges';
import type { PlainDate } from '../../domain/time/calendar';
import { prepareLedger, readLedger } from '../billing/ledgers';
import type { Books } from '../store/books';
import type { Transaction } from '../store/transaction';

/** Frees the invoice's time, revisions, periods and payments. Its slice of a price counts only while it is issued. */
async function prepareRelease(transaction: Transaction, invoiceId: string, today: PlainDate): Promise<void> {
  const { projectId } = await transaction.get('invoices', invoiceId);
  if (!projectId) return;
  const ledger = await readLedger(transaction, projectId, today);
  prepareLedger(transaction, ledger, withoutInvoice(ledger, invoiceId));
  transaction.updateAll('entries', { invoiceId: null }, 'where invoiceId = ?', [invoiceId]);
  transaction.updateAll('revisions', { invoiceId: null }, 'where projectId = ? and invoiceId = ?', [
    projectId,
    invoiceId,
  ]);
  transaction.removeAll('closedPeriods', 'where projectId = ? and invoiceId = ?', [projectId, invoiceId]);
}

/** The invoice and its number stay on record. */
export function voidInvoice(books: Books, invoiceId: string, today: PlainDate): Promise<void> {
  return books.write(async (transaction) => {
    await prepareRelease(transaction, invoiceId, today);
    transaction.update('invoices', invoiceId, { status: 'void' });
  });
}

export function deleteInvoice(books: Books, invoiceId: string, today: PlainDate): Promise<void> {
  return books.write(async (transaction) => {
    await prepareRelease(transaction, invoiceId, today);
    transaction.remove('invoices', invoiceId);
  });
}
