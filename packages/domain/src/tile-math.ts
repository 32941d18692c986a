import type { Coordinates } from './fields';
import { convertToRadians, EARTH_RADIUS_M, wrapLongitude } from './geodesy';

export const TILE_SIZE = 256;
export const MAX_MAP_ZOOM = 22;

/** Web Mercator is square between these latitudes. */
const MAX_MERCATOR_LATITUDE = 85.05112878;

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Pixels from the north-west corner of the Web Mercator world at some zoom. */
export interface WorldPixel {
  x: number;
  y: number;
}

export function projectToPixel({ lat, lng }: Coordinates, zoom: number): WorldPixel {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(convertToRadians(clampLatitude(lat))));
  return { x: (lng / 360 + 0.5) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

export function unprojectPixel({ x, y }: WorldPixel, zoom: number): Coordinates {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const latRadians = Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI));
  return { lat: (latRadians * 180) / Math.PI, lng: wrapLongitude((x / worldSize - 0.5) * 360) };
}

/** Uses the sphere of the measurements, so that a scale bar agrees with them. */
export function computeMetresPerPixel(lat: number, zoom: number): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(convertToRadians(clampLatitude(lat)))) / (TILE_SIZE * 2 ** zoom);
}

/** `{z}/{x}/{y}` */
export function formatTilePath({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

function clampLatitude(lat: number): number {
  return Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
}
