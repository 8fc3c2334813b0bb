import type { ReactNode } from 'react';
import { readGroupPayments, type GroupPayment } from '../../data/insights/groupPayments';
import { useLive } from '../../data/useLive';
import { sumOf } from '../../domain/collections';
import { parseFraction } from '../../domain/money/exact';
import { toDecimal } from '../../domain/rates/rate';
import { t } from '../../i18n/text';
import { Card, CardSlice } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Headline } from '../../ui/figures';
import { EmptyState } from '../../ui/notices';
import { Dot, dotted, Row } from '../../ui/Row';
import { Screen, ScreenList } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { rateEquation } from '../currencies/rateEquation';
import { useAppNavigation, type RouteProps } from '../navigation';
import { periodName } from './usePeriod';

export function GroupPaymentsScreen({ route }: RouteProps<'GroupPayments'>): ReactNode {
  const { range, grouping, groupKey, title } = route.params;
  const { format } = useDevice();
  const payments = useLive(readGroupPayments, range, grouping, groupKey);
  const heading = { title, subtitle: periodName(range, format) };

  if (!payments?.[0]) {
    return (
      <Screen {...heading}>
        {payments && (
          <EmptyState
            icon="cash-multiple"
            title={t('insights.empty.title')}
            message={t('insights.empty.message')}
          />
        )}
      </Screen>
    );
  }
  const net = sumOf(payments, ({ convertedNet }) => convertedNet ?? 0);
  return (
    <Screen {...heading} scrollsItself>
      <ScreenList
        data={payments}
        keyExtractor={({ payment }) => payment.id}
        ListHeaderComponent={
          <Card>
            <Headline
              label={t('insights.netIncome')}
              value={format.money(net, payments[0].reportingCurrency)}
            />
            {payments.some(({ rate }) => rate) && (
              <Text kind="caption" tone="quiet">
                {t('insights.rates.credit')}
              </Text>
            )}
          </Card>
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === payments.length - 1}>
            <PaymentRow {...item} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}

function PaymentRow(row: GroupPayment): ReactNode {
  const { payment, income, reportingCurrency, convertedNet, rate, rateDate } = row;
  const { currency, projectId } = payment;
  const navigation = useAppNavigation();
  const { format } = useDevice();
  const paid = format.money(payment.amount, currency);
  const original = dotted(
    t(payment.kind === 'refund' ? 'insights.refunded' : 'insights.paid', { amount: paid }),
    currency !== reportingCurrency &&
      income.net !== income.gross &&
      t('insights.ownNet', { amount: format.money(income.net, currency) }),
  );
  const conversion = dotted(
    rate &&
      rateEquation(
        { base: currency, quote: reportingCurrency, rate: toDecimal(parseFraction(rate), 6) },
        format,
      ),
    rateDate && t('insights.rateOf', { date: format.date(rateDate) }),
  );
  const missing = (
    <Text kind="label" tone="warning">
      {t('insights.missing.label')}
    </Text>
  );
  return (
    <Row
      title={row.projectName}
      value={convertedNet === null ? missing : format.money(convertedNet, reportingCurrency)}
      leading={<Dot color={row.color} />}
      onPress={() => navigation.navigate('PaymentForm', { projectId, paymentId: payment.id })}
    >
      <Text kind="caption" tone="quiet">
        {dotted(format.date(payment.receivedOn), original) + (conversion && `\n${conversion}`)}
      </Text>
    </Row>
  );
}
