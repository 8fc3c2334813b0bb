import { Refusal } from '../../domain/refusal';
import { dateAt } from '../../domain/time/calendar';
import type { Services } from '../../services/services';
import type { Books } from '../store/books';
import { Reader } from '../store/reader';
import { addCopy, dropOldCopies, listCopies } from './automaticCopies';
import { onBackedUpChange, reviseBackupState, backupStateOf } from './backupState';

/** Long enough for a screen to be drawn, and short enough for a five-second visit. */
const QUIET_MS = 3000;

type DailyServices = Pick<Services, 'files' | 'clock' | 'locale'>;

async function isDue(books: Books, { files, clock, locale }: DailyServices): Promise<boolean> {
  const { zone } = locale.current();
  const last = (await listCopies(files)).find(({ reason }) => reason === 'daily');
  if (!last) return true;
  return (
    dateAt(last.savedAt, zone) !== dateAt(clock.now(), zone) &&
    (await backupStateOf(books)).changedSinceDailyCopy
  );
}

/**
 * Keeps today's copy, if there is none and something has changed. Each query waits for `untilIdle`, and no
 * write is held back: one that comes between the queries ends the attempt instead.
 */
export async function attemptDailyCopy(
  books: Books,
  services: DailyServices,
  untilIdle: () => Promise<void>,
): Promise<'notNeeded' | 'kept' | 'overtaken' | 'failed'> {
  let overtaken = false;
  const stopListening = onBackedUpChange(books, () => (overtaken = true));
  const reader = new Reader(async (sql, args) => {
    await untilIdle();
    const rows = await books.rows(sql, args);
    if (overtaken) throw new Refusal('overtaken');
    return rows;
  });
  try {
    const copy = (await isDue(books, services)) && (await addCopy(reader, services, 'daily'));
    if (!copy) return 'notNeeded';
    await dropOldCopies(services.files, 'daily');
    await reviseBackupState(books, () => ({ changedSinceDailyCopy: overtaken, dailyCopyFailed: false }));
    return 'kept';
  } catch {
    if (overtaken) return 'overtaken';
    await reviseBackupState(books, () => ({ dailyCopyFailed: true }));
    return 'failed';
  } finally {
    stopListening();
  }
}

/** Attempts share one unfinished file, so each waits for the one before it. */
const lastAttempt = new WeakMap<Books, Promise<void>>();

/** Tries once things are quiet, and again after each write. Returns a function that stops it. */
export function keepDailyCopy(
  books: Books,
  services: DailyServices,
  untilIdle: () => Promise<void>,
): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  async function attempt(): Promise<void> {
    // On a full disk, each new try would take the little room that the user's own writes need.
    if ((await attemptDailyCopy(books, services, untilIdle)) === 'failed') stop();
  }
  function attemptWhenQuiet(): void {
    clearTimeout(timeout);
    timeout = setTimeout(
      () => lastAttempt.set(books, Promise.resolve(lastAttempt.get(books)).then(attempt)),
      QUIET_MS,
    );
  }
  const stopListening = onBackedUpChange(books, attemptWhenQuiet);
  function stop(): void {
    clearTimeout(timeout);
    stopListening();
  }
  attemptWhenQuiet();
  return stop;
}
