import { type MediaTable, mediaTableSchema } from '@site-inspection/domain/api/media';
import type { Knex } from 'knex';
import type { ServerContext } from '../../context';
import type { WorkspaceRow } from '../../database/rows';
import { getMediaKey, getWorkspacePrefix, type MediaOwner } from '../media/media-keys';
import { commitWorkspaceWrites } from '../sync/workspace-transaction';

type RestoreContext = Pick<ServerContext, 'database' | 'mediaStore'>;
type MissingFile = MediaOwner & { table: MediaTable };

const EMPTY_FILE_COLUMNS = { photos: { media_url: null, received_at: null }, reports: { file_url: null } };

// A session, code or link that was revoked or used after the backup would otherwise work again.
const START_EPOCH_SQL = `
  UPDATE workspaces SET sync_epoch = gen_random_uuid(), restored_version = last_sync_version;
  DELETE FROM sessions;
  DELETE FROM auth_codes;
  UPDATE share_links SET revoked = true;`;

/**
 * Prepares a database that was restored from a backup. No server may be running. Returns the number of records
 * whose file the media store lacks. Unless `allowsMissingFiles` is set, one such record is an error.
 */
export async function finishRestore(context: RestoreContext, allowsMissingFiles: boolean): Promise<number> {
  const missingFiles: MissingFile[] = [];
  for (const workspaceId of await context.database<WorkspaceRow>('workspaces').pluck('id')) {
    for await (const file of listMissingFiles(context, workspaceId)) missingFiles.push(file);
  }
  if (missingFiles.length > 0 && !allowsMissingFiles) {
    throw new Error(
      `media store lacks the files of ${missingFiles.length} records: restore them, or pass --allow-missing-files`,
    );
  }
  await context.database.raw(START_EPOCH_SQL);
  for (const file of missingFiles) await clearFileColumns(context.database, file);
  return missingFiles.length;
}

async function* listMissingFiles(
  { database, mediaStore }: RestoreContext,
  workspaceId: string,
): AsyncIterable<MissingFile> {
  const storedKeys = new Set<string>();
  for await (const { key } of mediaStore.listObjects(getWorkspacePrefix(workspaceId))) storedKeys.add(key);
  for (const table of mediaTableSchema.options) {
    const rows = await database(table)
      .where({ workspace_id: workspaceId })
      .whereNotNull('sha256')
      .select<(MediaOwner & { sha256: string })[]>('id', 'workspace_id', 'project_id', 'sha256');
    for (const row of rows) {
      if (!storedKeys.has(getMediaKey(table, row, row.sha256, 'original'))) yield { ...row, table };
    }
  }
}

/** The author's phone uploads the file again when it pulls a row without a hash. */
function clearFileColumns(database: Knex, { workspace_id: workspaceId, table, id }: MissingFile): Promise<void> {
  return commitWorkspaceWrites(database, workspaceId, async (transaction) => {
    const row = await transaction.findRow(table, id);
    if (row) transaction.saveRow(table, { ...row, ...EMPTY_FILE_COLUMNS[table], sha256: null, byte_count: null });
  });
}
