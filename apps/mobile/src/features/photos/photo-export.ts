import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { COLORS } from '@site-inspection/design/tokens';
import { getErrorCode } from '@site-inspection/domain/errors';
import type { Shape } from '@site-inspection/domain/records/markup';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { WorkspaceClient } from '../../sync/workspace-client';
import { drawShapes } from '../markup/draw-shapes';
import { loadLabelFonts } from '../markup/label-fonts';
import { formatPosition, formatZonedTime } from './photo-text';

const JPEG_QUALITY = 90;
const STAMP_STROKE = 4;

/** A label in the bottom right corner, with the photo's time and position. */
export function buildStampShape(photo: Photo): Shape {
  const text = `${formatZonedTime(photo)} · ${formatPosition(photo)}`;
  return { id: 'stamp', type: 'text', points: [[1, 1]], color: COLORS.dark.background, stroke: STAMP_STROKE, text };
}

/** Writes a JPEG of `photo` with `shapes` drawn on it to the cache directory, and returns its URI. */
export async function exportMarkedCopy(
  client: WorkspaceClient,
  photo: Photo,
  shapes: readonly Shape[],
): Promise<string> {
  const { files } = client.services;
  const sourceBytes = await files.readBytes(await getLargestFileUri(client, photo));
  const uri = `${files.cacheDirectory}exports/${photo.id}.jpg`;
  await files.writeBytes(uri, await renderJpeg(sourceBytes, shapes));
  return uri;
}

async function getLargestFileUri({ media }: WorkspaceClient, photo: Photo): Promise<string> {
  try {
    return await media.getPhotoUri(photo, 'original');
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode !== 'network_unavailable' && errorCode !== 'service_unavailable') throw error;
    return media.getPhotoUri(photo, 'preview');
  }
}

async function renderJpeg(sourceBytes: Uint8Array, shapes: readonly Shape[]): Promise<Uint8Array> {
  const fonts = await loadLabelFonts();
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(sourceBytes));
  const surface = image && Skia.Surface.Make(image.width(), image.height());
  if (!image || !surface) throw new Error('Skia cannot decode sourceBytes, or cannot allocate a surface of their size');
  const canvas = surface.getCanvas();
  canvas.drawImage(image, 0, 0);
  drawShapes(canvas, shapes, { width: image.width(), height: image.height() }, fonts);
  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  // Each holds up to 38 MB, which garbage collection would free too late for a large selection.
  for (const object of [snapshot, surface, image]) object.dispose();
  return bytes;
}
