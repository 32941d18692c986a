import { OVERLAY_COLORS } from '@site-inspection/design/tokens';
import type { Coordinates } from '@site-inspection/domain/fields';
import { MAX_MAP_ZOOM } from '@site-inspection/domain/tile-math';
import type { MapHandle, MapMarker, MapShape, MapViewProps } from '@site-inspection/mobile/src/services/map';
import * as Leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { createPortal } from 'react-dom';

const GRID_LINE = `${OVERLAY_COLORS.gridLine} 1px, transparent 1px`;
const GRID_BACKGROUND = `linear-gradient(${GRID_LINE}) 0 0 / 64px 64px, linear-gradient(90deg, ${GRID_LINE}) 0 0 / 64px 64px ${OVERLAY_COLORS.gridBackground}`;

/** A browser has no platform imagery, so both backgrounds are the grid. */
export function PreviewMapView({
  ref,
  initialViewport,
  tiles,
  markers = [],
  shapes,
  ...listeners
}: MapViewProps): ReactNode {
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const [{ center, zoom }] = useState(initialViewport);
  const mountMap = useCallback(
    (element: HTMLDivElement) => {
      const createdMap = Leaflet.map(element, {
        center,
        zoom,
        maxZoom: MAX_MAP_ZOOM,
        zoomSnap: 0,
        tapHold: true,
        doubleClickZoom: false,
        zoomControl: false,
        attributionControl: false,
        fadeAnimation: false,
        zoomAnimation: false,
      });
      const observer = new ResizeObserver(() => element.clientWidth > 0 && createdMap.invalidateSize());
      observer.observe(element);
      setMap(createdMap);
      return () => {
        observer.disconnect();
        createdMap.remove();
      };
    },
    [center, zoom],
  );
  useImperativeHandle<MapHandle | null, MapHandle | null>(
    ref,
    () =>
      map && {
        getCenter: () => convertPosition(map.getCenter()),
        showViewport: (viewport) => void map.setView(viewport.center, viewport.zoom, { animate: false }),
      },
    [map],
  );

  const { onPress, onLongPress, onViewportChange } = listeners;
  useEffect(() => {
    if (!map) return;
    const handlers: Leaflet.LeafletEventHandlerFnMap = {
      click: (event) => onPress?.(convertPosition(event.latlng)),
      contextmenu: (event) => onLongPress?.(convertPosition(event.latlng)),
      moveend: () => onViewportChange?.({ center: convertPosition(map.getCenter()), zoom: map.getZoom() }),
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map, onPress, onLongPress, onViewportChange]);

  const { directoryUri, maxZoom, revision } = tiles ?? {};
  useEffect(() => {
    if (!map || !directoryUri) return;
    const layer = Leaflet.tileLayer(`${directoryUri}{z}/{x}/{y}`, {
      maxNativeZoom: maxZoom,
      maxZoom: MAX_MAP_ZOOM,
    }).addTo(map);
    return () => void layer.remove();
  }, [map, directoryUri, maxZoom, revision]);

  useEffect(() => {
    if (!map || !shapes) return;
    const layer = Leaflet.layerGroup(shapes.map(createShapeLayer)).addTo(map);
    return () => void layer.remove();
  }, [map, shapes]);

  return (
    <>
      <div
        ref={mountMap}
        style={{ position: 'absolute', inset: 0, zIndex: 0, outline: 0, background: GRID_BACKGROUND }}
      />
      {map && markers.map((marker) => <PreviewMarker key={marker.id} map={map} marker={marker} />)}
    </>
  );
}

function PreviewMarker({ map, marker }: { map: Leaflet.Map; marker: MapMarker }): ReactNode {
  const {
    position: { lat, lng },
    size: { width, height },
    anchor,
    zIndex,
  } = marker;
  const [element] = useState(() => document.createElement('div'));
  const draggable = marker.onDragEnd !== undefined;
  const interactive = draggable || marker.onPress !== undefined;
  const handlePress = useEffectEvent(() => marker.onPress?.());
  const handleDrag = useEffectEvent((position: Leaflet.LatLng) => marker.onDrag?.(convertPosition(position)));
  const handleDragEnd = useEffectEvent((position: Leaflet.LatLng) => marker.onDragEnd?.(convertPosition(position)));

  useEffect(() => {
    const icon = Leaflet.divIcon({
      html: element,
      className: '',
      iconSize: [width, height],
      iconAnchor: [width / 2, anchor === 'bottom' ? height : height / 2],
    });
    const layer = Leaflet.marker([lat, lng], {
      icon,
      draggable,
      interactive,
      keyboard: false,
      zIndexOffset: zIndex * 1000,
    });
    layer.on({
      click: () => handlePress(),
      drag: () => handleDrag(layer.getLatLng()),
      dragend: () => handleDragEnd(layer.getLatLng()),
    });
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, element, lat, lng, width, height, anchor, zIndex, draggable, interactive]);

  return createPortal(
    <div
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.label}
      style={{
        width,
        height,
        display: 'flex',
        justifyContent: 'center',
        alignItems: anchor === 'bottom' ? 'end' : 'center',
      }}
    >
      {marker.content}
    </div>,
    element,
  );
}

function createShapeLayer({ points, isClosed }: MapShape): Leaflet.Layer {
  const style = { color: OVERLAY_COLORS.measurement, weight: 3, fillOpacity: 0.25, interactive: false };
  return isClosed ? Leaflet.polygon([...points], style) : Leaflet.polyline([...points], style);
}

function convertPosition(position: Leaflet.LatLng): Coordinates {
  const { lat, lng } = position.wrap();
  return { lat, lng };
}
