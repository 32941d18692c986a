import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogIn from 'lucide-react-native/icons/log-in';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../ui/banner';
import { useIsOnline, useRuntime } from '../shell/runtime-context';
import { useUnsentCounts } from './use-unsent-work';

/** An edit that syncs within this time does not make the banner appear and the content jump. */
const PENDING_DELAY_MS = 1500;

/** Shows an expired session, "Not sent" and the pending count. Renders nothing when all work is on the server. */
export function SyncBanner(): ReactNode {
  const isOnline = useIsOnline();
  const isExpired = useStore(useRuntime().sessions.store, (state) => state.isExpired);
  const { pendingCount, notSentCount } = useUnsentCounts();
  const isSlow = useHasLasted(pendingCount > 0, PENDING_DELAY_MS);
  const isPendingShown = pendingCount > 0 && (!isOnline || isSlow);

  if (!isExpired && notSentCount === 0 && !isPendingShown) return null;
  return (
    <View style={{ gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6 }}>
      {isExpired && (
        <Banner
          icon={LogIn}
          tone="warning"
          title={isOnline ? 'Sign in again to sync' : 'Sign in again when online'}
          onPress={() => router.push('/sign-in')}
        />
      )}
      {notSentCount > 0 && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title={`${notSentCount} not sent`}
          detail="kept on this phone"
          onPress={openSyncStatus}
        />
      )}
      {isPendingShown && (
        <Banner
          icon={isOnline ? CloudUpload : CloudOff}
          title={`${pendingCount} pending`}
          detail="saved on this phone"
          onPress={openSyncStatus}
        />
      )}
    </View>
  );
}

export function openSyncStatus(): void {
  router.navigate('/sync-status');
}

function useHasLasted(condition: boolean, durationMs: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasLasted(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition, durationMs]);
  return hasLasted;
}
