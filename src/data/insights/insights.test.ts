import type { Records } from '../../../test/support/books';
import { booksWithRates, insightsOf, twoPlatforms } from '../../../test/support/insights';
import { collectPlanSteps } from '../../../test/support/queryPlans';
import { aClient, anEntry, aPayment, aProject, at } from '../../../test/support/records';
import { readConvertedPayments } from './convertedPayments';

const JANUARY = { first: '2027-01-01', last: '2027-01-31' };
const MARCH = { first: '2026-03-01', last: '2026-03-31' };

const oneProject = (records: Records) =>
  booksWithRates({ clients: [aClient()], projects: [aProject()], ...records });
const worked = (from: string, to: string | null, fields = {}) =>
  anEntry({ startedAt: at(from), endedAt: to === null ? null : at(to), ...fields });

describe('income', () => {
  test('counts tips and refunds, and leaves out tax, commission and write-offs', async () => {
    const payments = [
      aPayment({ amount: 119_000, tax: 19_000, commission: 10_000 }),
      aPayment({ kind: 'tip', amount: 3000, commission: 300 }),
      aPayment({ kind: 'refund', amount: 11_900, tax: 1900, commission: 1000 }),
      aPayment({ kind: 'writeOff', amount: 50_000 }),
    ];
    const { income } = await insightsOf(await oneProject({ payments }), JANUARY);
    expect(income.total).toEqual({ gross: 110_100, tax: 17_100, commission: 9300, net: 83_700 });
  });

  test("is also given in the device's and the major currencies, and as it was received", async () => {
    const books = await oneProject({ payments: [aPayment({ amount: 16_000, receivedOn: '2026-03-15' })] });
    const { income } = await insightsOf(books, MARCH, { currency: 'BRL' });
    expect(income.equivalents.slice(0, 2)).toEqual([
      { currency: 'BRL', amount: 83_893 },
      { currency: 'EUR', amount: 13_942 },
    ]);
    expect(income.received).toEqual([{ currency: 'USD', amount: 16_000 }]);
    expect(income.rateDates).toEqual({ first: '2026-03-13', last: '2026-03-13' });

    const inColombo = await insightsOf(books, MARCH, { currency: 'LKR' });
    expect(inColombo.income.unreachable).toEqual([{ from: 'USD', to: 'LKR', date: '2026-03-15' }]);
  });

  test("uses a payment's own rate for that rate's currency alone", async () => {
    const own = { currency: 'BRL', amount: 83_893, rateToReporting: '0.2', rateCurrency: 'USD' };
    const books = await oneProject({ payments: [aPayment({ ...own, receivedOn: '2026-03-15' })] });
    const { income } = await insightsOf(books, MARCH);
    expect(income.total.net).toBe(16_779);
    expect(income.equivalents[0]).toEqual({ currency: 'EUR', amount: 13_942 });
    expect(await readConvertedPayments(books, MARCH)).toMatchObject([
      { convertedNet: 16_779, rate: '0.2', rateDate: '2026-03-15' },
    ]);
  });

  test('leaves out payments with no rate, and names the day that a rate must cover', async () => {
    const rupees = (receivedOn: string) =>
      aPayment({ currency: 'LKR', amount: 5_000_000, settles: null, receivedOn });
    const payments = [aPayment(), rupees('2027-01-06'), rupees('2027-01-02'), rupees('2026-12-02')];
    const { income, compared, by } = await insightsOf(
      await oneProject({ payments, entries: [anEntry()] }),
      JANUARY,
    );
    expect(income.total.net).toBe(10_000);
    expect(income.leftOut).toMatchObject([
      { currency: 'LKR', amount: 10_000_000, count: 2, firstDate: '2027-01-02' },
    ]);
    expect(compared.net).toBeNull();
    expect(by('client')).toMatchObject([{ rateMissing: true, netPerHour: null }]);
  });

  test('is exact at the largest amount that can be typed', async () => {
    const payments = [aPayment({ amount: 9_999_999_999_900, commission: 1 })];
    expect((await insightsOf(await oneProject({ payments }), JANUARY)).income.total.net).toBe(
      9_999_999_999_899,
    );
  });

  test('of an unfinished month is compared with the same days of the month before', async () => {
    const payments = [aPayment({ receivedOn: '2026-12-07' }), aPayment({ receivedOn: '2026-12-08' })];
    expect((await insightsOf(await oneProject({ payments }), JANUARY)).compared.net).toBe(10_000);
  });
});

describe('groups', () => {
  test('give net per hour after commission and time that was not billable', async () => {
    const { by } = await insightsOf(await booksWithRates(twoPlatforms), JANUARY);
    expect(by('platform')).toMatchObject([
      { name: 'Upwork', net: 45_000, netPerHour: 4500 },
      { name: 'Fiverr', net: 16_000, netPerHour: 2000 },
    ]);
  });

  test('join spellings of a work source, and count a sub-project once, with its parent', async () => {
    const projects = [
      aProject({ id: 'a', name: 'Game', workSource: 'Referral' }),
      aProject({ id: 'b', parentId: 'a', workSource: 'referral ' }),
      aProject({ id: 'c', name: 'Audit' }),
    ];
    const payments = projects.map(({ id }) => aPayment({ projectId: id }));
    const { by } = await insightsOf(await oneProject({ projects, payments }), JANUARY);
    expect(by('workSource').map(({ name, net }) => `${name} ${net}`)).toEqual(['Referral 20000', ' 10000']);
    expect(by('project').map(({ name, net }) => `${name} ${net}`)).toEqual(['Game 20000', 'Audit 10000']);
  });

  test('count imported history as hours and income, but not in net per hour', async () => {
    const books = await oneProject({
      projects: [aProject({ settledThrough: '2027-01-03' })],
      payments: [
        aPayment({ amount: 90_000, receivedOn: '2027-01-03' }),
        aPayment({ receivedOn: '2027-01-04' }),
      ],
      entries: [
        worked('2026-12-31T23:00', '2027-01-01T01:00', { settled: true }),
        worked('2027-01-02T09:00', '2027-01-02T12:00', { settled: true }),
        worked('2027-01-04T09:00', '2027-01-04T11:00'),
      ],
    });
    expect((await insightsOf(books, JANUARY)).by('client')).toMatchObject([
      { net: 100_000, seconds: 6 * 3600, netPerHour: 5000 },
    ]);
  });

  test.each([
    { kind: 'importedWork', receivedOn: '2027-01-05' },
    { kind: 'partial', receivedOn: '2026-12-01' },
  ] as const)('exclude the refund of imported work from net per hour (kind $kind)', async (fields) => {
    const books = await oneProject({
      projects: [aProject({ settledThrough: '2027-01-03' })],
      payments: [
        aPayment({ id: 'original', ...fields }),
        aPayment({ kind: 'refund', refundOf: 'original', amount: 4000 }),
        aPayment(),
      ],
      entries: [worked('2027-01-04T09:00', '2027-01-04T11:00')],
    });
    expect((await insightsOf(books, JANUARY)).by('client')).toMatchObject([{ netPerHour: 5000 }]);
  });
});

describe('hours', () => {
  test("are cut at midnight in the device's zone", async () => {
    const entries = [
      worked('2025-10-25T20:00', '2025-10-26T20:00'),
      worked('2025-10-26T20:00', '2025-10-27T02:00'),
    ];
    const day = { first: '2025-10-26', last: '2025-10-26' };
    const { by } = await insightsOf(await oneProject({ entries }), day, { zone: 'Europe/Berlin' });
    expect(by('client')).toMatchObject([{ seconds: 25 * 3600, netPerHour: null }]);
  });

  test('include a running timer, however long ago it started', async () => {
    const books = await oneProject({ entries: [worked('2026-12-20T09:00', null)] });
    expect((await insightsOf(books, JANUARY)).by('client')).toMatchObject([
      { seconds: (6 * 24 + 15) * 3600 },
    ]);
    expect((await insightsOf(books, MARCH)).by('client')).toEqual([]);
  });
});

test('a period is read without a full scan of entries, payments or reference rates', async () => {
  const books = await booksWithRates(twoPlatforms);
  const steps = await collectPlanSteps(books, (reader) => insightsOf(reader, JANUARY));
  const scans = steps.filter((step) => /^SCAN (entries|payments|referenceRates)/.test(step));
  expect(new Set(scans)).toEqual(new Set(['SCAN entries USING INDEX entries_running']));
});
