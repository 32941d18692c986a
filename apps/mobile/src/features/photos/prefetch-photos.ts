import type { Rendition } from '@site-inspection/domain/media';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { WorkspaceClient } from '../../sync/workspace-client';
import { classifyFailure } from '../../sync/workspace-state';
import { LOW_STORAGE_BYTES } from './low-storage';

/** Leaves most of the media cache's download slots to the photos that are on screen. */
const WORKER_COUNT = 2;

interface PrefetchOptions {
  isTransferAllowed: () => boolean;
  signal: AbortSignal;
}

/** Caches the thumbnails and then the previews of the uploaded `photos`, newest first. */
export async function prefetchPhotos(
  client: WorkspaceClient,
  photos: readonly Photo[],
  { isTransferAllowed, signal }: PrefetchOptions,
): Promise<void> {
  async function canFetchPreview(): Promise<boolean> {
    return isTransferAllowed() && (await client.services.files.getFreeByteCount()) > LOW_STORAGE_BYTES;
  }

  async function drainStack(stack: Photo[], size: Rendition): Promise<void> {
    for (let photo = stack.pop(); photo && !signal.aborted; photo = stack.pop()) {
      if (size === 'preview' && !(await canFetchPreview())) return;
      try {
        await client.media.getPhotoUri(photo, size);
      } catch (error) {
        const errorCode = classifyFailure(client, error);
        // Any other failure, such as a lost connection, would repeat for every remaining photo.
        if (errorCode !== 'not_found' && errorCode !== 'file_missing') return;
      }
    }
  }

  const uploadedPhotos = photos.filter((photo) => photo.media_url !== null).sort((a, b) => a.taken_at - b.taken_at);
  for (const size of ['thumbnail', 'preview'] as const) {
    const stack = uploadedPhotos.filter((photo) => !client.media.peekPhotoUri(photo, size));
    await Promise.all(Array.from({ length: WORKER_COUNT }, () => drainStack(stack, size)));
  }
}
