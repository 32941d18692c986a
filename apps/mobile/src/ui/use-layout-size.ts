import type { PixelSize } from '@site-inspection/domain/media';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's size, which is null before its first layout, and the view's `onLayout`. */
export function useLayoutSize(): [PixelSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<PixelSize | null>(null);
  return [size, ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })];
}
