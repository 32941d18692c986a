import type { Coordinates, GeoPoint } from '@site-inspection/domain/fields';
import { computeDistanceM, listSegments, wrapLongitude } from '@site-inspection/domain/geodesy';
import { computeDistancePx, type MapViewport } from '@site-inspection/domain/map-viewport';
import type { PixelSize } from '@site-inspection/domain/media';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import { computeMetresPerPixel } from '@site-inspection/domain/tile-math';
import type { MapShape } from '../../services/map';

/** A shorter line would be hidden by its own label. */
const MIN_LABELLED_LENGTH_PX = 84;

export function convertToCoordinates([lat, lng]: GeoPoint): Coordinates {
  return { lat, lng };
}

export function buildMeasurementShape({
  id,
  kind,
  points,
}: Pick<Measurement, 'id' | 'kind'> & { points: readonly GeoPoint[] }): MapShape {
  return { id, points, isClosed: kind === 'area' && points.length > 2 };
}

/** The mean of `points`, also across the antimeridian. */
function computeMeanPosition(points: readonly GeoPoint[]): Coordinates {
  const originLng = points[0]?.[1] ?? 0;
  const latSum = points.reduce((sum, [lat]) => sum + lat, 0);
  const lngOffsetSum = points.reduce((sum, [, lng]) => sum + wrapLongitude(lng - originLng), 0);
  return { lat: latSum / points.length, lng: wrapLongitude(originLng + lngOffsetSum / points.length) };
}

/** The middle of an area, or of a line's middle segment. */
export function getLabelPosition({ kind, points }: Measurement): Coordinates {
  const middleIndex = Math.floor(points.length / 2);
  return computeMeanPosition(kind === 'area' ? points : points.slice(middleIndex - 1, middleIndex + 1));
}

/** Whether `measurement` is near `viewport`, and large enough there to carry its label. */
export function isMeasurementLegible(
  measurement: Measurement,
  { center, zoom }: MapViewport,
  size: PixelSize,
): boolean {
  const extentM = measurement.kind === 'area' ? Math.sqrt(measurement.value_m) : measurement.value_m;
  const isLarge = extentM / computeMetresPerPixel(center.lat, zoom) >= MIN_LABELLED_LENGTH_PX;
  return isLarge && computeDistancePx(getLabelPosition(measurement), center, zoom) <= Math.max(size.width, size.height);
}

/** Returns the midpoint and length of each segment of `shape` that has room for a label at `zoom`. */
export function listSegmentLabels(
  shape: MapShape,
  zoom: number,
): { index: number; position: Coordinates; lengthM: number }[] {
  return listSegments(shape.points, shape.isClosed)
    .map((segment, index) => ({ index, position: computeMeanPosition(segment), lengthM: computeDistanceM(...segment) }))
    .filter(({ position, lengthM }) => lengthM / computeMetresPerPixel(position.lat, zoom) >= MIN_LABELLED_LENGTH_PX);
}
