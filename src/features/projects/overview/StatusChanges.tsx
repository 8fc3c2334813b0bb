import { useState, type ReactNode } from 'react';
import { withStatusDate } from '../../../domain/projects/terms';
import type { Project } from '../../../domain/records/project';
import type { PlainDate } from '../../../domain/time/calendar';
import { t } from '../../../i18n/text';
import { Card, Section } from '../../../ui/Card';
import { DatePicker } from '../../../ui/DatePicker';
import { useDevice } from '../../../ui/Device';
import { useFeedback } from '../../../ui/Feedback';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { useAttempt } from '../../../ui/useAction';
import { useSaveProject } from '../useSaveProject';

/** When the project was paused, resumed or ended. The dates decide which retainer periods are billed. */
export function StatusChanges({ project }: { project: Project }): ReactNode {
  const { format } = useDevice();
  const { notify } = useFeedback();
  const attempt = useAttempt();
  const saveProject = useSaveProject();
  const [editing, setEditing] = useState(-1);
  const edited = project.statusChanges[editing];
  if (project.statusChanges.length === 0) return null;

  function move(on: PlainDate): void {
    const moved = withStatusDate(project, editing, on);
    if (moved) void attempt(() => saveProject(moved));
    else notify(t('projects.actions.outOfOrder'));
  }

  return (
    <Section title={t('projects.overview.statusChanges')}>
      <Card rows>
        {project.statusChanges.map(({ on, status }, index) => (
          <Row
            key={index}
            title={t(`projects.statuses.${status}`)}
            subtitle={format.date(on)}
            value={<Icon name="calendar-edit" size={20} />}
            onPress={() => setEditing(index)}
          />
        ))}
      </Card>
      {edited && (
        <DatePicker
          label={t('projects.form.statusOn')}
          date={edited.on}
          onPick={move}
          onClose={() => setEditing(-1)}
        />
      )}
    </Section>
  );
}
