import { useContext, useState } from 'react';
import { adjacentPeriod, periodAround } from '../../domain/insights/periods';
import type { DateRange, PlainDate } from '../../domain/time/calendar';
import type { Format } from '../../i18n/format';
import { FirstWeekdayContext } from '../../ui/DatePicker';
import { useDevice } from '../../ui/Device';

export const periodKinds = ['week', 'month', 'year', 'custom'] as const;
type PeriodKind = (typeof periodKinds)[number];

export interface Period {
  kind: PeriodKind;
  range: DateRange;
  setKind(kind: PeriodKind): void;
  setCustom(range: DateRange): void;
  move(step: -1 | 1): void;
}

/** This month at first. A custom range starts as this quarter, and is kept while other periods are shown. */
export function usePeriod(): Period {
  const { today } = useDevice();
  const firstWeekday = useContext(FirstWeekdayContext);
  const [kind, setKind] = useState<PeriodKind>('month');
  // Null follows today, so an app left open moves into the new month by itself.
  const [day, setDay] = useState<PlainDate | null>(null);
  const [custom, setCustom] = useState(() => periodAround(today, 'quarter', firstWeekday));
  const range = kind === 'custom' ? custom : periodAround(day ?? today, kind, firstWeekday);

  function move(step: -1 | 1): void {
    const next = adjacentPeriod(range, step);
    if (kind === 'custom') setCustom(next);
    else setDay(next.last < today ? next.last : next.first > today ? next.first : null);
  }
  return { kind, range, setKind, setCustom, move };
}

/** A calendar month or year by its name, and any other period by its dates. */
export function periodName(range: DateRange, format: Format): string {
  const isWhole = (unit: 'month' | 'year'): boolean => {
    const { first, last } = periodAround(range.first, unit, 1);
    return first === range.first && last === range.last;
  };
  if (isWhole('month')) return format.date(range.first, 'monthAndYear');
  return isWhole('year') ? range.first.slice(0, 4) : format.dateRange(range);
}
