import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { OpenWorkspace } from '../../sync/account-client';
import { listNotSentItems, listPendingItems, type WorkItem } from '../../sync/work-items';
import type { WorkspaceClient } from '../../sync/workspace-client';
import type { WorkspaceState } from '../../sync/workspace-state';
import { useAccount } from '../auth/account-context';

export interface UnsentItem {
  client: WorkspaceClient;
  item: WorkItem;
}

type ItemLists<Item> = Record<'pending' | 'notSent', Item[]>;

const NO_WORKSPACES: readonly OpenWorkspace[] = [];

/** Several headers are mounted at once, so each state is listed only once. */
const itemsByState = new WeakMap<WorkspaceState, ItemLists<WorkItem>>();

/** Counts the user's unsent work in all of their workspaces. */
export function useUnsentCounts(): { pendingCount: number; notSentCount: number } {
  return {
    pendingCount: useWorkspaceSum((state) => listUnsentItems(state).pending.length),
    notSentCount: useWorkspaceSum((state) => listUnsentItems(state).notSent.length),
  };
}

export function useUnsentItems(): ItemLists<UnsentItem> {
  const { workspaces, subscribe } = useWorkspaceStores();
  const selectStates = useShallow((list: readonly OpenWorkspace[]) =>
    list.map(({ client }) => client.store.getState()),
  );
  useSyncExternalStore(subscribe, () => selectStates(workspaces));
  function collectItems(listName: keyof ItemLists<WorkItem>): UnsentItem[] {
    return workspaces.flatMap(({ client }) =>
      listUnsentItems(client.store.getState())[listName].map((item) => ({ client, item })),
    );
  }
  return { pending: collectItems('pending'), notSent: collectItems('notSent') };
}

/** Sums a number over the sync state of every workspace, and renders again only when the sum changes. */
export function useWorkspaceSum(selectNumber: (state: WorkspaceState) => number): number {
  const { workspaces, subscribe } = useWorkspaceStores();
  return useSyncExternalStore(subscribe, () =>
    workspaces.reduce((sum, { client }) => sum + selectNumber(client.store.getState()), 0),
  );
}

function useWorkspaceStores(): {
  workspaces: readonly OpenWorkspace[];
  subscribe: (onChange: () => void) => () => void;
} {
  const workspaces = useStore(useAccount().account.store, (state) => state.workspaces ?? NO_WORKSPACES);
  return useMemo(
    () => ({
      workspaces,
      subscribe(onChange) {
        const subscriptions = workspaces.map(({ client }) => client.store.subscribe(onChange));
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    }),
    [workspaces],
  );
}

export function listUnsentItems(state: WorkspaceState): ItemLists<WorkItem> {
  const lists = itemsByState.get(state) ?? { pending: listPendingItems(state), notSent: listNotSentItems(state) };
  itemsByState.set(state, lists);
  return lists;
}
