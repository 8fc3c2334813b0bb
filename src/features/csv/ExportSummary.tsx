import type { ReactNode } from 'react';
import type { ExportTotals } from '../../data/csv/exportTotals';
import { exactDuration } from '../../domain/time/durations';
import { t } from '../../i18n/text';
import { Card } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Figure, Headline } from '../../ui/figures';
import { Notice } from '../../ui/notices';
import { Text } from '../../ui/Text';
import { useCountParams } from './useCountParams';

export function ExportSummary({ totals }: { totals: ExportTotals }): ReactNode {
  const { format } = useDevice();
  const getCountParams = useCountParams();
  if (totals.count === 0) return <Notice tone="primary" text={t(`csv.export.empty.${totals.kind}`)} />;
  return (
    <Card>
      {totals.kind === 'time' && (
        <Headline label={t('csv.totalTime')} value={exactDuration(totals.seconds)} />
      )}
      {totals.kind === 'payments' && (
        <Headline
          label={t('common.figures.net')}
          value={format.money(totals.net.amount, totals.net.currency)}
        />
      )}
      {totals.kind === 'invoices' &&
        totals.invoiced.map(({ amount, currency }) => (
          <Figure
            strong
            key={currency}
            label={t('csv.export.invoiced', { currency })}
            value={format.money(amount, currency)}
          />
        ))}
      <Text kind="small" tone="quiet">
        {t(`csv.export.contents.${totals.kind}`, getCountParams(totals.count))}
      </Text>
      {totals.kind === 'payments' && totals.missingRateCount > 0 && (
        <Notice text={t('csv.export.rateMissing', getCountParams(totals.missingRateCount))} />
      )}
    </Card>
  );
}
