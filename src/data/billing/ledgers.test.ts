import fc from 'fast-check';
import { bookkeeping } from '../../../test/support/bookkeeping';
import { booksWith } from '../../../test/support/books';
import { aClient, aProject, at } from '../../../test/support/records';
import { withPayment } from '../../domain/payments/ledgerChanges';
import { paymentFrom } from '../../domain/payments/paymentDetails';
import { readLedger } from './ledgers';

const TODAY = '2027-01-07';
const NOW = at(`${TODAY}T15:00`);

test('saving a receipt with the partial ledger gives the same result as with the full ledger', async () => {
  const project = aProject({ billingModel: 'fixed', price: 100_000, commissionPct: '10' });
  // A repeated id corrects the earlier payment. Index 3 selects no invoice.
  const receipt = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    amount: fc.integer({ min: 1, max: 20_000 }),
    invoiceIndex: fc.nat(3),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(receipt, { minLength: 6 }), async (receipts) => {
      const books = await booksWith({ clients: [aClient()], projects: [project] });
      const { issue, pay } = bookkeeping(books);
      const issueSlice = () =>
        issue({ slice: { kind: 'amount', amount: 13_866 }, taxes: [{ name: 'VAT', percent: '19' }] });
      const invoiceIds = [await issueSlice(), await issueSlice(), await issueSlice(), null];

      for (const { id, amount, invoiceIndex } of receipts) {
        const invoiceId = invoiceIds[invoiceIndex];
        const details = { kind: 'partial', amount, receivedOn: TODAY, commission: null, invoiceId } as const;
        const fullLedger = await readLedger(books, project.id, TODAY);
        const payment = paymentFrom(details, { id, now: NOW }, project, fullLedger);
        const expectedLedger = withPayment(fullLedger, payment, invoiceId);

        await pay(amount, { id, invoiceId });

        const savedLedger = await readLedger(books, project.id, TODAY);
        expect(savedLedger.payments).toEqual(expectedLedger.payments);
        expect(new Set(savedLedger.shares)).toEqual(new Set(expectedLedger.shares));
      }
    }),
    { numRuns: 20 },
  );
});
