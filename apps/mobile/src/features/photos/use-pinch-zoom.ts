import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { Point } from './fit-image';
import { moveZoom, NO_ZOOM, scaleZoom, type Zoom, type ZoomBounds } from './zoom-math';

/** Two fingers zoom and move the image, on the UI thread. */
export function usePinchZoom(bounds: ZoomBounds): { zoom: SharedValue<Zoom>; pinchGesture: PinchGesture } {
  const zoom = useSharedValue(NO_ZOOM);
  const lastFocus = useSharedValue<Point | null>(null);
  const pinchGesture = Gesture.Pinch()
    .withTestId('zoom')
    .onStart(() => lastFocus.set(null))
    .onChange((event) => {
      // The focal point jumps when a finger lifts or lands.
      const focus = event.numberOfPointers === 2 ? { x: event.focalX, y: event.focalY } : null;
      const previous = lastFocus.get() ?? focus;
      lastFocus.set(focus);
      if (!focus || !previous) return;
      const scaled = scaleZoom(zoom.get(), event.scaleChange, previous, bounds);
      zoom.set(moveZoom(scaled, { x: focus.x - previous.x, y: focus.y - previous.y }, bounds));
    });
  return { zoom, pinchGesture };
}
