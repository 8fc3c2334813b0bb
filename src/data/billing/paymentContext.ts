import type { Figures } from '../../domain/billing/figures';
import type { Minor } from '../../domain/money/exact';
import type { Ledger } from '../../domain/payments/ledger';
import type { Payment } from '../../domain/records/payment';
import type { Project } from '../../domain/records/project';
import type { PlainDate } from '../../domain/time/calendar';
import { readSettings } from '../settings';
import type { Reader } from '../store/reader';
import { readBilledProject } from './billedProjects';
import { readPartialLedger } from './ledgers';

export interface PaymentContext {
  project: Project;
  figures: Figures;
  /** A partial ledger, which starts at the payment that is being edited or refunded. */
  ledger: Ledger;
  hasReceipts: boolean;
  reportingCurrency: string;
  stored: Payment | undefined;
}

interface PaymentContextQuery {
  projectId: string;
  paymentId?: string;
  refundOf?: string;
  invoiceId?: string;
}

/** The same condition as `isReceipt`. */
const RECEIPT_FILTER_SQL = `where projectId = ? and kind not in ('refund', 'writeOff')`;

export async function readPaymentContext(
  reader: Reader,
  { projectId, paymentId, refundOf, invoiceId }: PaymentContextQuery,
  today: PlainDate,
): Promise<PaymentContext> {
  const [{ project, figures }, { reportingCurrency }, receipts] = await Promise.all([
    readBilledProject(reader, projectId, today),
    readSettings(reader),
    reader.rows(`select id from payments ${RECEIPT_FILTER_SQL} limit 1`, [projectId]),
  ]);
  const ledger = await readPartialLedger(reader, project, paymentId ?? refundOf ?? '', invoiceId ?? null);
  const stored = ledger.payments.find(({ id }) => id === paymentId);
  return { project, figures, ledger, hasReceipts: receipts.length > 0, reportingCurrency, stored };
}

export interface RefundablePayment extends Pick<
  Payment,
  'id' | 'kind' | 'amount' | 'currency' | 'receivedOn'
> {
  refundableAmount: Minor;
}

/** Newest first. The refund `editedRefundId` does not count as refunded. */
export function readRefundablePayments(
  reader: Reader,
  projectId: string,
  editedRefundId = '',
): Promise<RefundablePayment[]> {
  return reader.rows(
    `select id, kind, amount, currency, receivedOn, amount - coalesce(refundedAmount, 0) as refundableAmount
     from payments left join (
       select refundOf as originalId, total(amount) as refundedAmount from payments
       where projectId = ? and refundOf is not null and id <> ? group by refundOf) on originalId = id
     ${RECEIPT_FILTER_SQL} and refundableAmount > 0 order by createdAt desc`,
    [projectId, editedRefundId, projectId],
  );
}
