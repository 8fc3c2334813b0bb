import type { ReactNode } from 'react';
import { calculateIncome } from '../../domain/money/income';
import type { Ledger } from '../../domain/payments/ledger';
import type { Payment } from '../../domain/records/payment';
import { t } from '../../i18n/text';
import { Section } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Icon, type IconName } from '../../ui/Icon';
import { Notice } from '../../ui/notices';
import { dotted, Row } from '../../ui/Row';
import { ShortList } from '../../ui/ShortList';
import { truncateNote } from '../../ui/truncateNote';
import { useAppNavigation } from '../navigation';

const icons: Partial<Record<Payment['kind'], IconName>> = {
  tip: 'hand-heart-outline',
  refund: 'cash-refund',
  writeOff: 'cash-remove',
};

export function PaymentList({ ledger }: { ledger: Ledger }): ReactNode {
  if (ledger.payments.length === 0) return null;
  const newestFirst = [...ledger.payments].sort((a, b) =>
    a.receivedOn === b.receivedOn ? b.createdAt - a.createdAt : a.receivedOn < b.receivedOn ? 1 : -1,
  );
  return (
    <Section title={t('payments.title')}>
      <ShortList items={newestFirst}>
        {(payment) => <PaymentRow key={payment.id} payment={payment} ledger={ledger} />}
      </ShortList>
    </Section>
  );
}

function PaymentRow({ payment, ledger }: { payment: Payment; ledger: Ledger }): ReactNode {
  const navigation = useAppNavigation();
  const { format } = useDevice();
  const { id, projectId, kind, currency } = payment;
  const { gross, net } = calculateIncome(payment);
  const numbers = ledger.shares
    .filter(({ paymentId }) => paymentId === id)
    .map(({ invoiceId }) => ledger.invoices.find((invoice) => invoice.id === invoiceId)?.number);
  return (
    <Row
      leading={<Icon name={icons[kind] ?? 'cash'} />}
      title={t(`payments.kinds.${kind}`)}
      subtitle={dotted(format.date(payment.receivedOn), ...numbers, truncateNote(payment.note))}
      value={format.money(gross || payment.amount, currency)}
      caption={
        kind === 'writeOff'
          ? t('payments.notIncome')
          : t('payments.net', { amount: format.money(net, currency) })
      }
      onPress={() => navigation.navigate('PaymentForm', { projectId, paymentId: id })}
    />
  );
}

/** Payments in another currency that do not yet say how much they settle. */
export function MissingRates({ payments }: { payments: readonly Payment[] }): ReactNode {
  const navigation = useAppNavigation();
  const { format } = useDevice();
  return payments
    .filter(({ settles, kind }) => settles === null && kind !== 'refund')
    .map(({ id, projectId, amount, currency }) => (
      <Notice
        key={id}
        text={t('payments.rateMissing', { amount: format.money(amount, currency) })}
        action={{
          label: t('payments.fillIn'),
          onPress: () => navigation.navigate('PaymentForm', { projectId, paymentId: id }),
        }}
      />
    ));
}
