import { useEffect, useState, type ReactNode } from 'react';
import { listCopies, type AutomaticCopy } from '../../data/backup/automaticCopies';
import { BACKUP_MIME_TYPE } from '../../domain/backup/format';
import { formatFor } from '../../i18n/format';
import { t } from '../../i18n/text';
import type { Services } from '../../services/services';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/notices';
import { Text } from '../../ui/Text';
import { dateAndTime } from './words';

/** Offers the newest automatic copy when the database is unreadable, since reinstalling would erase it. */
export function RescueCopy({ services }: { services: Services }): ReactNode {
  const { files, pickers } = services;
  const [copy, setCopy] = useState<AutomaticCopy>();
  const [outcome, setOutcome] = useState<'saved' | 'notSaved' | null>(null);

  useEffect(() => {
    listCopies(files).then(
      ([newest]) => setCopy(newest),
      () => setCopy(undefined),
    );
  }, [files]);

  if (!copy) return null;
  const locale = services.locale.current();
  const save = (): Promise<void> =>
    pickers.saveFile(copy.file, BACKUP_MIME_TYPE).then(
      (saved) => setOutcome(saved ? 'saved' : null),
      () => setOutcome('notSaved'),
    );
  return (
    <Card>
      <Text kind="small" tone="quiet">
        {t('backup.cannotOpen.copy', {
          date: dateAndTime(copy.savedAt, { locale, format: formatFor(locale) }),
        })}
      </Text>
      {outcome && <Notice tone={outcome === 'saved' ? 'primary' : 'error'} text={t(`backup.${outcome}`)} />}
      <Button emphasis="medium" label={t('backup.cannotOpen.saveCopy')} onPress={save} />
    </Card>
  );
}
