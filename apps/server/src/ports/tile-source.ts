import type { TileSourceInfo } from '@site-inspection/domain/api/tiles';
import type { Tile } from '@site-inspection/domain/tile-math';

export interface TileSource {
  info: TileSourceInfo;
  /** Returns the unvalidated response body, or null if the source has no such tile. */
  fetchTile: (tile: Tile) => Promise<Buffer | null>;
}
