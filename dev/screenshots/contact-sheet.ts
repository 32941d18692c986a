import sharp from 'sharp';
import { PHONE_SIZES } from './preview-phone';

const GAP_PX = 12;
const { width: CELL_WIDTH, height: CELL_HEIGHT } = PHONE_SIZES.regular.viewport;

/** Writes `imagePaths` side by side, to compare several states at once. */
export async function writeContactSheet(imagePaths: readonly string[], outputPath: string): Promise<void> {
  const cells = await Promise.all(
    imagePaths.map(async (imagePath, index) => ({
      input: await sharp(imagePath).resize(CELL_WIDTH, CELL_HEIGHT, { fit: 'inside' }).toBuffer(),
      left: GAP_PX + index * (CELL_WIDTH + GAP_PX),
      top: GAP_PX,
    })),
  );
  const size = { width: GAP_PX + cells.length * (CELL_WIDTH + GAP_PX), height: CELL_HEIGHT + 2 * GAP_PX };
  await sharp({ create: { ...size, channels: 3, background: '#8592A3' } })
    .composite(cells)
    .png()
    .toFile(outputPath);
}
