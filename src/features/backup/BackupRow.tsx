import type { ReactNode } from 'react';
import { backupStateOf } from '../../data/backup/backupState';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { LinkRow } from '../../ui/LinkRow';
import { useAppNavigation } from '../navigation';
import { useCopyFacts } from './useCopyFacts';
import { dateAndTime } from './words';

export function BackupRow(): ReactNode {
  const navigation = useAppNavigation();
  const device = useDevice();
  const state = useCopyFacts(backupStateOf);
  const subtitle = state?.savedAt
    ? t('backup.lastSavedOn', { date: dateAndTime(state.savedAt, device) })
    : t('backup.neverSaved');
  return (
    <LinkRow
      icon="backup-restore"
      title={t('backup.title')}
      subtitle={state && subtitle}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
