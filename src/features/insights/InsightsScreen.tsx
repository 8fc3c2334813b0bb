import { useState, type ReactNode } from 'react';
import { readInsights, type Insights } from '../../data/insights/insights';
import { useLive } from '../../data/useLive';
import {
  earningsOf,
  groupings,
  groupNamer,
  groupsOf,
  projectShares,
  type Grouping,
} from '../../domain/insights/groups';
import { t } from '../../i18n/text';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChipChoice } from '../../ui/choices';
import { useDevice } from '../../ui/Device';
import { Footnote } from '../../ui/Footnote';
import { Stack } from '../../ui/layout';
import { EmptyState } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { useAppNavigation } from '../navigation';
import { useNow } from '../time/useNow';
import { HoursCard } from './HoursCard';
import { IncomeCard } from './IncomeCard';
import { NetCard } from './NetCard';
import { PeriodBar } from './PeriodBar';
import { rankingsOf } from './series';
import { TrendCard } from './TrendCard';
import { usePeriod } from './usePeriod';

export function InsightsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { today, locale } = useDevice();
  const period = usePeriod();
  const insights = useLive(readInsights, period.range, today, locale);
  const exportButton = (
    <IconButton
      icon="export-variant"
      label={t('insights.export')}
      onPress={() => navigation.navigate('Export', { range: period.range })}
    />
  );
  return (
    <Screen kind="tab" title={t('common.tabs.Insights')} actions={exportButton}>
      <PeriodBar period={period} />
      {insights && (
        <>
          {insights.income.counted.length + insights.income.leftOut.length > 0 ? (
            <IncomeCard insights={insights} />
          ) : (
            <Card>
              <EmptyState
                icon="chart-bar"
                title={t('insights.empty.title')}
                message={t('insights.empty.message')}
                action={{
                  label: t('insights.empty.action'),
                  onPress: () => navigation.navigate('Tabs', { screen: 'Projects' }),
                }}
              />
            </Card>
          )}
          <Groups insights={insights} />
          <TrendCard insights={insights} />
          {insights.income.rateDates && <Footnote>{t('insights.rates.credit')}</Footnote>}
        </>
      )}
    </Screen>
  );
}

/** Changing the grouping reads nothing: it regroups the projects' shares. */
function Groups({ insights }: { insights: Insights }): ReactNode {
  const navigation = useAppNavigation();
  const theme = useTheme();
  const [grouping, setGrouping] = useState<Grouping>('client');
  const shares = projectShares(insights, useNow(false));
  if (shares.length === 0) return null;

  const { range, currency, projects } = insights;
  const { byNet, byHours } = rankingsOf(
    groupsOf(shares, groupNamer(grouping, projects)),
    grouping,
    theme,
    (groupKey, title) => navigation.navigate('GroupPayments', { range, grouping, groupKey, title }),
  );
  return (
    <>
      <Stack gap="xs">
        <ChipChoice
          label={t('insights.grouping.label')}
          options={groupings.map((value) => ({ value, label: t(`insights.grouping.${value}`) }))}
          value={grouping}
          onChange={setGrouping}
        />
        <NetCard {...byNet} currency={currency} />
      </Stack>
      <HoursCard {...byHours} total={earningsOf(shares)} currency={currency} />
    </>
  );
}
