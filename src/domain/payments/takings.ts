import { sumOf } from '../collections';
import { scale, type Minor } from '../money/exact';
import { calculateIncome } from '../money/income';
import { getAmountDue, purposeOf, receivedFor, type Ledger, type Receivable } from './ledger';

/** What a project has brought in, in its own currency. */
export interface Takings {
  tips: Minor;
  /** Payments for work that was settled elsewhere. */
  history: Minor;
  commission: Minor;
  tax: Minor;
  net: Minor;
  /** Net without `history`, whose hours are left out of net per hour too. */
  netOfOwnWork: Minor;
}

export function takingsOf(ledgers: readonly Ledger[]): Takings {
  const incomes = ledgers.flatMap((ledger) =>
    ledger.payments.map((payment) => {
      const amount = payment.settles ?? 0;
      const commission = scale(payment.commission, amount, payment.amount);
      return {
        purpose: purposeOf(ledger, payment),
        ...calculateIncome({ kind: payment.kind, amount, tax: payment.settlesTax, commission }),
      };
    }),
  );
  return {
    tips: sumOf(ledgers, (ledger) => receivedFor(ledger, 'tip')),
    history: sumOf(ledgers, (ledger) => receivedFor(ledger, 'history')),
    commission: sumOf(incomes, ({ commission }) => commission),
    tax: sumOf(incomes, ({ tax }) => tax),
    net: sumOf(incomes, ({ net }) => net),
    netOfOwnWork: sumOf(incomes, ({ purpose, net }) => (purpose === 'history' ? 0 : net)),
  };
}

/** The part of what is due on an invoice that is not tax. */
export function preTaxDue({ preTax, total }: Pick<Receivable, 'preTax' | 'total'>, due: Minor): Minor {
  return due === 0 ? 0 : due - (total - preTax) + scale(total - preTax, total - due, total);
}

/** What it would take to close the project: all that is due on invoices, tax included, and the rest of `outstanding`. */
export function getRemainingAmount(ledger: Ledger, outstanding: Minor): Minor {
  const due = sumOf(ledger.invoices, (invoice) => getAmountDue(ledger, invoice));
  const duePreTax = sumOf(ledger.invoices, (invoice) => preTaxDue(invoice, getAmountDue(ledger, invoice)));
  return due + Math.max(0, outstanding - duePreTax);
}
