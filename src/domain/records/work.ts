import * as v from 'valibot';
import { amount, count, date, id, idIn, instant, line, name, text } from './fields';

export const task = v.object({
  id,
  projectId: idIn('projects'),
  title: name,
  done: v.boolean(),
  sortOrder: count,
});
export type Task = v.InferOutput<typeof task>;

/** Entries start and end on whole seconds, so that the time on an invoice is exactly what is charged. */
const wholeSecond = v.pipe(instant, v.multipleOf(1000));

export const entry = v.object({
  id,
  projectId: idIn('projects'),
  taskId: v.nullable(idIn('tasks')),
  startedAt: wholeSecond,
  /** Null while the timer runs. */
  endedAt: v.nullable(wholeSecond),
  note: text,
  billable: v.boolean(),
  invoiceId: v.nullable(idIn('invoices')),
  /** Settled elsewhere: it counts as hours, but is never billed and stays out of net per hour. */
  settled: v.boolean(),
  /** Cleared by an edit, so that undoing the import leaves the entry alone. */
  importId: v.nullable(idIn('imports')),
  /** Identifies the row that it came from and outlives edits, so that no row is imported twice. */
  importKey: v.nullable(line),
});
export type Entry = v.InferOutput<typeof entry>;

/** An entry's optional fields, as they are until someone fills them in. */
export const entryDefaults: Omit<Entry, 'id' | 'projectId' | 'startedAt' | 'endedAt'> = {
  taskId: null,
  note: '',
  billable: true,
  invoiceId: null,
  settled: false,
  importId: null,
  importKey: null,
};

export const revisionStatuses = ['requested', 'inProgress', 'done'] as const;

export const revision = v.object({
  id,
  projectId: idIn('projects'),
  title: name,
  requestedOn: date,
  status: v.picklist(revisionStatuses),
  extraCharge: amount,
  invoiceId: v.nullable(idIn('invoices')),
  createdAt: instant,
});
export type Revision = v.InferOutput<typeof revision>;
