import { exportBackup } from '../../data/backup/exportBackup';
import type { Books } from '../../data/store/books';
import { BACKUP_MIME_TYPE } from '../../domain/backup/format';
import type { OnProgress } from '../../domain/csv/progress';
import type { Services } from '../../services/services';

/** Backs up through the system's save dialog. True once the file is saved, and false if the user cancels. */
export function saveBackupCopy(books: Books, services: Services, onProgress?: OnProgress): Promise<boolean> {
  return exportBackup(
    books,
    services,
    (file) => services.pickers.saveFile(file, BACKUP_MIME_TYPE),
    onProgress,
  );
}
