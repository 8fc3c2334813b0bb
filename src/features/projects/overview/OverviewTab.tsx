import type { ReactNode } from 'react';
import type { ProjectAtWork } from '../../../data/projects/heading';
import { readOverview } from '../../../data/projects/overview';
import { useLive } from '../../../data/useLive';
import { t } from '../../../i18n/text';
import { Card, Section } from '../../../ui/Card';
import { useDevice } from '../../../ui/Device';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { ScreenScroll } from '../../../ui/Screen';
import { ShortList } from '../../../ui/ShortList';
import { useAppNavigation } from '../../navigation';
import { MissingRates, PaymentList } from '../../payments/PaymentList';
import { RunningTimers } from '../../time/RunningTimers';
import { ProjectRow } from '../ProjectRow';
import { BillingCard } from './BillingCard';
import { Periods } from './Periods';
import { StatusChanges } from './StatusChanges';
import { Tiles } from './Tiles';

export function OverviewTab({ project: { id: projectId }, timer }: ProjectAtWork): ReactNode {
  const navigation = useAppNavigation();
  const { today, locale, format } = useDevice();
  const overview = useLive(readOverview, projectId, today, locale.zone);
  if (!overview) return null;

  const { project, ledger, subProjects, invoiceCount, dueOnInvoices } = overview;
  return (
    <ScreenScroll>
      {timer && <RunningTimers timers={[timer]} />}
      <BillingCard overview={overview} />
      <MissingRates payments={ledger.payments} />
      <Tiles overview={overview} />
      {invoiceCount > 0 && (
        <Card rows>
          <Row
            leading={<Icon name="file-document-outline" />}
            title={t('projects.overview.invoices', { count: invoiceCount })}
            value={
              dueOnInvoices > 0 ? (
                format.money(dueOnInvoices, project.currency)
              ) : (
                <Icon name="chevron-right" size={20} />
              )
            }
            caption={dueOnInvoices > 0 ? t('projects.overview.dueWithTax') : undefined}
            onPress={() => navigation.push('Invoices', { projectId })}
          />
        </Card>
      )}
      {subProjects.length > 0 && (
        <Section title={t('projects.overview.subProjects')}>
          <ShortList items={subProjects}>
            {(billed) => (
              <ProjectRow
                key={billed.project.id}
                billed={billed}
                context={t(`projects.statuses.${billed.project.status}`)}
              />
            )}
          </ShortList>
        </Section>
      )}
      <PaymentList ledger={ledger} />
      <Periods project={project} periods={overview.periods} />
      <StatusChanges project={project} />
    </ScreenScroll>
  );
}
