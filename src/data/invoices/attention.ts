import { groupBy, sumOf } from '../../domain/collections';
import type { Money } from '../../domain/money/exact';
import { preTaxDue } from '../../domain/payments/takings';
import type { Project } from '../../domain/records/project';
import type { PlainDate } from '../../domain/time/calendar';
import { readBilledProjects } from '../billing/billedProjects';
import type { Reader } from '../store/reader';
import { readUnpaidInvoices, type ListedInvoice } from './list';

interface MoneyToChase {
  overdue: ListedInvoice[];
  due: ListedInvoice[];
  ready: (Money & { project: Project; clientName: string })[];
}

/** Work is ready to invoice as far as it is still owed, so what is already paid for is never announced. */
export async function readMoneyToChase(reader: Reader, today: PlainDate): Promise<MoneyToChase> {
  const [unpaid, projects] = await Promise.all([
    readUnpaidInvoices(reader, today),
    readBilledProjects(reader, today, `where status != 'archived' order by name collate nocase`),
  ]);
  const unpaidByProject = groupBy(unpaid, ({ projectId }) => projectId);
  const ready = projects.map(({ project, clientName, figures }) => {
    const onInvoices = sumOf(unpaidByProject.get(project.id) ?? [], (invoice) =>
      preTaxDue(invoice, invoice.due),
    );
    const amount = Math.min(
      figures.unbilledWork + figures.unbilledRevisions,
      figures.outstanding - onInvoices,
    );
    return { project, clientName, amount, currency: project.currency };
  });
  return {
    overdue: unpaid.filter(({ standing }) => standing === 'overdue'),
    due: unpaid.filter(({ standing }) => standing !== 'overdue'),
    ready: ready.filter(({ amount }) => amount > 0),
  };
}
