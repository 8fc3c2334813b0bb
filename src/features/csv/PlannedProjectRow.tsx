import { useMemo, type ReactNode } from 'react';
import { deriveHourlyRates } from '../../domain/csv/deriveHourlyRates';
import { type PlannedProject } from '../../domain/csv/importPlan';
import type { PlainDate } from '../../domain/time/calendar';
import { exactDuration } from '../../domain/time/durations';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { Row } from '../../ui/Row';
import { useCountParams } from './useCountParams';

interface Props {
  plannedProject: PlannedProject;
  settledThrough: PlainDate | null;
}

export function PlannedProjectRow({ plannedProject, settledThrough }: Props): ReactNode {
  const { client, project, existingClient, existingProject, currency, seconds, entries } = plannedProject;
  const { format } = useDevice();
  const getCountParams = useCountParams();
  const statusText = useMemo(() => {
    if (existingProject) return t('csv.import.projects.matched');
    const rate = deriveHourlyRates(plannedProject, settledThrough).pop()?.rate;
    return rate
      ? t('csv.import.projects.newAtRate', { rate: format.money(rate, currency) })
      : t('csv.import.projects.newWithoutRate');
  }, [plannedProject, existingProject, currency, settledThrough, format]);
  return (
    <Row
      title={project}
      subtitle={`${existingClient ? client : t('csv.import.projects.newClient', { client })}\n${statusText}`}
      value={exactDuration(seconds)}
      caption={t('csv.entries', getCountParams(entries.length))}
    />
  );
}
