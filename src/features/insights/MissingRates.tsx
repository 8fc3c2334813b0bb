import type { ReactNode } from 'react';
import type { Insights } from '../../data/insights/insights';
import { coveredCurrencies } from '../../data/rates/bundledRates';
import { findPaymentWithStaleRate } from '../../domain/insights/incomeReport';
import { pairToAskFor } from '../../domain/rates/manualRates';
import type { PlainDate } from '../../domain/time/calendar';
import { t } from '../../i18n/text';
import type { Action } from '../../ui/Button';
import { useDevice } from '../../ui/Device';
import { Notice } from '../../ui/notices';
import { useAppNavigation } from '../navigation';

/** Names what could not be converted. Each notice opens the rate form on a day that covers all of it. */
export function MissingRates({ insights: { income, currency } }: { insights: Insights }): ReactNode {
  const navigation = useAppNavigation();
  const { format } = useDevice();
  const addRate = (from: string, to: string, date: PlainDate): Action => ({
    label: t('insights.rates.add'),
    onPress: () => navigation.navigate('RateForm', { ...pairToAskFor(from, to, coveredCurrencies), date }),
  });

  if (income.leftOut.length > 0) {
    return income.leftOut.map(({ amount, currency: from, count, firstDate }) => (
      <Notice
        key={from}
        text={t('insights.missing.payments', { count, amount: format.money(amount, from) })}
        action={addRate(from, currency, firstDate)}
      />
    ));
  }
  const stalePayment = findPaymentWithStaleRate(income);
  if (stalePayment) {
    const { currency: from, receivedOn } = stalePayment;
    return (
      <Notice
        tone="primary"
        text={t('insights.missing.stale', { currency: from, date: format.date(receivedOn) })}
        action={addRate(from, currency, receivedOn)}
      />
    );
  }
  const [gap] = income.unreachable;
  return (
    gap && (
      <Notice
        tone="primary"
        text={t('insights.missing.equivalents', {
          currencies: income.unreachable.map(({ to }) => to).join(', '),
        })}
        action={addRate(gap.from, gap.to, gap.date)}
      />
    )
  );
}
