import { readLogo } from '../../data/business';
import type { Books } from '../../data/store/books';
import { fileNameFor } from '../../domain/document/fileName';
import { paperFor } from '../../domain/document/paper';
import type { InvoiceBalance } from '../../domain/invoicing/standing';
import type { Invoice } from '../../domain/records/invoice';
import { formatFor } from '../../i18n/format';
import { t } from '../../i18n/text';
import type { Services } from '../../services/services';
import { invoiceHtml } from './invoiceHtml';
import { wordInvoice } from './wordInvoice';

/** Prints the invoice from its own copy, with what is due now, and opens the share sheet. Saves nothing. */
export async function shareInvoice(
  books: Books,
  { locale, pdf, monitoring, share }: Pick<Services, 'locale' | 'pdf' | 'monitoring' | 'share'>,
  invoice: Invoice,
  balance: InvoiceBalance,
): Promise<void> {
  const device = locale.current();
  const page = paperFor(device.country);
  const view = wordInvoice(invoice, balance, formatFor(device));
  const logo = await readLogo(books, invoice.logoId);
  const html = invoiceHtml(view, logo, pdf.needsCssMargins ? page.margin : null);
  const file = await pdf.print({ html, name: fileNameFor(invoice.number), page });
  monitoring.breadcrumb('invoice_generated');

  const names = { number: invoice.number, seller: view.seller.name };
  const subject = names.seller ? t('document.subject', names) : t('document.named', names);
  await share.file(file, { mimeType: 'application/pdf', subject });
}
