import { useState, type ReactNode } from 'react';
import { setPeriodWaived, type ListedPeriod } from '../../../data/billing/periods';
import { useBooks } from '../../../data/useLive';
import { daysOf } from '../../../domain/billing/retainer';
import type { Project } from '../../../domain/records/project';
import { t } from '../../../i18n/text';
import { ActionSheet } from '../../../ui/ActionMenu';
import { Section } from '../../../ui/Card';
import { useDevice } from '../../../ui/Device';
import { Row } from '../../../ui/Row';
import { ShortList } from '../../../ui/ShortList';
import { useAttempt } from '../../../ui/useAction';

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
          <Row
            key={period.startsOn}
            title={format.dateRange(daysOf(period))}
            subtitle={t(`projects.overview.periodStates.${period.state}`)}
            value={period.state === 'open' ? format.money(period.fee, project.currency) : undefined}
            onPress={period.state === 'invoiced' ? undefined : () => setChosen(period)}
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
