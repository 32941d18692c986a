import type { MapViewport } from '@site-inspection/domain/map-viewport';
import type { MapMarker, MapViewProps } from '@site-inspection/mobile/src/services/map';
import { type ReactNode, useCallback, useImperativeHandle, useRef } from 'react';
import { Pressable, View } from 'react-native';

/** Tests fire `press`, `longPress` and `viewportChange` on the test id `map`, and `drag` and `dragEnd` on a marker. */
export function TestMapView({ ref, initialViewport, markers = [], onViewportChange }: MapViewProps): ReactNode {
  const centerRef = useRef(initialViewport.center);
  const showViewport = useCallback(
    (viewport: MapViewport) => {
      centerRef.current = viewport.center;
      onViewportChange?.(viewport);
    },
    [onViewportChange],
  );
  useImperativeHandle(ref, () => ({ getCenter: () => centerRef.current, showViewport }), [showViewport]);
  return (
    <MapSurface onViewportChange={showViewport}>
      {markers.map((marker) => (
        <TestMarker key={marker.id} {...marker} />
      ))}
    </MapSurface>
  );
}

/** `fireEvent` calls the nearest ancestor's handler, so it finds `onViewportChange` here. */
function MapSurface({ children }: Pick<MapViewProps, 'onViewportChange'> & { children: ReactNode }): ReactNode {
  return <View testID="map">{children}</View>;
}

function TestMarker({ label, content, onPress }: MapMarker): ReactNode {
  return (
    <Pressable role={onPress ? 'button' : 'img'} aria-label={label} onPress={() => onPress?.()}>
      {content}
    </Pressable>
  );
}
