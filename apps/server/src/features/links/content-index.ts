import { groupByKey, indexById } from '@site-inspection/domain/collections';
import { filterContent } from '@site-inspection/domain/content-filters';
import { sortIssuesByUrgency } from '@site-inspection/domain/issue-urgency';
import { groupPhotos } from '@site-inspection/domain/photo-groups';
import {
  groupLinksByIssue,
  groupLinksByPhoto,
  type LinkedPhoto,
  type ProjectContent,
  sortPhases,
} from '@site-inspection/domain/project-content';
import type { Issue, IssueStatus } from '@site-inspection/domain/records/issue';
import type { Shape } from '@site-inspection/domain/records/markup';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { Phase } from '@site-inspection/domain/records/project';

/** A link's content, sorted and indexed once, so that a request does work only for the items that it shows. */
export interface ContentIndex {
  /** In phase order. */
  phasesById: Map<string, Phase>;
  /** Most urgent first. */
  issues: Issue[];
  issuesById: Map<string, Issue>;
  issuesByStatus: Map<IssueStatus, Issue[]>;
  /** In gallery order. */
  photos: Photo[];
  photosById: Map<string, Photo>;
  shapesByPhotoId: Map<string, Shape[]>;
  linksByIssueId: Map<string, LinkedPhoto[]>;
  linksByPhotoId: Map<string, LinkedPhoto[]>;
  /** Newest first. */
  measurements: Measurement[];
  /** The latest edit of a visible record, so that the time reveals nothing about hidden ones. */
  updatedAt: number | null;
}

/** Omits photos whose file has not arrived yet. */
export function indexContent(visibleContent: ProjectContent): ContentIndex {
  const content = filterContent(visibleContent, { isPhotoIncluded: (photo) => photo.sha256 !== null });
  const records = [...content.issues, ...content.photos, ...content.markups, ...content.measurements];
  return {
    phasesById: indexById(sortPhases(content.phases)),
    issues: sortIssuesByUrgency(content.issues),
    issuesById: indexById(content.issues),
    issuesByStatus: groupByKey(content.issues, (issue) => issue.status),
    photos: groupPhotos(content.photos, content.phases).flatMap(({ days }) => days.flatMap((day) => day.photos)),
    photosById: indexById(content.photos),
    shapesByPhotoId: new Map(content.markups.map((markup) => [markup.photo_id, markup.shapes])),
    linksByIssueId: groupLinksByIssue(content),
    linksByPhotoId: groupLinksByPhoto(content),
    measurements: content.measurements.toSorted((a, b) => b.created_at - a.created_at || a.id.localeCompare(b.id)),
    updatedAt: records.length === 0 ? null : records.reduce((latest, record) => Math.max(latest, record.updated_at), 0),
  };
}
