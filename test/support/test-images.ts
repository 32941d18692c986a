import { createHash } from 'node:crypto';
import sharp from 'sharp';

interface JpegOptions {
  width?: number;
  height?: number;
  color?: string;
  /** The EXIF orientation, from 1 to 8. */
  orientation?: number;
}

export function createJpeg({
  width = 800,
  height = 600,
  color = '#7a8794',
  orientation = 1,
}: JpegOptions = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}
