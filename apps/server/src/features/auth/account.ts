import type { ChangePasswordRequest } from '@site-inspection/domain/api/auth';
import { MINUTE_MS } from '@site-inspection/domain/clock';
import { AppError } from '@site-inspection/domain/errors';
import type { Knex } from 'knex';
import type { ServerContext } from '../../context';
import type { Rows } from '../../database/rows';
import type { Actor } from '../../http/authentication';
import { consumeRateLimit, resetRateLimit } from '../../http/rate-limits';
import { endMembership, findUserMembership } from '../members/memberships';
import { runWorkspaceTransaction, type WorkspaceTransaction } from '../sync/workspace-transaction';
import { CONFIRMATION_LIMIT } from './auth-limits';
import { hashPassword, verifyPassword } from './passwords';
import type { SessionRow } from './sessions';
import { getUserRow, runUserTransaction, type UserRow } from './users';

/** How long a sign-in by mail replaces the current password as a confirmation. */
const MAIL_CONFIRMATION_LIFETIME_MS = 30 * MINUTE_MS;

export function changeDisplayName(context: ServerContext, userId: string, displayName: string): Promise<UserRow> {
  const fields = { display_name: displayName };
  return runUserTransaction(context, userId, async (transactionContext, user) => {
    await transactionContext.database<UserRow>('users').where({ id: userId }).update(fields);
    await updateActiveMemberships(transactionContext, userId, (transaction, membership) =>
      transaction.saveRow('memberships', { ...membership, ...fields }),
    );
    return { ...user, ...fields };
  });
}

/** Ends every other session of the user. */
export async function changePassword(
  context: ServerContext,
  actor: Actor,
  { current_password, new_password }: ChangePasswordRequest,
): Promise<void> {
  await confirmIdentity(context, actor, current_password);
  const passwordHash = await hashPassword(context, new_password);
  await runUserTransaction(context, actor.userId, async ({ database }, user) => {
    // A takeover or another password change may have revoked the session during the hashing.
    const session = await getSessionRow(database, actor.sessionId);
    await database<UserRow>('users').where({ id: user.id }).update({ password_hash: passwordHash });
    await database<SessionRow>('sessions').where({ user_id: user.id }).whereNot({ id: session.id }).delete();
  });
}

/** Throws `owner_must_transfer`, and changes nothing, while the user owns a workspace. */
export async function deleteAccount(
  context: ServerContext,
  actor: Actor,
  currentPassword: string | undefined,
): Promise<void> {
  await confirmIdentity(context, actor, currentPassword);
  const { id: userId, email } = await getUserRow(context.database, actor.userId);
  await runUserTransaction(context, userId, async (transactionContext) => {
    await updateActiveMemberships(transactionContext, userId, (transaction, membership) =>
      endMembership({ transaction, userId, time: context.clock.getTime() }, membership),
    );
    await transactionContext.database<UserRow>('users').where({ id: userId }).delete();
  });
  // Outside the transaction: a redemption locks the codes before the user, so the reverse order could deadlock.
  await context.database('auth_codes').where({ email }).delete();
}

async function confirmIdentity(context: ServerContext, actor: Actor, currentPassword = ''): Promise<void> {
  const user = await getUserRow(context.database, actor.userId);
  const session = await getSessionRow(context.database, actor.sessionId);
  const sessionAgeMs = context.clock.getTime() - session.created_at;
  if (user.password_hash === null) return;
  if (session.method === 'mail' && sessionAgeMs < MAIL_CONFIRMATION_LIFETIME_MS) return;

  await consumeRateLimit(context, CONFIRMATION_LIMIT, user.id);
  if (!(await verifyPassword(context, currentPassword, user.password_hash))) {
    throw new AppError('invalid_credentials', 'current_password is missing or does not match');
  }
  await resetRateLimit(context, CONFIRMATION_LIMIT, user.id);
}

async function getSessionRow(database: Knex, sessionId: string): Promise<SessionRow> {
  const session = await database<SessionRow>('sessions').where({ id: sessionId }).first();
  if (!session) throw new AppError('unauthenticated', `session ${sessionId} was revoked`);
  return session;
}

/** Locks all of the user's workspaces first, so that none is deleted before its turn. */
async function updateActiveMemberships(
  transactionContext: ServerContext,
  userId: string,
  updateMembership: (transaction: WorkspaceTransaction, membership: Rows['memberships']) => Promise<void> | void,
): Promise<void> {
  const { database } = transactionContext;
  const workspaceIds = await database<{ id: string }>('workspaces')
    .whereIn('id', database('memberships').where({ user_id: userId, status: 'active' }).select('workspace_id'))
    .orderBy('id')
    .forNoKeyUpdate()
    .pluck('id');
  for (const workspaceId of workspaceIds) {
    await runWorkspaceTransaction(transactionContext, workspaceId, async (transaction) => {
      const membership = await findUserMembership(transaction, userId);
      if (membership?.status === 'active') await updateMembership(transaction, membership);
    });
  }
}
