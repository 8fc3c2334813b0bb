import type { InvoiceScope } from '../../data/invoices/list';
import { InvoiceBuilderScreen } from './builder/InvoiceBuilderScreen';
import type { InvoiceFilter } from './invoiceFilters';
import { InvoiceScreen } from './InvoiceScreen';
import { InvoicesScreen } from './InvoicesScreen';

declare module '../navigation' {
  interface Routes {
    Invoices: InvoiceScope & { filter?: InvoiceFilter };
    /** `share` opens the share sheet at once. */
    Invoice: { invoiceId: string; share?: boolean };
    InvoiceBuilder: { projectId: string; draftId?: string };
  }
}

export const invoiceScreens = {
  Invoices: InvoicesScreen,
  Invoice: InvoiceScreen,
  InvoiceBuilder: InvoiceBuilderScreen,
};
