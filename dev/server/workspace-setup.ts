import { randomUUID } from 'node:crypto';
import type { User } from '@site-inspection/domain/api/auth';
import type { Role } from '@site-inspection/domain/permissions';
import type { Plan } from '@site-inspection/domain/plan-limits';
import type { ServerContext } from '@site-inspection/server/src/context';
import type { UserRow } from '@site-inspection/server/src/features/auth/users';
import { runWorkspaceTransaction } from '@site-inspection/server/src/features/sync/workspace-transaction';

/** Makes `user` an active member with no invitation and no plan check. */
export function insertMembership(
  context: ServerContext,
  workspaceId: string,
  user: Pick<User, 'id' | 'display_name'>,
  role: Role,
): Promise<void> {
  return runWorkspaceTransaction(context, workspaceId, (transaction) => {
    transaction.saveRow('memberships', {
      id: randomUUID(),
      workspace_id: workspaceId,
      sync_version: transaction.nextVersion,
      user_id: user.id,
      display_name: user.display_name,
      role,
      status: 'active',
      invited_email: null,
      created_at: context.clock.getTime(),
    });
    return Promise.resolve();
  });
}

/** Sets the plan with no purchase. */
export function setWorkspacePlan(context: ServerContext, workspaceId: string, plan: Plan): Promise<void> {
  return runWorkspaceTransaction(context, workspaceId, (transaction) => transaction.updateWorkspace({ plan }));
}

/** Verifies the user's address with no mail. */
export async function markEmailVerified({ database }: ServerContext, userId: string): Promise<void> {
  await database<UserRow>('users').where({ id: userId }).update({ email_verified: true });
}
