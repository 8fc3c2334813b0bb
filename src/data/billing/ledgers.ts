import type { Ledger, Receivable, Share } from '../../domain/payments/ledger';
import type { Payment } from '../../domain/records/payment';
import type { PlainDate } from '../../domain/time/calendar';
import { groupBy } from '../../domain/collections';
import type { Reader } from '../store/reader';
import { newId, type Transaction } from '../store/transaction';
import { readBilledProject, type BilledProject } from './billedProjects';

export async function readLedgerOf(reader: Reader, { project, figures }: BilledProject): Promise<Ledger> {
  const [invoices, payments, shares] = await Promise.all([
    reader.rows<Receivable>(
      `select id, number, preTax, total from invoices where projectId = ? and status = 'issued'
       order by issueDate, createdAt, rowid`,
      [project.id],
    ),
    reader.list('payments', 'where projectId = ? order by createdAt', [project.id]),
    reader.rows<Share>(
      'select paymentId, invoiceId, amount from allocations where projectId = ? order by rowid',
      [project.id],
    ),
  ]);
  const earned = figures.invoiced + figures.unbilledWork + figures.unbilledRevisions;
  return { earned, settledThrough: project.settledThrough, invoices, payments, shares };
}

export async function readLedger(reader: Reader, projectId: string, today: PlainDate): Promise<Ledger> {
  return readLedgerOf(reader, await readBilledProject(reader, projectId, today));
}

function postingsOf({ payments, shares }: Ledger): Map<string, { payment: Payment; shares: Share[] }> {
  const byPayment = groupBy(shares, ({ paymentId }) => paymentId);
  return new Map(
    payments.map((payment) => [payment.id, { payment, shares: byPayment.get(payment.id) ?? [] }]),
  );
}

/** The one way that payments and allocations are written: whatever differs between two ledgers. */
export function prepareLedger(transaction: Transaction, before: Ledger, after: Ledger): void {
  const [was, is] = [postingsOf(before), postingsOf(after)];
  for (const id of new Set([...was.keys(), ...is.keys()])) {
    const posting = is.get(id);
    if (JSON.stringify(was.get(id)) === JSON.stringify(posting)) continue;
    transaction.remove('payments', id);
    transaction.removeAll('allocations', 'where paymentId = ?', [id]);
    if (!posting) continue;
    const { payment, shares } = posting;
    transaction.insert('payments', payment);
    transaction.insertAll(
      'allocations',
      shares.map((share) => ({ ...share, id: newId(), projectId: payment.projectId })),
    );
  }
}
