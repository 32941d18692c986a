import { Canvas, Group, Image, Picture, useImage } from '@shopify/react-native-skia';
import type { PixelSize } from '@site-inspection/domain/media';
import type { Shape } from '@site-inspection/domain/records/markup';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { useServices } from '../../services/context';
import { fitImage } from '../photos/fit-image';
import { usePinchZoom } from '../photos/use-pinch-zoom';
import { useDrawingGesture } from './use-drawing-gesture';
import type { MarkupEditor } from './use-markup-editor';
import { useShapePictures } from './use-shape-pictures';

interface MarkupCanvasProps {
  editor: MarkupEditor;
  imageUri: string;
  imageSize: PixelSize;
  /** The size of the parent, which the canvas fills. */
  frame: PixelSize;
  onEditText: (shape: Shape) => void;
}

export function MarkupCanvas({ editor, imageUri, imageSize, frame, onEditText }: MarkupCanvasProps): ReactNode {
  const skiaImage = useImage(imageUri, useServices().monitoring.reportError);
  const image = fitImage(imageSize, frame, 'contain');
  const bounds = { frame, image };
  const { zoom, pinchGesture } = usePinchZoom(bounds);
  const { inactivePicture, activePicture, showActiveShape } = useShapePictures(
    editor.shapes,
    editor.selectedShape,
    image,
  );
  const drawingGesture = useDrawingGesture({ editor, bounds, zoom, showActiveShape, onEditText });
  const transform = useDerivedValue(() => {
    const { x, y, scale } = zoom.get();
    return [
      { translateX: x + (frame.width - image.width * scale) / 2 },
      { translateY: y + (frame.height - image.height * scale) / 2 },
      { scale },
    ];
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, drawingGesture)}>
      <View style={StyleSheet.absoluteFill}>
        <Canvas style={styles.canvas}>
          <Group transform={transform}>
            <Image image={skiaImage} x={0} y={0} width={image.width} height={image.height} fit="fill" />
            <Picture picture={inactivePicture} />
            <Picture picture={activePicture} />
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
