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
}

interface Locatable {
  id: string;
  lat: number | null;
  lng: number | null;
}

interface PointProperties<Item> {
  item: Item;
  position: Coordinates;
}

type ZoomIndex<Item> = Supercluster<PointProperties<Item>, object>;

/** Returns the function that lists the clusters near a viewport. It clusters each zoom when it is first shown. */
export function createClusterIndex<Item extends Locatable>(
  items: readonly Item[],
  radiusPx = PIN_RADIUS_PX,
): (viewport: MapViewport, size: PixelSize) => Cluster<Item>[] {
  const indexesByZoom = new Map<number, ZoomIndex<Item>>();

  return function listClusters(viewport, size) {
    const zoom = Math.min(MAX_MAP_ZOOM, Math.max(0, Math.round(viewport.zoom)));
    const index = indexesByZoom.get(zoom) ?? clusterItems(items, zoom, radiusPx);
    indexesByZoom.set(zoom, index);
    const { west, south, east, north } = computeNearbyBounds(viewport, size);
    return index.getClusters([west, south, east, north], zoom).map(({ geometry, properties }) => {
      if ('item' in properties)
        return { id: properties.item.id, position: properties.position, items: [properties.item] };
      const [lng = 0, lat = 0] = geometry.coordinates;
      const members = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item);
      const lowestId = members.map(({ id }) => id).reduce((a, b) => (a < b ? a : b));
      return { id: `${lowestId}+${members.length}`, position: { lat, lng }, items: members };
    });
  };
}

/** Returns the first zoom above `currentZoom` at which a cluster of pins splits, or Infinity if it never does. */
export function findExpansionZoom({ items }: Cluster<Locatable>, currentZoom: number): number {
  for (let zoom = Math.round(currentZoom) + 1; zoom <= MAX_MAP_ZOOM; zoom += 1) {
    if (clusterItems(items, zoom, PIN_RADIUS_PX).getClusters([-180, -90, 180, 90], zoom).length > 1) return zoom;
  }
  return Infinity;
}

/** Skips the items that have no position. */
function clusterItems<Item extends Locatable>(items: readonly Item[], zoom: number, radiusPx: number): ZoomIndex<Item> {
  const index: ZoomIndex<Item> = new Supercluster({
    radius: radiusPx,
    extent: TILE_SIZE,
    minZoom: zoom,
    maxZoom: zoom,
  });
  return index.load(
    items.flatMap((item) => {
      if (item.lat === null || item.lng === null) return [];
      return {
        type: 'Feature',
        properties: { item, position: { lat: item.lat, lng: item.lng } },
        geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
      };
    }),
  );
}
