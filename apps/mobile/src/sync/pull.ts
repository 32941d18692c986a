import { type PullResponse, pullResponseSchema } from '@site-inspection/domain/api/sync';
import { groupByKey } from '@site-inspection/domain/collections';
import { AppError, type ErrorCode, errorCodeSchema } from '@site-inspection/domain/errors';
import type { Fields } from '@site-inspection/domain/field-merge';
import { SYNCED_TABLES } from '@site-inspection/domain/tables';
import type { RecordWrite } from '../database/local-database';
import type { FailedMutation, OutboxEntry } from '../database/tables';
import { applyMutation } from './record-change';
import { prepareRemovals } from './removed-records';
import type { SyncContext } from './workspace-state';

export const STORED_SYNCED_TABLES = SYNCED_TABLES.filter((table) => table !== 'rejections');

/** Pulls and applies pages until none is left. Calls `onRejected` for work that a page rolled back. */
export async function pullChanges(context: SyncContext, onRejected: (codes: ErrorCode[]) => void): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const { cursor } = context.store.getState();
    const page = await context.api.sendRequest({
      method: 'get',
      path: '/sync',
      query: {
        workspace_id: context.workspaceId,
        client_id: cursor.client_id,
        since: cursor.last_pulled_at,
        sync_epoch: cursor.sync_epoch,
      },
      responseSchema: pullResponseSchema,
      isLarge: true,
      signal: context.signal,
    });
    if (page.timestamp !== cursor.last_pulled_at)
      onRejected(await context.runExclusive(() => applyPage(context, page)));
    context.store.setState({ pullProgress: page.timestamp / page.latest_version });
    hasMore = page.has_more;
  }
}

/** Stores the rows, the acknowledgements, the "Not sent" entries and the cursor in one batch. */
async function applyPage(context: SyncContext, page: PullResponse): Promise<ErrorCode[]> {
  const { cursor } = context.store.getState();
  const rejectedEntries = listRejectedEntries(context, page);
  // A status conflict loses no work: the user is told, and sees the current status.
  const failedMutations = rejectedEntries.filter((entry) => entry.error_code !== 'status_conflict');
  const recordWrites = overlayOutbox(context, page);
  const removals = await prepareRemovals(context, recordWrites, failedMutations, 'record_deleted');

  await context.database.writePulledPage(
    [
      ...recordWrites,
      ...removals.writes,
      ...page.acknowledged_mutation_ids.map((id): RecordWrite => ({ table: 'outbox', id, record: null })),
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
    ],
    page.timestamp,
  );
  await removals.deleteFiles();
  return [...rejectedEntries, ...removals.rescuedEntries].map((entry) => entry.error_code);
}

function listRejectedEntries({ store }: SyncContext, page: PullResponse): FailedMutation[] {
  const { outbox } = store.getState();
  return (page.changes.rejections?.updated ?? []).flatMap((rejection) => {
    const entry = outbox.get(String(rejection.mutation_id));
    // A newer server may reject with a code that this version does not know.
    return entry ? [{ ...entry, error_code: errorCodeSchema.catch('invalid_input').parse(rejection.code) }] : [];
  });
}

/** Returns the page's rows with this phone's unacknowledged mutations applied on top. */
function overlayOutbox(context: SyncContext, page: PullResponse): RecordWrite[] {
  const acknowledgedIds = new Set(page.acknowledged_mutation_ids);
  const pendingEntries = [...context.store.getState().outbox.values()].filter(
    (entry) => !acknowledgedIds.has(entry.id),
  );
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
