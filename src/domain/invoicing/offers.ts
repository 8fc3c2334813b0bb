import { hourlyRateAt } from '../billing/datedRates';
import { daysOf, type RetainerPeriod } from '../billing/retainer';
import { groupBy, sumOf } from '../collections';
import { valueOfTime, type Minor } from '../money/exact';
import type { InvoiceLine } from '../records/invoice';
import type { InvoiceChoices, Portion, TimeLayout } from '../records/invoiceChoices';
import type { Project } from '../records/project';
import type { Revision } from '../records/work';
import type { DateRange, Instant, PlainDate } from '../time/calendar';
import { portionOf } from './totals';

export interface UnbilledEntry {
  id: string;
  startedAt: Instant;
  date: PlainDate;
  seconds: number;
  task: string;
  note: string;
}

/** All of a project's work that no invoice holds. Entries are oldest first. */
export interface UnbilledWork {
  project: Project;
  entries: UnbilledEntry[];
  revisions: Revision[];
  periods: RetainerPeriod[];
  priceLeft: Minor;
}

/** The words for lines that the user did not write. They are fixed when the invoice is issued. */
export interface LineWording {
  days(range: DateRange): string;
  price(part: Portion | 'whole' | 'remainder'): string;
  period(range: DateRange): string;
  revision(requestedOn: PlainDate): string;
  describeRounding(workedSeconds: number, rounding: TimeLayout['rounding']): string;
}

/** A line that the builder offers, and the work that it would take. */
export type Offer = { key: string; line: InvoiceLine; days: DateRange | null } & (
  | { kind: 'time'; entries: UnbilledEntry[] }
  | { kind: 'revision'; revisionId: string }
  | { kind: 'period'; startsOn: PlainDate }
  | { kind: 'price' }
);

const roundedUpTo = (minutes: number) => (seconds: number) =>
  Math.ceil(seconds / (minutes * 60)) * minutes * 60;

const rounders: Record<TimeLayout['rounding'], (seconds: number) => number> = {
  exact: (seconds) => seconds,
  nearestMinute: (seconds) => Math.round(seconds / 60) * 60,
  up6: roundedUpTo(6),
  up15: roundedUpTo(15),
  up30: roundedUpTo(30),
};

const groupNames: Record<TimeLayout['grouping'], (entry: UnbilledEntry) => string> = {
  rate: () => '',
  task: ({ task }) => task,
  day: ({ date }) => date,
  entry: ({ id }) => id,
};

function createTimeOffers(
  { project, entries }: UnbilledWork,
  choices: InvoiceChoices,
  wording: LineWording,
): Offer[] {
  const { grouping, rounding, from, to } = choices;
  const inRange = entries.filter(({ date }) => date >= (from ?? date) && date <= (to ?? date));
  const groups = groupBy(
    inRange,
    (entry) => `${grouping} ${hourlyRateAt(project, entry.startedAt)} ${groupNames[grouping](entry)}`,
  );
  return [...groups].flatMap(([key, group]): Offer[] => {
    const [first] = group;
    if (!first) return [];
    const days = { first: first.date, last: (group.at(-1) ?? first).date };
    const unitPrice = hourlyRateAt(project, first.startedAt);
    const workedSeconds = sumOf(group, (entry) => entry.seconds);
    const seconds = rounders[rounding](workedSeconds);
    const roundingNote =
      seconds === workedSeconds ? '' : ` · ${wording.describeRounding(workedSeconds, rounding)}`;
    const named = {
      rate: [],
      task: [first.task],
      day: group.map(({ task }) => task),
      entry: [first.task, first.note],
    }[grouping];
    const label = [...new Set(named)].filter(Boolean).join(grouping === 'day' ? ', ' : ': ') || project.name;
    const amount = valueOfTime(seconds, unitPrice);
    return [
      {
        kind: 'time',
        key,
        days,
        entries: group,
        line: { kind: 'time', label, detail: wording.days(days) + roundingNote, seconds, unitPrice, amount },
      },
    ];
  });
}

function single(label: string, detail: string, amount: Minor): InvoiceLine {
  return { kind: 'item', label, detail, quantity: '1', unitPrice: amount, amount };
}

function priceOffers(
  { project, priceLeft }: UnbilledWork,
  slice: Portion | null,
  wording: LineWording,
): Offer[] {
  if (priceLeft === 0) return [];
  const asked = slice ? portionOf(project.price ?? 0, slice) : priceLeft;
  // Two halves of an odd price both round up, and the second gives that minor unit back.
  const amount = slice?.kind === 'percent' && asked === priceLeft + 1 ? priceLeft : asked;
  const part = amount === project.price ? 'whole' : (slice ?? 'remainder');
  return [
    { kind: 'price', key: 'price', days: null, line: single(project.name, wording.price(part), amount) },
  ];
}

export function offersFor(work: UnbilledWork, choices: InvoiceChoices, wording: LineWording): Offer[] {
  const periods = work.periods.map((period): Offer => {
    const { startsOn, fee } = period;
    const days = daysOf(period);
    return {
      kind: 'period',
      key: `period ${startsOn}`,
      startsOn,
      days,
      line: single(work.project.name, wording.period(days), fee),
    };
  });
  const revisions = work.revisions.map(({ id, title, requestedOn, extraCharge }): Offer => ({
    kind: 'revision',
    key: `revision ${id}`,
    revisionId: id,
    days: { first: requestedOn, last: requestedOn },
    line: single(title, wording.revision(requestedOn), extraCharge),
  }));
  return [
    ...priceOffers(work, choices.slice, wording),
    ...createTimeOffers(work, choices, wording),
    ...periods,
    ...revisions,
  ];
}
