import { testLocale } from '../../../test/support/books';
import { aSeller, numberedLines } from '../../../test/support/invoiceSamples';
import { anInvoice } from '../../../test/support/records';
import { formatFor } from '../../i18n/format';
import { wordInvoice } from './wordInvoice';

function viewOf(fields = {}, document = {}, { paid = 0, writtenOff = 0 } = {}) {
  const invoice = anInvoice(fields, { seller: aSeller(), ...document });
  return wordInvoice(
    invoice,
    { paid, writtenOff, due: invoice.total - paid - writtenOff },
    formatFor(testLocale),
  );
}

const texts = (pairs) => pairs.map(({ label, value }) => `${label} ${value}`);

test('a time line has hours and minutes, and seconds when there are any', () => {
  const [line] = numberedLines(1);
  const { lines } = viewOf({}, { lines: [line, { ...line, seconds: 125, unitPrice: 4000, amount: 139 }] });
  expect(lines).toMatchObject([
    { quantity: '0:46', unitPrice: '48.00', amount: '36.80' },
    { quantity: '0:02:05', unitPrice: '40.00', amount: '1.39' },
  ]);
});

test('the sums lead from the subtotal to the amount due', () => {
  const view = viewOf(
    { preTax: 90_000, total: 107_100 },
    {
      subtotal: 100_000,
      discount: { kind: 'percent', percent: '10' },
      discountAmount: 10_000,
      taxes: [{ name: 'VAT', percent: '19', amount: 17_100 }],
    },
    { paid: 50_000, writtenOff: 100 },
  );
  expect(texts([...view.sums, view.due])).toEqual([
    'Subtotal $1,000.00',
    'Discount 10% -$100.00',
    'Before tax $900.00',
    'VAT 19% $171.00',
    'Total $1,071.00',
    'Already received -$500.00',
    'Written off -$1.00',
    'Amount due $570.00',
  ]);
});

test.each([
  ['issued', {}, '', '$100.00', true],
  ['issued', { paid: 4000 }, '', '$60.00', true],
  ['issued', { paid: 10_000 }, 'Paid', '$0.00', false],
  ['issued', { paid: 4000, writtenOff: 6000 }, 'Settled', '$0.00', false],
  ['draft', {}, 'Draft', '$100.00', false],
  ['void', {}, 'Void', '$0.00', false],
])('%s with %j is stamped %j and shows %s due', (status, settled, stamp, due, hasCode) => {
  const view = viewOf({ status }, {}, settled);
  expect([view.stamp, view.due.value, Boolean(view.payment?.code)]).toEqual([stamp, due, hasCode]);
});

test('a Pix key or UPI ID is shown only in the currency that it can receive', () => {
  const labels = (currency) => viewOf({ currency }).payment.accounts.map(({ label }) => label);
  expect(labels('USD')).toEqual(['IBAN', 'BIC', 'Reference']);
  expect(labels('BRL')).toEqual(['IBAN', 'BIC', 'Pix key', 'Reference']);
  expect(labels('INR')).toEqual(['IBAN', 'BIC', 'UPI ID', 'Reference']);
});

test('parts with nothing to say are left out', () => {
  const view = viewOf({}, { seller: anInvoice().document.seller, workPeriod: null });
  expect(view).toMatchObject({ payment: null, note: null, timesheet: null, buyer: { details: [] } });
  expect(texts(view.facts)).toEqual(['Issue date Jan 7, 2027', 'Due date Jan 21, 2027', 'Currency USD']);
});

test('a client with a company is billed as the company', () => {
  const buyer = {
    ...anInvoice().document.buyer,
    name: 'Accounts',
    company: 'Harbor Labs B.V.',
    taxId: 'NL1',
  };
  expect(viewOf({}, { buyer }).buyer).toMatchObject({
    name: 'Harbor Labs B.V.',
    details: ['Accounts', 'Tax ID NL1'],
  });
});
