import { FlashList } from '@shopify/flash-list';
import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
import { ItemThumbnail } from './item-thumbnail';
import { describeItem } from './item-text';
import { NotSentActions } from './not-sent-actions';
import { NotSentSheet } from './not-sent-sheet';
import { PendingRow } from './pending-row';
import { StorageSettings } from './storage-settings';
import { SyncSummary } from './sync-summary';
import { type UnsentItem, useUnsentItems } from './use-unsent-work';

type Row =
  | { type: 'heading'; key: string; title: string; actionLabel: string; action: Action<[]> }
  | { type: 'pending' | 'notSent'; key: string; unsent: UnsentItem; isFirst: boolean; isLast: boolean };

export function SyncStatusScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const { account } = useAccount();
  const { pending, notSent } = useUnsentItems();
  const [selection, setSelection] = useState<{ unsent: UnsentItem; openCount: number } | null>(null);
  const pendingRetry = useAction(async () => {
    await account.syncAll();
    const errorCode = pending.map(({ client }) => client.store.getState().syncErrorCode).find(Boolean);
    if (errorCode) showToast(ERROR_MESSAGES[errorCode]);
  });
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
            leading={<ItemThumbnail {...unsent} />}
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
      <Header title="Sync status">{notSent.length > 0 && <NotSentActions items={notSent} />}</Header>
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
