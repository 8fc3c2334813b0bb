import { PlatformsScreen } from '../platforms/PlatformsScreen';
import { RevisionFormScreen } from '../revisions/RevisionFormScreen';
import { ProjectFormScreen } from './form/ProjectFormScreen';
import { ProjectScreen } from './ProjectScreen';

declare module '../navigation' {
  interface Routes {
    Project: { projectId: string };
    ProjectForm: { projectId?: string; copyOf?: string; parentId?: string; clientId?: string };
    RevisionForm: { projectId: string; revisionId?: string };
    Platforms: undefined;
  }
}

export const projectScreens = {
  Project: ProjectScreen,
  ProjectForm: ProjectFormScreen,
  RevisionForm: RevisionFormScreen,
  Platforms: PlatformsScreen,
};
