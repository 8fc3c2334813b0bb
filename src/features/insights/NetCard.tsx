import type { ReactNode } from 'react';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { Bars } from './Bars';
import type { Ranking } from './series';
import { SeriesCard } from './SeriesCard';

export function NetCard({ rows, chart, currency }: Ranking & { currency: string }): ReactNode {
  const { format } = useDevice();
  if (rows.length === 0) return null;
  return (
    <SeriesCard
      rows={rows}
      figures={({ net, payments }) =>
        payments > 0
          ? { subtitle: t('insights.payments', { count: payments }), value: format.money(net, currency) }
          : {}
      }
    >
      {chart.some(({ net }) => net !== 0) && (
        <Bars title={t('insights.netIncome')} bars={chart} currency={currency} />
      )}
    </SeriesCard>
  );
}
