import { groupBlocks, listBlockPhotos, type ReportBlock, startOnNewPage, sumHeightsPx } from './report-blocks';

/** Bounds the memory of the web view that prints a chunk. */
const IMAGES_PER_CHUNK = 60;
/** A breakable block starts on a page that has space for three lines. */
const MIN_FRAGMENT_HEIGHT_PX = 57;

/** The blocks between two forced page breaks. A breakable block can extend them over several sheets. */
type Page = ReportBlock[];

/** Assigns `blocks` to pages by their estimated heights, so that WebKit and Chromium break at the same blocks. */
export function paginateBlocks(blocks: readonly ReportBlock[], pageHeightPx: number): Page[] {
  const pages: Page[] = [];
  for (const group of groupBlocks(blocks)) {
    const page = pages.at(-1);
    const header = group[0]?.continuationHeader;
    if (page && !group[0]?.startsPage && getMinHeightPx(group) <= getFreeHeightPx(page, pageHeightPx)) {
      page.push(...group);
    } else {
      pages.push(header ? [header, ...group] : group);
    }
  }
  return pages.map((page) => startOnNewPage(fillPage(page, pageHeightPx)));
}

/** Joins `pages` into chunks that are printed separately. */
export function splitIntoChunks(pages: readonly Page[]): ReportBlock[][] {
  const chunks: ReportBlock[][] = [];
  for (const page of pages) {
    const chunk = chunks.at(-1);
    if (chunk && countImages(chunk) < IMAGES_PER_CHUNK) chunk.push(...page);
    else chunks.push([...page]);
  }
  return chunks;
}

function getMinHeightPx(group: readonly ReportBlock[]): number {
  return group.reduce((sum, block) => sum + (block.isBreakable ? MIN_FRAGMENT_HEIGHT_PX : block.estimatedHeightPx), 0);
}

function getFreeHeightPx(page: Page, pageHeightPx: number): number {
  const usedHeightPx = sumHeightsPx(page);
  const sheetCount = page.some((block) => block.isBreakable) ? Math.ceil(usedHeightPx / pageHeightPx) : 1;
  return Math.max(0, sheetCount * pageHeightPx - usedHeightPx);
}

/** Shares the free height of the page's last sheet equally among the blocks whose images can grow. */
function fillPage(page: Page, pageHeightPx: number): Page {
  let freeHeightPx = getFreeHeightPx(page, pageHeightPx);
  // The block that can grow least is first, so that the others share the height that it cannot use.
  const blocks = page
    .slice(page.findLastIndex((block) => block.isBreakable) + 1)
    .sort((a, b) => getGrowthPx(a, freeHeightPx) - getGrowthPx(b, freeHeightPx));
  const extraHeightsPx = new Map<ReportBlock, number>();
  for (const [index, block] of blocks.entries()) {
    const extraHeightPx = freeHeightPx / (blocks.length - index);
    extraHeightsPx.set(block, extraHeightPx);
    freeHeightPx -= getGrowthPx(block, extraHeightPx);
  }
  return page.map((block) => block.enlargeImages?.(extraHeightsPx.get(block) ?? 0) ?? block);
}

function getGrowthPx(block: ReportBlock, extraHeightPx: number): number {
  return (block.enlargeImages?.(extraHeightPx) ?? block).estimatedHeightPx - block.estimatedHeightPx;
}

function countImages(blocks: readonly ReportBlock[]): number {
  return listBlockPhotos(blocks).length + blocks.filter((block) => block.map).length;
}
