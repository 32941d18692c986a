/** @jsxImportSource preact */
import { RiskTag, StatusTag } from '@site-inspection/design/html/tags';
import { formatCoordinates } from '@site-inspection/domain/format-text';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { ReportBlock } from '../report-blocks';
import type { ReportContext } from '../report-context';
import { layOutOverviewMap } from './overview-map';
import { layOutTable, type TableColumn } from './table';
import { layOutEmptySection, layOutHeading } from './text-blocks';

const NO_IMAGERY_NOTE = 'The map is not shown, because no satellite imagery was available when this report was made.';

const IDENTITY_COLUMNS: TableColumn<Issue>[] = [
  { title: 'No.', widthPx: 36, isStrong: true, renderCell: (issue) => String(issue.number) },
  { title: 'Issue', isStrong: true, renderCell: (issue) => issue.title },
];
const LOCATION_COLUMN: TableColumn<Issue> = {
  title: 'Location',
  widthPx: 150,
  renderCell: (issue) => issue.location_label,
};
const SUMMARY_COLUMNS: TableColumn<Issue>[] = [
  { title: 'Risk', widthPx: 92, renderCell: (issue) => <RiskTag risk={issue.risk} /> },
  { title: 'Status', widthPx: 104, renderCell: (issue) => <StatusTag status={issue.status} /> },
];
const COORDINATE_COLUMNS: TableColumn<Issue>[] = [
  { title: 'Latitude, longitude', widthPx: 206, renderCell: formatCoordinates },
];

/** The map, or a coordinates table if there is no imagery. */
export function layOutOverview(context: ReportContext): ReportBlock[] {
  const { content, filters } = context.model;
  const map = context.maps.overview;
  if (!filters.include_map) return [];
  if (map) return [layOutHeading('Site overview'), layOutOverviewMap(context, map)];
  if (content.issues.length === 0) return [layOutEmptySection('Site overview', NO_IMAGERY_NOTE)];
  return [layOutHeading('Issue coordinates', NO_IMAGERY_NOTE), ...layOutIssueRows(COORDINATE_COLUMNS, content.issues)];
}

export function layOutIssueTable({ model }: ReportContext): ReportBlock[] {
  if (model.content.issues.length === 0) return [layOutEmptySection('Issues', 'There are no issues in this report.')];
  return [layOutHeading('Issues'), ...layOutIssueRows(SUMMARY_COLUMNS, model.content.issues)];
}

function layOutIssueRows(lastColumns: readonly TableColumn<Issue>[], issues: readonly Issue[]): ReportBlock[] {
  const locationColumns = issues.some((issue) => issue.location_label !== null) ? [LOCATION_COLUMN] : [];
  return layOutTable([...IDENTITY_COLUMNS, ...locationColumns, ...lastColumns], issues);
}
