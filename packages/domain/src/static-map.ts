import type { Coordinates } from './fields';
import { wrapLongitude } from './geodesy';
import type { MapViewport } from './map-viewport';
import type { PixelSize } from './media';
import type { Measurement } from './records/measurement';
import { projectToPixel, type Tile, TILE_SIZE } from './tile-math';
import { wrapColumn } from './tile-pack';

/** A north-up map image. */
export interface StaticMap extends MapViewport, PixelSize {}

/** Pixels from the map's top left corner. */
export interface MapPoint {
  x: number;
  y: number;
}

export interface PositionedTile extends MapPoint {
  tile: Tile;
  /** The scaled edge length in pixels. */
  size: number;
}

/** Add this to the size of a drawn tile. Without an overlap, viewers show hairlines between scaled tiles. */
export const TILE_OVERLAP_PX = 1;

const OFFSET_STEPS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5];
/** Offsets in units of the pin spacing, nearest first. All issues of a building can share one GPS position. */
const PIN_OFFSETS = OFFSET_STEPS.flatMap((y) => OFFSET_STEPS.map((x) => ({ x, y: -y }))).sort(
  (a, b) => Math.hypot(a.x, a.y * 1.1) - Math.hypot(b.x, b.y * 1.1),
);

/** Returns the tiles that cover `map`. Above `maxTileZoom`, tiles are enlarged. */
export function layOutTiles(map: StaticMap, maxTileZoom: number): PositionedTile[] {
  const z = Math.min(Math.ceil(map.zoom), maxTileZoom);
  const size = TILE_SIZE * 2 ** (map.zoom - z);
  const center = projectToPixel(map.center, map.zoom);
  const left = center.x - map.width / 2;
  const top = center.y - map.height / 2;
  const tiles: PositionedTile[] = [];
  for (let row = Math.max(0, Math.floor(top / size)); row * size < top + map.height && row < 2 ** z; row += 1) {
    for (let column = Math.floor(left / size); column * size < left + map.width; column += 1) {
      tiles.push({ tile: { z, x: wrapColumn(column, z), y: row }, x: column * size - left, y: row * size - top, size });
    }
  }
  return tiles;
}

export function projectToMap(map: StaticMap, { lat, lng }: Coordinates): MapPoint {
  const center = projectToPixel(map.center, map.zoom);
  // The longitude is unwrapped around the center, so a map may span the antimeridian.
  const pixel = projectToPixel({ lat, lng: map.center.lng + wrapLongitude(lng - map.center.lng) }, map.zoom);
  return { x: pixel.x - center.x + map.width / 2, y: pixel.y - center.y + map.height / 2 };
}

export function listVertices({ points }: Pick<Measurement, 'points'>): Coordinates[] {
  return points.map(([lat, lng]) => ({ lat, lng }));
}

/** Returns the SVG path data of `measurement` in pixels of `map`. The path of an area is closed. */
export function buildMeasurementPath(map: StaticMap, measurement: Pick<Measurement, 'kind' | 'points'>): string {
  const vertices = listVertices(measurement).map((vertex) => projectToMap(map, vertex));
  const path = `M${vertices.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return measurement.kind === 'area' ? `${path}Z` : path;
}

/**
 * Returns each item's true position, `anchor`, and where to draw its pin, `tip`. A printed map cannot be zoomed, so
 * a pin within `spacingPx` of an earlier one moves to the nearest free position, if there is one.
 */
export function layOutPins<Item extends Coordinates>(
  map: StaticMap,
  items: readonly Item[],
  spacingPx: number,
): { item: Item; anchor: MapPoint; tip: MapPoint }[] {
  const tips: MapPoint[] = [];

  function isFree({ x, y }: MapPoint): boolean {
    const isInside = x >= spacingPx / 2 && x <= map.width - spacingPx / 2 && y >= spacingPx && y <= map.height;
    return isInside && tips.every((tip) => Math.round(Math.hypot(tip.x - x, tip.y - y)) >= spacingPx);
  }

  return items.map((item) => {
    const anchor = projectToMap(map, item);
    const candidates = PIN_OFFSETS.map(({ x, y }) => ({ x: anchor.x + x * spacingPx, y: anchor.y + y * spacingPx }));
    const tip = candidates.find(isFree) ?? anchor;
    tips.push(tip);
    return { item, anchor, tip };
  });
}
