import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { applyReceived } from '../../data/billing/payments';
import { readInvoice, readInvoiceLedger, type OpenInvoice } from '../../data/invoices/list';
import { useBooks, useLive } from '../../data/useLive';
import { unallocatedIn } from '../../domain/payments/ledger';
import { t } from '../../i18n/text';
import { ActionMenu } from '../../ui/ActionMenu';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Headline, Meter } from '../../ui/figures';
import { Notice } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import { InvoicePreview } from '../document/InvoicePreview';
import { shareInvoice } from '../document/shareInvoice';
import { Gone } from '../Gone';
import { useAppNavigation, type RouteProps } from '../navigation';
import { isOwed } from './invoiceFilters';
import { standingText } from './InvoiceRow';
import { useInvoiceActions } from './useInvoiceActions';

export function InvoiceScreen({ route: { params } }: RouteProps<'Invoice'>): ReactNode {
  const open = useLive(readInvoice, params.invoiceId, useDevice().today);
  return open ? <OpenInvoiceScreen open={open} shareAtOnce={params.share} /> : open === null && <Gone />;
}

function OpenInvoiceScreen({ open, shareAtOnce }: { open: OpenInvoice; shareAtOnce?: boolean }): ReactNode {
  const { invoice, listed } = open;
  const { id: invoiceId, projectId } = invoice;
  const books = useBooks();
  const navigation = useAppNavigation();
  const device = useDevice();
  // A separate read, so that the invoice does not wait for the project's whole payment history.
  const ledger = useLive(readInvoiceLedger, invoiceId, device.today);
  const { run, busy } = useAction();
  const actions = useInvoiceActions(open);
  const share = (): Promise<void> =>
    run(() => shareInvoice(books, device.services, invoice, listed), t('invoices.detail.shareFailed'));

  const onOpen = useEffectEvent(() => shareAtOnce && share());
  useEffect(() => void onOpen(), []);

  const owedOn = isOwed(listed) && projectId;
  const unallocated = ledger ? unallocatedIn(ledger) : 0;
  return (
    <Screen
      title={invoice.number}
      subtitle={standingText(listed, device)}
      actions={<ActionMenu title={invoice.number} actions={actions} />}
      footer={
        <>
          <Button
            grow
            emphasis={owedOn ? 'medium' : 'high'}
            icon="share-variant-outline"
            label={t('invoices.detail.share')}
            busy={busy}
            onPress={share}
          />
          {owedOn ? (
            <Button
              grow
              label={t('invoices.detail.markPaid')}
              onPress={() => navigation.navigate('PaymentForm', { projectId: owedOn, invoiceId })}
            />
          ) : null}
        </>
      }
    >
      {owedOn ? (
        <Card>
          <Headline
            label={t('invoices.amountDue')}
            value={device.format.money(listed.due, invoice.currency)}
            tone={listed.standing === 'overdue' ? 'error' : 'plain'}
          />
          {listed.due < invoice.total && <Meter part={invoice.total - listed.due} whole={invoice.total} />}
        </Card>
      ) : null}
      {!projectId && <Notice tone="primary" text={t('invoices.detail.detached')} />}
      {owedOn && unallocated > 0 ? (
        <Notice
          tone="primary"
          text={t('invoices.detail.unallocated', {
            amount: device.format.money(unallocated, invoice.currency),
          })}
          action={{
            label: t('invoices.detail.apply'),
            onPress: () => run(() => applyReceived(books, owedOn, invoiceId, device.today)),
          }}
        />
      ) : null}
      <InvoicePreview invoice={invoice} balance={listed} />
    </Screen>
  );
}
