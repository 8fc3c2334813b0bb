import type { ReactNode } from 'react';
import type { BilledProject } from '../../data/billing/billedProjects';
import { budgetWarning } from '../../domain/billing/figures';
import { endsWork } from '../../domain/projects/terms';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { Meter } from '../../ui/figures';
import { Notice } from '../../ui/notices';
import { Dot, dotted, Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useAppNavigation } from '../navigation';
import { deadlineText } from './projectWords';

/** A project's billed and paid, sub-projects included. `context` says whose or what it is. */
export function ProjectRow({ billed, context }: { billed: BilledProject; context: string }): ReactNode {
  const navigation = useAppNavigation();
  const { format } = useDevice();
  const { project } = billed;
  const [total = billed.figures, ...otherCurrencies] = billed.totals;
  const includesSubProjects = total.billed !== billed.figures.billed || total.paid !== billed.figures.paid;
  return (
    <Row
      leading={<Dot color={project.color} />}
      title={project.name}
      subtitle={dotted(
        context,
        t(`projects.models.${project.billingModel}`),
        includesSubProjects && t('projects.list.withSubProjects'),
      )}
      value={format.money(total.billed, total.currency)}
      caption={t('projects.list.paid', { amount: format.money(total.paid, total.currency) })}
      onPress={() => navigation.push('Project', { projectId: project.id })}
    >
      <Meter part={total.paid} whole={total.billed} color={project.color} />
      {otherCurrencies.map(({ currency, ...other }) => (
        <Text key={currency} kind="caption" tone="quiet" align="right">
          {t('projects.list.billedAndPaid', {
            billed: format.money(other.billed, currency),
            paid: format.money(other.paid, currency),
          })}
        </Text>
      ))}
      <ProjectAlerts billed={billed} />
    </Row>
  );
}

export function ProjectAlerts({ billed: { project, totals } }: { billed: BilledProject }): ReactNode {
  const device = useDevice();
  const percent = budgetWarning(project, totals);
  return (
    <>
      {percent !== null && (
        <Notice text={t('projects.budgetUsed', { percent: device.format.percent(percent) })} />
      )}
      {project.deadline && !endsWork(project.status) ? (
        <Text kind="caption" tone={project.deadline < device.today ? 'error' : 'quiet'}>
          {deadlineText(project.deadline, device)}
        </Text>
      ) : null}
    </>
  );
}
