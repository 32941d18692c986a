import { AppError } from '@site-inspection/domain/errors';
import sharp from 'sharp';

const MAX_LOGO_SIZE = { width: 480, height: 240 };
const MAX_INPUT_PIXEL_COUNT = 25_000_000;

/** The data must start with the PNG or the JPEG signature, so that no other decoder, such as SVG, receives it. */
const DATA_URI_PATTERN = /^data:image\/(?:png|jpeg);base64,((?:iVBORw0KGg|\/9j\/)[A-Za-z0-9+/=\s]*)$/;

/** Returns a palette PNG without metadata: at most one byte a pixel, because every member's phone pulls it. */
export async function encodeLogo(dataUri: string): Promise<string> {
  const base64 = DATA_URI_PATTERN.exec(dataUri)?.[1];
  if (!base64) throw new AppError('file_type_unsupported', 'logo_data_uri is not a base64 PNG or JPEG data URI');
  try {
    const image = sharp(Buffer.from(base64, 'base64'), { failOn: 'error', limitInputPixels: false });
    const { width, height } = await image.metadata();
    if (width * height > MAX_INPUT_PIXEL_COUNT) {
      throw new AppError('too_many_pixels', `logo of ${width} x ${height} exceeds ${MAX_INPUT_PIXEL_COUNT} pixels`);
    }
    const png = await image
      .autoOrient()
      .resize({ ...MAX_LOGO_SIZE, fit: 'inside', withoutEnlargement: true })
      .png({ palette: true })
      .toBuffer();
    return `data:image/png;base64,${png.toString('base64')}`;
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('file_truncated', 'logo_data_uri has incomplete or corrupt image data', { cause: error });
  }
}
