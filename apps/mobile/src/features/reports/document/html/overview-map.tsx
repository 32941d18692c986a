/** @jsxImportSource preact */
import { Pin } from '@site-inspection/design/html/pin';
import { RISK_LABELS } from '@site-inspection/domain/labels';
import { computeScaleBar } from '@site-inspection/domain/map-viewport';
import { RISKS } from '@site-inspection/domain/risks';
import { listVertices, projectToMap } from '@site-inspection/domain/static-map';
import type { JSX } from 'preact';
import type { ReportBlock } from '../report-blocks';
import type { ReportContext } from '../report-context';
import { cropMap, MIN_OVERVIEW_HEIGHT_PX, type ReportMap } from '../report-maps';
import { estimateTextHeightPx, TEXT_STYLES } from '../text-layout';
import { MapFigure, MeasurementShape } from './map-figure';
import { formatMeasurementReference } from './measurements-section';

const MAX_SCALE_BAR_WIDTH_PX = 130;
const LEGEND_PADDING_PX = 15;
/** The width that the legend's entries leave. */
const ATTRIBUTION_WIDTH_PX = 290;

interface OverviewProps {
  context: ReportContext;
  map: ReportMap;
}

export function layOutOverviewMap(
  context: ReportContext,
  fullMap: ReportMap,
  heightPx = MIN_OVERVIEW_HEIGHT_PX,
): ReportBlock {
  const map = cropMap(fullMap, Math.min(fullMap.height, heightPx));
  const legendHeightPx =
    LEGEND_PADDING_PX + estimateTextHeightPx(map.attribution, TEXT_STYLES.note, ATTRIBUTION_WIDTH_PX);
  return {
    element: <OverviewMap context={context} map={map} />,
    estimatedHeightPx: map.height + legendHeightPx,
    map,
    enlargeImages: (extraHeightPx) => layOutOverviewMap(context, fullMap, heightPx + extraHeightPx),
  };
}

function OverviewMap({ context, map }: OverviewProps): JSX.Element {
  const { issues, measurements } = context.model.content;
  const scaleBar = computeScaleBar(map, MAX_SCALE_BAR_WIDTH_PX, context.details.units.distance);
  // A label is at the shape's lowest vertex, because pins extend upward.
  const shapeLabels = measurements.map((measurement) => {
    const vertices = listVertices(measurement).map((vertex) => projectToMap(map, vertex));
    const lowestVertex = vertices.reduce((lowest, vertex) => (vertex.y > lowest.y ? vertex : lowest));
    return { ...lowestVertex, text: formatMeasurementReference(context, measurement) };
  });
  return (
    <div>
      <MapFigure map={map} issues={issues} measurements={measurements}>
        {shapeLabels.map(({ x, y, text }) => (
          <p key={text} className="badge shape-label" style={{ left: x, top: y }}>
            {text}
          </p>
        ))}
        <div className="badge scale">
          {scaleBar.label}
          <div style={{ width: scaleBar.widthPx }} />
        </div>
        <div className="row north">
          N
          <svg viewBox="0 0 11 14">
            <path d="M6 1L10.5 13L6 10L1.5 13Z" />
          </svg>
        </div>
      </MapFigure>
      <Legend context={context} map={map} />
    </div>
  );
}

function Legend({ context, map }: OverviewProps): JSX.Element {
  return (
    <div className="row legend">
      {RISKS.map((risk) => (
        <div key={risk} className="row">
          <Pin risk={risk} />
          {RISK_LABELS[risk]}
        </div>
      ))}
      {context.model.content.measurements.length > 0 && (
        <div className="row">
          <svg viewBox="0 0 20 20">
            <MeasurementShape kind="area" path="M4 4H16V16H4Z" />
          </svg>
          Measurement
        </div>
      )}
      <p className="fill note">{map.attribution}</p>
    </div>
  );
}
