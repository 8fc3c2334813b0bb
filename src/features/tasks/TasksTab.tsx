import { useState, type ReactNode } from 'react';
import type { ProjectAtWork } from '../../data/projects/heading';
import { readTimedTasks, type TimedTask } from '../../data/projects/tasks';
import { readSessionNotes, type ListedEntry } from '../../data/time/listedEntries';
import { useLive } from '../../data/useLive';
import { usePaged } from '../../data/usePaged';
import { t } from '../../i18n/text';
import { Button } from '../../ui/Button';
import { CardSlice, Section } from '../../ui/Card';
import { ScreenList } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { NewTask, TaskSheet } from './taskForms';
import { SessionNote } from './SessionNote';
import { TaskRow } from './TaskRow';

/** The checklist, followed by what was noted in each work session. */
export function TasksTab({ project, timer }: ProjectAtWork): ReactNode {
  const tasks = useLive(readTimedTasks, project.id);
  const [notes, loadMore] = usePaged(readSessionNotes, project.id);
  const [arranging, setArranging] = useState(false);
  const [editing, setEditing] = useState<TimedTask | null>(null);
  if (!tasks || !notes) return null;

  const rows: (TimedTask | ListedEntry)[] = [...tasks, ...notes];
  const done = tasks.filter((task) => task.done).length;
  const header = (
    <>
      <NewTask projectId={project.id} />
      {tasks.length === 0 ? (
        <Text kind="small" tone="quiet" align="center">
          {t('projects.tasks.empty')}
        </Text>
      ) : (
        <Section
          title={t('projects.tasks.progress', { done, count: tasks.length })}
          aside={
            <Button
              emphasis="low"
              label={arranging ? t('projects.tasks.arranged') : t('projects.tasks.arrange')}
              onPress={() => setArranging(!arranging)}
            />
          }
        />
      )}
    </>
  );

  return (
    <>
      <ScreenList
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={(row) => ('note' in row ? 'note' : 'task')}
        onEndReached={loadMore}
        ListHeaderComponent={header}
        renderItem={({ item, index }) =>
          'note' in item ? (
            <SessionNote entry={item} first={index === tasks.length} last={index === rows.length - 1} />
          ) : (
            <CardSlice first={index === 0} last={index === tasks.length - 1}>
              <TaskRow
                task={item}
                timer={timer?.taskId === item.id ? timer : null}
                onEdit={arranging ? () => setEditing(item) : undefined}
              />
            </CardSlice>
          )
        }
      />
      {editing && <TaskSheet task={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
