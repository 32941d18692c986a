import { getPackMaxZoom } from '@site-inspection/domain/tile-pack';
import { classifyFailure } from '../../sync/workspace-state';
import { useTilePackStore } from '../map/use-tile-pack';
import { useProject } from '../projects/project-context';
import { useIsOnline } from '../shell/runtime-context';
import { useWorkspace } from '../workspaces/workspace-context';
import type { ReportImagery } from './document/report-maps';

/** The returned function resolves to null if the tile source is neither known to this phone nor reachable. */
export function useReportImagery(): (signal: AbortSignal) => Promise<ReportImagery | null> {
  const { client } = useWorkspace();
  const { project } = useProject();
  const pack = useTilePackStore();
  const isOnline = useIsOnline();

  return async (signal) => {
    const storedSource = pack.store.getState().source;
    if (!storedSource && !isOnline) return null;
    try {
      const { attribution, max_zoom } = storedSource ?? (await pack.fetchSource(signal));
      return { attribution, maxZoom: getPackMaxZoom(project, max_zoom), readTile: pack.createTileReader(isOnline) };
    } catch (error) {
      classifyFailure(client, error);
      return null;
    }
  };
}
