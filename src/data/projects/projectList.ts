import { groupBy } from '../../domain/collections';
import type { PlainDate } from '../../domain/time/calendar';
import { readBilledProjects, type BilledProject } from '../billing/billedProjects';
import type { Reader } from '../store/reader';

/** Newest first, with each sub-project directly after its parent. */
export async function readProjectList(reader: Reader, today: PlainDate): Promise<BilledProject[]> {
  const projects = await readBilledProjects(reader, today);
  projects.sort((a, b) => b.project.createdAt - a.project.createdAt);
  const projectsByParentId = groupBy(projects, ({ project }) => project.parentId);
  const topLevelProjects = projectsByParentId.get(null) ?? [];
  return topLevelProjects.flatMap((parent) => [parent, ...(projectsByParentId.get(parent.project.id) ?? [])]);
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
