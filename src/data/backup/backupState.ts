import { backedUpTables } from '../../domain/backup/format';
import type { Instant } from '../../domain/time/calendar';
import type { Clock } from '../../services/clock';
import type { Books } from '../store/books';

/** How far the copies are behind the books. It belongs to this device, so no backup holds it. */
export interface BackupState {
  /** The date of the last backup that is known to have left the app. */
  savedAt: Instant | null;
  /** When the books first came to differ from that backup. */
  unsavedSince: Instant | null;
  changedSinceDailyCopy: boolean;
  dailyCopyFailed: boolean;
}

const KEY = 'backup';
const atFirst: BackupState = {
  savedAt: null,
  unsavedSince: null,
  changedSinceDailyCopy: true,
  dailyCopyFailed: false,
};

interface Kept {
  /** Each revision waits for the one before it, so none overwrites another. */
  latest: Promise<BackupState>;
  listeners: Set<() => void>;
}

const keptByBooks = new WeakMap<Books, Kept>();

function keptFor(books: Books): Kept {
  const kept = keptByBooks.get(books) ?? {
    latest: books.device.get<BackupState>(KEY).then(
      (stored) => stored ?? atFirst,
      () => atFirst,
    ),
    listeners: new Set(),
  };
  keptByBooks.set(books, kept);
  return kept;
}

export function backupStateOf(books: Books): Promise<BackupState> {
  return keptFor(books).latest;
}

/** Never rejects: the work that it records is done, even if a full disk leaves no room to say so. */
export async function reviseBackupState(
  books: Books,
  revise: (before: BackupState) => Partial<BackupState>,
): Promise<void> {
  const kept = keptFor(books);
  kept.latest = kept.latest.then(async (before) => {
    const after = { ...before, ...revise(before) };
    if (JSON.stringify(after) !== JSON.stringify(before)) await books.device.set(KEY, after).catch(() => {});
    return after;
  });
  await kept.latest;
  for (const listener of [...kept.listeners]) listener();
}

/** Hears of every revision: each write, backup and copy ends in one. Returns a function that stops listening. */
export function onBackupStateChange(books: Books, listener: () => void): () => void {
  const { listeners } = keptFor(books);
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Hears of each write that changes what a backup would hold. Returns a function that stops listening. */
export function onBackedUpChange(books: Books, listener: () => void): () => void {
  return books.onChange((changed) => backedUpTables.some((table) => changed.has(table)) && listener());
}

export function keepBackupState(books: Books, clock: Clock): void {
  onBackedUpChange(books, () =>
    reviseBackupState(books, ({ unsavedSince }) => ({
      unsavedSince: unsavedSince ?? clock.now(),
      changedSinceDailyCopy: true,
    })),
  );
}
