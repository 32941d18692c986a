import { useEffect } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from './clamp-number';
import { usePinchZoom } from './use-pinch-zoom';
import { moveZoom, NO_ZOOM, scaleZoom, type Zoom, type ZoomBounds } from './zoom-math';

const DOUBLE_TAP_SCALE = 3;
const TOUCH_SLOP = 12;
/** A released page is treated as if it kept its speed for this long. */
const PROJECTION_SECONDS = 0.25;
const ANIMATION = { duration: 200 };

export interface PagerOptions {
  index: number;
  pageCount: number;
  isZoomed: boolean;
  onIndexChange: (index: number) => void;
  onZoomChange: (isZoomed: boolean) => void;
  onTap: () => void;
}

interface PagerGesture {
  gesture: ComposedGesture;
  zoom: SharedValue<Zoom>;
  /** The index of the visible page, with a fraction during a swipe. */
  pagePosition: SharedValue<number>;
}

/** One finger changes the page, or pans a zoomed photo. Otherwise a vertical drag is left to the scroll view. */
export function usePagerGesture(
  bounds: ZoomBounds,
  { index, pageCount, isZoomed, onIndexChange, onZoomChange, onTap }: PagerOptions,
): PagerGesture {
  const { zoom, pinchGesture } = usePinchZoom(bounds);
  const pagePosition = useSharedValue(index);
  const { width } = bounds.frame;

  useEffect(() => pagePosition.set(withTiming(index, ANIMATION)), [pagePosition, index]);
  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming(NO_ZOOM, ANIMATION));
  }, [zoom, isZoomed]);

  pinchGesture.onEnd(() => {
    'worklet';
    scheduleOnRN(onZoomChange, zoom.get().scale > 1);
  });
  const panGesture = Gesture.Pan()
    .enabled(isZoomed)
    .onChange((event) => {
      if (event.numberOfPointers === 1) zoom.set(moveZoom(zoom.get(), { x: event.changeX, y: event.changeY }, bounds));
    });
  const swipeGesture = Gesture.Pan()
    .withTestId('swipe')
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .onUpdate((event) => pagePosition.set(clampNumber(index - event.translationX / width, -0.1, pageCount - 0.9)))
    .onEnd((event, isCompleted) => {
      const distance = isCompleted ? event.translationX + event.velocityX * PROJECTION_SECONDS : 0;
      const nextIndex = clampNumber(index - clampNumber(Math.round(distance / width), -1, 1), 0, pageCount - 1);
      pagePosition.set(withTiming(nextIndex, ANIMATION));
      if (nextIndex !== index) scheduleOnRN(onIndexChange, nextIndex);
    });
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(2 * TOUCH_SLOP)
    .onStart((event) => {
      if (!isZoomed) zoom.set(withTiming(scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, event, bounds), ANIMATION));
      scheduleOnRN(onZoomChange, !isZoomed);
    });
  const tapGesture = Gesture.Tap()
    .maxDistance(TOUCH_SLOP)
    .onStart(() => scheduleOnRN(onTap));

  const gesture = Gesture.Simultaneous(
    panGesture,
    swipeGesture,
    // A tap accepts two fingers and measures their midpoint, so it would also recognize a quick pinch.
    Gesture.Race(pinchGesture, Gesture.Exclusive(doubleTapGesture, tapGesture)),
  );
  return { gesture, zoom, pagePosition };
}
