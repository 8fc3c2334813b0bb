import { render, screen } from '@testing-library/react-native';
import { booksWith, testLocale } from '../../../test/support/books';
import { aLogo, aSeller, numberedLines } from '../../../test/support/invoiceSamples';
import { anInvoice } from '../../../test/support/records';
import { settle, tap } from '../../../test/support/renderApp';
import { testServices } from '../../../test/support/services';
import { BooksContext } from '../../data/useLive';
import { formatFor } from '../../i18n/format';
import { DeviceProvider } from '../../ui/Device';
import { InvoicePreview } from './InvoicePreview';
import { wordInvoice } from './wordInvoice';

const balance = { paid: 4000, writtenOff: 0, due: 6000 };

async function preview(invoice) {
  render(
    <DeviceProvider services={testServices()}>
      <BooksContext value={await booksWith({ logos: [aLogo()] })}>
        <InvoicePreview invoice={invoice} balance={balance} />
      </BooksContext>
    </DeviceProvider>,
  );
  await settle();
}

const wordsIn = (value) =>
  typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(wordsIn);

test('the preview leaves out nothing but the headings of the PDF’s columns', async () => {
  const invoice = anInvoice(
    { logoId: 'logo' },
    {
      seller: aSeller({ paymentInstructions: 'By transfer', address: 'Quay 1' }),
      lines: numberedLines(2),
      taxNote: 'Reverse charge',
      note: 'Thank you',
      timesheet: [{ date: '2027-01-05', task: 'Review', note: 'First pass', seconds: 125 }],
    },
  );
  await preview(invoice);

  const { columns, factsTitle, timesheet, ...view } = wordInvoice(invoice, balance, formatFor(testLocale));
  const drawn = JSON.stringify(screen.toJSON());
  const words = wordsIn([view, { ...timesheet, columns: null }]);
  expect(words.filter((word) => !drawn.includes(word))).toEqual([]);
  expect(screen.getByLabelText('Amount due $60.00')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Logo')).toBeOnTheScreen();
});

test('a long invoice is shown sixty lines at a time', async () => {
  await preview(anInvoice({}, { lines: numberedLines(61) }));
  expect(screen.queryByText('Step 61.')).toBeNull();

  await tap('Show more (1 left)');

  expect(screen.getByText('Step 61.')).toBeOnTheScreen();
});
