import type { ReactNode } from 'react';
import { exactDuration } from '../../domain/time/durations';
import { t } from '../../i18n/text';
import { Card } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Figure, Headline } from '../../ui/figures';
import { Notice } from '../../ui/notices';
import { Text } from '../../ui/Text';
import type { PreviewProps } from './previewProps';
import { useCountParams } from './useCountParams';

export function PreviewSummary({ preview }: Pick<PreviewProps, 'preview'>): ReactNode {
  const { totals, duplicateCount } = preview.plan;
  const { skipped, adjustments } = preview.parsed;
  const { format } = useDevice();
  const getCountParams = useCountParams();

  if (!totals.dateRange) {
    return duplicateCount > 0 ? (
      <Notice tone="primary" text={t('csv.import.allDuplicates', getCountParams(duplicateCount))} />
    ) : (
      <Notice tone="error" text={t('csv.import.noValidRows')} />
    );
  }
  const adjustmentKinds = (Object.keys(adjustments) as (keyof typeof adjustments)[]).filter(
    (kind) => adjustments[kind] > 0,
  );
  return (
    <Card>
      <Headline label={t('csv.totalTime')} value={exactDuration(totals.seconds)} />
      <Figure label={t('csv.import.figures.entries')} value={format.count(totals.entryCount)} />
      <Figure label={t('csv.import.figures.dates')} value={format.dateRange(totals.dateRange)} />
      {duplicateCount > 0 && (
        <Figure label={t('csv.import.figures.duplicates')} value={format.count(duplicateCount)} />
      )}
      {skipped.length > 0 && (
        <Figure tone="warning" label={t('csv.import.skipped.title')} value={format.count(skipped.length)} />
      )}
      {adjustmentKinds.map((kind) => (
        <Text key={kind} kind="caption" tone="quiet">
          {t(`csv.import.adjustments.${kind}`, getCountParams(adjustments[kind]))}
        </Text>
      ))}
    </Card>
  );
}
