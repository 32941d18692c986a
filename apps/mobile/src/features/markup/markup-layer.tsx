import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import type { Shape } from '@site-inspection/domain/records/markup';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Rectangle } from '../photos/fit-image';
import { drawShapes } from './draw-shapes';
import { useLabelFonts } from './label-fonts';

interface MarkupLayerProps {
  shapes: readonly Shape[];
  /** Where the photo is in the parent view. */
  imageBounds: Rectangle;
}

/** Fills its parent and draws saved markup. */
export function MarkupLayer({ shapes, imageBounds: { x, y, width, height } }: MarkupLayerProps): ReactNode {
  const fonts = useLabelFonts();
  const picture = useMemo(
    () =>
      createPicture((canvas) => {
        canvas.translate(x, y);
        drawShapes(canvas, shapes, { width, height }, fonts);
      }),
    [shapes, x, y, width, height, fonts],
  );
  return (
    <Canvas style={styles.canvas}>
      <Picture picture={picture} />
    </Canvas>
  );
}

const styles = StyleSheet.create({ canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
