import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { ALL_TIME } from '../../data/csv/exportCsv';
import { dateAt, type DateRange, type PlainDate } from '../../domain/time/calendar';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { Columns } from '../../ui/layout';
import { DateBox, ListBox } from './pickBoxes';

const periods = {
  thisMonth: ['month', 0],
  lastMonth: ['month', 1],
  thisQuarter: ['quarter', 0],
  lastQuarter: ['quarter', 1],
  thisYear: ['year', 0],
  lastYear: ['year', 1],
} as const;

type Period = keyof typeof periods | 'allTime';

const periodNames = ['allTime', ...Object.keys(periods)] as Period[];

function rangeOf(period: Period, today: PlainDate): DateRange {
  if (period === 'allTime') return ALL_TIME;
  const [unit, ago] = periods[period];
  const day = DateTime.fromISO(today, { zone: 'utc' }).minus({ [unit]: ago });
  return { first: dateAt(+day.startOf(unit), 'utc'), last: dateAt(+day.endOf(unit), 'utc') };
}

interface Props {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function PeriodChoice({ range: { first, last }, onChange }: Props): ReactNode {
  const { today } = useDevice();
  const chosen = periodNames.find((period) => {
    const range = rangeOf(period, today);
    return range.first === first && range.last === last;
  });
  return (
    <>
      <ListBox
        label={t('csv.export.period')}
        options={periodNames.map((value) => ({ value, label: t(`csv.export.periods.${value}`) }))}
        value={chosen}
        otherwise={t('csv.export.periods.custom')}
        onChange={(period) => period && onChange(rangeOf(period, today))}
      />
      <Columns>
        <DateBox
          label={t('csv.export.from')}
          value={first === ALL_TIME.first ? null : first}
          otherwise={t('csv.export.anyDate')}
          onChange={(date) => onChange({ first: date ?? ALL_TIME.first, last })}
        />
        <DateBox
          label={t('csv.export.to')}
          value={last === ALL_TIME.last ? null : last}
          otherwise={t('csv.export.anyDate')}
          error={last < first ? t('csv.export.backwards') : undefined}
          onChange={(date) => onChange({ first, last: date ?? ALL_TIME.last })}
        />
      </Columns>
    </>
  );
}
