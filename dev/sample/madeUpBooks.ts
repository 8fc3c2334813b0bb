import { billablePeriods } from '../../src/domain/billing/retainer';
import { sumOf } from '../../src/domain/collections';
import { composeInvoice, firstRequest, type InvoiceRequest } from '../../src/domain/invoicing/compose';
import type { LineWording, UnbilledEntry } from '../../src/domain/invoicing/offers';
import type { Ledger } from '../../src/domain/payments/ledger';
import { withInvoice, withPayment } from '../../src/domain/payments/ledgerChanges';
import { paymentFrom, type PaymentDetails } from '../../src/domain/payments/paymentDetails';
import type { Client } from '../../src/domain/records/client';
import type { Invoice } from '../../src/domain/records/invoice';
import type { Project } from '../../src/domain/records/project';
import type { Settings } from '../../src/domain/records/settings';
import { tableNames, type RecordOf, type Table } from '../../src/domain/records/tables';
import { entryDefaults, type Task } from '../../src/domain/records/work';
import type { PlainDate } from '../../src/domain/time/calendar';
import type { Books } from '../../src/data/store/books';

export interface Job {
  project: Project;
  client: Client;
  tasks: Task[];
  unbilled: UnbilledEntry[];
  ledger: Ledger;
}

/** Builds a history in memory with the app's own rules, so that every figure in it adds up. */
export class MadeUpBooks {
  readonly records = Object.fromEntries(tableNames.map((table) => [table, [] as unknown[]])) as {
    [Name in Table]: RecordOf<Name>[];
  };
  private readonly jobs: Job[] = [];
  private readonly invoiceOf = new Map<string, string>();
  private lastId = 0;

  constructor(
    private readonly settings: Settings,
    private readonly wording: LineWording,
  ) {}

  /** As long and as scattered as the app's own, so that indexes are as large. */
  newId(): string {
    const count = ++this.lastId;
    return [Math.imul(count, 2_654_435_761) >>> 0, count]
      .map((part) => part.toString(36).padStart(8, '0'))
      .join('');
  }

  addJob(project: Project, client: Client, taskTitles: readonly string[]): Job {
    const done = (place: number): boolean => project.status !== 'active' || place === 0;
    const tasks = taskTitles.map((title, sortOrder) => ({
      id: this.newId(),
      projectId: project.id,
      title,
      done: done(sortOrder),
      sortOrder,
    }));
    const job = {
      project,
      client,
      tasks,
      unbilled: [],
      ledger: { earned: 0, settledThrough: null, invoices: [], payments: [], shares: [] },
    };
    this.jobs.push(job);
    return job;
  }

  log(
    job: Job,
    { task, billable, ...work }: Omit<UnbilledEntry, 'id' | 'task'> & { task?: Task; billable: boolean },
  ): void {
    const id = this.newId();
    const { startedAt, seconds, note } = work;
    this.records.entries.push({
      ...entryDefaults,
      id,
      projectId: job.project.id,
      taskId: task?.id ?? null,
      startedAt,
      endedAt: startedAt + seconds * 1000,
      note,
      billable,
    });
    if (billable && job.project.billingModel === 'hourly')
      job.unbilled.push({ ...work, id, task: task?.title ?? '' });
  }

  /** Invoices all that is unbilled. Null if there is nothing. */
  invoice(job: Job, date: PlainDate, choices: Partial<InvoiceRequest> = {}): Invoice | null {
    const { project, client } = job;
    const { records, settings } = this;
    const own = <Item extends { projectId: string | null }>(items: Item[]): Item[] =>
      items.filter(({ projectId }) => projectId === project.id);
    const source = {
      project,
      client,
      settings,
      takenNumbers: new Set<string>(),
      availableRefundCredit: 0,
      entries: job.unbilled,
      revisions: own(records.revisions).filter(
        ({ id, status, extraCharge }) => status === 'done' && extraCharge > 0 && !this.invoiceOf.has(id),
      ),
      periods: billablePeriods(project, date).slice(own(records.closedPeriods).length),
      priceLeft: (project.price ?? 0) - sumOf(own(records.invoices), ({ slice }) => slice),
    };
    const { taken, ...composed } = composeInvoice(
      source,
      { ...firstRequest(source, date), ...choices },
      this.wording,
    );
    if (taken.length === 0) return null;

    const invoice = { ...composed.invoice, id: this.newId(), createdAt: Date.parse(date) };
    for (const offer of taken) {
      if (offer.kind === 'time') offer.entries.forEach(({ id }) => this.invoiceOf.set(id, invoice.id));
      if (offer.kind === 'revision') this.invoiceOf.set(offer.revisionId, invoice.id);
      if (offer.kind === 'period')
        records.closedPeriods.push({
          id: this.newId(),
          projectId: project.id,
          startsOn: offer.startsOn,
          invoiceId: invoice.id,
        });
    }
    records.invoices.push(invoice);
    settings.nextSeq++;
    job.unbilled = [];
    job.ledger = withInvoice(job.ledger, invoice, false);
    return invoice;
  }

  pay(job: Job, details: Omit<PaymentDetails, 'commission'>): void {
    const identity = { id: this.newId(), now: Date.parse(details.receivedOn) };
    const payment = paymentFrom({ ...details, commission: null }, identity, job.project, job.ledger);
    job.ledger = withPayment(job.ledger, payment, details.invoiceId);
  }

  /** Replaces all that the books hold, in one transaction. */
  saveTo(books: Books): Promise<void> {
    const { jobs, records } = this;
    const linked = <Work extends { id: string }>(work: Work): Work => ({
      ...work,
      invoiceId: this.invoiceOf.get(work.id) ?? null,
    });
    const all: typeof records = {
      ...records,
      settings: [this.settings],
      projects: jobs.map(({ project }) => project),
      tasks: jobs.flatMap(({ tasks }) => tasks),
      entries: records.entries.map(linked),
      revisions: records.revisions.map(linked),
      payments: jobs.flatMap(({ ledger }) => ledger.payments),
      allocations: jobs.flatMap(({ ledger, project }) =>
        ledger.shares.map((share) => ({ ...share, id: this.newId(), projectId: project.id })),
      ),
    };
    return books.write((transaction) => {
      for (const table of tableNames) {
        transaction.removeAll(table, '');
        transaction.insertAll(table, all[table]);
      }
    });
  }
}
