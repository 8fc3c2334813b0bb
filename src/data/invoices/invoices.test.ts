import { bookkeeping } from '../../../test/support/bookkeeping';
import { booksWith, everythingIn, type Records } from '../../../test/support/books';
import { aClient, anEntry, aProject, aRevision, at, aTask } from '../../../test/support/records';
import type { Settings } from '../../domain/records/settings';
import { updateClient } from '../clients';
import { readSettings, saveSettings } from '../settings';
import { issueInvoice, saveDraft } from './issuing';
import { deleteInvoice, voidInvoice } from './withdrawing';

const TODAY = '2027-01-07';
const aLine = { freeLines: [{ label: 'Hosting', quantity: '1', unitPrice: 1000 }] };

async function open(settings: Partial<Settings> = {}, records: Records = {}) {
  const books = await booksWith({ clients: [aClient()], projects: [aProject()], ...records });
  await saveSettings(books, settings);
  const keeping = bookkeeping(books);
  return { books, ...keeping, proposal: async () => (await keeping.order()).request.number };
}

describe('numbers', () => {
  test.each([
    ['INV-{YYYY}-{seq}', 'INV-2027-7', 'INV-2027-8'],
    ['{YY}{MM}/{seq:4}', '2701/0007', '2701/0008'],
    ['{YYYY}{seq:3}', '2027007', '2027008'],
    ['{seq}{YY}', '727', '827'],
  ])('%s', async (invoicePattern, number, next) => {
    const { issue, invoice, proposal } = await open({ invoicePattern, nextSeq: 7 });
    expect((await invoice(await issue(aLine))).number).toBe(number);
    expect(await proposal()).toBe(next);
  });

  test('a pattern without {seq} is refused', async () => {
    await expect(open({ invoicePattern: 'INV-{YYYY}' })).rejects.toMatchObject({
      message: 'Invalid settings.invoicePattern',
    });
  });

  test('the proposal never goes back', async () => {
    const { books, issue, proposal } = await open({ nextSeq: 300 });
    const ids = [await issue(aLine), await issue(aLine), await issue(aLine), await issue(aLine)];
    await deleteInvoice(books, ids[2]!, TODAY);

    expect(await proposal()).toBe('INV-2027-304');
  });

  test('the proposal skips taken numbers', async () => {
    const { books, issue, invoice, proposal } = await open({ nextSeq: 7 });
    const ids = [await issue({ ...aLine, number: '8' }), await issue(aLine), await issue(aLine)];
    expect((await Promise.all(ids.map(invoice))).map(({ number }) => number)).toEqual([
      'INV-2027-8',
      'INV-2027-9',
      'INV-2027-10',
    ]);

    await saveSettings(books, { nextSeq: 8 });
    expect(await proposal()).toBe('INV-2027-11');
  });

  test.each(['7', '007', ' inv-2027-7 '])(
    '"%s" is a duplicate, even of a void invoice, and changes nothing',
    async (number) => {
      const { books, issue } = await open({ nextSeq: 7 }, { entries: [anEntry()] });
      await voidInvoice(books, await issue(), TODAY);
      const before = await everythingIn(books);

      await expect(issue({ number })).rejects.toMatchObject({ reason: 'numberTaken' });
      expect(await everythingIn(books)).toEqual(before);
    },
  );

  test('the same order given twice at once issues one invoice', async () => {
    const { books, order } = await open();
    const twice = await order(aLine);
    await Promise.allSettled([issueInvoice(books, twice), issueInvoice(books, twice)]);

    expect(await books.count('invoices')).toBe(1);
  });
});

describe('time lines', () => {
  const worked = (time: string, seconds: number, taskId: string | null) =>
    anEntry({ startedAt: at(time), endedAt: at(time) + seconds * 1000, taskId, note: taskId ? '' : 'Call' });
  const entries = [
    worked('2027-01-05T09:00', 1220, 'task'),
    worked('2027-01-05T11:00', 600, null),
    worked('2027-01-06T09:00', 3600, 'task'),
  ];

  test.each([
    ['rate', 'exact', { 'Booking API': [5420] }],
    ['task', 'exact', { 'Code review': [4820], 'Booking API': [600] }],
    ['day', 'exact', { 'Code review': [1820, 3600] }],
    ['entry', 'exact', { 'Code review': [1220, 3600], Call: [600] }],
    ['rate', 'nearestMinute', { 'Booking API': [5400] }],
    ['rate', 'up6', { 'Booking API': [5760] }],
    ['entry', 'up15', { 'Code review': [1800, 3600], Call: [900] }],
    ['rate', 'up30', { 'Booking API': [7200] }],
  ] as const)('by %s, %s', async (grouping, rounding, expected) => {
    const { books, issue, invoice } = await open({}, { entries, tasks: [aTask({ id: 'task' })] });
    const { document } = await invoice(await issue({ grouping, rounding, timesheet: true }));
    const found: Record<string, number[]> = {};
    for (const line of document.lines)
      if (line.kind === 'time') (found[line.label] ??= []).push(line.seconds);

    expect(found).toEqual(expected);
    expect(document.timesheet.map(({ seconds }) => seconds)).toEqual([1220, 600, 3600]);
    expect(await books.list('entries', 'order by startedAt')).toMatchObject(
      entries.map(({ endedAt }) => ({ endedAt })),
    );
  });
});

test('a draft reserves nothing, and issuing it replaces it', async () => {
  const { books, order, source, proposal } = await open({}, { entries: [anEntry()] });
  const draftId = await saveDraft(books, await order({ note: 'Thanks' }));
  expect((await source()).entries).toHaveLength(1);
  expect(await proposal()).toBe('INV-2027-1');

  await issueInvoice(books, { ...(await order()), draftId });
  expect(await books.list('invoices')).toMatchObject([{ status: 'issued' }]);
});

test.each([
  [voidInvoice, 1],
  [deleteInvoice, 0],
])('%p frees the work that issuing took', async (withdraw, kept) => {
  const { books, issue, source } = await open({}, { entries: [anEntry()], revisions: [aRevision()] });
  const id = await issue();
  expect(await source()).toMatchObject({ entries: [], revisions: [] });

  await withdraw(books, id, TODAY);
  expect(await source()).toMatchObject({ entries: [{ seconds: 3600 }], revisions: [{ extraCharge: 5000 }] });
  expect(await books.count('invoices')).toBe(kept);
});

test('an invoice keeps its own copy of both parties', async () => {
  const { books, issue, invoice } = await open();
  const id = await issue(aLine);
  const { business } = await readSettings(books);
  await updateClient(books, 'client', { name: 'Renamed' });
  await saveSettings(books, { business: { ...business, name: 'Renamed' } });

  expect((await invoice(id)).document).toMatchObject({
    buyer: { name: 'Harbor Labs' },
    seller: { name: 'Juniper Studio' },
  });
});

test('the business name typed on the first invoice is saved to the settings', async () => {
  const { books, issue } = await open();
  await issue(aLine);

  expect((await readSettings(books)).business.name).toBe('Juniper Studio');
});

test.each([
  { option: 'time layout', choices: { grouping: 'day', rounding: 'up15' } as const },
  { option: 'tax list', choices: { taxes: [{ name: 'VAT', percent: '19' }] } },
])('the $option of an invoice becomes the client’s default', async ({ choices }) => {
  const { issue, order } = await open();
  await issue({ ...aLine, ...choices });

  expect((await order()).request).toMatchObject(choices);
});

test('removing the tax from one invoice keeps the client’s default taxes', async () => {
  const defaultTaxes = [{ name: 'VAT', percent: '19' }];
  const { issue, order } = await open({}, { clients: [aClient({ defaultTaxes })] });
  await issue({ ...aLine, taxes: [] });

  expect((await order()).request.taxes).toEqual(defaultTaxes);
});

test('an edited due date does not change the next invoice’s due date', async () => {
  const { issue, order } = await open({ termsDays: 14 });
  await issue({ ...aLine, dueDate: '2027-01-08' });

  expect((await order()).request.dueDate).toBe('2027-01-21');
});

test('the client’s termsDays overrides the business profile’s', async () => {
  const { order } = await open({ termsDays: 14 }, { clients: [aClient({ termsDays: 30 })] });

  expect((await order()).request.dueDate).toBe('2027-02-06');
});

test('a rounded time line states the time worked and the rounding rule', async () => {
  const { issue, invoice } = await open({}, { entries: [anEntry({ endedAt: at('2027-01-07T09:46') })] });
  const { document } = await invoice(await issue({ rounding: 'up15' }));

  expect(document.lines[0]!.detail).toContain('0:46 worked, rounded up to 15 minutes');
});

test('with the default layout, issuing an invoice does not change the billed amount', async () => {
  const taskIds = ['first', 'second', 'third'];
  const tasks = taskIds.map((id) => aTask({ id, title: id }));
  const entries = taskIds.map((taskId) => anEntry({ taskId, endedAt: at('2027-01-07T09:20') }));
  const { issue, figures } = await open({}, { tasks, entries });
  await issue();

  expect((await figures()).billed).toBe(4000);
});
