import { AppError } from '@site-inspection/domain/errors';
import type { Knex } from 'knex';
import type { WorkspaceRow } from '../../database/rows';

interface SyncClientRow {
  id: string;
  user_id: string;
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
  workspace: Pick<WorkspaceRow, 'sync_epoch'>,
  clientEpoch: string | null | undefined,
): void {
  if (clientEpoch && clientEpoch !== workspace.sync_epoch) {
    throw new AppError('stale_epoch', 'sync_epoch predates a restore from backup: pull again with since=0');
  }
}
