import type { InviteRequest, MemberList } from '@site-inspection/domain/api/members';
import type { Knex } from 'knex';
import type { ServerContext } from '../../context';
import { getRow } from '../../database/queries';
import type { Member } from '../../http/authentication';
import { runUserTransaction } from '../auth/users';
import { runMemberTransaction } from '../sync/workspace-transaction';
import { assertWorkspaceCapacity } from '../workspaces/workspaces';
import { assertNotOwner, endMembership, findUserMembership, getMembership, getMemberUserId } from './memberships';

/** Lists the Owner first, then members and invitations from the oldest. */
export async function listMembers(database: Knex, workspaceId: string): Promise<MemberList> {
  const members = await database('memberships')
    .join('users', 'users.id', 'memberships.user_id')
    .where({ workspace_id: workspaceId, status: 'active' })
    .orderByRaw("role = 'owner' DESC, memberships.created_at")
    .select<MemberList['members']>('memberships.*', 'users.email');
  const invitations = await database('memberships')
    .where({ workspace_id: workspaceId, status: 'invited' })
    .orderBy('created_at')
    .select<MemberList['invitations']>('id', 'role', 'created_at', 'invited_email as email');
  return { members, invitations };
}

export function changeRole(
  context: ServerContext,
  owner: Member,
  membershipId: string,
  role: InviteRequest['role'],
): Promise<void> {
  return runMemberTransaction(context, owner, 'manage_workspace', async (transaction) => {
    const membership = await getMembership(transaction, membershipId, 'active');
    assertNotOwner(membership);
    transaction.saveRow('memberships', { ...membership, role });
  });
}

export function removeMember(context: ServerContext, owner: Member, membershipId: string): Promise<void> {
  return runMemberTransaction(context, owner, 'manage_workspace', async (transaction, { userId }) => {
    const membership = await getMembership(transaction, membershipId, 'active');
    await endMembership({ transaction, userId, time: context.clock.getTime() }, membership);
  });
}

export function leaveWorkspace(context: ServerContext, member: Member): Promise<void> {
  return runMemberTransaction(context, member, 'read', async (transaction, { userId }) => {
    const membership = await findUserMembership(transaction, userId);
    if (membership) await endMembership({ transaction, userId, time: context.clock.getTime() }, membership);
  });
}

/** The previous Owner becomes a Manager. A free workspace counts toward the new Owner's workspace limit. */
export async function transferOwnership(context: ServerContext, owner: Member, membershipId: string): Promise<void> {
  const newOwnerId = getMemberUserId(await getRow(context.database, 'memberships', membershipId));
  if (newOwnerId === owner.userId) return;
  await runUserTransaction(context, newOwnerId, (transactionContext) =>
    runMemberTransaction(transactionContext, owner, 'manage_workspace', async (transaction) => {
      const membership = await getMembership(transaction, membershipId, 'active');
      if (transaction.workspace.plan === 'free') await assertWorkspaceCapacity(transaction.sql, newOwnerId);
      for (const previousOwner of await transaction.listRows('memberships', 'role', ['owner'])) {
        transaction.saveRow('memberships', { ...previousOwner, role: 'manager' });
      }
      transaction.saveRow('memberships', { ...membership, role: 'owner' });
    }),
  );
}
