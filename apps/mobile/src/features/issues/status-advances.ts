import { formatCount } from '@site-inspection/domain/format-text';
import { STATUS_LABELS } from '@site-inspection/domain/labels';
import type { Role } from '@site-inspection/domain/permissions';
import { type Issue, ISSUE_STATUSES, type IssueStatus } from '@site-inspection/domain/records/issue';
import { listNextStatuses } from '@site-inspection/domain/status-transitions';

interface StatusAdvance {
  issue: Issue;
  status: IssueStatus;
}

/** The forward step of each of `issues` that has one. Advancing never reopens. */
export function listStatusAdvances(issues: readonly Issue[], role: Role): StatusAdvance[] {
  return issues.flatMap((issue) => {
    const status = listNextStatuses(issue.status, role).find((nextStatus) => nextStatus !== 'open');
    return status ? [{ issue, status }] : [];
  });
}

/** "2 to In progress, 1 to Resolved. 1 closed issue stays as it is." */
export function describeAdvances(advances: readonly StatusAdvance[], selectedCount: number): string {
  const steps = ISSUE_STATUSES.flatMap((status) => {
    const count = advances.filter((advance) => advance.status === status).length;
    return count > 0 ? `${count} to ${STATUS_LABELS[status]}` : [];
  });
  const closedCount = selectedCount - advances.length;
  const note =
    closedCount > 0
      ? ` ${formatCount(closedCount, 'closed issue stays as it is', 'closed issues stay as they are')}.`
      : '';
  return `${steps.join(', ')}.${note}`;
}
