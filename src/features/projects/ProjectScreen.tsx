import { useState, type ReactNode } from 'react';
import { readProjectHeading } from '../../data/projects/heading';
import { useLive } from '../../data/useLive';
import { t } from '../../i18n/text';
import { ActionMenu } from '../../ui/ActionMenu';
import { Segments } from '../../ui/choices';
import { useDevice } from '../../ui/Device';
import { dotted } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Gone } from '../Gone';
import type { RouteProps } from '../navigation';
import { RevisionsTab } from '../revisions/RevisionsTab';
import { TasksTab } from '../tasks/TasksTab';
import { TimeTab } from '../time/TimeTab';
import { OverviewTab } from './overview/OverviewTab';
import { ProjectFooter } from './ProjectFooter';
import { useProjectActions } from './useProjectActions';

const tabs = { overview: OverviewTab, time: TimeTab, tasks: TasksTab, revisions: RevisionsTab };
const tabOptions = (Object.keys(tabs) as (keyof typeof tabs)[]).map((value) => ({
  value,
  label: t(`projects.tabs.${value}`),
}));

export function ProjectScreen({ route }: RouteProps<'Project'>): ReactNode {
  const { projectId } = route.params;
  const { format } = useDevice();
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
      footer={<ProjectFooter project={project} timer={timer} />}
    >
      <Tab project={project} timer={timer} />
    </Screen>
  );
}
