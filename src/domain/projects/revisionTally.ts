import { sumOf } from '../collections';
import type { Minor } from '../money/exact';
import type { Revision } from '../records/work';

export interface RevisionTally {
  count: number;
  charged: number;
  /** Charges that are billed once their revisions are done. */
  pending: Minor;
}

export function tallyOf(revisions: readonly Revision[]): RevisionTally {
  return {
    count: revisions.length,
    charged: revisions.filter(({ extraCharge }) => extraCharge > 0).length,
    pending: sumOf(revisions, ({ status, invoiceId, extraCharge }) =>
      status === 'done' || invoiceId ? 0 : extraCharge,
    ),
  };
}
