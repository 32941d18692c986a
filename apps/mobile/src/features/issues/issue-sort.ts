import { sortIssuesByUrgency } from '@site-inspection/domain/issue-urgency';
import type { Issue } from '@site-inspection/domain/records/issue';
import { isOpenStatus } from '@site-inspection/domain/status-transitions';
import { z } from 'zod';

export const issueSortSchema = z.enum(['urgency', 'due_date', 'newest', 'number', 'updated']);
export type IssueSort = z.infer<typeof issueSortSchema>;

export const SORT_LABELS: Record<IssueSort, string> = {
  urgency: 'Highest risk first',
  due_date: 'Due soonest',
  newest: 'Newest first',
  number: 'Oldest first',
  updated: 'Recently changed',
};

/** Issues that tie stay in order of urgency. */
export function sortIssues(issues: readonly Issue[], sort: IssueSort): Issue[] {
  const sortedIssues = sortIssuesByUrgency(issues);
  switch (sort) {
    case 'urgency':
      return sortedIssues;
    case 'due_date':
      return sortedIssues.sort((a, b) => getDeadlineTime(a) - getDeadlineTime(b));
    case 'newest':
      return sortedIssues.sort((a, b) => b.number - a.number);
    case 'number':
      return sortedIssues.sort((a, b) => a.number - b.number);
    case 'updated':
      return sortedIssues.sort((a, b) => b.updated_at - a.updated_at);
  }
}

function getDeadlineTime({ status, due_date }: Issue): number {
  return isOpenStatus(status) && due_date !== null ? Date.parse(due_date) : Number.MAX_SAFE_INTEGER;
}
