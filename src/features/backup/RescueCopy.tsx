import { useEffect, useState, type ReactNode } from 'react';
import { listCopies, type AutomaticCopy } from '../../data/backup/automaticCopies';
import { BACKUP_MIME_TYPE } from '../../domain/backup/format';
import { t } from '../../i18n/text';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Notice } from '../../ui/notices';
import { Text } from '../../ui/Text';
import { dateAndTime } from './words';

/** Offers the newest automatic copy when the books will not open, since reinstalling would erase it. */
export function RescueCopy(): ReactNode {
  const device = useDevice();
  const { files, pickers } = device.services;
  const [copy, setCopy] = useState<AutomaticCopy>();
  const [outcome, setOutcome] = useState<'saved' | 'notSaved' | null>(null);

  useEffect(() => {
    listCopies(files).then(
      ([newest]) => setCopy(newest),
      () => setCopy(undefined),
    );
  }, [files]);

  if (!copy) return null;
  const save = (): Promise<void> =>
    pickers.saveFile(copy.file, BACKUP_MIME_TYPE).then(
      (saved) => setOutcome(saved ? 'saved' : null),
      () => setOutcome('notSaved'),
    );
  return (
    <Card>
      <Text kind="small" tone="quiet">
        {t('backup.cannotOpen.copy', { date: dateAndTime(copy.savedAt, device) })}
      </Text>
      {outcome && <Notice tone={outcome === 'saved' ? 'primary' : 'error'} text={t(`backup.${outcome}`)} />}
      <Button emphasis="medium" label={t('backup.cannotOpen.saveCopy')} onPress={save} />
    </Card>
  );
}
