import fc from 'fast-check';
import { sampleBooks } from '../../../dev/sample/sampleBooks';
import { backupOf, restoreText } from '../../../test/support/backups';
import { bookkeeping } from '../../../test/support/bookkeeping';
import { booksWith, testLocale } from '../../../test/support/books';
import { booksToStore } from '../../../test/support/booksToStore';
import { everyRow } from '../../../test/support/everyRow';
import { at, HOUR } from '../../../test/support/records';
import { testServices } from '../../../test/support/services';
import { paymentKinds } from '../../domain/records/payment';
import type { Table } from '../../domain/records/tables';
import { Refusal } from '../../domain/refusal';
import { deletePayment } from '../billing/payments';
import { saveDraft } from '../invoices/issuing';
import { deleteInvoice, voidInvoice } from '../invoices/withdrawing';
import { deleteProject } from '../projects/deleting';
import { updateProject } from '../projects/projects';
import { deleteRevision } from '../projects/revisions';
import { deleteTask } from '../projects/tasks';
import type { Books } from '../store/books';
import { deleteEntry } from '../time/entries';
import { startTimer, stopTimer } from '../time/timers';
import { checkBackup } from './checkBackup';

const [now, today] = [at('2027-01-07T15:00'), '2027-01-07'];

/** What a user can do. `choice` picks the records and amounts, and a deletion resolves with its undo. */
function actionsOn(books: Books, choice: number, undos: (() => Promise<unknown>)[]) {
  async function any<Name extends Table>(table: Name, clauses = '') {
    const records = await books.list(table, `${clauses} order by rowid`);
    if (records.length === 0) throw new Refusal('recordGone');
    return records[choice % records.length];
  }
  const ofAnyProject = async () => bookkeeping(books, { projectId: (await any('projects')).id });
  const amount = 1 + (choice % [5, 500, 200_000][choice % 3]);
  const request = {
    freeLines: [{ label: 'Licence', quantity: '1.5', unitPrice: amount }],
    discount: { kind: 'percent', percent: '10' },
    taxes: [{ name: 'VAT', percent: '19' }],
  };
  return {
    issue: async () => (await ofAnyProject()).issue(request),
    draft: async () => saveDraft(books, await (await ofAnyProject()).order(request)),
    async pay() {
      const { id, projectId } = await any('invoices', 'where projectId is not null');
      const foreign = choice % 7 < 3 && { currency: 'LKR', settles: amount };
      const kind = paymentKinds.filter((each) => each !== 'refund')[choice % 5];
      await bookkeeping(books, { projectId }).pay(foreign ? amount * 302 : amount, {
        kind,
        invoiceId: id,
        ...foreign,
      });
    },
    async refund() {
      const { id, projectId } = await any('payments');
      await bookkeeping(books, { projectId }).pay(amount, { kind: 'refund', refundOf: id });
    },
    async correctPayment() {
      const { id, projectId, kind, refundOf } = await any('payments');
      await bookkeeping(books, { projectId }).pay(amount, { id, kind, refundOf });
    },
    voidInvoice: async () => voidInvoice(books, (await any('invoices', `where status = 'issued'`)).id, today),
    deleteInvoice: async () => deleteInvoice(books, (await any('invoices')).id, today),
    deletePayment: async () => deletePayment(books, await any('payments'), today),
    deleteEntry: async () => deleteEntry(books, (await any('entries', 'where endedAt is not null')).id),
    deleteTask: async () => deleteTask(books, (await any('tasks')).id),
    deleteRevision: async () => deleteRevision(books, (await any('revisions')).id),
    deleteProject: async () => deleteProject(books, (await any('projects')).id, today),
    moveProject: async () => updateProject(books, { ...(await any('projects')), clientId: 'mare' }, now),
    changeCurrency: async () => updateProject(books, { ...(await any('projects')), currency: 'JPY' }, now),
    start: async () => startTimer(books, { projectId: (await any('projects')).id }, now),
    stop: async () =>
      stopTimer(books, (await any('entries', 'where endedAt is null')).id, now + ((choice % 60) - 5) * HOUR, {
        keepAll: true,
      }),
    undo: async () => undos.pop()?.(),
  };
}

test('whatever a user does, the app accepts the backup that it then writes', async () => {
  const services = testServices();
  const anyNumber = fc.noBias(fc.nat());

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(anyNumber, anyNumber), { minLength: 20, maxLength: 20 }),
      async (steps) => {
        const books = await booksToStore();
        const undos = [];
        for (const [action, choice] of steps) {
          const actions = Object.values(actionsOn(books, choice, undos));
          const result = await actions[action % actions.length]().catch((error) =>
            expect(error).toBeInstanceOf(Refusal),
          );
          if (typeof result === 'function') undos.push(result);

          const refusal = await checkBackup(await backupOf(books, services)).then(
            () => null,
            (error) => error.problem,
          );
          expect(refusal).toBeNull();
        }
      },
    ),
    { numRuns: 15, endOnFailure: true },
  );
});

test('the sample books come back row for row', async () => {
  const [oldPhone, newPhone] = [await booksWith(), await booksWith()];
  await sampleBooks(now, testLocale).saveTo(oldPhone);

  await restoreText(newPhone, await backupOf(oldPhone));

  expect(await everyRow(newPhone)).toEqual(await everyRow(oldPhone));
});
