import { backedUpTables, type BackedUpTable, type Backup } from '../../domain/backup/format';
import { tableByTable } from '../../domain/backup/tableByTable';
import { scaleProgress, type OnProgress } from '../../domain/csv/progress';
import type { RecordOf } from '../../domain/records/tables';
import type { AppFile, Files } from '../../services/files';
import type { Services } from '../../services/services';
import type { Books } from '../store/books';
import { settingsForNewBooks } from '../store/openBooks';
import type { Transaction } from '../store/transaction';
import { addCopy, dropOldCopies, eraseCopies, type CopyServices } from './automaticCopies';
import { OUTBOX } from './exportBackup';
import { reviseBackupState } from './backupState';

export type BackupSource = 'file' | 'automaticCopy';

function removeEverything(transaction: Transaction): void {
  for (const table of backedUpTables) transaction.removeAll(table, '');
}

/**
 * Takes the safety copy inside the write, so that no change falls between the two. Older copies go only
 * once the write is saved, because one of them may be what is being restored.
 */
async function writeAfterSafetyCopy(
  books: Books,
  services: CopyServices,
  reason: 'restore' | 'delete',
  action: (transaction: Transaction) => void | Promise<void>,
  onCopyProgress?: OnProgress,
): Promise<void> {
  let copy = null as AppFile | null;
  try {
    await books.write(async (transaction) => {
      copy = await addCopy(transaction, services, reason, onCopyProgress);
      await action(transaction);
    });
  } catch (error) {
    if (copy) await services.files.remove(copy);
    throw error;
  }
  // The books are replaced by now, so a copy too many must not be reported as a failure.
  await dropOldCopies(services.files, reason).catch(() => {});
}

/** Replaces all data with a checked backup, in one transaction. */
export async function restoreBackup(
  books: Books,
  services: CopyServices,
  { savedAt, tables }: Backup,
  source: BackupSource,
  onProgress?: OnProgress,
): Promise<void> {
  async function replace(transaction: Transaction): Promise<void> {
    removeEverything(transaction);
    await tableByTable<RecordOf<BackedUpTable>>(
      tables,
      scaleProgress(onProgress, 0.4, 0.8),
      (table) => (chunk) => transaction.insertAll(table, chunk),
    );
  }
  await writeAfterSafetyCopy(books, services, 'restore', replace, scaleProgress(onProgress, 0, 0.4));
  // A file is itself a saved copy of what the books now hold.
  await reviseBackupState(books, (before) =>
    source === 'file' ? { savedAt: Math.max(savedAt, before.savedAt ?? 0), unsavedSince: null } : {},
  );
}

/** Backups, exports and invoices stay in the cache after they have been shared. */
async function eraseSharedFiles(files: Files): Promise<void> {
  const names = (await files.list({ folder: 'cache', path: '' })).map(({ name }) => name);
  const paths = [OUTBOX.path, 'export', ...names.filter((name) => name.endsWith('.pdf'))];
  for (const path of paths) await files.remove({ folder: 'cache', path });
}

/** Leaves the books as on first use. */
export async function deleteAllData(
  books: Books,
  services: CopyServices & Pick<Services, 'locale'>,
  copies: 'keep' | 'erase',
  onProgress?: OnProgress,
): Promise<'deleted' | 'copiesRemain'> {
  function startAfresh(transaction: Transaction): void {
    removeEverything(transaction);
    transaction.insert('settings', settingsForNewBooks(services.locale));
  }
  let copiesRemain = false;
  if (copies === 'keep') {
    await writeAfterSafetyCopy(books, services, 'delete', startAfresh, scaleProgress(onProgress, 0, 0.9));
  } else {
    await books.write(startAfresh);
    await Promise.all([eraseCopies(services.files), eraseSharedFiles(services.files)]).catch(
      () => (copiesRemain = true),
    );
  }
  await reviseBackupState(books, () => ({ unsavedSince: null }));
  return copiesRemain ? 'copiesRemain' : 'deleted';
}
