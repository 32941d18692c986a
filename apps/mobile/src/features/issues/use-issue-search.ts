import type { Issue } from '@site-inspection/domain/records/issue';
import { useMemo } from 'react';
import { useProject } from '../projects/project-context';
import { useRecords } from '../workspaces/workspace-context';
import { searchIssues } from './issue-search';

export function useIssueSearch(issues: readonly Issue[], query: string): readonly Issue[] {
  const renumberings = useRecords('issue_events', { project_id: useProject().project.id, field: 'number' });
  return useMemo(() => searchIssues(issues, query, renumberings ?? []), [issues, query, renumberings]);
}
