import { AppError } from '@site-inspection/domain/errors';
import type { Role } from '@site-inspection/domain/permissions';
import type { Request } from 'express';
import type { Knex } from 'knex';
import type { ServerContext } from '../context';
import type { Rows } from '../database/rows';
import { type AccessClaims, verifyAccessToken } from './access-token';
import { consumeRateLimit, USER_REQUEST_LIMIT } from './rate-limits';

export type Actor = AccessClaims;

export interface Member {
  workspaceId: string;
  userId: string;
  role: Role;
}

export async function authenticateRequest(context: ServerContext, request: Request): Promise<Actor> {
  const accessToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!accessToken) throw new AppError('unauthenticated', 'Authorization header has no bearer token');
  const actor = await authenticateToken(context, accessToken);
  await consumeRateLimit(context, USER_REQUEST_LIMIT, actor.userId);
  return actor;
}

/** Also reads the session row, so that a revoked session ends before its access token expires. */
export async function authenticateToken(context: ServerContext, accessToken: string): Promise<Actor> {
  const actor = await verifyAccessToken(context, accessToken);
  const session = await context.database<{ id: string }>('sessions').where({ id: actor.sessionId }).first('id');
  if (!session) throw new AppError('unauthenticated', `session ${actor.sessionId} was revoked`);
  return actor;
}

/** Reads the current role. Throws `not_a_member`, also if the workspace does not exist. */
export async function getMember(database: Knex, workspaceId: string, userId: string): Promise<Member> {
  const membership = await database<Rows['memberships']>('memberships')
    .where({ workspace_id: workspaceId, user_id: userId, status: 'active' })
    .first('role');
  if (!membership) throw new AppError('not_a_member', `user ${userId} is not a member of the requested workspace`);
  return { workspaceId, userId, role: membership.role };
}

/** Returns the `workspace_id` of row `id` in `table`. Throws `not_found`. */
export async function getRowWorkspaceId(database: Knex, table: string, id: string): Promise<string> {
  const row = await database<{ id: string; workspace_id: string }>(table).where({ id }).first('workspace_id');
  if (!row) throw new AppError('not_found', `${table} has no row ${id}`);
  return row.workspace_id;
}
