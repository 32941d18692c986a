import { createPicture, type SkCanvas, Skia, type SkPicture } from '@shopify/react-native-skia';
import { OVERLAY_COLORS } from '@site-inspection/design/tokens';
import type { PixelSize } from '@site-inspection/domain/media';
import type { Shape } from '@site-inspection/domain/records/markup';
import { useCallback, useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { Rectangle } from '../photos/fit-image';
import { createStrokePaint, drawShapes } from './draw-shapes';
import { useLabelFonts } from './label-fonts';
import { getShapeBounds } from './shape-editing';

const SELECTION_PADDING = 10;

interface ShapePictures {
  /** Every shape except the selected one. */
  inactivePicture: SharedValue<SkPicture>;
  /** The selected shape, or the one under the finger. */
  activePicture: SharedValue<SkPicture>;
  /** Replaces `activePicture` with no React render. */
  showActiveShape: (shape: Shape | null) => void;
}

export function useShapePictures(
  shapes: readonly Shape[],
  selectedShape: Shape | null,
  { width, height }: PixelSize,
): ShapePictures {
  const fonts = useLabelFonts();
  const [emptyPicture] = useState(() => createPicture(() => undefined));
  const inactivePicture = useSharedValue(emptyPicture);
  const activePicture = useSharedValue(emptyPicture);

  const showActiveShape = useCallback(
    (shape: Shape | null) => {
      const picture = createPicture((canvas) => {
        if (!shape) return;
        drawShapes(canvas, [shape], { width, height }, fonts);
        if (shape.id === selectedShape?.id) drawSelectionBox(canvas, getShapeBounds(shape, { width, height }));
      });
      activePicture.set(picture);
    },
    [activePicture, selectedShape, width, height, fonts],
  );

  useEffect(() => {
    const inactiveShapes = shapes.filter((shape) => shape !== selectedShape);
    inactivePicture.set(createPicture((canvas) => drawShapes(canvas, inactiveShapes, { width, height }, fonts)));
    showActiveShape(selectedShape);
  }, [inactivePicture, showActiveShape, shapes, selectedShape, width, height, fonts]);

  return { inactivePicture, activePicture, showActiveShape };
}

/** White dashes on a dark line, which show on any photo. */
function drawSelectionBox(canvas: SkCanvas, { x, y, width, height }: Rectangle): void {
  const box = Skia.XYWHRect(
    x - SELECTION_PADDING,
    y - SELECTION_PADDING,
    width + 2 * SELECTION_PADDING,
    height + 2 * SELECTION_PADDING,
  );
  const dashPaint = createStrokePaint(OVERLAY_COLORS.text, 1.5);
  dashPaint.setPathEffect(Skia.PathEffect.MakeDash([6, 6]));
  canvas.drawRect(box, createStrokePaint(OVERLAY_COLORS.label, 3));
  canvas.drawRect(box, dashPaint);
}
