import geographiclib from 'geographiclib-geodesic';
import type { GeoPoint } from './fields';

export const EARTH_RADIUS_M = 6_371_008.8;

const SPHERE = new geographiclib.Geodesic.Geodesic(EARTH_RADIUS_M, 0);

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns `lng` in the range [-180, 180]. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** Returns the haversine distance in metres. */
export function computeDistanceM([fromLat, fromLng]: GeoPoint, [toLat, toLng]: GeoPoint): number {
  const latTerm = Math.sin(convertToRadians(toLat - fromLat) / 2) ** 2;
  const lngTerm = Math.sin(convertToRadians(wrapLongitude(toLng - fromLng)) / 2) ** 2;
  const haversine = latTerm + Math.cos(convertToRadians(fromLat)) * Math.cos(convertToRadians(toLat)) * lngTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns each pair of consecutive points; with `isClosed`, also the last and the first. */
export function listSegments<Point>(points: readonly Point[], isClosed: boolean): [Point, Point][] {
  return points.flatMap((start, index): [Point, Point][] => {
    const end = points[isClosed ? (index + 1) % points.length : index + 1];
    return end === undefined ? [] : [[start, end]];
  });
}

export function computePathLengthM(points: readonly GeoPoint[], isClosed = false): number {
  return listSegments(points, isClosed).reduce((sum, [start, end]) => sum + computeDistanceM(start, end), 0);
}

/** Returns the geodesic area of the ring in square metres, for either winding order. */
export function computeAreaM2(points: readonly GeoPoint[]): number {
  const polygon = SPHERE.Polygon(false);
  for (const [lat, lng] of points) polygon.AddPoint(lat, lng);
  return Math.abs(polygon.Compute(false, true).area ?? 0);
}
