import type { ReactNode } from 'react';
import { readUnsettledPayment } from '../../data/insights/unsettledPayment';
import { useLive } from '../../data/useLive';
import type { DateRange } from '../../domain/time/calendar';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { Notice } from '../../ui/notices';
import { useAppNavigation } from '../navigation';

/** A payment can count as income while its project still shows it as owed. */
export function UnsettledNotice({ range }: { range: DateRange }): ReactNode {
  const navigation = useAppNavigation();
  const { format } = useDevice();
  const payment = useLive(readUnsettledPayment, range);
  if (!payment) return null;
  const { id, projectId, amount, currency, rateMissing } = payment;
  return (
    <Notice
      tone={rateMissing ? 'warning' : 'primary'}
      text={t(`insights.unsettled.${rateMissing ? 'noRate' : 'rated'}`, {
        amount: format.money(amount, currency),
      })}
      action={{
        label: t('insights.unsettled.open'),
        onPress: () => navigation.navigate('PaymentForm', { projectId, paymentId: id }),
      }}
    />
  );
}
