import type { Ledger } from '../../domain/payments/ledger';
import { taxShift } from '../../domain/payments/ledgerChanges';
import type { Format } from '../../i18n/format';
import { t } from '../../i18n/text';

/** Says how a change moves earlier payments between income and tax. Empty if it does not. */
export function taxShiftText(before: Ledger, after: Ledger, currency: string, format: Format): string {
  const shift = taxShift(before, after);
  const amount = format.money(Math.abs(shift), currency);
  return shift === 0 ? '' : t(shift > 0 ? 'invoices.taxShift.more' : 'invoices.taxShift.less', { amount });
}
