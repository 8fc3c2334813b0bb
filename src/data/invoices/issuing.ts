import {
  composeInvoice,
  type Composition,
  type InvoiceRequest,
  type InvoiceSource,
} from '../../domain/invoicing/compose';
import { nextSeqAfter, proposeNumber } from '../../domain/invoicing/numbering';
import type { LineWording } from '../../domain/invoicing/offers';
import { withInvoice } from '../../domain/payments/ledgerChanges';
import { SETTINGS_ID } from '../../domain/records/settings';
import { Refusal } from '../../domain/refusal';
import { dateAt, type Instant } from '../../domain/time/calendar';
import { prepareLedger } from '../billing/ledgers';
import type { Books } from '../store/books';
import { newId, type Transaction } from '../store/transaction';
import { readInvoiceSource } from './source';

export interface InvoiceOrder {
  projectId: string;
  /** The draft that this replaces. */
  draftId?: string;
  request: InvoiceRequest;
  wording: LineWording;
  now: Instant;
  zone: string;
}

function prepareLinks(
  transaction: Transaction,
  projectId: string,
  invoiceId: string,
  { taken }: Composition,
): void {
  const entryIds = taken.flatMap((offer) => (offer.kind === 'time' ? offer.entries.map(({ id }) => id) : []));
  transaction.updateEach('entries', entryIds, { invoiceId });
  for (const offer of taken) {
    if (offer.kind === 'revision') transaction.update('revisions', offer.revisionId, { invoiceId });
    if (offer.kind === 'period')
      transaction.insert('closedPeriods', { id: newId(), projectId, startsOn: offer.startsOn, invoiceId });
  }
}

/** Stores the options of `request` as the client's defaults, and advances the number sequence. */
function prepareNextInvoiceDefaults(
  transaction: Transaction,
  { client, settings }: InvoiceSource,
  request: InvoiceRequest,
  { invoice }: Composition,
): void {
  const { grouping, rounding, timesheet, taxes } = request;
  transaction.update('clients', client.id, {
    timeLayout: { grouping, rounding, timesheet },
    // An exception on one invoice must not remove the tax from all later ones.
    defaultTaxes: client.defaultTaxes.length > 0 ? client.defaultTaxes : taxes,
  });
  transaction.update('settings', SETTINGS_ID, {
    business: invoice.document.seller,
    nextSeq: nextSeqAfter(invoice.number, settings, invoice.issueDate),
  });
}

function prepareDraftRemoval(transaction: Transaction, draftId: string | undefined): void {
  if (draftId) transaction.removeAll('invoices', `where id = ? and status = 'draft'`, [draftId]);
}

/** Number, links, payments and the next number are saved together. Resolves with the invoice's id. */
export function issueInvoice(
  books: Books,
  { projectId, draftId, request, wording, now, zone }: InvoiceOrder,
): Promise<string> {
  return books.write(async (transaction) => {
    const source = await readInvoiceSource(transaction, projectId, dateAt(now, zone), zone);
    const composition = composeInvoice(source, request, wording);
    const [problem] = composition.problems;
    if (problem) throw new Refusal(problem);

    const invoice = { ...composition.invoice, id: newId(), createdAt: now };
    prepareDraftRemoval(transaction, draftId);
    transaction.insert('invoices', invoice);
    prepareLinks(transaction, projectId, invoice.id, composition);
    prepareLedger(transaction, source.ledger, withInvoice(source.ledger, invoice, composition.useReceived));
    prepareNextInvoiceDefaults(transaction, source, request, composition);
    return invoice.id;
  });
}

/** A draft reserves nothing. It keeps its number only if the user chose one. */
export function saveDraft(
  books: Books,
  { projectId, draftId, request, wording, now, zone }: InvoiceOrder,
): Promise<string> {
  return books.write(async (transaction) => {
    const source = await readInvoiceSource(transaction, projectId, dateAt(now, zone), zone);
    const { invoice, problems } = composeInvoice(source, request, wording);
    const problem = problems.find((found) => found !== 'noLines' && found !== 'numberTaken');
    if (problem) throw new Refusal(problem);

    const id = draftId ?? newId();
    const isProposed =
      invoice.number === proposeNumber(source.settings, invoice.issueDate, source.takenNumbers);
    prepareDraftRemoval(transaction, draftId);
    transaction.insert('invoices', {
      ...invoice,
      id,
      createdAt: now,
      status: 'draft',
      number: isProposed ? '' : invoice.number,
      numberKey: null,
      draft: request,
    });
    transaction.update('settings', SETTINGS_ID, { business: invoice.document.seller });
    return id;
  });
}
