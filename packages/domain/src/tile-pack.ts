import type { Coordinates, GeoPoint } from './fields';
import { computeDistanceM } from './geodesy';
import { MAX_TILE_COUNT } from './limits';
import type { Project } from './records/project';
import { computeMetresPerPixel, projectToPixel, type Tile, TILE_SIZE } from './tile-math';

export const MIN_PACK_ZOOM = 12;

export type PackArea = Pick<Project, 'center_lat' | 'center_lng' | 'tile_radius_m'>;

/** Inclusive. Across the antimeridian, `minX` is negative or `maxX` exceeds the last column. */
interface TileRange {
  z: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** Returns the pack's highest zoom: `sourceMaxZoom`, or lower if the pack would exceed MAX_TILE_COUNT. */
export function getPackMaxZoom(area: PackArea, sourceMaxZoom: number): number {
  return listPackRanges(area, sourceMaxZoom).at(-1)?.z ?? MIN_PACK_ZOOM;
}

/** Returns the pack's tiles, lowest zoom first. */
export function listPackTiles(area: PackArea, sourceMaxZoom: number): Tile[] {
  const tiles: Tile[] = [];
  for (const { z, minX, maxX, minY, maxY } of listPackRanges(area, sourceMaxZoom)) {
    for (let x = minX; x <= maxX; x += 1) {
      for (let y = minY; y <= maxY; y += 1) tiles.push({ z, x: wrapColumn(x, z), y });
    }
  }
  return tiles;
}

export function isTileInPack(tile: Tile, area: PackArea, sourceMaxZoom: number): boolean {
  const range = listPackRanges(area, sourceMaxZoom).find(({ z }) => z === tile.z);
  if (!range || tile.x >= 2 ** tile.z) return false;
  const isInColumns = wrapColumn(tile.x - range.minX, tile.z) <= range.maxX - range.minX;
  return isInColumns && tile.y >= range.minY && tile.y <= range.maxY;
}

export function getSiteCenter(area: PackArea): Coordinates {
  return { lat: area.center_lat, lng: area.center_lng };
}

/** The pack is a square that extends `tile_radius_m` from the center to each side. */
export function isPositionInPack({ lat, lng }: Coordinates, area: PackArea): boolean {
  const center: GeoPoint = [area.center_lat, area.center_lng];
  const offsetsM = [computeDistanceM(center, [lat, area.center_lng]), computeDistanceM(center, [area.center_lat, lng])];
  return Math.max(...offsetsM) <= area.tile_radius_m;
}

export function isSameArea(first: PackArea | null, second: PackArea): boolean {
  return (
    first?.center_lat === second.center_lat &&
    first.center_lng === second.center_lng &&
    first.tile_radius_m === second.tile_radius_m
  );
}

function listPackRanges(area: PackArea, sourceMaxZoom: number): TileRange[] {
  const ranges: TileRange[] = [];
  let tileCount = 0;
  for (let z = MIN_PACK_ZOOM; z <= sourceMaxZoom; z += 1) {
    const range = computeTileRange(area, z);
    tileCount += (range.maxX - range.minX + 1) * (range.maxY - range.minY + 1);
    if (tileCount > MAX_TILE_COUNT) break;
    ranges.push(range);
  }
  return ranges;
}

function computeTileRange(area: PackArea, z: number): TileRange {
  const center = projectToPixel({ lat: area.center_lat, lng: area.center_lng }, z);
  const radiusPx = area.tile_radius_m / computeMetresPerPixel(area.center_lat, z);
  return {
    z,
    minX: Math.floor((center.x - radiusPx) / TILE_SIZE),
    maxX: Math.floor((center.x + radiusPx) / TILE_SIZE),
    minY: Math.max(0, Math.floor((center.y - radiusPx) / TILE_SIZE)),
    maxY: Math.min(2 ** z - 1, Math.floor((center.y + radiusPx) / TILE_SIZE)),
  };
}

export function wrapColumn(x: number, z: number): number {
  const columnCount = 2 ** z;
  return ((x % columnCount) + columnCount) % columnCount;
}
