import type { Issue, IssueStatus } from '@site-inspection/domain/records/issue';
import type { WorkspaceClient } from '../../sync/workspace-client';
import { buildIssueUpdate } from '../issues/issue-commands';
import type { Verdict } from './reinspection-state';

/** Adds `verdict` to the history of `issue` and moves it through `statuses`, in one write. */
export function saveVerdict(
  client: WorkspaceClient,
  issue: Issue,
  verdict: Verdict,
  statuses: readonly IssueStatus[],
): Promise<void> {
  const fields = { project_id: issue.project_id, issue_id: issue.id, verdict };
  return client.writeChanges([
    { table: 'comments', operation: 'create', id: client.services.createUuid(), fields },
    ...statuses.map((status) => buildIssueUpdate(issue, { status })),
  ]);
}
