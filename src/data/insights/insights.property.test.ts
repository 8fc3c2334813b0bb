import fc from 'fast-check';
import { aPlatform, booksWithRates, insightsOf } from '../../../test/support/insights';
import { aClient, anEntry, aPayment, aProject, at } from '../../../test/support/records';
import { sumOf } from '../../domain/collections';
import { groupings } from '../../domain/insights/groups';
import { monthsFrom } from '../../domain/insights/periods';
import { trendOf } from '../../domain/insights/trend';
import { paymentKinds } from '../../domain/records/payment';
import { addDays, DAY_MS } from '../../domain/time/calendar';
import { trackedSeconds } from '../../domain/time/goal';
import { bundledRates } from '../rates/bundledRates';
import { loadReferenceRates } from '../rates/loadReferenceRates';
import { saveSettings } from '../settings';
import type { Books } from '../store/books';
import { readGroupPayments } from './groupPayments';

const YEAR = { first: '2025-01-01', last: '2025-12-31' };

// The rupee has a rate from July, and the dinar never has one.
const currency = fc.constantFrom('USD', 'EUR', 'GBP', 'BRL', 'JPY', 'LKR', 'TND');
const projectId = fc.constantFrom('a', 'b', 'c', 'd');
const upTo = (max: number) => fc.noBias(fc.nat(max));

const payment = fc
  .record({
    projectId,
    currency,
    kind: fc.constantFrom(...paymentKinds),
    receivedOn: upTo(400).map((day) => addDays('2024-12-15', day)),
    commission: fc.nat(50_000),
    tax: fc.nat(50_000),
    net: fc.integer({ min: 1, max: 1e9 }),
    rateCurrency: fc.option(currency, { freq: 2 }),
  })
  .map(({ net, ...fields }) =>
    aPayment({
      ...fields,
      amount: net + fields.commission + fields.tax,
      rateToReporting: fields.rateCurrency && '1.2345',
    }),
  );

// Within two days of a month's first midnight, where an entry can be cut.
const entry = fc
  .tuple(projectId, upTo(12), upTo(4 * 86_400), upTo(86_399))
  .map(([id, month, second, length]) => {
    const startedAt = Date.UTC(2025, month) - 2 * DAY_MS + second * 1000;
    return anEntry({ projectId: id, startedAt, endedAt: startedAt + (length + 1) * 1000 });
  });

const history = fc.record({
  payments: fc.array(payment, { minLength: 10, maxLength: 30 }),
  entries: fc.array(entry, { minLength: 10, maxLength: 30 }),
  reportingCurrency: currency,
  zone: fc.constantFrom('UTC', 'Europe/Berlin', 'Asia/Colombo', 'America/Los_Angeles'),
});
type History = typeof history extends fc.Arbitrary<infer Value> ? Value : never;

let books: Books;
beforeAll(async () => {
  books = await booksWithRates({
    clients: [aClient(), aClient({ id: 'other', name: 'Oak and Ash' })],
    platforms: [aPlatform('Upwork')],
    projects: [
      aProject({ id: 'a', platformId: 'Upwork', workSource: 'Search' }),
      aProject({ id: 'b', parentId: 'a' }),
      aProject({ id: 'c', clientId: 'other', platformId: 'Upwork', workSource: 'Referral' }),
      aProject({ id: 'd', clientId: 'other', workSource: 'search' }),
    ],
    manualRates: [{ id: 'rupee', base: 'USD', quote: 'LKR', rate: '302.5', date: '2025-07-01' }],
  });
});

function forAnyHistory(check: (history: History) => Promise<void>) {
  const property = fc.asyncProperty(history, async (made) => {
    await books.write((transaction) => {
      for (const table of ['payments', 'entries'] as const) {
        transaction.removeAll(table, '');
        transaction.insertAll(table, made[table]);
      }
    });
    await saveSettings(books, { reportingCurrency: made.reportingCurrency });
    await check(made);
  });
  return fc.assert(property, { numRuns: 40 });
}

test('every grouping has the same net and the same hours', () =>
  forAnyHistory(async ({ entries, zone }) => {
    const { income, span, by } = await insightsOf(books, YEAR, { zone });
    for (const grouping of groupings) {
      expect(sumOf(by(grouping), ({ net }) => net)).toBe(income.total.net);
      expect(sumOf(by(grouping), ({ seconds }) => seconds)).toBe(
        trackedSeconds(entries, span, at('2027-01-07T15:00')),
      );
    }
  }));

test("a group's payments add up to its bar", () =>
  forAnyHistory(async () => {
    const { by } = await insightsOf(books, YEAR);
    for (const grouping of groupings) {
      for (const { key, net } of by(grouping)) {
        const rows = await readGroupPayments(books, YEAR, grouping, key);
        expect(sumOf(rows, ({ convertedNet }) => convertedNet ?? 0)).toBe(net);
      }
    }
  }));

test('twelve months add up to their year, and are its trend', () =>
  forAnyHistory(async ({ zone }) => {
    const year = await insightsOf(books, YEAR, { zone });
    const { steps } = trendOf(year.income.counted, YEAR);
    const months = await Promise.all(
      steps.map(({ prefix }) => insightsOf(books, monthsFrom(`${prefix}-01`, 1), { zone })),
    );
    const secondsIn = ({ by }: typeof year) => sumOf(by('client'), ({ seconds }) => seconds);

    expect(months).toHaveLength(12);
    expect(months.map(({ income }) => income.total.net)).toEqual(steps.map(({ net }) => net));
    expect(sumOf(months, secondsIn)).toBe(secondsIn(year));
    for (const figure of ['gross', 'commission', 'tax', 'net'] as const) {
      expect(sumOf(months, ({ income }) => income.total[figure])).toBe(year.income.total[figure]);
    }
  }));

test('changing the reporting currency and back changes nothing', () =>
  forAnyHistory(async ({ reportingCurrency }) => {
    const seen = async () => [(await insightsOf(books, YEAR)).income, await books.list('payments')];
    const before = await seen();
    await saveSettings(books, { reportingCurrency: 'CHF' });
    await loadReferenceRates(books, bundledRates);
    await seen();
    await saveSettings(books, { reportingCurrency });
    expect(await seen()).toEqual(before);
  }));

test('the total beside the headline is the one that reporting in that currency gives', () =>
  forAnyHistory(async () => {
    await books.write((transaction) => transaction.removeAll('payments', `where currency in ('LKR', 'TND')`));
    await saveSettings(books, { reportingCurrency: 'BRL' });
    const { equivalents } = (await insightsOf(books, YEAR, { currency: 'JPY' })).income;
    expect(equivalents).toHaveLength(4);
    for (const { currency: reportingCurrency, amount } of equivalents) {
      await saveSettings(books, { reportingCurrency });
      expect((await insightsOf(books, YEAR)).income.total.net).toBe(amount);
    }
  }));
