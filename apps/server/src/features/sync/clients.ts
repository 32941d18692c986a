import type { PushRequest } from '@site-inspection/domain/api/sync';
import { AppError } from '@site-inspection/domain/errors';
import type { Knex } from 'knex';
import type { Rows, WorkspaceRow } from '../../database/rows';
import { getMember, type Member } from '../../http/authentication';

interface SyncClientRow {
  id: string;
  user_id: string;
}

type ClientRequest = Pick<PushRequest, 'workspace_id' | 'client_id' | 'sync_epoch'>;

/** Checks that `userId` is a member and owns `client_id`. For a known client of a member that is one query. */
export async function authorizeClient(database: Knex, request: ClientRequest, userId: string): Promise<Member> {
  const { workspace_id: workspaceId, client_id: clientId } = request;
  const membership = await database<Rows['memberships']>('memberships')
    .where({ workspace_id: workspaceId, user_id: userId, status: 'active' })
    .whereExists(database<SyncClientRow>('sync_clients').where({ id: clientId, user_id: userId }))
    .first('role');
  if (membership) return { workspaceId, userId, role: membership.role };

  await assertClientNotLost(database, request);
  const member = await getMember(database, workspaceId, userId);
  await claimClientId(database, clientId, userId);
  return member;
}

/** Binds `clientId` to `userId` on first use. Throws `client_id_taken` if it belongs to another user. */
export async function claimClientId(database: Knex, clientId: string, userId: string): Promise<void> {
  let client = await database<SyncClientRow>('sync_clients').where({ id: clientId }).first();
  if (!client) {
    [client] = await database<SyncClientRow>('sync_clients')
      .insert({ id: clientId, user_id: userId })
      .onConflict('id')
      .merge(['id'])
      .returning('*');
  }
  if (client?.user_id !== userId)
    throw new AppError('client_id_taken', `client_id ${clientId} belongs to another user`);
}

export function assertCurrentEpoch(
  workspace: Pick<WorkspaceRow, 'sync_epoch'> | undefined,
  clientEpoch: string | null | undefined,
): void {
  if (clientEpoch && clientEpoch !== workspace?.sync_epoch) {
    throw new AppError('stale_epoch', 'sync_epoch predates a restore from backup: pull again with since=0');
  }
}

/**
 * A restore may have removed the client's membership or its workspace. The client must then get `stale_epoch` before
 * `not_a_member`, which erases its records. A known client of a missing workspace lost it to a deletion instead.
 */
async function assertClientNotLost(
  database: Knex,
  { workspace_id, client_id, sync_epoch }: ClientRequest,
): Promise<void> {
  if (!sync_epoch) return;
  const workspace = await database<WorkspaceRow>('workspaces').where({ id: workspace_id }).first('sync_epoch');
  if (!workspace && (await database<SyncClientRow>('sync_clients').where({ id: client_id }).first('id'))) return;
  assertCurrentEpoch(workspace, sync_epoch);
}
