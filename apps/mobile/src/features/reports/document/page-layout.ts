import type { PageLayout } from '../../../services/print';

export type PaperSize = 'a4' | 'letter';

const PIXELS_PER_POINT = 4 / 3;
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

export function getContentHeightPx(paperSize: PaperSize): number {
  const { height, margins } = PAGE_LAYOUTS[paperSize];
  return (height - margins.top - margins.bottom) * PIXELS_PER_POINT;
}

/** An estimate from the average width of a Latin character: the app has no font metrics. */
export function estimateLineCount(text: string, fontSizePx: number, widthPx = CONTENT_WIDTH_PX): number {
  if (text === '') return 0;
  const charactersPerLine = widthPx / (fontSizePx * 0.52);
  return text.split('\n').reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / charactersPerLine)), 0);
}
