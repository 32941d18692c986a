import { createElement } from 'preact';
import { expect, test } from 'vitest';
import { buildPhotos } from '../../../../../../test/support/content-builders';
import { paginateBlocks, splitIntoChunks } from './pagination';
import type { ReportBlock } from './report-blocks';

function buildBlock(estimatedHeightPx: number, fields: Partial<ReportBlock> = {}): ReportBlock {
  return { element: createElement('div', null), estimatedHeightPx, ...fields };
}

function buildImageBlock(heightPx: number, maxHeightPx: number): ReportBlock {
  return buildBlock(heightPx, {
    enlargeImages: (extraHeightPx) => buildBlock(Math.min(maxHeightPx, heightPx + extraHeightPx)),
  });
}

/** Returns the heights of the blocks on each page of 1000 px. */
function listPageHeights(blocks: ReportBlock[]): number[][] {
  return paginateBlocks(blocks, 1000).map((page) => page.map((block) => block.estimatedHeightPx));
}

test('moves a heading to the page of its first content', () => {
  const blocks = [buildBlock(800), buildBlock(50, { keepsWithNext: true }), buildBlock(300)];

  expect(listPageHeights(blocks)).toEqual([[800], [50, 300]]);
});

test('inserts a continuation header only at the top of a page', () => {
  const rows = [400, 400, 400].map((heightPx) => buildBlock(heightPx, { continuationHeader: buildBlock(30) }));

  expect(listPageHeights([buildBlock(100), ...rows])).toEqual([
    [100, 400, 400],
    [30, 400],
  ]);
});

test('continues below a breakable block that spans pages', () => {
  const blocks = [buildBlock(600), buildBlock(900, { isBreakable: true }), buildBlock(450), buildBlock(100)];

  expect(listPageHeights(blocks)).toEqual([[600, 900, 450], [100]]);
});

test('gives the free height that one image cannot use to another', () => {
  expect(listPageHeights([buildImageBlock(300, 900), buildImageBlock(300, 350)])).toEqual([[650, 350]]);
});

test('ends a chunk with the page on which it reaches 60 photos', () => {
  const pages = Array.from({ length: 5 }, () => [buildBlock(900, { photos: buildPhotos(25) })]);

  expect(splitIntoChunks(pages).map((chunk) => chunk.length)).toEqual([3, 2]);
});
