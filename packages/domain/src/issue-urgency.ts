import type { Issue } from './records/issue';
import { RISKS } from './risks';
import { isOpenStatus } from './status-transitions';

/** An issue is overdue from the day after its due date, for as long as it is open or in progress. */
export function isOverdue({ status, due_date }: Pick<Issue, 'status' | 'due_date'>, today: string): boolean {
  return isOpenStatus(status) && due_date !== null && due_date < today;
}

/** Open issues first, then by descending risk and number. */
export function sortIssuesByUrgency(issues: readonly Issue[]): Issue[] {
  return [...issues].sort(
    (a, b) =>
      Number(isOpenStatus(b.status)) - Number(isOpenStatus(a.status)) ||
      RISKS.indexOf(b.risk) - RISKS.indexOf(a.risk) ||
      b.number - a.number,
  );
}
