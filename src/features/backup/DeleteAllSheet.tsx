import { useState, type ReactNode } from 'react';
import { readCounts } from '../../data/backup/counts';
import { deleteAllData } from '../../data/backup/replaceBooks';
import { useBooks, useLive } from '../../data/useLive';
import { t } from '../../i18n/text';
import { Button } from '../../ui/Button';
import { useDevice } from '../../ui/Device';
import { useFeedback } from '../../ui/Feedback';
import { Figure } from '../../ui/figures';
import { Stack } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import type { StartWork } from './useLongWork';
import { countedTables } from './words';

export function DeleteAllSheet({ start, onClose }: { start: StartWork; onClose: () => void }): ReactNode {
  const books = useBooks();
  const { services, format } = useDevice();
  const { notify } = useFeedback();
  const counts = useLive(readCounts);
  const [erase, setErase] = useState(false);
  if (!counts) return null;

  function deleteAll(): void {
    onClose();
    void start(
      { label: t('backup.deleteAll.deleting'), failure: t('backup.deleteAll.failed') },
      async (onProgress) => {
        const outcome = await deleteAllData(books, services, erase ? 'erase' : 'keep', onProgress);
        notify(t(`backup.deleteAll.${outcome}`));
      },
    );
  }

  return (
    <Sheet title={t('backup.deleteAll.title')} onClose={onClose}>
      <Text tone="quiet">{t('backup.deleteAll.message')}</Text>
      <Stack gap="xs">
        {countedTables
          .filter((table) => counts[table] > 0)
          .map((table) => (
            <Figure key={table} label={t(`backup.counted.${table}`)} value={format.count(counts[table])} />
          ))}
      </Stack>
      <SwitchRow
        label={t('backup.deleteAll.eraseCopies')}
        hint={t(erase ? 'backup.deleteAll.eraseHint' : 'backup.deleteAll.keepHint')}
        value={erase}
        onChange={setErase}
      />
      <Button danger label={t('backup.deleteAll.action')} onPress={deleteAll} />
    </Sheet>
  );
}
