import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { readConversion } from '../../data/rates/conversion';
import { loadReferenceRates } from '../../data/rates/loadReferenceRates';
import { useBooks, useLive } from '../../data/useLive';
import { scale } from '../../domain/money/exact';
import { usualPartsOf } from '../../domain/payments/paymentDetails';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { AmountField } from '../../ui/form/numberFields';
import { useSuggestion, useValues } from '../../ui/form/useEditForm';
import { Columns } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { useAttempt } from '../../ui/useAction';
import { CurrencyField } from '../currencies/CurrencyField';
import { detailsOf, refundedOf, type PaymentFieldsProps } from './paymentValues';

/** Money coming in. "You receive" follows the amount until the user types their own. */
export function ReceiptFields({ form, ...context }: PaymentFieldsProps): ReactNode {
  const { project, ledger, stored } = context;
  const { control } = form;
  const { format } = useDevice();
  const values = useValues(form);
  const { amount, receive, currency } = values;
  const [commissionFrom, setCommissionFrom] = useState<'project' | 'stored' | 'user'>(
    stored ? 'stored' : 'project',
  );

  const usual = usualPartsOf(detailsOf(values), stored?.id ?? '', project, ledger);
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
      <Columns>
        <CurrencyField
          control={control}
          name="currency"
          label={t('common.fields.currency')}
          {...(refunded > 0 && { disabled: true, hint: t('payments.form.lockedByRefund') })}
          onEdit={() => form.setValue('rateToReporting', null)}
        />
        {currency !== project.currency && <SettlesField key={currency} form={form} {...context} />}
      </Columns>
    </>
  );
}

/** How much of the project's own currency the payment is worth, prefilled when there is a rate. */
function SettlesField({ form, project, stored }: PaymentFieldsProps): ReactNode {
  const books = useBooks();
  const { format, services } = useDevice();
  const attempt = useAttempt();
  const { amount, currency, receivedOn, settles } = useValues(form);
  const [isOwn, setIsOwn] = useState(stored?.currency === currency && stored.settles !== null);
  const converted = useLive(readConversion, { amount: amount ?? 0, currency }, project.currency, receivedOn);
  useSuggestion(form, 'settles', isOwn ? undefined : converted?.amount || null);

  // The books hold rates only for currencies in use, and this may be the first use.
  const loadRates = useEffectEvent(() =>
    attempt(() => loadReferenceRates(books, services.rates, [currency])),
  );
  useEffect(() => void loadRates(), []);

  const atRate =
    !isOwn && converted?.rateDate
      ? t('payments.form.settlesAtRate', { date: format.date(converted.rateDate) })
      : undefined;
  return (
    <AmountField
      control={form.control}
      name="settles"
      label={t('payments.form.settles')}
      currency={project.currency}
      aboveZero
      hint={settles === null && (isOwn || converted === null) ? t('payments.form.settlesUnknown') : atRate}
      onEdit={() => setIsOwn(true)}
    />
  );
}
