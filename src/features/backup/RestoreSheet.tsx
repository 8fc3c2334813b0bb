import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle } from 'react-native';
import type { RestorePreview } from '../../data/backup/preview';
import { t } from '../../i18n/text';
import { Button } from '../../ui/Button';
import { useDevice } from '../../ui/Device';
import { Headline } from '../../ui/figures';
import { Stack, useEffectiveWidth } from '../../ui/layout';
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

/** Below this effective width, a label takes a line of its own above its two counts. */
const THREE_COLUMN_BREAKPOINT = 240;

function useLabelStyle(): FlexStyle {
  return useEffectiveWidth() >= THREE_COLUMN_BREAKPOINT ? styles.name : styles.fullWidth;
}

export function RestoreSheet({ preview, onConfirm, onClose }: Props): ReactNode {
  const device = useDevice();
  const labelStyle = useLabelStyle();
  const { backup, counts, isEmptyNow, nextNumber: number, setBackFrom } = preview;
  const runningTimerCount = backup.tables.entries.filter(({ endedAt }) => endedAt === null).length;
  return (
    <Sheet title={t('backup.restore.title')} onClose={onClose}>
      <Headline minor label={t('backup.restore.savedOn')} value={dateAndTime(backup.savedAt, device)} />
      <Stack gap="xs">
        <View aria-hidden style={styles.line}>
          <View style={labelStyle} />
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
      {runningTimerCount > 0 && (
        <Notice text={t('backup.restore.runningTimers', { count: runningTimerCount })} />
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
  const labelStyle = useLabelStyle();
  return (
    <View
      accessible
      role="group"
      aria-label={t('backup.restore.compared', { label, inBackup, now })}
      style={styles.line}
    >
      <Text style={labelStyle}>{label}</Text>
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
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flex: 3 },
  fullWidth: { width: '100%' },
  count: { flex: 2 },
});
