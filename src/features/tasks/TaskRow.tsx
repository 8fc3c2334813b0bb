import type { ReactNode } from 'react';
import { moveTask, updateTask, type TimedTask } from '../../data/projects/tasks';
import { useBooks } from '../../data/useLive';
import type { Entry } from '../../domain/records/work';
import { hoursAndMinutes } from '../../domain/time/durations';
import { t } from '../../i18n/text';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { useAttempt } from '../../ui/useAction';
import { useTimers } from '../time/useTimers';

interface Props {
  task: TimedTask;
  /** The project's timer, when it runs on this task. */
  timer: Entry | null;
  /** Given while the list is being edited or reordered. */
  onEdit?: () => void;
}

export function TaskRow({ task, timer, onEdit }: Props): ReactNode {
  const books = useBooks();
  const attempt = useAttempt();
  const { start, stop } = useTimers();
  const name = task.title;

  if (onEdit) {
    const arrows = (
      <>
        <IconButton
          icon="arrow-up"
          label={t('projects.tasks.up', { name })}
          onPress={() => attempt(() => moveTask(books, task, -1))}
        />
        <IconButton
          icon="arrow-down"
          label={t('projects.tasks.down', { name })}
          onPress={() => attempt(() => moveTask(books, task, 1))}
        />
      </>
    );
    return <Row title={name} leading={<Icon name="pencil-outline" />} trailing={arrows} onPress={onEdit} />;
  }
  return (
    <Row
      title={name}
      tone={task.done ? 'quiet' : 'plain'}
      subtitle={timer ? t('time.running') : undefined}
      value={task.seconds > 0 ? hoursAndMinutes(task.seconds) : undefined}
      checked={task.done}
      onPress={() => attempt(() => updateTask(books, task.id, { done: !task.done }))}
      trailing={
        timer ? (
          <IconButton
            emphasis="high"
            icon="stop"
            label={t('time.stopNamed', { name })}
            onPress={() => stop(timer)}
          />
        ) : (
          <IconButton
            emphasis="medium"
            icon="play"
            label={t('time.startNamed', { name })}
            onPress={() => start({ projectId: task.projectId, taskId: task.id })}
          />
        )
      }
    />
  );
}
