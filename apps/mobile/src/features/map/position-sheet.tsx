import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import type { Coordinates } from '@site-inspection/domain/fields';
import type { MapViewport } from '@site-inspection/domain/map-viewport';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/context';
import type { MapMarker } from '../../services/map';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { Crosshair } from './crosshair';
import { MapScale } from './map-scale';
import { useMapCamera } from './use-map-camera';
import type { MapLayers } from './use-map-layers';
import { useOwnPosition } from './use-own-position';

interface PositionSheetProps {
  title: string;
  confirmLabel: string;
  initialViewport: MapViewport;
  layers: MapLayers;
  /** Shown for orientation. */
  markers?: readonly MapMarker[];
  onConfirm: (position: Coordinates) => void;
  onClose: () => void;
}

/** Picks a position by moving the map under a crosshair. */
export function PositionSheet({
  title,
  confirmLabel,
  initialViewport,
  layers: { attribution, ...layers },
  markers = [],
  onConfirm,
  onClose,
}: PositionSheetProps): ReactNode {
  const { MapView } = useServices();
  const camera = useMapCamera(() => initialViewport);
  const ownPosition = useOwnPosition(camera);
  return (
    <Sheet
      title={title}
      hasList
      onClose={onClose}
      footer={<Button label={confirmLabel} onPress={() => onConfirm(camera.getCenter())} />}
    >
      <Text color="textSecondary" style={styles.hint}>
        Move the map until the crosshair is on the spot.
      </Text>
      <View style={styles.map}>
        <MapView {...camera.mapProps} {...layers} markers={[...markers, ...ownPosition.markers]} />
        <Crosshair />
        <View style={styles.button}>{ownPosition.button}</View>
        <View style={styles.scale}>
          <MapScale viewport={camera.viewport} attribution={attribution} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  map: { flex: 1, overflow: 'hidden' },
  button: { position: 'absolute', top: 12, right: 12 },
  scale: { position: 'absolute', top: 12, left: SCREEN_MARGIN, right: 72, pointerEvents: 'none' },
});
