import type { Coordinates } from '@site-inspection/domain/fields';
import { isPositionInPack } from '@site-inspection/domain/tile-pack';
import type { MapViewProps } from '../../services/map';
import { useProject } from '../projects/project-context';
import { useIsOnline } from '../shell/runtime-context';
import { useTilePack } from './use-tile-pack';

export interface MapLayers extends Pick<MapViewProps, 'background' | 'tiles'> {
  attribution?: string;
}

/** Gives the layers of a project map at `center`. Online, the platform's imagery fills in where the pack has none. */
export function useMapLayers(): (center: Coordinates) => MapLayers {
  const { project } = useProject();
  const { status, tiles, imagery } = useTilePack();
  const isOnline = useIsOnline();
  return function getLayers(center) {
    const isCovered = status === 'loading' || (status === 'ready' && isPositionInPack(center, project));
    return {
      background: isOnline && !isCovered ? 'satellite' : 'grid',
      tiles,
      attribution: tiles ? imagery?.attribution : undefined,
    };
  };
}
