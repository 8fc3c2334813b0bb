import type { Money } from '../../domain/money/exact';
import { calculateIncome } from '../../domain/money/income';
import { totalsByCurrency } from '../../domain/money/totals';
import type { PlainDate } from '../../domain/time/calendar';
import { readInvoiceList } from '../invoices/list';
import type { Books } from '../store/books';
import type { Reader } from '../store/reader';

interface Loss {
  counts: Record<'entries' | 'tasks' | 'revisions' | 'payments', number>;
  /** The net income that leaves the reports. */
  income: Money[];
  keptInvoices: number;
  subProjects: number;
}

export async function readLoss(reader: Reader, projectId: string): Promise<Loss> {
  const own = 'where projectId = ?';
  const [entries, tasks, revisions, payments, keptInvoices, subProjects] = await Promise.all([
    reader.count('entries', own, [projectId]),
    reader.count('tasks', own, [projectId]),
    reader.count('revisions', own, [projectId]),
    reader.list('payments', own, [projectId]),
    reader.count('invoices', `${own} and status != 'draft'`, [projectId]),
    reader.count('projects', 'where parentId = ?', [projectId]),
  ]);
  const income = totalsByCurrency(payments, (payment) => calculateIncome(payment).net);
  return {
    counts: { entries, tasks, revisions, payments: payments.length },
    income,
    keptInvoices,
    subProjects,
  };
}

/** Its issued invoices stay as documents, and its sub-projects become top-level. */
export function deleteProject(books: Books, projectId: string, today: PlainDate): Promise<void> {
  return books.write(async (transaction) => {
    for (const { id, status, paid, writtenOff } of await readInvoiceList(transaction, today, { projectId })) {
      if (status === 'draft') transaction.remove('invoices', id);
      else transaction.update('invoices', id, { projectId: null, detached: { on: today, paid, writtenOff } });
    }
    for (const table of [
      'entries',
      'tasks',
      'revisions',
      'payments',
      'allocations',
      'closedPeriods',
    ] as const) {
      transaction.removeAll(table, 'where projectId = ?', [projectId]);
    }
    transaction.updateAll('projects', { parentId: null }, 'where parentId = ?', [projectId]);
    transaction.remove('projects', projectId);
  });
}
