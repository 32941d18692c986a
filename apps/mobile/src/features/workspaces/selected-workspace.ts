import { z } from 'zod';
import { useStore } from 'zustand';
import type { OpenWorkspace } from '../../sync/account-client';
import { definePreference } from '../../sync/preferences';
import { useAccount, usePreference } from '../auth/account-context';

export const SELECTED_WORKSPACE_PREFERENCE = definePreference('selected-workspace', z.string().nullable(), null);

/** Returns the workspace that the user chose last, else their first, or null if they belong to none. */
export function useSelectedWorkspace(): OpenWorkspace | null {
  const { account } = useAccount();
  const [selectedId] = usePreference(SELECTED_WORKSPACE_PREFERENCE);
  const workspaces = useStore(account.store, (state) => state.workspaces)?.filter((workspace) => workspace.isMember);
  return workspaces?.find((workspace) => workspace.id === selectedId) ?? workspaces?.[0] ?? null;
}
