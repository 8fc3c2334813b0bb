import { sumOf } from '../collections';
import { percentOf, type Minor } from '../money/exact';
import { isReceipt, type Payment } from '../records/payment';
import type { Project } from '../records/project';
import type { Instant } from '../time/calendar';
import { getRefunds, type Ledger } from './ledger';
import { withPayment } from './ledgerChanges';

/** What the user says about a payment. Its other figures are worked out. */
export interface PaymentDetails
  extends
    Pick<Payment, 'kind' | 'amount' | 'receivedOn'>,
    Partial<
      Pick<Payment, 'currency' | 'settles' | 'refundOf' | 'rateToReporting' | 'rateCurrency' | 'note'>
    > {
  /** Null takes the project's percentage. */
  commission: Minor | null;
  invoiceId: string | null;
}

function beforeCommission(
  details: PaymentDetails,
  { id, now }: { id: string; now: Instant },
  project: Project,
  ledger: Ledger,
): Payment {
  const { kind, amount, receivedOn, rateToReporting = null } = details;
  const earlier = ledger.payments.find((payment) => payment.id === id);
  const currency = (kind !== 'writeOff' && details.currency) || project.currency;
  return {
    id,
    projectId: project.id,
    kind,
    receivedOn,
    currency,
    amount,
    commission: 0,
    tax: 0,
    settles: currency === project.currency ? amount : (details.settles ?? null),
    settlesTax: 0,
    credit: kind === 'refund' ? (earlier?.credit ?? 0) : 0,
    refundOf: (kind === 'refund' && details.refundOf) || null,
    rateToReporting,
    rateCurrency: (rateToReporting && details.rateCurrency) || null,
    note: details.note ?? '',
    // Tax is shared out in this order, so it must hold even when the clock is set back.
    createdAt: earlier?.createdAt ?? Math.max(now, (ledger.payments.at(-1)?.createdAt ?? 0) + 1),
  };
}

/** The tax within a payment, and the project's percentage of the rest. */
export function calculateDefaultParts(
  details: PaymentDetails,
  id: string,
  project: Project,
  ledger: Ledger,
): Pick<Payment, 'tax' | 'commission'> {
  const payment = beforeCommission(details, { id, now: 0 }, project, ledger);
  // `withPayment` rejects an amount below the payment's refunds, which occurs while the user is typing.
  const isBelowRefunds = payment.amount < sumOf(getRefunds(ledger, id), ({ amount }) => amount);
  const payments = isBelowRefunds
    ? ledger.payments.filter(({ refundOf }) => refundOf !== id)
    : ledger.payments;
  const updatedLedger = withPayment({ ...ledger, payments }, payment, details.invoiceId);
  const tax = updatedLedger.payments.find((saved) => saved.id === id)?.tax ?? 0;
  return { tax, commission: percentOf(payment.amount - tax, project.commissionPct) };
}

export function paymentFrom(
  details: PaymentDetails,
  identity: { id: string; now: Instant },
  project: Project,
  ledger: Ledger,
): Payment {
  const payment = beforeCommission(details, identity, project, ledger);
  if (!isReceipt(payment.kind)) return payment;
  return {
    ...payment,
    commission: details.commission ?? calculateDefaultParts(details, payment.id, project, ledger).commission,
  };
}
