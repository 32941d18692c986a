/** @jsxImportSource preact */
import { indexById } from '@site-inspection/domain/collections';
import type { Measurement, MeasurementKind } from '@site-inspection/domain/records/measurement';
import { formatMeasurement } from '@site-inspection/domain/units';
import type { ReportBlock } from '../report-blocks';
import type { ReportContext } from '../report-context';
import { layOutHeading, layOutTable, type TableColumn } from './text-blocks';

const KIND_LABELS: Record<MeasurementKind, string> = { distance: 'Distance', area: 'Area' };

export function layOutMeasurements(context: ReportContext): ReportBlock[] {
  const { measurements } = context.model.content;
  return measurements.length === 0
    ? []
    : [layOutHeading('Measurements'), ...layOutMeasurementTable(context, measurements)];
}

export function layOutMeasurementTable(context: ReportContext, measurements: readonly Measurement[]): ReportBlock[] {
  const issuesById = indexById(context.model.content.issues);
  const rows = measurements.map((measurement) => ({ measurement, issue: issuesById.get(measurement.issue_id ?? '') }));
  const columns: TableColumn<(typeof rows)[number]>[] = [
    {
      title: 'No.',
      widthPx: 36,
      renderCell: ({ measurement }) => (
        <span className="strong">{formatMeasurementReference(context, measurement)}</span>
      ),
    },
    {
      title: 'Measurement',
      renderCell: ({ measurement }) => <span className="strong">{getMeasurementLabel(measurement)}</span>,
    },
    { title: 'Issue', widthPx: 200, renderCell: ({ issue }) => issue && `#${issue.number} ${issue.title}` },
    {
      title: 'Phase',
      widthPx: 100,
      renderCell: ({ measurement, issue }) => context.getPhaseName((issue ?? measurement).phase_id),
    },
    {
      title: 'Value',
      widthPx: 116,
      isNumeric: true,
      renderCell: ({ measurement }) => (
        <span className="strong">{formatMeasurement(measurement, context.details.units)}</span>
      ),
    },
  ];
  return layOutTable(columns, rows);
}

/** "M3": the label that connects a shape on the overview map with its table row. */
export function formatMeasurementReference({ model }: ReportContext, measurement: Measurement): string {
  return `M${model.content.measurements.indexOf(measurement) + 1}`;
}

export function getMeasurementLabel({ label, kind }: Measurement): string {
  return label === '' ? KIND_LABELS[kind] : label;
}
