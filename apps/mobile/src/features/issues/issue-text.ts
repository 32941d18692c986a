import { countDaysBetween, formatDate, formatShortDate, isSameYear } from '@site-inspection/domain/dates';
import { formatCount } from '@site-inspection/domain/format-text';
import type { Issue, IssueStatus } from '@site-inspection/domain/records/issue';

export const UNASSIGNED_LABEL = 'Unassigned';

/** The action that leads to each status. */
export const TRANSITION_LABELS: Record<IssueStatus, string> = {
  open: 'Reopen',
  in_progress: 'Start work',
  resolved: 'Mark resolved',
  closed: 'Close issue',
};

/** "#12 Crack through quay wall" */
export function formatIssueName({ number, title }: Pick<Issue, 'number' | 'title'>): string {
  return `#${number} ${title}`;
}

/** "Fri 15 Jan", or "15 Jan 2028" in another year than that of `today`. */
export function formatDueDate(dueDate: string, today: string): string {
  return formatDate(dueDate, isSameYear(dueDate, today) ? 'shortWeekday' : 'medium');
}

/** "Overdue 2 days", "Due 15 Jan" or "Ready to check". Null for a closed issue. */
export function describeDeadline(issue: Pick<Issue, 'status' | 'due_date'>, today: string): string | null {
  if (issue.status === 'closed') return null;
  if (issue.status === 'resolved') return 'Ready to check';
  if (issue.due_date === null) return 'No due date';
  const dayCount = countDaysBetween(today, issue.due_date);
  if (dayCount < 0) return `Overdue ${formatCount(-dayCount, 'day')}`;
  if (dayCount === 0) return 'Due today';
  return dayCount === 1 ? 'Due tomorrow' : `Due ${formatShortDate(issue.due_date, today)}`;
}
