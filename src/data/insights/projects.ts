import type { EdgeWork, NamedProject, ProjectTime } from '../../domain/insights/groups';
import type { DateRange, Instant, Span } from '../../domain/time/calendar';
import { MAX_ENTRY_MS } from '../../domain/time/durations';
import type { Reader } from '../store/reader';

const NAMES = `
  projects.id, projects.name, color, parentId, clientId, platformId, workSource, settledThrough,
  (select name from clients where id = clientId) as clientName,
  (select name from platforms where id = platformId) as platformName`;

export function readNamedProjects(reader: Reader): Promise<NamedProject[]> {
  return reader.rows(`select ${NAMES} from projects`);
}

// A sum for each project reads one stretch of its index. Grouping the period's entries would sort them all.
const secondsWithin = (condition: string): string => `
  (select total(endedAt - startedAt) / 1000 from entries
   where projectId = projects.id and startedAt >= ? and startedAt < ? ${condition})`;

/** An entry that starts this early cannot run past the period's end. */
const lastSafeStart = ({ start, end }: Span): Instant => Math.max(start, end - MAX_ENTRY_MS);

/**
 * Reads the projects that have time in `period` or payments in `range`, and all parent projects, each with
 * its time in the period. That sum excludes the entries that `readEdgeWork` returns.
 */
export function readProjectTimes(
  reader: Reader,
  period: Span,
  range: DateRange,
): Promise<(NamedProject & ProjectTime)[]> {
  const bounds = [period.start, lastSafeStart(period)];
  return reader.rows(
    `select ${NAMES}, ${secondsWithin('')} as seconds, ${secondsWithin('and settled = 1')} as settledSeconds
     from projects
     where exists (select 1 from entries where projectId = projects.id and startedAt >= ? and startedAt < ?)
       or id in (select projectId from entries indexed by entries_running where endedAt is null)
       or id in (select projectId from payments where receivedOn between ? and ?)
       or id in (select parentId from projects)`,
    [...bounds, ...bounds, period.start - MAX_ENTRY_MS, period.end, range.first, range.last],
  );
}

/** The work that may have to be cut to fit the period: running timers, and entries near its start and end. */
export function readEdgeWork(reader: Reader, period: Span): Promise<EdgeWork[]> {
  const work = 'select projectId, startedAt, endedAt, settled from entries';
  // Left to choose, SQLite walks a covering index of every entry to find the few that run.
  const running = `${work} indexed by entries_running where endedAt is null`;
  const startedBetween = `${work} where startedAt >= ? and startedAt < ? and endedAt is not null`;
  return reader.rows(`${running} union all ${startedBetween} union all ${startedBetween}`, [
    period.start - MAX_ENTRY_MS,
    period.start,
    lastSafeStart(period),
    period.end,
  ]);
}
