import { expect, test } from 'vitest';
import { MAX_PUSH_BYTES, MAX_SHAPE_COUNT, MAX_SHAPE_POINT_COUNT, MAX_SHAPE_TEXT_LENGTH } from './limits';
import { applyWriteFields, diffWriteFields, parseWriteFields } from './record-writes';
import type { Shape } from './records/markup';

function buildShapes(shapeCount: number, fields: Partial<Shape> = {}): Shape[] {
  const shape: Shape = { id: '', type: 'freehand', points: [[0, 0]], color: '#FFD60A', stroke: 8, ...fields };
  return Array.from({ length: shapeCount }, (_item, index) => ({ ...shape, id: `shape-${index}` }));
}

test('a diff has only the changed fields that a phone may write', () => {
  const record = { title: 'Crack', risk: 'low', number: 1 };

  expect(diffWriteFields('issues', record, { title: 'Crack', risk: 'high', number: 2 })).toEqual({ risk: 'high' });
});

test('a diff has lng if only lat changed', () => {
  expect(diffWriteFields('issues', { lat: 1, lng: 2 }, { lat: 3, lng: 2 })).toEqual({ lat: 3, lng: 2 });
});

test('rejects a write whose merged markup exceeds MAX_SHAPE_COUNT', () => {
  const [extraShape, ...shapes] = buildShapes(MAX_SHAPE_COUNT + 1);

  expect(() => applyWriteFields('markups', { shapes }, { shapes: [extraShape] })).toThrow('exceeds MAX_SHAPE_COUNT');
});

test('the largest valid mutation fits in one push with 2 MB of others', () => {
  const longestNumber = 0.0000012345678901234567;
  const points: Shape['points'] = Array.from({ length: MAX_SHAPE_POINT_COUNT }, () => [longestNumber, longestNumber]);
  const shapes = buildShapes(MAX_SHAPE_COUNT, { points, text: '\u0001'.repeat(MAX_SHAPE_TEXT_LENGTH) });

  const fields = parseWriteFields('markups', 'update', { shapes });

  expect(JSON.stringify(fields).length + 2_000_000).toBeLessThan(MAX_PUSH_BYTES);
}, 30_000);

test("a photo full of the longest strokes fits in Android's 2 MB row", () => {
  const points: Shape['points'] = Array.from({ length: MAX_SHAPE_POINT_COUNT }, () => [1 / 3, 2 / 3]);

  const fields = parseWriteFields('markups', 'update', { shapes: buildShapes(MAX_SHAPE_COUNT, { points }) });

  expect(JSON.stringify(fields).length).toBeLessThan(2_000_000);
}, 30_000);
