import type { WidgetFacts, WidgetFigures } from '../../src/domain/time/widget';
import { at } from './records';

export interface WidgetCase {
  name: string;
  facts: WidgetFacts;
  now: number;
  zone: string;
  expected: Partial<WidgetFigures>;
}

const H = 3600;
const eightDaily = Array<number>(7).fill(8 * H);

/** Each stretch of work is a start and an end in UTC. One with no end is running. */
function facts(stretches: [string, string?][], goalSeconds = eightDaily): WidgetFacts {
  const work = stretches.map(([start, end]) => ({ startedAt: at(start), endedAt: end ? at(end) : null }));
  const latest = work.filter(({ endedAt }) => endedAt === null).at(-1);
  return {
    activeProject: latest ? 'Booking API' : null,
    startedAt: latest?.startedAt ?? null,
    goalSeconds,
    work,
  };
}

const aCase = (
  name: string,
  given: WidgetFacts,
  now: string,
  zone: string,
  expected: WidgetCase['expected'],
) => ({ name, facts: given, now: at(now), zone, expected });

/** Run against both the TypeScript and the Kotlin. 7 January 2027 is a Thursday. */
export const widgetCases: WidgetCase[] = [
  aCase('with nothing stored', facts([], []), '2027-01-07T15:00', 'UTC', {
    elapsedSeconds: 0,
    otherTimers: 0,
    todaySeconds: 0,
    goalPct: null,
  }),
  aCase(
    'parallel timers each count',
    facts([['2027-01-07T09:00'], ['2027-01-07T10:00']]),
    '2027-01-07T12:00',
    'UTC',
    { elapsedSeconds: 2 * H, otherTimers: 1, todaySeconds: 5 * H, goalPct: 63 },
  ),
  aCase(
    'after midnight, with the next day’s goal',
    facts(
      [['2027-01-07T09:00', '2027-01-07T17:00'], ['2027-01-07T22:00']],
      [8, 8, 8, 8, 4, 0, 0].map((hours) => hours * H),
    ),
    '2027-01-08T02:00',
    'UTC',
    { elapsedSeconds: 4 * H, todaySeconds: 2 * H, goalSeconds: 4 * H, goalPct: 50 },
  ),
  aCase(
    'Sunday off has no percentage',
    facts([['2027-01-10T09:00', '2027-01-10T10:00']], [H, H, H, H, H, H, 0]),
    '2027-01-10T12:00',
    'UTC',
    { todaySeconds: H, goalPct: null },
  ),
  aCase('a day of 25 hours', facts([['2025-10-25T20:00']]), '2025-10-26T22:59:59', 'Europe/Berlin', {
    todaySeconds: 25 * H - 1,
    goalPct: 312,
  }),
  aCase(
    'a day whose midnight is skipped',
    facts([['2026-09-06T02:00']]),
    '2026-09-06T06:00',
    'America/Santiago',
    { todaySeconds: 2 * H },
  ),
  aCase(
    'flying west brings yesterday back',
    facts([['2027-01-06T20:00', '2027-01-06T23:00']]),
    '2027-01-07T03:00',
    'America/Los_Angeles',
    { todaySeconds: 3 * H },
  ),
  aCase(
    'flying east cuts an entry at the new midnight',
    facts([['2027-01-07T17:00', '2027-01-07T19:00']]),
    '2027-01-07T20:00',
    'Asia/Colombo',
    { todaySeconds: H / 2 },
  ),
  aCase('a clock set back before the start', facts([['2027-01-07T15:00']]), '2027-01-07T14:00', 'UTC', {
    elapsedSeconds: 0,
    todaySeconds: 0,
    goalPct: 0,
  }),
  aCase('a second short of the goal', facts([['2027-01-07T08:00']]), '2027-01-07T15:59:59', 'UTC', {
    goalPct: 99,
  }),
];
