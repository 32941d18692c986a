import { FlashList } from '@shopify/flash-list';
import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { GroupedRow } from '../../ui/card';
import { ERROR_MESSAGES } from '../../ui/error-messages';
import { Header } from '../../ui/header';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { type Action, useAction } from '../../ui/use-action';
import { useAccount } from '../auth/account-context';
import { useIsOnline } from '../shell/runtime-context';
import { ItemPicture } from './item-picture';
import { describeItem } from './item-text';
import { NotSentSheet } from './not-sent-sheet';
import { PendingRow } from './pending-row';
import { StorageSettings } from './storage-settings';
import { SessionExpiredBanner, useIsSessionExpired } from './sync-banner';
import { type UnsentItem, useUnsentItems, useWorkspaceSum } from './use-unsent-work';

type Row =
  | { type: 'heading'; key: string; title: string; actionLabel: string; action: Action<[]> }
  | { type: 'pending' | 'notSent'; key: string; unsent: UnsentItem; isFirst: boolean; isLast: boolean };

export function SyncStatusScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const { account } = useAccount();
  const { pending, notSent } = useUnsentItems();
  const [selection, setSelection] = useState<{ unsent: UnsentItem; openCount: number } | null>(null);
  const pendingRetry = useAction(() => account.syncAll());
  const notSentRetry = useAction(async () => {
    const clients = [...new Set(notSent.map(({ client }) => client))];
    await Promise.all(clients.map((client) => client.retryNotSent()));
    if (clients.some((client) => client.store.getState().failedMutations.size > 0))
      showToast('Some work still can’t be sent. It stays on this phone.');
  });

  const rows = [
    ...buildSection('notSent', notSent, { title: 'Not sent', actionLabel: 'Try again', action: notSentRetry }),
    ...buildSection('pending', pending, { title: 'Pending', actionLabel: 'Retry now', action: pendingRetry }),
  ];

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (row.type === 'heading') {
      return (
        <View style={styles.heading}>
          <Text role="heading" variant="headline">
            {row.title}
          </Text>
          <Button
            shape="small"
            variant="secondary"
            label={row.actionLabel}
            isBusy={row.action.isRunning}
            onPress={row.action.run}
          />
        </View>
      );
    }
    const { unsent } = row;
    const openSheet = (): void => setSelection({ unsent, openCount: (selection?.openCount ?? 0) + 1 });
    return (
      <GroupedRow isFirst={row.isFirst} isLast={row.isLast}>
        {row.type === 'pending' ? (
          <PendingRow {...unsent} />
        ) : (
          <ListRow
            leading={<ItemPicture {...unsent} />}
            label={describeItem(unsent.item)}
            description={ERROR_MESSAGES[unsent.item.errorCode ?? 'internal_error']}
            onPress={openSheet}
          />
        )}
      </GroupedRow>
    );
  }

  return (
    <Screen>
      <Header title="Sync status" />
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<SyncSummary hasPending={pending.length > 0} hasNotSent={notSent.length > 0} />}
        ListFooterComponent={<StorageSettings />}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + 24 }}
      />
      {selection && <NotSentSheet key={selection.openCount} {...selection.unsent} onRetry={notSentRetry.run} />}
    </Screen>
  );
}

function buildSection(
  type: 'pending' | 'notSent',
  items: UnsentItem[],
  heading: { title: string; actionLabel: string; action: Action<[]> },
): Row[] {
  if (items.length === 0) return [];
  return [
    { ...heading, type: 'heading', key: type, title: `${heading.title} · ${items.length}` },
    ...items.map((unsent, index) => ({
      type,
      key: `${type}/${unsent.item.id}`,
      unsent,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ];
}

function SyncSummary({ hasPending, hasNotSent }: { hasPending: boolean; hasNotSent: boolean }): ReactNode {
  const isOnline = useIsOnline();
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
  if (hasPending) return <Banner icon={CloudUpload} title="Syncing" detail="you can keep working" />;
  return !hasNotSent && <Banner icon={CloudCheck} tone="success" title="All changes saved" />;
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 16,
    paddingBottom: 8,
  },
  footer: { paddingTop: 24 },
});
