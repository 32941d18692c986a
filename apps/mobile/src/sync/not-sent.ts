import { deriveRecordId } from '@site-inspection/domain/derived-ids';
import { AppError } from '@site-inspection/domain/errors';
import type { Fields } from '@site-inspection/domain/field-merge';
import { TABLE_REFERENCES } from '@site-inspection/domain/tables';
import type { RecordWrite } from '../database/local-database';
import type { FailedMutation, Upload } from '../database/tables';
import { getFileUri } from './media-paths';
import { hasFailedPermanently } from './upload-steps';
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
    const { failedMutations, uploads } = context.store.getState();
    const replacements = new Map(projectReplacements);
    const batch = new ChangeBatch(context);
    for (const upload of [...uploads.values()].filter(hasFailedPermanently)) batch.addWrite(restartUpload(upload, {}));
    for (const entry of sortBySequence(failedMutations.values())) {
      try {
        await replayEntry(context, batch, entry, replacements);
        batch.addWrite({ table: 'failed_mutations', id: entry.id, record: null });
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
      }
    }
    await batch.commitWrites();
  });
}

/** Forgets a "Not sent" item. Discarding a new photo or report deletes its file and its record. */
export async function discardNotSent(context: SyncContext, item: WorkItem): Promise<void> {
  const upload = item.operation === 'create' ? item.upload : null;
  await context.runExclusive(async () => {
    const batch = new ChangeBatch(context);
    for (const { id } of item.entries) batch.addWrite({ table: 'failed_mutations', id, record: null });
    if (upload) {
      batch.addWrite({ table: 'uploads', id: item.id, record: null });
      await batch.addChange({ table: item.table, id: item.id, operation: 'delete' });
    }
    await batch.commitWrites();
  });
  if (upload) await context.services.files.deleteFile(getFileUri(context, upload.local_path));
}

async function replayEntry(
  context: SyncContext,
  batch: ChangeBatch,
  entry: FailedMutation,
  replacements: Map<string, string>,
): Promise<void> {
  const { table, operation, record_id: recordId, from_status } = entry.mutation;
  const fields = replaceIds(entry.mutation.fields, replacements);
  if (operation !== 'create') {
    await batch.addChange({ table, operation, id: replacements.get(recordId) ?? recordId, fields, from_status });
    return;
  }

  await assertParentsExist(batch, entry, fields);
  const derivedId = deriveRecordId(table, fields);
  // The server applied the create if only its acknowledgement was lost.
  if (derivedId === null && (await batch.findRecord(table, recordId))) return;
  // The server keeps a tombstone for a deleted id, so the record returns under a new one.
  const id = derivedId ?? (entry.error_code === 'record_deleted' ? context.services.createUuid() : recordId);
  await batch.addChange({ table, operation, id, fields });
  replacements.set(recordId, id);

  const upload = context.store.getState().uploads.get(recordId);
  if (!upload) return;
  batch.addWrite({ table: 'uploads', id: recordId, record: null });
  batch.addWrite(restartUpload(upload, { id, project_id: String(fields.project_id) }));
}

async function assertParentsExist(batch: ChangeBatch, { mutation }: FailedMutation, fields: Fields): Promise<void> {
  for (const { table, column, parentTable, onDelete } of TABLE_REFERENCES) {
    if (
      table === mutation.table &&
      onDelete === 'cascade' &&
      !(await batch.findRecord(parentTable, String(fields[column])))
    ) {
      throw new AppError('record_deleted', `${column} of ${table} record ${mutation.record_id} does not exist`);
    }
  }
}

function replaceIds(fields: Fields, replacements: IdReplacements): Fields {
  return Object.fromEntries(
    Object.entries(fields).map(([column, value]) => [
      column,
      (column.endsWith('_id') && replacements.get(String(value))) || value,
    ]),
  );
}

function restartUpload(upload: Upload, fields: Partial<Upload>): RecordWrite {
  const record: Upload = { ...upload, ...fields, upload_state: 'pending', error_code: null };
  return { table: 'uploads', id: record.id, record };
}
