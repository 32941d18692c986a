import { type ImagePoint, markupUpdateSchema, type Shape } from '@site-inspection/domain/records/markup';
import { expect, test } from 'vitest';
import { buildShapePoints, findShapeAt, moveShape } from './shape-editing';

const IMAGE = { width: 400, height: 400 };
const BOX: Shape = {
  id: 'box',
  type: 'rectangle',
  points: [
    [0.1, 0.1],
    [0.6, 0.6],
  ],
  color: '#FFD60A',
  stroke: 9,
};

test.each([1, 2, 500, 501, 999, 1000, 20_000])(
  'a path of %i points that leaves the image gives a valid shape',
  (pointCount) => {
    const path = Array.from({ length: pointCount }, (_value, index): ImagePoint => [index / 300, -0.2]);
    const shape = { ...BOX, type: 'freehand', points: buildShapePoints('freehand', path) };

    expect(markupUpdateSchema.safeParse({ shapes: [shape] }).error).toBeUndefined();
  },
);

test('an arrow keeps only the ends of the path', () => {
  const path = [0.1, 0.9, 0.3, 0.6].map((value): ImagePoint => [value, value]);

  expect(buildShapePoints('arrow', path).flat()).toEqual([0.1, 0.1, 0.6, 0.6]);
});

test('a shape that is moved past the edge keeps its size', () => {
  expect(moveShape(BOX, [0.9, -0.9]).points.flat()).toEqual([0.5, 0, 1, 0.5]);
});

test.each<{ name: string; type: Shape['type']; point: ImagePoint; isHit: boolean }>([
  { name: 'on the edge', type: 'rectangle', point: [0.35, 0.12], isHit: true },
  { name: 'in the center', type: 'rectangle', point: [0.35, 0.35], isHit: false },
  { name: 'on the shaft', type: 'arrow', point: [0.35, 0.35], isHit: true },
  { name: 'on the curve', type: 'ellipse', point: [0.17, 0.17], isHit: true },
  { name: 'in the corner of the bounds', type: 'ellipse', point: [0.1, 0.1], isHit: false },
])('a touch $name of a shape of type $type has isHit $isHit', ({ type, point, isHit }) => {
  expect(findShapeAt([{ ...BOX, type }], point, IMAGE, 24) !== null).toBe(isHit);
});

test('the upper of two overlapping shapes is found', () => {
  expect(findShapeAt([BOX, { ...BOX, id: 'upper' }], [0.1, 0.3], IMAGE, 24)?.id).toBe('upper');
});
