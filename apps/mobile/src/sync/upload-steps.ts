import { AppError, type ErrorCode } from '@site-inspection/domain/errors';
import { MAX_PHOTO_BYTES } from '@site-inspection/domain/limits';
import { PHOTO_LONG_EDGES } from '@site-inspection/domain/media';
import type { RecordWrite } from '../database/local-database';
import type { Upload } from '../database/tables';
import { getFileUri, getOriginalPath } from './media-paths';
import type { SyncContext } from './workspace-state';

/** On iOS, the compressor replaces a value that a 32-bit float cannot hold exactly with 0.8. */
const ORIGINAL_QUALITY = 0.875;
const MAX_DECODE_ATTEMPT_COUNT = 3;

/** Retrying cannot fix these, so the upload waits in "Not sent" for the user. */
const PERMANENT_ERROR_CODES: readonly (ErrorCode | null)[] = [
  'file_empty',
  'file_truncated',
  'file_type_unsupported',
  'file_too_large',
  'too_many_pixels',
  'file_missing',
  'media_conflict',
  'permission_denied',
  'record_deleted',
];

export function hasFailedPermanently(upload: Pick<Upload, 'upload_state' | 'error_code'>): boolean {
  return upload.upload_state === 'failed' && PERMANENT_ERROR_CODES.includes(upload.error_code);
}

/** Returns false if the upload no longer exists, because the user deleted its record meanwhile. */
export function updateUpload(context: SyncContext, id: string, fields: Partial<Upload>): Promise<boolean> {
  return context.runExclusive(async () => {
    const upload = context.store.getState().uploads.get(id);
    if (upload) await context.database.writeRecords([{ table: 'uploads', id, record: { ...upload, ...fields } }]);
    return upload !== undefined;
  });
}

export function buildUploadRestart(upload: Upload): RecordWrite {
  return { table: 'uploads', id: upload.id, record: { ...upload, upload_state: 'pending', error_code: null } };
}

/** Turns the captured file into the original, which is never rewritten, and hashes it. Safe to repeat. */
export async function prepareOriginal(context: SyncContext, upload: Upload, attemptCount: number): Promise<void> {
  const { files } = context.services;
  // A PDF needs no conversion, so it is saved as the original.
  const originalPath =
    upload.table_name === 'photos' ? getOriginalPath(context, 'photos', upload.id) : upload.local_path;
  const captureUri = getFileUri(context, upload.local_path);
  const originalUri = getFileUri(context, originalPath);

  if ((await files.getByteCount(originalUri)) === null) {
    await assertFileExists(context, captureUri);
    await files.moveFile(await compressCapture(context, captureUri, attemptCount), originalUri);
  }
  const sha256 = await files.computeSha256(originalUri);
  const isUpdated = await updateUpload(context, upload.id, {
    local_path: originalPath,
    sha256,
    upload_state: 'pending',
    error_code: null,
  });
  if (captureUri !== originalUri) await files.deleteFile(isUpdated ? captureUri : originalUri);
}

/** A decoder's error does not tell a damaged file from a lack of memory, so only repeated failure is permanent. */
async function compressCapture({ services }: SyncContext, captureUri: string, attemptCount: number): Promise<string> {
  try {
    const options = { maxLongEdge: PHOTO_LONG_EDGES.original, quality: ORIGINAL_QUALITY };
    return (await services.images.compressPhoto(captureUri, options)).uri;
  } catch (error) {
    if (attemptCount < MAX_DECODE_ATTEMPT_COUNT || (await services.files.getFreeByteCount()) < MAX_PHOTO_BYTES)
      throw error;
    throw new AppError('file_truncated', `compressPhoto failed ${attemptCount} times`, { cause: error });
  }
}

export async function sendOriginal(
  context: SyncContext,
  upload: Upload,
  sha256: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const record = await context.database.findRecord(upload.table_name, upload.id);
  if (!record) throw new AppError('record_deleted', `${upload.table_name} has no record ${upload.id}`);
  // The record already has the hash if the response to an earlier attempt was lost.
  if (record.sha256 !== sha256) {
    const fileUri = getFileUri(context, upload.local_path);
    await assertFileExists(context, fileUri);
    await updateUpload(context, upload.id, { upload_state: 'uploading' });
    await context.api.uploadFile({ table: upload.table_name, record_id: upload.id, sha256 }, fileUri, {
      signal: context.signal,
      onProgress,
    });
  }
  await updateUpload(context, upload.id, { upload_state: 'done', error_code: null });
}

async function assertFileExists({ services }: SyncContext, uri: string): Promise<void> {
  if ((await services.files.getByteCount(uri)) === null)
    throw new AppError('file_missing', 'local_path does not exist');
}
