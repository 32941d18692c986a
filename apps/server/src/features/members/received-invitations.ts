import type { ReceivedInvitationList } from '@site-inspection/domain/api/members';
import type { WorkspaceSummary } from '@site-inspection/domain/api/workspaces';
import { AppError } from '@site-inspection/domain/errors';
import type { Knex } from 'knex';
import type { ServerContext } from '../../context';
import { getRow } from '../../database/queries';
import { assertEmailVerified, getUserRow, runUserTransaction, type UserRow } from '../auth/users';
import { runWorkspaceTransaction, type WorkspaceTransaction } from '../sync/workspace-transaction';
import { findUserMembership, getMembership, type MembershipRow } from './memberships';

type ReceivedInvitations = ReceivedInvitationList['invitations'];

export function listInvitationsByEmail(database: Knex, email: string): Promise<ReceivedInvitations> {
  return database('memberships as invitation')
    .join('workspaces', 'workspaces.id', 'invitation.workspace_id')
    .join('memberships as owner', 'owner.workspace_id', 'invitation.workspace_id')
    .where({ 'invitation.invited_email': email, 'owner.role': 'owner' })
    .orderBy('invitation.created_at')
    .select<ReceivedInvitations>(
      'invitation.*',
      'workspaces.name as workspace_name',
      'owner.display_name as owner_name',
    );
}

/** An unverified user may not own the address, so they learn only how many invitations it has. */
export async function listReceivedInvitations(database: Knex, userId: string): Promise<ReceivedInvitationList> {
  const user = await getUserRow(database, userId);
  const invitations = await listInvitationsByEmail(database, user.email);
  return user.email_verified ? { invitations, hidden_count: 0 } : { invitations: [], hidden_count: invitations.length };
}

export function acceptInvitation(
  context: ServerContext,
  userId: string,
  invitationId: string,
): Promise<WorkspaceSummary> {
  return runInviteeTransaction(context, userId, invitationId, async (transaction, invitation, user) => {
    // A user has one row in a workspace, so the invitation replaces the row of a former member.
    const formerMembership = await findUserMembership(transaction, userId);
    if (formerMembership) transaction.deleteRow('memberships', formerMembership.id);
    transaction.saveRow('memberships', {
      ...invitation,
      user_id: userId,
      display_name: user.display_name,
      status: 'active',
      invited_email: null,
    });
    return { ...transaction.workspace, role: invitation.role };
  });
}

export function declineInvitation(context: ServerContext, userId: string, invitationId: string): Promise<void> {
  return runInviteeTransaction(context, userId, invitationId, (transaction) =>
    transaction.deleteRow('memberships', invitationId),
  );
}

/** Runs `runWrites` if the invitation is pending and the user has verified its address. */
function runInviteeTransaction<Result>(
  context: ServerContext,
  userId: string,
  invitationId: string,
  runWrites: (transaction: WorkspaceTransaction, invitation: MembershipRow, user: UserRow) => Promise<Result> | Result,
): Promise<Result> {
  return runUserTransaction(context, userId, async (transactionContext, user) => {
    const { workspace_id, invited_email } = await getRow(transactionContext.database, 'memberships', invitationId);
    if (invited_email !== user.email)
      throw new AppError('not_found', `user ${userId} has no invitation ${invitationId}`);
    assertEmailVerified(user);
    return runWorkspaceTransaction(transactionContext, workspace_id, async (transaction) =>
      runWrites(transaction, await getMembership(transaction, invitationId, 'invited'), user),
    );
  });
}
