import { createElement } from 'preact';
import { expect, test } from 'vitest';
import { buildPhotos } from '../../../../../../test/support/content-builders';
import { type ReportBlock, splitIntoChunks } from './report-blocks';

const element = createElement('div', null);

function buildRows(rowCount: number, estimatedHeightPx: number): ReportBlock[] {
  return Array.from({ length: rowCount }, () => ({ element, estimatedHeightPx, photos: buildPhotos(3) }));
}

test('ends a chunk with the page on which it reaches 60 photos', () => {
  const chunks = splitIntoChunks(buildRows(30, 300), 1000);

  expect(chunks.map((chunk) => chunk.length)).toEqual([21, 9]);
});

test('moves a heading to the chunk of its first row', () => {
  const heading = { element, estimatedHeightPx: 50, keepsWithNext: true };

  const chunks = splitIntoChunks([...buildRows(21, 300), heading, ...buildRows(1, 300)], 1000);

  expect(chunks[1]?.[0]).toBe(heading);
});
