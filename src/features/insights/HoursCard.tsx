import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PieChart } from 'react-native-chart-kit/v2';
import type { Earnings } from '../../domain/insights/groups';
import { scale } from '../../domain/money/exact';
import { hoursAndMinutes } from '../../domain/time/durations';
import { t } from '../../i18n/text';
import { Section } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Headline } from '../../ui/figures';
import { Footnote } from '../../ui/Footnote';
import { Inline, Stack } from '../../ui/layout';
import { dotted } from '../../ui/Row';
import { space, useTheme } from '../../ui/theme';
import { spokenChart } from './chartText';
import type { Ranking } from './series';
import { SeriesCard } from './SeriesCard';

const PIE_SIZE = 136;

export function HoursCard({
  rows,
  chart,
  total,
  currency,
}: Ranking & { total: Earnings; currency: string }): ReactNode {
  const { format } = useDevice();
  const { colors } = useTheme();
  if (rows.length === 0) return null;
  return (
    <Section title={t('insights.hoursTitle')}>
      <SeriesCard
        rows={rows}
        figures={({ seconds, netPerHour }) => ({
          subtitle: dotted(hoursAndMinutes(seconds), format.percent(scale(seconds, 100, total.seconds))),
          value: netPerHour !== null && t('insights.perHour', { amount: format.money(netPerHour, currency) }),
        })}
      >
        <Inline gap="xl" style={styles.summary}>
          <PieChart
            data={chart.map(({ label, seconds, color }) => ({ label, seconds, color }))}
            labelKey="label"
            valueKey="seconds"
            colorKey="color"
            width={PIE_SIZE}
            height={PIE_SIZE}
            innerRadiusRatio={0.6}
            legend={false}
            sliceSeparator={chart.length > 1}
            theme={{ background: colors.surface }}
            accessibilityLabel={spokenChart(
              t('insights.hours'),
              chart.map(({ label, seconds }) => [label, hoursAndMinutes(seconds)]),
            )}
          />
          <Stack style={styles.figures}>
            <Headline minor label={t('insights.hours')} value={hoursAndMinutes(total.seconds)} />
            {total.netPerHour !== null && (
              <Headline
                minor
                label={t('insights.netPerHour')}
                value={format.money(total.netPerHour, currency)}
              />
            )}
          </Stack>
        </Inline>
      </SeriesCard>
      {rows.some(({ netPerHour }) => netPerHour !== null) && <Footnote>{t('insights.perHourNote')}</Footnote>}
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  figures: { maxWidth: '100%' },
});
