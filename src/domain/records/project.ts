import * as v from 'valibot';
import { amount, count, currency, date, id, idIn, instant, line, name, percent, positive } from './fields';

export const billingModels = ['fixed', 'hourly', 'retainer'] as const;
export const projectStatuses = ['active', 'paused', 'completed', 'archived'] as const;

export const project = v.object({
  id,
  clientId: idIn('clients'),
  parentId: v.nullable(idIn('projects')),
  name,
  /** A place in the theme's palette, which wraps around. */
  color: count,
  billingModel: v.picklist(billingModels),
  currency,
  price: v.nullable(amount),
  /** Both oldest first. The first rate or fee also covers all earlier time. */
  hourlyRates: v.array(v.object({ from: instant, rate: amount })),
  monthlyFees: v.array(v.object({ from: date, fee: amount })),
  billingDay: v.nullable(v.pipe(positive, v.maxValue(28))),
  platformId: v.nullable(idIn('platforms')),
  commissionPct: percent,
  workSource: line,
  budget: v.nullable(amount),
  status: v.picklist(projectStatuses),
  /** Oldest first, ending in `status`. A project is active until its first change. */
  statusChanges: v.array(v.object({ on: date, status: v.picklist(projectStatuses) })),
  startDate: date,
  deadline: v.nullable(date),
  includedRevisions: v.nullable(count),
  revisionCharge: v.nullable(amount),
  /** The time that a retainer includes in each period. */
  includedSeconds: v.nullable(count),
  /** Imported history ends here. Payments up to this day that pay no invoice are income and settle nothing. */
  settledThrough: v.nullable(date),
  createdAt: instant,
});
export type Project = v.InferOutput<typeof project>;

type Essentials =
  'id' | 'clientId' | 'name' | 'color' | 'billingModel' | 'currency' | 'startDate' | 'createdAt';

/** A project's optional fields, as they are until someone fills them in. */
export const projectDefaults: Omit<Project, Essentials> = {
  parentId: null,
  price: null,
  hourlyRates: [],
  monthlyFees: [],
  billingDay: null,
  platformId: null,
  commissionPct: '0',
  workSource: '',
  budget: null,
  status: 'active',
  statusChanges: [],
  deadline: null,
  includedRevisions: null,
  revisionCharge: null,
  includedSeconds: null,
  settledThrough: null,
};

/** A retainer period that is no longer open: invoiced or, with no invoice, waived. */
export const closedPeriod = v.object({
  id,
  projectId: idIn('projects'),
  startsOn: date,
  invoiceId: v.nullable(idIn('invoices')),
});
