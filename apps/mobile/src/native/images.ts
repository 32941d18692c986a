import { MAX_PHOTO_BYTES } from '@site-inspection/domain/limits';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { getImageMetaData, Image as Compressor } from 'react-native-compressor';
import { embedMetadata } from '../exif/embed-metadata';
import { type FileMetadata, readMetadata } from '../exif/read-metadata';
import type { FileService } from '../services/files';
import type { ImageFile, ImageService, ResizeOptions } from '../services/images';

export function createNativeImageService(files: FileService): ImageService {
  return {
    resizeImage,
    async compressPhoto(sourceUri, options) {
      const sourceBytes = await files.readBytes(sourceUri);
      const sourceMetadata = await readMetadata(sourceBytes);
      // On iOS, the compressor cannot rotate a 10-bit HEIC file, and stretches it to the upright size instead.
      const canUseCompressor = sourceMetadata.isUpright || isJpeg(sourceBytes);
      const uri = canUseCompressor ? await runCompressor(files, sourceUri, options) : null;
      if (uri) {
        const metadata = await readMetadata(await files.readBytes(uri));
        if (metadata.size && isMetadataIntact(metadata, sourceMetadata)) return { uri, ...metadata.size };
        await files.deleteFile(uri);
      }
      const image = await resizeImage(sourceUri, options);
      await embedMetadata(files, image.uri, sourceMetadata);
      return image;
    },
  };
}

/** Returns the URI of a new JPEG, or null if the compressor cannot convert this file. */
async function runCompressor(files: FileService, sourceUri: string, options: ResizeOptions): Promise<string | null> {
  const { ImageWidth: width, ImageHeight: height } = await getImageMetaData(sourceUri);
  // On iOS, an unreadable image or a failed write raises an NSException, which ends the process.
  if (!width || !height || (await files.getFreeByteCount()) < MAX_PHOTO_BYTES) return null;
  // Manual mode enlarges an image that is smaller than the limit.
  const longEdge = Math.min(options.maxLongEdge, Math.max(width, height));
  const uri = await Compressor.compress(sourceUri, {
    compressionMethod: 'manual',
    maxWidth: longEdge,
    maxHeight: longEdge,
    quality: options.quality,
    output: 'jpg',
  });
  // Android returns '' after a failed write, and the source, in another URI form, if the output is larger.
  if (uri === '' || getFileName(uri) === getFileName(sourceUri)) return null;
  return uri.replace(/^file:\/+/, 'file:///');
}

function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8;
}

function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

/** The compressor rotates the pixels upright, then copies the source's tags and ignores a failure to do so. */
function isMetadataIntact(output: FileMetadata, source: FileMetadata): boolean {
  const hasLostTime = source.time !== null && output.time === null;
  const hasLostPosition = source.position.lat !== null && output.position.lat === null;
  return output.isUpright && !hasLostTime && !hasLostPosition;
}

async function resizeImage(
  sourceUri: string,
  { maxLongEdge, quality, format }: ResizeOptions & { format?: 'png' },
): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  let source: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    source = await context.renderAsync();
    if (Math.max(source.width, source.height) > maxLongEdge) {
      const size = source.width > source.height ? { width: maxLongEdge } : { height: maxLongEdge };
      resized = await context.resize(size).renderAsync();
    }
    return await (resized ?? source).saveAsync({
      compress: quality,
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
    });
  } finally {
    // Garbage collection would free these bitmaps too late for a report of 300 photos.
    for (const object of [resized, source, context]) object?.release();
  }
}
