import type { ProjectNames } from '../../domain/csv/exportLayouts';
import { readNamedProjects } from '../insights/projects';
import type { Reader } from '../store/reader';

/** Resolves with a function from a project ID to the names that an export writes for that project. */
export async function readNameLookup(reader: Reader): Promise<(projectId: string) => ProjectNames> {
  const projectsById = new Map((await readNamedProjects(reader)).map((project) => [project.id, project]));
  return (projectId) => {
    const project = projectsById.get(projectId);
    if (!project) throw new Error(`No project with ID ${projectId}`);
    return {
      client: project.clientName,
      project: project.name,
      parent: projectsById.get(project.parentId ?? '')?.name ?? '',
      platform: project.platformName ?? '',
    };
  };
}
