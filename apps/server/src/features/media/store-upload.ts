import type { MediaTable, UploadQuery } from '@site-inspection/domain/api/media';
import { AppError } from '@site-inspection/domain/errors';
import { type PixelSize, RENDITIONS } from '@site-inspection/domain/media';
import { getWritePermission } from '@site-inspection/domain/tables';
import type { ServerContext } from '../../context';
import type { Rows } from '../../database/rows';
import type { Member } from '../../http/authentication';
import { runMemberTransaction } from '../sync/workspace-transaction';
import { assertCompletePdf } from './file-validation';
import { getMediaKey, getRecordPrefix } from './media-keys';
import type { ReceivedFile } from './receive-upload';
import { createRenditions } from './renditions';

type MediaRow = Rows[MediaTable];

export function getMediaUrl(table: MediaTable, recordId: string): string {
  return `/media/${table}/${recordId}`;
}

/** Only the record's author supplies its file, and the file never changes afterwards. */
export function assertUploadAllowed(row: MediaRow, member: Member, { sha256 }: Pick<UploadQuery, 'sha256'>): void {
  if (row.sha256 !== null && row.sha256 !== sha256) {
    throw new AppError('media_conflict', `record ${row.id} already has a file with sha256 ${row.sha256}`);
  }
  const authorId = 'author_id' in row ? row.author_id : row.created_by;
  if (row.sha256 === null && authorId !== member.userId) {
    throw new AppError('permission_denied', `only the author of record ${row.id} may upload its file`);
  }
}

/** Validates and stores `file`, and only then publishes it in the record's row. */
export async function storeUpload(
  context: ServerContext,
  member: Member,
  table: MediaTable,
  row: MediaRow,
  file: ReceivedFile,
): Promise<void> {
  const mediaUrl = getMediaUrl(table, row.id);
  const fileColumns =
    table === 'photos'
      ? { ...(await storeRenditions(context, row, file)), media_url: mediaUrl, received_at: context.clock.getTime() }
      : { file_url: mediaUrl };
  if (table === 'reports') await assertCompletePdf(file.path, file.byteCount);
  await context.mediaStore.putFile(getMediaKey(table, row, file.sha256, 'original'), file.path);

  const isPublished = await runMemberTransaction(
    context,
    member,
    getWritePermission(table, 'create'),
    async (transaction) => {
      const currentRow = await transaction.findRow(table, row.id);
      if (!currentRow) {
        transaction.deletedMediaPrefixes.push(getRecordPrefix(table, row));
        return false;
      }
      assertUploadAllowed(currentRow, member, file);
      if (currentRow.sha256 === null) {
        transaction.saveRow(table, { ...currentRow, ...fileColumns, sha256: file.sha256, byte_count: file.byteCount });
      }
      return true;
    },
  );
  if (!isPublished) throw new AppError('not_found', `${table} row ${row.id} was deleted during the upload`);
}

async function storeRenditions({ mediaStore }: ServerContext, row: MediaRow, file: ReceivedFile): Promise<PixelSize> {
  const { width, height, renditions } = await createRenditions(file.path);
  await Promise.all(
    RENDITIONS.map((size) => mediaStore.putBytes(getMediaKey('photos', row, file.sha256, size), renditions[size])),
  );
  return { width, height };
}
