import type { Coordinates } from '@site-inspection/domain/fields';
import { computeNearbyBounds, type MapViewport } from '@site-inspection/domain/map-viewport';
import type { PixelSize } from '@site-inspection/domain/media';
import { MAX_MAP_ZOOM, TILE_SIZE } from '@site-inspection/domain/tile-math';
import Supercluster from 'supercluster';

/** At a whole zoom. Between zooms it is 0.7 to 1.4 times this. */
const PIN_RADIUS_PX = 44;

/** One item, or several that would overlap. */
export interface Cluster<Item> {
  /** Is the same at every zoom at which the cluster has the same items. */
  id: string;
  position: Coordinates;
  items: Item[];
  /** The zoom at which it splits. Above MAX_MAP_ZOOM if it never does. */
  expansionZoom: number;
}

interface Locatable {
  id: string;
  lat: number | null;
  lng: number | null;
}

/** Indexes the items that have a position, and returns the function that lists the clusters near a viewport. */
export function createClusterIndex<Item extends Locatable>(
  items: readonly Item[],
  radiusPx = PIN_RADIUS_PX,
): (viewport: MapViewport, size: PixelSize) => Cluster<Item>[] {
  const index = new Supercluster<{ item: Item; position: Coordinates }, object>({
    radius: radiusPx,
    extent: TILE_SIZE,
    maxZoom: MAX_MAP_ZOOM,
  });
  index.load(
    items.flatMap((item) => {
      if (item.lat === null || item.lng === null) return [];
      return {
        type: 'Feature',
        properties: { item, position: { lat: item.lat, lng: item.lng } },
        geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
      };
    }),
  );

  return function listClusters(viewport, size) {
    const { west, south, east, north } = computeNearbyBounds(viewport, size);
    return index
      .getClusters([west, south, east, north], Math.min(MAX_MAP_ZOOM, Math.round(viewport.zoom)))
      .map(({ geometry, properties }) => {
        if ('item' in properties)
          return {
            id: properties.item.id,
            position: properties.position,
            items: [properties.item],
            expansionZoom: Infinity,
          };
        const [lng = 0, lat = 0] = geometry.coordinates;
        const members = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item);
        const lowestId = members.map(({ id }) => id).reduce((a, b) => (a < b ? a : b));
        return {
          id: `${lowestId}+${members.length}`,
          position: { lat, lng },
          items: members,
          expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
        };
      });
  };
}
