import { useState, type ReactNode } from 'react';
import { readProjectHeading } from '../../data/projects/heading';
import { useLive } from '../../data/useLive';
import { t } from '../../i18n/text';
import { ActionMenu } from '../../ui/ActionMenu';
import { Button } from '../../ui/Button';
import { Segments } from '../../ui/choices';
import { useDevice } from '../../ui/Device';
import { dotted } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Gone } from '../Gone';
import { useAppNavigation, type RouteProps } from '../navigation';
import { RevisionsTab } from '../revisions/RevisionsTab';
import { TasksTab } from '../tasks/TasksTab';
import { TimeTab } from '../time/TimeTab';
import { useTimers } from '../time/useTimers';
import { OverviewTab } from './overview/OverviewTab';
import { useProjectActions } from './useProjectActions';

const tabs = { overview: OverviewTab, time: TimeTab, tasks: TasksTab, revisions: RevisionsTab };
const tabOptions = (Object.keys(tabs) as (keyof typeof tabs)[]).map((value) => ({
  value,
  label: t(`projects.tabs.${value}`),
}));

export function ProjectScreen({ route }: RouteProps<'Project'>): ReactNode {
  const { projectId } = route.params;
  const navigation = useAppNavigation();
  const { format } = useDevice();
  const { start, stop } = useTimers();
  const actionsFor = useProjectActions();
  const heading = useLive(readProjectHeading, projectId);
  const [tab, setTab] = useState<keyof typeof tabs>('overview');
  if (!heading) return heading === null && <Gone />;

  const { project, clientName, platformName, timer } = heading;
  const commission = Number(project.commissionPct) > 0 ? format.percent(project.commissionPct) : '';
  const Tab = tabs[tab];
  return (
    <Screen
      title={project.name}
      subtitle={dotted(
        clientName,
        `${platformName ?? (commission && t('common.figures.commission'))} ${commission}`.trim(),
        project.status !== 'active' && t(`projects.statuses.${project.status}`),
      )}
      actions={<ActionMenu title={project.name} actions={actionsFor(project)} />}
      pinned={
        <Segments tabs label={t('projects.tabs.label')} options={tabOptions} value={tab} onChange={setTab} />
      }
      scrollsItself
      footer={
        <>
          <Button
            grow
            emphasis="medium"
            label={timer ? t('time.stop') : t('time.start')}
            onPress={() => (timer ? stop(timer) : start({ projectId }))}
          />
          <Button
            grow
            emphasis="medium"
            label={t('payments.add')}
            onPress={() => navigation.navigate('PaymentForm', { projectId })}
          />
          <Button
            grow
            label={t('invoices.create')}
            onPress={() => navigation.navigate('InvoiceBuilder', { projectId })}
          />
        </>
      }
    >
      <Tab project={project} timer={timer} />
    </Screen>
  );
}
