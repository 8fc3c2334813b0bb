import { backupOf } from '../../../test/support/backups';
import { booksWith } from '../../../test/support/books';
import { aClient, anEntry, anInvoice, aPayment, aProject, HOUR } from '../../../test/support/records';
import { checkBackup } from './checkBackup';

let good: string;

beforeAll(async () => {
  const books = await booksWith({
    clients: [aClient(), aClient({ id: 'other', name: 'Estúdio 工房 🎨' })],
    projects: [
      aProject(),
      aProject({ id: 'part', parentId: 'project' }),
      aProject({ id: 'third', billingModel: 'retainer' }),
    ],
    entries: [
      anEntry({ id: 'first', startedAt: HOUR, endedAt: 25 * HOUR, invoiceId: 'invoice' }),
      anEntry({ endedAt: null }),
      anEntry({ endedAt: null, projectId: 'part' }),
    ],
    invoices: [
      anInvoice({ id: 'invoice', number: 'A-1' }),
      anInvoice({ id: 'void', number: 'A-2', status: 'void' }),
      anInvoice({ status: 'draft', numberKey: null }),
      anInvoice({ status: 'draft', numberKey: null }),
    ],
    payments: [
      aPayment({ id: 'payment', amount: 15_000 }),
      aPayment({ id: 'refund', kind: 'refund', refundOf: 'payment', amount: 15_000 }),
    ],
    allocations: [
      { id: 'a', projectId: 'project', paymentId: 'payment', invoiceId: 'invoice', amount: 10_000 },
    ],
    manualRates: [{ id: 'rate', base: 'USD', quote: 'LKR', rate: '302', date: '2026-01-01' }],
  });
  good = await backupOf(books);
});

const problemOf = (text: string) =>
  checkBackup(text).then(
    () => null,
    (error) => error.problem,
  );

/** The good backup, with the value at a dotted path replaced. */
function changed(path: string, value: unknown) {
  const json = JSON.parse(good);
  const keys = path.split('.');
  const last = keys.pop()!;
  keys.reduce((parent, key) => parent[key], json)[last] = value;
  return JSON.stringify(json);
}

test.each([
  ['a byte-order mark', () => `\ufeff${good}`],
  ['Windows line ends', () => good.replaceAll('\n', '\r\n')],
  ['old Mac line ends', () => good.replaceAll('\n', '\r')],
  ['an editor’s indentation', () => JSON.stringify(JSON.parse(good), null, 4)],
])('%s makes no difference', async (_, text) => {
  expect(await checkBackup(text())).toEqual(await checkBackup(good));
  expect(await problemOf(text().slice(0, -40))).toEqual({ cause: 'cutShort' });
});

test('a backup is plain ASCII, and other characters come back whole', async () => {
  expect(good).toMatch(/^[ -~\n]+$/);
  expect((await checkBackup(good)).tables.clients[1].name).toBe('Estúdio 工房 🎨');
});

test('a file cut at any point is called cut short', async () => {
  const causes = new Set();
  for (let length = 1; length < good.trimEnd().length; length++)
    causes.add((await problemOf(good.slice(0, length))).cause);

  expect([...causes]).toEqual(['cutShort']);
});

test.each([
  ['empty', () => ' \n'],
  ['notABackup', () => 'Client,Project,Hours\nHarbor Labs,API,2'],
  ['notABackup', () => '%PDF-1.7'],
  ['notABackup', () => 'null'],
  ['notABackup', () => '{"version":9,"tables":{}}'],
  ['newerVersion', () => '{"format":"freelancer-tracker-backup","version":2,"other":[]}'],
  ['damaged', () => good.replace('"clients":[', '"clients"[')],
  ['damaged', () => changed('version', '1')],
  ['damaged', () => changed('savedAt', 'yesterday')],
  ['missingTable', () => changed('tables.payments', undefined)],
  ['missingTable', () => changed('tables.settings', [])],
])('the cause is named: %s', async (cause, text) => {
  expect(await problemOf(text())).toMatchObject({ cause });
});

const newestFirst = [
  { from: 5, rate: 1 },
  { from: 4, rate: 2 },
];

test.each([
  ['clients.1', 7, 'clients 2 notARecord '],
  ['payments.0.amount', '15000', 'payments 1 badField amount'],
  ['entries.1.note', undefined, 'entries 2 badField note'],
  ['clients.1.id', '../../books', 'clients 2 badField id'],
  ['invoices.1.document.lines.0.amount', 0.5, 'invoices 2 badField document.lines.0.amount'],
  ['entries.2.id', 'first', 'entries 3 duplicate id'],
  ['entries.2.projectId', 'project', 'entries 3 duplicate projectId'],
  ['invoices.1.numberKey', 'a-1', 'invoices 2 duplicate numberKey'],
  ['projects.2.clientId', 'gone', 'projects 3 missingReference clientId'],
  ['entries.0.taskId', 'constructor', 'entries 1 missingReference taskId'],
  ['settings.0.logoId', 'gone', 'settings 1 missingReference logoId'],
  ['entries.0.endedAt', HOUR, 'entries 1 endNotAfterStart endedAt'],
  ['entries.0.endedAt', 25 * HOUR + 1000, 'entries 1 longerThanADay endedAt'],
  ['entries.0.invoiceId', 'void', 'entries 1 invoiceNotIssued invoiceId'],
  ['entries.0.projectId', 'third', 'entries 1 otherProject invoiceId'],
  ['projects.2.parentId', 'part', 'projects 3 nestedTooDeep parentId'],
  ['projects.2.parentId', 'third', 'projects 3 nestedTooDeep parentId'],
  ['projects.1.clientId', 'other', 'projects 2 otherClientThanParent clientId'],
  ['projects.0.hourlyRates', newestFirst, 'projects 1 outOfOrder hourlyRates'],
  ['invoices.0.numberKey', null, 'invoices 1 badField numberKey'],
  ['invoices.1.number', 'A-1', 'invoices 2 badField numberKey'],
  ['invoices.0.detached', { on: '2027-01-07', paid: 10_000, writtenOff: 1 }, 'invoices 1 overpaid detached'],
  ['projects.2.startDate', '0026-01-01', 'projects 3 badField startDate'],
  ['payments.0.tax', 15_001, 'payments 1 aboveAmount tax'],
  ['payments.0.settlesTax', 15_001, 'payments 1 aboveAmount settlesTax'],
  ['invoices.0.currency', 'EUR', 'invoices 1 otherCurrency currency'],
  ['invoices.0.document.lines.0.amount', 9000, 'invoices 1 wrongTotal document'],
  ['invoices.0.preTax', 9000, 'invoices 1 wrongTotal preTax'],
  ['invoices.0.total', 10_001, 'invoices 1 wrongTotal total'],
  ['allocations.0.amount', 10_001, 'invoices 1 overpaid total'],
  ['allocations.0.projectId', 'third', 'allocations 1 otherProject paymentId'],
  ['payments.0.settles', 9999, 'payments 1 overAllocated settles'],
  ['payments.0.commission', 15_001, 'payments 1 aboveAmount commission'],
  ['payments.1.amount', 15_001, 'payments 1 overRefunded amount'],
  ['payments.1.refundOf', null, 'payments 2 badField refundOf'],
  ['payments.1.refundOf', 'refund', 'payments 2 badField refundOf'],
  ['payments.1.projectId', 'third', 'payments 2 otherProject refundOf'],
  ['manualRates.0.quote', 'USD', 'manualRates 1 badField quote'],
])('%s set to %j is refused as: %s', async (path, value, expected) => {
  const { table, position, problem, field } = await problemOf(changed(`tables.${path}`, value));

  expect(`${table} ${position} ${problem} ${field}`).toBe(expected);
});

test('a wrong record is named to the user, but not in the error’s message', async () => {
  await expect(checkBackup(changed('tables.clients.0.defaultCurrency', 'ZZZ'))).rejects.toMatchObject({
    message: 'wrongRecord',
    problem: { label: 'Harbor Labs' },
  });
});
