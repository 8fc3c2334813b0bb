import type { Ledger, Receivable, Share } from '../../domain/payments/ledger';
import type { Payment } from '../../domain/records/payment';
import type { Project } from '../../domain/records/project';
import type { PlainDate } from '../../domain/time/calendar';
import { groupBy, sumOf } from '../../domain/collections';
import type { Reader } from '../store/reader';
import { newId, type Transaction } from '../store/transaction';
import { readBilledProject, type BilledProject } from './billedProjects';

/** SQL expression for a query on `invoices`: the amount paid or written off. */
export const ALLOCATED_AMOUNT_SQL = '(select total(amount) from allocations where invoiceId = invoices.id)';

const INVOICE_ORDER_SQL = 'order by issueDate, createdAt, rowid';

export async function readLedgerOf(reader: Reader, { project, figures }: BilledProject): Promise<Ledger> {
  const [invoices, payments, shares] = await Promise.all([
    reader.rows<Receivable>(
      `select id, number, refundCredit, preTax, total from invoices
       where projectId = ? and status = 'issued' ${INVOICE_ORDER_SQL}`,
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

/**
 * Reads the payment `paymentId` and every later one (for a new id, only the latest payment), with the
 * invoice `invoiceId` and those that are unpaid or that those payments pay. A receipt changes no earlier
 * payment, so this is enough to save one. `earned` is not read: refunds and write-offs need `readLedger`.
 */
export async function readPartialLedger(
  reader: Reader,
  { id: projectId, settledThrough }: Project,
  paymentId: string,
  invoiceId: string | null,
): Promise<Ledger> {
  const paymentFilter = `where projectId = ? and createdAt >= coalesce(
    (select createdAt from payments where id = ?), (select max(createdAt) from payments where projectId = ?))`;
  const filterArgs = [projectId, paymentId, projectId];
  const allocationSource = `from allocations where paymentId in (select id from payments ${paymentFilter})`;
  const [payments, shares, invoiceRows] = await Promise.all([
    reader.list('payments', `${paymentFilter} order by createdAt`, filterArgs),
    reader.rows<Share>(`select paymentId, invoiceId, amount ${allocationSource} order by rowid`, filterArgs),
    reader.rows<Receivable & { allocated: number }>(
      `select id, number, refundCredit, preTax, total, ${ALLOCATED_AMOUNT_SQL} as allocated from invoices
       where projectId = ? and status = 'issued'
         and (allocated < total or id = ? or id in (select invoiceId ${allocationSource})) ${INVOICE_ORDER_SQL}`,
      [projectId, invoiceId, ...filterArgs],
    ),
  ]);
  const sharesByInvoiceId = groupBy(shares, (share) => share.invoiceId);
  const invoices = invoiceRows.map(({ allocated, ...invoice }) => ({
    ...invoice,
    previouslyAllocated: allocated - sumOf(sharesByInvoiceId.get(invoice.id) ?? [], ({ amount }) => amount),
  }));
  return { earned: 0, settledThrough, invoices, payments, shares };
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
