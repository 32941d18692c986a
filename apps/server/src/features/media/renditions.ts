import { AppError } from '@site-inspection/domain/errors';
import { MAX_PHOTO_PIXEL_COUNT } from '@site-inspection/domain/limits';
import { PHOTO_LONG_EDGES, type PixelSize, type Rendition } from '@site-inspection/domain/media';
import sharp from 'sharp';
import { assertFileSignature } from './file-validation';

const JPEG_QUALITY = 80;

export interface DecodedPhoto extends PixelSize {
  renditions: Record<Rendition, Buffer>;
}

/** Decodes the JPEG at `path`, which validates it. The size and the renditions are upright, without EXIF. */
export async function createRenditions(path: string): Promise<DecodedPhoto> {
  await assertFileSignature(path, 'photos');
  try {
    const { width, height } = (await sharp(path, { limitInputPixels: false }).metadata()).autoOrient;
    if (width * height > MAX_PHOTO_PIXEL_COUNT) {
      throw new AppError(
        'too_many_pixels',
        `${width} x ${height} exceeds MAX_PHOTO_PIXEL_COUNT ${MAX_PHOTO_PIXEL_COUNT}`,
      );
    }
    const preview = await resizeJpeg(path, PHOTO_LONG_EDGES.preview);
    const thumbnail = await resizeJpeg(preview, PHOTO_LONG_EDGES.thumbnail);
    return { width, height, renditions: { preview, thumbnail } };
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('file_truncated', 'JPEG data is incomplete or corrupt', { cause: error });
  }
}

function resizeJpeg(input: string | Buffer, longEdge: number): Promise<Buffer> {
  // Some phones write JPEGs that decode completely with a warning, so only an error or truncation fails.
  return sharp(input, { failOn: 'error' })
    .autoOrient()
    .keepIccProfile()
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
