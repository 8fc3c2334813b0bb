import { useState, type ReactNode } from 'react';
import { isBackupOverdue } from '../../data/backup/reminder';
import { backupStateOf } from '../../data/backup/backupState';
import { dateAt } from '../../domain/time/calendar';
import { t } from '../../i18n/text';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Headline } from '../../ui/figures';
import { Icon } from '../../ui/Icon';
import { Columns } from '../../ui/layout';
import { LinkRow } from '../../ui/LinkRow';
import { Notice } from '../../ui/notices';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { AutomaticCopies } from './AutomaticCopies';
import { DeleteAllSheet } from './DeleteAllSheet';
import { useBackUp } from './useBackUp';
import { useCopyFacts } from './useCopyFacts';
import { useLongWork } from './useLongWork';
import { useRestore } from './useRestore';

export function BackupScreen(): ReactNode {
  const { format, locale } = useDevice();
  const state = useCopyFacts(backupStateOf);
  const overdue = useCopyFacts(isBackupOverdue);
  const { start, progress } = useLongWork();
  const { save, share } = useBackUp(start);
  const restore = useRestore(start);
  const [deleting, setDeleting] = useState(false);
  if (!state) return <Screen title={t('backup.title')} />;

  const lastSaved = state.savedAt ? format.date(dateAt(state.savedAt, locale.zone)) : t('backup.never');
  return (
    <Screen title={t('backup.title')}>
      <Card>
        <Headline label={t('backup.lastSaved')} value={lastSaved} />
        <Text kind="small" tone="quiet">
          {t('backup.why')}
        </Text>
        {overdue && <Notice text={t('backup.reminder')} />}
        <Columns>
          <Button {...save} />
          <Button emphasis="medium" {...share} />
        </Columns>
      </Card>
      <Card rows>
        <LinkRow
          icon="file-restore-outline"
          title={t('backup.restore.fromFile')}
          onPress={restore.fromFile}
        />
        <Row
          title={t('backup.deleteAll.action')}
          tone="error"
          leading={<Icon name="delete-outline" tone="error" />}
          onPress={() => setDeleting(true)}
        />
      </Card>
      <AutomaticCopies dailyCopyFailed={state.dailyCopyFailed} onChoose={restore.fromCopy} />
      {restore.sheet}
      {deleting && <DeleteAllSheet start={start} onClose={() => setDeleting(false)} />}
      {progress}
    </Screen>
  );
}
