import type { PhotoSize } from '@site-inspection/domain/media';
import type { Shape } from '@site-inspection/domain/records/markup';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useLayoutSize } from '../../ui/use-layout-size';
import { MarkupLayer } from '../markup/markup-layer';
import { fitImage, type ImageFit } from './fit-image';
import { PhotoImage } from './photo-image';

interface MarkedPhotoProps {
  photo: Photo;
  shapes?: readonly Shape[];
  size?: PhotoSize;
  fit?: ImageFit;
  /** Must give the photo its size. */
  style: StyleProp<ViewStyle>;
}

/** A photo with its markup. A photo that has shapes costs one Skia surface, so long lists use PhotoImage. */
export function MarkedPhoto({ photo, shapes = [], fit = 'cover', ...imageProps }: MarkedPhotoProps): ReactNode {
  const [frame, handleLayout] = useLayoutSize();
  return (
    <PhotoImage {...imageProps} photo={photo} fit={fit}>
      {shapes.length > 0 && (
        <View
          accessible
          role="img"
          aria-label={describeShapes(shapes)}
          onLayout={handleLayout}
          style={StyleSheet.absoluteFill}
        >
          {frame && <MarkupLayer shapes={shapes} imageBounds={fitImage(photo, frame, fit)} />}
        </View>
      )}
    </PhotoImage>
  );
}

function describeShapes(shapes: readonly Shape[]): string {
  const names = shapes.map((shape) => (shape.type === 'text' ? `“${shape.text}”` : shape.type));
  return `Markup: ${[...new Set(names)].join(', ')}`;
}
