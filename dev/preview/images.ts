import type { ImageService } from '@site-inspection/mobile/src/services/images';
import { readBlob, writeCacheFile } from './files';

const resizeImage: ImageService['resizeImage'] = async (sourceUri, { maxLongEdge, quality, format }) => {
  const source = await createImageBitmap(await readBlob(sourceUri));
  const scale = Math.min(1, maxLongEdge / Math.max(source.width, source.height));
  const canvas = new OffscreenCanvas(Math.round(source.width * scale), Math.round(source.height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  source.close();
  const blob = await canvas.convertToBlob({ type: `image/${format ?? 'jpeg'}`, quality });
  return { uri: await writeCacheFile(blob, format ?? 'jpg'), width: canvas.width, height: canvas.height };
};

/** A canvas drops EXIF data, so unlike on a phone, a photo's time and position are only in its record. */
export const previewImageService: ImageService = { compressPhoto: resizeImage, resizeImage };
