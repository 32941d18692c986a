import {
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkTypefaceFontProvider,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import {
  buildShapePath,
  getStrokeWidth,
  layOutTextLabel,
  type TextLabel,
} from '@site-inspection/design/markup-geometry';
import type { PixelSize } from '@site-inspection/domain/media';
import type { Shape } from '@site-inspection/domain/records/markup';
import { LABEL_FONT_FAMILY } from './label-fonts';

/** Wide enough that no label wraps. */
const PARAGRAPH_WIDTH = 100_000;

/** Draws over an image whose top left corner is the origin, for screens and exports. Null `fonts` omits glyphs. */
export function drawShapes(
  canvas: SkCanvas,
  shapes: readonly Shape[],
  image: PixelSize,
  fonts: SkTypefaceFontProvider | null,
): void {
  for (const shape of shapes) {
    if (shape.type === 'text') drawLabel(canvas, layOutTextLabel(shape, image), shape.color, fonts);
    else drawPath(canvas, buildShapePath(shape, image), createStrokePaint(shape.color, getStrokeWidth(shape, image)));
  }
}

export function createStrokePaint(color: string, strokeWidth: number): SkPaint {
  const paint = createFillPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(strokeWidth);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

function createFillPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  return paint;
}

function drawPath(canvas: SkCanvas, pathData: string, paint: SkPaint): void {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (!path) throw new Error(`pathData ${pathData} is not valid SVG path data`);
  canvas.drawPath(path, paint);
}

function drawLabel(canvas: SkCanvas, label: TextLabel, color: string, fonts: SkTypefaceFontProvider | null): void {
  const { x, y, width, height, radius, fontSize } = label;
  const box = Skia.XYWHRect(x - width / 2, y - height / 2, width, height);
  canvas.drawRRect(Skia.RRectXY(box, radius, radius), createFillPaint(color));
  if (!fonts) return;

  // Unlike drawText, a paragraph shapes text and takes missing glyphs from the system fonts.
  const paragraph = Skia.ParagraphBuilder.Make({}, fonts)
    .pushStyle({
      color: Skia.Color(label.textColor),
      fontFamilies: [LABEL_FONT_FAMILY],
      fontSize,
      fontStyle: { weight: 700 },
    })
    .addText(label.text)
    .build();
  paragraph.layout(PARAGRAPH_WIDTH);
  const [line] = paragraph.getLineMetrics();
  if (!line) return;
  canvas.save();
  canvas.translate(x, y + label.baselineOffset);
  // The box has an estimated width, which the glyphs of a fallback font can exceed.
  canvas.scale(Math.min(1, (width - radius) / line.width), 1);
  paragraph.paint(canvas, -line.width / 2, -line.baseline);
  canvas.restore();
}
