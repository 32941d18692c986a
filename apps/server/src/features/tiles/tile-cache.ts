import { buffer } from 'node:stream/consumers';
import { AppError } from '@site-inspection/domain/errors';
import { formatTilePath, type Tile, TILE_SIZE } from '@site-inspection/domain/tile-math';
import { isTileInPack, type PackArea } from '@site-inspection/domain/tile-pack';
import { OVERLAY_COLORS } from '@site-inspection/design/tokens';
import sharp from 'sharp';
import type { ServerContext } from '../../context';

const MAX_SOURCE_PIXEL_COUNT = 2048 * 2048;

/** Returns the tile as a 256 px JPEG. Throws `not_found` outside `area` and where the source has no tile. */
export async function getProjectTile(
  { mediaStore, tileSource }: ServerContext,
  area: PackArea,
  tile: Tile,
): Promise<Buffer> {
  const tilePath = formatTilePath(tile);
  if (!isTileInPack(tile, area, tileSource.info.max_zoom)) {
    throw new AppError('not_found', `tile ${tilePath} is outside the project's tile pack`);
  }
  const cacheKey = `tiles/${tileSource.info.source_id}/${tilePath}.jpg`;
  const cachedTile = await mediaStore.getObject(cacheKey);
  if (cachedTile) return buffer(cachedTile.stream);

  const sourceBytes = await tileSource.fetchTile(tile);
  if (!sourceBytes) throw new AppError('not_found', `tile source has no tile ${tilePath}`);
  const jpeg = await convertToJpeg(sourceBytes, tilePath);
  await mediaStore.putBytes(cacheKey, jpeg);
  return jpeg;
}

/** Decoding is also the validation: an error page or a truncated image throws before anything is cached. */
async function convertToJpeg(sourceBytes: Buffer, tilePath: string): Promise<Buffer> {
  try {
    return await sharp(sourceBytes, { limitInputPixels: MAX_SOURCE_PIXEL_COUNT })
      .resize(TILE_SIZE, TILE_SIZE)
      .flatten({ background: OVERLAY_COLORS.gridBackground })
      .jpeg({ quality: 85 })
      .toBuffer();
  } catch (error) {
    throw new AppError('tile_source_unavailable', `tile ${tilePath} from the source is not a valid image`, {
      cause: error,
    });
  }
}
