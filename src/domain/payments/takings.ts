import { sumOf } from '../collections';
import { scale, type Minor } from '../money/exact';
import type { Payment } from '../records/payment';
import { dueOn, owedOn, receivedFor, type Ledger, type Receivable } from './ledger';

/** What a project has brought in, in its own currency. */
export interface Takings {
  tips: Minor;
  /** Payments for work that was settled elsewhere. */
  history: Minor;
  commission: Minor;
  tax: Minor;
  net: Minor;
}

export function takingsOf(ledgers: readonly Ledger[]): Takings {
  const moved = ledgers.flatMap(({ payments }) => payments).filter(({ kind }) => kind !== 'writeOff');
  const signedSum = (partOf: (payment: Payment) => Minor): Minor =>
    sumOf(moved, (payment) => (payment.kind === 'refund' ? -partOf(payment) : partOf(payment)));
  const commission = signedSum((payment) => scale(payment.commission, payment.settles ?? 0, payment.amount));
  const tax = signedSum(({ settlesTax }) => settlesTax);
  return {
    tips: sumOf(ledgers, (ledger) => receivedFor(ledger, 'tip')),
    history: sumOf(ledgers, (ledger) => receivedFor(ledger, 'history')),
    commission,
    tax,
    net: signedSum(({ settles }) => settles ?? 0) - tax - commission,
  };
}

/** The part of what is due on an invoice that is not tax. */
export function preTaxDue({ preTax, total }: Pick<Receivable, 'preTax' | 'total'>, due: Minor): Minor {
  return due === 0 ? 0 : due - (total - preTax) + scale(total - preTax, total - due, total);
}

/** What it would take to close the project: all that is due on invoices, tax included, and the rest of what is owed. */
export function remainderOf(ledger: Ledger): Minor {
  const due = sumOf(ledger.invoices, (invoice) => dueOn(ledger, invoice));
  const duePreTax = sumOf(ledger.invoices, (invoice) => preTaxDue(invoice, dueOn(ledger, invoice)));
  return due + Math.max(0, owedOn(ledger) - duePreTax);
}
