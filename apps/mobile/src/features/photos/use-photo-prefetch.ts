import { useEffect } from 'react';
import { useStore } from 'zustand';
import { WIFI_ONLY_PREFERENCE } from '../../sync/account-client';
import { useAccount, usePreference } from '../auth/account-context';
import { useProject } from '../projects/project-context';
import { useRuntime } from '../shell/runtime-context';
import { useRecords, useWorkspace } from '../workspaces/workspace-context';
import { prefetchPhotos } from './prefetch-photos';

/** Prefetching pauses while photos keep changing, for example during a burst of shots. */
const START_DELAY_MS = 1500;

/** Keeps the open project's photos available offline. Call it in a component that renders nothing else. */
export function usePhotoPrefetch(): void {
  const { account } = useAccount();
  const { client } = useWorkspace();
  const photos = useRecords('photos', { project_id: useProject().project.id });
  const connectionType = useStore(useRuntime().connection);
  const isReachable = useStore(client.store, (state) => state.syncErrorCode === null);
  const [isWifiOnly] = usePreference(WIFI_ONLY_PREFERENCE);

  useEffect(() => {
    if (!photos || !isReachable || connectionType === 'none') return;
    const controller = new AbortController();
    const options = { isTransferAllowed: () => account.isTransferAllowed(), signal: controller.signal };
    const timer = setTimeout(
      () => void prefetchPhotos(client, photos, options).catch(client.services.monitoring.reportError),
      START_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [account, client, photos, connectionType, isReachable, isWifiOnly]);
}
