import { type PullResponse, pullResponseSchema } from '@site-inspection/domain/api/sync';
import { groupByKey } from '@site-inspection/domain/collections';
import { AppError, type ErrorCode } from '@site-inspection/domain/errors';
import type { Fields } from '@site-inspection/domain/field-merge';
import { SYNCED_TABLES } from '@site-inspection/domain/tables';
import type { RecordWrite } from '../database/local-database';
import type { FailedMutation, OutboxEntry } from '../database/tables';
import { resolveAcknowledgements } from './acknowledgements';
import { deleteObsoleteFiles } from './obsolete-files';
import { applyMutation } from './record-change';
import { prepareRemovals } from './removed-records';
import { buildUploadRestart } from './upload-steps';
import { waitForBoth } from './wait-for-both';
import type { SyncContext } from './workspace-state';

/** WatermelonDB rebuilds every index of the database for a batch of 1,000 rows or more. */
const ROWS_PER_PAGE = 900;

export const STORED_SYNCED_TABLES = SYNCED_TABLES.filter((table) => table !== 'rejections');

/** Receives the error code of each mutation or file that was rolled back. */
export type RejectionListener = (codes: ErrorCode[]) => void;

/** Pulls and stores pages until none is left. The next page downloads while the current one is stored. */
export async function pullChanges(context: SyncContext, onRejected: RejectionListener): Promise<void> {
  const { cursor } = context.store.getState();
  let page = await fetchPage(context, cursor.last_pulled_at, cursor.sync_epoch);
  while (page.has_more) {
    [page] = await waitForBoth(
      fetchPage(context, page.timestamp, page.sync_epoch),
      storePage(context, page, onRejected),
    );
  }
  await storePage(context, page, onRejected);
}

export async function storePage(
  context: SyncContext,
  page: PullResponse,
  onRejected: RejectionListener,
): Promise<void> {
  // Storing blocks the JavaScript thread, so pending input and the next page's request go first.
  if (page.has_more) await new Promise((resolve) => setTimeout(resolve, 0));
  if (page.timestamp !== context.store.getState().cursor.last_pulled_at) {
    const rejectionCodes = await context.runExclusive(() => applyPage(context, page));
    if (rejectionCodes.length > 0) onRejected(rejectionCodes);
  }
  context.store.setState({ pullProgress: page.timestamp / page.latest_version });
}

export function fetchPage(context: SyncContext, since: number, syncEpoch: string | null): Promise<PullResponse> {
  const { client_id } = context.store.getState().cursor;
  return context.api.sendRequest({
    method: 'get',
    path: '/sync',
    query: { workspace_id: context.workspaceId, client_id, since, limit: ROWS_PER_PAGE, sync_epoch: syncEpoch },
    responseSchema: pullResponseSchema,
    isLarge: true,
    signal: context.signal,
  });
}

/**
 * Stores the rows, the acknowledgements, the "Not sent" entries and the cursor in one batch. `lostEntries` also
 * go to "Not sent", and leave the outbox if they are in it. Call it only inside `runExclusive`.
 */
export async function applyPage(
  context: SyncContext,
  page: PullResponse,
  lostEntries: readonly FailedMutation[] = [],
): Promise<ErrorCode[]> {
  const { cursor } = context.store.getState();
  const { rejectedEntries, settledIds } = resolveAcknowledgements(context.store.getState(), page);
  // A status conflict loses no work: the user is told, and sees the current status.
  const failedMutations = [
    ...lostEntries,
    ...rejectedEntries.filter((entry) => entry.error_code !== 'status_conflict'),
  ];
  const removedIds = [...page.acknowledged_mutation_ids, ...lostEntries.map((entry) => entry.id)];
  const recordWrites = overlayOutbox(context, page, new Set(removedIds));
  const removals = await prepareRemovals(context, recordWrites, failedMutations, 'record_deleted');

  await context.database.writePulledPage([
    ...recordWrites,
    ...listUploadRestarts(context, recordWrites),
    ...[...settledIds].map((id): RecordWrite => ({ table: 'failed_mutations', id, record: null })),
    ...removals.writes,
    ...removedIds.map((id): RecordWrite => ({ table: 'outbox', id, record: null })),
    {
      table: 'sync_cursors',
      id: cursor.id,
      record: {
        ...cursor,
        last_pulled_at: page.timestamp,
        sync_epoch: page.sync_epoch,
        has_completed_pull: cursor.has_completed_pull || !page.has_more,
      },
    },
  ]);
  await deleteObsoleteFiles(context, removals.obsoleteUris);
  const newEntries = rejectedEntries.filter((entry) => !settledIds.has(entry.id));
  return [...lostEntries, ...newEntries, ...removals.unsentMediaEntries].map((entry) => entry.error_code);
}

/** A finished upload starts again if the server's row has no file, as after a restore from backup. */
function listUploadRestarts({ store }: SyncContext, recordWrites: readonly RecordWrite[]): RecordWrite[] {
  const { uploads } = store.getState();
  return recordWrites.flatMap(({ id, record }) => {
    const upload = uploads.get(id);
    return upload?.upload_state === 'done' && record?.sha256 === null ? [buildUploadRestart(upload)] : [];
  });
}

/** Returns the page's rows with this phone's unacknowledged mutations applied on top. */
function overlayOutbox(context: SyncContext, page: PullResponse, removedIds: ReadonlySet<string>): RecordWrite[] {
  const pendingEntries = [...context.store.getState().outbox.values()].filter((entry) => !removedIds.has(entry.id));
  const entriesByRecordId = groupByKey(pendingEntries, (entry) => entry.mutation.record_id);

  function overlayRecord(id: string, serverRecord: Fields | null): Fields | null {
    const entries = entriesByRecordId.get(id) ?? [];
    return entries.reduce((record, entry) => overlayMutation(context, record, entry), serverRecord);
  }

  return STORED_SYNCED_TABLES.flatMap((table) => {
    const { updated = [], deleted = [] } = page.changes[table] ?? {};
    return [
      ...updated.map((record) => ({ table, id: record.id, record: overlayRecord(record.id, record) })),
      ...deleted.map((id) => ({ table, id, record: overlayRecord(id, null) })),
    ];
  });
}

/** Skips a mutation that is invalid on the server's row. The server rejects it for the same reason. */
function overlayMutation(context: SyncContext, record: Fields | null, { mutation }: OutboxEntry): Fields | null {
  try {
    return applyMutation(context, record, mutation);
  } catch (error) {
    if (error instanceof AppError) return record;
    throw error;
  }
}
