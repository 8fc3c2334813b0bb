import type { Revision } from '../../domain/records/work';
import type { Instant } from '../../domain/time/calendar';
import type { Books } from '../store/books';
import type { Reader } from '../store/reader';
import { newId } from '../store/transaction';
import { stillIssued, type Undo } from '../undo';

export type RevisionDetails = Pick<Revision, 'title' | 'requestedOn' | 'status' | 'extraCharge'>;

/** Newest first. */
export function readRevisions(reader: Reader, projectId: string): Promise<Revision[]> {
  return reader.list('revisions', 'where projectId = ? order by requestedOn desc, createdAt desc', [
    projectId,
  ]);
}

export function addRevision(
  books: Books,
  projectId: string,
  details: RevisionDetails,
  now: Instant,
): Promise<void> {
  return books.write((transaction) =>
    transaction.insert('revisions', { ...details, id: newId(), projectId, invoiceId: null, createdAt: now }),
  );
}

export function updateRevision(books: Books, id: string, changes: Partial<RevisionDetails>): Promise<void> {
  return books.write((transaction) => transaction.update('revisions', id, changes));
}

export function deleteRevision(books: Books, id: string): Promise<Undo> {
  return books.write(async (transaction) => {
    const revision = await transaction.get('revisions', id);
    transaction.remove('revisions', id);
    return () =>
      books.write(async (later) => {
        await later.get('projects', revision.projectId);
        later.insert('revisions', { ...revision, invoiceId: await stillIssued(later, revision.invoiceId) });
      });
  });
}
