import { percentOf, type Minor } from '../money/exact';
import type { Payment } from '../records/payment';
import type { Project } from '../records/project';
import type { Instant } from '../time/calendar';
import type { Ledger } from './ledger';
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

export function paymentFrom(
  details: PaymentDetails,
  { id, now }: { id: string; now: Instant },
  project: Project,
  ledger: Ledger,
): Payment {
  const { kind, amount, receivedOn, rateToReporting = null } = details;
  const earlier = ledger.payments.find((payment) => payment.id === id);
  const currency = (kind !== 'writeOff' && details.currency) || project.currency;
  const payment: Payment = {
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
  if (kind === 'refund' || kind === 'writeOff') return payment;
  if (details.commission !== null) return { ...payment, commission: details.commission };
  // A platform's percentage is of what was paid for the work, not of its tax.
  const tax =
    withPayment(ledger, payment, details.invoiceId).payments.find((saved) => saved.id === id)?.tax ?? 0;
  return { ...payment, commission: percentOf(amount - tax, project.commissionPct) };
}
