import { AppError } from '@site-inspection/domain/errors';
import { geoPointSchema } from '@site-inspection/domain/fields';
import type { PixelSize } from '@site-inspection/domain/media';
import { photoCreateSchema } from '@site-inspection/domain/records/photo';
import { createReader, type ExpandedTags } from 'exifreader/core';
import { heic, jpeg, png, webp } from 'exifreader/formats';
import { exif, gps } from 'exifreader/groups';
import { type CapturePosition, type CaptureTime, NO_POSITION } from './capture-metadata';
import { parseExifTime } from './exif-time';

/** EXIF orientations from 5 to 8 turn the image by 90 degrees. */
const FIRST_TRANSPOSED_ORIENTATION = 5;

// Unlike the default entry point, these subpaths import no Node.js built-in.
const reader = createReader({ formats: [jpeg, heic, png, webp], groups: [exif, gps] });

type Tags = Pick<ExpandedTags, 'exif' | 'gps' | 'file' | 'png' | 'riff'>;

export interface FileMetadata {
  time: CaptureTime | null;
  position: CapturePosition;
  /** The upright size. Null if only decoding the file can tell. */
  size: PixelSize | null;
  /** Whether the stored pixels need no rotation or flip. */
  isUpright: boolean;
}

/** Throws `file_type_unsupported` unless `bytes` are a JPEG, HEIC, PNG or WebP file. */
export async function readMetadata(bytes: Uint8Array): Promise<FileMetadata> {
  const tags = await reader.load(bytes).catch((error: unknown) => {
    throw new AppError('file_type_unsupported', 'bytes are not a JPEG, HEIC, PNG or WebP file', { cause: error });
  });
  const orientation = tags.exif?.Orientation?.value ?? 1;
  const storedSize = getStoredSize(tags);
  return {
    time:
      parseExifTime(tags.exif?.DateTimeOriginal?.description, tags.exif?.OffsetTimeOriginal?.description) ??
      parseExifTime(tags.exif?.DateTimeDigitized?.description, tags.exif?.OffsetTimeDigitized?.description),
    position: getPosition(tags),
    size: storedSize && getUprightSize(storedSize, orientation),
    isUpright: orientation <= 1,
  };
}

export function getUprightSize({ width, height }: PixelSize, orientation: number): PixelSize {
  return orientation >= FIRST_TRANSPOSED_ORIENTATION ? { width: height, height: width } : { width, height };
}

/** Ignores EXIF's own pixel dimensions, which editors leave unchanged when they crop. */
function getStoredSize(tags: Tags): PixelSize | null {
  const width = (tags.file?.['Image Width'] ?? tags.png?.['Image Width'] ?? tags.riff?.ImageWidth)?.value;
  const height = (tags.file?.['Image Height'] ?? tags.png?.['Image Height'] ?? tags.riff?.ImageHeight)?.value;
  return photoCreateSchema.pick({ width: true, height: true }).safeParse({ width, height }).data ?? null;
}

function getPosition(tags: Tags): CapturePosition {
  const [lat, lng] = geoPointSchema.safeParse([tags.gps?.Latitude, tags.gps?.Longitude]).data ?? [0, 0];
  // Cameras write 0, 0 when they have no fix.
  if (lat === 0 && lng === 0) return NO_POSITION;
  const { accuracy_m, heading } = photoCreateSchema.shape;
  return {
    lat,
    lng,
    accuracy_m: accuracy_m.safeParse(Number(tags.exif?.GPSHPositioningError?.description)).data ?? null,
    heading: heading.safeParse(Number(tags.exif?.GPSImgDirection?.description)).data ?? null,
  };
}
