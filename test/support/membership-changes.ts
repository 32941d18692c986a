import type { Membership } from '@site-inspection/domain/records/workspace';
import { runWorkspaceTransaction } from '@site-inspection/server/src/features/sync/workspace-transaction';
import type { TestServer } from './test-server';
import type { TestMember } from './test-users';

/** Changes a role, or removes or restores a member, directly and with no plan check. */
export function updateMembership(
  server: TestServer,
  member: TestMember,
  fields: Partial<Pick<Membership, 'role' | 'status'>>,
): Promise<void> {
  return runWorkspaceTransaction(server.context, member.workspaceId, async (transaction) => {
    for (const membership of await transaction.listRows('memberships', 'user_id', [member.id])) {
      transaction.saveRow('memberships', { ...membership, ...fields });
    }
  });
}
