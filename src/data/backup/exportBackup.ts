import { FILE_PREFIX, MAX_BACKUP_BYTES } from '../../domain/backup/format';
import type { OnProgress } from '../../domain/csv/progress';
import { dateAt } from '../../domain/time/calendar';
import type { AppFile, Files } from '../../services/files';
import type { Services } from '../../services/services';
import type { Books } from '../store/books';
import { onBackedUpChange, reviseBackupState } from './backupState';
import { writeBackup } from './writeBackup';

/** Holds the latest backup only. It stays, because another app may read a shared file much later. */
export const OUTBOX: AppFile = { folder: 'cache', path: 'backup' };

/** Writes a backup from one consistent read and hands it over. `handOver` says whether it was saved. */
export async function exportBackup(
  books: Books,
  { files, clock, locale, monitoring }: Pick<Services, 'files' | 'clock' | 'locale' | 'monitoring'>,
  handOver: (file: AppFile) => Promise<boolean>,
  onProgress?: OnProgress,
): Promise<boolean> {
  const savedAt = clock.now();
  const name = `${FILE_PREFIX}-${dateAt(savedAt, locale.current().zone)}.json`;
  const file = { ...OUTBOX, path: `${OUTBOX.path}/${name}` };
  let changedMeanwhile = false;
  const stopListening = onBackedUpChange(books, () => (changedMeanwhile = true));
  try {
    await books.readConsistently(async (reader) => {
      await files.remove(OUTBOX);
      await writeBackup(reader, files, { file, savedAt }, onProgress);
    });
    if (!(await handOver(file))) return false;
    await reviseBackupState(books, () => ({ savedAt, unsavedSince: changedMeanwhile ? savedAt : null }));
    monitoring.breadcrumb('backup_saved');
    return true;
  } finally {
    stopListening();
  }
}

export async function isLastExportTooLarge(files: Files): Promise<boolean> {
  return (await files.list(OUTBOX)).some(({ bytes }) => bytes > MAX_BACKUP_BYTES);
}
