import { useState, type ReactNode } from 'react';
import { readConversion } from '../../data/rates/conversion';
import { useLive } from '../../data/useLive';
import { scale } from '../../domain/money/exact';
import { calculateDefaultParts } from '../../domain/payments/paymentDetails';
import { canPayInvoice } from '../../domain/records/payment';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { AmountField } from '../../ui/form/numberFields';
import { useSuggestion, useValues } from '../../ui/form/useEditForm';
import { Columns } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { CurrencyField } from '../currencies/CurrencyField';
import { detailsOf, getExpectedAmount, refundedOf, type PaymentFieldsProps } from './paymentValues';
import { SettlesField } from './SettlesField';

/** Money coming in. "You receive" follows the amount until the user types their own. */
export function ReceiptFields({ form, ...context }: PaymentFieldsProps): ReactNode {
  const { project, ledger, stored } = context;
  const { control } = form;
  const { format } = useDevice();
  const values = useValues(form);
  const { amount, receive, currency, invoiceId, receivedOn } = values;
  const isForeignCurrency = currency !== project.currency;

  // Until the user types an amount, it is the amount due, converted to the chosen currency.
  const expectedAmount = stored || !canPayInvoice(values.kind) ? 0 : getExpectedAmount(context, invoiceId);
  const [isAmountEdited, setAmountEdited] = useState(Boolean(stored) || form.getFieldState('amount').isDirty);
  const conversion = useLive(
    readConversion,
    { amount: expectedAmount, currency: project.currency },
    currency,
    receivedOn,
  );
  const suggestedAmount = isForeignCurrency ? conversion?.amount : expectedAmount;
  useSuggestion(form, 'amount', isAmountEdited ? undefined : suggestedAmount || null);

  const [commissionFrom, setCommissionFrom] = useState<'project' | 'stored' | 'user'>(
    stored ? 'stored' : 'project',
  );

  // A typed "You receive" applies only to the amount that it was typed for.
  const [previousAmount, setPreviousAmount] = useState(amount);
  if (amount !== previousAmount) {
    setPreviousAmount(amount);
    if (commissionFrom === 'user') setCommissionFrom('project');
  }

  const usual = calculateDefaultParts(detailsOf(values), stored?.id ?? '', project, ledger);
  const suggested =
    stored && commissionFrom === 'stored'
      ? scale(stored.commission, amount ?? 0, stored.amount)
      : usual.commission;
  useSuggestion(form, 'receive', commissionFrom === 'user' ? undefined : amount && amount - suggested);

  const commission = amount !== null && receive !== null ? amount - receive : usual.commission;
  const refunded = stored ? refundedOf(context, stored.id) : 0;
  const money = (sum: number): { amount: string } => ({ amount: format.money(sum, currency) });
  return (
    <>
      <Columns>
        <AmountField
          control={control}
          name="amount"
          label={t('payments.form.amount')}
          currency={currency}
          required
          aboveZero
          autoFocus={amount === null}
          onEdit={() => setAmountEdited(true)}
          hint={usual.tax > 0 ? t('payments.form.tax', money(usual.tax)) : undefined}
          check={(paid) =>
            (paid ?? 0) < refunded ? t('payments.form.belowRefunded', money(refunded)) : undefined
          }
        />
        <AmountField
          control={control}
          name="receive"
          label={t('payments.form.receive')}
          currency={currency}
          hint={commission > 0 ? t('payments.form.commission', money(commission)) : undefined}
          check={(kept, all) =>
            all.amount !== null && (kept ?? 0) > all.amount ? t('payments.form.receiveTooLarge') : undefined
          }
          onEdit={() => setCommissionFrom('user')}
        />
      </Columns>
      {commissionFrom === 'stored' && commission !== usual.commission && (
        <Notice
          tone="primary"
          text={t('payments.form.unusual')}
          action={{
            label: t('payments.form.useUsual', { percent: format.percent(project.commissionPct) }),
            onPress: () => setCommissionFrom('project'),
          }}
        />
      )}
      <CurrencyField
        control={control}
        name="currency"
        label={t('common.fields.currency')}
        {...(refunded > 0 && { disabled: true, hint: t('payments.form.lockedByRefund') })}
        onEdit={() => form.setValue('rateToReporting', null)}
      />
      {isForeignCurrency && (
        <SettlesField
          key={currency}
          form={form}
          {...context}
          expectedAmount={expectedAmount}
          isAmountEdited={isAmountEdited}
        />
      )}
    </>
  );
}
