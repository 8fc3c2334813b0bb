import { useState, type ReactNode } from 'react';
import { setPeriodWaived, type ListedPeriod } from '../../../data/billing/periods';
import { useBooks } from '../../../data/useLive';
import { daysOf } from '../../../domain/billing/retainer';
import type { Project } from '../../../domain/records/project';
import { t } from '../../../i18n/text';
import { ActionSheet } from '../../../ui/ActionMenu';
import { Section } from '../../../ui/Card';
import { useDevice } from '../../../ui/Device';
import { dotted, Row } from '../../../ui/Row';
import { ShortList } from '../../../ui/ShortList';
import { useAttempt } from '../../../ui/useAction';
import { usePeriodUsage } from '../usePeriodUsage';

function PeriodRow({
  project,
  period,
  onSelect,
}: {
  project: Project;
  period: ListedPeriod;
  onSelect: () => void;
}): ReactNode {
  const { format } = useDevice();
  const usage = usePeriodUsage(project, period);
  return (
    <Row
      title={format.dateRange(daysOf(period))}
      subtitle={dotted(
        t(`projects.overview.periodStates.${period.state}`),
        usage && t('projects.overview.worked', { time: usage.timeText }),
        usage?.exceedsAllowance && usage.allowanceText,
      )}
      value={period.state === 'open' ? format.money(period.fee, project.currency) : undefined}
      onPress={period.state === 'invoiced' ? undefined : onSelect}
    />
  );
}

export function Periods({
  project,
  periods,
}: {
  project: Project;
  periods: readonly ListedPeriod[];
}): ReactNode {
  const books = useBooks();
  const { format } = useDevice();
  const attempt = useAttempt();
  const [chosen, setChosen] = useState<ListedPeriod | null>(null);
  if (periods.length === 0) return null;
  return (
    <Section title={t('projects.overview.periods')}>
      <ShortList items={[...periods].reverse()} first={3}>
        {(period) => (
          <PeriodRow
            key={period.startsOn}
            project={project}
            period={period}
            onSelect={() => setChosen(period)}
          />
        )}
      </ShortList>
      {chosen && (
        <ActionSheet
          title={format.dateRange(daysOf(chosen))}
          onClose={() => setChosen(null)}
          actions={[
            {
              label: chosen.state === 'open' ? t('projects.overview.waive') : t('projects.overview.unwaive'),
              icon: chosen.state === 'open' ? 'cancel' : 'undo',
              onPress: () =>
                attempt(() => setPeriodWaived(books, project.id, chosen.startsOn, chosen.state === 'open')),
            },
          ]}
        />
      )}
    </Section>
  );
}
