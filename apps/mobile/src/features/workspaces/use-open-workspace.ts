import type { WorkspaceSummary } from '@site-inspection/domain/api/workspaces';
import { router } from 'expo-router';
import { useAccount, usePreference } from '../auth/account-context';
import { SELECTED_WORKSPACE_PREFERENCE } from './selected-workspace';

/** Returns a function that selects a workspace, also one just created or joined, and shows its projects. */
export function useOpenWorkspace(): (workspace: WorkspaceSummary) => Promise<void> {
  const { account } = useAccount();
  const [, setSelectedId] = usePreference(SELECTED_WORKSPACE_PREFERENCE);
  return async (workspace) => {
    if (!account.listWorkspaces().some(({ id, isMember }) => id === workspace.id && isMember))
      await account.addWorkspace(workspace);
    setSelectedId(workspace.id);
    router.dismissTo('/');
  };
}
