import type { Photo } from '@site-inspection/domain/records/photo';

export const PHOTO_GAP_PX = 10;

/** Of a row that does not fill its width. */
const ROW_HEIGHT_PX = 210;
/** A full-width row has three 16:9 photos, but not four 4:3 photos. */
const MIN_HEIGHT_PX = 123;
/** The coordinates below a photo need this width. */
const MIN_WIDTH_PX = 115;
/** From this width, the time and the coordinates take one line each. */
const PREFERRED_WIDTH_PX = 150;
/** A photo outside these ratios is letterboxed in its cell. */
const MIN_ASPECT_RATIO = 0.56;
const MAX_ASPECT_RATIO = 4;

interface PhotoRow {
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

/** Returns the height at which the narrowest of `photos` is wide enough for its caption. */
export function getPreferredHeightPx(photos: readonly Photo[]): number {
  return Math.min(ROW_HEIGHT_PX, PREFERRED_WIDTH_PX / Math.min(...photos.map(getAspectRatio)));
}

/** Returns as many leading `photos` as stay legible in one row of `width`, but leaves no single photo for the last row. */
export function takeFirstRow(photos: readonly Photo[], width: number): Photo[] {
  const bounds = { width, maxHeight: ROW_HEIGHT_PX };
  let count = 1;
  while (count < photos.length && isLegible(fitRow(photos.slice(0, count + 1), bounds))) count += 1;
  return photos.slice(0, count > 1 && count === photos.length - 1 ? count - 1 : count);
}

export function splitIntoRows(photos: readonly Photo[], width: number): Photo[][] {
  if (photos.length === 0) return [];
  const rowPhotos = takeFirstRow(photos, width);
  return [rowPhotos, ...splitIntoRows(photos.slice(rowPhotos.length), width)];
}

function isLegible({ height, cells }: PhotoRow): boolean {
  return height >= MIN_HEIGHT_PX && cells.every(({ width }) => width >= MIN_WIDTH_PX);
}

function getAspectRatio({ width, height }: Photo): number {
  return Math.max(MIN_ASPECT_RATIO, Math.min(MAX_ASPECT_RATIO, width / height));
}
