import { deriveMarkupId } from '@site-inspection/domain/derived-ids';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../ui/use-layout-size';
import { MarkedPhoto } from '../photos/marked-photo';
import { useRecord } from '../workspaces/workspace-context';

/** Overlays the viewfinder with `photo` and its markup. A landscape photo is rotated to match a phone held sideways. */
export function PhotoOverlay({ photo, opacity, label }: { photo: Photo; opacity: number; label: string }): ReactNode {
  const markup = useRecord('markups', deriveMarkupId(photo.id));
  const [frame, handleLayout] = useLayoutSize();
  const rotatedStyle = frame &&
    photo.width > photo.height && { width: frame.height, height: frame.width, transform: [{ rotate: '90deg' }] };
  return (
    <View accessible role="img" aria-label={label} onLayout={handleLayout} style={[styles.overlay, { opacity }]}>
      {frame && (
        <MarkedPhoto photo={photo} shapes={markup?.shapes} size="preview" fit="contain" style={rotatedStyle || frame} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
