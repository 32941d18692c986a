import type { PixelSize } from '@site-inspection/domain/media';
import { embedMetadata } from '@site-inspection/mobile/src/exif/embed-metadata';
import { readMetadata } from '@site-inspection/mobile/src/exif/read-metadata';
import type { ImageFile, ImageService } from '@site-inspection/mobile/src/services/images';
import { previewFileService, readBlob, writeCacheFile } from './files';

interface OutputOptions extends PixelSize {
  quality: number;
  format?: 'png';
  zoomFactor?: number;
}

/** Writes the center of `source`, scaled to cover the output, to the cache directory. Closes `source`. */
export async function writeImage(
  source: ImageBitmap,
  { width, height, quality, format, zoomFactor = 1 }: OutputOptions,
): Promise<ImageFile> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  const scale = Math.max(width / source.width, height / source.height) * zoomFactor;
  context.imageSmoothingQuality = 'high';
  context.setTransform(scale, 0, 0, scale, width / 2, height / 2);
  context.drawImage(source, -source.width / 2, -source.height / 2);
  source.close();
  const blob = await canvas.convertToBlob({ type: `image/${format ?? 'jpeg'}`, quality });
  return { uri: await writeCacheFile(blob, format ?? 'jpg'), width, height };
}

const resizeImage: ImageService['resizeImage'] = async (sourceUri, { maxLongEdge, ...options }) => {
  const source = await createImageBitmap(await readBlob(sourceUri));
  const scale = Math.min(1, maxLongEdge / Math.max(source.width, source.height));
  return writeImage(source, {
    ...options,
    width: Math.round(source.width * scale),
    height: Math.round(source.height * scale),
  });
};

export const previewImageService: ImageService = {
  resizeImage,
  async compressPhoto(sourceUri, options) {
    const image = await resizeImage(sourceUri, options);
    await embedMetadata(
      previewFileService,
      image.uri,
      await readMetadata(await previewFileService.readBytes(sourceUri)),
    );
    return image;
  },
};
