import type { ReactNode } from 'react';
import type { ExportTotals } from '../../data/csv/exportTotals';
import { exactDuration } from '../../domain/time/durations';
import { t } from '../../i18n/text';
import { Card } from '../../ui/Card';
import { Headline } from '../../ui/figures';
import { Notice } from '../../ui/notices';
import { Text } from '../../ui/Text';
import { useCounted } from './useCounted';

export function ExportSummary({ totals }: { totals: ExportTotals }): ReactNode {
  const counted = useCounted();
  if (totals.count === 0) return <Notice tone="primary" text={t(`csv.export.empty.${totals.kind}`)} />;
  return (
    <Card>
      <Headline label={t('csv.totalTime')} value={exactDuration(totals.seconds)} />
      <Text kind="small" tone="quiet">
        {t(`csv.export.holds.${totals.kind}`, counted(totals.count))}
      </Text>
    </Card>
  );
}
