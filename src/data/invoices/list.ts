import { balanceOf, getStanding, type InvoiceBalance, type Standing } from '../../domain/invoicing/standing';
import type { Ledger } from '../../domain/payments/ledger';
import type { Invoice, InvoiceDocument } from '../../domain/records/invoice';
import type { PlainDate } from '../../domain/time/calendar';
import { ALLOCATED_AMOUNT_SQL, readLedger } from '../billing/ledgers';
import type { SqlValue } from '../store/columns';
import type { Reader } from '../store/reader';

type Header = Pick<
  Invoice,
  'id' | 'projectId' | 'status' | 'number' | 'issueDate' | 'dueDate' | 'currency' | 'preTax' | 'total'
>;

export interface ListedInvoice extends Header, InvoiceBalance {
  standing: Standing;
  clientName: string;
  projectName: string;
}

export interface InvoiceScope {
  projectId?: string;
  clientId?: string;
}

type Row = Omit<ListedInvoice, 'standing' | 'due' | 'paid'> & {
  settled: number;
  detached: string | null;
  document: string | null;
};

async function readListed(
  reader: Reader,
  today: PlainDate,
  condition: string,
  args: SqlValue[],
): Promise<ListedInvoice[]> {
  // The document is large, and is needed only for the names of a deleted project and its client.
  const rows = await reader.rows<Row>(
    `select invoices.id, projectId, invoices.status, number, issueDate, dueDate, invoices.currency, preTax, total,
       clients.name as clientName, projects.name as projectName, detached,
       case when projectId is null then document end as document,
       ${ALLOCATED_AMOUNT_SQL} as settled,
       (select total(allocations.amount) from allocations cross join payments on payments.id = paymentId
         where invoiceId = invoices.id and kind = 'writeOff') as writtenOff
     from invoices left join projects on projects.id = projectId left join clients on clients.id = clientId
     where ${condition} order by issueDate desc, invoices.createdAt desc`,
    args,
  );
  return rows.map(({ settled, detached, document, ...row }) => {
    const invoice = { ...row, detached: detached ? JSON.parse(detached) : null };
    const balance = balanceOf(invoice, { paid: settled - row.writtenOff, writtenOff: row.writtenOff });
    const copy: InvoiceDocument | null = document ? JSON.parse(document) : null;
    const names = copy && { clientName: copy.buyer.name, projectName: copy.projectName };
    return { ...row, ...names, ...balance, standing: getStanding(invoice, balance, today) };
  });
}

/** Newest first. */
export function readInvoiceList(
  reader: Reader,
  today: PlainDate,
  { projectId, clientId }: InvoiceScope = {},
): Promise<ListedInvoice[]> {
  if (projectId) return readListed(reader, today, 'projectId = ?', [projectId]);
  return clientId
    ? readListed(reader, today, 'clientId = ?', [clientId])
    : readListed(reader, today, '1', []);
}

/** Those that someone still has to pay. The invoices of a deleted project are in no balance. */
export function readUnpaidInvoices(reader: Reader, today: PlainDate): Promise<ListedInvoice[]> {
  return readListed(
    reader,
    today,
    `invoices.status = 'issued' and projectId is not null and total > ${ALLOCATED_AMOUNT_SQL}`,
    [],
  );
}

export async function readLatestDraftId(reader: Reader, projectId: string): Promise<string | null> {
  const [draft] = await reader.rows<{ id: string }>(
    `select id from invoices where projectId = ? and status = 'draft' order by createdAt desc limit 1`,
    [projectId],
  );
  return draft?.id ?? null;
}

export interface OpenInvoice {
  invoice: Invoice;
  listed: ListedInvoice;
}

export async function readInvoice(
  reader: Reader,
  invoiceId: string,
  today: PlainDate,
): Promise<OpenInvoice | null> {
  const [invoice, [listed]] = await Promise.all([
    reader.find('invoices', invoiceId),
    readListed(reader, today, 'invoices.id = ?', [invoiceId]),
  ]);
  return invoice && listed ? { invoice, listed } : null;
}

/** The ledger of the invoice's project, or null once the invoice or its project is deleted. */
export async function readInvoiceLedger(
  reader: Reader,
  invoiceId: string,
  today: PlainDate,
): Promise<Ledger | null> {
  const [invoice] = await reader.rows<Pick<Invoice, 'projectId'>>(
    'select projectId from invoices where id = ?',
    [invoiceId],
  );
  return invoice?.projectId ? readLedger(reader, invoice.projectId, today) : null;
}
