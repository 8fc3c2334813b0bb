import type { Table } from '../../domain/records/tables';

export interface Index {
  on: string;
  where?: string;
  unique?: true;
}

/** A query uses a partial index only if it repeats the index's condition, so they share this text. */
export const UNBILLED_ENTRY = 'invoiceId is null and billable = 1 and settled = 0 and endedAt is not null';

/** Unique indexes enforce rules. The others end in the columns that their sums read, to spare the table. */
export const indexes: Partial<Record<Table, Record<string, Index>>> = {
  entries: {
    running: { on: 'projectId', where: 'endedAt is null', unique: true },
    byStart: { on: 'startedAt, endedAt, projectId, settled' },
    byProject: { on: 'projectId, startedAt, endedAt, settled' },
    unbilled: { on: 'projectId, startedAt, endedAt, invoiceId, billable, settled', where: UNBILLED_ENTRY },
    settled: { on: 'projectId, startedAt, endedAt, settled', where: 'settled = 1' },
    byTask: { on: 'taskId, startedAt, endedAt', where: 'taskId is not null' },
    byInvoice: { on: 'invoiceId', where: 'invoiceId is not null' },
  },
  projects: { byClient: { on: 'clientId' } },
  tasks: { byProject: { on: 'projectId, sortOrder' } },
  revisions: { byProject: { on: 'projectId' } },
  closedPeriods: { once: { on: 'projectId, startsOn', unique: true } },
  invoices: {
    number: { on: 'numberKey', unique: true },
    byProject: { on: 'projectId, status, preTax, refundCredit, slice, total, id' },
  },
  payments: { byProject: { on: 'projectId, createdAt' }, byDate: { on: 'receivedOn' } },
  allocations: {
    byProject: { on: 'projectId' },
    byInvoice: { on: 'invoiceId, amount' },
    once: { on: 'paymentId, invoiceId', unique: true },
  },
  referenceRates: { once: { on: 'currency, date', unique: true } },
};
