import { DAY_MS } from '../../domain/time/calendar';
import type { Services } from '../../services/services';
import type { Books } from '../store/books';
import { readIsEmpty } from './counts';
import { backupStateOf } from './backupState';

const REMIND_AFTER_MS = 14 * DAY_MS;

/** Whether there is work more than 14 days old that no saved copy holds: a change made then, or time worked then. */
export async function isBackupOverdue(books: Books, { clock }: Pick<Services, 'clock'>): Promise<boolean> {
  const { savedAt, unsavedSince } = await backupStateOf(books);
  const limit = clock.now() - REMIND_AFTER_MS;
  if (unsavedSince === null && savedAt !== null) return false;
  if (unsavedSince !== null && unsavedSince < limit) return !(await readIsEmpty(books));
  const oldWork = await books.rows(
    'select startedAt from entries where startedAt > ? and startedAt < ? limit 1',
    [savedAt ?? 0, limit],
  );
  return oldWork.length > 0;
}
