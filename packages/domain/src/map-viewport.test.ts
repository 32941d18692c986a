import { expect, test } from 'vitest';
import { computeScaleBar, fitViewport } from './map-viewport';

const options = { size: { width: 296, height: 296 }, paddingPx: 20, maxZoom: 19 };

test('has no viewport for no positions', () => {
  expect(fitViewport([], options)).toBeNull();
});

test('shows a single position at maxZoom', () => {
  expect(fitViewport([{ lat: 0, lng: 90 }], options)).toEqual({ center: { lat: 0, lng: 90 }, zoom: 19 });
});

test.each([
  [-45, 45],
  [135, -135],
])('fits longitudes %i and %i at zoom 2', (westLng, eastLng) => {
  expect(
    fitViewport(
      [
        { lat: 0, lng: westLng },
        { lat: 0, lng: eastLng },
      ],
      options,
    )?.zoom,
  ).toBe(2);
});

test.each([
  [18, 'm', '50 m', 83.8],
  [18, 'ft', '100 ft', 51.1],
  [12, 'm', '2 km', 52.4],
] as const)('the scale bar at zoom %i in %s is %s', (zoom, unit, label, widthPx) => {
  expect(computeScaleBar({ center: { lat: 0, lng: 0 }, zoom }, 100, unit)).toEqual({
    label,
    widthPx: expect.closeTo(widthPx, 1),
  });
});
