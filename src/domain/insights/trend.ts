import { groupBy, sumOf } from '../collections';
import { scale, type Minor } from '../money/exact';
import type { DateRange } from '../time/calendar';
import type { Counted } from './incomeReport';
import { trendSteps, type TrendSteps } from './periods';

export interface Trend {
  unit: TrendSteps['unit'];
  steps: { prefix: string; net: Minor }[];
}

export function trendOf(counted: readonly Counted[], range: DateRange): Trend {
  const { unit, prefixes } = trendSteps(range);
  const length = prefixes[0]?.length;
  const byStep = groupBy(counted, ({ payment }) => payment.receivedOn.slice(0, length));
  return {
    unit,
    steps: prefixes.map((prefix) => ({ prefix, net: sumOf(byStep.get(prefix) ?? [], ({ net }) => net) })),
  };
}

/** In whole percent. Null when there was no income to take a share of. */
export function percentChange(before: Minor, now: Minor): number | null {
  return before > 0 ? scale(now - before, 100, before) : null;
}
