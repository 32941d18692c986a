import { groupByKey } from '@site-inspection/domain/collections';
import { sortIssuesByUrgency } from '@site-inspection/domain/issue-urgency';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { IssuePhoto } from '@site-inspection/domain/records/issue-photo';
import type { Markup, Shape } from '@site-inspection/domain/records/markup';
import type { Photo } from '@site-inspection/domain/records/photo';
import { useMemo } from 'react';
import { useProjectContent } from '../projects/use-project-content';

export interface PhotoIndex {
  photos: readonly Photo[];
  /** The most urgent issue is first. */
  issuesByPhotoId: ReadonlyMap<string, readonly Issue[]>;
  /** Has only the photos with at least one shape. */
  shapesByPhotoId: ReadonlyMap<string, readonly Shape[]>;
}

/** Returns the open project's photos with their issues and markup, or undefined while they load. */
export function usePhotoIndex(): PhotoIndex | undefined {
  const { photos, issues, issuePhotos, markups } = useProjectContent() ?? {};
  const issuesByPhotoId = useMemo(() => groupIssuesByPhoto(issues ?? [], issuePhotos ?? []), [issues, issuePhotos]);
  const shapesByPhotoId = useMemo(() => indexShapesByPhoto(markups ?? []), [markups]);
  return useMemo(
    () => photos && { photos, issuesByPhotoId, shapesByPhotoId },
    [photos, issuesByPhotoId, shapesByPhotoId],
  );
}

function groupIssuesByPhoto(issues: readonly Issue[], links: readonly IssuePhoto[]): Map<string, Issue[]> {
  const linksByIssueId = groupByKey(links, (link) => link.issue_id);
  const issuesByPhotoId = new Map<string, Issue[]>();
  for (const issue of sortIssuesByUrgency(issues)) {
    for (const { photo_id } of linksByIssueId.get(issue.id) ?? [])
      issuesByPhotoId.set(photo_id, issuesByPhotoId.get(photo_id)?.concat(issue) ?? [issue]);
  }
  return issuesByPhotoId;
}

function indexShapesByPhoto(markups: readonly Markup[]): Map<string, readonly Shape[]> {
  return new Map(markups.filter(({ shapes }) => shapes.length > 0).map((markup) => [markup.photo_id, markup.shapes]));
}
