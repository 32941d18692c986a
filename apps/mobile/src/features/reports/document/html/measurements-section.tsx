/** @jsxImportSource preact */
import { indexById } from '@site-inspection/domain/collections';
import { getMeasurementName } from '@site-inspection/domain/labels';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import { formatMeasurement } from '@site-inspection/domain/units';
import { formatIssueName } from '../../../issues/issue-text';
import type { ReportBlock } from '../report-blocks';
import type { ReportContext } from '../report-context';
import { layOutTable, type TableColumn } from './table';
import { layOutHeading } from './text-blocks';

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
      widthPx: 40,
      isStrong: true,
      renderCell: ({ measurement }) => formatMeasurementReference(context, measurement),
    },
    { title: 'Measurement', isStrong: true, renderCell: ({ measurement }) => getMeasurementName(measurement) },
    { title: 'Issue', widthPx: 180, renderCell: ({ issue }) => (issue ? formatIssueName(issue) : null) },
    {
      title: 'Phase',
      widthPx: 130,
      renderCell: ({ measurement, issue }) => context.getPhaseName((issue ?? measurement).phase_id),
    },
    {
      title: 'Value',
      widthPx: 116,
      isStrong: true,
      isNumeric: true,
      renderCell: ({ measurement }) => formatMeasurement(measurement, context.details.units),
    },
  ];
  return layOutTable(columns, rows);
}

/** "M3": the label that connects a shape on the overview map with its table row. */
export function formatMeasurementReference({ model }: ReportContext, measurement: Measurement): string {
  return `M${model.content.measurements.indexOf(measurement) + 1}`;
}
