import type { PixelSize } from '@site-inspection/domain/media';

export interface ImageFile extends PixelSize {
  uri: string;
}

export interface ResizeOptions {
  /** A smaller image keeps its size. */
  maxLongEdge: number;
  /** From 0 to 1. */
  quality: number;
}

/** Both methods write a new upright file in the cache directory and leave `sourceUri` unchanged. */
export interface ImageService {
  /** Converts a JPEG, HEIC, PNG or WebP file to a JPEG that keeps its EXIF data. */
  compressPhoto: (sourceUri: string, options: ResizeOptions) => Promise<ImageFile>;
  /** Writes a copy without EXIF data: a JPEG unless `format` is `png`. */
  resizeImage: (sourceUri: string, options: ResizeOptions & { format?: 'png' }) => Promise<ImageFile>;
}
