import type { Coordinates } from '@site-inspection/domain/fields';
import { fitViewport } from '@site-inspection/domain/map-viewport';
import { layOutTiles, listVertices, type PositionedTile, type StaticMap } from '@site-inspection/domain/static-map';
import { formatTilePath, type Tile } from '@site-inspection/domain/tile-math';
import { assertNotAborted } from './cancellation';
import { CONTENT_WIDTH_PX } from './page-layout';
import type { ReportModel } from './report-model';

export const MAP_CROP_SIZE_PX = 166;
/** The overview shows every pin at this height. A page with room shows more of the surroundings. */
export const MIN_OVERVIEW_HEIGHT_PX = 440;

const OVERVIEW_SIZE = { width: CONTENT_WIDTH_PX, height: 760 };
const OVERVIEW_FIT = { size: { width: CONTENT_WIDTH_PX, height: MIN_OVERVIEW_HEIGHT_PX }, paddingPx: 48, maxZoom: 19 };
/** Of an issue's map crop, and of an overview with nothing to fit. */
const DEFAULT_ZOOM = 18;

export interface ReportImagery {
  attribution: string;
  /** The highest zoom of the project's tile pack. */
  maxZoom: number;
  /** Returns a base64 JPEG, or null if the tile is neither on the phone nor downloadable. */
  readTile: (tile: Tile) => Promise<string | null>;
}

export interface ReportMap extends StaticMap {
  /** Only the tiles that are available: at least one. */
  tiles: (PositionedTile & { base64: string })[];
  attribution: string;
}

/** A map is absent if none of its tiles is available. */
export interface ReportMaps {
  overview: ReportMap | null;
  cropsByIssueId: Map<string, ReportMap>;
}

export async function loadReportMaps(
  { content, filters }: ReportModel,
  siteCenter: Coordinates,
  imagery: ReportImagery | null,
  signal: AbortSignal,
): Promise<ReportMaps> {
  const cropsByIssueId = new Map<string, ReportMap>();
  if (!filters.include_map || !imagery) return { overview: null, cropsByIssueId };

  const loadMap = createMapLoader(imagery);
  const vertices = content.measurements.flatMap(listVertices);
  const viewport = fitViewport([...content.issues, ...vertices], OVERVIEW_FIT) ?? {
    center: siteCenter,
    zoom: DEFAULT_ZOOM,
  };
  const overview = await loadMap({ ...viewport, ...OVERVIEW_SIZE });
  for (const { id, lat, lng } of content.issues) {
    assertNotAborted(signal);
    const crop = await loadMap({
      center: { lat, lng },
      zoom: DEFAULT_ZOOM,
      width: MAP_CROP_SIZE_PX,
      height: MAP_CROP_SIZE_PX,
    });
    if (crop) cropsByIssueId.set(id, crop);
  }
  return { overview, cropsByIssueId };
}

/** Returns the central `height` pixels of `map`. */
export function cropMap(map: ReportMap, height: number): ReportMap {
  const tiles = map.tiles
    .map((tile) => ({ ...tile, y: tile.y - (map.height - height) / 2 }))
    .filter(({ y, size }) => y < height && y + size > 0);
  return { ...map, height, tiles };
}

/** Maps overlap, so the loader reads each tile once. */
function createMapLoader({
  attribution,
  maxZoom,
  readTile,
}: ReportImagery): (map: StaticMap) => Promise<ReportMap | null> {
  const readsByPath = new Map<string, Promise<string | null>>();

  async function loadTile(positionedTile: PositionedTile): Promise<ReportMap['tiles']> {
    const path = formatTilePath(positionedTile.tile);
    const read = readsByPath.get(path) ?? readTile(positionedTile.tile);
    readsByPath.set(path, read);
    const base64 = await read;
    return base64 === null ? [] : [{ ...positionedTile, base64 }];
  }

  return async (map) => {
    const tiles = (await Promise.all(layOutTiles(map, maxZoom).map(loadTile))).flat();
    return tiles.length > 0 ? { ...map, tiles, attribution } : null;
  };
}
