import type { Coordinates } from './fields';
import { computeDistanceM, wrapLongitude } from './geodesy';
import type { PixelSize } from './media';
import { computeMetresPerPixel, projectToPixel, TILE_SIZE, unprojectPixel } from './tile-math';
import { type DistanceUnit, UNIT_SIZES } from './units';

export interface MapViewport {
  center: Coordinates;
  /** Web Mercator zoom for 256 px tiles. May be fractional. */
  zoom: number;
}

interface FitOptions {
  size: PixelSize;
  paddingPx: number;
  maxZoom: number;
}

/** Returns the closest viewport that shows all `positions`, or null if there are none. */
export function fitViewport(
  positions: readonly Coordinates[],
  { size, paddingPx, maxZoom }: FitOptions,
): MapViewport | null {
  const [origin] = positions;
  if (!origin) return null;
  // Longitudes are unwrapped around the first one, so a site may span the antimeridian.
  const pixels = positions.map(({ lat, lng }) =>
    projectToPixel({ lat, lng: origin.lng + wrapLongitude(lng - origin.lng) }, 0),
  );
  const [minX, maxX] = computeExtent(pixels.map((pixel) => pixel.x));
  const [minY, maxY] = computeExtent(pixels.map((pixel) => pixel.y));
  const scale = Math.min(
    Math.max(1, size.width - 2 * paddingPx) / (maxX - minX),
    Math.max(1, size.height - 2 * paddingPx) / (maxY - minY),
  );
  return {
    center: unprojectPixel({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 }, 0),
    zoom: Math.max(0, Math.min(maxZoom, Math.log2(scale))),
  };
}

/** Returns the longest bar of 1, 2 or 5 times a power of ten `unit` that fits in `maxWidthPx`. */
export function computeScaleBar(
  viewport: MapViewport,
  maxWidthPx: number,
  unit: DistanceUnit,
): { widthPx: number; label: string } {
  const unitsPerPixel = computeMetresPerPixel(viewport.center.lat, viewport.zoom) / UNIT_SIZES[unit];
  const maxLength = maxWidthPx * unitsPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((step) => step * magnitude <= maxLength) ?? 1);
  const isKilometres = unit === 'm' && length >= 1000;
  const label = isKilometres ? `${length / 1000} km` : `${length.toLocaleString('en-US')} ${unit}`;
  return { widthPx: length / unitsPerPixel, label };
}

/** The distance on screen between two nearby positions. */
export function computeDistancePx(from: Coordinates, to: Coordinates, zoom: number): number {
  return computeDistanceM([from.lat, from.lng], [to.lat, to.lng]) / computeMetresPerPixel(from.lat, zoom);
}

/** The area of `viewport` and half as much again on each side. Longitudes may lie beyond ±180. */
export function computeNearbyBounds(
  { center, zoom }: MapViewport,
  size: PixelSize,
): Record<'west' | 'south' | 'east' | 'north', number> {
  const { x, y } = projectToPixel(center, zoom);
  const lngSpan = (360 * size.width) / (TILE_SIZE * 2 ** zoom);
  return {
    west: center.lng - lngSpan,
    east: center.lng + lngSpan,
    north: unprojectPixel({ x, y: y - size.height }, zoom).lat,
    south: unprojectPixel({ x, y: y + size.height }, zoom).lat,
  };
}

function computeExtent(values: readonly number[]): [min: number, max: number] {
  return [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];
}
