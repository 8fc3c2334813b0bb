import { groupBy, sumOf } from '../collections';
import { valueOfTime, type Minor } from '../money/exact';
import type { Project } from '../records/project';
import type { PlainDate } from '../time/calendar';
import { billablePeriods } from './retainer';

/** The sums of a project's stored records. All amounts are before tax. */
export interface BillingFacts {
  /** Before the invoices' refund credit, which `credited` already contains. */
  invoiced: Minor;
  invoicedOfPrice: Minor;
  unbilledTime: { seconds: number; rate: Minor }[];
  unbilledRevisions: Minor;
  closedPeriods: ReadonlySet<PlainDate>;
  paid: Minor;
  /** Refunds and write-offs. */
  credited: Minor;
}

export interface Balance {
  currency: string;
  billed: Minor;
  paid: Minor;
  outstanding: Minor;
  overpaid: Minor;
}

/** Billed is `invoiced + unbilledWork + unbilledRevisions - credited`. */
export interface Figures
  extends Balance, Pick<BillingFacts, 'invoiced' | 'invoicedOfPrice' | 'unbilledRevisions' | 'credited'> {
  /** The price, time or retainer periods that are not yet invoiced. */
  unbilledWork: Minor;
}

function unbilledWorkOf(project: Project, facts: BillingFacts, today: PlainDate): Minor {
  switch (project.billingModel) {
    case 'fixed':
      return Math.max(0, (project.price ?? 0) - facts.invoicedOfPrice);
    case 'hourly':
      return sumOf([...groupBy(facts.unbilledTime, ({ rate }) => rate)], ([rate, bands]) =>
        valueOfTime(
          sumOf(bands, ({ seconds }) => seconds),
          rate,
        ),
      );
    case 'retainer':
      return sumOf(billablePeriods(project, today), ({ startsOn, fee }) =>
        facts.closedPeriods.has(startsOn) ? 0 : fee,
      );
  }
}

export function figuresOf(project: Project, facts: BillingFacts, today: PlainDate): Figures {
  const { invoiced, invoicedOfPrice, unbilledRevisions, credited, paid } = facts;
  const unbilledWork = unbilledWorkOf(project, facts, today);
  const billed = Math.max(0, invoiced + unbilledWork + unbilledRevisions - credited);
  return {
    currency: project.currency,
    invoiced,
    invoicedOfPrice,
    unbilledWork,
    unbilledRevisions,
    credited,
    billed,
    paid,
    outstanding: Math.max(0, billed - paid),
    overpaid: Math.max(0, paid - billed),
  };
}

/** One balance for each currency, in the order first met. What one project overpaid never offsets another. */
export function addBalances(balances: readonly Balance[]): Balance[] {
  return [...groupBy(balances, ({ currency }) => currency)].map(([currency, group]) => ({
    currency,
    billed: sumOf(group, ({ billed }) => billed),
    paid: sumOf(group, ({ paid }) => paid),
    outstanding: sumOf(group, ({ outstanding }) => outstanding),
    overpaid: sumOf(group, ({ overpaid }) => overpaid),
  }));
}

/** The share of the budget that is billed, rounded up, once it is strictly above 90%. Otherwise null. */
export function budgetWarning({ budget, currency }: Project, totals: readonly Balance[]): number | null {
  if (!budget) return null;
  const billed = totals.find((total) => total.currency === currency)?.billed ?? 0;
  const percent = Number((BigInt(billed) * 100n + BigInt(budget - 1)) / BigInt(budget));
  return percent > 90 ? percent : null;
}
