import { getPackMaxZoom, isSameArea, type PackArea } from '@site-inspection/domain/tile-pack';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/context';
import type { LocalTiles } from '../../services/map';
import { WIFI_ONLY_PREFERENCE } from '../../sync/account-client';
import type { WorkspaceClient } from '../../sync/workspace-client';
import { usePreference } from '../auth/account-context';
import { useProject } from '../projects/project-context';
import { useRuntime } from '../shell/runtime-context';
import { useWorkspace } from '../workspaces/workspace-context';
import { type TilePackState, TilePackStore } from './tile-pack-store';

/** `partial` is an interrupted download, or a pack of a previous area. `unavailable`: the source has no tile here. */
export type TilePackStatus = 'loading' | 'absent' | 'downloading' | 'partial' | 'ready' | 'unavailable';

interface TilePack {
  status: TilePackStatus;
  /** Null until this phone has asked the server for its tile source once. */
  imagery: { attribution: string; maxZoom: number } | null;
  /** What a map can draw from this phone's files. */
  tiles: LocalTiles | null;
}

const storesByClient = new WeakMap<WorkspaceClient, Map<string, TilePackStore>>();

function getTilePackStore(client: WorkspaceClient, projectId: string): TilePackStore {
  const stores = storesByClient.get(client) ?? new Map<string, TilePackStore>();
  const pack = stores.get(projectId) ?? new TilePackStore(client, projectId);
  storesByClient.set(client, stores.set(projectId, pack));
  return pack;
}

export function useTilePackStore(): TilePackStore {
  return getTilePackStore(useWorkspace().client, useProject().project.id);
}

/** The open project's imagery. */
export function useTilePack(): TilePack {
  const { project } = useProject();
  const pack = useTilePackStore();
  const status = useStore(pack.store, (state) => getPackStatus(state, project));
  const source = useStore(pack.store, (state) => state.source);
  const completedArea = useStore(pack.store, (state) => state.completedArea);
  return useMemo(() => {
    if (!source) return { status, imagery: null, tiles: null };
    const tiles = {
      directoryUri: pack.getDirectoryUri(source),
      maxZoom: getPackMaxZoom(completedArea ?? project, source.max_zoom),
      revision: status,
    };
    const imagery = { attribution: source.attribution, maxZoom: getPackMaxZoom(project, source.max_zoom) };
    return { status, imagery, tiles: status === 'absent' || status === 'unavailable' ? null : tiles };
  }, [pack, project, status, source, completedArea]);
}

/** Keeps the open project's pack current, unless the user has paused or removed it. */
export function useTilePackDownload(): void {
  const { monitoring } = useServices();
  const { client } = useWorkspace();
  const { id, center_lat, center_lng, tile_radius_m } = useProject().project;
  const pack = useTilePackStore();
  const isEnabled = useStore(pack.store, (state) => state.isLoaded && state.isDownloadEnabled);
  const requestCount = useStore(pack.store, (state) => state.requestCount);
  const connectionType = useStore(useRuntime().connection);
  const [isWifiOnly] = usePreference(WIFI_ONLY_PREFERENCE);
  // The server answers "not found" outside the area that it knows, which would read as a gap in the imagery.
  const isProjectUnsent = useStore(client.store, ({ outbox }) =>
    [...outbox.values()].some(({ mutation }) => mutation.record_id === id),
  );
  const isConnectionSuitable = isWifiOnly && requestCount === 0 ? connectionType === 'wifi' : connectionType !== 'none';
  const canDownload = isEnabled && isConnectionSuitable && !isProjectUnsent;

  useEffect(() => void pack.loadManifest().catch(monitoring.reportError), [pack, monitoring]);
  useEffect(() => {
    if (!canDownload) return;
    pack.startDownload({ center_lat, center_lng, tile_radius_m });
    return () => pack.stopDownload();
  }, [pack, canDownload, requestCount, center_lat, center_lng, tile_radius_m]);
}

function getPackStatus(state: TilePackState, area: PackArea): TilePackStatus {
  if (!state.isLoaded) return 'loading';
  if (state.progress) return 'downloading';
  if (isSameArea(state.completedArea, area)) return state.byteCount > 0 ? 'ready' : 'unavailable';
  // A first download that ended with the process has stored its source, but no `byteCount`.
  const hasStarted = state.isDownloadEnabled && state.source !== null;
  return state.byteCount > 0 || hasStarted ? 'partial' : 'absent';
}
