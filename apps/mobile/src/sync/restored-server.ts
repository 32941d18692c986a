import type { PullResponse, TableChanges } from '@site-inspection/domain/api/sync';
import { getErrorCode } from '@site-inspection/domain/errors';
import { SYNCED_TABLES } from '@site-inspection/domain/tables';
import { listLostWork } from './lost-work';
import { applyPage, fetchPage, type RejectionListener, STORED_SYNCED_TABLES } from './pull';
import type { SyncContext } from './workspace-state';

/** An empty `sync_epoch` is no epoch, so the next request gets `not_a_member`. */
const EMPTY_SNAPSHOT: PullResponse = {
  changes: {},
  timestamp: 0,
  has_more: true,
  latest_version: 0,
  acknowledged_mutation_ids: [],
  sync_epoch: '',
  restored_version: null,
};

/**
 * Replaces this phone's records with those of a server that was restored from a backup, and moves what the
 * server lacks to "Not sent". It is one batch, so an interruption leaves the phone as it was.
 */
export async function reconcileWithRestoredServer(context: SyncContext, onRejected: RejectionListener): Promise<void> {
  const snapshot = await fetchSnapshot(context);
  await context.runExclusive(async () => {
    const lostEntries = await listLostWork(context, snapshot);
    const changes = { ...snapshot.changes };
    for (const table of STORED_SYNCED_TABLES) {
      const updated = changes[table]?.updated ?? [];
      const serverIds = new Set(updated.map((record) => record.id));
      const localIds = (await context.database.fetchRecords(table)).map((record) => record.id);
      changes[table] = { created: [], updated, deleted: localIds.filter((id) => !serverIds.has(id)) };
    }
    onRejected(await applyPage(context, { ...snapshot, changes }, lostEntries));
  });
}

/** Returns the server's whole state as one page. It is empty if the backup predates the user's membership. */
async function fetchSnapshot(context: SyncContext): Promise<PullResponse> {
  try {
    let page = await fetchPage(context, 0, null);
    const pages = [page];
    while (page.has_more) {
      page = await fetchPage(context, page.timestamp, page.sync_epoch);
      pages.push(page);
    }
    return {
      ...page,
      changes: Object.fromEntries(SYNCED_TABLES.map((table) => [table, mergeTableChanges(pages, table)])),
      acknowledged_mutation_ids: pages.flatMap(({ acknowledged_mutation_ids: ids }) => ids),
    };
  } catch (error) {
    if (getErrorCode(error) !== 'not_a_member') throw error;
    return EMPTY_SNAPSHOT;
  }
}

function mergeTableChanges(pages: readonly PullResponse[], table: string): TableChanges {
  const recordsById = new Map<string, TableChanges['updated'][number] | null>();
  for (const { changes } of pages) {
    for (const record of changes[table]?.updated ?? []) recordsById.set(record.id, record);
    for (const id of changes[table]?.deleted ?? []) recordsById.set(id, null);
  }
  return {
    created: [],
    updated: [...recordsById.values()].filter((record) => record !== null),
    deleted: [...recordsById.keys()].filter((id) => recordsById.get(id) === null),
  };
}
