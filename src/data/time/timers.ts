import { entryDefaults, type Entry } from '../../domain/records/work';
import type { Instant } from '../../domain/time/calendar';
import { isForgotten, splitLongSpan, wholeSecond } from '../../domain/time/entries';
import type { Books } from '../store/books';
import type { Reader } from '../store/reader';
import { newId, type Transaction } from '../store/transaction';
import { readListedEntries, type ListedEntry } from './listedEntries';

export type TimerStart = Pick<Entry, 'projectId'> & Partial<Pick<Entry, 'taskId' | 'note' | 'billable'>>;

/** Oldest first. */
export async function readRunningTimers(reader: Reader): Promise<ListedEntry[]> {
  // Sorting in SQL would tempt it to walk every entry by start time, in place of the few that run.
  const timers = await readListedEntries(reader, 'where endedAt is null');
  return timers.sort((a, b) => a.startedAt - b.startedAt);
}

export async function readTimerOf(reader: Reader, projectId: string): Promise<Entry | null> {
  const [timer] = await reader.list('entries', 'where projectId = ? and endedAt is null', [projectId]);
  return timer ?? null;
}

/** Ends a timer, as several entries if it is too long for one. With the clock set back, it keeps one second. */
export function prepareStop(transaction: Transaction, timer: Entry, now: Instant): void {
  const ran = { start: timer.startedAt, end: Math.max(wholeSecond(now), timer.startedAt + 1000) };
  for (const { start, end } of splitLongSpan(ran)) {
    if (start === timer.startedAt) transaction.update('entries', timer.id, { endedAt: end });
    else transaction.insert('entries', { ...timer, id: newId(), startedAt: start, endedAt: end });
  }
}

/** A project has one timer. Starting another of its tasks takes over from it; otherwise it is left running. */
export function startTimer(
  books: Books,
  start: TimerStart,
  now: Instant,
): Promise<'started' | 'alreadyRunning'> {
  return books.write(async (transaction) => {
    const { projectId, taskId = null, note = '', billable = true } = start;
    await transaction.get('projects', projectId);
    const running = await readTimerOf(transaction, projectId);
    if (running) {
      if (!taskId || taskId === running.taskId || isForgotten(running.startedAt, now))
        return 'alreadyRunning';
      prepareStop(transaction, running, now);
    }
    const times = { startedAt: wholeSecond(now), endedAt: null };
    transaction.insert('entries', {
      ...entryDefaults,
      id: newId(),
      projectId,
      taskId,
      note,
      billable,
      ...times,
    });
    return 'started';
  });
}

/** A forgotten timer keeps running until the user says to `keepAll` of it, so that it is never billed unseen. */
export function stopTimer(
  books: Books,
  entryId: string,
  now: Instant,
  { keepAll = false } = {},
): Promise<'stopped' | 'forgotten'> {
  return books.write(async (transaction) => {
    const timer = await transaction.find('entries', entryId);
    if (timer?.endedAt !== null) return 'stopped';
    if (!keepAll && isForgotten(timer.startedAt, now)) return 'forgotten';
    prepareStop(transaction, timer, now);
    return 'stopped';
  });
}
