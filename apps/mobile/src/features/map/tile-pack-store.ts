import { type TileSourceInfo, tileSourceInfoSchema } from '@site-inspection/domain/api/tiles';
import type { ErrorCode } from '@site-inspection/domain/errors';
import { projectSchema } from '@site-inspection/domain/records/project';
import { formatTilePath, type Tile } from '@site-inspection/domain/tile-math';
import { isSameArea, listPackTiles, type PackArea } from '@site-inspection/domain/tile-pack';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore } from 'zustand';
import { getProjectDirectoryUri } from '../../sync/media-paths';
import { computeRetryDelayMs } from '../../sync/retry-delay';
import { classifyFailure } from '../../sync/workspace-state';
import {
  type DownloadProgress,
  downloadTiles,
  fetchTile,
  type TileContext,
  writeFileAtomically,
} from './tile-download';

const manifestSchema = z.object({
  /** False after the user pauses or removes the pack. */
  isDownloadEnabled: z.boolean(),
  /** The source of the stored tiles. It outlives them, for the attribution of tiles that a report fetches. */
  source: tileSourceInfoSchema.nullable(),
  /** The area whose download completed last. */
  completedArea: projectSchema.pick({ center_lat: true, center_lng: true, tile_radius_m: true }).nullable(),
  byteCount: z.number(),
});
type PackManifest = z.infer<typeof manifestSchema>;

/** Returns a base64 JPEG, or null if the tile is neither on this phone nor available from the server. */
export type TileReader = (tile: Tile) => Promise<string | null>;

export interface TilePackState extends PackManifest {
  isLoaded: boolean;
  /** Null unless a download is running. */
  progress: DownloadProgress | null;
  /** Why the last download failed. */
  errorCode: ErrorCode | null;
  /** How often the user has asked for a download since the app started. */
  requestCount: number;
}

/** One project's tiles on this phone: `tiles/{source_id}/{z}/{x}/{y}`, described by `tiles.json`. */
export class TilePackStore {
  readonly store = createStore<TilePackState>(() => ({
    isDownloadEnabled: true,
    source: null,
    completedArea: null,
    byteCount: 0,
    isLoaded: false,
    progress: null,
    errorCode: null,
    requestCount: 0,
  }));
  private readonly runExclusive = pLimit(1);
  private readonly rootUri: string;
  private readonly manifestUri: string;
  private controller: AbortController | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: TileContext,
    private readonly projectId: string,
  ) {
    this.rootUri = `${getProjectDirectoryUri(context, projectId)}tiles/`;
    this.manifestUri = `${getProjectDirectoryUri(context, projectId)}tiles.json`;
  }

  getDirectoryUri(source: TileSourceInfo): string {
    return `${this.rootUri}${source.source_id}/`;
  }

  /** Runs each time the project opens, because leaving a workspace deletes the files. */
  loadManifest(): Promise<void> {
    const { files } = this.context.services;
    return this.runExclusive(async () => {
      let manifest: PackManifest = this.store.getInitialState();
      try {
        if ((await files.getByteCount(this.manifestUri)) === null) return;
        manifest = manifestSchema.parse(JSON.parse(new TextDecoder().decode(await files.readBytes(this.manifestUri))));
      } finally {
        this.store.setState({ ...manifest, isLoaded: true });
      }
    });
  }

  /** Brings the pack up to date with `area`, which the server must have. It retries until `stopDownload`. */
  startDownload(area: PackArea, failureCount = 0): void {
    this.stopDownload();
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.runExclusive(() => this.updatePack(area, signal)).catch((error: unknown) => {
      const errorCode = classifyFailure(this.context, error);
      if (signal.aborted) return;
      this.store.setState({ errorCode });
      this.retryTimer = setTimeout(
        () => this.startDownload(area, failureCount + 1),
        computeRetryDelayMs(failureCount + 1),
      );
    });
  }

  stopDownload(): void {
    this.controller?.abort();
    clearTimeout(this.retryTimer);
  }

  /** Also asks again for tiles that the source lacked. */
  async requestDownload(): Promise<void> {
    this.stopDownload();
    await this.runExclusive(() => this.saveManifest({ isDownloadEnabled: true }));
    this.store.setState(({ requestCount }) => ({ requestCount: requestCount + 1, errorCode: null }));
  }

  pauseDownload(): Promise<void> {
    this.stopDownload();
    return this.runExclusive(() => this.saveManifest({ isDownloadEnabled: false }));
  }

  removePack(): Promise<void> {
    this.stopDownload();
    return this.runExclusive(async () => {
      await this.saveManifest({ isDownloadEnabled: false, completedArea: null, byteCount: 0 });
      this.store.setState({ errorCode: null });
      await this.context.services.files.deleteDirectory(this.rootUri);
    });
  }

  /** After one network failure the reader uses only local files, so a weak signal costs one timeout in all. */
  createTileReader(isOnline: boolean): TileReader {
    const { files } = this.context.services;
    let isServerReachable = isOnline;
    return async (tile) => {
      const { source } = this.store.getState();
      const uri = source && this.getDirectoryUri(source) + formatTilePath(tile);
      if (uri && (await files.getByteCount(uri)) !== null) return files.readBase64(uri);
      if (!isServerReachable) return null;
      try {
        const bytes = await fetchTile(this.context, this.projectId, tile);
        return bytes && btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
      } catch (error) {
        if (classifyFailure(this.context, error) === 'network_unavailable') isServerReachable = false;
        return null;
      }
    };
  }

  fetchSource(signal: AbortSignal): Promise<TileSourceInfo> {
    return this.context.api.sendRequest({
      method: 'get',
      path: '/tile-source',
      responseSchema: tileSourceInfoSchema,
      signal,
    });
  }

  private async updatePack(area: PackArea, signal: AbortSignal): Promise<void> {
    const source = await this.fetchSource(signal);
    const { source: storedSource, completedArea, requestCount } = this.store.getState();
    this.store.setState({ errorCode: null });
    const isSameSource = storedSource?.source_id === source.source_id;
    const isCurrent = isSameSource && storedSource.max_zoom === source.max_zoom && isSameArea(completedArea, area);
    if (isCurrent && requestCount === 0) return this.saveManifest({ source });

    // A complete pack stays in use until its replacement is complete. A first one is used as it arrives.
    if (!completedArea) await this.saveManifest({ source });
    let byteCount = 0;
    try {
      await downloadTiles(this.context, {
        projectId: this.projectId,
        tiles: listPackTiles(area, source.max_zoom),
        directoryUri: this.getDirectoryUri(source),
        signal,
        onProgress: (progress) => {
          byteCount = progress.byteCount;
          this.publishProgress(progress);
        },
      });
      await this.saveManifest({ source, completedArea: area, byteCount });
    } catch (error) {
      if (!completedArea) await this.saveManifest({ byteCount });
      throw error;
    } finally {
      this.store.setState({ progress: null });
      await this.deleteReplacedTiles(storedSource);
    }
  }

  private async deleteReplacedTiles(previousSource: TileSourceInfo | null): Promise<void> {
    if (!previousSource || previousSource.source_id === this.store.getState().source?.source_id) return;
    await this.context.services.files.deleteDirectory(this.getDirectoryUri(previousSource));
  }

  /** Screens render once per percent, not once per tile. */
  private publishProgress({ fraction, byteCount }: DownloadProgress): void {
    const roundedFraction = Math.floor(fraction * 100) / 100;
    if (roundedFraction === this.store.getState().progress?.fraction) return;
    this.store.setState({ progress: { fraction: roundedFraction, byteCount } });
  }

  private async saveManifest(changes: Partial<PackManifest>): Promise<void> {
    const manifest = manifestSchema.parse({ ...this.store.getState(), ...changes });
    await writeFileAtomically(this.context, this.manifestUri, new TextEncoder().encode(JSON.stringify(manifest)));
    this.store.setState(changes);
  }
}
