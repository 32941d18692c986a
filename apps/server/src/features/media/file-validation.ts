import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MEDIA_TYPES, type MediaTable } from '@site-inspection/domain/api/media';
import { AppError } from '@site-inspection/domain/errors';

const FILE_SIGNATURES: Record<MediaTable, Buffer> = {
  photos: Buffer.from([0xff, 0xd8, 0xff]),
  reports: Buffer.from('%PDF-'),
};

/** Readers look for the end-of-file marker in this many final bytes. */
const PDF_TRAILER_BYTES = 1024;

export async function assertFileSignature(path: string, table: MediaTable): Promise<void> {
  const signature = FILE_SIGNATURES[table];
  const firstBytes = await buffer(createReadStream(path, { end: signature.length - 1 }));
  if (!firstBytes.equals(signature)) throw new AppError('file_type_unsupported', `file is not ${MEDIA_TYPES[table]}`);
}

export async function assertCompletePdf(path: string, byteCount: number): Promise<void> {
  await assertFileSignature(path, 'reports');
  const lastBytes = await buffer(createReadStream(path, { start: Math.max(0, byteCount - PDF_TRAILER_BYTES) }));
  if (!lastBytes.includes('%%EOF')) throw new AppError('file_truncated', 'PDF has no %%EOF marker');
}
