import { withChange } from '../billing/datedRates';
import type { Minor } from '../money/exact';
import type { Project } from '../records/project';
import { startOfDay, type PlainDate } from '../time/calendar';

/** What a project has been through, which decides what can still change. */
export interface ProjectHistory {
  hasEntries: boolean;
  hasPayments: boolean;
  hasInvoices: boolean;
  hasSubProjects: boolean;
  invoicedOfPrice: Minor;
}

export const noHistory: ProjectHistory = {
  hasEntries: false,
  hasPayments: false,
  hasInvoices: false,
  hasSubProjects: false,
  invoicedOfPrice: 0,
};

type Lockable = 'currency' | 'billingModel' | 'startDate' | 'billingDay';

export function lockedTerms({ hasPayments, hasInvoices }: ProjectHistory): Lockable[] {
  if (hasInvoices) return ['currency', 'billingModel', 'startDate', 'billingDay'];
  return hasPayments ? ['currency'] : [];
}

/** The price, the latest hourly rate or the latest monthly fee. */
export function chargeOf({ billingModel, price, hourlyRates, monthlyFees }: Project): Minor | null {
  return (
    { fixed: price, hourly: hourlyRates.at(-1)?.rate, retainer: monthlyFees.at(-1)?.fee }[billingModel] ??
    null
  );
}

/** Sets the price, rate or fee from a day onwards or, with no day, for all work that is not yet invoiced. */
export function withCharge(project: Project, charge: Minor, from: PlainDate | null, zone: string): Project {
  const { billingModel, hourlyRates, monthlyFees } = project;
  return {
    ...project,
    price: billingModel === 'fixed' ? charge : null,
    hourlyRates:
      billingModel === 'hourly'
        ? withChange(hourlyRates, { from: from ? startOfDay(from, zone) : 0, rate: charge })
        : [],
    monthlyFees:
      billingModel === 'retainer' ? withChange(monthlyFees, { from: from ?? '1970-01-01', fee: charge }) : [],
  };
}

/** Records a new status from a day onwards, in place of any change on or after that day. */
export function withStatus(project: Project, status: Project['status'], on: PlainDate): Project {
  const earlier = project.statusChanges.filter((change) => change.on < on);
  const isChange = status !== (earlier.at(-1)?.status ?? 'active');
  return { ...project, status, statusChanges: isChange ? [...earlier, { on, status }] : earlier };
}

/** Moves a recorded change to another day. Null if that would put it out of order. */
export function withStatusDate(project: Project, index: number, on: PlainDate): Project | null {
  const { statusChanges } = project;
  if (on < (statusChanges[index - 1]?.on ?? on) || on > (statusChanges[index + 1]?.on ?? on)) return null;
  return {
    ...project,
    statusChanges: statusChanges.map((change, place) => (place === index ? { ...change, on } : change)),
  };
}

/** The charge for one more revision: nothing while included ones are left. */
export function nextRevisionCharge(
  { includedRevisions, revisionCharge }: Project,
  revisionsSoFar: number,
): Minor {
  return revisionsSoFar < (includedRevisions ?? 0) ? 0 : (revisionCharge ?? 0);
}

/** Completing or archiving a project stops its timer. */
export function endsWork(status: Project['status']): boolean {
  return status === 'completed' || status === 'archived';
}
