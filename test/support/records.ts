import { clientDefaults, type Client } from '../../src/domain/records/client';
import type { Invoice, InvoiceDocument } from '../../src/domain/records/invoice';
import { firstSettings } from '../../src/domain/records/settings';
import type { Payment } from '../../src/domain/records/payment';
import { projectDefaults, type Project } from '../../src/domain/records/project';
import { entryDefaults, type Entry, type Revision, type Task } from '../../src/domain/records/work';

let made = 0;
const nextId = (kind: string) => `${kind}-${++made}`;

export const HOUR = 3_600_000;

/** An instant from a UTC time such as `2027-01-07T09:00`. */
export const at = (time: string) => Date.parse(`${time}Z`);

export const aClient = (fields: Partial<Client> = {}): Client => ({
  ...clientDefaults,
  id: 'client',
  name: 'Harbor Labs',
  defaultCurrency: 'USD',
  createdAt: 0,
  ...fields,
});

/** Hourly at 40.00 USD, for `aClient()`. */
export const aProject = (fields: Partial<Project> = {}): Project => ({
  ...projectDefaults,
  id: 'project',
  clientId: 'client',
  name: 'Booking API',
  color: 0,
  billingModel: 'hourly',
  currency: 'USD',
  hourlyRates: (fields.billingModel ?? 'hourly') === 'hourly' ? [{ from: 0, rate: 4000 }] : [],
  startDate: '2026-01-01',
  createdAt: 0,
  ...fields,
});

/** An hour on `aProject()`. */
export function anEntry(fields: Partial<Entry> = {}): Entry {
  const startedAt = fields.startedAt ?? at('2027-01-07T09:00');
  const id = nextId('entry');
  return { ...entryDefaults, id, projectId: 'project', startedAt, endedAt: startedAt + HOUR, ...fields };
}

export const aTask = (fields: Partial<Task> = {}): Task => ({
  id: nextId('task'),
  projectId: 'project',
  title: 'Code review',
  done: false,
  sortOrder: made,
  ...fields,
});

export const aRevision = (fields: Partial<Revision> = {}): Revision => ({
  id: nextId('revision'),
  projectId: 'project',
  title: 'Extra export format',
  requestedOn: '2027-01-05',
  status: 'done',
  extraCharge: 5000,
  invoiceId: null,
  createdAt: made,
  ...fields,
});

export const aPayment = (fields: Partial<Payment> = {}): Payment => ({
  id: nextId('payment'),
  projectId: 'project',
  kind: 'partial',
  receivedOn: '2027-01-07',
  currency: 'USD',
  amount: 10_000,
  commission: 0,
  tax: 0,
  settles: fields.amount ?? 10_000,
  settlesTax: fields.tax ?? 0,
  credit: 0,
  refundOf: null,
  rateToReporting: null,
  rateCurrency: null,
  note: '',
  createdAt: made,
  ...fields,
});

/** Issued for `aProject()`: 2:30 at 40.00, with no tax. */
export function anInvoice(fields: Partial<Invoice> = {}, document: Partial<InvoiceDocument> = {}): Invoice {
  const id = nextId('invoice');
  const number = fields.number ?? `INV-2027-${made}`;
  return {
    id,
    projectId: 'project',
    status: 'issued',
    number,
    numberKey: number.toLowerCase(),
    issueDate: '2027-01-07',
    dueDate: '2027-01-21',
    currency: 'USD',
    refundCredit: 0,
    preTax: 10_000,
    total: 10_000,
    slice: 0,
    detached: null,
    logoId: null,
    createdAt: made,
    draft: null,
    document: {
      seller: { ...firstSettings('USD', 'US').business, name: 'Juniper Studio' },
      buyer: { name: 'Harbor Labs', company: '', address: '', country: '', taxId: '', email: '' },
      projectName: 'Booking API',
      workPeriod: { first: '2027-01-04', last: '2027-01-07' },
      lines: [
        { kind: 'time', label: 'Booking API', detail: '', seconds: 9000, unitPrice: 4000, amount: 10_000 },
      ],
      subtotal: 10_000,
      discount: null,
      discountAmount: 0,
      taxes: [],
      taxNote: '',
      note: '',
      timesheet: [],
      ...document,
    },
    ...fields,
  };
}
