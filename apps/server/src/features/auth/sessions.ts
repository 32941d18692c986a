import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Session } from '@site-inspection/domain/api/auth';
import { DAY_MS } from '@site-inspection/domain/clock';
import { AppError } from '@site-inspection/domain/errors';
import type { ServerContext } from '../../context';
import { signAccessToken } from '../../http/access-token';
import { defineNightlyWorker } from '../../jobs/worker';
import { convertToUser, getUserRow, runUserTransaction, type UserRow } from './users';

/** Counted from the last refresh. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;

export interface SessionRow {
  id: string;
  user_id: string;
  refresh_token_hash: string;
  /** How the user proved their identity. */
  method: 'password' | 'mail';
  expires_at: number;
  created_at: number;
}

export const sessionCleanupWorker = defineNightlyWorker('delete-expired-sessions', async ({ database, clock }) => {
  await database<SessionRow>('sessions').where('expires_at', '<=', clock.getTime()).delete();
});

export async function createSession(
  context: ServerContext,
  user: UserRow,
  method: SessionRow['method'],
): Promise<Session> {
  const now = context.clock.getTime();
  const sessionId = randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  await context.database<SessionRow>('sessions').insert({
    id: sessionId,
    user_id: user.id,
    refresh_token_hash: hashRefreshToken(refreshToken),
    method,
    expires_at: now + SESSION_LIFETIME_MS,
    created_at: now,
  });
  return buildSession(context, user, sessionId, refreshToken);
}

/** Fails if the password changed after `user` was read, so a sign-in in flight cannot outlive a revocation. */
export function createPasswordSession(context: ServerContext, user: UserRow): Promise<Session> {
  return runUserTransaction(context, user.id, (transactionContext, lockedUser) => {
    if (lockedUser.password_hash !== user.password_hash) {
      throw new AppError('invalid_credentials', 'password changed during the sign-in');
    }
    return createSession(transactionContext, lockedUser, 'password');
  });
}

export async function isSessionOfUser(context: ServerContext, refreshToken: string, userId: string): Promise<boolean> {
  const session = await context
    .database<SessionRow>('sessions')
    .where({ refresh_token_hash: hashRefreshToken(refreshToken), user_id: userId })
    .first('expires_at');
  return session !== undefined && session.expires_at > context.clock.getTime();
}

export async function deleteSession({ database }: ServerContext, refreshToken: string): Promise<void> {
  await database<SessionRow>('sessions')
    .where({ refresh_token_hash: hashRefreshToken(refreshToken) })
    .delete();
}

/** The refresh token does not rotate, so a lost response or two parallel refreshes sign nobody out. */
export async function refreshSession(context: ServerContext, refreshToken: string): Promise<Session> {
  const now = context.clock.getTime();
  const [session] = await context
    .database<SessionRow>('sessions')
    .where({ refresh_token_hash: hashRefreshToken(refreshToken) })
    .where('expires_at', '>', now)
    .update({ expires_at: now + SESSION_LIFETIME_MS })
    .returning('*');
  if (!session) throw new AppError('session_expired', 'refresh_token is unknown, revoked or expired');
  return buildSession(context, await getUserRow(context.database, session.user_id), session.id, refreshToken);
}

async function buildSession(
  context: ServerContext,
  user: UserRow,
  sessionId: string,
  refreshToken: string,
): Promise<Session> {
  return {
    access_token: await signAccessToken(context, user.id, sessionId),
    refresh_token: refreshToken,
    user: convertToUser(user),
  };
}

function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('hex');
}
