/** @jsxImportSource preact */
import { Pin } from '@site-inspection/design/html/pin';
import { RiskTag, StatusTag } from '@site-inspection/design/html/tags';
import { formatCoordinates } from '@site-inspection/domain/format-text';
import { RISK_LABELS } from '@site-inspection/domain/labels';
import { computeScaleBar } from '@site-inspection/domain/map-viewport';
import { type Issue, RISKS } from '@site-inspection/domain/records/issue';
import { projectToMap } from '@site-inspection/domain/static-map';
import type { JSX } from 'preact';
import type { ReportBlock } from '../report-blocks';
import type { ReportContext } from '../report-context';
import type { ReportMap } from '../report-maps';
import { MapFigure, MeasurementShape } from './map-figure';
import { formatMeasurementReference } from './measurements-section';
import { layOutEmptySection, layOutHeading, layOutTable, type TableColumn } from './text-blocks';

const MAX_SCALE_BAR_WIDTH_PX = 130;
const NO_IMAGERY_NOTE = 'The map is not shown, because no satellite imagery was available when this report was made.';

const IDENTITY_COLUMNS: TableColumn<Issue>[] = [
  { title: 'No.', widthPx: 36, renderCell: (issue) => <span className="strong">{issue.number}</span> },
  { title: 'Issue', renderCell: (issue) => <span className="strong">{issue.title}</span> },
  { title: 'Location', widthPx: 150, renderCell: (issue) => issue.location_label },
];
const SUMMARY_COLUMNS: TableColumn<Issue>[] = [
  ...IDENTITY_COLUMNS,
  { title: 'Risk', widthPx: 92, renderCell: (issue) => <RiskTag risk={issue.risk} /> },
  { title: 'Status', widthPx: 104, renderCell: (issue) => <StatusTag status={issue.status} /> },
];
const COORDINATE_COLUMNS: TableColumn<Issue>[] = [
  ...IDENTITY_COLUMNS,
  { title: 'Latitude, longitude', widthPx: 206, renderCell: formatCoordinates },
];

interface OverviewProps {
  context: ReportContext;
  map: ReportMap;
}

/** The map, or a coordinates table if there is no imagery. */
export function layOutOverview(context: ReportContext): ReportBlock[] {
  const { content, filters } = context.model;
  const map = context.maps.overview;
  if (!filters.include_map) return [];
  if (map) {
    return [
      layOutHeading('Site overview'),
      { element: <OverviewMap context={context} map={map} />, estimatedHeightPx: map.height + 31, map },
    ];
  }
  if (content.issues.length === 0) return [layOutEmptySection('Site overview', NO_IMAGERY_NOTE)];
  return [layOutHeading('Issue coordinates', NO_IMAGERY_NOTE), ...layOutTable(COORDINATE_COLUMNS, content.issues)];
}

export function layOutIssueTable({ model }: ReportContext): ReportBlock[] {
  if (model.content.issues.length === 0) return [layOutEmptySection('Issues', 'There are no issues in this report.')];
  return [layOutHeading('Issues'), ...layOutTable(SUMMARY_COLUMNS, model.content.issues)];
}

function OverviewMap({ context, map }: OverviewProps): JSX.Element {
  const { issues, measurements } = context.model.content;
  const scaleBar = computeScaleBar(map, MAX_SCALE_BAR_WIDTH_PX, context.details.units.distance);
  // A label is at the shape's lowest vertex, because pins extend upward.
  const shapeLabels = measurements.map((measurement) => {
    const vertices = measurement.points.map(([lat, lng]) => projectToMap(map, { lat, lng }));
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
            <MeasurementShape kind="area" path="M4 4H16V16H4" />
          </svg>
          Measurement
        </div>
      )}
      <p className="fill note">{map.attribution}</p>
    </div>
  );
}
