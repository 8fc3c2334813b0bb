import { booksWith } from '../../../test/support/books';
import { aClient, aPayment, aProject } from '../../../test/support/records';
import { readRefundablePayments } from './paymentContext';

const records = {
  clients: [aClient()],
  projects: [aProject()],
  payments: [
    aPayment({ id: 'partly-refunded', amount: 10_000 }),
    aPayment({ id: 'fully-refunded', amount: 5000 }),
    aPayment({ kind: 'refund', refundOf: 'partly-refunded', amount: 3000 }),
    aPayment({ id: 'full-refund', kind: 'refund', refundOf: 'fully-refunded', amount: 5000 }),
    aPayment({ kind: 'writeOff' }),
  ],
};

test('only receipts with an unrefunded remainder are refundable', async () => {
  expect(await readRefundablePayments(await booksWith(records), 'project')).toMatchObject([
    { id: 'partly-refunded', refundableAmount: 7000 },
  ]);
});

test('the refund that is being edited does not reduce the refundable amount', async () => {
  expect(await readRefundablePayments(await booksWith(records), 'project', 'full-refund')).toMatchObject([
    { id: 'fully-refunded', refundableAmount: 5000 },
    { id: 'partly-refunded', refundableAmount: 7000 },
  ]);
});
