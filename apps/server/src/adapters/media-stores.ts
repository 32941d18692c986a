import type { Config } from '../config';
import type { MediaStore } from '../ports/media-store';
import { createDiskMediaStore } from './disk-media-store';
import { createS3Client, createS3MediaStore } from './s3-media-store';

export function createMediaStore({ media }: Config): MediaStore {
  if (media.kind === 's3') return createS3MediaStore(createS3Client(media), media.S3_BUCKET);
  return createDiskMediaStore(media.MEDIA_DIRECTORY);
}
