import type { Project } from '../../domain/records/project';
import { addDays, type PlainDate } from '../../domain/time/calendar';
import type { Reader } from '../store/reader';

export interface NamedProject extends Pick<
  Project,
  'id' | 'name' | 'color' | 'status' | 'clientId' | 'parentId'
> {
  clientName: string;
  /** 1 while its timer runs. */
  running: number;
}

/** For pickers: active ones first, and among them the last worked on or added. */
export function readProjectNames(reader: Reader): Promise<NamedProject[]> {
  return reader.rows(
    `select id, name, color, status, clientId, parentId,
       (select name from clients where clients.id = clientId) as clientName,
       id in (select projectId from entries indexed by entries_running where endedAt is null) as running
     from projects
     order by status != 'active',
       coalesce((select max(startedAt) from entries where projectId = projects.id), createdAt) desc`,
  );
}

const NEAR_DAYS = 7;

/** The deadlines of active projects that have passed or come within a week, soonest first. */
export function readNearDeadlines(
  reader: Reader,
  today: PlainDate,
): Promise<(Pick<Project, 'id' | 'name' | 'color'> & { deadline: PlainDate })[]> {
  return reader.rows(
    `select id, name, color, deadline from projects where status = 'active' and deadline <= ? order by deadline`,
    [addDays(today, NEAR_DAYS)],
  );
}

/** Those used most come first. */
export async function readWorkSources(reader: Reader): Promise<string[]> {
  const rows = await reader.rows<Pick<Project, 'workSource'>>(
    `select workSource from projects where workSource != '' group by workSource order by count(*) desc limit 5`,
  );
  return rows.map(({ workSource }) => workSource);
}
