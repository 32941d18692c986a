import type { PageLayout } from '../../../services/print';

export type PaperSize = 'a4' | 'letter';

const PIXELS_PER_POINT = 4 / 3;
/** Absorbs one underestimated line. Also, iOS adds a blank page after a full one. */
const RESERVED_HEIGHT_PX = 20;
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'PR', 'CL', 'CO', 'CR', 'GT', 'PA', 'SV', 'NI', 'VE', 'BZ'];

/** 510 pt, on both paper sizes. */
export const CONTENT_WIDTH_PX = 680;

export const PAGE_LAYOUTS: Record<PaperSize, PageLayout> = {
  a4: { width: 595, height: 842, margins: { top: 42, right: 42, bottom: 60, left: 43 } },
  letter: { width: 612, height: 792, margins: { top: 42, right: 51, bottom: 60, left: 51 } },
};

/** `regionCode` is an ISO 3166-1 alpha-2 code. */
export function getPaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4';
}

/** The height that blocks may fill. */
export function getContentHeightPx(paperSize: PaperSize): number {
  const { height, margins } = PAGE_LAYOUTS[paperSize];
  return (height - margins.top - margins.bottom) * PIXELS_PER_POINT - RESERVED_HEIGHT_PX;
}
