import { expect, test } from 'vitest';
import { buildPhoto, buildPhotos } from '../../../../../../test/support/content-builders';
import { fitRow, splitIntoRows } from './photo-rows';

test('fills the width and keeps each aspect ratio', () => {
  const photos = [buildPhoto({ width: 1500, height: 1000 }), buildPhoto({ width: 750, height: 1000 })];

  expect(fitRow(photos, { width: 460, maxHeight: 300 })).toMatchObject({
    height: 200,
    cells: [{ width: 300 }, { width: 150 }],
  });
});

test('starts a new row before the photos become illegible', () => {
  const rows = splitIntoRows(buildPhotos(8), 680);

  expect(rows.map((row) => row.length)).toEqual([3, 3, 2]);
});

test('leaves no single photo in the last row', () => {
  expect(splitIntoRows(buildPhotos(7), 680).map((row) => row.length)).toEqual([3, 2, 2]);
});
