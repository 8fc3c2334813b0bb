import fc from 'fast-check';
import { DateTime } from 'luxon';
import { at, HOUR } from '../../../test/support/records';
import { sumOf } from '../collections';
import { spanOfDay, weekOf } from './calendar';
import { exactDuration, parseDuration } from './durations';
import { spanProblem, splitLongSpan } from './entries';
import { goalPercent, secondsByTheClock, trackedSeconds } from './goal';
import { parseTimeOfDay } from './timeOfDay';

const worked = (from: string, to: string, zone = 'UTC') => ({
  startedAt: DateTime.fromISO(from, { zone }).toMillis(),
  endedAt: DateTime.fromISO(to, { zone }).toMillis(),
});

test.each(['2:30', '2.5', '2,5', '2h30', '150m', '2 h 30 min', '2.5H', '02:30:00'])(
  '%s is two and a half hours',
  (typed) => {
    expect(parseDuration(typed)).toBe(9000);
  },
);

test.each(['', 'soon', '2:75', '-1', '2 30', '1e3'])('"%s" is no duration', (typed) => {
  expect(parseDuration(typed)).toBeNull();
});

test('a printed duration reads back as itself', () => {
  fc.assert(fc.property(fc.nat(1e7), (seconds) => parseDuration(exactDuration(seconds)) === seconds));
});

test.each([
  ['9:30', { hour: 9, minute: 30 }],
  ['930', { hour: 9, minute: 30 }],
  ['9.30 PM', { hour: 21, minute: 30 }],
  ['12 am', { hour: 0, minute: 0 }],
  ['12:05pm', { hour: 12, minute: 5 }],
  ['24:00', null],
  ['13 pm', null],
])('the time of day "%s"', (typed, time) => {
  expect(parseTimeOfDay(typed)).toEqual(time);
});

test('work past midnight counts on both days', () => {
  const work = [worked('2027-01-04T22:00', '2027-01-05T02:00')];
  expect(['2027-01-04', '2027-01-05'].map((day) => trackedSeconds(work, spanOfDay(day, 'UTC'), 0))).toEqual([
    7200, 7200,
  ]);
});

test('days follow the clock changes', () => {
  const { start, end } = spanOfDay('2025-10-26', 'Europe/Berlin');
  expect(end - start).toBe(25 * HOUR);
  const work = [worked('2024-03-31T00:30', '2024-03-31T02:30', 'Europe/London')];
  expect(trackedSeconds(work, spanOfDay('2024-03-31', 'Europe/London'), 0)).toBe(3600);
});

test('a week starts on the chosen day', () => {
  expect(weekOf('2027-01-01', 1)).toEqual({ first: '2026-12-28', last: '2027-01-03' });
  expect(weekOf('2027-01-03', 7)).toEqual({ first: '2027-01-03', last: '2027-01-09' });
});

test('parallel timers each count, but the clock counts them once', () => {
  const work = [
    worked('2027-01-07T09:00', '2027-01-07T11:00'),
    { startedAt: at('2027-01-07T10:00'), endedAt: null },
  ];
  const during = [work, spanOfDay('2027-01-07', 'UTC'), at('2027-01-07T12:00')] as const;
  expect([trackedSeconds(...during), secondsByTheClock(...during)]).toEqual([4 * 3600, 3 * 3600]);
});

test('the goal reads 100% only when it is met, and nothing on a day off', () => {
  expect([19_800, 28_799, 28_800, 43_200].map((tracked) => goalPercent(tracked, 28_800))).toEqual([
    69, 99, 100, 150,
  ]);
  expect(goalPercent(3600, 0)).toBeNull();
});

test('an entry lasts more than nothing and at most 24 hours', () => {
  const problems = [-1000, 0, 24 * HOUR, 24 * HOUR + 1000].map((end) => spanProblem({ start: 0, end }));
  expect(problems).toEqual(['endNotAfterStart', 'endNotAfterStart', null, 'longerThanADay']);
});

test('a long span splits into valid entries with no time lost', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500 * HOUR }), (length) => {
      const parts = splitLongSpan({ start: 5000, end: 5000 + length });
      expect(parts.filter(spanProblem)).toEqual([]);
      expect(sumOf(parts, ({ start, end }) => end - start)).toBe(length);
    }),
  );
});
