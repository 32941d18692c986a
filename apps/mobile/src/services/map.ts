import type { Coordinates, GeoPoint } from '@site-inspection/domain/fields';
import type { MapViewport } from '@site-inspection/domain/map-viewport';
import type { PixelSize } from '@site-inspection/domain/media';
import type { ReactNode, Ref } from 'react';

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** Read by screen readers. Android redraws `content` only when `label` or `size` changes. */
  label: string;
  /** Centered in a box of `size`, which is also the touch target. It must not load anything asynchronously. */
  content: ReactNode;
  size: PixelSize;
  /** The point of the box that is at `position`. With `bottom`, `content` is aligned to that edge. */
  anchor: 'center' | 'bottom';
  zIndex: number;
  onPress?: () => void;
  /** Called during a drag. `position` must not change before `onDragEnd`. */
  onDrag?: (position: Coordinates) => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Coordinates) => void;
}

/** A line, or with `isClosed` a filled polygon, in the measurement color. */
export interface MapShape {
  id: string;
  points: readonly GeoPoint[];
  isClosed: boolean;
}

export interface LocalTiles {
  /** Ends with a slash, and holds `{z}/{x}/{y}` files with no extension. */
  directoryUri: string;
  /** Above this zoom, its tiles are enlarged. */
  maxZoom: number;
  /** The files are read again when this changes. */
  revision: string;
}

export interface MapHandle {
  /** Is current during a gesture too. */
  getCenter: () => Coordinates;
  showViewport: (viewport: MapViewport) => void;
}

/** The map fills its parent. North is always up. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialViewport: MapViewport;
  /** What shows where `tiles` has none: the platform's online imagery, or the grey grid. */
  background: 'satellite' | 'grid';
  tiles: LocalTiles | null;
  markers?: readonly MapMarker[];
  shapes?: readonly MapShape[];
  /** Called when the map comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Not called for a press on a marker that has `onPress`. */
  onPress?: (position: Coordinates) => void;
  onLongPress?: (position: Coordinates) => void;
}
