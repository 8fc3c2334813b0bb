import type { Project } from '../../domain/records/project';
import { spanOfDates, type DateRange, type PlainDate } from '../../domain/time/calendar';
import { readSettings } from '../settings';
import type { Reader } from '../store/reader';
import { readEntriesIn, type ListedEntry } from './listedEntries';
import { readRunningTimers } from './timers';

interface Days {
  entries: ListedEntry[];
  timers: ListedEntry[];
  goalSeconds: number[];
}

export async function readDays(reader: Reader, days: DateRange, zone: string): Promise<Days> {
  const [entries, timers, { goalSeconds }] = await Promise.all([
    readEntriesIn(reader, spanOfDates(days, zone)),
    readRunningTimers(reader),
    readSettings(reader),
  ]);
  return { entries, timers, goalSeconds };
}

type RecentProject = Pick<Project, 'id' | 'name' | 'color'>;

/** Active projects, last worked on first. Only the latest entries are looked at, so history costs nothing. */
function readRecentProjects(reader: Reader): Promise<RecentProject[]> {
  return reader.rows(
    `select id, name, color
     from (select projectId, max(startedAt) as last
           from (select projectId, startedAt from entries order by startedAt desc limit 60) group by projectId)
     cross join projects on id = projectId where status = 'active' order by last desc`,
  );
}

export async function readToday(
  reader: Reader,
  today: PlainDate,
  zone: string,
): Promise<Days & { recent: RecentProject[] }> {
  const [day, recent] = await Promise.all([
    readDays(reader, { first: today, last: today }, zone),
    readRecentProjects(reader),
  ]);
  return { ...day, recent };
}
