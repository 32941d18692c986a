import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import type { Coordinates } from '@site-inspection/domain/fields';
import { computeDistancePx, type MapViewport } from '@site-inspection/domain/map-viewport';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/context';
import type { MapMarker } from '../../services/map';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { Crosshair } from './crosshair';
import { MapAttribution, MapScale } from './map-scale';
import { useMapCamera } from './use-map-camera';
import { type MapLayers, useMapLayers } from './use-map-layers';
import { useOwnPosition } from './use-own-position';

interface PositionSheetProps {
  title: string;
  confirmLabel: string;
  initialViewport: MapViewport;
  getLayers: (center: Coordinates) => MapLayers;
  /** Shown for orientation. */
  markers?: readonly MapMarker[];
  /** Dropping it moves the crosshair there. */
  draggableMarker?: MapMarker;
  onConfirm: (position: Coordinates) => void;
  onClose: () => void;
}

/** A PositionSheet on the open project's imagery. */
export function ProjectPositionSheet(props: Omit<PositionSheetProps, 'getLayers'>): ReactNode {
  return <PositionSheet {...props} getLayers={useMapLayers()} />;
}

/** Picks a position by moving the map under a crosshair. */
export function PositionSheet({
  title,
  confirmLabel,
  initialViewport,
  getLayers,
  markers = [],
  draggableMarker,
  onConfirm,
  onClose,
}: PositionSheetProps): ReactNode {
  const { MapView } = useServices();
  const camera = useMapCamera(() => initialViewport);
  const ownPosition = useOwnPosition(camera);
  const { attribution, ...layers } = getLayers(camera.viewport.center);
  const [exactPosition, setExactPosition] = useState(initialViewport.center);

  function dropMarker(position: Coordinates): void {
    setExactPosition(position);
    camera.showViewport({ center: position, zoom: camera.viewport.zoom });
  }

  /** A map rounds its center to a pixel, which must not move a position that the user left alone. */
  function confirmPosition(): void {
    const center = camera.getCenter();
    onConfirm(computeDistancePx(center, exactPosition, camera.viewport.zoom) < 1.5 ? exactPosition : center);
  }

  const draggableMarkers = draggableMarker
    ? [{ ...draggableMarker, position: exactPosition, onDragEnd: dropMarker }]
    : [];
  return (
    <Sheet title={title} hasList onClose={onClose} footer={<Button label={confirmLabel} onPress={confirmPosition} />}>
      <Text color="textSecondary" style={styles.hint}>
        {draggableMarker
          ? 'Move the map under the crosshair, or hold the pin and drag it.'
          : 'Move the map until the crosshair is on the spot.'}
      </Text>
      <View style={styles.map}>
        <MapView {...camera.mapProps} {...layers} markers={[...markers, ...draggableMarkers, ...ownPosition.markers]} />
        <Crosshair />
        <MapAttribution text={attribution} />
        <View style={styles.button}>{ownPosition.button}</View>
        <View style={styles.scale}>
          <MapScale viewport={camera.viewport} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  map: { flex: 1, overflow: 'hidden', marginBottom: 4 },
  button: { position: 'absolute', top: 12, right: 12 },
  scale: { position: 'absolute', top: 12, left: SCREEN_MARGIN, pointerEvents: 'none' },
});
