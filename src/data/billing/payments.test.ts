import { bookkeeping } from '../../../test/support/bookkeeping';
import { addRecords, booksWith, type Records } from '../../../test/support/books';
import { aClient, anEntry, aProject, aRevision, at, HOUR } from '../../../test/support/records';
import type { Project } from '../../domain/records/project';
import { readMoneyToChase } from '../invoices/attention';
import { voidInvoice } from '../invoices/withdrawing';
import { updateProject } from '../projects/projects';
import { applyReceived, deletePayment } from './payments';

const TODAY = '2027-01-07';
const withVat = { taxes: [{ name: 'VAT', percent: '19' }] };

async function open(price: number, fields: Partial<Project> = {}, records: Records = {}) {
  const project = aProject({ billingModel: 'fixed', price, ...fields });
  const books = await booksWith({ clients: [aClient()], projects: [project], ...records });
  const keeping = bookkeeping(books);
  return {
    books,
    project,
    ...keeping,
    refund: (amount: number, refundOf: string) => keeping.pay(amount, { kind: 'refund', refundOf }),
    remove: (id: string) => deletePayment(books, { id, projectId: 'project' }, TODAY),
  };
}

test('a payment keeps its commission when the project’s changes', async () => {
  const { books, project, pay, figures } = await open(20_000, { commissionPct: '20' });
  await pay(20_000);
  await updateProject(books, { ...project, commissionPct: '10' }, 0);

  expect(await figures()).toMatchObject({ paid: 20_000, commission: 4000, net: 16_000 });
});

test('a payment in another currency settles what it says, and nothing until it says so', async () => {
  const { pay, figures } = await open(60_000);
  const id = await pay(319_140, { currency: 'BRL' });
  expect(await figures()).toMatchObject({ paid: 0, outstanding: 60_000 });

  await pay(319_140, { id, currency: 'BRL', settles: 60_000 });
  expect(await figures()).toMatchObject({ paid: 60_000, outstanding: 0 });
});

test('a tip bears commission and settles nothing', async () => {
  const { pay, figures } = await open(20_000, { commissionPct: '20' });
  await pay(20_000);
  await pay(3000, { kind: 'tip' });

  expect(await figures()).toMatchObject({ net: 18_400, tips: 3000, overpaid: 0 });
});

describe('a late payment for imported work', () => {
  async function createLatePayment() {
    const project = await open(
      0,
      { billingModel: 'hourly', settledThrough: '2026-12-31' },
      { entries: [anEntry()] },
    );
    await project.pay(470_000, { kind: 'importedWork' });
    return project;
  }

  test('is income', async () => {
    const { figures } = await createLatePayment();

    expect(await figures()).toMatchObject({ net: 470_000 });
  });

  test('does not reduce the outstanding amount', async () => {
    const { figures } = await createLatePayment();

    expect(await figures()).toMatchObject({ paid: 0, outstanding: 4000 });
  });

  test('is not applied to the next invoice', async () => {
    const { issue, invoice } = await createLatePayment();

    expect((await invoice(await issue())).due).toBe(4000);
  });
});

describe('refunds and write-offs', () => {
  test('a refunded deposit and a written-off rest leave nothing', async () => {
    const { pay, refund, figures } = await open(100_000);
    await refund(50_000, await pay(50_000, { kind: 'deposit' }));
    await expect(pay(50_001, { kind: 'writeOff' })).rejects.toMatchObject({ reason: 'writeOffTooLarge' });
    await pay(50_000, { kind: 'writeOff' });

    expect(await figures()).toMatchObject({ billed: 0, paid: 0, outstanding: 0, net: 0 });
  });

  test('a refund first returns the overpayment, and later work does not change that', async () => {
    const { books, pay, refund, figures } = await open(100_000);
    await refund(30_000, await pay(120_000));
    expect(await figures()).toMatchObject({ billed: 90_000, paid: 90_000 });

    await addRecords(books, { revisions: [aRevision({ extraCharge: 50_000 })] });
    await pay(100);
    expect(await figures()).toMatchObject({ billed: 140_000, outstanding: 49_900 });
  });

  test('a refund reverses commission and tax in proportion, and reopens no invoice', async () => {
    const { issue, invoice, pay, refund, figures } = await open(100_000, { commissionPct: '10' });
    const invoiceId = await issue(withVat);
    await refund(59_500, await pay(119_000, { invoiceId }));

    expect(await figures()).toMatchObject({ billed: 50_000, paid: 50_000, tax: 9500, commission: 5000 });
    expect((await invoice(invoiceId)).standing).toBe('paid');
  });

  test('returning what was paid beyond an invoice leaves its tax alone', async () => {
    const { issue, pay, refund, figures } = await open(10_000);
    await refund(2000, await pay(13_900, { invoiceId: await issue(withVat) }));

    expect(await figures()).toMatchObject({ billed: 10_000, paid: 10_000, tax: 1900 });
  });

  test('refunds cannot exceed their payment, and are deleted and restored with it', async () => {
    const { books, pay, refund, remove } = await open(100_000);
    const id = await pay(50_000);
    await refund(30_000, id);
    await expect(refund(20_001, id)).rejects.toMatchObject({ reason: 'refundTooLarge' });
    await expect(pay(29_999, { id })).rejects.toMatchObject({ reason: 'refundTooLarge' });

    const before = await books.list('payments', 'order by createdAt');
    const undo = await remove(id);
    expect(await books.count('payments')).toBe(0);
    await undo();
    expect(await books.list('payments', 'order by createdAt')).toEqual(before);
  });

  test('writing off a taxed invoice lowers billed by its pre-tax part, also once it is void', async () => {
    const { books, issue, invoice, pay, figures } = await open(200_000);
    const invoiceId = await issue({ ...withVat, slice: { kind: 'percent', percent: '50' } });
    await pay(119_000, { kind: 'writeOff', invoiceId });
    expect(await invoice(invoiceId)).toMatchObject({ standing: 'writtenOff', due: 0 });
    expect(await figures()).toMatchObject({ billed: 100_000, tax: 0, net: 0 });

    await voidInvoice(books, invoiceId, TODAY);
    expect(await figures()).toMatchObject({ billed: 100_000 });
  });
});

describe('a refund before invoicing', () => {
  async function createRefundedDeposit() {
    const project = await open(100_000);
    await project.refund(30_000, await project.pay(50_000, { kind: 'deposit' }));
    return project;
  }

  test('is deducted from the next invoice', async () => {
    const { issue, invoice } = await createRefundedDeposit();

    expect(await invoice(await issue())).toMatchObject({ refundCredit: 30_000, total: 70_000, due: 50_000 });
  });

  test('is deducted before tax, so paying the invoice leaves no balance', async () => {
    const { issue, invoice, pay, figures } = await createRefundedDeposit();
    const invoiceId = await issue(withVat);
    await pay((await invoice(invoiceId)).due, { invoiceId });

    expect(await figures()).toMatchObject({ billed: 70_000, paid: 70_000, tax: 13_300 });
  });

  test('is deducted once across several invoices', async () => {
    const { issue, invoice } = await createRefundedDeposit();
    const firstInvoice = await invoice(await issue({ slice: { kind: 'amount', amount: 20_000 } }));
    const secondInvoice = await invoice(await issue());

    expect([firstInvoice.refundCredit, secondInvoice.refundCredit]).toEqual([20_000, 10_000]);
  });

  test('is deducted again after the invoice is voided', async () => {
    const { books, issue, invoice } = await createRefundedDeposit();
    await voidInvoice(books, await issue(), TODAY);

    expect((await invoice(await issue())).due).toBe(50_000);
  });

  test('does not pay the invoice when the refunded payment’s amount is corrected', async () => {
    const { issue, invoice, pay, refund } = await open(100_000);
    const paymentId = await pay(50_000);
    await refund(30_000, paymentId);
    const invoiceId = await issue();
    await pay(51_000, { id: paymentId, invoiceId });

    expect((await invoice(invoiceId)).due).toBe(49_000);
  });

  test('is not deducted where it returned an overpayment', async () => {
    const { issue, invoice, pay, refund } = await open(100_000);
    await refund(20_000, await pay(120_000));

    expect(await invoice(await issue())).toMatchObject({ refundCredit: 0, due: 0 });
  });
});

test('a refund of an invoiced payment is not deducted from the next invoice', async () => {
  const { issue, invoice, pay, refund } = await open(100_000);
  const invoiceId = await issue({ slice: { kind: 'percent', percent: '50' } });
  await refund(30_000, await pay(50_000, { invoiceId }));

  expect(await invoice(await issue())).toMatchObject({ refundCredit: 0, due: 50_000 });
});

test('an invoice that was partly paid and then written off is not reported as paid', async () => {
  const { issue, invoice, pay } = await open(150_000);
  const invoiceId = await issue();
  await pay(50_000, { invoiceId });
  await pay(100_000, { kind: 'writeOff', invoiceId });

  expect((await invoice(invoiceId)).standing).toBe('partWrittenOff');
});

describe('paying invoices', () => {
  test('an excess goes on to the next unpaid invoice, and deleting the payment reopens both', async () => {
    const { issue, invoice, pay, remove } = await open(400_000);
    const ids = [await issue({ slice: { kind: 'amount', amount: 200_000 } }), await issue()];
    const standings = () => Promise.all(ids.map(invoice));
    const paid = [
      { standing: 'paid', due: 0 },
      { standing: 'partPaid', due: 100_000 },
    ];

    const id = await pay(300_000, { invoiceId: ids[0] });
    expect(await standings()).toMatchObject(paid);
    const undo = await remove(id);
    expect(await standings()).toMatchObject([{ due: 200_000 }, { due: 200_000 }]);
    await undo();
    expect(await standings()).toMatchObject(paid);
  });

  test('an invoice is overdue from the day after its due date', async () => {
    const { books, issue } = await open(100);
    const id = await issue();
    const on = async (today: string) => (await bookkeeping(books, { today }).invoice(id)).standing;

    expect([await on('2027-01-21'), await on('2027-01-22')]).toEqual(['due', 'overdue']);
  });

  async function juneWasPaid() {
    const entries = ['2026-06-10T08:00', '2026-07-10T08:00'].map((time) =>
      anEntry({ startedAt: at(time), endedAt: at(time) + 10 * HOUR }),
    );
    const project = await open(0, { billingModel: 'hourly' }, { entries });
    await project.pay(40_000, { receivedOn: '2026-06-30' });
    return project;
  }

  test.each([
    ['July alone', { from: '2026-07-01' }, 40_000],
    ['June unticked', { grouping: 'day' as const, leftOut: ['day 4000 2026-06-10'] }, 40_000],
    ['June alone', { to: '2026-06-30' }, 0],
    ['both months', {}, 40_000],
    ['both months, with the money unticked', { useReceived: false }, 80_000],
  ])('money received for June, and an invoice for %s', async (_case, choices, due) => {
    const { issue, invoice } = await juneWasPaid();
    expect((await invoice(await issue(choices))).due).toBe(due);
  });

  test('money that was left out can be put towards the invoice later', async () => {
    const { books, issue, invoice } = await juneWasPaid();
    const id = await issue({ useReceived: false });
    await applyReceived(books, 'project', id, TODAY);

    expect((await invoice(id)).due).toBe(40_000);
  });

  test('work that is paid for is not ready to invoice', async () => {
    const { books, issue } = await juneWasPaid();
    expect((await readMoneyToChase(books, TODAY)).ready).toMatchObject([{ amount: 40_000 }]);

    await issue({ from: '2026-07-01', ...withVat });
    expect(await readMoneyToChase(books, TODAY)).toMatchObject({
      ready: [],
      due: [{ due: 47_600 }],
      overdue: [],
    });
  });
});

describe('tax is not income', () => {
  test.each([
    { price: 800_000, payments: [952_000], paid: 800_000, tax: 152_000, due: 0 },
    { price: 800_000, payments: [500_000], paid: 420_168, tax: 79_832, due: 452_000 },
    { price: 13_866, payments: [16_501], paid: 13_866, tax: 2635, due: 0 },
    { price: 13_866, payments: [5500, 5500, 5501], paid: 13_866, tax: 2635, due: 0 },
  ])('$price plus 19%, paid as $payments', async ({ price, payments, paid, tax, due }) => {
    const { issue, invoice, pay, figures } = await open(price);
    const invoiceId = await issue(withVat);
    for (const amount of payments) await pay(amount, { invoiceId });

    expect(await figures()).toMatchObject({ paid, net: paid, tax, overpaid: 0 });
    expect((await invoice(invoiceId)).due).toBe(due);
  });

  test('issuing and voiding move an earlier payment’s tax part, in its own currency too', async () => {
    const { books, issue, pay } = await open(10_000);
    const id = await pay(59_500, { currency: 'BRL', settles: 11_900 });
    const invoiceId = await issue(withVat);
    expect(await books.get('payments', id)).toMatchObject({ tax: 9500, settlesTax: 1900 });

    await voidInvoice(books, invoiceId, TODAY);
    expect(await books.get('payments', id)).toMatchObject({ tax: 0, settlesTax: 0 });
  });
});
