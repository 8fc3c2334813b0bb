import type { Ledger } from '../../domain/payments/ledger';
import {
  applyUnallocatedPayments,
  withoutPayment,
  withPayment,
  withRestoredPayment,
} from '../../domain/payments/ledgerChanges';
import { paymentFrom, type PaymentDetails } from '../../domain/payments/paymentDetails';
import { isReceipt, type Payment } from '../../domain/records/payment';
import type { Instant, PlainDate } from '../../domain/time/calendar';
import type { Books } from '../store/books';
import { newId } from '../store/transaction';
import type { Undo } from '../undo';
import { prepareLedger, readLedger, readPartialLedger } from './ledgers';

/** Adds a payment or, given its id, corrects one. Resolves with the id. */
export function savePayment(
  books: Books,
  { projectId, id = newId(), ...details }: PaymentDetails & { projectId: string; id?: string },
  { now, today }: { now: Instant; today: PlainDate },
): Promise<string> {
  return books.write(async (transaction) => {
    const project = await transaction.get('projects', projectId);
    const partialLedger = await readPartialLedger(transaction, project, id, details.invoiceId);
    const hasOnlyReceipts = [details, ...partialLedger.payments].every(({ kind }) => isReceipt(kind));
    const ledger = hasOnlyReceipts ? partialLedger : await readLedger(transaction, projectId, today);
    const payment = paymentFrom(details, { id, now }, project, ledger);
    prepareLedger(transaction, ledger, withPayment(ledger, payment, details.invoiceId));
    return id;
  });
}

/** Resolves with the ledger as it was. */
function changeLedger(
  books: Books,
  projectId: string,
  today: PlainDate,
  change: (ledger: Ledger) => Ledger,
): Promise<Ledger> {
  return books.write(async (transaction) => {
    const ledger = await readLedger(transaction, projectId, today);
    prepareLedger(transaction, ledger, change(ledger));
    return ledger;
  });
}

export async function deletePayment(
  books: Books,
  { id, projectId }: Pick<Payment, 'id' | 'projectId'>,
  today: PlainDate,
): Promise<Undo> {
  const earlier = await changeLedger(books, projectId, today, (ledger) => withoutPayment(ledger, id));
  return () =>
    changeLedger(books, projectId, today, (ledger) =>
      withRestoredPayment(withoutPayment(ledger, id), earlier, id),
    );
}

export async function applyReceived(
  books: Books,
  projectId: string,
  invoiceId: string,
  today: PlainDate,
): Promise<void> {
  await changeLedger(books, projectId, today, (ledger) => applyUnallocatedPayments(ledger, invoiceId));
}
