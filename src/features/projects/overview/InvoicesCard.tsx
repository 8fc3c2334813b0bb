import type { ReactNode } from 'react';
import type { Overview } from '../../../data/projects/overview';
import { sumOf } from '../../../domain/collections';
import { hasTax } from '../../../domain/invoicing/totals';
import { getAmountDue } from '../../../domain/payments/ledger';
import { t } from '../../../i18n/text';
import { Card } from '../../../ui/Card';
import { useDevice } from '../../../ui/Device';
import { Icon } from '../../../ui/Icon';
import { dotted, Row } from '../../../ui/Row';
import { useAppNavigation } from '../../navigation';

export function InvoicesCard({ overview }: { overview: Overview }): ReactNode {
  const { project, ledger, draftInvoiceCount, voidInvoiceCount } = overview;
  const navigation = useAppNavigation();
  const { format } = useDevice();
  const issuedCount = ledger.invoices.length;
  if (issuedCount + draftInvoiceCount + voidInvoiceCount === 0) return null;

  const unpaidInvoices = ledger.invoices.filter((invoice) => getAmountDue(ledger, invoice) > 0);
  const amountDue = sumOf(unpaidInvoices, (invoice) => getAmountDue(ledger, invoice));
  const includesTax = unpaidInvoices.some(hasTax);
  const dueCaption = includesTax ? t('projects.overview.dueWithTax') : t('projects.overview.due');
  return (
    <Card rows>
      <Row
        leading={<Icon name="file-document-outline" />}
        title={t('invoices.title')}
        subtitle={dotted(
          issuedCount > 0 && t('projects.overview.issuedCount', { count: issuedCount }),
          draftInvoiceCount > 0 && t('projects.overview.draftCount', { count: draftInvoiceCount }),
          voidInvoiceCount > 0 && t('projects.overview.voidCount', { count: voidInvoiceCount }),
        )}
        value={
          amountDue > 0 ? format.money(amountDue, project.currency) : <Icon name="chevron-right" size={20} />
        }
        caption={amountDue > 0 ? dueCaption : undefined}
        onPress={() => navigation.push('Invoices', { projectId: project.id })}
      />
    </Card>
  );
}
