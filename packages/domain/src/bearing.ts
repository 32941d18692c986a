import type { GeoPoint } from './fields';
import { convertToRadians } from './geodesy';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** Returns the initial great-circle bearing, in degrees clockwise from north. */
export function computeBearing([fromLat, fromLng]: GeoPoint, [toLat, toLng]: GeoPoint): number {
  const fromRadians = convertToRadians(fromLat);
  const toRadians = convertToRadians(toLat);
  const lngDelta = convertToRadians(toLng - fromLng);
  const east = Math.sin(lngDelta) * Math.cos(toRadians);
  const north =
    Math.cos(fromRadians) * Math.sin(toRadians) - Math.sin(fromRadians) * Math.cos(toRadians) * Math.cos(lngDelta);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}

/** Returns the nearest of eight compass points, such as "NE". */
export function getCompassPoint(bearing: number): string {
  return COMPASS_POINTS[Math.round(bearing / 45) % COMPASS_POINTS.length] ?? 'N';
}
