import type { ReactNode } from 'react';
import { billablePeriods, daysOf, type RetainerPeriod } from '../../../domain/billing/retainer';
import type { Project } from '../../../domain/records/project';
import { t } from '../../../i18n/text';
import { useDevice } from '../../../ui/Device';
import { Notice } from '../../../ui/notices';
import { usePeriodUsage } from '../../projects/usePeriodUsage';

function OverageNotice({ project, period }: { project: Project; period: RetainerPeriod }): ReactNode {
  const { format } = useDevice();
  const usage = usePeriodUsage(project, period);
  if (!usage?.exceedsAllowance) return null;
  const days = format.dateRange(daysOf(period));
  return <Notice text={t('invoices.builder.overage', { days, usage: usage.allowanceText })} />;
}

/** Covers the previous period too, because a retainer that is invoiced in advance bills its extra hours a month later. */
export function OverageNotices({ project }: { project: Project }): ReactNode {
  const latestPeriods = billablePeriods(project, useDevice().today).slice(-2);
  return latestPeriods.map((period) => (
    <OverageNotice key={period.startsOn} project={project} period={period} />
  ));
}
