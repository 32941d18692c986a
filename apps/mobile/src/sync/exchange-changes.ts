import { type ErrorCode, getErrorCode } from '@site-inspection/domain/errors';
import type { SyncCursor } from '../database/tables';
import { pullChanges, type RejectionListener } from './pull';
import { listPushBatches, pushBatch } from './push';
import { reconcileWithRestoredServer } from './restored-server';
import { waitForBoth } from './wait-for-both';
import { classifyFailure, type SyncContext } from './workspace-state';

/** Runs one sync cycle. Returns why it failed, or null. */
export async function exchangeChanges(context: SyncContext, onRejected: RejectionListener): Promise<ErrorCode | null> {
  try {
    await exchangeWithRecovery(context, onRejected);
    return null;
  } catch (error) {
    return classifyFailure(context, error);
  }
}

async function exchangeWithRecovery(context: SyncContext, onRejected: RejectionListener): Promise<void> {
  try {
    await pushAndPull(context, onRejected);
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'stale_epoch') await reconcileWithRestoredServer(context, onRejected);
    else if (errorCode === 'client_id_taken') await updateCursor(context, { client_id: context.services.createUuid() });
    else throw error;
    await pushAndPull(context, onRejected);
  }
}

/**
 * Pulls each batch's acknowledgements while it pushes the next batch, so that a connection that keeps dropping still
 * empties a long outbox.
 */
async function pushAndPull(context: SyncContext, onRejected: RejectionListener): Promise<void> {
  const batches = listPushBatches(context);
  const [firstBatch, ...laterBatches] = batches;
  try {
    if (firstBatch) await pushBatch(context, firstBatch);
  } catch (error) {
    // A server that cannot write can still deliver teammates' changes.
    if (['service_unavailable', 'storage_full'].includes(getErrorCode(error))) await pullChanges(context, onRejected);
    throw error;
  }
  for (const batch of laterBatches) await waitForBoth(pullChanges(context, onRejected), pushBatch(context, batch));
  await pullChanges(context, onRejected);

  // A phone that was restored from an older copy of itself can repeat a mutation whose acknowledgement is already
  // behind its cursor. A pull from version 0 delivers every acknowledgement again.
  const { outbox } = context.store.getState();
  if (batches.flat().some(({ mutation_id }) => outbox.has(mutation_id))) {
    await updateCursor(context, { last_pulled_at: 0 });
    await pullChanges(context, onRejected);
  }
}

function updateCursor({ runExclusive, store, database }: SyncContext, fields: Partial<SyncCursor>): Promise<void> {
  return runExclusive(() => {
    const cursor = { ...store.getState().cursor, ...fields };
    return database.writeRecords([{ table: 'sync_cursors', id: cursor.id, record: cursor }]);
  });
}
