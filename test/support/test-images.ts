import { createHash, randomBytes } from 'node:crypto';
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

/** Random pixels do not compress: the default size gives about 3 MB, also after the phone has compressed it. */
export function createNoiseJpeg(size = { width: 2400, height: 1900 }): Promise<Buffer> {
  const raw = { ...size, channels: 3 } as const;
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .jpeg({ quality: 85 })
    .toBuffer();
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}
