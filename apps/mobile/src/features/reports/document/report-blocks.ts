import type { Photo } from '@site-inspection/domain/records/photo';
import type { JSX } from 'preact';
import type { ReportMap } from './report-maps';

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
  /** Precedes this block if it is the first of a page: a table's header, or the name of the issue that continues. */
  continuationHeader?: ReportBlock;
  /** Returns this block with larger images. Its height grows by at most `extraHeightPx`. */
  enlargeImages?: (extraHeightPx: number) => ReportBlock;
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

export function sumHeightsPx(blocks: readonly ReportBlock[]): number {
  return blocks.reduce((sum, block) => sum + block.estimatedHeightPx, 0);
}

export function listBlockPhotos(blocks: readonly ReportBlock[]): Photo[] {
  return [...new Set(blocks.flatMap((block) => block.photos ?? []))];
}

export function startOnNewPage(blocks: readonly ReportBlock[]): ReportBlock[] {
  return blocks.map((block, index) => (index === 0 ? { ...block, startsPage: true } : block));
}

export function setContinuationHeader(blocks: readonly ReportBlock[], continuationHeader: ReportBlock): ReportBlock[] {
  return blocks.map((block) => ({ ...block, continuationHeader }));
}
