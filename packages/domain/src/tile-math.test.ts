import { expect, test } from 'vitest';
import { computeMetresPerPixel, projectToPixel, unprojectPixel } from './tile-math';

const london = { lat: 51.5072, lng: -0.1276 };

test('projects London into tile 10/511/340', () => {
  const { x, y } = projectToPixel(london, 10);

  expect([Math.floor(x / 256), Math.floor(y / 256)]).toEqual([511, 340]);
});

test('unprojects a projected position', () => {
  expect(unprojectPixel(projectToPixel(london, 18), 18)).toEqual({
    lat: expect.closeTo(51.5072, 9),
    lng: expect.closeTo(-0.1276, 9),
  });
});

test('clamps the pole to the edge of the world', () => {
  expect(projectToPixel({ lat: 90, lng: 0 }, 0).y).toBeCloseTo(0);
});

test.each([
  [0, 156_368],
  [60, 78_184],
])('at latitude %i, a pixel of zoom 0 is %i m', (lat, expectedMetres) => {
  expect(computeMetresPerPixel(lat, 0)).toBeCloseTo(expectedMetres, 0);
});
