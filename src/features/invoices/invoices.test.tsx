import type { DatabaseAdapter } from '@nozbe/watermelondb';
import { screen } from '@testing-library/react-native';
import { nodeStorage } from '../../../dev/server/nodeStorage';
import type { Records } from '../../../test/support/books';
import { aClient, anEntry, anInvoice, aPayment, aProject, at } from '../../../test/support/records';
import { expectFigures, openProject, renderApp, tap, type } from '../../../test/support/renderApp';
import { readSettings } from '../../data/settings';
import type { Services } from '../../services/services';

const basics = { clients: [aClient()], projects: [aProject()] };

async function openBuilder(records: Records = {}, services: Partial<Services> = {}) {
  const app = await renderApp({ records: { ...basics, entries: [anEntry()], ...records }, services });
  await openProject();
  await tap('Create invoice');
  await type('Business name', 'Juniper Studio');
  return app;
}

test('a failed write changes nothing, on disk or on screen, and can be tried again', async () => {
  const storage = nodeStorage(':memory:');
  let adapter: DatabaseAdapter;
  const { books, services } = await openBuilder(
    {},
    { storage: { ...storage, open: async (layout) => (adapter = await storage.open(layout)) } },
  );
  const execute = adapter!.unsafeExecute.bind(adapter!);
  const failingLast = jest
    .spyOn(adapter!, 'unsafeExecute')
    .mockImplementation((work, done) =>
      execute({ sqls: [...('sqls' in work ? work.sqls : []), ['insert into nowhere values (1)', []]] }, done),
    );
  await tap('Issue and share');

  expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
  expect(await books.count('invoices')).toBe(0);
  expect(await books.list('entries')).toMatchObject([{ invoiceId: null }]);
  expect((await readSettings(books)).nextSeq).toBe(1);
  expect(services.pdf.print).not.toHaveBeenCalled();

  failingLast.mockRestore();
  await tap('Issue and share');
  expect(await books.list('invoices')).toMatchObject([{ number: 'INV-2027-1', total: 4000 }]);
});

test('the preview issues, and an invoice whose PDF failed stays issued and can be shared again', async () => {
  const { books, services } = await openBuilder();
  jest.mocked(services.pdf.print).mockRejectedValueOnce(new Error('No printer'));
  await tap('Preview');
  await tap('Issue and share');
  expect(await screen.findByText(/The invoice is saved/)).toBeOnTheScreen();
  expect(await books.list('invoices')).toMatchObject([{ status: 'issued' }]);

  await tap('Share');
  expect(services.share.file).toHaveBeenCalledTimes(1);
});

test('a draft opens again as it was left', async () => {
  await openBuilder();
  await tap('Add line');
  await type('Description', 'Hosting');
  await type('Quantity', '3');
  await type('Unit price', '10');
  await tap('Add discount');
  await tap('Amount', 'radio');
  await type('Discount amount', '71');
  expect(await screen.findByText('The discount is more than the subtotal.')).toBeOnTheScreen();
  await type('Discount amount', '5');
  await tap('Booking API', 'checkbox');
  await tap('More actions');
  await tap('Save as draft');

  await tap('1 draft');
  await tap('Draft');
  await expectFigures({ Subtotal: '$30.00', Total: '$25.00' });
  expect(screen.getByRole('checkbox', { name: 'Booking API' })).not.toBeChecked();
});

test('issuing and voiding say first that they change an earlier payment’s tax', async () => {
  await openBuilder({
    clients: [aClient({ defaultTaxes: [{ name: 'VAT', percent: '19' }] })],
    payments: [aPayment({ amount: 4760 })],
  });
  await tap('Issue and share');
  expect(
    await screen.findByText(/\$7\.60 of the money already received will count as tax/),
  ).toBeOnTheScreen();
  await tap('Issue and share');

  await screen.findByRole('button', { name: 'Share' });
  await tap('More actions');
  await tap('Void');
  expect(await screen.findByText(/\$7\.60 of the money received will count as income/)).toBeOnTheScreen();
  await tap('Void');
  await tap('Back');
  await expectFigures({ Overpaid: '$7.60' });
});

test('the list filters and totals, and an overdue invoice is chased', async () => {
  const invoices = [
    anInvoice({ number: 'A-1', issueDate: '2026-12-18', dueDate: '2027-01-01' }),
    anInvoice({ number: 'A-2', currency: 'EUR', projectId: 'euro' }),
    anInvoice({ number: 'A-3', status: 'void' }),
  ];
  const { services } = await renderApp({
    records: { ...basics, projects: [aProject(), aProject({ id: 'euro', currency: 'EUR' })], invoices },
  });
  expect(await screen.findByText('Harbor Labs · 6 days overdue')).toBeOnTheScreen();
  await tap('Projects', 'tab');
  await tap('Invoices');
  await expectFigures({ Due: '€100.00 $100.00' });

  await tap('Overdue', 'radio');
  expect(screen.queryByText(/A-[23]/)).toBeNull();
  await tap(/^A-1/);
  await tap('More actions');
  await tap('Send a reminder');
  expect(services.share.text).toHaveBeenCalledWith(
    expect.stringContaining('Invoice A-1 was due on Jan 1, 2027, and $100.00 is still open'),
    { subject: 'Reminder about invoice A-1' },
  );
});

test.each([
  ['IBAN: DE89 3704 0044 0532 0130 00', { iban: 'DE89 3704 0044 0532 0130 00' }],
  ['https://pay.example/100.00USD', { paymentLink: 'https://pay.example/{amount}{currency}' }],
])('a reminder contains the payment details %s', async (expectedText, paymentDetails) => {
  const seller = { ...anInvoice().document.seller, ...paymentDetails };
  const { services } = await renderApp({
    records: { ...basics, invoices: [anInvoice({ number: 'A-1' }, { seller })] },
  });
  await tap('Projects', 'tab');
  await tap('Invoices');
  await tap(/^A-1/);
  await tap('More actions');
  await tap('Send a reminder');

  expect(services.share.text).toHaveBeenCalledWith(expect.stringContaining(expectedText), expect.anything());
});

test('a new invoice offers to open the project’s existing draft', async () => {
  await openBuilder();
  await tap('More actions');
  await tap('Save as draft');
  await tap('Create invoice');
  await tap(/You have a draft/);

  expect(await screen.findByText('Draft invoice')).toBeOnTheScreen();
});

test('the builder reports hours above the retainer’s allowance in the previous period', async () => {
  const retainer = aProject({
    billingModel: 'retainer',
    startDate: '2026-12-01',
    monthlyFees: [{ from: '2026-12-01', fee: 50_000 }],
    includedSeconds: 1800,
  });
  await openBuilder({ projects: [retainer], entries: [anEntry({ startedAt: at('2026-12-10T09:00') })] });

  expect(await screen.findByText(/0:30 over the 0:30 included\. Add a line/)).toBeOnTheScreen();
});
