import { useMemo } from 'react';
import type { Composition } from '../../../domain/invoicing/compose';
import type { InvoiceBalance } from '../../../domain/invoicing/standing';
import { balanceOn, type Ledger } from '../../../domain/payments/ledger';
import { withInvoice } from '../../../domain/payments/ledgerChanges';

/** The ledger and the invoice's balance after issuing. Memoized, because it reads every payment of the project. */
export function useLedgerPreview(
  ledger: Ledger,
  { invoice: { refundCredit, preTax, total }, useReceived }: Composition,
): { ledgerAfter: Ledger; balance: InvoiceBalance } {
  return useMemo(() => {
    const receivable = { id: '', number: '', refundCredit, preTax, total };
    const ledgerAfter = withInvoice(ledger, receivable, useReceived);
    return { ledgerAfter, balance: balanceOn(ledgerAfter, receivable) };
  }, [ledger, refundCredit, preTax, total, useReceived]);
}
