import { deleteInvoice, voidInvoice } from '../../data/invoices/withdrawing';
import { readInvoiceLedger, type OpenInvoice } from '../../data/invoices/list';
import { useBooks } from '../../data/useLive';
import { paymentLinkFor } from '../../domain/paymentCodes/link';
import { withoutInvoice } from '../../domain/payments/ledgerChanges';
import type { Format } from '../../i18n/format';
import { t } from '../../i18n/text';
import type { Action } from '../../ui/Button';
import { useDevice } from '../../ui/Device';
import { useFeedback } from '../../ui/Feedback';
import { useAttempt } from '../../ui/useAction';
import { getAccountDetails } from '../document/wordInvoice';
import { useAppNavigation } from '../navigation';
import { isOwed } from './invoiceFilters';
import { taxShiftText } from './taxShiftText';

function formatReminder({ invoice, listed }: OpenInvoice, format: Format): string {
  const { document, number, currency, dueDate } = invoice;
  const { seller, buyer } = document;
  const facts = {
    client: buyer.name,
    number,
    amount: format.money(listed.due, currency),
    date: format.date(dueDate),
  };
  const request =
    listed.standing === 'overdue' ? t('invoices.reminder.overdue', facts) : t('invoices.reminder.due', facts);
  return [
    request,
    seller.paymentInstructions,
    getAccountDetails(invoice)
      .map(({ label, value }) => `${label}: ${value}`)
      .join('\n'),
    paymentLinkFor(seller, { amount: listed.due, currency, reference: number }),
    t('invoices.reminder.signOff', { name: seller.name }),
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function useInvoiceActions(open: OpenInvoice): (Action | false)[] {
  const { invoice, listed } = open;
  const { id, projectId, number, currency } = invoice;
  const books = useBooks();
  const navigation = useAppNavigation();
  const { today, format, services } = useDevice();
  const { confirm } = useFeedback();
  const attempt = useAttempt();

  const withdrawing = (how: 'void' | 'delete', withdraw: typeof voidInvoice): Action => ({
    label: t(`invoices.detail.${how}.label`),
    icon: how === 'void' ? 'cancel' : 'trash-can-outline',
    danger: true,
    onPress: () =>
      attempt(async () => {
        const ledger = await readInvoiceLedger(books, id, today);
        const releases = ledger && invoice.status === 'issued';
        const effects = releases
          ? [
              t('invoices.detail.released'),
              taxShiftText(ledger, withoutInvoice(ledger, id), currency, format),
            ]
          : [];
        const message = [t(`invoices.detail.${how}.message`), ...effects].join(' ').trim();
        const question = {
          title: t(`invoices.detail.${how}.title`, { number }),
          message,
          label: t(`invoices.detail.${how}.label`),
          danger: true,
        };
        if (await confirm(question)) await withdraw(books, id, today);
      }),
  });

  if (!projectId) return [withdrawing('delete', deleteInvoice)];
  const remind = (): Promise<void> =>
    services.share.text(formatReminder(open, format), {
      subject: t('invoices.reminder.subject', { number }),
    });
  return [
    isOwed(listed) && {
      label: t('invoices.detail.remind'),
      icon: 'bell-outline',
      onPress: () => attempt(remind, t('invoices.reminder.failed')),
    },
    isOwed(listed) && {
      label: t('invoices.detail.writeOff'),
      icon: 'cash-remove',
      onPress: () => navigation.navigate('PaymentForm', { projectId, invoiceId: id, writeOff: true }),
    },
    {
      label: t('projects.open'),
      icon: 'briefcase-outline',
      onPress: () => navigation.navigate('Project', { projectId }, { pop: true }),
    },
    invoice.status === 'issued' && withdrawing('void', voidInvoice),
    withdrawing('delete', deleteInvoice),
  ];
}
