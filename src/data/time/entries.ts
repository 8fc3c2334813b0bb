import { entryDefaults, type Entry } from '../../domain/records/work';
import { Refusal } from '../../domain/refusal';
import { spanProblem } from '../../domain/time/entries';
import type { Books } from '../store/books';
import { newId } from '../store/transaction';
import { stillIssued, type Undo } from '../undo';

export type EntryDetails = Pick<
  Entry,
  'projectId' | 'taskId' | 'startedAt' | 'endedAt' | 'note' | 'billable'
>;

function checkSpan({ startedAt, endedAt }: Entry): void {
  const problem = endedAt !== null && spanProblem({ start: startedAt, end: endedAt });
  if (problem) throw new Refusal(problem);
}

export function addEntry(books: Books, details: EntryDetails): Promise<void> {
  return books.write((transaction) => {
    const entry = { ...entryDefaults, ...details, id: newId() };
    checkSpan(entry);
    transaction.insert('entries', entry);
  });
}

/** An end of null leaves a timer running, and never restarts one that has stopped meanwhile. */
export function updateEntry(books: Books, id: string, details: EntryDetails): Promise<void> {
  return books.write(async (transaction) => {
    const stored = await transaction.get('entries', id);
    const entry = { ...stored, ...details, endedAt: details.endedAt ?? stored.endedAt };
    if (JSON.stringify(entry) === JSON.stringify(stored)) return;
    checkSpan(entry);
    if (stored.invoiceId && entry.projectId !== stored.projectId) throw new Refusal('entryInvoiced');
    transaction.update('entries', id, { ...entry, importId: null });
  });
}

export function deleteEntry(books: Books, id: string): Promise<Undo> {
  return books.write(async (transaction) => {
    const entry = await transaction.get('entries', id);
    transaction.remove('entries', id);
    return () =>
      books.write(async (later) => {
        await later.get('projects', entry.projectId);
        const taskId = entry.taskId && (await later.find('tasks', entry.taskId)) && entry.taskId;
        later.insert('entries', {
          ...entry,
          taskId,
          importId: null,
          invoiceId: await stillIssued(later, entry.invoiceId),
        });
      });
  });
}
