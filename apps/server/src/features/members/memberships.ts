import { AppError } from '@site-inspection/domain/errors';
import type { Rows } from '../../database/rows';
import { type Edit, updateIssueFields } from '../sync/issue-events';
import type { WorkspaceTransaction } from '../sync/workspace-transaction';

export type MembershipRow = Rows['memberships'];

/** Throws `not_found` unless the locked workspace has membership `id` with `status`. */
export async function getMembership(
  transaction: WorkspaceTransaction,
  id: string,
  status: MembershipRow['status'],
): Promise<MembershipRow> {
  const membership = await transaction.findRow('memberships', id);
  if (membership?.status !== status) throw new AppError('not_found', `memberships has no ${status} row ${id}`);
  return membership;
}

/** Returns the user's active or removed membership of the locked workspace. */
export async function findUserMembership(
  transaction: WorkspaceTransaction,
  userId: string,
): Promise<MembershipRow | undefined> {
  const [membership] = await transaction.listRows('memberships', 'user_id', [userId]);
  return membership;
}

export function assertNotOwner({ id, role }: MembershipRow): void {
  if (role === 'owner') throw new AppError('owner_must_transfer', `membership ${id} is the workspace's owner`);
}

/** Keeps the row, so that photos and history keep the name, and unassigns the member's issues. */
export async function endMembership(edit: Edit, membership: MembershipRow): Promise<void> {
  assertNotOwner(membership);
  edit.transaction.saveRow('memberships', { ...membership, status: 'removed' });
  const assignedIssues = await edit.transaction.listRows('issues', 'assignee_id', [getMemberUserId(membership)]);
  for (const issue of assignedIssues) updateIssueFields(edit, issue, { assignee_id: null });
}

/** Throws `not_found` for an invitation or a former member. */
export function getMemberUserId({ id, user_id, status }: MembershipRow): string {
  if (status !== 'active' || user_id === null) throw new AppError('not_found', `membership ${id} has status ${status}`);
  return user_id;
}
