import type { ProjectContent } from '@site-inspection/domain/project-content';
import type { ResizeOptions } from '../../../services/images';

/** Photos and map tiles together. With text and fonts, a report then stays under 20 MB and can be e-mailed. */
export const IMAGE_BUDGET_BYTES = 18_000_000;

const BASE_BYTES = 80_000;
const MAP_BYTES = 250_000;
const BYTES_PER_ISSUE = 2500;

interface PhotoTier extends ResizeOptions {
  averageByteCount: number;
}

export const COVER_TIER: PhotoTier = { maxLongEdge: 1400, quality: 0.7, averageByteCount: 200_000 };
/** No photo is made smaller than this, even if the report then exceeds its budget. */
const LOWEST_TIER: PhotoTier = { maxLongEdge: 640, quality: 0.5, averageByteCount: 32_000 };
const PHOTO_TIERS: readonly PhotoTier[] = [
  { maxLongEdge: 1024, quality: 0.65, averageByteCount: 110_000 },
  { maxLongEdge: 800, quality: 0.6, averageByteCount: 56_000 },
  LOWEST_TIER,
];

/** Returns the best tier at which `photoCount` average photos fit in `budgetBytes`. */
export function choosePhotoTier(budgetBytes: number, photoCount: number): PhotoTier {
  return PHOTO_TIERS.find((tier) => tier.averageByteCount * photoCount <= budgetBytes) ?? LOWEST_TIER;
}

export function estimateReportByteCount({ photos, issues }: ProjectContent, hasMap: boolean): number {
  const photoBytes = photos.length * choosePhotoTier(IMAGE_BUDGET_BYTES, 1).averageByteCount;
  const imageBytes = photoBytes + (photos.length > 0 ? COVER_TIER.averageByteCount : 0) + (hasMap ? MAP_BYTES : 0);
  return BASE_BYTES + issues.length * BYTES_PER_ISSUE + Math.min(imageBytes, IMAGE_BUDGET_BYTES);
}

export function countBase64Bytes(base64: string): number {
  return Math.floor((base64.length * 3) / 4);
}
