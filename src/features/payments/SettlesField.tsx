import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { readConversion } from '../../data/rates/conversion';
import { loadReferenceRates } from '../../data/rates/loadReferenceRates';
import { useBooks, useLive } from '../../data/useLive';
import { percentOf, type Minor } from '../../domain/money/exact';
import { canPayInvoice } from '../../domain/records/payment';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { AmountField } from '../../ui/form/numberFields';
import { useSuggestion, useValues } from '../../ui/form/useEditForm';
import { Notice } from '../../ui/notices';
import { useAttempt } from '../../ui/useAction';
import type { PaymentFieldsProps } from './paymentValues';

/** The largest difference from the amount due that a bank's exchange rate is assumed to explain. */
const MAX_RATE_SPREAD_PERCENT = '10';

interface SettlesFieldProps extends PaymentFieldsProps {
  /** The amount due, in the project's currency. */
  expectedAmount: Minor;
  isAmountEdited: boolean;
}

/** The payment's value in the project's currency, prefilled when there is a rate. */
export function SettlesField({
  form,
  project,
  stored,
  expectedAmount,
  isAmountEdited,
}: SettlesFieldProps): ReactNode {
  const books = useBooks();
  const { format, services } = useDevice();
  const attempt = useAttempt();
  const { kind, amount, currency, receivedOn, settles } = useValues(form);
  const [isEdited, setEdited] = useState(stored?.currency === currency && stored.settles !== null);
  const conversion = useLive(readConversion, { amount: amount ?? 0, currency }, project.currency, receivedOn);
  // Converting a suggested amount back could differ from the amount due by a minor unit.
  const suggestedAmount = conversion && (isAmountEdited ? conversion.amount : expectedAmount);
  useSuggestion(form, 'settles', isEdited ? undefined : suggestedAmount || null);

  // The database holds rates only for currencies in use, and this may be the first use.
  const loadRates = useEffectEvent(() =>
    attempt(() => loadReferenceRates(books, services.rates, [currency])),
  );
  useEffect(() => void loadRates(), []);

  function getHint(): string | undefined {
    if (settles === null && (isEdited || conversion === null)) return t('payments.form.settlesUnknown');
    if (isEdited || !conversion?.rateDate) return undefined;
    return t('payments.form.settlesAtRate', { date: format.date(conversion.rateDate) });
  }

  function settleInFull(): void {
    setEdited(true);
    form.setValue('settles', expectedAmount, { shouldDirty: true });
  }

  const difference = Math.abs((settles ?? 0) - expectedAmount);
  const isNearAmountDue = difference > 0 && difference <= percentOf(expectedAmount, MAX_RATE_SPREAD_PERCENT);
  return (
    <>
      <AmountField
        control={form.control}
        name="settles"
        label={canPayInvoice(kind) ? t('payments.form.settles') : t('payments.form.convertedValue')}
        currency={project.currency}
        aboveZero
        hint={getHint()}
        onEdit={() => setEdited(true)}
      />
      {!isEdited && isNearAmountDue && (
        <Notice
          tone="primary"
          text={t('payments.form.nearAmountDue', { amount: format.money(expectedAmount, project.currency) })}
          action={{ label: t('payments.form.settleInFull'), onPress: settleInFull }}
        />
      )}
    </>
  );
}
