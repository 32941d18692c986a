import type { PullQuery, PullResponse, TableChanges } from '@site-inspection/domain/api/sync';
import { indexById } from '@site-inspection/domain/collections';
import { rejectionSchema } from '@site-inspection/domain/records/rejection';
import { listColumnNames, type WritableTable, writableTableSchema } from '@site-inspection/domain/tables';
import type { Knex } from 'knex';
import { readPage } from './pull-page';

export async function pullChanges(database: Knex, query: PullQuery): Promise<PullResponse> {
  const page = await readPage(database, query);
  if (!page.changes.rejections?.updated.length) return page;
  // The rollback rows must come from the page's own snapshot, so this rare case reads the page again.
  return database.transaction((snapshot) => readPageWithRollbacks(snapshot, query), {
    isolationLevel: 'repeatable read',
    readOnly: true,
  });
}

/** The rollback: a rejection travels with the server's row, or with its id as deleted if there is none. */
async function readPageWithRollbacks(snapshot: Knex, query: PullQuery): Promise<PullResponse> {
  const page = await readPage(snapshot, query);
  const rejections = rejectionSchema.array().parse(page.changes.rejections?.updated);
  for (const table of writableTableSchema.options) {
    const rejectedIds = rejections
      .filter(({ table_name, record_id }) => table_name === table && record_id !== '')
      .map(({ record_id }) => record_id);
    if (rejectedIds.length === 0) continue;
    const { updated = [], deleted = [] } = page.changes[table] ?? {};
    const ids = new Set([...updated.map(({ id }) => id), ...deleted, ...rejectedIds]);
    page.changes[table] = await readCurrentRows(snapshot, query.workspace_id, table, [...ids]);
  }
  return page;
}

async function readCurrentRows(
  snapshot: Knex,
  workspaceId: string,
  table: WritableTable,
  ids: string[],
): Promise<TableChanges> {
  const updated = await snapshot(table)
    .where({ workspace_id: workspaceId })
    .whereRaw('id = ANY(?)', [ids])
    .orderBy('sync_version')
    .select<TableChanges['updated']>(listColumnNames(table));
  const recordsById = indexById(updated);
  return { created: [], updated, deleted: ids.filter((id) => !recordsById.has(id)) };
}
