import { sortIssuesByUrgency } from '@site-inspection/domain/issue-urgency';
import { groupLinksByPhoto } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Shape } from '@site-inspection/domain/records/markup';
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
  const content = useProjectContent();
  return useMemo(
    () =>
      content && {
        photos: content.photos,
        issuesByPhotoId: new Map(
          [...groupLinksByPhoto(content)].map(([id, links]) => [
            id,
            sortIssuesByUrgency(links.map(({ issue }) => issue)),
          ]),
        ),
        shapesByPhotoId: new Map(
          content.markups.filter(({ shapes }) => shapes.length > 0).map((markup) => [markup.photo_id, markup.shapes]),
        ),
      },
    [content],
  );
}
