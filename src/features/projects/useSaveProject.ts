import { updateProject } from '../../data/projects/projects';
import { readTimerOf } from '../../data/time/timers';
import { useBooks } from '../../data/useLive';
import { endsWork } from '../../domain/projects/terms';
import type { Project } from '../../domain/records/project';
import { isForgotten } from '../../domain/time/entries';
import { useDevice } from '../../ui/Device';
import { useTimers } from '../time/useTimers';

/** Ending a project stops its timer, so a forgotten one is dealt with first. False if it was not, and nothing is saved. */
export function useSaveProject(): (project: Project) => Promise<boolean> {
  const books = useBooks();
  const { clock } = useDevice().services;
  const { stop } = useTimers();
  return async (project) => {
    const timer = endsWork(project.status) && (await readTimerOf(books, project.id));
    if (timer && isForgotten(timer.startedAt, clock.now())) {
      await stop(timer);
      if (await readTimerOf(books, project.id)) return false;
    }
    await updateProject(books, project, clock.now());
    return true;
  };
}
