import type { LinkScope } from './api/links';
import { indexById } from './collections';
import { filterContent, filterContentByPhase } from './content-filters';
import type { ProjectContent } from './project-content';
import type { ReportManifest } from './records/report';

/** Something that a PDF shows and a link hides. The phase with a null `id` is "No phase". */
export type ReportConflict =
  { table: 'phases'; id: string | null } | { table: 'issues' | 'photos' | 'measurements'; id: string };

/** Returns the live records that a link shows. The page and every file request depend on this function alone. */
export function selectLinkContent(content: ProjectContent, scope: LinkScope): ProjectContent {
  if (scope.kind === 'report') return filterContentByPhase(content, { phase_ids: [], include_null_phase: false });

  const selectedIssueIds = scope.issue_ids && new Set(scope.issue_ids);
  const issueContent = filterContent(filterContentByPhase(content, scope), {
    isIssueIncluded: (issue) => selectedIssueIds === null || selectedIssueIds.has(issue.id),
    isMeasurementIncluded: () => scope.show_measurements,
  });
  if (selectedIssueIds === null) return issueContent;

  const linkedPhotoIds = new Set(issueContent.issuePhotos.map((issuePhoto) => issuePhoto.photo_id));
  return filterContent(issueContent, {
    isPhotoIncluded: (photo) => linkedPhotoIds.has(photo.id),
    isMeasurementIncluded: (measurement) => measurement.issue_id !== null,
  });
}

/** Returns what the PDF of `manifest` shows and `scope` hides. A `report` link has no conflicts. */
export function findReportConflicts(
  content: ProjectContent,
  scope: LinkScope,
  manifest: ReportManifest,
): ReportConflict[] {
  if (scope.kind === 'report') return [];
  const visibleContent = selectLinkContent(content, scope);

  function findHiddenRecords(table: ReportConflict['table'], ids: readonly string[]): ReportConflict[] {
    const liveRecords = indexById<{ id: string }>(content[table]);
    const visibleRecords = indexById<{ id: string }>(visibleContent[table]);
    return ids
      .filter((id) => (liveRecords.has(id) ? !visibleRecords.has(id) : !isDeletedRecordInScope(scope, table, id)))
      .map((id) => ({ table, id }));
  }

  const phaseConflicts = findHiddenRecords('phases', manifest.phase_ids);
  if (manifest.include_null_phase && !scope.include_null_phase) phaseConflicts.push({ table: 'phases', id: null });
  return [
    ...phaseConflicts,
    ...findHiddenRecords('issues', manifest.issue_ids),
    ...findHiddenRecords('photos', manifest.photo_ids),
    ...findHiddenRecords('measurements', manifest.measurement_ids),
  ];
}

/** A frozen PDF still shows a deleted record. Only its id is known, so no filter of `scope` may be able to hide it. */
function isDeletedRecordInScope(scope: LinkScope, table: ReportConflict['table'], id: string): boolean {
  switch (table) {
    case 'phases':
      return scope.include_null_phase || scope.phase_ids.includes(id);
    case 'issues':
      return scope.issue_ids === null || scope.issue_ids.includes(id);
    case 'photos':
      return scope.issue_ids === null;
    case 'measurements':
      return scope.issue_ids === null && scope.show_measurements;
  }
}
