import type { Task } from '../../domain/records/work';
import type { Books } from '../store/books';
import { toRecord, type SqlValue } from '../store/columns';
import type { Reader } from '../store/reader';
import { newId } from '../store/transaction';
import type { Undo } from '../undo';

export type TimedTask = Task & { seconds: number };

export function readTasks(reader: Reader, projectId: string): Promise<Task[]> {
  return reader.list('tasks', 'where projectId = ? order by sortOrder', [projectId]);
}

export async function readTimedTasks(reader: Reader, projectId: string): Promise<TimedTask[]> {
  const rows = await reader.rows<Record<string, SqlValue> & { seconds: number }>(
    `select *, (select total(endedAt - startedAt) / 1000 from entries where taskId = tasks.id) as seconds
     from tasks where projectId = ? order by sortOrder`,
    [projectId],
  );
  return rows.map((row) => ({ ...toRecord('tasks', row), seconds: row.seconds }));
}

export function addTask(books: Books, projectId: string, title: string): Promise<void> {
  return books.write(async (transaction) => {
    const [last] = await transaction.list('tasks', 'where projectId = ? order by sortOrder desc limit 1', [
      projectId,
    ]);
    transaction.insert('tasks', {
      id: newId(),
      projectId,
      title,
      done: false,
      sortOrder: last ? last.sortOrder + 1 : 0,
    });
  });
}

export function updateTask(
  books: Books,
  id: string,
  changes: Partial<Pick<Task, 'title' | 'done'>>,
): Promise<void> {
  return books.write((transaction) => transaction.update('tasks', id, changes));
}

export function moveTask(books: Books, { id, projectId }: Task, step: -1 | 1): Promise<void> {
  return books.write(async (transaction) => {
    const tasks = await readTasks(transaction, projectId);
    const place = tasks.findIndex((task) => task.id === id);
    if (place < 0 || !tasks[place + step]) return;
    tasks.splice(place + step, 0, ...tasks.splice(place, 1));
    tasks.forEach(
      (task, sortOrder) =>
        task.sortOrder !== sortOrder && transaction.update('tasks', task.id, { sortOrder }),
    );
  });
}

/** Its time stays on the project. */
export function deleteTask(books: Books, id: string): Promise<Undo> {
  return books.write(async (transaction) => {
    const task = await transaction.get('tasks', id);
    const entries = await transaction.rows<{ id: string }>('select id from entries where taskId = ?', [id]);
    transaction.updateAll('entries', { taskId: null }, 'where taskId = ?', [id]);
    transaction.remove('tasks', id);
    return () =>
      books.write(async (later) => {
        await later.get('projects', task.projectId);
        later.insert('tasks', task);
        later.updateEach(
          'entries',
          entries.map((entry) => entry.id),
          { taskId: id },
        );
      });
  });
}
