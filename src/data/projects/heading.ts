import type { Project } from '../../domain/records/project';
import type { Reader } from '../store/reader';
import type { ListedEntry } from '../time/listedEntries';
import { readRunningTimers } from '../time/timers';

export interface ProjectAtWork {
  project: Project;
  timer: ListedEntry | null;
}

interface Names {
  clientName: string;
  platformName: string | null;
}

export async function readProjectHeading(
  reader: Reader,
  projectId: string,
): Promise<(ProjectAtWork & Names) | null> {
  const [project, timers, [names]] = await Promise.all([
    reader.find('projects', projectId),
    readRunningTimers(reader),
    reader.rows<Names>(
      `select (select name from clients where id = clientId) as clientName,
         (select name from platforms where id = platformId) as platformName
       from projects where id = ?`,
      [projectId],
    ),
  ]);
  const timer = timers.find((running) => running.projectId === projectId) ?? null;
  return project && names ? { project, timer, ...names } : null;
}
