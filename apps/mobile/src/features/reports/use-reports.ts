import type { Report } from '@site-inspection/domain/records/report';
import { useMemo } from 'react';
import { useProject } from '../projects/project-context';
import { useRecords } from '../workspaces/workspace-context';

/** Returns the open project's reports, newest first, or undefined while they load. */
export function useReports(): Report[] | undefined {
  const reports = useRecords('reports', { project_id: useProject().project.id });
  return useMemo(() => reports && [...reports].sort((a, b) => b.created_at - a.created_at), [reports]);
}
