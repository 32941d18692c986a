import type { FontWeight } from './tokens';

/** Advance widths in em, slightly above the average of each class in Inter Regular and the system's fallback fonts. */
const CHARACTER_WIDTHS: readonly [pattern: RegExp, widthEm: number][] = [
  [/[ijlI .,:;'’!|·\u00A0]/, 0.28],
  [/[frt()/]/, 0.37],
  [/[1-]/, 0.45],
  [/[mw]/, 0.88],
  [/[a-z]/, 0.59],
  [/[\d\u0430-\u045F\u0E00-\u0E30\u0E32\u0E40-\u0E46]/, 0.63],
  [/[\u0300-\u036F\u064B-\u065F\u0E31-\u0E4E]/, 0],
  [/[\u0590-\u06FF]/, 0.56],
  [/[MW@%…—\u2E80-\uD7FF\uF900-\uFFEF]/, 1],
  [/[\u2600-\u27BF\u{10000}-\u{10FFFF}]/u, 1.25],
];
const DEFAULT_WIDTH_EM = 0.72;
const WEIGHT_FACTORS: Record<FontWeight, number> = { 400: 1, 500: 1.02, 600: 1.04, 700: 1.06 };

/** Needs no font metrics, so that the phone, the PDF and the link page compute the same width. */
export function estimateTextWidthEm(text: string, fontWeight: FontWeight): number {
  return Array.from(text).reduce((sum, character) => sum + getWidthEm(character), 0) * WEIGHT_FACTORS[fontWeight];
}

function getWidthEm(character: string): number {
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH_EM;
}
