import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import type { Insights } from '../../data/insights/insights';
import { percentChange } from '../../domain/insights/trend';
import { t } from '../../i18n/text';
import { Card } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Figure, Headline } from '../../ui/figures';
import { Stack } from '../../ui/layout';
import { dotted } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { MissingRates } from './MissingRates';
import { UnsettledNotice } from './UnsettledNotice';
import { periodName } from './usePeriod';

export function IncomeCard({ insights }: { insights: Insights }): ReactNode {
  const { format } = useDevice();
  const { gross, commission, tax, net } = insights.income.total;
  const money = (amount: number): string => format.money(amount, insights.currency);
  return (
    <Card>
      <Stack gap="xs">
        <Headline label={t('insights.netIncome')} value={money(net)} />
        <Change insights={insights} />
        <OtherCurrencies insights={insights} />
      </Stack>
      <MissingRates insights={insights} />
      {insights.income.leftOut.length === 0 && <UnsettledNotice range={insights.range} />}
      {insights.income.counted.length > 0 && (
        <>
          <Divider />
          <Figure label={t('insights.gross')} value={money(gross)} />
          <Figure label={t('common.figures.commission')} value={money(-commission)} />
          {tax !== 0 && <Figure label={t('insights.tax')} value={money(-tax)} />}
        </>
      )}
    </Card>
  );
}

/** A larger change is shown as an amount. */
const MAX_CHANGE_PERCENT = 1000;

/** Says nothing when either period lacks a rate, or when the earlier one had no income to compare with. */
function Change({ insights: { income, compared, currency } }: { insights: Insights }): ReactNode {
  const { format } = useDevice();
  if (!compared.net || income.leftOut.length > 0) return null;
  const difference = income.total.net - compared.net;
  const percent = percentChange(compared.net, income.total.net);
  const size =
    percent && Math.abs(percent) < MAX_CHANGE_PERCENT
      ? format.percent(Math.abs(percent))
      : format.money(Math.abs(difference), currency);
  const direction = difference === 0 ? 'level' : difference > 0 ? 'up' : 'down';
  return (
    <Text kind="label" tone={direction === 'up' ? 'primary' : 'quiet'}>
      {t(`insights.change.${direction}`, { size, period: periodName(compared.range, format) })}
    </Text>
  );
}

function OtherCurrencies({ insights }: { insights: Insights }): ReactNode {
  const { format } = useDevice();
  const { equivalents, received, rateDates } = insights.income;
  if (!rateDates) return null;
  const listed = (sums: typeof equivalents): string =>
    dotted(...sums.map(({ amount, currency }) => format.money(amount, currency)));
  const lines = [
    listed(equivalents) && t('insights.equivalents', { amounts: listed(equivalents) }),
    received.some(({ currency }) => currency !== insights.currency) &&
      t('insights.received', { amounts: listed(received) }),
    t('insights.ratesOf', { dates: format.dateRange(rateDates) }),
  ];
  return lines.map((line) =>
    line ? (
      <Text key={line} kind="caption" tone="quiet">
        {line}
      </Text>
    ) : null,
  );
}
