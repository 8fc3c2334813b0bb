import { screen } from '@testing-library/react-native';
import { aClient, aPayment, aProject } from '../../../test/support/records';
import { expectFigures, openProject, renderApp, tap, type } from '../../../test/support/renderApp';
import type { Payment } from '../../domain/records/payment';

async function open(...payments: Payment[]) {
  const project = aProject({ billingModel: 'fixed', price: 60_000, commissionPct: '10' });
  const app = await renderApp({ records: { clients: [aClient()], projects: [project], payments } });
  await openProject();
  return app;
}

async function payIn(currency: string, amount: string) {
  await tap('Add payment');
  await tap(/^Currency,/);
  await type('Search', currency);
  await tap(currency);
  await type('Client paid', amount);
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

test('what another currency settles is prefilled when there is a rate', async () => {
  const { books } = await open();
  await books.write((transaction) =>
    transaction.insert('manualRates', {
      id: 'rate',
      base: 'USD',
      quote: 'BRL',
      rate: '5.319',
      date: '2027-01-07',
    }),
  );
  await payIn('BRL', '3191.40');
  expect(await screen.findByDisplayValue('600.00')).toBe(screen.getByLabelText('Settles'));
  await tap('Save');

  await expectFigures({ Outstanding: '$0.00', Net: '$540.00' });
});

test('with no rate the payment saves, and settles once it is filled in', async () => {
  await open();
  await payIn('LKR', '50000');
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
