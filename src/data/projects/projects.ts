import { digitsOf } from '../../domain/money/currencies';
import { scale } from '../../domain/money/exact';
import { endsWork, lockedTerms, noHistory, type ProjectHistory } from '../../domain/projects/terms';
import type { Project } from '../../domain/records/project';
import { Refusal } from '../../domain/refusal';
import type { Instant } from '../../domain/time/calendar';
import type { Books } from '../store/books';
import type { Reader } from '../store/reader';
import { newId, type Transaction } from '../store/transaction';
import { prepareStop, readTimerOf } from '../time/timers';
import { readTasks } from './tasks';

export async function readProjectHistory(reader: Reader, projectId: string): Promise<ProjectHistory> {
  const [row] = await reader.rows<Record<keyof ProjectHistory, number>>(
    `select exists (select 1 from entries where projectId = own.id) as hasEntries,
       exists (select 1 from payments where projectId = own.id) as hasPayments,
       exists (select 1 from invoices where projectId = own.id and status = 'issued') as hasInvoices,
       exists (select 1 from projects where parentId = own.id) as hasSubProjects,
       (select total(slice) from invoices where projectId = own.id and status = 'issued') as invoicedOfPrice
     from projects own where id = ?`,
    [projectId],
  );
  if (!row) return noHistory;
  return {
    hasEntries: row.hasEntries > 0,
    hasPayments: row.hasPayments > 0,
    hasInvoices: row.hasInvoices > 0,
    hasSubProjects: row.hasSubProjects > 0,
    invoicedOfPrice: row.invoicedOfPrice,
  };
}

/** Nesting is one level deep, under the same client. */
async function checkParent(
  reader: Reader,
  project: Project,
  { hasSubProjects }: ProjectHistory,
): Promise<void> {
  if (!project.parentId) return;
  const parent = await reader.get('projects', project.parentId);
  if (hasSubProjects || parent.parentId || parent.id === project.id || parent.clientId !== project.clientId)
    throw new Refusal('wrongParent');
}

/** Resolves with the new project's id. A duplicate also gets the tasks of the project it was `copiedFrom`, unticked. */
export function addProject(books: Books, terms: Omit<Project, 'id'>, copiedFrom?: string): Promise<string> {
  return books.write(async (transaction) => {
    const project = { ...terms, id: newId() };
    await checkParent(transaction, project, noHistory);
    const tasks = copiedFrom ? await readTasks(transaction, copiedFrom) : [];
    transaction.insert('projects', project);
    transaction.insertAll(
      'tasks',
      tasks.map((task) => ({ ...task, id: newId(), projectId: project.id, done: false })),
    );
    return project.id;
  });
}

/** A charge of 50 stays 50 when the project's currency is corrected to one with other decimals. */
async function prepareRescaledRevisions(
  transaction: Transaction,
  before: Project,
  after: Project,
): Promise<void> {
  const [from, to] = [digitsOf(before.currency), digitsOf(after.currency)];
  if (from === to) return;
  for (const { id, extraCharge } of await transaction.list('revisions', 'where projectId = ?', [after.id])) {
    transaction.update('revisions', id, { extraCharge: scale(extraCharge, 10 ** to, 10 ** from) });
  }
}

export function updateProject(books: Books, project: Project, now: Instant): Promise<void> {
  return books.write(async (transaction) => {
    const { id, clientId, status } = project;
    const [before, history, timer] = await Promise.all([
      transaction.get('projects', id),
      readProjectHistory(transaction, id),
      readTimerOf(transaction, id),
    ]);
    if (lockedTerms(history).some((term) => project[term] !== before[term])) throw new Refusal('termsLocked');
    if ((project.price ?? 0) < history.invoicedOfPrice) throw new Refusal('priceBelowInvoiced');
    await checkParent(transaction, project, history);

    transaction.update('projects', id, project);
    transaction.updateAll('projects', { clientId }, 'where parentId = ?', [id]);
    await prepareRescaledRevisions(transaction, before, project);
    if (timer && status !== before.status && endsWork(status)) prepareStop(transaction, timer, now);
  });
}
