import { expect, test } from 'vitest';
import { type Drawing, editDrawing, EMPTY_DRAWING } from './drawing';

function addPoint(drawing: Drawing, lat: number, zoom = 18): Drawing {
  return editDrawing(drawing, { type: 'add', position: { lat, lng: 0 }, zoom });
}

test('a double tap at one position is one point', () => {
  expect(addPoint(addPoint(EMPTY_DRAWING, 0), 0.00001).points).toEqual([[0, 0]]);
});

test('the same offset is a second point when the map is zoomed in', () => {
  expect(addPoint(addPoint(EMPTY_DRAWING, 0), 0.00001, 22).points).toHaveLength(2);
});

test('undo restores a moved point', () => {
  const movedDrawing = editDrawing(addPoint(EMPTY_DRAWING, 1), {
    type: 'move',
    index: 0,
    position: { lat: 2, lng: 2 },
  });

  expect(editDrawing(movedDrawing, { type: 'undo' }).points).toEqual([[1, 0]]);
});

test('removes the point at an index', () => {
  expect(editDrawing(addPoint(addPoint(EMPTY_DRAWING, 1), 2), { type: 'remove', index: 0 }).points).toEqual([[2, 0]]);
});
