import type { Coordinates } from '@site-inspection/domain/fields';
import { fitViewport, type MapViewport } from '@site-inspection/domain/map-viewport';
import type { PixelSize } from '@site-inspection/domain/media';
import type { ProjectContent } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { Project } from '@site-inspection/domain/records/project';
import { listVertices } from '@site-inspection/domain/static-map';
import { getSiteCenter, isPositionInPack } from '@site-inspection/domain/tile-pack';
import { PIN_ZOOM, SITE_ZOOM } from './use-map-camera';

/** The controls at the top and the bottom of a map screen. */
const CONTROLS_HEIGHT = 260;

/** Fits `positions` into the part of a map screen that no control covers. With none, shows the site center. */
export function fitSiteViewport(
  project: Project,
  positions: readonly Coordinates[],
  { width, height }: PixelSize,
  maxZoom = PIN_ZOOM,
): MapViewport {
  const size = { width, height: height - CONTROLS_HEIGHT };
  return (
    fitViewport(positions, { size, paddingPx: 40, maxZoom }) ?? { center: getSiteCenter(project), zoom: SITE_ZOOM }
  );
}

/** Shows the issues on the site, or else its photos. A distant outlier does not zoom the map out. */
export function getOpeningViewport(project: Project, content: ProjectContent, size: PixelSize): MapViewport {
  const isOnSite = (position: Coordinates): boolean => isPositionInPack(position, project);
  const siteIssues = content.issues.filter(isOnSite);
  const positions = siteIssues.length > 0 ? siteIssues : content.photos.flatMap(listPositions).filter(isOnSite);
  return fitSiteViewport(project, positions.length > 0 ? positions : content.issues, size, SITE_ZOOM);
}

export function listPositions(record: Issue | Photo | Measurement): Coordinates[] {
  if ('points' in record) return listVertices(record);
  return record.lat === null || record.lng === null ? [] : [{ lat: record.lat, lng: record.lng }];
}
