import { backedUpTables } from '../../domain/backup/format';
import type { Instant } from '../../domain/time/calendar';
import type { Clock } from '../../services/clock';
import type { Books } from '../store/books';

/** How far the copies are behind the books. It belongs to this device, so no backup holds it. */
export interface Standing {
  /** The date of the last backup that is known to have left the app. */
  savedAt: Instant | null;
  /** When the books first came to differ from that backup. */
  unsavedSince: Instant | null;
  changedSinceDailyCopy: boolean;
  dailyCopyFailed: boolean;
}

const KEY = 'backup';
const atFirst: Standing = {
  savedAt: null,
  unsavedSince: null,
  changedSinceDailyCopy: true,
  dailyCopyFailed: false,
};

/** Each revision waits for the one before it, so none overwrites another. */
const latest = new WeakMap<Books, Promise<Standing>>();

export function standingOf(books: Books): Promise<Standing> {
  return (
    latest.get(books) ??
    books.device.get<Standing>(KEY).then(
      (stored) => stored ?? atFirst,
      () => atFirst,
    )
  );
}

/** Never rejects: the work that it records is done, even if a full disk leaves no room to say so. */
export async function reviseStanding(
  books: Books,
  revise: (before: Standing) => Partial<Standing>,
): Promise<void> {
  const revised = standingOf(books).then(async (before) => {
    const after = { ...before, ...revise(before) };
    if (JSON.stringify(after) !== JSON.stringify(before)) await books.device.set(KEY, after).catch(() => {});
    return after;
  });
  latest.set(books, revised);
  await revised;
}

/** Hears of each write that changes what a backup would hold. Returns a function that stops listening. */
export function onBackedUpChange(books: Books, listener: () => void): () => void {
  return books.onChange((changed) => backedUpTables.some((table) => changed.has(table)) && listener());
}

export function keepStanding(books: Books, clock: Clock): void {
  onBackedUpChange(books, () =>
    reviseStanding(books, ({ unsavedSince }) => ({
      unsavedSince: unsavedSince ?? clock.now(),
      changedSinceDailyCopy: true,
    })),
  );
}
