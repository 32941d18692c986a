import { isOverdue } from '@site-inspection/domain/issue-urgency';
import { type Issue, ISSUE_STATUSES, type IssueStatus, type Risk } from '@site-inspection/domain/records/issue';
import { isOpenStatus } from '@site-inspection/domain/status-transitions';

/** An empty list does not filter. Null stands for "No phase" and "Unassigned". */
export interface IssueFilter {
  statuses: readonly IssueStatus[];
  risks: readonly Risk[];
  phaseIds: readonly (string | null)[];
  assigneeIds: readonly (string | null)[];
  isOverdueOnly: boolean;
}

export const EMPTY_ISSUE_FILTER: IssueFilter = {
  statuses: [],
  risks: [],
  phaseIds: [],
  assigneeIds: [],
  isOverdueOnly: false,
};
export const OPEN_ISSUE_FILTER: IssueFilter = { ...EMPTY_ISSUE_FILTER, statuses: ISSUE_STATUSES.filter(isOpenStatus) };

export function filterIssues(issues: readonly Issue[], filter: IssueFilter, today: string): Issue[] {
  return issues.filter(
    (issue) =>
      isAllowed(filter.statuses, issue.status) &&
      isAllowed(filter.risks, issue.risk) &&
      isAllowed(filter.phaseIds, issue.phase_id) &&
      isAllowed(filter.assigneeIds, issue.assignee_id) &&
      (!filter.isOverdueOnly || isOverdue(issue, today)),
  );
}

export function isFilterActive({ statuses, risks, phaseIds, assigneeIds, isOverdueOnly }: IssueFilter): boolean {
  return isOverdueOnly || [statuses, risks, phaseIds, assigneeIds].some((values) => values.length > 0);
}

/** The word that precedes "issues". */
export function getFilterName(filter: IssueFilter): 'All' | 'Open' | 'Filtered' {
  if (!isFilterActive(filter)) return 'All';
  return hasOnlyOpenStatuses(filter) && !isFilterActive({ ...filter, statuses: [] }) ? 'Open' : 'Filtered';
}

export function hasOnlyOpenStatuses({ statuses }: IssueFilter): boolean {
  return statuses.length === OPEN_ISSUE_FILTER.statuses.length && statuses.every(isOpenStatus);
}

function isAllowed<Value>(allowedValues: readonly Value[], value: Value): boolean {
  return allowedValues.length === 0 || allowedValues.includes(value);
}
