import type { ProjectNames } from '../../domain/csv/exportLayouts';
import type { Project } from '../../domain/records/project';
import { Refusal } from '../../domain/refusal';
import { toRecord, type SqlValue } from '../store/columns';
import type { Reader } from '../store/reader';

/** A look-up of any project, with the names that an export prints for it. */
export async function readNamedProjects(
  reader: Reader,
): Promise<(id: string) => { project: Project; names: ProjectNames }> {
  const rows = await reader.rows<Record<string, SqlValue> & Omit<ProjectNames, 'project'>>(
    `select projects.*, clients.name as client, coalesce(parents.name, '') as parent,
       coalesce(platforms.name, '') as platform
     from projects join clients on clients.id = projects.clientId
     left join projects as parents on parents.id = projects.parentId
     left join platforms on platforms.id = projects.platformId`,
  );
  const byId = new Map(
    rows.map(({ client, parent, platform, ...row }) => {
      const project = toRecord('projects', row);
      return [project.id, { project, names: { client, project: project.name, parent, platform } }];
    }),
  );
  return (id) => {
    const named = byId.get(id);
    if (!named) throw new Refusal('recordGone');
    return named;
  };
}
