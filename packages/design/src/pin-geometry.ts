import type { Risk } from '@site-inspection/domain/records/issue';

/** A pin's head fills a square of `PIN_WIDTH`. The tip of its tail is at (`PIN_WIDTH` / 2, `PIN_HEIGHT`). */
export const PIN_WIDTH = 40;
export const PIN_HEIGHT = 48;
export const PIN_OUTLINE_WIDTH = 2.5;
export const PIN_TAIL_PATH = 'M13 34H27L20 48Z';

/** A circle, a square, a diamond and an eight-pointed star: the outlines differ without color, also at 18 px. */
export const PIN_HEAD_PATHS: Record<Risk, string> = {
  low: 'M20 4A16 16 0 1 1 20 36A16 16 0 1 1 20 4Z',
  medium:
    'M12.5 4.5H27.5A8 8 0 0 1 35.5 12.5V27.5A8 8 0 0 1 27.5 35.5H12.5A8 8 0 0 1 4.5 27.5V12.5A8 8 0 0 1 12.5 4.5Z',
  high: 'M17 2.8A4.25 4.25 0 0 1 23 2.8L37.2 17A4.25 4.25 0 0 1 37.2 23L23 37.2A4.25 4.25 0 0 1 17 37.2L2.8 23A4.25 4.25 0 0 1 2.8 17Z',
  critical:
    'M20 6.5L27.3 2.4L29.5 10.5L37.6 12.7L33.5 20L37.6 27.3L29.5 29.5L27.3 37.6L20 33.5L12.7 37.6L10.5 29.5L2.4 27.3L6.5 20L2.4 12.7L10.5 10.5L12.7 2.4Z',
};

const FONT_SIZES_BY_DIGIT_COUNT = [15, 15, 14, 11, 9];
const MIN_FONT_SIZE = 7;

/** Returns the font size that fits `issueNumber` in the head, and the centered text's baseline origin. */
export function getPinNumberLayout(issueNumber: number): { x: number; y: number; fontSize: number } {
  const fontSize = FONT_SIZES_BY_DIGIT_COUNT[String(issueNumber).length] ?? MIN_FONT_SIZE;
  return { x: PIN_WIDTH / 2, y: PIN_WIDTH / 2 + fontSize * 0.36, fontSize };
}
