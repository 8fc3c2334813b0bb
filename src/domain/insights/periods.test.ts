import fc from 'fast-check';
import { addDays } from '../time/calendar';
import { adjacentPeriod, comparedPeriod, monthsFrom, periodAround, trendSteps } from './periods';

const range = (text: string) => ({ first: text.slice(0, 10), last: text.slice(-10) });

test('periods follow the calendar and the first day of the week', () => {
  expect(periodAround('2027-01-01', 'week', 1)).toEqual(range('2026-12-28 2027-01-03'));
  expect(periodAround('2027-01-01', 'week', 7)).toEqual(range('2026-12-27 2027-01-02'));
  expect(periodAround('2024-02-10', 'month', 1)).toEqual(range('2024-02-01 2024-02-29'));
  expect(monthsFrom('2026-04-06', 12)).toEqual(range('2026-04-06 2027-04-05'));
});

test.each([
  ['a week', '2027-01-04 2027-01-10', '2026-12-28 2027-01-03'],
  ['a month', '2026-03-01 2026-03-31', '2026-02-01 2026-02-28'],
  ['a quarter', '2026-04-01 2026-06-30', '2026-01-01 2026-03-31'],
  ['a tax year', '2024-04-06 2025-04-05', '2023-04-06 2024-04-05'],
  ['ten days', '2026-03-01 2026-03-10', '2026-02-19 2026-02-28'],
])('the period before %s is of the same kind', (_, period, before) => {
  expect(adjacentPeriod(range(period), -1)).toEqual(range(before));
  expect(adjacentPeriod(range(before), 1)).toEqual(range(period));
});

test('adjacent periods leave no gap and never overlap', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(400), (offset, length) => {
      const first = addDays('2023-01-01', offset);
      const period = { first, last: addDays(first, length) };
      expect(adjacentPeriod(period, -1).last).toBe(addDays(first, -1));
      expect(adjacentPeriod(period, 1).first).toBe(addDays(period.last, 1));
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['2027-01-01 2027-01-31', '2027-01-07', '2026-12-01 2026-12-07'],
  ['2026-03-01 2026-03-31', '2026-03-30', '2026-02-01 2026-02-28'],
  ['2026-02-01 2026-02-28', '2026-02-28', '2026-01-01 2026-01-31'],
  ['2024-01-01 2024-12-31', '2024-03-01', '2023-01-01 2023-03-01'],
  ['2027-01-04 2027-01-10', '2027-01-07', '2026-12-28 2026-12-31'],
  ['2026-11-01 2026-11-30', '2027-01-07', '2026-10-01 2026-10-31'],
])('%s, seen on %s, is compared with %s', (period, today, compared) => {
  expect(comparedPeriod(range(period), today)).toEqual(range(compared));
});

test('a trend takes longer steps over a longer period', () => {
  expect(trendSteps(range('2026-02-27 2026-03-01')).prefixes).toEqual([
    '2026-02-27',
    '2026-02-28',
    '2026-03-01',
  ]);
  expect(trendSteps(range('2025-11-15 2026-02-14')).prefixes).toEqual([
    '2025-11',
    '2025-12',
    '2026-01',
    '2026-02',
  ]);
  expect(trendSteps(range('2023-06-01 2026-12-31')).prefixes).toEqual(['2023', '2024', '2025', '2026']);
});
