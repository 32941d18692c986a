import type { Coordinates } from '@site-inspection/domain/fields';
import { projectToPixel, TILE_SIZE } from '@site-inspection/domain/tile-math';
import type { TileSource } from '@site-inspection/server/src/ports/tile-source';
import sharp from 'sharp';

const FILL_COLOR = '#1b3540';

/** A square, north-up image whose pixels are those of Web Mercator at `zoom`. */
interface SiteImage {
  path: string;
  center: Coordinates;
  zoom: number;
  sizePx: number;
}

/** Returns a function that cuts a tile out of `image`, or returns null for a tile outside it. */
export function createTileCutter(image: SiteImage): TileSource['fetchTile'] {
  const pixelsBySize = new Map<number, Promise<Buffer>>();

  function getPixels(size: number): Promise<Buffer> {
    const pixels = pixelsBySize.get(size) ?? sharp(image.path).resize(size).raw().toBuffer();
    pixelsBySize.set(size, pixels);
    return pixels;
  }

  return async ({ z, x, y }) => {
    if (z > image.zoom) return null;
    const size = Math.ceil(image.sizePx / 2 ** (image.zoom - z));
    const center = projectToPixel(image.center, z);
    const tileLeft = x * TILE_SIZE - Math.round(center.x - size / 2);
    const tileTop = y * TILE_SIZE - Math.round(center.y - size / 2);
    const [left, top] = [Math.max(0, tileLeft), Math.max(0, tileTop)];
    const [right, bottom] = [Math.min(size, tileLeft + TILE_SIZE), Math.min(size, tileTop + TILE_SIZE)];
    if (right <= left || bottom <= top) return null;
    return sharp(await getPixels(size), { raw: { width: size, height: size, channels: 3 } })
      .extract({ left, top, width: right - left, height: bottom - top })
      .extend({
        left: left - tileLeft,
        top: top - tileTop,
        right: tileLeft + TILE_SIZE - right,
        bottom: tileTop + TILE_SIZE - bottom,
        background: FILL_COLOR,
      })
      .jpeg({ quality: 82 })
      .toBuffer();
  };
}
