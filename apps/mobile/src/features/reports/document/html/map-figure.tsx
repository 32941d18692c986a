/** @jsxImportSource preact */
import { Pin } from '@site-inspection/design/html/pin';
import { PIN_HEIGHT, PIN_WIDTH } from '@site-inspection/design/pin-geometry';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import { buildMeasurementPath, layOutPins, TILE_OVERLAP_PX } from '@site-inspection/domain/static-map';
import { formatTilePath } from '@site-inspection/domain/tile-math';
import type { ComponentChildren, JSX } from 'preact';
import type { ReportMap } from '../report-maps';

const PIN_WIDTH_PX = 34;
const PIN_HEIGHT_PX = (PIN_WIDTH_PX * PIN_HEIGHT) / PIN_WIDTH;
const PIN_SPACING_PX = 29;

interface MapFigureProps {
  map: ReportMap;
  /** Earlier issues keep their position. */
  issues: readonly Issue[];
  measurements: readonly Measurement[];
  children?: ComponentChildren;
}

export function MapFigure({ map, issues, measurements, children }: MapFigureProps): JSX.Element {
  // Lower pins are drawn later, so that no tail covers a number.
  const pins = layOutPins(map, issues, PIN_SPACING_PX).sort((a, b) => a.tip.y - b.tip.y);
  const movedPins = pins.filter(({ anchor, tip }) => anchor.x !== tip.x || anchor.y !== tip.y);
  return (
    <div className="frame map" style={{ width: map.width, height: map.height }}>
      {map.tiles.map(({ tile, x, y, size, base64 }) => (
        <img
          key={formatTilePath(tile)}
          src={`data:image/jpeg;base64,${base64}`}
          alt=""
          style={{ left: x, top: y, width: size + TILE_OVERLAP_PX, height: size + TILE_OVERLAP_PX }}
        />
      ))}
      <svg className="layer" viewBox={`0 0 ${map.width} ${map.height}`}>
        {measurements.map((measurement) => (
          <MeasurementShape
            key={measurement.id}
            kind={measurement.kind}
            path={buildMeasurementPath(map, measurement)}
          />
        ))}
        {movedPins.map(({ item, anchor, tip }) => (
          <g key={item.id} className="leader">
            <line x1={anchor.x} y1={anchor.y} x2={tip.x} y2={tip.y} />
            <circle cx={anchor.x} cy={anchor.y} r={2.5} />
          </g>
        ))}
      </svg>
      {children}
      {pins.map(({ item, tip }) => (
        <div
          key={item.id}
          className="map-pin"
          style={{ left: tip.x - PIN_WIDTH_PX / 2, top: tip.y - PIN_HEIGHT_PX, width: PIN_WIDTH_PX }}
        >
          <Pin risk={item.risk} number={item.number} hasTail />
        </div>
      ))}
    </div>
  );
}

/** The dark outline keeps the shape visible on light ground and in greyscale. */
export function MeasurementShape({ kind, path }: Pick<Measurement, 'kind'> & { path: string }): JSX.Element {
  return (
    <g>
      <path className="shape shape-outline" d={path} />
      <path className={`shape shape-${kind}`} d={path} />
    </g>
  );
}
