import { randomUUID } from 'node:crypto';
import type { Invitation, InviteRequest } from '@site-inspection/domain/api/members';
import { AppError } from '@site-inspection/domain/errors';
import { assertPlanCapacity } from '@site-inspection/domain/plan-limits';
import type { ServerContext } from '../../context';
import { getRow } from '../../database/queries';
import type { Member } from '../../http/authentication';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limits';
import { assertEmailVerified, findUserByEmail, getUserRow } from '../auth/users';
import { runMemberTransaction } from '../sync/workspace-transaction';
import { INVITATION_MAIL_JOB } from './invitation-mail-job';
import { getMembership, type MembershipRow } from './memberships';

const SENDER_LIMIT: RateLimit = { name: 'invitations-by-user', maxCount: 200, windowSeconds: 24 * 60 * 60 };
const RECIPIENT_LIMIT: RateLimit = { name: 'invitations-by-recipient', maxCount: 5, windowSeconds: 15 * 60 };

/**
 * Inviting an address again changes the role of its pending invitation and mails it again. `owner` must be verified:
 * the owner of an address can claim its unverified account, and must not inherit a stranger's teammates with it.
 */
export async function inviteMember(
  context: ServerContext,
  owner: Member,
  { email, role }: InviteRequest,
): Promise<Invitation> {
  assertEmailVerified(await getUserRow(context.database, owner.userId));
  await consumeMailLimits(context, owner, email);
  const invitation = await runMemberTransaction(context, owner, 'manage_workspace', async (transaction) => {
    const memberships = await transaction.listRows('memberships', 'status', ['active', 'invited']);
    const user = await findUserByEmail(transaction.sql, email);
    if (user && memberships.some(({ user_id }) => user_id === user.id)) {
      throw new AppError('already_a_member', 'email belongs to an active member');
    }
    const pendingInvitation = memberships.find(({ invited_email }) => invited_email === email);
    if (!pendingInvitation) assertPlanCapacity(transaction.workspace.plan, 'members', memberships.length);
    const row: MembershipRow = {
      id: pendingInvitation?.id ?? randomUUID(),
      workspace_id: owner.workspaceId,
      sync_version: transaction.nextVersion,
      user_id: null,
      display_name: '',
      role,
      status: 'invited',
      invited_email: email,
      created_at: context.clock.getTime(),
    };
    transaction.saveRow('memberships', row);
    return row;
  });
  await context.jobs.enqueueJob(INVITATION_MAIL_JOB, { invitationId: invitation.id, email });
  return { ...invitation, email };
}

export async function resendInvitation(context: ServerContext, owner: Member, invitationId: string): Promise<void> {
  const { invited_email: email } = await getRow(context.database, 'memberships', invitationId);
  if (email === null) throw new AppError('not_found', `membership ${invitationId} is not an invitation`);
  await consumeMailLimits(context, owner, email);
  await context.jobs.enqueueJob(INVITATION_MAIL_JOB, { invitationId, email });
}

export function cancelInvitation(context: ServerContext, owner: Member, invitationId: string): Promise<void> {
  return runMemberTransaction(context, owner, 'manage_workspace', async (transaction) => {
    const invitation = await getMembership(transaction, invitationId, 'invited');
    transaction.deleteRow('memberships', invitation.id);
  });
}

async function consumeMailLimits(context: ServerContext, { userId }: Member, email: string): Promise<void> {
  await consumeRateLimit(context, RECIPIENT_LIMIT, `${userId} ${email}`);
  await consumeRateLimit(context, SENDER_LIMIT, userId);
}
