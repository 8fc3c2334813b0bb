import type { Minor } from '../money/exact';
import type { Project } from '../records/project';
import type { Instant, PlainDate, Span } from '../time/calendar';

/** The first of a dated list also covers all earlier time. */
function inForce<Dated extends { from: Instant | PlainDate }>(
  list: readonly Dated[],
  at: Dated['from'],
): Dated | undefined {
  return list.reduce((found, dated) => (dated.from <= at ? dated : found), list[0]);
}

export function hourlyRateAt({ hourlyRates }: Pick<Project, 'hourlyRates'>, instant: Instant): Minor {
  return inForce(hourlyRates, instant)?.rate ?? 0;
}

export function monthlyFeeOn({ monthlyFees }: Pick<Project, 'monthlyFees'>, date: PlainDate): Minor {
  return inForce(monthlyFees, date)?.fee ?? 0;
}

/** The stretch of time that each hourly rate covers. A project that is not hourly has none. */
export function rateBands({ billingModel, hourlyRates }: Project): (Span & { rate: Minor })[] {
  if (billingModel !== 'hourly') return [];
  return hourlyRates.map(({ from, rate }, index) => ({
    rate,
    start: index === 0 ? 0 : from,
    end: hourlyRates[index + 1]?.from ?? Number.MAX_SAFE_INTEGER,
  }));
}

/** A change holds from its date onwards, so it replaces any later one. */
export function withChange<Dated extends { from: Instant | PlainDate }>(
  list: readonly Dated[],
  change: Dated,
): Dated[] {
  return [...list.filter(({ from }) => from < change.from), change];
}
