import { AppError } from './errors';
import type { GeoPoint } from './fields';
import { computeAreaM2, computeDistanceM, computePathLengthM, convertToRadians, listSegments } from './geodesy';
import type { MeasurementKind } from './records/measurement';

export type GeometryErrorCode = 'too_few_points' | 'edges_cross' | 'zero_area';

type PlanePoint = [x: number, y: number];
type PlaneSegment = [PlanePoint, PlanePoint];

/** An edge with its index in the ring and its bounding box. */
interface EdgeBox {
  edge: PlaneSegment;
  index: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** Points closer than this are one point, and a ring thinner than this on average has no area. */
const TOLERANCE_M = 0.001;
const ROUNDING_RADIANS = 1e-14;
export const MIN_POINT_COUNTS: Record<MeasurementKind, number> = { distance: 2, area: 3 };

/** Removes each point that repeats its predecessor and, for an area, a last point that repeats the first. */
export function removeRepeatedPoints(kind: MeasurementKind, points: readonly GeoPoint[]): GeoPoint[] {
  const distinctPoints = points.filter((point, index) => !isSamePoint(point, points[index - 1]));
  const isRingClosed =
    kind === 'area' && distinctPoints.length > 1 && isSamePoint(distinctPoints[0], distinctPoints.at(-1));
  return isRingClosed ? distinctPoints.slice(0, -1) : distinctPoints;
}

/** Returns why `points` cannot be saved as a measurement of `kind`, or null if they can. */
export function findGeometryError(kind: MeasurementKind, points: readonly GeoPoint[]): GeometryErrorCode | null {
  if (kind === 'distance') return points.length < MIN_POINT_COUNTS.distance ? 'too_few_points' : null;
  const distinctPoints = removeRepeatedPoints(kind, points);
  if (distinctPoints.length < MIN_POINT_COUNTS.area) return 'too_few_points';
  if (hasCrossingEdges(distinctPoints)) return 'edges_cross';
  const isDegenerate = computeAreaM2(distinctPoints) < TOLERANCE_M * computePathLengthM(distinctPoints, true);
  return isDegenerate ? 'zero_area' : null;
}

/** Returns `value_m`: metres for a distance, square metres for an area. Throws a `GeometryErrorCode`. */
export function computeMeasurementValue(kind: MeasurementKind, points: readonly GeoPoint[]): number {
  const errorCode = findGeometryError(kind, points);
  if (errorCode) throw new AppError(errorCode, `${kind} with ${points.length} points is invalid: ${errorCode}`);
  return kind === 'area' ? computeAreaM2(points) : computePathLengthM(points);
}

function isSamePoint(first: GeoPoint | undefined, second: GeoPoint | undefined): boolean {
  return first !== undefined && second !== undefined && computeDistanceM(first, second) < TOLERANCE_M;
}

function hasCrossingEdges(ring: readonly GeoPoint[]): boolean {
  const [origin] = ring;
  if (!origin) return false;
  const edges = listSegments(
    ring.map((point) => projectGnomonic(point, origin)),
    true,
  );
  // Sorted by `minX`, an edge can only cross the later edges that start before it ends.
  const boxes = edges.map(buildEdgeBox).sort((a, b) => a.minX - b.minX);
  for (const [sortedIndex, box] of boxes.entries()) {
    for (const other of boxes.slice(sortedIndex + 1)) {
      if (other.minX > box.maxX) break;
      if (other.minY > box.maxY || box.minY > other.maxY) continue;
      // Adjacent edges share a vertex. The last edge is adjacent to the first.
      const indexGap = Math.abs(box.index - other.index);
      if (indexGap === 1 || indexGap === edges.length - 1) continue;
      if (isStraddling(box.edge, other.edge) && isStraddling(other.edge, box.edge)) return true;
    }
  }
  return false;
}

function buildEdgeBox(edge: PlaneSegment, index: number): EdgeBox {
  const [[startX, startY], [endX, endY]] = edge;
  return {
    edge,
    index,
    minX: Math.min(startX, endX),
    maxX: Math.max(startX, endX) + ROUNDING_RADIANS,
    minY: Math.min(startY, endY),
    maxY: Math.max(startY, endY) + ROUNDING_RADIANS,
  };
}

/** The gnomonic projection maps geodesics to straight lines, also across the antimeridian and the poles. */
function projectGnomonic([lat, lng]: GeoPoint, [originLat, originLng]: GeoPoint): PlanePoint {
  const latRadians = convertToRadians(lat);
  const originRadians = convertToRadians(originLat);
  const lngDelta = convertToRadians(lng - originLng);
  const meridianComponent = Math.cos(latRadians) * Math.cos(lngDelta);
  const depth = Math.sin(originRadians) * Math.sin(latRadians) + Math.cos(originRadians) * meridianComponent;
  const north = Math.cos(originRadians) * Math.sin(latRadians) - Math.sin(originRadians) * meridianComponent;
  return [(Math.cos(latRadians) * Math.sin(lngDelta)) / depth, north / depth];
}

/** Whether the ends of `segment` are on opposite sides of `line`, or exactly one end is on it. */
function isStraddling(segment: PlaneSegment, line: PlaneSegment): boolean {
  return computeOrientation(line, segment[0]) !== computeOrientation(line, segment[1]);
}

/** Returns 1 if the point is left of the line, -1 if right, and 0 if on it within rounding error. */
function computeOrientation([[startX, startY], [endX, endY]]: PlaneSegment, [x, y]: PlanePoint): number {
  const crossProduct = (endX - startX) * (y - startY) - (endY - startY) * (x - startX);
  const offsetRadians = crossProduct / Math.hypot(endX - startX, endY - startY);
  return Math.abs(offsetRadians) < ROUNDING_RADIANS ? 0 : Math.sign(offsetRadians);
}
