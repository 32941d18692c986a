import type { ErrorCode } from '@site-inspection/domain/errors';
import type { PhotoSize } from '@site-inspection/domain/media';
import type { Photo } from '@site-inspection/domain/records/photo';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { classifyFailure } from '../../sync/workspace-state';
import { useIsOnline } from '../shell/runtime-context';
import { useWorkspace } from '../workspaces/workspace-context';

interface PhotoFile {
  /** Null while the file loads, or if it is not available. */
  uri: string | null;
  errorCode: ErrorCode | null;
}

/** Returns a local file for `photo`. It tries again when the photo changes and when the server is reachable. */
export function usePhotoUri(photo: Photo, size: PhotoSize): PhotoFile {
  const { client } = useWorkspace();
  const isOnline = useIsOnline();
  const isReachable = useStore(client.store, (state) => state.syncErrorCode === null);
  const key = `${photo.id}/${size}`;
  const [result, setResult] = useState<(PhotoFile & { key: string }) | null>(null);
  const knownUri = client.media.peekPhotoUri(photo, size);

  useEffect(() => {
    if (knownUri) return;
    let isCurrent = true;
    client.media.getPhotoUri(photo, size).then(
      (uri) => isCurrent && setResult({ key, uri, errorCode: null }),
      (error: unknown) => isCurrent && setResult({ key, uri: null, errorCode: classifyFailure(client, error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [client, photo, size, key, knownUri, isOnline, isReachable]);

  if (knownUri) return { uri: knownUri, errorCode: null };
  return result?.key === key ? result : { uri: null, errorCode: null };
}
