import piexif from 'piexifjs';
import type { FileService } from '../services/files';
import type { CapturePosition, CaptureTime } from './capture-metadata';
import { formatExifDateTime, formatUtcOffset } from './exif-time';
import type { FileMetadata } from './read-metadata';

const { ExifIFD, GPSIFD, GPSHelper } = piexif;
const OFFSET_TIME_ORIGINAL_TAG = 0x9011;

// The library's tag table predates EXIF 2.31.
piexif.TAGS.Exif[OFFSET_TIME_ORIGINAL_TAG] = { name: 'OffsetTimeOriginal', type: 'Ascii' };

/** Replaces the EXIF data of the upright JPEG at `uri` with `time` and `position`. */
export async function embedMetadata(
  files: FileService,
  uri: string,
  { time, position }: Pick<FileMetadata, 'time' | 'position'>,
): Promise<void> {
  const exifData = piexif.dump({ Exif: buildTimeTags(time), GPS: buildPositionTags(position) });
  const binaryText = piexif.insert(exifData, atob(await files.readBase64(uri)));
  await files.writeBytes(
    uri,
    new Uint8Array(binaryText.length).map((_byte, index) => binaryText.charCodeAt(index)),
  );
}

function buildTimeTags(time: CaptureTime | null): Record<number, string> {
  if (!time) return {};
  return {
    [ExifIFD.DateTimeOriginal]: formatExifDateTime(time),
    [OFFSET_TIME_ORIGINAL_TAG]: formatUtcOffset(time.utc_offset_minutes),
  };
}

function buildPositionTags({ lat, lng, heading }: CapturePosition): Record<number, unknown> {
  if (lat === null || lng === null) return {};
  return {
    [GPSIFD.GPSLatitudeRef]: lat < 0 ? 'S' : 'N',
    [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(lat),
    [GPSIFD.GPSLongitudeRef]: lng < 0 ? 'W' : 'E',
    [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(lng),
    ...(heading !== null && { [GPSIFD.GPSImgDirection]: [Math.round(heading * 100), 100] }),
  };
}
