import { expect, test } from 'vitest';
import type { GeoPoint } from './fields';
import { computeAreaM2, computeDistanceM, computePathLengthM } from './geodesy';

test('one degree of a great circle is 111,195.08 m', () => {
  expect(computeDistanceM([0, 0], [1, 0])).toBeCloseTo(111_195.08, 2);
});

test('a distance across the antimeridian follows the shorter arc', () => {
  expect(computeDistanceM([0, 179.5], [0, -179.5])).toBeCloseTo(111_195.08, 2);
});

test('a closed path includes the segment back to its start', () => {
  expect(
    computePathLengthM(
      [
        [0, 0],
        [1, 0],
      ],
      true,
    ),
  ).toBeCloseTo(222_390.16, 2);
});

test('the area does not depend on the winding order', () => {
  const ring: GeoPoint[] = [
    [0, 0],
    [0.001, 0],
    [0.001, 0.001],
    [0, 0.001],
  ];

  expect([ring, [...ring].reverse()].map((points) => computeAreaM2(points).toFixed(2))).toEqual([
    '12364.35',
    '12364.35',
  ]);
});
