import { deriveRecordId, deriveRetryId } from '@site-inspection/domain/derived-ids';
import { AppError } from '@site-inspection/domain/errors';
import type { Fields } from '@site-inspection/domain/field-merge';
import { diffWriteFields } from '@site-inspection/domain/record-writes';
import { TABLE_REFERENCES } from '@site-inspection/domain/tables';
import type { FailedMutation } from '../database/tables';
import { buildUploadRestart } from './upload-steps';
import type { SyncContext } from './workspace-state';
import type { ChangeBatch, MutationOverrides } from './write-changes';

/**
 * Adds the next attempt of `entry` to `batch`, and any new record id to `replacements`. Throws an AppError,
 * and adds nothing, if its record or parent does not exist.
 */
export async function replayEntry(
  context: SyncContext,
  batch: ChangeBatch,
  entry: FailedMutation,
  replacements: Map<string, string>,
): Promise<void> {
  const { table, operation, record_id: recordId, from_status } = entry.mutation;
  const fields = replaceIds(entry.mutation.fields, replacements);
  if (operation === 'create') {
    replacements.set(recordId, await replayCreate(context, batch, entry, fields));
    return;
  }
  const replacementId = replacements.get(recordId);
  // A project that receives a deleted project's content must not receive its edits or its deletion.
  const id =
    replacementId && (table !== 'projects' || replacementId === deriveRetryId(recordId)) ? replacementId : recordId;
  const record = await batch.findRecord(table, id);
  // Every phone that had the issue holds these transitions, and a teammate may have restored them already.
  if (entry.error_code === 'stale_epoch' && record && from_status && record.status !== from_status) return;
  await batch.addChange({ table, operation, id, fields, from_status }, getOverrides(entry));
}

/** Returns the id of the record. */
async function replayCreate(
  { store }: SyncContext,
  batch: ChangeBatch,
  entry: FailedMutation,
  fields: Fields,
): Promise<string> {
  const { table, record_id: recordId } = entry.mutation;
  await assertParentsExist(batch, entry, fields);
  const derivedId = deriveRecordId(table, fields);
  const record = (await batch.findRecord(table, recordId)) ?? (await batch.findRecord(table, deriveRetryId(recordId)));
  // The server keeps a tombstone for a deleted id, so the record returns under a new one.
  const unusedId = entry.error_code === 'record_deleted' ? deriveRetryId(recordId) : recordId;
  const id = derivedId ?? (record ? String(record.id) : unusedId);

  if (derivedId !== null || !record) {
    await batch.addChange({ table, operation: 'create', id, fields }, getOverrides(entry));
  } else if (entry.error_code === 'stale_epoch') {
    const changedFields = diffWriteFields(table, record, { ...fields, status: undefined });
    if (Object.keys(changedFields).length > 0)
      await batch.addChange({ table, operation: 'update', id, fields: changedFields }, getOverrides(entry));
  }

  const upload = store.getState().uploads.get(recordId);
  if (upload) {
    batch.addWrite({ table: 'uploads', id: recordId, record: null });
    batch.addWrite(buildUploadRestart({ ...upload, id, project_id: String(fields.project_id) }));
  }
  return id;
}

/** Work that a restore lost keeps its edit time, so that it does not overwrite a later edit. */
function getOverrides({ id, error_code: errorCode, mutation }: FailedMutation): MutationOverrides {
  const mutation_id = deriveRetryId(id);
  return errorCode === 'stale_epoch'
    ? { mutation_id, edited_at: mutation.edited_at, base_version: 0 }
    : { mutation_id };
}

async function assertParentsExist(batch: ChangeBatch, { mutation }: FailedMutation, fields: Fields): Promise<void> {
  for (const { table, column, parentTable, onDelete } of TABLE_REFERENCES) {
    if (table !== mutation.table || onDelete !== 'cascade') continue;
    if (!(await batch.findRecord(parentTable, String(fields[column]))))
      throw new AppError('record_deleted', `${column} of ${table} record ${mutation.record_id} does not exist`);
  }
}

function replaceIds(fields: Fields, replacements: ReadonlyMap<string, string>): Fields {
  return Object.fromEntries(
    Object.entries(fields).map(([column, value]) => [
      column,
      (column.endsWith('_id') && replacements.get(String(value))) || value,
    ]),
  );
}
