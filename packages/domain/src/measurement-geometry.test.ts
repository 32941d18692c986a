import { expect, test } from 'vitest';
import type { GeoPoint } from './fields';
import { computeMeasurementValue, findGeometryError } from './measurement-geometry';

/** "00 02" is two points; each digit is a thousandth of a degree of latitude or longitude. */
function parsePoints(text: string): GeoPoint[] {
  return text.split(' ').map(([lat, lng]) => [Number(lat) / 1000, Number(lng) / 1000]);
}

test.each([
  ['one point', 'distance', '00', 'too_few_points'],
  ['a line that crosses itself', 'distance', '00 22 20 02', null],
  ['two distinct points', 'area', '00 22 22', 'too_few_points'],
  ['a concave ring', 'area', '00 40 44 21 04', null],
  ['a ring that repeats its first point', 'area', '00 20 22 00', null],
  ['a ring whose first and third edges cross', 'area', '00 22 20 02', 'edges_cross'],
  ['a ring whose closing edge crosses', 'area', '00 20 02 22', 'edges_cross'],
  ['a vertex on another edge', 'area', '00 04 24 02 20', 'edges_cross'],
  ['collinear points', 'area', '00 10 20', 'zero_area'],
] as const)('validates %s', (_name, kind, text, expectedCode) => {
  expect(findGeometryError(kind, parsePoints(text))).toBe(expectedCode);
});

test('the distance between identical points is 0', () => {
  expect(computeMeasurementValue('distance', parsePoints('11 11'))).toBe(0);
});

test('invalid geometry has no value', () => {
  expect(() => computeMeasurementValue('area', parsePoints('00 22 20 02'))).toThrow(/edges_cross/);
});
