import { sortPhases } from '@site-inspection/domain/project-content';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useMemo } from 'react';
import { DeletedScreen } from '../../ui/error-state';
import { usePreference } from '../auth/account-context';
import { useTilePackDownload } from '../map/use-tile-pack';
import { usePhotoPrefetch } from '../photos/use-photo-prefetch';
import { getStackOptions } from '../shell/navigation-options';
import { useRecord, useRecords } from '../workspaces/workspace-context';
import { LAST_PROJECT_PREFERENCE } from './last-project';
import { ProjectContext } from './project-context';

export function ProjectLayout(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useRecord('projects', projectId);
  const storedPhases = useRecords('phases', { project_id: projectId });
  const phases = useMemo(() => storedPhases && sortPhases(storedPhases), [storedPhases]);
  const value = useMemo(
    () => (project && phases ? { project, phases, projectPath: `/projects/${project.id}` } : null),
    [project, phases],
  );
  const [, setLastProjectId] = usePreference(LAST_PROJECT_PREFERENCE);
  useEffect(() => setLastProjectId(projectId), [setLastProjectId, projectId]);

  if (project === null) return <DeletedScreen noun="project" onLeave={() => router.dismissTo('/')} />;
  if (!value) return null;
  return (
    <ProjectContext key={projectId} value={value}>
      <OfflineDownloads />
      <Stack screenOptions={getStackOptions} />
    </ProjectContext>
  );
}

/** Fetches what the project needs with no signal. It is its own component, so that progress renders no screen. */
function OfflineDownloads(): ReactNode {
  useTilePackDownload();
  usePhotoPrefetch();
  return null;
}
