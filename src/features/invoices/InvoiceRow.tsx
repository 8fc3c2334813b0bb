import type { ReactNode } from 'react';
import type { ListedInvoice } from '../../data/invoices/list';
import { daysBetween } from '../../domain/time/calendar';
import { t } from '../../i18n/text';
import { IconButton } from '../../ui/Button';
import { useDevice, type Device } from '../../ui/Device';
import { dotted, Row } from '../../ui/Row';
import { useAppNavigation } from '../navigation';
import { isOwed } from './invoiceFilters';

export function standingText(invoice: ListedInvoice, { today, format }: Device): string {
  const { standing, dueDate } = invoice;
  if (!isOwed(invoice)) return t(`invoices.standing.${standing}`);
  if (standing === 'overdue') return t('invoices.list.overdueBy', { count: daysBetween(dueDate, today) });
  return dotted(
    standing === 'partPaid' && t('invoices.standing.partPaid'),
    t('invoices.list.dueOn', { date: format.date(dueDate, 'dayAndMonth') }),
  );
}

export function InvoiceRow({ invoice }: { invoice: ListedInvoice }): ReactNode {
  const navigation = useAppNavigation();
  const device = useDevice();
  const { id, projectId, number, standing } = invoice;
  const owed = isOwed(invoice);
  return (
    <Row
      title={invoice.clientName}
      subtitle={dotted(number, invoice.projectName)}
      value={device.format.money(owed ? invoice.due : invoice.total, invoice.currency)}
      caption={standingText(invoice, device)}
      captionTone={owed && standing === 'overdue' ? 'error' : standing === 'paid' ? 'primary' : 'quiet'}
      onPress={() =>
        standing === 'draft' && projectId
          ? navigation.navigate('InvoiceBuilder', { projectId, draftId: id })
          : navigation.navigate('Invoice', { invoiceId: id })
      }
      trailing={
        owed &&
        projectId !== null && (
          <IconButton
            emphasis="medium"
            icon="cash-check"
            label={t('invoices.list.markPaid', { number })}
            onPress={() => navigation.navigate('PaymentForm', { projectId, invoiceId: id })}
          />
        )
      }
    />
  );
}
