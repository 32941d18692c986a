import { expect, test } from 'vitest';
import { getPackMaxZoom, isTileInPack, listPackTiles } from './tile-pack';

const area = { center_lat: 33.756, center_lng: -118.213, tile_radius_m: 400 };

test.each([
  [400, 19],
  [20_000, 15],
])('a radius of %i m reaches zoom %i of 19', (radiusM, expectedZoom) => {
  expect(getPackMaxZoom({ ...area, tile_radius_m: radiusM }, 19)).toBe(expectedZoom);
});

test('has at most 5,000 tiles', () => {
  expect(listPackTiles(area, 22).length).toBeLessThanOrEqual(5000);
});

test.each([-118.213, 180, -179.999])('accepts every listed tile at longitude %d', (lng) => {
  const movedArea = { ...area, center_lng: lng };

  expect(listPackTiles(movedArea, 17).filter((tile) => !isTileInPack(tile, movedArea, 17))).toEqual([]);
});

test.each([
  { z: 15, x: 5630, y: 13_116 },
  { z: 11, x: 351, y: 819 },
  { z: 18, x: 44_991, y: 104_932 },
])('rejects $z/$x/$y, outside the pack', (tile) => {
  expect(isTileInPack(tile, area, 17)).toBe(false);
});
