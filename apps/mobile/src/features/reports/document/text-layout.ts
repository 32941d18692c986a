import { estimateTextWidthEm } from '@site-inspection/design/text-width';
import type { FontWeight } from '@site-inspection/design/tokens';
import { CONTENT_WIDTH_PX } from './page-layout';

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
  fontWeight: FontWeight;
}

/** The styles of text that can wrap. The stylesheet and the height estimates both read them. */
export const TEXT_STYLES = {
  subtitle: { fontSize: 23, lineHeight: 30, fontWeight: 400 },
  subheading: { fontSize: 19, lineHeight: 25, fontWeight: 600 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: 600 },
  body: { fontSize: 13, lineHeight: 19, fontWeight: 400 },
  strongBody: { fontSize: 13, lineHeight: 19, fontWeight: 600 },
  note: { fontSize: 11.5, lineHeight: 17, fontWeight: 400 },
  caption: { fontSize: 10.5, lineHeight: 14, fontWeight: 600 },
  photoDetails: { fontSize: 10, lineHeight: 14, fontWeight: 400 },
} satisfies Record<string, TextStyle>;

export function formatFontCss({ fontSize, lineHeight, fontWeight }: TextStyle): string {
  return `font-size: ${fontSize}px; line-height: ${lineHeight}px; font-weight: ${fontWeight};`;
}

/** Returns 0 for empty `text`. The web view that prints runs no script, so the app cannot measure text there. */
export function estimateTextHeightPx(text: string, style: TextStyle, widthPx = CONTENT_WIDTH_PX): number {
  if (text === '') return 0;
  const lineCounts = text.split('\n').map((line) => countWrappedLines(line, style, widthPx / style.fontSize));
  return lineCounts.reduce((sum, lineCount) => sum + lineCount) * style.lineHeight;
}

/** Wraps at spaces. A longer word, such as a sentence in Chinese or Thai, wraps anywhere. */
function countWrappedLines(text: string, { fontWeight }: TextStyle, lineWidthEm: number): number {
  const spaceWidthEm = estimateTextWidthEm(' ', fontWeight);
  let lineCount = 1;
  let offsetEm = 0;
  for (const word of text.split(' ')) {
    const wordWidthEm = estimateTextWidthEm(word, fontWeight);
    if (offsetEm > 0 && offsetEm + wordWidthEm > lineWidthEm) {
      lineCount += 1;
      offsetEm = 0;
    }
    lineCount += Math.floor(wordWidthEm / lineWidthEm);
    offsetEm += (wordWidthEm % lineWidthEm) + spaceWidthEm;
  }
  return lineCount;
}
