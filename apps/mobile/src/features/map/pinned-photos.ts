import { computeDistanceM } from '@site-inspection/domain/geodesy';
import { groupLinksByPhoto, type LinkedPhoto, type ProjectContent } from '@site-inspection/domain/project-content';
import type { Photo } from '@site-inspection/domain/records/photo';

/** About the error of a GPS fix plus the distance from which a defect is photographed. */
const MAX_PIN_DISTANCE_M = 25;

/** Omits each photo that was taken at one of `issues` and is linked to it. That issue's pin marks its position. */
export function omitPinnedPhotos(content: Pick<ProjectContent, 'photos' | 'issues' | 'issuePhotos'>): Photo[] {
  const linksByPhotoId = groupLinksByPhoto(content);
  return content.photos.filter(({ id }) => !linksByPhotoId.get(id)?.some(isTakenAtPin));
}

function isTakenAtPin({ photo: { lat, lng }, issue }: LinkedPhoto): boolean {
  return lat !== null && lng !== null && computeDistanceM([lat, lng], [issue.lat, issue.lng]) <= MAX_PIN_DISTANCE_M;
}
