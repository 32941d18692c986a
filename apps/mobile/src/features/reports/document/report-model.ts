import { filterContent } from '@site-inspection/domain/content-filters';
import { MAX_REPORT_PHOTO_COUNT } from '@site-inspection/domain/limits';
import {
  groupLinksByIssue,
  hasNullPhase,
  pairComparisonPhotos,
  type ProjectContent,
} from '@site-inspection/domain/project-content';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { ReportFilters, ReportManifest } from '@site-inspection/domain/records/report';
import { estimateReportByteCount } from './image-budget';
import { applyReportFilters } from './report-filtering';
import type { BaselineReport, ReportProgress } from './report-progress';

export interface ReportModelInput {
  /** All records of the project. */
  content: ProjectContent;
  /** The part of `content` that the report may show, such as what a link shows. By default all of it. */
  visibleContent?: ProjectContent;
  filters: ReportFilters;
  /** `YYYY-MM-DD`: the date of the report. */
  today: string;
  /** The project's earlier reports, in which `filters.baseline_report_id` is looked up. */
  reports?: readonly BaselineReport[];
  /** Null selects every photo that matches `filters`. */
  selectedPhotoIds?: readonly string[] | null;
  /** Ignored unless the report contains this photo. */
  coverPhotoId?: string | null;
}

export interface ReportModel {
  filters: ReportFilters;
  today: string;
  /** Only the records that the PDF shows. Issues are sorted by urgency. */
  content: ProjectContent;
  /** Whether the phase filter excludes nothing. */
  hasAllPhases: boolean;
  progress: ReportProgress | null;
  coverPhoto: Photo | null;
  /** Every photo that matches the filters, highest priority first: the choices of a photo selection. */
  matchingPhotos: Photo[];
  /** Matching photos that `selectedPhotoIds` omits. */
  deselectedPhotoCount: number;
  /** Selected photos that MAX_REPORT_PHOTO_COUNT omits. */
  overLimitPhotoCount: number;
  estimatedByteCount: number;
  manifest: ReportManifest;
}

/** Decides what a report contains. It reads no file, so a form can call it on every change. */
export function buildReportModel(input: ReportModelInput): ReportModel {
  const { filters, today, visibleContent = input.content } = input;
  const baseline = input.reports?.find((report) => report.id === filters.baseline_report_id);
  const { content: matchingContent, progress } = applyReportFilters(visibleContent, filters, baseline, today);

  const matchingPhotos = prioritizePhotos(matchingContent);
  const selectedIds = input.selectedPhotoIds ? new Set(input.selectedPhotoIds) : null;
  const selectedPhotos = matchingPhotos.filter((photo) => selectedIds?.has(photo.id) ?? true);
  const photos = selectedPhotos.slice(0, MAX_REPORT_PHOTO_COUNT);
  const photoSet = new Set(photos);
  const content = filterContent(matchingContent, { isPhotoIncluded: (photo) => photoSet.has(photo) });
  const coverPhoto = photos.find((photo) => photo.id === input.coverPhotoId) ?? chooseCoverPhoto(photos, content);

  return {
    filters,
    today,
    content,
    hasAllPhases:
      content.phases.length === input.content.phases.length &&
      (filters.include_null_phase || !hasNullPhase(input.content)),
    progress,
    coverPhoto,
    matchingPhotos,
    deselectedPhotoCount: matchingPhotos.length - selectedPhotos.length,
    overLimitPhotoCount: selectedPhotos.length - photos.length,
    estimatedByteCount: estimateReportByteCount(content, filters.include_map),
    manifest: {
      phase_ids: content.phases.map((phase) => phase.id),
      include_null_phase: hasNullPhase(content),
      issue_ids: content.issues.map((issue) => issue.id),
      // The list of reports shows the first photo.
      photo_ids: [...new Set(coverPhoto ? [coverPhoto, ...photos] : [])].map((photo) => photo.id),
      measurement_ids: content.measurements.map((measurement) => measurement.id),
      issue_statuses: Object.fromEntries(input.content.issues.map((issue) => [issue.id, issue.status])),
    },
  };
}

/** Issues take turns, comparison pairs first, so one issue cannot use up the limit. The rest follow, newest first. */
function prioritizePhotos(content: ProjectContent): Photo[] {
  const linksByIssueId = groupLinksByIssue(content);
  const linkedPhotos = content.issues
    .flatMap((issue) => {
      const { pairs, unpairedPhotos } = pairComparisonPhotos(linksByIssueId.get(issue.id) ?? []);
      const issuePhotos = [...pairs.flatMap(({ before, after }) => [before, after]), ...unpairedPhotos];
      return issuePhotos.map((photo, rank) => ({ photo, rank }));
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ photo }) => photo);
  return [...new Set([...linkedPhotos, ...[...content.photos].sort((a, b) => b.taken_at - a.taken_at)])];
}

/** A photo of no issue is the most likely to show the site as a whole. A landscape one fills the page's width. */
function chooseCoverPhoto(photos: readonly Photo[], { issuePhotos }: ProjectContent): Photo | null {
  const linkedIds = new Set(issuePhotos.map((link) => link.photo_id));
  const unlinkedPhotos = photos.filter((photo) => !linkedIds.has(photo.id));
  const candidates = unlinkedPhotos.length > 0 ? unlinkedPhotos : photos;
  return candidates.find((photo) => photo.width > photo.height) ?? candidates[0] ?? null;
}
