import { AppError } from './errors';
import { assertPermission, hasPermission, type Permission, type Role } from './permissions';
import type { IssueStatus } from './records/issue';

interface StatusTransition {
  from: IssueStatus;
  to: IssueStatus;
  permission: Permission;
}

/** For each `from`, the forward transition is listed before the reopen. */
const STATUS_TRANSITIONS: readonly StatusTransition[] = [
  { from: 'open', to: 'in_progress', permission: 'edit_content' },
  { from: 'in_progress', to: 'resolved', permission: 'edit_content' },
  { from: 'resolved', to: 'closed', permission: 'edit_content' },
  { from: 'resolved', to: 'open', permission: 'edit_content' },
  { from: 'closed', to: 'open', permission: 'reopen_closed_issue' },
];

/** Returns the statuses that `role` may set on an issue in status `from`, the forward one first. */
export function listNextStatuses(from: IssueStatus, role: Role): IssueStatus[] {
  return STATUS_TRANSITIONS.filter(
    (transition) => transition.from === from && hasPermission(role, transition.permission),
  ).map((transition) => transition.to);
}

export function assertStatusTransition(from: IssueStatus, to: IssueStatus, role: Role): void {
  const transition = STATUS_TRANSITIONS.find((candidate) => candidate.from === from && candidate.to === to);
  if (!transition) throw new AppError('invalid_transition', `status cannot change from ${from} to ${to}`);
  assertPermission(role, transition.permission);
}

/** Whether `status` counts toward "open issues". */
export function isOpenStatus(status: IssueStatus): boolean {
  return status === 'open' || status === 'in_progress';
}
