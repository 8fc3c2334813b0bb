import { exportBackup } from '../../data/backup/exportBackup';
import type { Books } from '../../data/store/books';
import { BACKUP_MIME_TYPE, type OnStep } from '../../domain/backup/format';
import type { Services } from '../../services/services';

/** Backs up through the system's save dialog. True once the file is saved, and false if the user cancels. */
export function saveBackupCopy(books: Books, services: Services, onStep?: OnStep): Promise<boolean> {
  return exportBackup(books, services, (file) => services.pickers.saveFile(file, BACKUP_MIME_TYPE), onStep);
}
