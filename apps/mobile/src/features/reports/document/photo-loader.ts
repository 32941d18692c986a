import type { Photo } from '@site-inspection/domain/records/photo';
import type { FileService } from '../../../services/files';
import type { ImageService } from '../../../services/images';
import { choosePhotoTier, countBase64Bytes, COVER_RESIZE_OPTIONS, IMAGE_BUDGET_BYTES } from './image-budget';
import { listBlockPhotos, type ReportBlock } from './report-blocks';

interface PhotoLoaderOptions {
  files: FileService;
  images: ImageService;
  chunks: readonly ReportBlock[][];
  coverPhoto: Photo | null;
}

/**
 * Returns a function that resizes a photo's file to a base64 JPEG. Each call chooses the size from the budget that
 * the earlier calls left, so detailed photos, which compress badly, cannot exceed IMAGE_BUDGET_BYTES.
 */
export function createPhotoLoader({
  files,
  images,
  chunks,
  coverPhoto,
}: PhotoLoaderOptions): (photo: Photo, uri: string) => Promise<string> {
  let budgetBytes = chunks.reduce((bytes, chunk) => bytes - countTileBytes(chunk), IMAGE_BUDGET_BYTES);
  let remainingCount = chunks.flatMap(listBlockPhotos).length;

  return async (photo, uri) => {
    const { maxLongEdge, quality } =
      photo === coverPhoto ? COVER_RESIZE_OPTIONS : choosePhotoTier(budgetBytes, remainingCount);
    const resizedFile = await images.resizeImage(uri, { maxLongEdge, quality });
    try {
      const base64 = await files.readBase64(resizedFile.uri);
      budgetBytes -= countBase64Bytes(base64);
      remainingCount -= 1;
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
