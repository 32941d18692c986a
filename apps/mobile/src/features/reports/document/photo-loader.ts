import type { Photo } from '@site-inspection/domain/records/photo';
import type { FileService } from '../../../services/files';
import type { ImageService } from '../../../services/images';
import { choosePhotoTier, countBase64Bytes, COVER_TIER, IMAGE_BUDGET_BYTES } from './image-budget';
import { listBlockPhotos, type ReportBlock } from './report-blocks';

interface PhotoLoaderOptions {
  files: Pick<FileService, 'readBase64' | 'deleteFile'>;
  images: Pick<ImageService, 'resizeImage'>;
  chunks: readonly ReportBlock[][];
  coverPhoto: Photo | null;
}

/**
 * Returns a function that resizes a photo's file to a base64 JPEG. Each call chooses the size from the budget that
 * the earlier calls left, so detailed photos, which compress badly, make the later ones smaller.
 */
export function createPhotoLoader({
  files,
  images,
  chunks,
  coverPhoto,
}: PhotoLoaderOptions): (photo: Photo, uri: string) => Promise<string> {
  let budgetBytes = chunks.reduce((bytes, chunk) => bytes - countTileBytes(chunk), IMAGE_BUDGET_BYTES);
  let remainingCount = chunks.flatMap(listBlockPhotos).length;
  let actualBytes = 0;
  let expectedBytes = 0;

  return async (photo, uri) => {
    const sizeRatio = actualBytes > expectedBytes ? actualBytes / expectedBytes : 1;
    const { maxLongEdge, quality, averageByteCount } =
      photo === coverPhoto ? COVER_TIER : choosePhotoTier(budgetBytes / sizeRatio, remainingCount);
    const resizedFile = await images.resizeImage(uri, { maxLongEdge, quality });
    try {
      const base64 = await files.readBase64(resizedFile.uri);
      budgetBytes -= countBase64Bytes(base64);
      remainingCount -= 1;
      actualBytes += countBase64Bytes(base64);
      expectedBytes += averageByteCount;
      return base64;
    } finally {
      await files.deleteFile(resizedFile.uri);
    }
  };
}

/** A PDF stores a repeated image once. */
function countTileBytes(chunk: readonly ReportBlock[]): number {
  const tiles = new Set(chunk.flatMap((block) => block.map?.tiles ?? []).map((tile) => tile.base64));
  return [...tiles].reduce((sum, base64) => sum + countBase64Bytes(base64), 0);
}
