import { expect, test } from 'vitest';
import { parseCoordinates } from './parse-coordinates';

test.each([
  '51.5072, -0.1276',
  '51.5072,-0.1276',
  '51.5072 -0.1276',
  '51,5072; -0,1276',
  '51,5072, -0,1276',
  '51,5072 -0,1276',
  ' (51.5072,\u00A0−0.1276)\n',
  '51.5072° N 0.1276° W',
  '51.5072° N, 0.1276° W',
  '51.5072n0.1276w',
  'N 51.5072 W 0.1276',
  '0.1276° W 51.5072° N',
  '51°30′25.92″N 0°7′39.36″W',
  '51º 30’ 25,92” N; 0º 07’ 39,36” W',
  `51°30'25.92"N 0°07'39.36"W`,
  '51 30 25.92 N 0 7 39.36 W',
  '51° 30.432′, −0° 7.656′',
])('reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(51.5072, 7), lng: expect.closeTo(-0.1276, 7) });
});

test.each([
  '',
  'London',
  '51.5072',
  '51,5072',
  '91, 0',
  '0, 181',
  '51 N 10 N',
  '-51 N 10 E',
  '51°60′N 0°7′W',
  '51 30 0 7',
  '1.5, 2.5, 3.5',
])('rejects %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
