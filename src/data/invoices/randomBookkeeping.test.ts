import fc from 'fast-check';
import { bookkeeping } from '../../../test/support/bookkeeping';
import { addRecords, booksWith, everythingIn } from '../../../test/support/books';
import { aClient, anEntry, aProject, aRevision } from '../../../test/support/records';
import { sumOf } from '../../domain/collections';
import { withCharge } from '../../domain/projects/terms';
import type { Invoice } from '../../domain/records/invoice';
import type { Payment } from '../../domain/records/payment';
import { billingModels } from '../../domain/records/project';
import { Refusal } from '../../domain/refusal';
import { addDays } from '../../domain/time/calendar';
import { deletePayment } from '../billing/payments';
import { updateProject } from '../projects/projects';
import type { Books } from '../store/books';
import { readInvoiceList } from './list';
import { deleteInvoice, voidInvoice } from './withdrawing';

const TODAY = '2027-01-07';

/** What must be in the books, kept with no help from the code under test. */
interface Model {
  seconds: number;
  receipts: Map<string, Pick<Payment, 'projectId' | 'kind' | 'amount' | 'refundOf'>>;
  documents: Map<string, Invoice['document']>;
}

const step = fc.record({
  action: fc.constantFrom(
    ...([
      'log',
      'log',
      'revise',
      'reprice',
      'issue',
      'issue',
      'issue',
      'void',
      'delete',
      'pay',
      'pay',
      'pay',
      'correct',
      'tip',
      'refund',
      'refund',
      'writeOff',
      'unpay',
    ] as const),
  ),
  projectId: fc.constantFrom(...billingModels),
  size: fc.integer({ min: 1, max: 60_000 }),
  pick: fc.nat(1000),
  taxes: fc.subarray([
    { name: 'VAT', percent: '19' },
    { name: 'QST', percent: '9.975' },
  ]),
  flag: fc.boolean(),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

async function take(books: Books, model: Model, { action, projectId, size, pick, taxes, flag }: Step) {
  const { issue, pay } = bookkeeping(books, { projectId });
  const oneOf = <Item>(items: Item[]) => items[pick % items.length];
  const invoiceId =
    oneOf(await books.list('invoices', 'where projectId = ? order by number', [projectId]))?.id ?? null;
  const [paymentId, payment] =
    oneOf([...model.receipts].filter(([, known]) => known.projectId === projectId)) ?? [];
  const date = addDays(TODAY, -(pick % 90));
  const record = async (kind: Payment['kind'], details: Parameters<typeof pay>[1] = {}) => {
    const id = await pay(size, {
      kind,
      invoiceId: pick % 4 ? invoiceId : null,
      receivedOn: date,
      ...details,
    });
    model.receipts.set(id, { projectId, kind, amount: size, refundOf: details.refundOf ?? null });
  };

  switch (action) {
    case 'log':
      model.seconds += size;
      return addRecords(books, {
        entries: [
          anEntry({
            projectId: 'hourly',
            startedAt: Date.parse(date),
            endedAt: Date.parse(date) + size * 1000,
          }),
        ],
      });
    case 'revise':
      return addRecords(books, { revisions: [aRevision({ projectId, extraCharge: size })] });
    case 'reprice':
      return updateProject(
        books,
        withCharge(await books.get('projects', projectId), size, flag ? date : null, 'UTC'),
        0,
      );
    case 'issue': {
      const id = await issue({
        taxes,
        grouping: oneOf(['rate', 'task', 'day', 'entry'] as const satisfies string[]),
        discount: pick % 3 ? null : { kind: 'percent', percent: '12.5' },
        ...(flag && { from: date, slice: { kind: 'amount', amount: size }, number: String(pick % 12) }),
      });
      return model.documents.set(id, (await books.get('invoices', id)).document);
    }
    case 'void':
      return invoiceId && voidInvoice(books, invoiceId, TODAY);
    case 'delete':
      return invoiceId && model.documents.delete(invoiceId) && deleteInvoice(books, invoiceId, TODAY);
    case 'pay':
      return record('partial');
    case 'tip':
      return record('tip');
    case 'correct':
      return payment && record(payment.kind, { id: paymentId, refundOf: payment.refundOf });
    case 'refund':
      return paymentId && record('refund', { refundOf: paymentId });
    case 'writeOff':
      return pay(size, { kind: 'writeOff', invoiceId });
    case 'unpay': {
      if (!paymentId) return;
      const undo = await deletePayment(books, { id: paymentId, projectId }, TODAY);
      if (flag) return undo();
      for (const [id, { refundOf }] of model.receipts)
        if (id === paymentId || refundOf === paymentId) model.receipts.delete(id);
    }
  }
}

async function checkInvoices(books: Books, model: Model) {
  const invoices = await books.list('invoices');
  const issued = invoices.filter(({ status }) => status === 'issued');
  const lines = issued.flatMap(({ document }) => document.lines);
  expect(new Map(invoices.map(({ id, document }) => [id, document]))).toEqual(model.documents);
  expect(new Set(invoices.map(({ number }) => number)).size).toBe(invoices.length);
  for (const { document, refundCredit, total } of invoices) {
    expect(total).toBe(
      sumOf([...document.lines, ...document.taxes], ({ amount }) => amount) -
        document.discountAmount -
        refundCredit,
    );
  }

  // Every second, revision, period and cent of the price is on exactly one invoice, or still on offer.
  const [fixed, hourly, retainer] = await Promise.all(
    billingModels.map((projectId) => bookkeeping(books, { projectId }).source()),
  );
  expect(sumOf([...lines, ...hourly!.entries], (item) => ('seconds' in item ? item.seconds : 0))).toBe(
    model.seconds,
  );
  expect(sumOf(issued, ({ slice }) => slice) + fixed!.priceLeft).toBe(fixed!.project.price);
  const periods = lines.filter(({ detail }) => detail.startsWith('Retainer')).map(({ detail }) => detail);
  expect([new Set(periods).size, periods.length]).toEqual([
    4 - retainer!.periods.length,
    4 - retainer!.periods.length,
  ]);
  const offered = sumOf([fixed!, hourly!, retainer!], ({ revisions }) => revisions.length);
  expect(lines.filter(({ detail }) => detail.startsWith('Revision')).length + offered).toBe(
    await books.count('revisions'),
  );
}

async function checkPayments(books: Books, model: Model, projectId: string) {
  const [payments, allocations] = await Promise.all([
    books.list('payments', 'where projectId = ?', [projectId]),
    books.list('allocations', 'where projectId = ?', [projectId]),
  ]);
  const invoices = (await readInvoiceList(books, TODAY, { projectId })).filter(
    ({ status }) => status === 'issued',
  );
  const figures = await bookkeeping(books, { projectId }).figures();
  const cash = sumOf([...model.receipts.values()], (known) =>
    known.projectId !== projectId ? 0 : known.kind === 'refund' ? -known.amount : known.amount,
  );

  expect(figures.paid + figures.tips + figures.tax).toBe(cash);
  expect(figures.net + figures.commission + figures.tax).toBe(cash);
  expect(
    Math.min(figures.paid, figures.tax, figures.commission, ...invoices.map(({ due }) => due)),
  ).toBeGreaterThanOrEqual(0);
  expect(sumOf(invoices, ({ total, due }) => total - due)).toBe(sumOf(allocations, ({ amount }) => amount));
  expect(
    payments.filter(
      ({ id, amount }) => sumOf(allocations, (share) => (share.paymentId === id ? share.amount : 0)) > amount,
    ),
  ).toEqual([]);

  const taxCovered = sumOf(
    invoices,
    ({ total, preTax, due }) => total && Math.round(((total - preTax) * (total - due)) / total),
  );
  expect(sumOf(payments, ({ kind, tax }) => (kind === 'refund' ? 0 : tax))).toBe(taxCovered);
}

test('the books add up after every step of any bookkeeping', async () => {
  const done = new Set<Step['action']>();
  await fc.assert(
    fc.asyncProperty(fc.array(fc.noBias(step), { minLength: 30, maxLength: 60 }), async (steps) => {
      const projects = billingModels.map((id) =>
        withCharge(
          aProject({ id, billingModel: id, startDate: '2026-10-01', commissionPct: '12.5' }),
          id === 'hourly' ? 3225 : 100_001,
          null,
          'UTC',
        ),
      );
      const books = await booksWith({ clients: [aClient()], projects });
      const model: Model = { seconds: 0, receipts: new Map(), documents: new Map() };
      for (const next of steps) {
        const before = JSON.stringify(await everythingIn(books));
        try {
          await take(books, model, next);
          if (JSON.stringify(await everythingIn(books)) !== before) done.add(next.action);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          expect(JSON.stringify(await everythingIn(books))).toBe(before);
        }
        await checkInvoices(books, model);
        await checkPayments(books, model, next.projectId);
      }
    }),
    { numRuns: 30 },
  );
  expect(done.size).toBe(12);
}, 300_000);
