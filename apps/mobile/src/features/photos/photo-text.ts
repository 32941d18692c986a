import { getCompassPoint } from '@site-inspection/domain/bearing';
import { formatCaptureTime } from '@site-inspection/domain/dates';
import type { Coordinates } from '@site-inspection/domain/fields';
import { formatCoordinates } from '@site-inspection/domain/format-text';
import type { CapturePosition, CaptureTime } from '../../exif/capture-metadata';
import { formatUtcOffset } from '../../exif/exif-time';

export function getPhotoPosition({ lat, lng }: CapturePosition): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** "±4 m", with a no-break space. */
export function formatAccuracy(accuracyM: number): string {
  return `±${Math.max(1, Math.round(accuracyM))}\u00A0m`;
}

/** "42° NE" */
export function formatHeading(heading: number): string {
  return `${Math.round(heading) % 360}° ${getCompassPoint(heading)}`;
}

/** "33.75600, −118.21300 ±4 m", or "No GPS". */
export function formatPosition(photo: CapturePosition): string {
  const position = getPhotoPosition(photo);
  if (!position) return 'No GPS';
  const coordinates = formatCoordinates(position);
  return photo.accuracy_m === null ? coordinates : `${coordinates} ${formatAccuracy(photo.accuracy_m)}`;
}

/** "9 Jan 2027, 09:14 UTC-08:00" */
export function formatZonedTime(photo: CaptureTime): string {
  return `${formatCaptureTime(photo)} UTC${formatUtcOffset(photo.utc_offset_minutes)}`;
}
