import { SECOND_MS } from '@site-inspection/domain/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress';
import { useCurrentTime } from '../../ui/use-current-time';
import { useAccount } from '../auth/account-context';
import { useIsOnline } from '../shell/runtime-context';
import { ItemThumbnail } from './item-thumbnail';
import { describeItem, describeProgress } from './item-text';
import type { UnsentItem } from './use-unsent-work';

export function PendingRow({ client, item }: UnsentItem): ReactNode {
  const { account } = useAccount();
  const now = useCurrentTime(SECOND_MS);
  const isOnline = useIsOnline();
  const syncErrorCode = useStore(client.store, (state) => state.syncErrorCode);
  const sentFraction = useStore(client.uploadQueue.activity, (activity) => activity.progressById[item.id]);
  const retryTime = useStore(client.uploadQueue.activity, (activity) => activity.retryTimesById[item.id]);

  const uploadFraction =
    sentFraction ?? (item.upload?.upload_state === 'uploading' && account.isTransferAllowed() ? 0 : undefined);
  const conditions = {
    isOnline,
    syncErrorCode,
    uploadFraction,
    isTransferAllowed: account.isTransferAllowed(),
    retryDelayMs: retryTime && retryTime - now,
  };
  const progressBar = uploadFraction !== undefined && (
    <View style={{ width: 56 }}>
      <ProgressBar label="Upload" fraction={uploadFraction} />
    </View>
  );
  return (
    <ListRow
      leading={<ItemThumbnail client={client} item={item} />}
      label={describeItem(item)}
      description={describeProgress(item, conditions)}
      trailing={progressBar}
    />
  );
}
