import { getUtcOffsetMinutes } from '@site-inspection/domain/dates';
import { PHOTO_LONG_EDGES, type PixelSize } from '@site-inspection/domain/media';
import type { Photo } from '@site-inspection/domain/records/photo';
import { readMetadata } from '../../exif/read-metadata';
import type { CoreServices } from '../../services/core-services';
import type { WorkspaceClient } from '../../sync/workspace-client';

/** Saves the file at `sourceUri` with its own time and position, and returns the id. An undated file gets the current time. */
export async function importPhoto(
  client: WorkspaceClient,
  sourceUri: string,
  fields: Pick<Photo, 'project_id' | 'phase_id'>,
): Promise<string> {
  const { files, clock, createUuid } = client.services;
  const metadata = await readMetadata(await files.readBytes(sourceUri));
  const now = clock.getTime();
  const time = metadata.time ?? { taken_at: now, utc_offset_minutes: getUtcOffsetMinutes(now) };
  const size = metadata.size ?? (await decodeSize(client.services, sourceUri));
  const id = createUuid();
  await client.saveMedia({
    table: 'photos',
    operation: 'create',
    id,
    sourceUri,
    fields: { ...fields, ...time, ...metadata.position, ...size, imported: true },
  });
  return id;
}

async function decodeSize({ images, files }: CoreServices, sourceUri: string): Promise<PixelSize> {
  const { uri, width, height } = await images.resizeImage(sourceUri, {
    maxLongEdge: PHOTO_LONG_EDGES.original,
    quality: 0.1,
  });
  await files.deleteFile(uri);
  return { width, height };
}
