import type { Shape } from '@site-inspection/domain/records/markup';
import { expect, test } from 'vitest';
import { buildShapePath, layOutTextLabel } from './markup-geometry';

const image = { width: 1000, height: 500 };
const shape: Shape = {
  id: 'shape',
  type: 'text',
  points: [
    [0.1, 0.2],
    [0.5, 0.6],
  ],
  color: '#FFD60A',
  stroke: 10,
  text: 'crack',
};

test.each([
  ['rectangle', 'M100 100H500V300H100Z'],
  ['ellipse', 'M100 200A200 100 0 0 1 500 200A200 100 0 0 1 100 200Z'],
  ['freehand', 'M100 100L500 300'],
  ['text', ''],
] as const)('builds the path of a %s in image pixels', (type, expectedPath) => {
  expect(buildShapePath({ ...shape, type }, image)).toBe(expectedPath);
});

test('draws the head of an arrow at its second point', () => {
  expect(
    buildShapePath(
      {
        ...shape,
        type: 'arrow',
        points: [
          [0.1, 0.2],
          [0.5, 0.2],
        ],
      },
      image,
    ),
  ).toBe('M100 100L500 100M449.52 132.44L500 100L449.52 67.56');
});

test('keeps a label at a corner inside the image', () => {
  const { x, y, width, height } = layOutTextLabel({ ...shape, points: [[0, 0]] }, image);

  expect([x - width / 2, y - height / 2]).toEqual([0, 0]);
});

test('shrinks a long label to the width of the image', () => {
  expect(layOutTextLabel({ ...shape, text: 'crack '.repeat(30) }, image).width).toBeCloseTo(1000);
});

test.each([
  ['#FFD60A', '#101828'],
  ['#DC2626', '#FFFFFF'],
])('writes on %s in %s', (color, expectedColor) => {
  expect(layOutTextLabel({ ...shape, color }, image).textColor).toBe(expectedColor);
});
