import type { Coordinates } from '@site-inspection/domain/fields';
import type { Issue } from '@site-inspection/domain/records/issue';
import { getSiteCenter } from '@site-inspection/domain/tile-pack';
import type { ReactNode } from 'react';
import { buildIssueMarker } from '../map/issue-marker';
import { ProjectPositionSheet } from '../map/position-sheet';
import { SITE_ZOOM } from '../map/use-map-camera';
import { useProject } from '../projects/project-context';

interface NewPinSheetProps {
  /** Null starts at the previous issue, or else at the site center. */
  position: Coordinates | null;
  previousIssue: Issue | undefined;
  onConfirm: (position: Coordinates) => void;
  onClose: () => void;
}

export function NewPinSheet({ position, previousIssue, ...props }: NewPinSheetProps): ReactNode {
  const { project } = useProject();
  const previousMarker = previousIssue && buildIssueMarker(previousIssue);
  const center = position ?? previousMarker?.position ?? getSiteCenter(project);
  return (
    <ProjectPositionSheet
      {...props}
      title="Where is the issue?"
      confirmLabel="Place pin here"
      initialViewport={{ center, zoom: SITE_ZOOM }}
      markers={previousMarker && [previousMarker]}
    />
  );
}
