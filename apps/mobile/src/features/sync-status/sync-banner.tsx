import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../ui/banner';
import { useDelayedCondition } from '../../ui/use-delayed-condition';
import { SessionExpiredBanner, useIsSessionExpired } from '../auth/session-expired';
import { useIsOnline } from '../shell/runtime-context';
import { useUnsentCounts } from './use-unsent-work';

/** An edit that syncs within this time does not make the banner appear and the content jump. */
const PENDING_DELAY_MS = 1500;

/** Shows an expired session, "Not sent" and the pending count. Renders nothing when all work is on the server. */
export function SyncBanner(): ReactNode {
  const isOnline = useIsOnline();
  const isExpired = useIsSessionExpired();
  const { pendingCount, notSentCount } = useUnsentCounts();
  const isSlow = useDelayedCondition(pendingCount > 0, PENDING_DELAY_MS);
  const isPendingShown = pendingCount > 0 && (!isOnline || isSlow);

  if (!isExpired && notSentCount === 0 && !isPendingShown) return null;
  return (
    <View style={{ gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6 }}>
      {isExpired && <SessionExpiredBanner />}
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
