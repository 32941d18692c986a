import { pipeline } from 'node:stream/promises';
import { MEDIA_TYPES, type MediaTable } from '@site-inspection/domain/api/media';
import { AppError } from '@site-inspection/domain/errors';
import type { PhotoSize } from '@site-inspection/domain/media';
import type { Response } from 'express';
import type { ServerContext } from '../../context';
import { getMediaKey, type MediaOwner } from './media-keys';

interface MediaFile {
  table: MediaTable;
  row: MediaOwner & { sha256: string | null };
  size: PhotoSize;
}

/** Sends a file that the caller has authorized. A cache must revalidate it, so revocation covers files. */
export async function sendMedia(
  { mediaStore }: ServerContext,
  response: Response,
  { table, row, size }: MediaFile,
): Promise<void> {
  if (row.sha256 === null) throw new AppError('not_found', `${table} row ${row.id} has no file yet`);
  response.set({ 'Cache-Control': 'private, no-cache', ETag: `"${row.sha256}.${size}"` });
  if (response.req.fresh) {
    response.status(304).end();
    return;
  }
  const object = await mediaStore.getObject(getMediaKey(table, row, row.sha256, size));
  if (!object) throw new AppError('not_found', `${table} row ${row.id} has no ${size} file`);
  response.type(MEDIA_TYPES[table]).set('Content-Length', String(object.byteCount));
  await pipeline(object.stream, response);
}
