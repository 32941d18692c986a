/** @jsxImportSource preact */
import { indexById } from '@site-inspection/domain/collections';
import { getMeasurementName } from '@site-inspection/domain/labels';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import { formatMeasurement } from '@site-inspection/domain/units';
import { formatIssueName } from '../../../issues/issue-text';
import type { ReportBlock } from '../report-blocks';
import type { ReportContext } from '../report-context';
import { layOutHeading, layOutTable, type TableColumn } from './text-blocks';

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
      renderCell: ({ measurement }) => <span className="strong">{getMeasurementName(measurement)}</span>,
    },
    { title: 'Issue', widthPx: 200, renderCell: ({ issue }) => issue && formatIssueName(issue) },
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
