import { mediaTableSchema } from '@site-inspection/domain/api/media';
import { AppError } from '@site-inspection/domain/errors';
import { getFileUri } from './media-paths';
import { deleteObsoleteFiles } from './obsolete-files';
import { replayEntry } from './replay-entry';
import { buildUploadRestart, hasFailedPermanently } from './upload-steps';
import type { WorkItem } from './work-items';
import { sortBySequence, type SyncContext } from './workspace-state';
import { ChangeBatch } from './write-changes';

/** Maps the id of a deleted record to the id of the record that replaces it. */
export type IdReplacements = ReadonlyMap<string, string>;

/**
 * Replays all of "Not sent" in its original order with new mutation ids, as one batch. An entry whose project
 * or record does not exist stays in the list. `projectReplacements` moves a deleted project's work to another.
 */
export function retryNotSent(context: SyncContext, projectReplacements: IdReplacements): Promise<void> {
  return context.runExclusive(async () => {
    const { failedMutations, uploads, cursor, syncErrorCode } = context.store.getState();
    // Only a complete pull shows which entries the server applied before the user was removed.
    if (!cursor.has_completed_pull)
      throw new AppError(syncErrorCode ?? 'network_unavailable', 'a retry requires has_completed_pull');
    const replacements = new Map(projectReplacements);
    const deletedMediaIds = await listDeletedMediaIds(context);
    const batch = new ChangeBatch(context);
    for (const upload of [...uploads.values()].filter(hasFailedPermanently)) batch.addWrite(buildUploadRestart(upload));
    for (const entry of sortBySequence(failedMutations.values())) {
      try {
        if (!deletedMediaIds.has(entry.item_id)) await replayEntry(context, batch, entry, replacements);
        batch.addWrite({ table: 'failed_mutations', id: entry.id, record: null });
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
      }
    }
    await batch.commitWrites();
  });
}

/** Deletes a "Not sent" item. A new photo or report loses its file, and its record if the server has no file. */
export async function discardNotSent(context: SyncContext, item: WorkItem): Promise<void> {
  const upload = item.operation === 'create' ? item.upload : null;
  await context.runExclusive(async () => {
    const batch = new ChangeBatch(context);
    for (const { id } of item.entries) batch.addWrite({ table: 'failed_mutations', id, record: null });
    if (upload) {
      batch.addWrite({ table: 'uploads', id: item.id, record: null });
      const record = await batch.findRecord(item.table, item.id);
      if (record?.sha256 === null) await batch.addChange({ table: item.table, id: item.id, operation: 'delete' });
    }
    await batch.commitWrites();
  });
  if (upload) await deleteObsoleteFiles(context, [getFileUri(context, upload.local_path)]);
}

/** Returns the rejected photos and reports that the user deleted, with their files, before the rejection arrived. */
async function listDeletedMediaIds({ store, database }: SyncContext): Promise<Set<string>> {
  const { failedMutations, uploads } = store.getState();
  const ids = new Set<string>();
  for (const { mutation, item_id: id } of failedMutations.values()) {
    const isMediaCreate = mutation.operation === 'create' && mediaTableSchema.safeParse(mutation.table).success;
    if (isMediaCreate && !uploads.has(id) && !(await database.findRecord(mutation.table, id))) ids.add(id);
  }
  return ids;
}
