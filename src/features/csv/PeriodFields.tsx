import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ALL_TIME } from '../../data/csv/exportCsv';
import { adjacentPeriod, periodAround } from '../../domain/insights/periods';
import type { DateRange, PlainDate } from '../../domain/time/calendar';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { DateField } from '../../ui/form/dateFields';
import { PickerField } from '../../ui/form/pickedFields';
import { Columns } from '../../ui/layout';

const calendarPresets = {
  thisMonth: { unit: 'month', isPrevious: false },
  lastMonth: { unit: 'month', isPrevious: true },
  thisQuarter: { unit: 'quarter', isPrevious: false },
  lastQuarter: { unit: 'quarter', isPrevious: true },
  thisYear: { unit: 'year', isPrevious: false },
  lastYear: { unit: 'year', isPrevious: true },
} as const;

type Preset = keyof typeof calendarPresets | 'allTime';

const presets = ['allTime', ...Object.keys(calendarPresets)] as Preset[];

function getPresetRange(preset: Preset, today: PlainDate): DateRange {
  if (preset === 'allTime') return ALL_TIME;
  const { unit, isPrevious } = calendarPresets[preset];
  const current = periodAround(today, unit, 1);
  return isPrevious ? adjacentPeriod(current, -1) : current;
}

interface Props {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function PeriodFields({ range: { first, last }, onChange }: Props): ReactNode {
  const { today } = useDevice();
  const matchingPreset = presets.find((preset) => {
    const presetRange = getPresetRange(preset, today);
    return presetRange.first === first && presetRange.last === last;
  });
  const { control } = useForm({ values: { period: matchingPreset ?? ('custom' as const), first, last } });

  function selectPeriod(period: Preset | 'custom' | null): void {
    if (period && period !== 'custom') onChange(getPresetRange(period, today));
    else if (matchingPreset === 'allTime')
      onChange({ first: getPresetRange('thisYear', today).first, last: today });
  }

  return (
    <>
      <PickerField
        control={control}
        name="period"
        label={t('csv.export.period')}
        options={[...presets, 'custom' as const].map((value) => ({
          value,
          label: t(`csv.export.periods.${value}`),
        }))}
        onEdit={selectPeriod}
      />
      {matchingPreset !== 'allTime' && (
        <Columns>
          <DateField
            required
            control={control}
            name="first"
            label={t('csv.export.from')}
            onEdit={(date) => date && onChange({ first: date, last: date > last ? date : last })}
          />
          <DateField
            required
            control={control}
            name="last"
            label={t('csv.export.to')}
            onEdit={(date) => date && onChange({ first: date < first ? date : first, last: date })}
          />
        </Columns>
      )}
    </>
  );
}
