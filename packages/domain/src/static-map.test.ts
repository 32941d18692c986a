import { expect, test } from 'vitest';
import { layOutPins, layOutTiles, projectToMap } from './static-map';

const origin = { lat: 0, lng: 0 };
const map = { center: origin, zoom: 2, width: 200, height: 100 };

test('positions the four tiles that meet at the center', () => {
  expect(layOutTiles(map, 19)).toEqual([
    { tile: { z: 2, x: 1, y: 1 }, x: -156, y: -206, size: 256 },
    { tile: { z: 2, x: 2, y: 1 }, x: 100, y: -206, size: 256 },
    { tile: { z: 2, x: 1, y: 2 }, x: -156, y: 50, size: 256 },
    { tile: { z: 2, x: 2, y: 2 }, x: 100, y: 50, size: 256 },
  ]);
});

test('enlarges tiles above maxTileZoom', () => {
  expect(layOutTiles(map, 1)[0]).toMatchObject({ tile: { z: 1 }, size: 512 });
});

test('wraps tile columns at the antimeridian', () => {
  const tiles = layOutTiles({ ...map, center: { lat: 0, lng: 180 } }, 19);

  expect(tiles.map(({ tile }) => tile.x)).toEqual([3, 0, 3, 0]);
});

test('projects a position across the antimeridian next to the center', () => {
  expect(projectToMap({ ...map, center: { lat: 0, lng: 180 } }, { lat: 0, lng: -157.5 })).toEqual({ x: 164, y: 50 });
});

test('moves pins at the same position apart', () => {
  const pins = layOutPins(map, [origin, origin, origin], 30);

  expect(pins.map(({ tip }) => tip.x)).toEqual([100, 130, 70]);
});

test('gives each of 100 pins at one position its own tip', () => {
  const pins = layOutPins({ ...map, width: 680, height: 440 }, Array(100).fill(origin), 28);

  expect(new Set(pins.map(({ tip }) => `${tip.x} ${tip.y}`)).size).toBe(100);
});
