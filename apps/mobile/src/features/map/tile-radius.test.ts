import { expect, test } from 'vitest';
import { findCoveringRadiusM } from './tile-radius';

const AREA = { center_lat: 0, center_lng: 0, tile_radius_m: 400 };

test.each([
  ['in a corner of the pack', { lat: 0.0035, lng: 0.0035 }, null],
  ['1.1 km away', { lat: 0.01, lng: 0 }, 1500],
  ['beyond the largest radius', { lat: 1, lng: 0 }, null],
])('finds the radius for a pin %s', (_name, position, expectedRadiusM) => {
  expect(findCoveringRadiusM(AREA, [position])).toBe(expectedRadiusM);
});
