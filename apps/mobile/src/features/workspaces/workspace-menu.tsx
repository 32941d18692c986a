import { formatCount } from '@site-inspection/domain/format-text';
import { hasPermission } from '@site-inspection/domain/permissions';
import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Gem from 'lucide-react-native/icons/gem';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import type { OpenWorkspace } from '../../sync/account-client';
import { RowGroup } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useAccount } from '../auth/account-context';
import { listUnsentItems } from '../sync-status/use-unsent-work';

/** What the user's role lets them manage in the selected workspace. */
export function WorkspaceMenu({ workspace }: { workspace: OpenWorkspace }): ReactNode {
  const { account } = useAccount();
  const [isLeaving, setIsLeaving] = useState(false);
  const isOwner = hasPermission(workspace.role, 'manage_workspace');
  const pendingCount = useStore(workspace.client.store, (state) => listUnsentItems(state).pending.length);

  async function leaveWorkspace(): Promise<void> {
    await workspace.client.syncNow();
    await workspace.client.uploadQueue.waitUntilIdle();
    await account.api.sendRequest({
      method: 'post',
      path: `/workspaces/${workspace.id}/leave`,
      responseSchema: z.void(),
    });
    await account.refreshWorkspaces();
  }

  const pendingWarning =
    pendingCount > 0 ? `You have ${formatCount(pendingCount, 'pending item')} that the team doesn’t have yet. ` : '';
  return (
    <Section title={`Manage ${workspace.name}`}>
      <RowGroup>
        {hasPermission(workspace.role, 'view_members') && (
          <ListRow icon={Users} label="Members" onPress={() => router.navigate('/members')} />
        )}
        {isOwner && <ListRow icon={Gem} label="Plan" onPress={() => router.navigate('/plan')} />}
        {isOwner && (
          <ListRow
            icon={Settings}
            label="Workspace settings"
            description="Name, logo and company details"
            onPress={() => router.navigate('/workspace-settings')}
          />
        )}
        {!isOwner && (
          <ListRow icon={DoorOpen} label="Leave workspace" isDestructive onPress={() => setIsLeaving(true)} />
        )}
      </RowGroup>
      {isLeaving && (
        <ConfirmSheet
          title={`Leave “${workspace.name}”?`}
          message={`${pendingWarning}The workspace’s projects will be removed from this phone. What you have sent stays with the team. To return, you’ll need a new invitation.`}
          confirmLabel="Leave"
          onConfirm={leaveWorkspace}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </Section>
  );
}
