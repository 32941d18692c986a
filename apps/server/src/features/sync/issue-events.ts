import { randomUUID } from 'node:crypto';
import type { Fields } from '@site-inspection/domain/field-merge';
import { type IssueChange, listIssueChanges } from '@site-inspection/domain/issue-changes';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Rows } from '../../database/rows';
import type { WorkspaceTransaction } from './workspace-transaction';

/** Who made a change, and when in server time. */
export interface Edit {
  transaction: WorkspaceTransaction;
  userId: string;
  time: number;
}

export function saveIssueEvents(
  { transaction, userId, time }: Edit,
  issue: Pick<Issue, 'id' | 'project_id'>,
  changes: readonly (IssueChange & { superseded?: boolean })[],
): void {
  for (const change of changes) {
    transaction.saveRow('issue_events', {
      id: randomUUID(),
      workspace_id: transaction.workspace.id,
      sync_version: transaction.nextVersion,
      project_id: issue.project_id,
      issue_id: issue.id,
      user_id: userId,
      at: time,
      superseded: false,
      ...change,
    });
  }
}

/** Applies a change that the server itself makes, such as clearing a removed assignee, with its history. */
export function updateIssueFields(edit: Edit, issue: Rows['issues'], fields: Partial<Issue> & Fields): void {
  edit.transaction.saveRow('issues', { ...issue, ...fields });
  saveIssueEvents(edit, issue, listIssueChanges(issue, fields));
}
