import { groupLinksByIssue, type ProjectContent } from '@site-inspection/domain/project-content';
import type { Photo } from '@site-inspection/domain/records/photo';
import { useMemo } from 'react';

/** Returns each issue's oldest linked photo, by issue id. */
export function useCoverPhotos(content: ProjectContent | undefined): ReadonlyMap<string, Photo | undefined> {
  const { issues, photos, issuePhotos } = content ?? {};
  return useMemo(() => {
    const linksByIssue = issues && photos && issuePhotos ? [...groupLinksByIssue({ issues, photos, issuePhotos })] : [];
    return new Map(linksByIssue.map(([issueId, links]) => [issueId, links[0]?.photo]));
  }, [issues, photos, issuePhotos]);
}
