import { indexById } from './collections';
import { groupLinksByIssue, pairComparisonPhotos, type ProjectContent } from './project-content';
import type { Issue } from './records/issue';
import type { IssuePhoto } from './records/issue-photo';
import type { Measurement } from './records/measurement';
import type { Photo } from './records/photo';

export interface PhaseFilter {
  phase_ids: readonly string[];
  include_null_phase: boolean;
}

interface ContentPredicates {
  isIssueIncluded?: (issue: Issue) => boolean;
  isPhotoIncluded?: (photo: Photo) => boolean;
  isMeasurementIncluded?: (measurement: Measurement) => boolean;
}

/** Keeps each photo and issue by its own phase. An attached measurement has its issue's phase. */
export function filterContentByPhase(content: ProjectContent, filter: PhaseFilter): ProjectContent {
  const phaseIds = new Set(filter.phase_ids);
  const isInPhase = ({ phase_id }: { phase_id: string | null }): boolean =>
    phase_id === null ? filter.include_null_phase : phaseIds.has(phase_id);
  const filteredContent = filterContent(content, {
    isIssueIncluded: isInPhase,
    isPhotoIncluded: isInPhase,
    isMeasurementIncluded: (measurement) => measurement.issue_id !== null || isInPhase(measurement),
  });
  return { ...filteredContent, phases: content.phases.filter((phase) => phaseIds.has(phase.id)) };
}

/** Applies `predicates`, and removes the markup, links and measurements of each excluded photo and issue. */
export function filterContent(content: ProjectContent, predicates: ContentPredicates): ProjectContent {
  const issues = content.issues.filter((issue) => predicates.isIssueIncluded?.(issue) ?? true);
  const photos = content.photos.filter((photo) => predicates.isPhotoIncluded?.(photo) ?? true);
  const issuesById = indexById(issues);
  const photosById = indexById(photos);
  const issuePhotos = content.issuePhotos.filter(
    (link) => issuesById.has(link.issue_id) && photosById.has(link.photo_id),
  );
  return {
    phases: content.phases,
    issues,
    photos,
    markups: content.markups.filter((markup) => photosById.has(markup.photo_id)),
    issuePhotos: clearIncompletePairs(content, issuePhotos),
    measurements: content.measurements
      .filter((measurement) => measurement.issue_id === null || issuesById.has(measurement.issue_id))
      .filter((measurement) => predicates.isMeasurementIncluded?.(measurement) ?? true),
  };
}

/** Pairs form by order, so a link of `keptLinks` whose partner is excluded loses its stage and joins no other pair. */
function clearIncompletePairs(content: ProjectContent, keptLinks: IssuePhoto[]): IssuePhoto[] {
  if (keptLinks.length === content.issuePhotos.length) return keptLinks;
  const stagedLinks = content.issuePhotos.filter((link) => link.comparison_stage !== null);
  const keptLinkSet = new Set(keptLinks);
  const pairedLinks = new Set<IssuePhoto>();
  for (const linkedPhotos of groupLinksByIssue({ ...content, issuePhotos: stagedLinks }).values()) {
    for (const { before, after } of pairComparisonPhotos(linkedPhotos).pairs) {
      const links = linkedPhotos.filter(({ photo }) => photo === before || photo === after).map(({ link }) => link);
      if (links.every((link) => keptLinkSet.has(link))) for (const link of links) pairedLinks.add(link);
    }
  }
  return keptLinks.map((link) =>
    link.comparison_stage === null || pairedLinks.has(link) ? link : { ...link, comparison_stage: null },
  );
}
