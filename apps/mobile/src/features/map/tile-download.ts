import { getErrorCode } from '@site-inspection/domain/errors';
import { formatTilePath, type Tile } from '@site-inspection/domain/tile-math';
import pLimit from 'p-limit';
import type { SyncContext } from '../../sync/workspace-state';

const CONCURRENT_REQUEST_COUNT = 4;
/** A few tiles that the source cannot deliver do not block the others. More mean that it is down. */
const MAX_SOURCE_FAILURE_COUNT = 12;

export type TileContext = Pick<SyncContext, 'services' | 'api' | 'directoryPath'>;

export interface DownloadProgress {
  /** From 0 to 1. */
  fraction: number;
  /** Of the tiles on this phone. */
  byteCount: number;
}

interface TileDownload {
  projectId: string;
  tiles: readonly Tile[];
  directoryUri: string;
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
}

/** Returns null if the source has no such tile. */
export async function fetchTile(
  { api }: TileContext,
  projectId: string,
  tile: Tile,
  signal?: AbortSignal,
): Promise<Uint8Array | null> {
  try {
    return await api.fetchJpeg(`/projects/${projectId}/tiles/${formatTilePath(tile)}`, signal);
  } catch (error) {
    if (getErrorCode(error) === 'not_found') return null;
    throw error;
  }
}

/** Fetches those of `tiles` that `directoryUri` lacks. If that succeeds, it deletes every other file there. */
export async function downloadTiles(
  context: TileContext,
  { projectId, tiles, directoryUri, signal, onProgress }: TileDownload,
): Promise<void> {
  const { files } = context.services;
  const obsoletePaths = new Set(await files.listFiles(directoryUri));
  const missingTiles: Tile[] = [];
  let byteCount = 0;
  for (const tile of tiles) {
    const path = formatTilePath(tile);
    if (obsoletePaths.delete(path)) byteCount += (await files.getByteCount(directoryUri + path)) ?? 0;
    else missingTiles.push(tile);
  }

  let completedCount = tiles.length - missingTiles.length;
  const errors: unknown[] = [];
  let isStopped = false;
  async function storeTile(tile: Tile): Promise<void> {
    if (isStopped) return;
    try {
      const bytes = await fetchTile(context, projectId, tile, signal);
      if (bytes) await writeFileAtomically(context, directoryUri + formatTilePath(tile), bytes);
      byteCount += bytes?.length ?? 0;
      completedCount += 1;
      onProgress({ fraction: completedCount / tiles.length, byteCount });
    } catch (error) {
      errors.push(error);
      isStopped ||= getErrorCode(error) !== 'tile_source_unavailable' || errors.length >= MAX_SOURCE_FAILURE_COUNT;
    }
  }

  onProgress({ fraction: completedCount / tiles.length, byteCount });
  await pLimit(CONCURRENT_REQUEST_COUNT).map(missingTiles, storeTile);
  if (errors.length > 0) throw errors[0];
  for (const path of obsoletePaths) await files.deleteFile(directoryUri + path);
}

/** A resumed download trusts every file that exists, so none may be partial. */
export async function writeFileAtomically({ services }: TileContext, uri: string, bytes: Uint8Array): Promise<void> {
  const temporaryUri = services.files.cacheDirectory + services.createUuid();
  await services.files.writeBytes(temporaryUri, bytes);
  await services.files.moveFile(temporaryUri, uri);
}
