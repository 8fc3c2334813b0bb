import type { Entry } from '../../domain/records/work';
import type { Span } from '../../domain/time/calendar';
import { MAX_ENTRY_MS } from '../../domain/time/durations';
import { toRecord, type SqlValue } from '../store/columns';
import type { Reader } from '../store/reader';

interface Names {
  projectName: string;
  color: number;
  taskTitle: string | null;
}

/** An entry with the names that a list shows beside it. */
export type ListedEntry = Entry & Names;

export async function readListedEntries(
  reader: Reader,
  clauses: string,
  args: SqlValue[] = [],
): Promise<ListedEntry[]> {
  // CROSS JOIN makes SQLite start from the entries' index.
  const rows = await reader.rows<Record<string, SqlValue> & Names>(
    `select entries.*, projects.name as projectName, color, tasks.title as taskTitle
     from entries cross join projects on projects.id = entries.projectId
     left join tasks on tasks.id = taskId ${clauses}`,
    args,
  );
  return rows.map(({ projectName, color, taskTitle, ...row }) => ({
    ...toRecord('entries', row),
    projectName,
    color,
    taskTitle,
  }));
}

/** The stopped entries that reach into a period, newest first. */
export function readEntriesIn(reader: Reader, { start, end }: Span): Promise<ListedEntry[]> {
  return readListedEntries(
    reader,
    'where startedAt > ? and startedAt < ? and endedAt > ? order by startedAt desc',
    [start - MAX_ENTRY_MS, end, start],
  );
}

/** A project's latest stopped entries. */
export function readProjectEntries(reader: Reader, projectId: string, limit: number): Promise<ListedEntry[]> {
  return readListedEntries(
    reader,
    'where entries.projectId = ? and endedAt is not null order by startedAt desc limit ?',
    [projectId, limit],
  );
}

/** A project's latest entries that say what was done. */
export function readSessionNotes(reader: Reader, projectId: string, limit: number): Promise<ListedEntry[]> {
  return readListedEntries(
    reader,
    `where entries.projectId = ? and endedAt is not null and note != '' order by startedAt desc limit ?`,
    [projectId, limit],
  );
}
