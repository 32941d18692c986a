import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Session } from '@site-inspection/domain/api/auth';
import { DAY_MS } from '@site-inspection/domain/clock';
import { AppError } from '@site-inspection/domain/errors';
import type { ServerContext } from '../../context';
import { signAccessToken } from '../../http/access-token';
import { defineNightlyWorker } from '../../jobs/worker';
import { convertToUser, getUserRow, type UserRow } from './users';

/** Counted from the last refresh. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;

interface SessionRow {
  id: string;
  user_id: string;
  refresh_token_hash: string;
  expires_at: number;
  created_at: number;
}

export const sessionCleanupWorker = defineNightlyWorker('delete-expired-sessions', async ({ database, clock }) => {
  await database<SessionRow>('sessions').where('expires_at', '<=', clock.getTime()).delete();
});

export async function createSession(context: ServerContext, user: UserRow): Promise<Session> {
  const now = context.clock.getTime();
  const sessionId = randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  await context.database<SessionRow>('sessions').insert({
    id: sessionId,
    user_id: user.id,
    refresh_token_hash: hashRefreshToken(refreshToken),
    expires_at: now + SESSION_LIFETIME_MS,
    created_at: now,
  });
  return buildSession(context, user, sessionId, refreshToken);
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
