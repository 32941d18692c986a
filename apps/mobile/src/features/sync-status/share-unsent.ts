import { MEDIA_TYPES } from '@site-inspection/domain/api/media';
import { AppError } from '@site-inspection/domain/errors';
import { sanitizeFileName } from '@site-inspection/domain/file-names';
import type { Services } from '../../services/services';
import { describeItem } from './item-text';
import type { UnsentItem } from './use-unsent-work';

/** Shares a new photo's or report's file, and anything else as a text file with the values that the user entered. */
export async function shareItem({ files, share }: Services, { client, item }: UnsentItem): Promise<void> {
  const name = sanitizeFileName(describeItem(item));
  const mediaUri = item.operation === 'create' ? await client.media.findOwnFileUri(item.id) : null;
  if (item.upload && mediaUri) {
    const extension = item.upload.table_name === 'photos' ? 'jpg' : 'pdf';
    return share.shareFiles([{ uri: mediaUri, fileName: `${name}.${extension}` }], MEDIA_TYPES[item.upload.table_name]);
  }
  const fields = item.entries.flatMap((entry) => Object.entries(entry.mutation.fields));
  const lines = fields
    .filter(([column, value]) => !column.endsWith('_id') && value !== null && value !== '')
    .map(
      ([column, value]) =>
        `${column.replaceAll('_', ' ')}: ${typeof value === 'string' ? value : JSON.stringify(value)}`,
    );
  const uri = `${files.cacheDirectory}not-sent.txt`;
  await files.writeBytes(uri, new TextEncoder().encode([describeItem(item), ...lines].join('\n')));
  return share.shareFiles([{ uri, fileName: `${name}.txt` }], 'text/plain');
}

/** Shares the files of `photos`, which are new photos, in one share sheet. */
export async function sharePhotos({ share }: Services, photos: readonly UnsentItem[]): Promise<void> {
  const uris = await Promise.all(photos.map(({ client, item }) => client.media.findOwnFileUri(item.id)));
  const sharedFiles = uris
    .filter((uri) => uri !== null)
    .map((uri, index) => ({ uri, fileName: `Photo ${index + 1}.jpg` }));
  if (sharedFiles.length === 0) throw new AppError('file_missing', `none of ${photos.length} photos has a file`);
  return share.shareFiles(sharedFiles, MEDIA_TYPES.photos);
}
