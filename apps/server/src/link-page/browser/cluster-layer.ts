import type { GeoPoint } from '@site-inspection/domain/fields';
import type L from 'leaflet';
import Supercluster from 'supercluster';

interface ClusterLayerOptions<Item> {
  items: readonly Item[];
  getPosition: (item: Item) => GeoPoint;
  /** Supercluster wraps at 180 degrees, so it receives longitudes relative to this one. */
  originLng: number;
  radiusPx: number;
  createMarker: (position: GeoPoint, items: Item[]) => L.Marker;
}

/** Draws one marker per cluster of `items` near the viewport. A marker persists while its cluster does. */
export function addClusterLayer<Item>(map: L.Map, options: ClusterLayerOptions<Item>): void {
  const { items, getPosition, originLng, radiusPx, createMarker } = options;
  const index = new Supercluster<{ item: Item }>({ radius: radiusPx, extent: 256, maxZoom: map.getMaxZoom() });
  index.load(
    items.map((item) => {
      const [lat, lng] = getPosition(item);
      return {
        type: 'Feature',
        properties: { item },
        geometry: { type: 'Point', coordinates: [lng - originLng, lat] },
      };
    }),
  );
  let markersByKey = new Map<unknown, L.Marker>();

  function updateMarkers(): void {
    const bounds = map.getBounds().pad(0.25);
    const zoom = Math.round(map.getZoom());
    const features = index.getClusters(
      [bounds.getWest() - originLng, bounds.getSouth(), bounds.getEast() - originLng, bounds.getNorth()],
      zoom,
    );
    const previousMarkersByKey = markersByKey;
    markersByKey = new Map();
    for (const feature of features) {
      const { properties } = feature;
      const [lngOffset = 0, lat = 0] = feature.geometry.coordinates;
      const isCluster = 'cluster_id' in properties;
      // A cluster keeps its id across zoom levels, but its marker depends on the zoom.
      const key = isCluster ? `${properties.cluster_id}/${zoom}` : properties.item;
      const clusterItems = isCluster ? listClusterItems(properties.cluster_id) : [properties.item];
      const marker = previousMarkersByKey.get(key) ?? createMarker([lat, originLng + lngOffset], clusterItems);
      markersByKey.set(key, marker.addTo(map));
    }
    for (const [key, marker] of previousMarkersByKey) {
      if (!markersByKey.has(key)) marker.remove();
    }
  }

  function listClusterItems(clusterId: number): Item[] {
    return index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.item);
  }

  updateMarkers();
  map.on('moveend', updateMarkers);
}
