import { expect, test } from 'vitest';
import { computeBearing, getCompassPoint } from './bearing';
import type { GeoPoint } from './fields';

test.each<[GeoPoint, GeoPoint, string]>([
  [[60, 10], [60.001, 10], 'N'],
  [[60, 10], [60.001, 10.002], 'NE'],
  [[-33, -70], [-33, -70.001], 'W'],
  [[0, 179.999], [0, -179.999], 'E'],
])('from %o to %o is %s', (from, to, expectedPoint) => {
  expect(getCompassPoint(computeBearing(from, to))).toBe(expectedPoint);
});
