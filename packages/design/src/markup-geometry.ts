import type { PixelSize } from '@site-inspection/domain/media';
import type { Shape } from '@site-inspection/domain/records/markup';
import { estimateTextWidthEm } from './text-width';
import { COLORS, OVERLAY_COLORS } from './tokens';

type Point = [x: number, y: number];

const ARROW_HEAD_ANGLE_RADIANS = Math.PI / 5.5;
/** In stroke widths. */
const ARROW_HEAD_LENGTH = 6;
const FONT_SIZE_IN_STROKE_WIDTHS = 4.5;
/** On both sides together. */
const LABEL_PADDING_EM = 1.1;

/** A text shape: `text` is centered on (`x`, `y`) in a filled, rounded box. */
export interface TextLabel extends PixelSize {
  x: number;
  y: number;
  radius: number;
  fontSize: number;
  /** Distance from `y` down to the baseline. */
  baselineOffset: number;
  text: string;
  textColor: string;
}

export function getStrokeWidth(shape: Pick<Shape, 'stroke'>, image: PixelSize): number {
  return (shape.stroke / 1000) * Math.max(image.width, image.height);
}

/** Returns the SVG path data, in pixels of `image`, to stroke with round caps and joins. Empty for text. */
export function buildShapePath(shape: Shape, image: PixelSize): string {
  const points = shape.points.map(([x, y]): Point => [x * image.width, y * image.height]);
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end) return '';
  switch (shape.type) {
    case 'arrow':
      return buildArrowPath(start, end, getStrokeWidth(shape, image));
    case 'rectangle':
      return `M${formatNumbers(start)}H${formatNumbers([end[0]])}V${formatNumbers([end[1]])}H${formatNumbers([start[0]])}Z`;
    case 'ellipse':
      return buildEllipsePath(start, end);
    case 'freehand':
      return `M${formatNumbers(start)}${buildCurves(points)}L${formatNumbers(end)}`;
    case 'text':
      return '';
  }
}

/** Estimates the text width without font metrics, so that every renderer draws the same box, inside `image`. */
export function layOutTextLabel(shape: Shape, image: PixelSize): TextLabel {
  const text = (shape.text ?? '').replace(/\s+/g, ' ');
  const widthEm = estimateTextWidthEm(text, 700) + LABEL_PADDING_EM;
  const fontSize = Math.min(getStrokeWidth(shape, image) * FONT_SIZE_IN_STROKE_WIDTHS, image.width / widthEm);
  const width = widthEm * fontSize;
  const height = fontSize * 1.7;
  const [x, y] = shape.points[0] ?? [0.5, 0.5];
  return {
    x: Math.max(width / 2, Math.min(image.width - width / 2, x * image.width)),
    y: Math.max(height / 2, Math.min(image.height - height / 2, y * image.height)),
    width,
    height,
    radius: fontSize * 0.35,
    fontSize,
    baselineOffset: fontSize * 0.35,
    text,
    textColor: isLightColor(shape.color) ? COLORS.light.text : OVERLAY_COLORS.text,
  };
}

function buildArrowPath(tail: Point, tip: Point, strokeWidth: number): string {
  const angle = Math.atan2(tail[1] - tip[1], tail[0] - tip[0]);
  const headLength = Math.min(strokeWidth * ARROW_HEAD_LENGTH, Math.hypot(tail[0] - tip[0], tail[1] - tip[1]) * 0.6);
  const [left, right] = [angle - ARROW_HEAD_ANGLE_RADIANS, angle + ARROW_HEAD_ANGLE_RADIANS].map((wingAngle) =>
    formatNumbers([tip[0] + headLength * Math.cos(wingAngle), tip[1] + headLength * Math.sin(wingAngle)]),
  );
  return `M${formatNumbers(tail)}L${formatNumbers(tip)}M${left}L${formatNumbers(tip)}L${right}`;
}

function buildEllipsePath([startX, startY]: Point, [endX, endY]: Point): string {
  const radii = formatNumbers([Math.abs(endX - startX) / 2, Math.abs(endY - startY) / 2]);
  const first = formatNumbers([startX, (startY + endY) / 2]);
  const second = formatNumbers([endX, (startY + endY) / 2]);
  return `M${first}A${radii} 0 0 1 ${second}A${radii} 0 0 1 ${first}Z`;
}

/** Each inner point is the control point of a curve that ends halfway to the next point. */
function buildCurves(points: readonly Point[]): string {
  const curves = points.slice(1, -1).map(([x, y], index) => {
    const [nextX, nextY] = points[index + 2] ?? [x, y];
    return `Q${formatNumbers([x, y, (x + nextX) / 2, (y + nextY) / 2])}`;
  });
  return curves.join('');
}

function isLightColor(hexColor: string): boolean {
  const rgb = parseInt(hexColor.slice(1), 16);
  return 0.299 * (rgb >> 16) + 0.587 * ((rgb >> 8) & 255) + 0.114 * (rgb & 255) > 135;
}

function formatNumbers(values: readonly number[]): string {
  return values.map((value) => Math.round(value * 100) / 100).join(' ');
}
