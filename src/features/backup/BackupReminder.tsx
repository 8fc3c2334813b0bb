import type { ReactNode } from 'react';
import { isBackupOverdue } from '../../data/backup/reminder';
import { t } from '../../i18n/text';
import { Notice } from '../../ui/notices';
import { useBackUp } from './useBackUp';
import { useCopyFacts } from './useCopyFacts';
import { useLongWork } from './useLongWork';

export function BackupReminder(): ReactNode {
  const overdue = useCopyFacts(isBackupOverdue);
  const { start, progress } = useLongWork();
  const { save } = useBackUp(start);
  if (!overdue) return null;
  return (
    <>
      <Notice tone="primary" text={t('backup.reminder')} action={save} />
      {progress}
    </>
  );
}
