import type { Photo } from '@site-inspection/domain/records/photo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../ui/use-layout-size';
import { PhotoImage } from '../photos/photo-image';

/** Lays `photo` over the viewfinder. A landscape photo is turned, so that it lines up with the phone held sideways. */
export function PhotoOverlay({ photo, opacity, label }: { photo: Photo; opacity: number; label: string }): ReactNode {
  const [frame, handleLayout] = useLayoutSize();
  const turnedStyle = frame &&
    photo.width > photo.height && { width: frame.height, height: frame.width, transform: [{ rotate: '90deg' }] };
  return (
    <View accessible role="img" aria-label={label} onLayout={handleLayout} style={[styles.overlay, { opacity }]}>
      {frame && <PhotoImage photo={photo} size="preview" fit="contain" style={turnedStyle || frame} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
