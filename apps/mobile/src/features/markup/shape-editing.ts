import { getStrokeWidth, layOutTextLabel } from '@site-inspection/design/markup-geometry';
import { MAX_SHAPE_POINT_COUNT } from '@site-inspection/domain/limits';
import type { PixelSize } from '@site-inspection/domain/media';
import type { ImagePoint, Shape } from '@site-inspection/domain/records/markup';
import { clampNumber } from '../photos/clamp-number';
import type { Rectangle } from '../photos/fit-image';

/** A third of a pixel of the largest original. */
const COORDINATE_STEP_COUNT = 10_000;
const ELLIPSE_SEGMENT_COUNT = 32;

/** Returns the nearest point that a shape can store. */
export function normalizePoint([x, y]: ImagePoint): ImagePoint {
  return [normalizeCoordinate(x), normalizeCoordinate(y)];
}

/** Returns the points of the shape of `type` that a finger draws by moving along `path`. */
export function buildShapePoints(type: Shape['type'], path: readonly ImagePoint[]): ImagePoint[] {
  const maxCount = type === 'freehand' ? MAX_SHAPE_POINT_COUNT : 2;
  const stride = Math.ceil((path.length - 1) / (maxCount - 1));
  return path.filter((_point, index) => index % stride === 0 || index === path.length - 1).map(normalizePoint);
}

/** Moves `shape` without deforming it, so it stops at the image's edge. */
export function moveShape(shape: Shape, [offsetX, offsetY]: ImagePoint): Shape {
  const { x, y, width, height } = getPointBounds(shape.points);
  const shiftX = clampNumber(offsetX, -x, 1 - x - width);
  const shiftY = clampNumber(offsetY, -y, 1 - y - height);
  return { ...shape, points: shape.points.map((point) => normalizePoint([point[0] + shiftX, point[1] + shiftY])) };
}

/** In pixels of `image`. */
export function getShapeBounds(shape: Shape, image: PixelSize): Rectangle {
  if (shape.type !== 'text') return getPointBounds(shape.points.map((point) => scalePoint(point, image)));
  const { x, y, width, height } = layOutTextLabel(shape, image);
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** Returns the shape whose line or label is nearest to `point`, within `tolerance` pixels. The upper one wins a tie. */
export function findShapeAt(
  shapes: readonly Shape[],
  point: ImagePoint,
  image: PixelSize,
  tolerance: number,
): Shape | null {
  let nearest: { shape: Shape | null; distance: number } = { shape: null, distance: tolerance };
  for (const shape of shapes) {
    const distance = measureShapeDistance(shape, scalePoint(point, image), image);
    if (distance <= nearest.distance) nearest = { shape, distance };
  }
  return nearest.shape;
}

function measureShapeDistance(shape: Shape, [x, y]: ImagePoint, image: PixelSize): number {
  if (shape.type === 'text') {
    const box = getShapeBounds(shape, image);
    return Math.hypot(x - clampNumber(x, box.x, box.x + box.width), y - clampNumber(y, box.y, box.y + box.height));
  }
  const outline = buildOutline(shape, image);
  const distances = outline.map((start, index) => measureSegmentDistance([x, y], start, outline[index + 1] ?? start));
  return Math.max(0, Math.min(...distances) - getStrokeWidth(shape, image) / 2);
}

function buildOutline(shape: Shape, image: PixelSize): ImagePoint[] {
  const { x, y, width, height } = getShapeBounds(shape, image);
  if (shape.type === 'rectangle')
    return [
      [x, y],
      [x + width, y],
      [x + width, y + height],
      [x, y + height],
      [x, y],
    ];
  if (shape.type !== 'ellipse') return shape.points.map((point) => scalePoint(point, image));
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_value, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return [x + (width * (1 + Math.cos(angle))) / 2, y + (height * (1 + Math.sin(angle))) / 2];
  });
}

function measureSegmentDistance([x, y]: ImagePoint, [startX, startY]: ImagePoint, [endX, endY]: ImagePoint): number {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const fraction =
    squaredLength === 0 ? 0 : clampNumber(((x - startX) * deltaX + (y - startY) * deltaY) / squaredLength, 0, 1);
  return Math.hypot(x - startX - fraction * deltaX, y - startY - fraction * deltaY);
}

function getPointBounds(points: readonly ImagePoint[]): Rectangle {
  const xValues = points.map((point) => point[0]);
  const yValues = points.map((point) => point[1]);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

function scalePoint([x, y]: ImagePoint, image: PixelSize): ImagePoint {
  return [x * image.width, y * image.height];
}

function normalizeCoordinate(value: number): number {
  return Math.round(clampNumber(value, 0, 1) * COORDINATE_STEP_COUNT) / COORDINATE_STEP_COUNT;
}
