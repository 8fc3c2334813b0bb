import type { Minor } from '../money/exact';
import type { Project } from '../records/project';
import { addDays, type DateRange, type PlainDate } from '../time/calendar';
import { padToTwoDigits } from '../time/padToTwoDigits';
import { monthlyFeeOn } from './datedRates';
import { isSettledElsewhere } from './settledElsewhere';

export interface RetainerPeriod {
  startsOn: PlainDate;
  nextStartsOn: PlainDate;
  fee: Minor;
}

type Schedule = Pick<Project, 'startDate' | 'billingDay'>;

export function billingDayOf({ startDate, billingDay }: Schedule): number {
  return billingDay ?? Math.min(28, Number(startDate.slice(8)));
}

/** Every month has a billing day, so this needs no calendar, which would be slow over years of periods. */
function billingDateAfter(date: PlainDate, day: number): PlainDate {
  const month = Number(date.slice(5, 7)) + (Number(date.slice(8)) < day ? 0 : 1);
  const year = Number(date.slice(0, 4)) + (month > 12 ? 1 : 0);
  return `${year}-${padToTwoDigits(month > 12 ? 1 : month)}-${padToTwoDigits(day)}`;
}

/** A first period of a single day joins the next. */
function nextPeriodStart(schedule: Schedule, startsOn: PlainDate): PlainDate {
  return billingDateAfter(
    startsOn === schedule.startDate ? addDays(startsOn, 1) : startsOn,
    billingDayOf(schedule),
  );
}

/** The start dates of the first `count` periods after `settledThrough`. */
export function getFirstBillingDates(
  schedule: Schedule,
  settledThrough: PlainDate | null,
  count: number,
): PlainDate[] {
  const dates: PlainDate[] = [];
  for (let date = schedule.startDate; dates.length < count; date = nextPeriodStart(schedule, date)) {
    if (!isSettledElsewhere(date, settledThrough)) dates.push(date);
  }
  return dates;
}

function isActiveOn({ statusChanges }: Project, date: PlainDate): boolean {
  return statusChanges.reduce((active, { on, status }) => (on <= date ? status === 'active' : active), true);
}

/** The periods that have started by today, without those that started while the project was not active. */
export function billablePeriods(project: Project, today: PlainDate): RetainerPeriod[] {
  if (project.billingModel !== 'retainer') return [];
  const lastChange = project.statusChanges.at(-1);
  const until = lastChange && lastChange.status !== 'active' && lastChange.on < today ? lastChange.on : today;
  const periods: RetainerPeriod[] = [];
  for (let startsOn = project.startDate; startsOn <= until;) {
    const nextStartsOn = nextPeriodStart(project, startsOn);
    if (isActiveOn(project, startsOn) && !isSettledElsewhere(startsOn, project.settledThrough))
      periods.push({ startsOn, nextStartsOn, fee: monthlyFeeOn(project, startsOn) });
    startsOn = nextStartsOn;
  }
  return periods;
}

export function daysOf({ startsOn, nextStartsOn }: RetainerPeriod): DateRange {
  return { first: startsOn, last: addDays(nextStartsOn, -1) };
}
