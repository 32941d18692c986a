/** @jsxImportSource preact */
import { Pin } from '@site-inspection/design/html/pin';
import { PIN_HEIGHT, PIN_WIDTH } from '@site-inspection/design/pin-geometry';
import { OVERLAY_COLORS } from '@site-inspection/design/tokens';
import type { Coordinates } from '@site-inspection/domain/fields';
import { wrapLongitude } from '@site-inspection/domain/geodesy';
import { fitViewport, type MapViewport } from '@site-inspection/domain/map-viewport';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import { formatTilePath, projectToPixel, TILE_SIZE, type WorldPixel } from '@site-inspection/domain/tile-math';
import { getPackMaxZoom, isTileInPack, wrapColumn } from '@site-inspection/domain/tile-pack';
import type { JSX } from 'preact';
import type { MapContent } from '../map-data';
import { useVisit } from '../visit';

const MAP_SIZE = 640;
/** The panel crops the square map to its own aspect ratio, so the items stay within this central area. */
const SAFE_AREA = { width: 440, height: 420 };

/** The map as one SVG, for a browser without JavaScript. */
export function StaticMap({ issues = [], photos = [], measurements = [] }: MapContent): JSX.Element {
  const { snapshot, tileSource } = useVisit();
  const { project } = snapshot;
  const maxZoom = getPackMaxZoom(project, tileSource.max_zoom);
  const photoPositions = photos.flatMap(({ lat, lng }) => (lat === null || lng === null ? [] : [{ lat, lng }]));
  const positions = [...issues, ...photoPositions, ...measurements.flatMap(listVertices)];
  const fittedViewport = fitViewport(positions, { size: SAFE_AREA, paddingPx: PIN_HEIGHT / 2, maxZoom });
  const viewport = fittedViewport ?? { center: { lat: project.center_lat, lng: project.center_lng }, zoom: maxZoom };
  return (
    <svg
      class="static-map"
      viewBox={`0 0 ${MAP_SIZE} ${MAP_SIZE}`}
      preserveAspectRatio="xMidYMid slice"
      role="img"
      aria-label="Locations of the items on this page"
    >
      <TileImages viewport={viewport} />
      {measurements.map((measurement) => (
        <MeasurementPath measurement={measurement} viewport={viewport} />
      ))}
      {photoPositions.map((position) => {
        const { x, y } = projectToMap(position, viewport);
        return <circle cx={x} cy={y} r="6" fill={OVERLAY_COLORS.text} stroke={OVERLAY_COLORS.label} />;
      })}
      {issues.toReversed().map((issue) => {
        const { x, y } = projectToMap(issue, viewport);
        return (
          <svg x={x - PIN_WIDTH / 2} y={y - PIN_HEIGHT} width={PIN_WIDTH} height={PIN_HEIGHT}>
            <Pin risk={issue.risk} number={issue.number} hasTail />
          </svg>
        );
      })}
    </svg>
  );
}

function TileImages({ viewport }: { viewport: MapViewport }): JSX.Element {
  const { basePath, snapshot, tileSource } = useVisit();
  const origin = getMapOrigin(viewport);
  const z = Math.ceil(viewport.zoom);
  const tileSize = TILE_SIZE * 2 ** (viewport.zoom - z);
  const images: JSX.Element[] = [];
  for (let column = Math.floor(origin.x / tileSize); column * tileSize < origin.x + MAP_SIZE; column += 1) {
    for (let row = Math.floor(origin.y / tileSize); row * tileSize < origin.y + MAP_SIZE; row += 1) {
      const tile = { z, x: wrapColumn(column, z), y: row };
      if (!isTileInPack(tile, snapshot.project, tileSource.max_zoom)) continue;
      // One pixel of overlap hides the seams that scaling leaves between tiles.
      images.push(
        <image
          href={`${basePath}/tiles/${formatTilePath(tile)}`}
          x={column * tileSize - origin.x}
          y={row * tileSize - origin.y}
          width={tileSize + 1}
          height={tileSize + 1}
        />,
      );
    }
  }
  return <g>{images}</g>;
}

function MeasurementPath({ measurement, viewport }: { measurement: Measurement; viewport: MapViewport }): JSX.Element {
  const isArea = measurement.kind === 'area';
  const pixels = listVertices(measurement).map((vertex) => projectToMap(vertex, viewport));
  return (
    <path
      d={`M${pixels.map(({ x, y }) => `${x} ${y}`).join('L')}${isArea ? 'Z' : ''}`}
      fill={isArea ? OVERLAY_COLORS.measurementFill : 'none'}
      stroke={OVERLAY_COLORS.measurement}
      stroke-width="3"
    />
  );
}

function listVertices({ points }: Measurement): Coordinates[] {
  return points.map(([lat, lng]) => ({ lat, lng }));
}

function getMapOrigin({ center, zoom }: MapViewport): WorldPixel {
  const { x, y } = projectToPixel(center, zoom);
  return { x: Math.round(x - MAP_SIZE / 2), y: Math.round(y - MAP_SIZE / 2) };
}

function projectToMap({ lat, lng }: Coordinates, viewport: MapViewport): { x: number; y: number } {
  const { center, zoom } = viewport;
  const origin = getMapOrigin(viewport);
  const { x, y } = projectToPixel({ lat, lng: center.lng + wrapLongitude(lng - center.lng) }, zoom);
  return { x: Math.round(x - origin.x), y: Math.round(y - origin.y) };
}
