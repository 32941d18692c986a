import { formatByteCount } from '@site-inspection/domain/format-text';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactNode, useEffect, useState } from 'react';
import { useServices } from '../../services/context';
import { Banner } from '../../ui/banner';
import { LOW_STORAGE_BYTES } from '../photos/low-storage';
import { openSyncStatus } from '../sync-status/sync-banner';
import type { Capture } from './use-capture';

/** Reports failed shots until the user dismisses them, and otherwise warns of low storage. */
export function CaptureNotices({ capture }: { capture: Capture }): ReactNode {
  const { files, monitoring } = useServices();
  const { failedCount, pendingCount, isActive } = capture;
  const [freeByteCount, setFreeByteCount] = useState(Infinity);
  const isStorageLow = freeByteCount < LOW_STORAGE_BYTES;

  useEffect(
    () => void files.getFreeByteCount().then(setFreeByteCount, monitoring.reportError),
    [files, monitoring, pendingCount, isActive],
  );

  if (failedCount > 0) {
    return (
      <Banner
        icon={CircleAlert}
        tone="danger"
        title={failedCount === 1 ? 'Photo not saved' : `${failedCount} photos not saved`}
        detail={isStorageLow ? 'free up space' : 'try again'}
        actionLabel="OK"
        onPress={capture.dismissFailures}
      />
    );
  }
  if (!isStorageLow) return null;
  return (
    <Banner
      icon={HardDrive}
      tone="warning"
      title="Storage low"
      detail={`${formatByteCount(freeByteCount)} left`}
      onPress={openSyncStatus}
    />
  );
}
