import { sumOf } from '../../domain/collections';
import type { InvoiceBalance } from '../../domain/invoicing/standing';
import type { Minor } from '../../domain/money/exact';
import { paymentLinkFor } from '../../domain/paymentCodes/link';
import { paymentCodeFor } from '../../domain/paymentCodes/paymentCode';
import { drawQr } from '../../domain/paymentCodes/qr';
import type { Invoice, InvoiceDocument } from '../../domain/records/invoice';
import { exactDuration } from '../../domain/time/durations';
import type { Format } from '../../i18n/format';
import { t } from '../../i18n/text';
import type { InvoiceView, Labelled, PaymentView, TimesheetView } from './invoiceView';

type Standing = 'draft' | 'void' | 'due' | 'paid' | 'settled';

function standingOf({ status }: Invoice, { paid, writtenOff, due }: InvoiceBalance): Standing {
  if (status !== 'issued') return status;
  if (due > 0) return 'due';
  return paid > 0 && writtenOff === 0 ? 'paid' : 'settled';
}

/** The labels that have a value. */
function labelled(...pairs: [label: string, value: string | null | false][]): Labelled[] {
  return pairs.flatMap(([label, value]) => (value ? { label, value } : []));
}

function wordParties({ seller, buyer }: InvoiceDocument): Pick<InvoiceView, 'seller' | 'buyer'> {
  const taxId = (id: string): string => id && t('document.taxId', { id });
  const addressee = buyer.company || buyer.name;
  const contact = buyer.name === addressee ? '' : buyer.name;
  return {
    seller: {
      role: t('document.from'),
      name: seller.name,
      details: [seller.address, taxId(seller.taxId), seller.email, seller.phone].filter(Boolean),
    },
    buyer: {
      role: t('document.billTo'),
      name: addressee,
      details: [contact, buyer.address, buyer.country, taxId(buyer.taxId), buyer.email].filter(Boolean),
    },
  };
}

function wordTable({ currency, document }: Invoice, format: Format): Pick<InvoiceView, 'columns' | 'lines'> {
  const allTime = document.lines.every(({ kind }) => kind === 'time');
  return {
    columns: {
      description: t('document.columns.description'),
      quantity: allTime ? t('document.columns.hours') : t('document.columns.quantity'),
      unitPrice: allTime ? t('document.columns.rate') : t('document.columns.price'),
      amount: t('document.columns.amount'),
    },
    lines: document.lines.map((line) => ({
      label: line.label,
      detail: line.detail,
      quantity: line.kind === 'time' ? exactDuration(line.seconds) : format.decimal(line.quantity),
      unitPrice: format.amount(line.unitPrice, currency),
      amount: format.amount(line.amount, currency),
    })),
  };
}

function formatSums(invoice: Invoice, balance: InvoiceBalance, format: Format): InvoiceView['sums'] {
  const { subtotal, discount, discountAmount, taxes } = invoice.document;
  const sum = (label: string, amount: Minor, strong = false): InvoiceView['sums'] => [
    { label, value: format.money(amount, invoice.currency), strong },
  ];
  const less = (label: string, amount: Minor): InvoiceView['sums'] => (amount > 0 ? sum(label, -amount) : []);
  const discountRate = discount?.kind === 'percent' ? ` ${format.percent(discount.percent)}` : '';
  return [
    ...sum(t('document.subtotal'), subtotal),
    ...less(t('document.discount') + discountRate, discountAmount),
    ...less(t('document.refundCredit'), invoice.refundCredit),
    // Tax law asks for the amount that the tax was worked out on.
    ...(invoice.preTax < subtotal && taxes.length > 0 ? sum(t('document.preTax'), invoice.preTax) : []),
    ...taxes.flatMap(({ name, percent, amount }) => sum(`${name} ${format.percent(percent)}`, amount)),
    ...sum(t('document.total'), invoice.total, true),
    ...less(t('document.received'), balance.paid),
    ...less(t('document.writtenOff'), balance.writtenOff),
  ];
}

/** The seller's accounts that can receive the invoice's currency. */
export function getAccountDetails({ currency, document: { seller } }: Invoice): Labelled[] {
  return labelled(
    [t('document.iban'), seller.iban],
    [t('document.bic'), seller.bic],
    [t('document.pixKey'), currency === 'BRL' && seller.pixKey],
    [t('document.upiId'), currency === 'INR' && seller.upiId],
  );
}

function formatPaymentSection(invoice: Invoice, standing: Standing, due: Minor): PaymentView | null {
  const { currency, number } = invoice;
  const { seller } = invoice.document;
  const request = { amount: due, currency, reference: number };
  const accounts = getAccountDetails(invoice);
  const link = due > 0 && paymentLinkFor(seller, request);
  if (standing === 'void' || !(seller.paymentInstructions || accounts.length > 0 || link)) return null;

  const code = standing === 'due' ? paymentCodeFor(seller, request) : null;
  return {
    title: due > 0 ? t('document.howToPay') : t('document.paymentDetails'),
    instructions: seller.paymentInstructions,
    accounts: [...accounts, ...labelled([t('document.reference'), number])],
    link: link ? { label: t('document.payOnline'), value: link } : null,
    code: code && { ...drawQr(code.payload), caption: t(`document.scan.${code.kind}`) },
  };
}

function wordTimesheet({ timesheet, projectName }: InvoiceDocument, format: Format): TimesheetView | null {
  if (timesheet.length === 0) return null;
  return {
    title: t('document.timesheet'),
    columns: {
      date: t('document.columns.date'),
      work: t('document.columns.work'),
      hours: t('document.columns.hours'),
    },
    rows: timesheet.map(({ date, task, note, seconds }) => ({
      date: format.date(date),
      label: task || note || projectName,
      detail: task && note,
      hours: exactDuration(seconds),
    })),
    total: { label: t('document.totalTime'), value: exactDuration(sumOf(timesheet, (row) => row.seconds)) },
  };
}

export function wordInvoice(invoice: Invoice, balance: InvoiceBalance, format: Format): InvoiceView {
  const { document } = invoice;
  const standing = standingOf(invoice, balance);
  const due = standing === 'void' ? 0 : balance.due;
  return {
    title: t('document.title'),
    number: invoice.number,
    stamp: standing === 'due' ? '' : t(`document.standing.${standing}.stamp`),
    accentColor: document.seller.accentColor,
    ...wordParties(document),
    project: document.projectName,
    factsTitle: t('document.details'),
    facts: labelled(
      [t('document.issueDate'), format.date(invoice.issueDate)],
      [t('document.dueDate'), format.date(invoice.dueDate)],
      [t('document.workPeriod'), document.workPeriod && format.dateRange(document.workPeriod)],
      // A bare $ is the seller's dollar, which need not be the reader's.
      [t('document.currency'), invoice.currency],
    ),
    ...wordTable(invoice, format),
    sums: formatSums(invoice, balance, format),
    due: {
      label: t('document.amountDue'),
      value: format.money(due, invoice.currency),
      remark:
        standing === 'due'
          ? t('document.payBy', { date: format.date(invoice.dueDate) })
          : t(`document.standing.${standing}.remark`),
    },
    taxNote: document.taxNote,
    note: document.note ? { label: t('document.note'), value: document.note } : null,
    payment: formatPaymentSection(invoice, standing, due),
    timesheet: wordTimesheet(document, format),
  };
}
