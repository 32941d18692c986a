import type { Coordinates } from '@site-inspection/domain/fields';
import { type ReactNode, useContext } from 'react';
import { ProjectContext } from '../projects/project-context';
import { useIsOnline } from '../shell/runtime-context';
import { PositionSheet, ProjectPositionSheet } from './position-sheet';

const WORLD_VIEWPORT = { center: { lat: 30, lng: 0 }, zoom: 3 };
const AREA_ZOOM = 17;

interface SiteCenterSheetProps {
  center: Coordinates | null;
  onConfirm: (center: Coordinates) => void;
  onClose: () => void;
}

/** Also works before the project exists, when there is no tile pack. */
export function SiteCenterSheet({ center, ...listeners }: SiteCenterSheetProps): ReactNode {
  const hasProject = useContext(ProjectContext) !== null;
  const isOnline = useIsOnline();
  const sheetProps = {
    ...listeners,
    title: 'Site center',
    confirmLabel: 'Set site center',
    initialViewport: center ? { center, zoom: AREA_ZOOM } : WORLD_VIEWPORT,
  };
  if (hasProject) return <ProjectPositionSheet {...sheetProps} />;
  return (
    <PositionSheet {...sheetProps} getLayers={() => ({ background: isOnline ? 'satellite' : 'grid', tiles: null })} />
  );
}
