import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { OpenWorkspace } from '../../sync/account-client';
import { listNotSentItems, listPendingItems } from '../../sync/work-items';
import type { WorkspaceState } from '../../sync/workspace-state';
import { useAccount } from '../auth/account-context';

interface UnsentCounts {
  pendingCount: number;
  notSentCount: number;
}

/** Several headers are mounted at once, so each state is counted only once. */
const countsByState = new WeakMap<WorkspaceState, UnsentCounts>();

/** Counts the user's unsent work in all of their workspaces. */
export function useUnsentCounts(): UnsentCounts {
  const workspaces = useStore(useAccount().account.store, (state) => state.workspaces);
  const subscribe = useMemo(() => createSubscribe(workspaces ?? []), [workspaces]);
  function sumCounts(name: keyof UnsentCounts): number {
    return (workspaces ?? []).reduce((sum, { client }) => sum + countUnsentItems(client.store.getState())[name], 0);
  }
  return {
    pendingCount: useSyncExternalStore(subscribe, () => sumCounts('pendingCount')),
    notSentCount: useSyncExternalStore(subscribe, () => sumCounts('notSentCount')),
  };
}

function createSubscribe(workspaces: readonly OpenWorkspace[]): (onChange: () => void) => () => void {
  return (onChange) => {
    const subscriptions = workspaces.map(({ client }) => client.store.subscribe(onChange));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

function countUnsentItems(state: WorkspaceState): UnsentCounts {
  const counts = countsByState.get(state) ?? {
    pendingCount: listPendingItems(state).length,
    notSentCount: listNotSentItems(state).length,
  };
  countsByState.set(state, counts);
  return counts;
}
