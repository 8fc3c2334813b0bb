import { booksWith } from '../../../test/support/books';
import { collectPlanSteps } from '../../../test/support/queryPlans';
import { aClient, aProject, at } from '../../../test/support/records';
import { readPartialLedger } from '../billing/ledgers';
import { readInvoiceSource } from '../invoices/source';
import { readProjectHeading } from '../projects/heading';
import { readOverview } from '../projects/overview';
import { readProjectList } from '../projects/projectList';
import { readTimedTasks } from '../projects/tasks';
import { readDays } from '../time/days';
import { readEntryStart } from '../time/entryStart';
import { readGlance } from '../time/glance';
import { readProjectEntries } from '../time/listedEntries';
import { readTimerOf } from '../time/timers';
import type { Reader } from './reader';

const TODAY = '2027-01-07';
const NOW = at('2027-01-07T15:00');

/** The partial index `entries_running` has one row per running timer, so scanning it is cheap. */
const FULL_SCAN_PATTERN = /^SCAN (entries|payments|allocations)(?!.*entries_running)/;

type Read = (reader: Reader) => Promise<unknown>;

async function findFullScans(read: Read) {
  const books = await booksWith({ clients: [aClient()], projects: [aProject()] });
  const planSteps = await collectPlanSteps(books, read);
  return planSteps.filter((step) => FULL_SCAN_PATTERN.test(step));
}

test.each<[string, Read]>([
  ['readDays', (reader) => readDays(reader, { first: TODAY, last: TODAY }, 'UTC')],
  ['readGlance', (reader) => readGlance(reader, NOW)],
  ['readTimerOf', (reader) => readTimerOf(reader, 'project')],
  ['readEntryStart', (reader) => readEntryStart(reader, {}, NOW, 'UTC')],
  ['readPartialLedger', (reader) => readPartialLedger(reader, aProject(), 'new-payment', null)],
  ['readProjectList', (reader) => readProjectList(reader, TODAY)],
  ['readProjectHeading', (reader) => readProjectHeading(reader, 'project')],
  ['readOverview', (reader) => readOverview(reader, 'project', TODAY)],
  ['readProjectEntries', (reader) => readProjectEntries(reader, 'project', 50)],
  ['readTimedTasks', (reader) => readTimedTasks(reader, 'project')],
  ['readInvoiceSource', (reader) => readInvoiceSource(reader, 'project', TODAY, 'UTC')],
])('%s does no full scan of a large table', async (_name, read) => {
  expect(await findFullScans(read)).toEqual([]);
});

test('a filter on an unindexed column is reported as a full scan', async () => {
  expect(await findFullScans((reader) => reader.list('entries', `where note = ''`))).toEqual([
    'SCAN entries',
  ]);
});
