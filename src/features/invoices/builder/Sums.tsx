import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import type { InvoiceBalance } from '../../../domain/invoicing/standing';
import { unallocatedIn } from '../../../domain/payments/ledger';
import { t } from '../../../i18n/text';
import { Card } from '../../../ui/Card';
import { useDevice } from '../../../ui/Device';
import { Figure } from '../../../ui/figures';
import { dotted, Row } from '../../../ui/Row';
import type { BuilderProps } from './builderValues';

export function Sums({
  form,
  source: { ledger, availableRefundCredit },
  composition,
  balance,
}: BuilderProps & { balance: InvoiceBalance }): ReactNode {
  const { format } = useDevice();
  const { invoice, useReceived } = composition;
  const { subtotal, discountAmount, taxes } = invoice.document;
  const money = (amount: number): string => format.money(amount, invoice.currency);
  const received = unallocatedIn(ledger);
  return (
    <>
      {(received > 0 || availableRefundCredit > 0) && (
        <Card rows>
          <Row
            checked={useReceived}
            title={t('invoices.builder.received')}
            subtitle={dotted(
              t('invoices.builder.receivedHint'),
              availableRefundCredit > 0 &&
                t('invoices.builder.refundCredit', { amount: money(availableRefundCredit) }),
            )}
            value={money(received)}
            onPress={() => form.setValue('useReceived', !useReceived, { shouldDirty: true })}
          />
        </Card>
      )}
      <Card>
        <Figure label={t('invoices.builder.subtotal')} value={money(subtotal)} />
        {discountAmount > 0 && (
          <Figure label={t('invoices.builder.discount.label')} value={money(-discountAmount)} />
        )}
        {invoice.refundCredit > 0 && (
          <Figure label={t('document.refundCredit')} value={money(-invoice.refundCredit)} />
        )}
        {taxes.map(({ name, percent, amount }, index) => (
          <Figure key={index} label={`${name} ${format.percent(percent)}`} value={money(amount)} />
        ))}
        <Divider />
        <Figure strong label={t('invoices.builder.total')} value={money(invoice.total)} />
        {balance.due !== invoice.total && (
          <Figure strong tone="primary" label={t('invoices.amountDue')} value={money(balance.due)} />
        )}
      </Card>
    </>
  );
}
