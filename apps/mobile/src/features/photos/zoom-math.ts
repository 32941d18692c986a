import type { PixelSize } from '@site-inspection/domain/media';
import { clampNumber } from './clamp-number';
import type { Point } from './fit-image';

const MAX_SCALE = 6;

/** Scales about the frame's center, then moves by `x` and `y`. */
export type Zoom = Record<'scale' | 'x' | 'y', number>;

export interface ZoomBounds {
  frame: PixelSize;
  /** The size of the centered image at scale 1. */
  image: PixelSize;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

// A worklet captures what it calls when it is defined, so each function is above its callers.

function clampOffset(offset: number, imageLength: number, frameLength: number): number {
  'worklet';
  const limit = (imageLength - frameLength) / 2;
  return limit > 0 ? clampNumber(offset, -limit, limit) : 0;
}

/** Moves the image by `change`, but no edge further in than that of the frame. */
export function moveZoom({ scale, x, y }: Zoom, change: Point, { frame, image }: ZoomBounds): Zoom {
  'worklet';
  return {
    scale,
    x: clampOffset(x + change.x, image.width * scale, frame.width),
    y: clampOffset(y + change.y, image.height * scale, frame.height),
  };
}

/** Multiplies the scale by `factor`, and keeps what is under `focus`, a point of the frame, in its position. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, bounds: ZoomBounds): Zoom {
  'worklet';
  const scale = clampNumber(zoom.scale * factor, 1, MAX_SCALE);
  const offsetFactor = 1 - scale / zoom.scale;
  const change = {
    x: (focus.x - bounds.frame.width / 2 - zoom.x) * offsetFactor,
    y: (focus.y - bounds.frame.height / 2 - zoom.y) * offsetFactor,
  };
  return moveZoom({ scale, x: zoom.x, y: zoom.y }, change, bounds);
}

/** Returns the fractions of the image's width and height at `point` of the frame. They can be outside 0 to 1. */
export function convertFramePoint(point: Point, zoom: Zoom, { frame, image }: ZoomBounds): [x: number, y: number] {
  return [
    (point.x - frame.width / 2 - zoom.x) / zoom.scale / image.width + 0.5,
    (point.y - frame.height / 2 - zoom.y) / zoom.scale / image.height + 0.5,
  ];
}
