/** @jsxImportSource preact */
import { Pin } from '@site-inspection/design/html/pin';
import { PIN_HEIGHT, PIN_WIDTH } from '@site-inspection/design/pin-geometry';
import { OVERLAY_COLORS } from '@site-inspection/design/tokens';
import { fitViewport } from '@site-inspection/domain/map-viewport';
import {
  buildMeasurementPath,
  layOutTiles,
  listVertices,
  projectToMap,
  TILE_OVERLAP_PX,
} from '@site-inspection/domain/static-map';
import { formatTilePath } from '@site-inspection/domain/tile-math';
import { getPackMaxZoom, getSiteCenter, isTileInPack } from '@site-inspection/domain/tile-pack';
import type { JSX } from 'preact';
import type { MapContent } from '../map-data';
import { useVisit } from '../visit';

const MAP_SIZE = { width: 640, height: 640 };
/** The panel crops the square map to its own aspect ratio, so the items stay within this central area. */
const SAFE_AREA = { width: 440, height: 420 };

/** The map as one SVG, for a browser without JavaScript. */
export function StaticMap({ issues = [], photos = [], measurements = [] }: MapContent): JSX.Element {
  const { basePath, snapshot, tileSource } = useVisit();
  const { project } = snapshot;
  const maxZoom = getPackMaxZoom(project, tileSource.max_zoom);
  const photoPositions = photos.flatMap(({ lat, lng }) => (lat === null || lng === null ? [] : [{ lat, lng }]));
  const positions = [...issues, ...photoPositions, ...measurements.flatMap(listVertices)];
  const viewport = fitViewport(positions, { size: SAFE_AREA, paddingPx: PIN_HEIGHT / 2, maxZoom });
  const map = { ...MAP_SIZE, ...(viewport ?? { center: getSiteCenter(project), zoom: maxZoom }) };
  const tiles = layOutTiles(map, maxZoom).filter(({ tile }) => isTileInPack(tile, project, tileSource.max_zoom));
  return (
    <svg
      class="static-map"
      viewBox={`0 0 ${map.width} ${map.height}`}
      preserveAspectRatio="xMidYMid slice"
      role="img"
      aria-label="Locations of the items on this page"
    >
      {tiles.map(({ tile, x, y, size }) => (
        <image
          href={`${basePath}/tiles/${formatTilePath(tile)}`}
          x={x}
          y={y}
          width={size + TILE_OVERLAP_PX}
          height={size + TILE_OVERLAP_PX}
        />
      ))}
      {measurements.map((measurement) => (
        <path
          d={buildMeasurementPath(map, measurement)}
          fill={measurement.kind === 'area' ? OVERLAY_COLORS.measurementFill : 'none'}
          stroke={OVERLAY_COLORS.measurement}
          stroke-width="3"
        />
      ))}
      {photoPositions.map((position) => {
        const { x, y } = projectToMap(map, position);
        return (
          <circle
            cx={Math.round(x)}
            cy={Math.round(y)}
            r="6"
            fill={OVERLAY_COLORS.text}
            stroke={OVERLAY_COLORS.label}
          />
        );
      })}
      {issues.toReversed().map((issue) => {
        const { x, y } = projectToMap(map, issue);
        return (
          <svg x={Math.round(x) - PIN_WIDTH / 2} y={Math.round(y) - PIN_HEIGHT} width={PIN_WIDTH} height={PIN_HEIGHT}>
            <Pin risk={issue.risk} number={issue.number} hasTail />
          </svg>
        );
      })}
    </svg>
  );
}
