import { getFirstBillingDates } from './retainer';

test.each([
  { settledThrough: null, expectedDates: ['2026-01-04', '2026-02-04'] },
  { settledThrough: '2026-11-04', expectedDates: ['2026-12-04', '2027-01-04'] },
])('the first billing dates follow settledThrough $settledThrough', ({ settledThrough, expectedDates }) => {
  expect(getFirstBillingDates({ startDate: '2026-01-04', billingDay: null }, settledThrough, 2)).toEqual(
    expectedDates,
  );
});
