import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { WIFI_ONLY_PREFERENCE } from '../../sync/account-client';
import { Banner } from '../../ui/banner';
import { usePreference } from '../auth/account-context';
import { SessionExpiredBanner, useIsSessionExpired } from '../auth/session-expired';
import { useIsOnline, useRuntime } from '../shell/runtime-context';
import { useWorkspaceSum } from './use-unsent-work';

export function SyncSummary({ hasPending, hasNotSent }: { hasPending: boolean; hasNotSent: boolean }): ReactNode {
  const isOnline = useIsOnline();
  const isOnWifi = useStore(useRuntime().connection) === 'wifi';
  const [isWifiOnly] = usePreference(WIFI_ONLY_PREFERENCE);
  const isExpired = useIsSessionExpired();
  const failingCount = useWorkspaceSum(({ syncErrorCode }) =>
    Number(syncErrorCode !== null && syncErrorCode !== 'not_a_member'),
  );
  if (isExpired) return <SessionExpiredBanner />;
  if (!isOnline)
    return (
      <Banner
        icon={CloudOff}
        title="Offline"
        detail="your work is saved on this phone, and syncs when you have signal"
      />
    );
  if (failingCount > 0)
    return (
      <Banner
        icon={CloudOff}
        tone="warning"
        title="The server isn’t answering"
        detail="your work is saved on this phone"
      />
    );
  if (hasPending && isWifiOnly && !isOnWifi)
    return <Banner icon={Wifi} title="Uploads wait for Wi-Fi" detail="you can change that below" />;
  if (hasPending) return <Banner icon={CloudUpload} title="Syncing" detail="you can keep working" />;
  return !hasNotSent && <Banner icon={CloudCheck} tone="success" title="All changes saved" />;
}
