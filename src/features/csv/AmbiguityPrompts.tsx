import type { ReactNode } from 'react';
import { dateOrders } from '../../domain/csv/parseDateTime';
import { t } from '../../i18n/text';
import { Card } from '../../ui/Card';
import { ChipChoice, type ChoiceProps } from '../../ui/choices';
import { useDevice } from '../../ui/Device';
import { Text } from '../../ui/Text';
import type { PreviewProps } from './previewProps';

const selectableUnits = ['hours', 'minutes', 'seconds'] as const;
const SELECTABLE_YEAR_COUNT = 8;

/** A prompt stays visible after it is answered, so that the answer can be changed. */
export function AmbiguityPrompts({ preview: { parsed, options }, onChange }: PreviewProps): ReactNode {
  const { format, today } = useDevice();
  const {
    year: yearlessDate,
    dateOrder: ambiguousDate,
    durationUnit: ambiguousDuration,
  } = parsed.ambiguities;
  const recentYears = Array.from(
    { length: SELECTABLE_YEAR_COUNT },
    (_, index) => Number(today.slice(0, 4)) - index,
  );
  return (
    <>
      {yearlessDate && (
        <AmbiguityPrompt
          label={t('csv.import.year.question')}
          cause={t('csv.import.year.cause', { ...yearlessDate })}
          options={recentYears.map((value) => ({ value, label: String(value) }))}
          value={options.year}
          onChange={(year) => onChange({ year })}
        />
      )}
      {ambiguousDate && (
        <AmbiguityPrompt
          label={t('csv.import.dateOrder.question')}
          cause={t('csv.import.dateOrder.cause', { line: ambiguousDate.line, value: ambiguousDate.value })}
          options={dateOrders
            .filter((order) => order !== 'yearFirst' || ambiguousDate.candidates.yearFirst)
            .map((value) => {
              const date = ambiguousDate.candidates[value];
              return {
                value,
                label: t(`csv.import.dateOrder.${value}`) + (date ? `: ${format.date(date)}` : ''),
              };
            })}
          value={options.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {ambiguousDuration && (
        <AmbiguityPrompt
          label={t('csv.import.durationUnit.question')}
          cause={t('csv.import.durationUnit.cause', { ...ambiguousDuration })}
          options={selectableUnits.map((value) => ({ value, label: t(`csv.import.durationUnit.${value}`) }))}
          value={options.durationUnit}
          onChange={(durationUnit) => onChange({ durationUnit })}
        />
      )}
    </>
  );
}

function AmbiguityPrompt<Value>({ cause, ...choice }: ChoiceProps<Value> & { cause: string }): ReactNode {
  return (
    <Card>
      <Text kind="strong">{choice.label}</Text>
      <Text kind="small" tone="quiet">
        {cause}
      </Text>
      <ChipChoice {...choice} />
    </Card>
  );
}
