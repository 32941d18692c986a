import type { PixelSize } from '@site-inspection/domain/media';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { clampNumber } from './clamp-number';
import { fitImage } from './fit-image';
import { PhotoPage } from './photo-page';
import { type PagerOptions, usePagerGesture } from './use-pager-gesture';
import type { PhotoIndex } from './use-photo-index';
import { NO_ZOOM, type Zoom } from './zoom-math';

const PAGE_GAP = 16;

interface PhotoPagerProps extends Omit<PagerOptions, 'pageCount'> {
  photos: readonly Photo[];
  /** Without it, no markup is shown. */
  shapesByPhotoId?: PhotoIndex['shapesByPhotoId'];
  frame: PixelSize;
}

/** Shows `photos[index]`. Only it and its two neighbors are mounted. */
export function PhotoPager({ photos, shapesByPhotoId, frame, ...options }: PhotoPagerProps): ReactNode {
  const { index, isZoomed, onIndexChange } = options;
  const image = fitImage(photos[index] ?? frame, frame, 'contain');
  const { gesture, zoom, pagePosition } = usePagerGesture({ frame, image }, { ...options, pageCount: photos.length });

  function stepPage({ nativeEvent }: AccessibilityActionEvent): void {
    onIndexChange(clampNumber(index + (nativeEvent.actionName === 'increment' ? 1 : -1), 0, photos.length - 1));
  }

  function renderPage(pageIndex: number): ReactNode {
    const photo = photos[pageIndex];
    if (!photo) return null;
    const isCurrent = pageIndex === index;
    return (
      <MovingPage
        key={photo.id}
        pageIndex={pageIndex}
        pagePosition={pagePosition}
        width={frame.width}
        zoom={isCurrent ? zoom : null}
      >
        <PhotoPage photo={photo} shapes={shapesByPhotoId?.get(photo.id)} isZoomed={isCurrent && isZoomed} />
      </MovingPage>
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-valuetext={`Photo ${index + 1} of ${photos.length}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={stepPage}
        style={[styles.frame, frame]}
      >
        {[index - 1, index, index + 1].map(renderPage)}
      </View>
    </GestureDetector>
  );
}

interface MovingPageProps {
  pageIndex: number;
  pagePosition: SharedValue<number>;
  width: number;
  /** Null for a neighbor. */
  zoom: SharedValue<Zoom> | null;
  children: ReactNode;
}

function MovingPage({ pageIndex, pagePosition, width, zoom, children }: MovingPageProps): ReactNode {
  const style = useAnimatedStyle(() => {
    const { x, y, scale } = zoom ? zoom.get() : NO_ZOOM;
    const pageOffset = (pageIndex - pagePosition.get()) * (width + PAGE_GAP);
    return { transform: [{ translateX: pageOffset + x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View aria-hidden={zoom === null} style={[StyleSheet.absoluteFill, style]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
