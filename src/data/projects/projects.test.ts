import { bookkeeping } from '../../../test/support/bookkeeping';
import { booksWith, everythingIn, type Records } from '../../../test/support/books';
import { aClient, anEntry, aProject, aRevision, at, aTask } from '../../../test/support/records';
import { nextRevisionCharge, withCharge, withStatus, withStatusDate } from '../../domain/projects/terms';
import { deleteClient } from '../clients';
import { readMoneyToChase } from '../invoices/attention';
import { saveDraft } from '../invoices/issuing';
import { readInvoiceList } from '../invoices/list';
import { readPlatforms, removePlatform, savePlatform } from '../platforms';
import { deleteProject, readLoss } from './deleting';
import { addProject, updateProject } from './projects';
import { readProjectStart } from './projectStart';
import { deleteRevision } from './revisions';
import { addTask, deleteTask, moveTask, readTimedTasks } from './tasks';

const TODAY = '2027-01-07';
const NOW = at('2027-01-07T15:00');
const project = aProject({ billingModel: 'fixed', price: 100_000, commissionPct: '20' });
const sub = aProject({ id: 'sub', parentId: 'project' });
const open = (records?: Records) =>
  booksWith({ clients: [aClient(), aClient({ id: 'other' })], projects: [project, sub], ...records });

test('a payment locks the currency, and an invoice the other terms', async () => {
  const books = await open();
  const { pay, issue } = bookkeeping(books);
  const refusal = (changes: Partial<typeof project>) =>
    updateProject(books, { ...project, ...changes }, NOW).catch(({ reason }) => reason);

  await pay(100);
  expect(await refusal({ currency: 'EUR' })).toBe('termsLocked');
  await issue({ slice: { kind: 'percent', percent: '50' } });
  for (const changes of [{ billingModel: 'hourly' as const }, { startDate: TODAY }, { billingDay: 3 }])
    expect(await refusal(changes)).toBe('termsLocked');
  expect(await refusal({ price: 49_999 })).toBe('priceBelowInvoiced');
  expect(await refusal({ price: 50_000 })).toBeUndefined();
});

test('correcting the currency keeps the size of revision charges', async () => {
  const books = await open({ revisions: [aRevision({ extraCharge: 500_000 })] });
  await updateProject(books, { ...project, currency: 'JPY' }, NOW);

  expect(await books.list('revisions')).toMatchObject([{ extraCharge: 5000 }]);
});

test('nesting is one level deep, under one client', async () => {
  const books = await open({ projects: [project, sub, aProject({ id: 'third' })] });
  const wrong = [
    addProject(books, aProject({ parentId: 'sub' })),
    addProject(books, aProject({ parentId: 'project', clientId: 'other' })),
    updateProject(books, { ...project, parentId: 'third' }, NOW),
  ];

  expect(await Promise.allSettled(wrong)).toMatchObject(
    wrong.map(() => ({ reason: { reason: 'wrongParent' } })),
  );
});

test('a client can be deleted once its projects, with their sub-projects, have moved', async () => {
  const books = await open();
  await expect(deleteClient(books, 'client')).rejects.toMatchObject({ reason: 'clientHasProjects' });
  await updateProject(books, { ...project, clientId: 'other' }, NOW);
  await deleteClient(books, 'client');

  expect(await books.list('projects')).toMatchObject([{ clientId: 'other' }, { clientId: 'other' }]);
});

test.each([
  ['paused', null],
  ['completed', NOW],
  ['archived', NOW],
] as const)('the timer of a project that becomes %s ends at %s', async (status, endedAt) => {
  const books = await open({ entries: [anEntry({ endedAt: null })] });
  await updateProject(books, withStatus(project, status, TODAY), NOW);

  expect(await books.list('entries')).toMatchObject([{ endedAt }]);
});

test('status changes stay in order', () => {
  const paused = withStatus(project, 'paused', '2026-04-20');
  const resumed = withStatus(paused, 'active', '2026-06-25');

  expect(withStatusDate(resumed, 0, '2026-03-01')?.statusChanges[0]).toEqual({
    on: '2026-03-01',
    status: 'paused',
  });
  expect(withStatusDate(resumed, 0, '2026-07-01')).toBeNull();
  expect(withStatus(paused, 'active', '2026-04-20').statusChanges).toEqual([]);
});

test('a duplicate has the latest terms and fresh tasks, and none of the history', async () => {
  const original = withStatus(
    withCharge(aProject({ includedRevisions: 3 }), 9500, '2026-07-01', 'UTC'),
    'completed',
    '2026-12-01',
  );
  const books = await open({
    projects: [original],
    tasks: [aTask({ id: 'task', done: true })],
    entries: [anEntry({ taskId: 'task' })],
  });
  const id = await addProject(
    books,
    (await readProjectStart(books, { copyOf: 'project' }, TODAY)).project,
    'project',
  );

  expect(await books.get('projects', id)).toMatchObject({
    hourlyRates: [{ rate: 9500 }],
    includedRevisions: 3,
    status: 'active',
    startDate: TODAY,
  });
  expect(await readTimedTasks(books, id)).toMatchObject([{ title: 'Code review', done: false, seconds: 0 }]);
});

test('revisions beyond those included are charged', () => {
  const terms = aProject({ includedRevisions: 2, revisionCharge: 5000 });
  expect([0, 1, 2].map((soFar) => nextRevisionCharge(terms, soFar))).toEqual([0, 0, 5000]);
});

test('tasks can be reordered', async () => {
  const books = await open();
  for (const title of ['a', 'b', 'c']) await addTask(books, 'project', title);
  const [a, , c] = await readTimedTasks(books, 'project');
  await moveTask(books, a!, -1);
  await moveTask(books, c!, -1);

  expect((await readTimedTasks(books, 'project')).map(({ title }) => title)).toEqual(['a', 'c', 'b']);
});

describe('deleting', () => {
  const work = {
    tasks: [aTask({ id: 'task' })],
    entries: [anEntry({ taskId: 'task' })],
    revisions: [aRevision({ id: 'revision' })],
  };

  test('a task keeps its time, and it or a revision can be brought back', async () => {
    const books = await open(work);
    const before = await everythingIn(books);
    const undos = [await deleteTask(books, 'task'), await deleteRevision(books, 'revision')];
    expect(await books.list('entries')).toMatchObject([{ taskId: null }]);
    expect(await books.count('revisions')).toBe(0);

    for (const undo of undos) await undo();
    expect(await everythingIn(books)).toEqual(before);
  });

  test('a project leaves its issued invoices as they stood, and its sub-projects', async () => {
    const books = await open(work);
    const { issue, pay, order } = bookkeeping(books);
    await pay(20_000, { invoiceId: await issue() });
    await saveDraft(books, await order());
    expect(await readLoss(books, 'project')).toEqual({
      counts: { entries: 1, tasks: 1, revisions: 1, payments: 1 },
      income: [{ currency: 'USD', amount: 16_000 }],
      keptInvoices: 1,
      subProjects: 1,
    });

    await deleteProject(books, 'project', TODAY);
    for (const table of ['entries', 'tasks', 'revisions', 'payments', 'allocations'] as const)
      expect(await books.count(table)).toBe(0);
    expect(await books.list('projects')).toMatchObject([{ id: 'sub', parentId: null }]);
    expect(await readInvoiceList(books, '2030-01-01')).toMatchObject([
      { projectId: null, clientName: 'Harbor Labs', standing: 'partPaid', due: 85_000 },
    ]);
    expect(await readMoneyToChase(books, '2030-01-01')).toEqual({ overdue: [], due: [], ready: [] });
  });

  test('a platform in use keeps its name, and adding it again brings it back', async () => {
    const books = await open();
    const { id } = await savePlatform(books, { name: 'Fiverr', defaultCommissionPct: '20' });
    await updateProject(books, { ...project, platformId: id }, NOW);
    await removePlatform(books, id);
    expect(await readPlatforms(books)).toMatchObject([{ name: 'Fiverr', removed: true }]);

    await savePlatform(books, { name: 'fiverr', defaultCommissionPct: '20' });
    expect(await readPlatforms(books)).toMatchObject([{ id, removed: false }]);
  });
});
