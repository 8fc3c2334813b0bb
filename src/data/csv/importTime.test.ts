import { addRecords, booksWith, everythingIn } from '../../../test/support/books';
import { aClient, anEntry, aPayment, aProject, aTask, at } from '../../../test/support/records';
import { testServices } from '../../../test/support/services';
import { timeFiles } from '../../../test/support/timeFiles';
import { buildTimesheet, importText } from '../../../test/support/timeImports';
import { addDays } from '../../domain/time/calendar';
import { readBilledProjects } from '../billing/billedProjects';
import type { Books } from '../store/books';
import { readSettledDates } from './settledDates';
import { undoImport } from './undoImport';

const readFigures = async (books: Books) => (await readBilledProjects(books, '2027-01-07'))[0].figures;
const historyFile = buildTimesheet(
  '2026-03-02,Harbor Labs,Booking API,,5',
  '2026-11-30,Harbor Labs,Booking API,,5',
);

describe('deduplication', () => {
  test.each(Object.entries(timeFiles))(
    'importing %s again in another zone adds nothing',
    async (_, { text, entryCount }) => {
      const books = await booksWith();
      await importText(books, text);

      expect(await importText(books, text, { zone: 'Europe/Berlin' })).toBeNull();
      expect(await books.count('entries')).toBe(entryCount);
    },
  );

  async function countAddedEntries(firstFile: string, secondFile: string, options = {}) {
    const books = await booksWith();
    await importText(books, firstFile);
    return (await importText(books, secondFile, options))?.entryCount ?? 0;
  }
  const withClient = 'Start,Duration,Project,Client,Note\n2026-03-02 10:00,1:00,Atlas,Fern Press,Draft';
  const withoutClient = 'Start,Duration,Project,Note\n2026-03-02 10:00,1:00,Atlas,Reworded';

  test('three identical rows after two add one entry', async () => {
    const row = '2026-03-02,Fern Press,Atlas,,1';
    expect(await countAddedEntries(buildTimesheet(row, row), buildTimesheet(row, row, row))).toBe(1);
  });

  test('matches existing entries across several pages', async () => {
    const rows = Array.from(
      { length: 2100 },
      (_, index) => `${addDays('2020-01-01', index)},Fern Press,Atlas,,1`,
    );
    expect(await countAddedEntries(buildTimesheet(...rows.slice(1)), buildTimesheet(...rows))).toBe(1);
  });

  test('matches a row when the second file has no client column', async () => {
    expect(await countAddedEntries(withClient, withoutClient)).toBe(0);
  });

  test('matches a row when the first file had no client column', async () => {
    expect(await countAddedEntries(withoutClient, withClient)).toBe(0);
  });

  test('does not match a row of another client', async () => {
    expect(await countAddedEntries(withClient, withClient.replace('Fern Press', 'Alder Works'))).toBe(1);
  });

  test('does not match a row with another fallback client', async () => {
    const text = 'Date,Hours\n2026-03-02,4';
    expect(await countAddedEntries(text, text, { customNames: { client: 'Alder Works', project: '' } })).toBe(
      1,
    );
  });

  test('matches an entry that was edited and whose project was renamed', async () => {
    const books = await booksWith();
    await importText(books, timeFiles.kimai.text);
    await books.write((transaction) => {
      transaction.updateAll('entries', { startedAt: 0, endedAt: 1000, importId: null }, '');
      transaction.updateAll('projects', { name: 'Renamed' }, '');
    });

    expect(await importText(books, timeFiles.kimai.text)).toBeNull();
  });
});

test.each([
  [
    'names match regardless of case and spacing',
    'HARBOR  LABS,booking api,code review',
    { projectId: 'project', taskId: 'task' },
  ],
  ['a unique project name matches without a client', ',Booking API,', { projectId: 'project' }],
  [
    'a row without a project gets the fallback project',
    'Harbor Labs,,',
    { clientId: 'client', project: 'Imported time' },
  ],
  ['a row without names gets the fallback client', ',,', { client: 'No client', project: 'Imported time' }],
])('%s', async (_, names, expected) => {
  const books = await booksWith({
    clients: [aClient()],
    projects: [aProject()],
    tasks: [aTask({ id: 'task' })],
  });

  await importText(books, buildTimesheet(`2026-03-02,${names},1`));

  const entries = await books.rows(
    `select clientId, clients.name as client, projectId, projects.name as project, taskId from entries
     join projects on projects.id = projectId join clients on clients.id = clientId`,
  );
  expect(entries).toMatchObject([expected]);
});

describe('settledThrough on a new project', () => {
  async function importPartlySettled() {
    const books = await booksWith();
    await importText(books, timeFiles.harvest.text, { settledThrough: '2026-11-09' });
    return books;
  }

  test('only later entries are billed', async () => {
    expect(await readFigures(await importPartlySettled())).toMatchObject({ currency: 'GBP', billed: 6500 });
  });

  test('only later payments count as paid', async () => {
    const books = await importPartlySettled();
    const [{ id: projectId }] = await books.list('projects');
    await addRecords(books, {
      payments: [
        aPayment({ projectId, currency: 'GBP', receivedOn: '2026-11-09', amount: 14_625 }),
        aPayment({ projectId, currency: 'GBP', receivedOn: '2026-11-10', amount: 1500 }),
      ],
    });

    expect(await readFigures(books)).toMatchObject({ paid: 1500 });
  });
});

const januaryEntry = anEntry({ startedAt: at('2027-01-05T09:00') });
const createPayment = (receivedOn: string, amount = 4000) => aPayment({ receivedOn, amount });

describe.each([
  {
    scenario: 'a deposit for later work',
    entries: [januaryEntry],
    payments: [createPayment('2026-12-15')],
    expectedDate: '2026-12-14',
  },
  {
    scenario: 'an entry within the imported period',
    entries: [anEntry({ startedAt: at('2026-06-10T09:00') })],
    payments: [createPayment('2026-07-01')],
    expectedDate: '2026-06-09',
  },
  {
    scenario: 'payments for both imported and existing work',
    entries: [januaryEntry],
    payments: [createPayment('2026-04-01', 20_000), createPayment('2027-01-06')],
    expectedDate: '2026-12-31',
  },
  {
    scenario: 'a fixed price',
    terms: { billingModel: 'fixed', price: 4000 },
    payments: [createPayment('2026-04-01')],
    expectedDate: null,
  },
  {
    scenario: 'a retainer',
    terms: {
      billingModel: 'retainer',
      monthlyFees: [{ from: '2026-12-20', fee: 4000 }],
      startDate: '2026-12-20',
      billingDay: 20,
    },
    payments: [createPayment('2026-12-22')],
    expectedDate: '2026-12-19',
  },
])(
  'settledThrough on an existing project with $scenario',
  ({ terms, entries = [], payments, expectedDate }) => {
    const importHistory = (books: Books) => importText(books, historyFile, { settledThrough: '2026-12-31' });
    let books: Books;
    beforeEach(async () => {
      books = await booksWith({ clients: [aClient()], projects: [aProject(terms)], entries, payments });
    });

    test(`is set to ${expectedDate}`, async () => {
      await importHistory(books);
      expect((await books.get('projects', 'project')).settledThrough).toBe(expectedDate);
    });

    test('leaves the project fully paid', async () => {
      await importHistory(books);
      expect(await readFigures(books)).toMatchObject({ billed: 4000, outstanding: 0, overpaid: 0 });
    });

    test('is reverted by undoImport', async () => {
      const before = await everythingIn(books);
      await undoImport(books, (await importHistory(books))!.id);
      expect(await everythingIn(books)).toEqual(before);
    });
  },
);

test('a second import does not reclassify a deposit that was received after the first', async () => {
  const project = aProject({ settledThrough: '2026-10-31' });
  const books = await booksWith({
    clients: [aClient()],
    projects: [project],
    payments: [createPayment('2026-11-02')],
  });
  await importText(books, historyFile, { settledThrough: '2026-11-30' });

  expect(await readFigures(books)).toMatchObject({ paid: 4000 });
});

test('readSettledDates reports the payments that a first import would reclassify', async () => {
  const books = await booksWith({
    clients: [aClient()],
    projects: [aProject()],
    payments: [createPayment('2026-11-02')],
  });
  const query = { projectIds: ['project'], requestedDate: '2026-11-30', today: '2027-01-07', zone: 'UTC' };

  expect(await readSettledDates(books, query)).toMatchObject([{ reclassifiedAmount: 4000 }]);
});

const rejectWrite = () => Promise.reject(new Error('Disk full'));

test.each([
  [
    'the transaction fails',
    { onProgress: (fraction: number) => (fraction > 0.5 ? rejectWrite() : undefined) },
  ],
  [
    'the safety copy fails',
    { services: testServices({ files: { ...testServices().files, write: rejectWrite } }) },
  ],
])('the database is unchanged if %s', async (_, options) => {
  const books = await booksWith({ clients: [aClient()], projects: [aProject()] });
  const before = await everythingIn(books);

  await expect(importText(books, historyFile, { settledThrough: '2026-12-31', ...options })).rejects.toThrow(
    'Disk full',
  );

  expect(await everythingIn(books)).toEqual(before);
});
