import { z } from 'zod';
import { useStore } from 'zustand';
import type { OpenWorkspace } from '../../sync/account-client';
import { definePreference } from '../../sync/preferences';
import { useAccount, usePreference } from '../auth/account-context';

export const SELECTED_WORKSPACE_PREFERENCE = definePreference('selected-workspace', z.string().nullable(), null);

/** Returns the workspace that the user chose last, or else their only one. Null means that they have yet to choose. */
export function useSelectedWorkspace(): OpenWorkspace | null {
  const { account } = useAccount();
  const [selectedId] = usePreference(SELECTED_WORKSPACE_PREFERENCE);
  const workspaces = useStore(account.store, (state) => state.workspaces)?.filter((workspace) => workspace.isMember);
  const onlyWorkspace = workspaces?.length === 1 ? workspaces[0] : undefined;
  return workspaces?.find((workspace) => workspace.id === selectedId) ?? onlyWorkspace ?? null;
}
