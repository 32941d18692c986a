import { createHash } from 'node:crypto';
import { AppError } from '@site-inspection/domain/errors';
import { formatTilePath, type Tile } from '@site-inspection/domain/tile-math';
import axios from 'axios';
import type { TileSource } from '../ports/tile-source';

/** Half the side of the EPSG:3857 square, in metres. */
const MERCATOR_EXTENT_M = Math.PI * 6_378_137;
const MAX_TILE_BYTES = 4 * 1024 * 1024;
const DEFAULT_TIMEOUT_MS = 15_000;

interface HttpTileSourceOptions {
  urlTemplate: string;
  attribution: string;
  maxZoom: number;
  timeoutMs?: number;
}

export function createHttpTileSource({
  urlTemplate,
  attribution,
  maxZoom,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: HttpTileSourceOptions): TileSource {
  const sourceId = createHash('sha256').update(urlTemplate).digest('hex').slice(0, 8);
  return {
    info: { source_id: sourceId, attribution, max_zoom: maxZoom },
    async fetchTile(tile) {
      try {
        const response = await axios.get<Buffer>(buildTileUrl(urlTemplate, tile), {
          responseType: 'arraybuffer',
          maxContentLength: MAX_TILE_BYTES,
          signal: AbortSignal.timeout(timeoutMs),
          validateStatus: (status) => [200, 204, 404].includes(status),
        });
        return response.status === 200 ? response.data : null;
      } catch (error) {
        if (!axios.isAxiosError(error)) throw error;
        // The axios error is not attached as the cause: it contains the URL, and thus the source's key.
        throw new AppError(
          'tile_source_unavailable',
          `tile ${formatTilePath(tile)} failed: ${error.status ?? error.code}`,
        );
      }
    },
  };
}

function buildTileUrl(urlTemplate: string, { z, x, y }: Tile): string {
  const tileSideM = (2 * MERCATOR_EXTENT_M) / 2 ** z;
  const west = x * tileSideM - MERCATOR_EXTENT_M;
  const north = MERCATOR_EXTENT_M - y * tileSideM;
  return urlTemplate
    .replaceAll('{z}', String(z))
    .replaceAll('{x}', String(x))
    .replaceAll('{y}', String(y))
    .replaceAll('{bbox-epsg-3857}', [west, north - tileSideM, west + tileSideM, north].join(','));
}
