import {
  createWorkspaceRequestSchema,
  type WorkspaceSummary,
  workspaceSummarySchema,
} from '@site-inspection/domain/api/workspaces';
import { MAX_WORKSPACE_NAME_LENGTH } from '@site-inspection/domain/limits';
import type { ReactNode } from 'react';
import { TextSheet } from '../../ui/text-sheet';
import { useAccount, usePreference } from '../auth/account-context';
import { runWithinPlan } from '../plan/open-plan';
import { SELECTED_WORKSPACE_PREFERENCE } from './selected-workspace';

interface NewWorkspaceSheetProps {
  onCreated: (workspace: WorkspaceSummary) => Promise<void>;
  onClose: () => void;
}

export function NewWorkspaceSheet({ onCreated, onClose }: NewWorkspaceSheetProps): ReactNode {
  const { account } = useAccount();
  const [, setSelectedId] = usePreference(SELECTED_WORKSPACE_PREFERENCE);

  /** Pro on a workspace that the user owns lifts the limit, so Plan must show that one. */
  async function selectOwnedWorkspace(): Promise<void> {
    await account.refreshWorkspaces();
    setSelectedId(account.listWorkspaces().find(({ role, isMember }) => isMember && role === 'owner')?.id ?? null);
  }

  async function createWorkspace(name: string): Promise<void> {
    const request = {
      method: 'post',
      path: '/workspaces',
      body: { name },
      responseSchema: workspaceSummarySchema,
    } as const;
    await onCreated(await runWithinPlan(() => account.api.sendRequest(request), selectOwnedWorkspace));
  }

  return (
    <TextSheet
      title="New workspace"
      message="Usually your company’s name. Clients see it on reports and links."
      label="Workspace name"
      autoCapitalize="words"
      autoComplete="organization"
      maxLength={MAX_WORKSPACE_NAME_LENGTH}
      schema={createWorkspaceRequestSchema.shape.name}
      submitLabel="Create workspace"
      onSubmit={createWorkspace}
      onClose={onClose}
    />
  );
}
