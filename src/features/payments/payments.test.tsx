import { screen, waitFor } from '@testing-library/react-native';
import { aClient, anInvoice, aPayment, aProject } from '../../../test/support/records';
import { expectFigures, openProject, renderApp, tap, type } from '../../../test/support/renderApp';
import { saveManualRate } from '../../data/rates/manualRates';
import type { Payment } from '../../domain/records/payment';

async function open(...payments: Payment[]) {
  const project = aProject({ billingModel: 'fixed', price: 60_000, commissionPct: '10' });
  const app = await renderApp({ records: { clients: [aClient()], projects: [project], payments } });
  await openProject();
  return app;
}

async function openWithBrlRate() {
  const { books } = await open();
  await saveManualRate(books, { id: 'rate', base: 'USD', quote: 'BRL', rate: '5.319', date: '2027-01-07' });
}

async function startPaymentIn(currency: string) {
  await tap('Add payment');
  await tap(/^Currency,/);
  await type('Search', currency);
  await tap(currency);
}

test('editing what you receive sets the commission', async () => {
  const { books } = await open();
  await tap('Add payment');
  await type('You receive', '601');
  await tap('Save');
  expect(screen.getByText('You cannot receive more than the client paid.')).toBeOnTheScreen();

  await type('You receive', '571,50');
  await tap('Save');
  expect(await books.list('payments')).toMatchObject([{ kind: 'final', amount: 60_000, commission: 2850 }]);
});

test('a saved payment keeps its commission until the user asks to correct it', async () => {
  const payment = aPayment({ amount: 20_000, commission: 4000 });
  const { books } = await open(payment);
  await tap('Partial');
  await tap('Save');
  expect(await books.list('payments')).toEqual([payment]);

  await tap('Partial');
  await tap('Use 10%');
  await tap('Save');
  await expectFigures({ Net: '$180.00' });
});

test('Settles is prefilled with the converted amount', async () => {
  await openWithBrlRate();
  await startPaymentIn('BRL');
  await type('Client paid', '1595.70');
  await screen.findByDisplayValue('300.00');
  await tap('Save');

  await expectFigures({ Outstanding: '$300.00', Net: '$270.00' });
});

test('changing the currency converts the prefilled amount', async () => {
  await openWithBrlRate();
  await startPaymentIn('BRL');

  expect(await screen.findByDisplayValue(/^3,?191\.40$/)).toBe(screen.getByLabelText('Client paid'));
  expect(screen.getByLabelText('Settles')).toHaveDisplayValue('600.00');
});

test('a write-off does not keep a prefilled amount that was converted to another currency', async () => {
  await openWithBrlRate();
  await startPaymentIn('BRL');
  await screen.findByDisplayValue(/^3,?191\.40$/);
  await tap('Write-off', 'radio');

  expect(screen.getByLabelText('Written off')).toHaveDisplayValue('600.00');
});

test('a write-off keeps a typed amount', async () => {
  await open();
  await tap('Add payment');
  await type('Client paid', '25');
  await tap('Write-off', 'radio');

  expect(screen.getByLabelText('Written off')).toHaveDisplayValue('25.00');
});

test('changing to a currency without a rate clears the prefilled amount', async () => {
  await open();
  await startPaymentIn('LKR');

  await waitFor(() => expect(screen.getByLabelText('Client paid')).toHaveDisplayValue(''));
});

test('a payment that differs only by the bank’s rate can settle the amount due in full', async () => {
  await openWithBrlRate();
  await startPaymentIn('BRL');
  await type('Client paid', '3100');
  await tap(/close to the \$600\.00 due/);
  await tap('Save');

  await expectFigures({ Outstanding: '$0.00' });
});

test('a write-off cannot exceed the amount due on its invoice', async () => {
  const project = aProject({ billingModel: 'fixed', price: 60_000 });
  await renderApp({ records: { clients: [aClient()], projects: [project], invoices: [anInvoice()] } });
  await openProject();
  await tap('Add payment');
  await tap('Write-off', 'radio');
  await type('Written off', '101');
  await tap('Save');

  expect(screen.getByText('Only $100.00 is still owed.')).toBeOnTheScreen();
});

test('with no rate the payment saves, and settles once it is filled in', async () => {
  await open();
  await startPaymentIn('LKR');
  await type('Client paid', '50000');
  await tap('Save');
  await expectFigures({ Outstanding: '$600.00' });

  await tap(/rate missing/);
  await type('Settles', '165');
  await tap('Save');
  await expectFigures({ Outstanding: '$435.00' });
});

test('a deposit is refunded and the rest written off', async () => {
  await open(aPayment({ kind: 'deposit', amount: 30_000, commission: 3000 }));
  await tap('Deposit');
  await tap('Refund this payment');
  await type('You refunded', '301');
  await tap('Save');
  expect(screen.getByText('Only $300.00 of that payment is left to refund.')).toBeOnTheScreen();
  await type('You refunded', '300');
  await tap('Save');

  await tap('Add payment');
  await tap('Write-off', 'radio');
  await tap('Save');
  await expectFigures({ Billed: '$0.00', Paid: '$0.00', Net: '$0.00', Outstanding: '$0.00' });
});

test('the form opens without an error when nothing is owed', async () => {
  await open(aPayment({ amount: 60_000 }));
  await tap('Add payment');
  await type('Note', 'Advance');

  expect(screen.queryByText('Fill this in to save.')).toBeNull();
});

test('correcting the amount recalculates a typed "You receive"', async () => {
  await open();
  await tap('Add payment');
  await type('Client paid', '100');
  await type('You receive', '78');
  await type('Client paid', '500');

  expect(screen.getByLabelText('You receive')).toHaveDisplayValue('450.00');
});
