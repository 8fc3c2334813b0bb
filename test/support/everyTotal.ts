import { readInvoiceList } from '../../src/data/invoices/list';
import type { Books } from '../../src/data/store/books';
import { bookkeeping } from './bookkeeping';

/** What the screens would show of each project and invoice, on 7 January 2027. */
export async function everyTotal(books: Books) {
  const today = '2027-01-07';
  const projects = [];
  for (const { id, name } of await books.list('projects')) {
    const figures = await bookkeeping(books, { projectId: id, today }).figures();
    const { currency, billed, paid, outstanding, overpaid, commission, tax, net } = figures;
    projects.push({ name, currency, billed, paid, outstanding, overpaid, commission, tax, net });
  }
  const invoices = await readInvoiceList(books, today);
  return {
    projects,
    invoices: invoices.map(({ number, standing, total, due }) => ({ number, standing, total, due })),
  };
}
