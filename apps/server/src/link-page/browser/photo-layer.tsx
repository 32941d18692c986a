/** @jsxImportSource preact */
import camera from '@lucide/icons/icons/camera';
import { Icon } from '@site-inspection/design/html/icon';
import { formatCount } from '@site-inspection/domain/format-text';
import L from 'leaflet';
import type { MapData } from '../map-data';
import { addClusterLayer } from './cluster-layer';
import { renderElement } from './render-element';

/** Leaflet orders markers by their y pixel. This offset keeps photos below every issue pin. */
const Z_INDEX_OFFSET = -10_000;

/** Each cluster links to the gallery, filtered to the bounds of its photos. */
export function addPhotoLayer(map: L.Map, data: MapData, basePath: string): void {
  addClusterLayer(map, {
    items: data.photo_positions,
    getPosition: (position) => position,
    originLng: data.center[1],
    radiusPx: 110,
    createMarker(position, photoPositions) {
      const area = L.latLngBounds(photoPositions).toBBoxString();
      const html = renderElement(
        <a
          href={`${basePath}/photos?area=${area}#content`}
          aria-label={`${formatCount(photoPositions.length, 'photo')} taken here`}
        >
          <span class="map-badge">
            <Icon icon={camera} />
            {photoPositions.length > 1 && photoPositions.length}
          </span>
        </a>,
      );
      const icon = L.divIcon({ className: 'map-cluster', html, iconSize: [64, 44] });
      return L.marker(position, { icon, keyboard: false, zIndexOffset: Z_INDEX_OFFSET });
    },
  });
}
