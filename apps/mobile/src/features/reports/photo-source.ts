import type { Photo } from '@site-inspection/domain/records/photo';
import type { WorkspaceClient } from '../../sync/workspace-client';
import { classifyFailure } from '../../sync/workspace-state';

interface PhotoSource {
  /** Returns a local file of `photo`. If there is none, returns null and adds its id to `missingPhotoIds`. */
  getPhotoUri: (photo: Photo) => Promise<string | null>;
  missingPhotoIds: string[];
}

/** After one network failure it uses only local files, so a weak signal costs one timeout, not one per photo. */
export function createPhotoSource(client: WorkspaceClient): PhotoSource {
  const { media } = client;
  const missingPhotoIds: string[] = [];
  let isServerReachable = true;

  async function findPhotoUri(photo: Photo): Promise<string | null> {
    try {
      if (!isServerReachable && !(await media.isPhotoOnPhone(photo, 'preview'))) return null;
      return (
        media.peekPhotoUri(photo, 'preview') ??
        (await media.findOwnFileUri(photo.id)) ??
        (await media.getPhotoUri(photo, 'preview'))
      );
    } catch (error) {
      if (classifyFailure(client, error) === 'network_unavailable') isServerReachable = false;
      return null;
    }
  }

  async function getPhotoUri(photo: Photo): Promise<string | null> {
    const uri = await findPhotoUri(photo);
    if (uri === null) missingPhotoIds.push(photo.id);
    return uri;
  }
  return { getPhotoUri, missingPhotoIds };
}
