import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RestorePreview } from '../../data/backup/preview';
import { t } from '../../i18n/text';
import { Button } from '../../ui/Button';
import { useDevice } from '../../ui/Device';
import { Headline } from '../../ui/figures';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { countedTables, dateAndTime } from './words';

interface Props {
  preview: RestorePreview;
  onConfirm: () => void;
  onClose: () => void;
}

export function RestoreSheet({ preview, onConfirm, onClose }: Props): ReactNode {
  const device = useDevice();
  const { backup, counts, isEmptyNow, nextNumber: number, setBackFrom } = preview;
  return (
    <Sheet title={t('backup.restore.title')} onClose={onClose}>
      <Headline minor label={t('backup.restore.savedOn')} value={dateAndTime(backup.savedAt, device)} />
      <Stack gap="xs">
        <View aria-hidden style={styles.line}>
          <View style={styles.name} />
          {[t('backup.restore.inBackup'), t('backup.restore.now')].map((heading) => (
            <Text key={heading} kind="label" tone="quiet" align="right" style={styles.count}>
              {heading}
            </Text>
          ))}
        </View>
        {countedTables.map((table) => (
          <ComparedCounts
            key={table}
            label={t(`backup.counted.${table}`)}
            inBackup={device.format.count(backup.tables[table].length)}
            now={device.format.count(counts[table])}
          />
        ))}
      </Stack>
      {setBackFrom ? (
        <Notice text={t('backup.restore.numberGoesBack', { before: setBackFrom.number, number })} />
      ) : (
        <Notice tone="primary" text={t('backup.restore.nextNumber', { number })} />
      )}
      {!isEmptyNow && (
        <Text kind="small" tone="quiet">
          {t('backup.restore.safetyCopy')}
        </Text>
      )}
      <Button danger={!isEmptyNow} label={t('backup.restore.confirm')} onPress={onConfirm} />
    </Sheet>
  );
}

function ComparedCounts({ label, inBackup, now }: Record<'label' | 'inBackup' | 'now', string>): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={t('backup.restore.compared', { label, inBackup, now })}
      style={styles.line}
    >
      <Text style={styles.name}>{label}</Text>
      <Text kind="strong" align="right" style={styles.count}>
        {inBackup}
      </Text>
      <Text tone="quiet" align="right" style={styles.count}>
        {now}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 3 },
  count: { flex: 2 },
});
