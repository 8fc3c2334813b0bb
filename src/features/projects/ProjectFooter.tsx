import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProjectAtWork } from '../../data/projects/heading';
import { t } from '../../i18n/text';
import { Button, CollapsibleButton } from '../../ui/Button';
import { space } from '../../ui/theme';
import { useAppNavigation } from '../navigation';
import { useTimers } from '../time/useTimers';

/** A project's three main actions in one row. In a narrow window the two secondary actions become icons. */
export function ProjectFooter({ project: { id: projectId }, timer }: ProjectAtWork): ReactNode {
  const navigation = useAppNavigation();
  const { start, stop } = useTimers();
  return (
    <View style={styles.row}>
      <CollapsibleButton
        grow
        emphasis="medium"
        labelBreakpoint={360}
        icon={timer ? 'stop' : 'play'}
        label={timer ? t('time.stop') : t('time.start')}
        onPress={() => (timer ? stop(timer) : start({ projectId }))}
      />
      <CollapsibleButton
        grow
        emphasis="medium"
        labelBreakpoint={320}
        icon="cash-plus"
        label={t('payments.add')}
        onPress={() => navigation.navigate('PaymentForm', { projectId })}
      />
      <View style={styles.primaryAction}>
        <Button
          grow
          label={t('invoices.create')}
          onPress={() => navigation.navigate('InvoiceBuilder', { projectId })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  primaryAction: { flexGrow: 1, flexShrink: 1 },
});
