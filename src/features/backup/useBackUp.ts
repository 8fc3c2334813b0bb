import { exportBackup, isLastExportTooLarge } from '../../data/backup/exportBackup';
import { useBooks } from '../../data/useLive';
import { BACKUP_MIME_TYPE } from '../../domain/backup/format';
import type { OnProgress } from '../../domain/csv/progress';
import { t } from '../../i18n/text';
import type { AppFile } from '../../services/files';
import type { Action } from '../../ui/Button';
import { useDevice } from '../../ui/Device';
import { useFeedback } from '../../ui/Feedback';
import { saveBackupCopy } from './saveBackupCopy';
import type { StartWork } from './useLongWork';

export function useBackUp(start: StartWork): { save: Action; share: Action } {
  const books = useBooks();
  const { services } = useDevice();
  const { notify, confirm } = useFeedback();

  const backUp = (send: (onProgress: OnProgress) => Promise<boolean>) => () =>
    start({ label: t('backup.backingUp'), failure: t('backup.notSaved') }, async (onProgress) => {
      if (!(await send(onProgress))) return;
      notify(t((await isLastExportTooLarge(services.files)) ? 'backup.savedTooLarge' : 'backup.saved'));
    });

  // A share sheet cannot tell a finished share from a cancelled one, so only the user knows.
  async function shareAndAsk(file: AppFile): Promise<boolean> {
    await services.share.file(file, { mimeType: BACKUP_MIME_TYPE, subject: t('backup.shareSubject') });
    return confirm({
      title: t('backup.arrived.title'),
      message: t('backup.arrived.message'),
      label: t('backup.arrived.yes'),
      cancelLabel: t('backup.arrived.no'),
    });
  }

  return {
    save: {
      label: t('backup.backUp'),
      onPress: backUp((onProgress) => saveBackupCopy(books, services, onProgress)),
    },
    share: {
      label: t('backup.share'),
      onPress: backUp((onProgress) => exportBackup(books, services, shareAndAsk, onProgress)),
    },
  };
}
