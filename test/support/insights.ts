import { readInsights } from '../../src/data/insights/insights';
import { bundledRates } from '../../src/data/rates/bundledRates';
import { loadReferenceRates } from '../../src/data/rates/loadReferenceRates';
import type { Reader } from '../../src/data/store/reader';
import { groupNamer, groupsOf, projectShares, type Grouping } from '../../src/domain/insights/groups';
import type { DateRange } from '../../src/domain/time/calendar';
import { booksWith, testLocale, type Records } from './books';
import { aClient, anEntry, aPayment, aProject, at } from './records';

export async function booksWithRates(records: Records) {
  const books = await booksWith(records);
  await loadReferenceRates(books, bundledRates, ['GBP', 'BRL', 'JPY']);
  return books;
}

/** What Insights shows for a period at 15:00 UTC on 7 January 2027. */
export async function insightsOf(reader: Reader, range: DateRange, device: Partial<typeof testLocale> = {}) {
  const insights = await readInsights(reader, range, '2027-01-07', { ...testLocale, ...device });
  const shares = projectShares(insights, at('2027-01-07T15:00'));
  return {
    ...insights,
    by: (grouping: Grouping) => groupsOf(shares, groupNamer(grouping, insights.projects)),
  };
}

export const aPlatform = (name: string) => ({ id: name, name, defaultCommissionPct: '0', removed: false });

/** In January 2027, Upwork nets 450.00 USD in 10 hours and Fiverr 160.00 in 8. */
export const twoPlatforms = {
  clients: [aClient()],
  platforms: [aPlatform('Upwork'), aPlatform('Fiverr')],
  projects: [
    aProject({ platformId: 'Upwork' }),
    aProject({ id: 'robot', name: 'Robot character', color: 1, platformId: 'Fiverr' }),
  ],
  payments: [
    aPayment({ amount: 50_000, commission: 5000, receivedOn: '2027-01-04' }),
    aPayment({ projectId: 'robot', amount: 20_000, commission: 4000 }),
  ],
  entries: [
    anEntry({ startedAt: at('2027-01-04T08:00'), endedAt: at('2027-01-04T18:00') }),
    anEntry({
      projectId: 'robot',
      startedAt: at('2027-01-05T08:00'),
      endedAt: at('2027-01-05T16:00'),
      billable: false,
    }),
  ],
};
