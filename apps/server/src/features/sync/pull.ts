import type { PullQuery, PullResponse, TableChanges } from '@site-inspection/domain/api/sync';
import { groupByKey } from '@site-inspection/domain/collections';
import { AppError } from '@site-inspection/domain/errors';
import { rejectionSchema } from '@site-inspection/domain/records/rejection';
import { listColumnNames, SYNCED_TABLES, type SyncedTable, writableTableSchema } from '@site-inspection/domain/tables';
import type { Knex } from 'knex';
import type { WorkspaceRow } from '../../database/rows';
import { assertCurrentEpoch } from './clients';
import type { ProcessedMutationRow } from './processed-mutations';

interface ChangeEntry {
  table_name: SyncedTable;
  id: string;
  sync_version: number;
  is_deleted: boolean;
}

/** The lowest `limit` versions above `since`, across every synced table and the tombstones. */
const CHANGE_ENTRIES_SQL = `${[
  ...SYNCED_TABLES.map(
    (table) =>
      `SELECT '${table}' AS table_name, id, sync_version, false AS is_deleted FROM ${table} WHERE ${getScopeSql(table)}`,
  ),
  'SELECT table_name, record_id, sync_version, true FROM tombstones WHERE workspace_id = :workspace_id',
]
  .map((select) => `(${select} AND sync_version > :since ORDER BY sync_version LIMIT :limit)`)
  .join(' UNION ALL ')} ORDER BY sync_version LIMIT :limit`;

function getScopeSql(table: SyncedTable): string {
  if (table === 'workspaces') return 'id = :workspace_id';
  if (table === 'rejections') return 'workspace_id = :workspace_id AND client_id = :client_id';
  return 'workspace_id = :workspace_id';
}

/** Reads one page from one snapshot, so that no row is missed or seen half-written. */
export function pullChanges(database: Knex, query: PullQuery): Promise<PullResponse> {
  return database.transaction((snapshot) => readPage(snapshot, query), {
    isolationLevel: 'repeatable read',
    readOnly: true,
  });
}

async function readPage(snapshot: Knex, query: PullQuery): Promise<PullResponse> {
  const { workspace_id, client_id, since, limit } = query;
  const workspace = await snapshot<WorkspaceRow>('workspaces')
    .where({ id: workspace_id })
    .first('last_sync_version', 'sync_epoch', 'restored_version');
  if (!workspace) throw new AppError('not_a_member', `workspace ${workspace_id} does not exist`);
  assertCurrentEpoch(workspace, query.sync_epoch);
  if (since > workspace.last_sync_version)
    throw new AppError('stale_epoch', `since ${since} exceeds last_sync_version ${workspace.last_sync_version}`);

  const { rows } = await snapshot.raw<{ rows: ChangeEntry[] }>(CHANGE_ENTRIES_SQL, {
    workspace_id,
    client_id,
    since,
    limit: limit + 1,
  });
  const nextPageEntry = rows[limit];
  const timestamp = nextPageEntry ? nextPageEntry.sync_version - 1 : workspace.last_sync_version;
  const acknowledgedIds = await snapshot<ProcessedMutationRow>('processed_mutations')
    .where({ workspace_id, client_id })
    .whereBetween('sync_version', [since + 1, timestamp])
    .orderBy('sync_version')
    .pluck('mutation_id');

  return {
    changes: await readChanges(snapshot, query, rows.slice(0, limit)),
    timestamp,
    has_more: nextPageEntry !== undefined,
    latest_version: workspace.last_sync_version,
    acknowledged_mutation_ids: acknowledgedIds,
    sync_epoch: workspace.sync_epoch,
    restored_version: workspace.restored_version,
  };
}

async function readChanges(
  snapshot: Knex,
  query: PullQuery,
  entries: readonly ChangeEntry[],
): Promise<PullResponse['changes']> {
  const entriesByTable = groupByKey(entries, (entry) => entry.table_name);
  const rejections = await readTableChanges(snapshot, query, 'rejections', entriesByTable.get('rejections') ?? []);

  // The rollback: a rejection travels with the server's row, or with its id as deleted if there is none.
  const rollbackEntries = rejections.updated
    .map((record) => rejectionSchema.parse(record))
    .filter(({ table_name, record_id }) => record_id !== '' && writableTableSchema.safeParse(table_name).success)
    .map(({ table_name, record_id }) => ({ table_name, id: record_id, is_deleted: false }));

  const changes: PullResponse['changes'] = { rejections };
  for (const table of SYNCED_TABLES) {
    changes[table] ??= await readTableChanges(snapshot, query, table, [
      ...(entriesByTable.get(table) ?? []),
      ...rollbackEntries.filter((entry) => entry.table_name === table),
    ]);
  }
  return changes;
}

async function readTableChanges(
  snapshot: Knex,
  { workspace_id, client_id }: PullQuery,
  table: SyncedTable,
  entries: readonly Pick<ChangeEntry, 'id' | 'is_deleted'>[],
): Promise<TableChanges> {
  const deletedIds = new Set(entries.map((entry) => entry.id));
  const candidateIds = entries.filter((entry) => !entry.is_deleted).map((entry) => entry.id);
  if (candidateIds.length === 0) return { created: [], updated: [], deleted: [...deletedIds] };
  const updated = await snapshot(table)
    .whereRaw(getScopeSql(table), { workspace_id, client_id })
    .whereRaw('id = ANY(?)', [candidateIds])
    .orderBy('sync_version')
    .select<TableChanges['updated']>(listColumnNames(table));
  for (const record of updated) deletedIds.delete(record.id);
  return { created: [], updated, deleted: [...deletedIds] };
}
