import { OVERLAY_COLORS, RADII } from '@site-inspection/design/tokens';
import type { Coordinates } from '@site-inspection/domain/fields';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/context';
import type { MapMarker, MapShape } from '../../services/map';
import { OverlayTag } from '../../ui/tag';
import { Touchable } from '../../ui/touchable';
import { MapAttribution } from './map-scale';
import { SITE_ZOOM } from './use-map-camera';
import { useMapLayers } from './use-map-layers';

interface MiniMapProps {
  position: Coordinates;
  /** At most 48 pt square. */
  marker: ReactNode;
  /** `bottom` for a pin with a tail. */
  anchor?: MapMarker['anchor'];
  /** Must change when the look of `marker` does. */
  markerLabel?: string;
  shapes?: readonly MapShape[];
  label?: string;
  onPress?: () => void;
}

/** A map of one position that cannot be moved, for a detail screen. */
export function MiniMap({
  position: { lat, lng },
  marker,
  anchor = 'center',
  markerLabel = 'Position',
  shapes,
  label,
  onPress,
}: MiniMapProps): ReactNode {
  const { MapView } = useServices();
  const position = { lat, lng };
  const getLayers = useMapLayers();
  const { attribution, ...layers } = getLayers(position);
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={label ? `Map: ${label}` : 'Map of this position'}
      onPress={onPress}
      style={styles.frame}
    >
      <View aria-hidden style={styles.map}>
        <MapView
          key={`${lat},${lng}`}
          {...layers}
          initialViewport={{ center: position, zoom: SITE_ZOOM }}
          shapes={shapes}
          markers={[
            {
              id: 'position',
              position,
              label: markerLabel,
              content: marker,
              size: { width: 48, height: 48 },
              anchor,
              zIndex: 1,
            },
          ]}
        />
      </View>
      <View style={styles.labels}>{label ? <OverlayTag label={label} /> : null}</View>
      <MapAttribution text={attribution} />
    </Container>
  );
}

const styles = StyleSheet.create({
  frame: { height: 140, overflow: 'hidden', borderRadius: RADII.card, backgroundColor: OVERLAY_COLORS.gridBackground },
  map: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  labels: { flex: 1, alignItems: 'flex-end', justifyContent: 'flex-end', padding: 8, paddingBottom: 20 },
});
