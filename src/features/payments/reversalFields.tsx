import { useState, type ReactNode } from 'react';
import { readRefundablePayments, type RefundablePayment } from '../../data/billing/paymentContext';
import { useFirst } from '../../data/useLive';
import { getAmountDue } from '../../domain/payments/ledger';
import { withoutPayment } from '../../domain/payments/ledgerChanges';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { AmountField } from '../../ui/form/numberFields';
import { PickerField } from '../../ui/form/pickedFields';
import { useSuggestion, useValues } from '../../ui/form/useEditForm';
import { dotted } from '../../ui/Row';
import type { PaymentFieldsProps } from './paymentValues';

export function RefundFields({ form, project, stored }: PaymentFieldsProps): ReactNode {
  const refundable = useFirst(readRefundablePayments, project.id, stored?.id);
  return refundable && <LoadedRefundFields form={form} refundable={refundable} />;
}

function LoadedRefundFields({
  form,
  refundable,
}: Pick<PaymentFieldsProps, 'form'> & { refundable: RefundablePayment[] }): ReactNode {
  const { format } = useDevice();
  const { refundOf, currency } = useValues(form);
  const original = refundable.find(({ id }) => id === refundOf) ?? refundable[0];
  const maxAmount = original?.refundableAmount ?? 0;
  useSuggestion(form, 'refundOf', original?.id);
  useSuggestion(form, 'currency', original?.currency);

  const options = refundable.map((payment) => ({
    value: payment.id,
    label: dotted(
      t(`payments.kinds.${payment.kind}`),
      format.money(payment.amount, payment.currency),
      format.date(payment.receivedOn),
    ),
  }));
  return (
    <>
      <PickerField
        control={form.control}
        name="refundOf"
        label={t('payments.form.refundOf')}
        options={options}
        required
      />
      <AmountField
        control={form.control}
        name="amount"
        label={t('payments.form.refunded')}
        currency={currency}
        required
        aboveZero
        check={(amount) =>
          (amount ?? 0) > maxAmount
            ? t('payments.form.refundTooLarge', { amount: format.money(maxAmount, currency) })
            : undefined
        }
      />
    </>
  );
}

export function WriteOffField({ form, project, figures, ledger, stored }: PaymentFieldsProps): ReactNode {
  const { format } = useDevice();
  const { invoiceId, currency } = useValues(form);
  const open = stored ? withoutPayment(ledger, stored.id) : ledger;
  const invoice = open.invoices.find(({ id }) => id === invoiceId);
  const outstanding = figures.billed + (stored?.credit ?? 0) - figures.paid;
  const maxAmount = Math.max(invoice ? getAmountDue(open, invoice) : outstanding, stored?.amount ?? 0);
  useSuggestion(form, 'currency', project.currency);
  // A prefilled amount may have been converted to another currency, so it is replaced. A typed amount is kept.
  const [isAmountEdited, setAmountEdited] = useState(Boolean(stored) || form.getFieldState('amount').isDirty);
  useSuggestion(form, 'amount', isAmountEdited ? undefined : maxAmount || null);
  return (
    <AmountField
      control={form.control}
      name="amount"
      label={t('payments.form.writtenOff')}
      currency={currency}
      required
      aboveZero
      onEdit={() => setAmountEdited(true)}
      check={(amount) =>
        (amount ?? 0) > maxAmount
          ? t('payments.form.writeOffTooLarge', { amount: format.money(maxAmount, currency) })
          : undefined
      }
    />
  );
}
