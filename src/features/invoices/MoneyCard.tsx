import { useState, type ReactNode } from 'react';
import { readMoneyToChase } from '../../data/invoices/attention';
import { useLive } from '../../data/useLive';
import { hasTax } from '../../domain/invoicing/totals';
import { totalsByCurrency } from '../../domain/money/totals';
import { t } from '../../i18n/text';
import { Card } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Icon } from '../../ui/Icon';
import { PickerSheet } from '../../ui/PickerSheet';
import { dotted, Row } from '../../ui/Row';
import { useAppNavigation } from '../navigation';
import { standingText } from './InvoiceRow';

function firstAndRest(names: readonly string[]): string {
  const [name = '', ...rest] = new Set(names);
  return rest.length > 0 ? t('invoices.card.andMore', { name, count: rest.length }) : name;
}

/** Queries run one at a time, so this read sums every project only after Today's own queries are queued. */
const readMoneyDeferred: typeof readMoneyToChase = async (reader, today) => {
  await new Promise((resolve) => setTimeout(resolve));
  return readMoneyToChase(reader, today);
};

/** What is overdue, due or ready to invoice, when there is any. */
export function MoneyCard(): ReactNode {
  const navigation = useAppNavigation();
  const device = useDevice();
  const { format } = device;
  const money = useLive(readMoneyDeferred, device.today);
  const [picking, setPicking] = useState(false);
  if (!money || money.overdue.length + money.due.length + money.ready.length === 0) return null;

  const { ready } = money;
  const [firstReady] = ready;
  const build = (projectId: string): void => navigation.navigate('InvoiceBuilder', { projectId });

  const unpaidRow = (filter: 'overdue' | 'due'): ReactNode => {
    const invoices = money[filter];
    const [first] = invoices;
    return (
      first && (
        <Row
          leading={
            filter === 'overdue' ? (
              <Icon name="alert-circle-outline" tone="error" />
            ) : (
              <Icon name="clock-outline" />
            )
          }
          title={t(`invoices.card.${filter}`, { count: invoices.length })}
          subtitle={dotted(
            firstAndRest(invoices.map(({ clientName }) => clientName)),
            invoices.length === 1 && standingText(first, device),
          )}
          value={format.moneys(
            totalsByCurrency(invoices, ({ due }) => due),
            '\n',
          )}
          caption={invoices.some(hasTax) ? t('invoices.card.withTax') : undefined}
          onPress={() =>
            invoices.length === 1
              ? navigation.navigate('Invoice', { invoiceId: first.id })
              : navigation.navigate('Invoices', { filter })
          }
        />
      )
    );
  };

  return (
    <Card rows>
      {unpaidRow('overdue')}
      {unpaidRow('due')}
      {firstReady && (
        <Row
          leading={<Icon name="file-document-plus-outline" tone="primary" />}
          title={t('invoices.card.ready')}
          subtitle={firstAndRest(ready.map(({ project }) => project.name))}
          value={format.moneys(
            totalsByCurrency(ready, ({ amount }) => amount),
            '\n',
          )}
          onPress={() => (ready.length === 1 ? build(firstReady.project.id) : setPicking(true))}
        />
      )}
      {picking && (
        <PickerSheet
          title={t('invoices.card.ready')}
          options={ready.map(({ project: { id, name, color }, clientName, amount, currency }) => ({
            value: id,
            label: name,
            color,
            detail: dotted(clientName, format.money(amount, currency)),
          }))}
          onPick={build}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
