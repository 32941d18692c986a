import { OVERLAY_COLORS } from '@site-inspection/design/tokens';
import { getUtcOffsetMinutes } from '@site-inspection/domain/dates';
import type { Shape } from '@site-inspection/domain/records/markup';
import sharp from 'sharp';
import { type CaptionedImage, FULL_REGION, type ImageRegion } from './demo-images';
import type { Edit } from './demo-writer';
import { convertOffset, type PhaseScope } from './phase-scope';
import type { PhotoDefinition, SiteOffset } from './project-definition';

/** Creates and uploads a photo, and returns its id. A null `offset` gives a photo with no GPS. */
export async function writePhoto(
  scope: PhaseScope,
  edit: Edit,
  image: CaptionedImage,
  offset: SiteOffset | null,
): Promise<string> {
  const source = await sharp(image.path).metadata();
  const [left, top, right, bottom] = image.cropRegion ?? FULL_REGION;
  const size = { width: Math.floor((right - left) * source.width), height: Math.floor((bottom - top) * source.height) };
  const jpeg = await sharp(image.path)
    .extract({ left: Math.floor(left * source.width), top: Math.floor(top * source.height), ...size })
    .jpeg({ quality: 85 })
    .toBuffer();
  const photoId = await scope.writer.createRecord(edit, 'photos', {
    ...scope.parentIds,
    ...size,
    ...(offset && { ...convertOffset(scope, offset), accuracy_m: 4, heading: 285 }),
    caption: image.caption,
    location_label: image.locationLabel,
    taken_at: edit.time,
    utc_offset_minutes: getUtcOffsetMinutes(edit.time),
  });
  await scope.writer.uploadPhoto(edit.role, photoId, jpeg);
  return photoId;
}

/** Outlines the region, and points at it from a label in the top corner that has more space. */
export function buildMarkupShapes(
  { outline, text }: NonNullable<PhotoDefinition['markup']>,
  [left, top, right, bottom]: ImageRegion,
): Shape[] {
  const style = { color: OVERLAY_COLORS.measurement, stroke: 8 };
  const isLabelLeft = left > 1 - right;
  const labelX = isLabelLeft ? Math.max(0.12, left - 0.2) : Math.min(0.88, right + 0.2);
  const tipX = isLabelLeft ? left - 0.015 : right + 0.015;
  return [
    {
      ...style,
      id: 'outline',
      type: outline,
      points: [
        [left, top],
        [right, bottom],
      ],
    },
    {
      ...style,
      id: 'arrow',
      type: 'arrow',
      points: [
        [labelX, top - 0.08],
        [tipX, top + (bottom - top) / 4],
      ],
    },
    { ...style, id: 'label', type: 'text', points: [[labelX, top - 0.08]], text },
  ];
}
