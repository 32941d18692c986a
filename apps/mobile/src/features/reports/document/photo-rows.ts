import type { Photo } from '@site-inspection/domain/records/photo';

export const PHOTO_GAP_PX = 10;

/** A full-width row has three 16:9 photos, but not four 4:3 photos. */
const MIN_HEIGHT_PX = 123;
/** The coordinates below a photo need this width. */
const MIN_WIDTH_PX = 115;
/** A photo outside these ratios is letterboxed in its cell. */
const MIN_ASPECT_RATIO = 0.56;
const MAX_ASPECT_RATIO = 4;

export interface PhotoRow {
  height: number;
  cells: { photo: Photo; width: number }[];
}

interface RowBounds {
  width: number;
  maxHeight: number;
}

/** Gives `photos` one height, at which they fill the width without cropping, up to `maxHeight`. */
export function fitRow(photos: readonly Photo[], { width, maxHeight }: RowBounds): PhotoRow {
  const ratioSum = photos.reduce((sum, photo) => sum + getAspectRatio(photo), 0);
  const height = Math.min(maxHeight, (width - PHOTO_GAP_PX * (photos.length - 1)) / ratioSum);
  return { height, cells: photos.map((photo) => ({ photo, width: height * getAspectRatio(photo) })) };
}

/** Returns a row of as many leading `photos` as stay legible. */
export function fitLeadingRow(photos: readonly Photo[], bounds: RowBounds): PhotoRow {
  let count = 1;
  while (count < photos.length && isLegible(fitRow(photos.slice(0, count + 1), bounds))) count += 1;
  return fitRow(photos.slice(0, count), bounds);
}

export function fitRows(photos: readonly Photo[], bounds: RowBounds): PhotoRow[] {
  if (photos.length === 0) return [];
  const row = fitLeadingRow(photos, bounds);
  return [row, ...fitRows(photos.slice(row.cells.length), bounds)];
}

function isLegible({ height, cells }: PhotoRow): boolean {
  return height >= MIN_HEIGHT_PX && cells.every(({ width }) => width >= MIN_WIDTH_PX);
}

function getAspectRatio({ width, height }: Photo): number {
  return Math.max(MIN_ASPECT_RATIO, Math.min(MAX_ASPECT_RATIO, width / height));
}
