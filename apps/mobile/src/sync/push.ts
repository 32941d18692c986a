import { type Mutation, pushResponseSchema } from '@site-inspection/domain/api/sync';
import type { SyncContext } from './workspace-state';

/** A batch's rows, history and acknowledgements stay below the 1,000 writes at which WatermelonDB rebuilds its indexes. */
export const MUTATIONS_PER_BATCH = 250;
/** A request is closed once it passes this many characters, which keeps it far below MAX_PUSH_BYTES. */
const TARGET_BATCH_LENGTH = 500_000;

/** The entries stay in the outbox until a pull acknowledges them. */
export async function pushBatch(
  { workspaceId, services, api, store, signal }: SyncContext,
  mutations: readonly Mutation[],
): Promise<void> {
  const { client_id, sync_epoch } = store.getState().cursor;
  await api.sendRequest({
    method: 'post',
    path: '/sync',
    body: { workspace_id: workspaceId, client_id, sync_epoch, sent_at: services.clock.getTime(), mutations },
    responseSchema: pushResponseSchema,
    isLarge: true,
    signal,
  });
}

/** Splits the outbox, in order, into the mutations of each request. */
export function listPushBatches({ store }: SyncContext): Mutation[][] {
  const batches: Mutation[][] = [];
  let batchLength = 0;
  for (const { mutation } of store.getState().outbox.values()) {
    const batch = batches.at(-1);
    if (batch && batch.length < MUTATIONS_PER_BATCH && batchLength < TARGET_BATCH_LENGTH) {
      batch.push(mutation);
    } else {
      batches.push([mutation]);
      batchLength = 0;
    }
    batchLength += JSON.stringify(mutation).length;
  }
  return batches;
}
