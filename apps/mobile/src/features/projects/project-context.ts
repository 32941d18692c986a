import type { Phase, Project } from '@site-inspection/domain/records/project';
import { createContext } from 'react';
import { useRequiredContext } from '../../services/context';

export interface CurrentProject {
  project: Project;
  /** In their order. */
  phases: readonly Phase[];
  /** The route prefix of the project's screens: `/projects/<id>`. */
  projectPath: string;
}

export const ProjectContext = createContext<CurrentProject | null>(null);

export function useProject(): CurrentProject {
  return useRequiredContext(ProjectContext, 'ProjectContext');
}
