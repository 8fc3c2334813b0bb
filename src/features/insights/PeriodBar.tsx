import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { monthsFrom } from '../../domain/insights/periods';
import { t } from '../../i18n/text';
import { Chip, Segments } from '../../ui/choices';
import { useDevice } from '../../ui/Device';
import { DateField } from '../../ui/form/dateFields';
import { Columns, Inline, Stack } from '../../ui/layout';
import { Pager } from '../../ui/Pager';
import { space } from '../../ui/theme';
import { periodKinds, periodName, type Period } from './usePeriod';

export function PeriodBar({ period }: { period: Period }): ReactNode {
  const { format } = useDevice();
  return (
    <Stack gap="xs" style={styles.bar}>
      <Segments
        label={t('insights.period.label')}
        options={periodKinds.map((value) => ({ value, label: t(`insights.period.${value}`) }))}
        value={period.kind}
        onChange={period.setKind}
      />
      <Pager
        label={periodName(period.range, format)}
        previous={{ label: t('insights.period.previous'), onPress: () => period.move(-1) }}
        next={{ label: t('insights.period.next'), onPress: () => period.move(1) }}
      />
      {period.kind === 'custom' && <CustomRange period={period} />}
    </Stack>
  );
}

/** An end that is picked beyond the other takes it along, so the range never runs backwards. */
function CustomRange({ period: { range, setCustom } }: { period: Period }): ReactNode {
  const { control } = useForm({ values: range });
  const { first, last } = range;
  return (
    <>
      <Columns>
        <DateField
          control={control}
          name="first"
          label={t('insights.period.from')}
          required
          onEdit={(day) => day && setCustom({ first: day, last: day > last ? day : last })}
        />
        <DateField
          control={control}
          name="last"
          label={t('insights.period.to')}
          required
          onEdit={(day) => day && setCustom({ first: day < first ? day : first, last: day })}
        />
      </Columns>
      <Inline>
        {[3, 6, 12].map((months) => (
          <Chip
            key={months}
            label={t('insights.period.months', { months })}
            selected={monthsFrom(first, months).last === last}
            onPress={() => setCustom(monthsFrom(first, months))}
          />
        ))}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  // Its last row's targets are taller than they look, and already leave a gap.
  bar: { marginBottom: -space.sm },
});
