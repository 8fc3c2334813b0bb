import type { PaymentContext } from '../../data/billing/paymentContext';
import { sumOf } from '../../domain/collections';
import type { Minor } from '../../domain/money/exact';
import { getAmountDue, getRefunds, type Ledger } from '../../domain/payments/ledger';
import { invoicePaidBy } from '../../domain/payments/ledgerChanges';
import type { PaymentDetails } from '../../domain/payments/paymentDetails';
import { getRemainingAmount } from '../../domain/payments/takings';
import type { Payment } from '../../domain/records/payment';
import type { PlainDate } from '../../domain/time/calendar';
import type { EditForm } from '../../ui/form/useEditForm';
import type { Routes } from '../navigation';

export interface PaymentValues extends Pick<
  Payment,
  'kind' | 'currency' | 'receivedOn' | 'settles' | 'refundOf' | 'rateToReporting' | 'note'
> {
  amount: Minor | null;
  /** The amount less commission. */
  receive: Minor | null;
  invoiceId: string | null;
  rateCurrency: string;
}

export interface PaymentFieldsProps extends PaymentContext {
  form: EditForm<PaymentValues>;
}

/** What has been refunded of a payment, apart from the refund being edited. */
export function refundedOf({ ledger, stored }: PaymentContext, paymentId: string): Minor {
  return sumOf(getRefunds(ledger, paymentId), ({ id, amount }) => (id === stored?.id ? 0 : amount));
}

/** The amount due on the invoice or, with a null `invoiceId`, on the whole project, in the project's currency. */
export function getExpectedAmount({ ledger, figures }: PaymentContext, invoiceId: string | null): Minor {
  const invoice = ledger.invoices.find(({ id }) => id === invoiceId);
  return invoice ? getAmountDue(ledger, invoice) : getRemainingAmount(ledger, figures.outstanding);
}

/** A new payment starts as the full amount of the oldest unpaid invoice, or else of all that is owed. */
export function getInitialValues(
  context: PaymentContext,
  params: Routes['PaymentForm'],
  today: PlainDate,
): PaymentValues {
  const { project, ledger, stored, reportingCurrency } = context;
  if (stored) {
    const { settles, amount } = stored;
    return {
      ...stored,
      receive: amount - stored.commission,
      invoiceId:
        invoicePaidBy(ledger, stored.id) ?? (settles === null ? oldestUnpaid(ledger)?.id : null) ?? null,
      rateCurrency: stored.rateCurrency ?? reportingCurrency,
    };
  }
  const invoice = ledger.invoices.find(({ id }) => id === params.invoiceId) ?? oldestUnpaid(ledger);
  const refunded = ledger.payments.find(({ id }) => id === params.refundOf);
  const expectedAmount = getExpectedAmount(context, invoice?.id ?? null);
  return {
    kind: refunded ? 'refund' : params.writeOff ? 'writeOff' : 'partial',
    amount: (refunded ? refunded.amount - refundedOf(context, refunded.id) : expectedAmount) || null,
    receive: null,
    currency: (refunded ?? project).currency,
    receivedOn: today,
    settles: null,
    invoiceId: invoice?.id ?? null,
    refundOf: refunded?.id ?? null,
    rateToReporting: null,
    rateCurrency: reportingCurrency,
    note: '',
  };
}

function oldestUnpaid(ledger: Ledger): Ledger['invoices'][number] | undefined {
  return ledger.invoices.find((invoice) => getAmountDue(ledger, invoice) > 0);
}

export function detailsOf({ amount, receive, ...values }: PaymentValues): PaymentDetails {
  return {
    ...values,
    amount: amount ?? 0,
    commission: receive === null ? null : (amount ?? 0) - receive,
    rateToReporting: values.currency === values.rateCurrency ? null : values.rateToReporting,
  };
}

/** The type of a new payment, until the user picks one. */
export function suggestKind(
  { project, ledger, figures }: PaymentContext,
  values: PaymentValues,
): Payment['kind'] {
  const settles = values.currency === project.currency ? values.amount : values.settles;
  if (settles !== null && settles >= getRemainingAmount(ledger, figures.outstanding) && figures.billed > 0)
    return 'final';
  return ledger.payments.length === 0 && (project.billingModel === 'fixed' || figures.billed === 0)
    ? 'deposit'
    : 'partial';
}
