import { expect, test } from 'vitest';
import { convertFramePoint, moveZoom, NO_ZOOM, scaleZoom } from './zoom-math';

const BOUNDS = { frame: { width: 400, height: 400 }, image: { width: 400, height: 300 } };
const FOCUS = { x: 100, y: 200 };

test('zooming keeps the focal point fixed', () => {
  expect(convertFramePoint(FOCUS, scaleZoom(NO_ZOOM, 4, FOCUS, BOUNDS), BOUNDS)).toEqual([0.25, 0.5]);
});

test('zooming out ends with the image centered', () => {
  expect(scaleZoom({ scale: 3, x: 150, y: -80 }, 0.1, FOCUS, BOUNDS)).toEqual({ scale: 1, x: 0, y: 0 });
});

test('a zoomed image stops at the edge of the frame', () => {
  expect(moveZoom({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, BOUNDS)).toEqual({ scale: 2, x: 200, y: -100 });
});
