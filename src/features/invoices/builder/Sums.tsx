import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import type { InvoiceBalance } from '../../../domain/invoicing/standing';
import { unallocatedIn } from '../../../domain/payments/ledger';
import { refundedUninvoiced } from '../../../domain/payments/takings';
import { t } from '../../../i18n/text';
import { Card } from '../../../ui/Card';
import { useDevice } from '../../../ui/Device';
import { Figure } from '../../../ui/figures';
import { Notice } from '../../../ui/notices';
import { Row } from '../../../ui/Row';
import type { BuilderProps } from './builderValues';

export function Sums({
  form,
  source: { ledger },
  composition,
  balance,
}: BuilderProps & { balance: InvoiceBalance }): ReactNode {
  const { format } = useDevice();
  const { invoice, useReceived } = composition;
  const { subtotal, discountAmount, taxes } = invoice.document;
  const money = (amount: number): string => format.money(amount, invoice.currency);
  const received = unallocatedIn(ledger);
  const refunded = refundedUninvoiced(ledger);
  return (
    <>
      {refunded > 0 && <Notice text={t('invoices.builder.refunded', { amount: money(refunded) })} />}
      {received > 0 && (
        <Card rows>
          <Row
            checked={useReceived}
            title={t('invoices.builder.received')}
            subtitle={t('invoices.builder.receivedHint')}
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
