import { memo, type ReactNode, useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../services/map';
import { convertFromLatLng, convertToLatLng } from './map-region';

interface NativeMarkerProps {
  marker: MapMarker;
  onPress: (marker: MapMarker) => void;
}

export const NativeMarker = memo(function NativeMarker({ marker, onPress }: NativeMarkerProps): ReactNode {
  const { label, size, onDrag, onDragEnd } = marker;
  const markerRef = useRef<InstanceType<typeof Marker>>(null);
  const isAnchoredAtBottom = marker.anchor === 'bottom';

  // Android draws a bitmap of the view. `tracksViewChanges` refreshes it for a few frames after a layout and
  // then stops, so it misses a change that keeps the layout, such as a pin's color.
  useEffect(() => {
    if (Platform.OS === 'android') markerRef.current?.redraw();
  }, [label]);

  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      accessibilityLabel={label}
      coordinate={convertToLatLng(marker.position)}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: isAnchoredAtBottom ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: isAnchoredAtBottom ? -size.height / 2 : 0 }}
      zIndex={marker.zIndex}
      tracksViewChanges
      stopPropagation
      draggable={onDragEnd !== undefined}
      onPress={() => onPress(marker)}
      onDrag={({ nativeEvent }) => onDrag?.(convertFromLatLng(nativeEvent.coordinate))}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(convertFromLatLng(nativeEvent.coordinate))}
    >
      {/* Both platforms take the marker's size from its first child, so that view must not be flattened. */}
      <View
        collapsable={false}
        accessible
        aria-label={label}
        role={marker.onPress ? 'button' : 'img'}
        style={[size, { alignItems: 'center', justifyContent: isAnchoredAtBottom ? 'flex-end' : 'center' }]}
      >
        {marker.content}
      </View>
    </Marker>
  );
});
