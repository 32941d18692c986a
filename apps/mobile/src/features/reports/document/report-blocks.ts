import type { Photo } from '@site-inspection/domain/records/photo';
import type { JSX } from 'preact';
import type { ReportMap } from './report-maps';

/** Bounds the memory of the web view that prints a chunk. */
const IMAGES_PER_CHUNK = 60;

/** A vertical slice of the document. It is never split across pages, unless `isBreakable`. */
export interface ReportBlock {
  element: JSX.Element;
  estimatedHeightPx: number;
  photos?: readonly Photo[];
  map?: ReportMap;
  startsPage?: boolean;
  isBreakable?: boolean;
  /** Set on a heading, which must be on the same page as the next block. */
  keepsWithNext?: boolean;
}

/** Joins each heading with the blocks up to its first content. WebKit does not implement `break-after: avoid`. */
export function groupBlocks(blocks: readonly ReportBlock[]): ReportBlock[][] {
  const groups: ReportBlock[][] = [];
  for (const block of blocks) {
    const group = groups.at(-1);
    if (group?.at(-1)?.keepsWithNext) group.push(block);
    else groups.push([block]);
  }
  return groups;
}

/**
 * Splits the document into chunks that are printed separately. A chunk starts a new page, so it starts where a page
 * is estimated to start anyway. A wrong estimate only leaves a page partly empty.
 */
export function splitIntoChunks(blocks: readonly ReportBlock[], pageHeightPx: number): ReportBlock[][] {
  let chunk: ReportBlock[] = [];
  const chunks = [chunk];
  let usedHeightPx = 0;
  for (const group of groupBlocks(blocks)) {
    const heightPx = group.reduce((sum, block) => sum + block.estimatedHeightPx, 0);
    const overflowsPage = usedHeightPx + heightPx > pageHeightPx && !group.some((block) => block.isBreakable);
    if (overflowsPage || group[0]?.startsPage) {
      usedHeightPx = 0;
      if (countImages(chunk) >= IMAGES_PER_CHUNK) {
        chunk = [];
        chunks.push(chunk);
      }
    }
    chunk.push(...group);
    usedHeightPx = (usedHeightPx + heightPx) % pageHeightPx || pageHeightPx;
  }
  return chunks;
}

export function listBlockPhotos(blocks: readonly ReportBlock[]): Photo[] {
  return [...new Set(blocks.flatMap((block) => block.photos ?? []))];
}

function countImages(blocks: readonly ReportBlock[]): number {
  return listBlockPhotos(blocks).length + blocks.filter((block) => block.map).length;
}
