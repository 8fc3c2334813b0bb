import type { ListedInvoice } from '../../data/invoices/list';

export const invoiceFilters = ['all', 'due', 'overdue', 'paid', 'draft', 'void'] as const;
export type InvoiceFilter = (typeof invoiceFilters)[number];

/** The invoices of a deleted project are owed by nobody. */
export function isOwed({ status, projectId, due }: ListedInvoice): boolean {
  return status === 'issued' && projectId !== null && due > 0;
}

export function passes(invoice: ListedInvoice, filter: InvoiceFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'due':
      return isOwed(invoice) && invoice.standing !== 'overdue';
    case 'overdue':
      return isOwed(invoice) && invoice.standing === 'overdue';
    case 'paid':
      return invoice.status === 'issued' && invoice.due === 0;
    default:
      return invoice.status === filter;
  }
}
