import { useState, type ReactNode } from 'react';
import type { AutomaticCopy } from '../../data/backup/automaticCopies';
import { checkBackup } from '../../data/backup/checkBackup';
import { readRestorePreview, type RestorePreview } from '../../data/backup/preview';
import { restoreBackup, type BackupSource } from '../../data/backup/replaceBooks';
import { saveSettings } from '../../data/settings';
import { useBooks } from '../../data/useLive';
import { MAX_BACKUP_BYTES } from '../../domain/backup/format';
import { BadBackup, type BackupProblem } from '../../domain/backup/problems';
import { t } from '../../i18n/text';
import { Button } from '../../ui/Button';
import { useDevice } from '../../ui/Device';
import { useFeedback } from '../../ui/Feedback';
import { Notice } from '../../ui/notices';
import { Sheet } from '../../ui/Sheet';
import { useAttempt } from '../../ui/useAction';
import { RestoreSheet } from './RestoreSheet';
import type { StartWork } from './useLongWork';
import { refusalText } from './words';

type Checked = { preview: RestorePreview; source: BackupSource } | { problem: BackupProblem };

interface Restore {
  fromFile: () => void;
  fromCopy: (copy: AutomaticCopy) => void;
  sheet: ReactNode;
}

/** Checks a backup, shows what it holds or what is wrong with it, and restores it once the user agrees. */
export function useRestore(start: StartWork): Restore {
  const books = useBooks();
  const { services, format, today } = useDevice();
  const { notify, confirm } = useFeedback();
  const attempt = useAttempt();
  const [checked, setChecked] = useState<Checked | null>(null);
  const close = (): void => setChecked(null);

  async function pickedText(): Promise<string | null> {
    const file = await services.pickers.pickTextFile(MAX_BACKUP_BYTES);
    if (file?.tooLarge) throw new BadBackup({ cause: 'tooLarge' });
    return file && file.text;
  }

  const check = (source: BackupSource, readText: () => Promise<string | null>): Promise<void> =>
    start(
      { label: t('backup.restore.checking'), failure: t('backup.restore.unreadable') },
      async (onProgress) => {
        try {
          const text = await readText();
          if (text === null) return;
          setChecked({
            source,
            preview: await readRestorePreview(books, await checkBackup(text, onProgress), today),
          });
        } catch (error) {
          if (!(error instanceof BadBackup)) throw error;
          setChecked({ problem: error.problem });
        }
      },
    );

  async function offerToSkipUsedNumbers({ nextNumber: number, setBackFrom }: RestorePreview): Promise<void> {
    const goOn =
      setBackFrom &&
      (await confirm({
        title: t('backup.restore.wentBack.title'),
        message: t('backup.restore.wentBack.message', { number, before: setBackFrom.number }),
        label: t('backup.restore.wentBack.skip'),
        cancelLabel: t('backup.restore.wentBack.leave'),
      }));
    if (goOn) await saveSettings(books, { nextSeq: setBackFrom.seq });
  }

  function restore(preview: RestorePreview, source: BackupSource): void {
    close();
    void start(
      { label: t('backup.restore.restoring'), failure: t('backup.restore.failed') },
      async (onProgress) => {
        await restoreBackup(books, services, preview.backup, source, onProgress);
        services.monitoring.breadcrumb('backup_restored');
        notify(t('backup.restore.done'));
        void attempt(() => offerToSkipUsedNumbers(preview));
      },
    );
  }

  return {
    fromFile: () => check('file', pickedText),
    fromCopy: ({ file }) => check('automaticCopy', () => services.files.read(file)),
    sheet:
      checked &&
      ('problem' in checked ? (
        <Sheet title={t('backup.restore.refusedTitle')} onClose={close}>
          <Notice tone="error" text={refusalText(checked.problem, format)} />
          <Button emphasis="medium" label={t('common.ok')} onPress={close} />
        </Sheet>
      ) : (
        <RestoreSheet
          preview={checked.preview}
          onConfirm={() => restore(checked.preview, checked.source)}
          onClose={close}
        />
      )),
  };
}
