import type { PullQuery, PullResponse, TableChanges } from '@site-inspection/domain/api/sync';
import { groupByKey } from '@site-inspection/domain/collections';
import { AppError } from '@site-inspection/domain/errors';
import { listColumnNames, SYNCED_TABLES, type SyncedTable } from '@site-inspection/domain/tables';
import type { Knex } from 'knex';
import { assertCurrentEpoch } from './clients';

interface ChangeEntry {
  table_name: SyncedTable;
  is_deleted: boolean;
  /** Only the `id` if `is_deleted`. */
  record: TableChanges['updated'][number];
}

/** A page for no `client_id` has no acknowledgements and no rejections. */
type PageQuery = Omit<PullQuery, 'client_id'> & { client_id: string | null };

type PageRow = Omit<PullResponse, 'changes'> & { entries: ChangeEntry[] | null };

const NEXT_VERSIONS_SQL = 'sync_version > :since ORDER BY sync_version LIMIT :limit + 1';

const TOMBSTONE_ENTRIES_SQL = `
  SELECT table_name, sync_version, true, record FROM (
    SELECT record_id AS id, table_name, sync_version FROM tombstones
    WHERE workspace_id = :workspace_id AND ${NEXT_VERSIONS_SQL}
  ) AS record`;

/** `entries` has the lowest versions above `since`: the page's `limit`, and the first of the next page. */
const PAGE_SQL = `
  WITH entries AS (
    ${[...SYNCED_TABLES.map(buildTableEntriesSql), TOMBSTONE_ENTRIES_SQL].join(' UNION ALL ')}
    ORDER BY sync_version LIMIT :limit + 1
  ), page AS (
    SELECT sync_epoch, restored_version, last_sync_version AS latest_version,
      COALESCE(next_entry.sync_version - 1, last_sync_version) AS timestamp,
      next_entry.sync_version IS NOT NULL AS has_more
    FROM workspaces
    LEFT JOIN (SELECT sync_version FROM entries ORDER BY sync_version OFFSET :limit LIMIT 1) AS next_entry ON true
    WHERE id = :workspace_id
  )
  SELECT page.*,
    (SELECT json_agg(entries ORDER BY sync_version) FROM entries WHERE sync_version <= page.timestamp) AS entries,
    to_json(ARRAY(
      SELECT mutation_id FROM processed_mutations
      WHERE workspace_id = :workspace_id AND client_id = :client_id
        AND sync_version > :since AND sync_version <= page.timestamp
      ORDER BY sync_version
    )) AS acknowledged_mutation_ids
  FROM page`;

/** Reads the page with one statement, and thus from one snapshot: no row is missed or seen half-written. */
export async function readPage(database: Knex, { sync_epoch, ...bindings }: PageQuery): Promise<PullResponse> {
  // `name` makes it a prepared statement, which each connection parses only once.
  const { rows } = await database.raw<{ rows: PageRow[] }>(PAGE_SQL, bindings).options({ name: 'pull-page' });
  if (!rows[0]) throw new AppError('not_a_member', `workspace ${bindings.workspace_id} does not exist`);
  const { entries, ...page } = rows[0];
  assertCurrentEpoch(page, sync_epoch);
  if (bindings.since > page.latest_version)
    throw new AppError('stale_epoch', `since ${bindings.since} exceeds last_sync_version ${page.latest_version}`);

  const entriesByTable = groupByKey(entries ?? [], (entry) => entry.table_name);
  const changes = SYNCED_TABLES.map((table) => [table, buildTableChanges(entriesByTable.get(table) ?? [])] as const);
  return { ...page, changes: Object.fromEntries(changes) };
}

function buildTableChanges(entries: readonly ChangeEntry[]): TableChanges {
  return {
    created: [],
    updated: entries.filter((entry) => !entry.is_deleted).map((entry) => entry.record),
    deleted: entries.filter((entry) => entry.is_deleted).map((entry) => entry.record.id),
  };
}

function buildTableEntriesSql(table: SyncedTable): string {
  const columns = listColumnNames(table).map((column) => `"${column}"`);
  return `
    SELECT '${table}' AS table_name, sync_version, false AS is_deleted, record FROM (
      SELECT ${columns.join(', ')} FROM ${table} WHERE ${getScopeSql(table)} AND ${NEXT_VERSIONS_SQL}
    ) AS record`;
}

function getScopeSql(table: SyncedTable): string {
  if (table === 'workspaces') return 'id = :workspace_id';
  if (table === 'rejections') return 'workspace_id = :workspace_id AND client_id = :client_id';
  return 'workspace_id = :workspace_id';
}
