import { getErrorCode } from '@site-inspection/domain/errors';
import type { Tile } from '@site-inspection/domain/tile-math';
import { isTileInPack, type PackArea } from '@site-inspection/domain/tile-pack';
import type { Response } from 'express';
import type { ServerContext } from '../context';
import { getProjectTile } from '../features/tiles/tile-cache';

const TRANSPARENT_TILE = '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>';

/** A tile of `area` that the source lacks is transparent, because the static map would show a 404 as a broken image. */
export async function sendTile(context: ServerContext, response: Response, area: PackArea, tile: Tile): Promise<void> {
  const { info } = context.tileSource;
  try {
    const jpeg = await getProjectTile(context, area, tile);
    response.set({ 'Cache-Control': 'private, no-cache', ETag: `"${info.source_id}"` });
    response.type('jpeg').send(jpeg);
  } catch (error) {
    if (getErrorCode(error) !== 'not_found' || !isTileInPack(tile, area, info.max_zoom)) throw error;
    response.type('svg').send(TRANSPARENT_TILE);
  }
}
