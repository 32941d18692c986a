import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import type { FileService } from '@site-inspection/mobile/src/services/files';
import type { ImageFile, ImageService, ResizeOptions } from '@site-inspection/mobile/src/services/images';
import sharp, { type Sharp } from 'sharp';

interface ConversionOptions extends ResizeOptions {
  keepsExif: boolean;
  format?: 'png';
}

function convertImage(input: string | Buffer, { maxLongEdge, quality, keepsExif, format }: ConversionOptions): Sharp {
  const image = sharp(input, { failOn: 'error' })
    .autoOrient()
    .resize(maxLongEdge, maxLongEdge, { fit: 'inside', withoutEnlargement: true });
  if (keepsExif) image.keepExif();
  return format === 'png'
    ? image.png()
    : image.flatten({ background: 'white' }).jpeg({ quality: Math.round(quality * 100) });
}

export function createNodeImageService(files: FileService): ImageService {
  async function writeImage(sourceUri: string, options: ConversionOptions): Promise<ImageFile> {
    const uri = `${files.cacheDirectory}${randomUUID()}.${options.format ?? 'jpg'}`;
    const { width, height } = await convertImage(fileURLToPath(sourceUri), options).toFile(fileURLToPath(uri));
    return { uri, width, height };
  }
  return {
    compressPhoto: (sourceUri, options) => writeImage(sourceUri, { ...options, keepsExif: true }),
    resizeImage: (sourceUri, options) => writeImage(sourceUri, { ...options, keepsExif: false }),
  };
}
