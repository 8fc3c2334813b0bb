import { groupBy } from '../../domain/collections';
import type { Client } from '../../domain/records/client';
import type { PlainDate } from '../../domain/time/calendar';
import { readBilledProjects, type BilledProject } from '../billing/billedProjects';
import { readClients } from '../clients';
import type { Reader } from '../store/reader';

/** Newest first, with each sub-project directly after its parent. */
export async function readProjectList(reader: Reader, today: PlainDate): Promise<BilledProject[]> {
  const projects = await readBilledProjects(reader, today);
  projects.sort((a, b) => b.project.createdAt - a.project.createdAt);
  const projectsByParentId = groupBy(projects, ({ project }) => project.parentId);
  const topLevelProjects = projectsByParentId.get(null) ?? [];
  return topLevelProjects.flatMap((parent) => [parent, ...(projectsByParentId.get(parent.project.id) ?? [])]);
}

export function readClientsAndProjects(
  reader: Reader,
  today: PlainDate,
): Promise<[Client[], BilledProject[]]> {
  return Promise.all([readClients(reader), readProjectList(reader, today)]);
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
