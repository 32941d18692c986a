import type { RecordWrite } from '../database/local-database';
import { deleteObsoleteFiles } from './obsolete-files';
import { STORED_SYNCED_TABLES } from './pull';
import { prepareRemovals } from './removed-records';
import type { SyncContext } from './workspace-state';

/**
 * Moves all unsent work to "Not sent", removes the workspace's records, and resets the cursor so that
 * rejoining is a first pull. Returns the number of entries moved.
 */
export function handleLostMembership(context: SyncContext): Promise<number> {
  return context.runExclusive(async () => {
    const { outbox, cursor } = context.store.getState();
    const failedMutations = [...outbox.values()].map((entry) => ({ ...entry, error_code: 'not_a_member' as const }));
    const deletions: RecordWrite[] = [];
    for (const table of [...STORED_SYNCED_TABLES, 'outbox'] as const) {
      for (const { id } of await context.database.fetchRecords(table)) deletions.push({ table, id, record: null });
    }
    const removals = await prepareRemovals(context, deletions, failedMutations, 'not_a_member');
    const resetCursor = { ...cursor, last_pulled_at: 0, sync_epoch: null, has_completed_pull: false };

    await context.database.writeRecords([
      ...removals.writes,
      ...deletions,
      { table: 'sync_cursors', id: cursor.id, record: resetCursor },
    ]);
    await deleteObsoleteFiles(context, removals.obsoleteUris);
    return failedMutations.length + removals.unsentMediaEntries.length;
  });
}
