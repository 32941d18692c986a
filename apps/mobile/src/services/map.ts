import type { Coordinates } from '@site-inspection/domain/fields';
import type { MapViewport } from '@site-inspection/domain/map-viewport';

/** The map fills its parent. */
export interface MapViewProps {
  initialViewport: MapViewport;
  onLongPress?: (position: Coordinates) => void;
}
