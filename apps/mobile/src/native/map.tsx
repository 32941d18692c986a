import type { PixelSize } from '@site-inspection/domain/media';
import { MAX_MAP_ZOOM } from '@site-inspection/domain/tile-math';
import { type ReactNode, useCallback, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type LatLng, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapMarker, MapViewProps } from '../services/map';
import { NativeMarker } from './map-marker';
import { MapOverlays } from './map-overlays';
import { convertFromLatLng, convertFromRegion, convertToRegion } from './map-region';

const ANIMATION_DURATION_MS = 300;
/** iOS reports a marker's press to the map too, once its double-tap recognizer has failed. */
const DUPLICATE_PRESS_WINDOW_MS = 600;

export function NativeMapView(props: MapViewProps): ReactNode {
  const [size, setSize] = useState<PixelSize | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden map has no size, and must keep its viewport.
        if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <SizedMapView {...props} size={size} />}
    </View>
  );
}

function SizedMapView({
  ref,
  size,
  initialViewport,
  background,
  tiles,
  markers = [],
  shapes,
  onViewportChange,
  onPress,
  onLongPress,
}: MapViewProps & { size: PixelSize }): ReactNode {
  const mapRef = useRef<MapView>(null);
  const centerRef = useRef(initialViewport.center);
  const isReadyRef = useRef(false);
  const markerPressTimeRef = useRef(0);
  const isMotionReduced = useReducedMotion();
  const [initialRegion] = useState(() => convertToRegion(initialViewport, size));
  const requestedRegionRef = useRef(initialRegion);

  useImperativeHandle(
    ref,
    () => ({
      getCenter: () => centerRef.current,
      showViewport(viewport) {
        centerRef.current = viewport.center;
        requestedRegionRef.current = convertToRegion(viewport, size);
        if (!isReadyRef.current) return;
        // Google Maps rejects a duration of 0.
        mapRef.current?.animateToRegion(requestedRegionRef.current, isMotionReduced ? 1 : ANIMATION_DURATION_MS);
      },
    }),
    [size, isMotionReduced],
  );

  function handleReady(): void {
    if (isReadyRef.current) return;
    isReadyRef.current = true;
    if (requestedRegionRef.current !== initialRegion) mapRef.current?.animateToRegion(requestedRegionRef.current, 1);
  }

  /** Until it is ready, iOS reports its default region. */
  function handleRegionChange(region: Region): void {
    if (isReadyRef.current) centerRef.current = convertFromLatLng(region);
  }

  function handleRegionChangeComplete(region: Region): void {
    centerRef.current = convertFromLatLng(region);
    onViewportChange?.(convertFromRegion(region, size));
  }

  const handleMarkerPress = useCallback((marker: MapMarker) => {
    if (marker.onPress && Platform.OS === 'ios') markerPressTimeRef.current = Date.now();
    marker.onPress?.();
  }, []);

  function handlePress({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    const isDuplicate = Date.now() - markerPressTimeRef.current < DUPLICATE_PRESS_WINDOW_MS;
    markerPressTimeRef.current = 0;
    if (!isDuplicate) onPress?.(convertFromLatLng(nativeEvent.coordinate));
  }

  // Only Android has the type `none`. On iOS the grid layer replaces the standard map.
  const hiddenMapType = Platform.OS === 'android' ? 'none' : 'standard';
  return (
    <MapView
      ref={mapRef}
      mapType={background === 'satellite' ? 'satellite' : hiddenMapType}
      initialRegion={initialRegion}
      maxZoomLevel={MAX_MAP_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onMapReady={handleReady}
      onRegionChange={handleRegionChange}
      onRegionChangeComplete={handleRegionChangeComplete}
      onPress={handlePress}
      // Neither platform reports a press for a double tap.
      onDoublePress={handlePress}
      onLongPress={({ nativeEvent }) => onLongPress?.(convertFromLatLng(nativeEvent.coordinate))}
      style={StyleSheet.absoluteFill}
    >
      <MapOverlays background={background} tiles={tiles} shapes={shapes} />
      {markers.map((marker) => (
        // An iOS marker grows with its view but never shrinks, so another size is another marker.
        <NativeMarker key={`${marker.id}/${marker.size.width}`} marker={marker} onPress={handleMarkerPress} />
      ))}
    </MapView>
  );
}
