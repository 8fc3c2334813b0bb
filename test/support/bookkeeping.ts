import { readBilledProject } from '../../src/data/billing/billedProjects';
import { readLedgerOf } from '../../src/data/billing/ledgers';
import { savePayment } from '../../src/data/billing/payments';
import { issueInvoice } from '../../src/data/invoices/issuing';
import { readInvoice } from '../../src/data/invoices/list';
import { readInvoiceSource } from '../../src/data/invoices/source';
import type { Books } from '../../src/data/store/books';
import { firstRequest, type InvoiceRequest } from '../../src/domain/invoicing/compose';
import type { PaymentDetails } from '../../src/domain/payments/paymentDetails';
import { takingsOf } from '../../src/domain/payments/takings';
import { formatFor } from '../../src/i18n/format';
import { lineWording } from '../../src/i18n/lineWording';
import { testLocale } from './books';
import { at } from './records';

const wording = lineWording(formatFor(testLocale));

/** One project's money on one day, through the functions that the screens call. */
export function bookkeeping(books: Books, { projectId = 'project', today = '2027-01-07' } = {}) {
  const now = at(`${today}T15:00`);
  const source = () => readInvoiceSource(books, projectId, today, 'UTC');
  const order = async (changes: Partial<InvoiceRequest> = {}) => {
    const request = { ...firstRequest(await source(), today), businessName: 'Juniper Studio', ...changes };
    return { projectId, request, wording, now, zone: 'UTC' };
  };
  return {
    source,
    order,
    issue: async (changes?: Partial<InvoiceRequest>) => issueInvoice(books, await order(changes)),
    pay: (amount: number, details: Partial<PaymentDetails> & { id?: string } = {}) =>
      savePayment(
        books,
        {
          projectId,
          kind: 'partial',
          amount,
          receivedOn: today,
          commission: null,
          invoiceId: null,
          ...details,
        },
        { now, today },
      ),
    async invoice(id: string) {
      const { invoice, listed } = (await readInvoice(books, id, today))!;
      return { ...invoice, ...listed };
    },
    async figures() {
      const billed = await readBilledProject(books, projectId, today);
      return { ...billed.figures, ...takingsOf([await readLedgerOf(books, billed)]) };
    },
  };
}
