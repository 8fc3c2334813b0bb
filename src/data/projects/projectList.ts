import type { PlainDate } from '../../domain/time/calendar';
import { readBilledProjects, type BilledProject } from '../billing/billedProjects';
import type { Reader } from '../store/reader';

/** Newest first. */
export function readProjectList(reader: Reader, today: PlainDate): Promise<BilledProject[]> {
  return readBilledProjects(reader, today).then((projects) =>
    projects.sort((a, b) => b.project.createdAt - a.project.createdAt),
  );
}

/** Active ones first. */
export function readClientProjects(
  reader: Reader,
  clientId: string,
  today: PlainDate,
): Promise<BilledProject[]> {
  return readBilledProjects(reader, today, `where clientId = ? order by status != 'active', createdAt desc`, [
    clientId,
  ]);
}
