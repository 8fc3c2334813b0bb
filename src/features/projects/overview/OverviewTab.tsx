import type { ReactNode } from 'react';
import type { ProjectAtWork } from '../../../data/projects/heading';
import { readOverview } from '../../../data/projects/overview';
import { useLive } from '../../../data/useLive';
import { t } from '../../../i18n/text';
import { Section } from '../../../ui/Card';
import { useDevice } from '../../../ui/Device';
import { ScreenScroll } from '../../../ui/Screen';
import { ShortList } from '../../../ui/ShortList';
import { MissingRates, PaymentList } from '../../payments/PaymentList';
import { RunningTimers } from '../../time/RunningTimers';
import { ProjectRow } from '../ProjectRow';
import { BillingCard } from './BillingCard';
import { InvoicesCard } from './InvoicesCard';
import { Periods } from './Periods';
import { StatusChanges } from './StatusChanges';
import { Tiles } from './Tiles';

export function OverviewTab({ project: { id: projectId }, timer }: ProjectAtWork): ReactNode {
  const { today } = useDevice();
  const overview = useLive(readOverview, projectId, today);
  if (!overview) return null;

  const { project, ledger, subProjects } = overview;
  return (
    <ScreenScroll>
      {timer && <RunningTimers timers={[timer]} />}
      <BillingCard overview={overview} />
      <MissingRates payments={ledger.payments} />
      <Tiles overview={overview} />
      <InvoicesCard overview={overview} />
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
