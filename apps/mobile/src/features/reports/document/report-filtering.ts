import { filterContent, filterContentByPhase } from '@site-inspection/domain/content-filters';
import { getCaptureDate, getLocalDate } from '@site-inspection/domain/dates';
import { sortIssuesByUrgency } from '@site-inspection/domain/issue-urgency';
import { groupLinksByPhoto, type ProjectContent, sortPhases } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { ReportFilters } from '@site-inspection/domain/records/report';
import { type BaselineReport, compareWithBaseline, type ReportProgress } from './report-progress';

/** The issues of a progress group, and their photos, are exempt from the status filter and the date range. */
export function applyReportFilters(
  content: ProjectContent,
  filters: ReportFilters,
  baseline: BaselineReport | undefined,
  today: string,
): { content: ProjectContent; progress: ReportProgress | null } {
  const sortedContent = { ...content, phases: sortPhases(content.phases), issues: sortIssuesByUrgency(content.issues) };
  const phaseContent = filterContentByPhase(sortedContent, filters);
  const comparedIssues = phaseContent.issues.filter((issue) =>
    matchesIssueFilters(issue, { ...filters, statuses: [] }),
  );
  const progress = baseline ? compareWithBaseline(comparedIssues, baseline, today) : null;
  const progressIssues = new Set(progress ? Object.values(progress.groups).flat() : []);
  const linksByPhotoId = groupLinksByPhoto(content);

  function isPhotoIncluded(photo: Photo): boolean {
    if (!filters.include_photos) return false;
    const links = linksByPhotoId.get(photo.id) ?? [];
    if (links.some(({ issue }) => progressIssues.has(issue))) return true;
    const hasMatchingIssue = links.some(({ issue }) => matchesIssueFilters(issue, filters));
    return (links.length === 0 || hasMatchingIssue) && isInDateRange(getCaptureDate(photo), filters);
  }

  const filteredContent = filterContent(phaseContent, {
    isPhotoIncluded,
    isIssueIncluded: (issue) =>
      progressIssues.has(issue) ||
      (matchesIssueFilters(issue, filters) && isInDateRange(getLocalDate(issue.created_at), filters)),
    isMeasurementIncluded: ({ issue_id, created_at }) =>
      filters.include_measurements && (issue_id !== null || isInDateRange(getLocalDate(created_at), filters)),
  });
  return { content: filteredContent, progress };
}

function matchesIssueFilters(issue: Issue, { statuses, risks, assignee_ids }: ReportFilters): boolean {
  return (
    isSelected(issue.status, statuses) && isSelected(issue.risk, risks) && isSelected(issue.assignee_id, assignee_ids)
  );
}

function isSelected<Value>(value: Value, selection: readonly Value[]): boolean {
  return selection.length === 0 || selection.includes(value);
}

function isInDateRange(date: string, { start_date, end_date }: ReportFilters): boolean {
  return (start_date === null || date >= start_date) && (end_date === null || date <= end_date);
}
