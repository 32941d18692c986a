import { mediaTableSchema } from '@site-inspection/domain/api/media';
import { mutationSchema } from '@site-inspection/domain/api/sync';
import { AppError } from '@site-inspection/domain/errors';
import { z } from 'zod';
import { decodeJsonBody } from '../api/http-errors';
import type { Upload } from '../database/tables';
import { getCaptureDirectoryPath, getFileUri, getIntentDirectoryUri, getSavedFilePath } from './media-paths';
import { deleteObsoleteFiles } from './obsolete-files';
import type { RecordChange } from './record-change';
import { classifyFailure, type SyncContext } from './workspace-state';
import { writeChanges } from './write-changes';

/** A new photo or report with its file, and changes that must be saved in the same batch. */
export type NewMedia = Extract<RecordChange, { table: 'photos' | 'reports'; operation: 'create' }> & {
  /** A file in the cache directory. It is moved. */
  sourceUri: string;
  relatedChanges?: RecordChange[];
};

const storedChangeSchema = mutationSchema
  .pick({ table: true, operation: true, fields: true })
  .extend({ id: z.string() });

const intentSchema = storedChangeSchema.extend({
  table: mediaTableSchema,
  sourceUri: z.string(),
  relatedChanges: z.array(storedChangeSchema).default([]),
});

type Intent = z.infer<typeof intentSchema>;

/**
 * Moves the file out of the cache directory, then writes the record, its outbox entry and its upload.
 * A file move and a batch cannot be one transaction, so an intent file lets the next start finish the save.
 */
export async function saveMedia(context: SyncContext, media: NewMedia): Promise<void> {
  const intent = intentSchema.parse(media);
  await context.services.files.writeBytes(
    getIntentUri(context, intent.id),
    new TextEncoder().encode(JSON.stringify(intent)),
  );
  await completeIntent(context, intent);
}

/** Finishes each save that the end of the process interrupted. */
export async function recoverInterruptedSaves(context: SyncContext): Promise<void> {
  const { files } = context.services;
  const directoryUri = getIntentDirectoryUri(context);
  for (const fileName of await files.listFiles(directoryUri)) {
    try {
      const text = new TextDecoder().decode(await files.readBytes(directoryUri + fileName));
      const intent = intentSchema.safeParse(decodeJsonBody(text)).data;
      if (intent && (await isRecoverable(context, intent))) await recoverIntent(context, intent);
      else await files.deleteFile(directoryUri + fileName);
    } catch (error) {
      // The intent stays for the next start, and the workspace still opens.
      classifyFailure(context, error);
    }
  }
  await deleteConvertedCaptures(context).catch(context.services.monitoring.reportError);
}

/** A related change can have become invalid, for example if its issue was deleted. The file is still saved. */
async function recoverIntent(context: SyncContext, intent: Intent): Promise<void> {
  try {
    await completeIntent(context, intent);
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    await completeIntent(context, { ...intent, relatedChanges: [] });
  }
}

/** Deletes each captured file whose upload already has its original. */
async function deleteConvertedCaptures(context: SyncContext): Promise<void> {
  const { files } = context.services;
  const directoryUri = getFileUri(context, getCaptureDirectoryPath(context));
  for (const fileName of await files.listFiles(directoryUri)) {
    const upload = context.store.getState().uploads.get(fileName.replace(/\.\w+$/, ''));
    if (upload?.sha256) await files.deleteFile(directoryUri + fileName);
  }
}

async function isRecoverable(context: SyncContext, intent: Intent): Promise<boolean> {
  if (context.store.getState().uploads.has(intent.id)) return false;
  const captureUri = getFileUri(context, getSavedFilePath(context, intent));
  const byteCounts = await Promise.all([captureUri, intent.sourceUri].map(context.services.files.getByteCount));
  return byteCounts.some((byteCount) => byteCount !== null);
}

async function completeIntent(context: SyncContext, { sourceUri, relatedChanges, ...change }: Intent): Promise<void> {
  const { files, clock } = context.services;
  const upload: Upload = {
    id: change.id,
    table_name: change.table,
    project_id: String(change.fields.project_id),
    local_path: getSavedFilePath(context, { ...change, sourceUri }),
    sha256: null,
    upload_state: 'pending',
    error_code: null,
    created_at: clock.getTime(),
  };
  const captureUri = getFileUri(context, upload.local_path);
  if ((await files.getByteCount(captureUri)) === null) await files.moveFile(sourceUri, captureUri);
  await writeChanges(context, [change, ...relatedChanges], [{ table: 'uploads', id: upload.id, record: upload }]);
  await deleteObsoleteFiles(context, [getIntentUri(context, change.id)]);
}

function getIntentUri(context: SyncContext, id: string): string {
  return `${getIntentDirectoryUri(context)}${id}.json`;
}
