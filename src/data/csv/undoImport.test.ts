import { addRecords, booksWith, everythingIn } from '../../../test/support/books';
import { anInvoice, aPayment } from '../../../test/support/records';
import { timeFiles } from '../../../test/support/timeFiles';
import { buildTimesheet, importText } from '../../../test/support/timeImports';
import type { Entry } from '../../domain/records/work';
import type { Books } from '../store/books';
import { updateEntry } from '../time/entries';
import { readPastImports, undoImport } from './undoImport';

test.each(Object.entries(timeFiles))('undoing %s restores the database', async (_, { text }) => {
  const books = await booksWith();
  const before = await everythingIn(books);
  const timeImport = await importText(books, text, { settledThrough: '2026-12-31' });

  await undoImport(books, timeImport!.id);

  expect(await everythingIn(books)).toEqual(before);
});

describe('an import of two entries on separate clients', () => {
  let books: Books;
  let importId: string;
  let entry: Entry;
  beforeEach(async () => {
    books = await booksWith();
    const text = buildTimesheet('2026-03-02,Fern Press,Atlas,Maps,1', '2026-03-03,Alder Works,Shop,Design,1');
    importId = (await importText(books, text))!.id;
    [entry] = await books.list('entries', 'order by startedAt');
  });

  const markEdited = () => updateEntry(books, entry.id, { ...entry, note: 'Edited' });
  const markInvoiced = () =>
    books.write((transaction) => {
      transaction.insert('invoices', anInvoice({ id: 'invoice', projectId: entry.projectId }));
      transaction.update('entries', entry.id, { invoiceId: 'invoice' });
    });

  describe.each([
    ['edited', markEdited],
    ['invoiced', markInvoiced],
  ])('of which one is %s', (_, changeEntry) => {
    beforeEach(changeEntry);

    test('has one removable entry', async () => {
      expect(await readPastImports(books)).toMatchObject([{ entryCount: 2, removableCount: 1 }]);
    });

    test('keeps that entry with its task, project and client when undone', async () => {
      await undoImport(books, importId);

      expect(await books.list('entries')).toMatchObject([{ id: entry.id, importId: null }]);
      expect(await books.list('tasks')).toMatchObject([{ title: 'Maps' }]);
      expect(await books.list('projects')).toMatchObject([{ name: 'Atlas' }]);
      expect(await books.list('clients')).toMatchObject([{ name: 'Fern Press' }]);
    });
  });

  test('keeps a project that has a payment when undone', async () => {
    await addRecords(books, { payments: [aPayment({ projectId: entry.projectId })] });

    await undoImport(books, importId);

    expect(await books.count('entries')).toBe(0);
    expect(await books.list('projects')).toMatchObject([{ name: 'Atlas' }]);
  });
});

describe.each([
  { order: 'oldest first', firstIndex: 0, secondIndex: 1, remainingDate: '2026-06-30' },
  { order: 'newest first', firstIndex: 1, secondIndex: 0, remainingDate: '2026-03-31' },
])('two imports into one project, undone $order', ({ firstIndex, secondIndex, remainingDate }) => {
  async function importTwice(books: Books) {
    const march = await importText(books, buildTimesheet('2026-03-02,Fern Press,Atlas,Maps,1'), {
      settledThrough: '2026-03-31',
    });
    const june = await importText(books, buildTimesheet('2026-06-02,Fern Press,Atlas,Maps,1'), {
      settledThrough: '2026-06-30',
    });
    return [march!.id, june!.id];
  }

  test('the first undo leaves the settled date of the other import', async () => {
    const books = await booksWith();
    const importIds = await importTwice(books);

    await undoImport(books, importIds[firstIndex]);

    expect(await books.list('projects')).toMatchObject([{ settledThrough: remainingDate }]);
  });

  test('the second undo restores the database', async () => {
    const books = await booksWith();
    const before = await everythingIn(books);
    const importIds = await importTwice(books);

    await undoImport(books, importIds[firstIndex]);
    await undoImport(books, importIds[secondIndex]);

    expect(await everythingIn(books)).toEqual(before);
  });
});
