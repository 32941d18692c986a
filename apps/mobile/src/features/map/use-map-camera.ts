import type { Coordinates } from '@site-inspection/domain/fields';
import type { MapViewport } from '@site-inspection/domain/map-viewport';
import { useEffect, useRef, useState } from 'react';
import type { MapHandle, MapViewProps } from '../../services/map';

/** About 200 m across a phone. */
export const SITE_ZOOM = 18;
/** Close enough to place a pin within a metre. */
export const PIN_ZOOM = 19;

export interface MapCamera {
  /** Where the map last came to rest. */
  viewport: MapViewport;
  getCenter: () => Coordinates;
  showViewport: (viewport: MapViewport) => void;
  mapProps: Pick<MapViewProps, 'ref' | 'initialViewport' | 'onViewportChange'>;
}

/** Follows and moves the MapView that receives `mapProps`. */
export function useMapCamera(getInitialViewport: () => MapViewport): MapCamera {
  const [handle, setHandle] = useState<MapHandle | null>(null);
  const [viewport, setViewport] = useState(getInitialViewport);
  // A request is state, so that one made before the map has mounted is not lost.
  const [requestedViewport, showViewport] = useState<MapViewport | null>(null);
  const appliedViewportRef = useRef<MapViewport | null>(null);
  useEffect(() => {
    if (!handle || !requestedViewport || appliedViewportRef.current === requestedViewport) return;
    appliedViewportRef.current = requestedViewport;
    handle.showViewport(requestedViewport);
  }, [handle, requestedViewport]);
  return {
    viewport,
    getCenter: () => handle?.getCenter() ?? viewport.center,
    showViewport,
    mapProps: { ref: setHandle, initialViewport: viewport, onViewportChange: setViewport },
  };
}
