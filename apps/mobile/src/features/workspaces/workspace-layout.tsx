import { hasPermission } from '@site-inspection/domain/permissions';
import type { Membership } from '@site-inspection/domain/records/workspace';
import { Redirect, Stack } from 'expo-router';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useLiveQuery } from '../../database/use-live-query';
import { useServices } from '../../services/context';
import type { OpenWorkspace } from '../../sync/account-client';
import { useAccount, usePreference } from '../auth/account-context';
import { useInterruptedPurchases } from '../plan/use-interrupted-purchases';
import { getStackOptions } from '../shell/navigation-options';
import { SELECTED_WORKSPACE_PREFERENCE, useSelectedWorkspace } from './selected-workspace';
import { type CurrentWorkspace, WorkspaceContext } from './workspace-context';

export function WorkspaceLayout(): ReactNode {
  const selected = useSelectedWorkspace();
  return selected ? <WorkspaceStack key={selected.id} selected={selected} /> : <Redirect href="/workspaces" />;
}

function WorkspaceStack({ selected }: { selected: OpenWorkspace }): ReactNode {
  const { monitoring } = useServices();
  const { user } = useAccount();
  const workspaces = useLiveQuery(selected.client.database, 'workspaces');
  const memberships = useLiveQuery(selected.client.database, 'memberships');

  // Stored, so that joining a second workspace on another device does not close this one.
  const [, setSelectedId] = usePreference(SELECTED_WORKSPACE_PREFERENCE);
  useEffect(() => setSelectedId(selected.id), [setSelectedId, selected.id]);

  useEffect(() => {
    monitoring.setWorkspaceId(selected.id);
    return () => monitoring.setWorkspaceId(null);
  }, [monitoring, selected.id]);

  // Until the first pull delivers the synced rows, the summary from the workspace list replaces them.
  const value = useMemo((): CurrentWorkspace => {
    const { id, name, plan, created_at, role, client } = selected;
    const membershipsByUserId = new Map(memberships?.map((membership) => [membership.user_id, membership]));
    return {
      client,
      workspace: workspaces?.[0] ?? {
        id,
        name,
        plan,
        created_at,
        company_details: '',
        logo_data_uri: null,
        sync_version: 0,
      },
      role: membershipsByUserId.get(user.id)?.role ?? role,
      members: listActiveMembers(memberships ?? []),
      getMemberName: (userId) =>
        userId === user.id ? user.display_name : (membershipsByUserId.get(userId)?.display_name ?? 'A teammate'),
    };
  }, [selected, workspaces, memberships, user.id, user.display_name]);

  useInterruptedPurchases(value.client, hasPermission(value.role, 'manage_workspace'));

  if (!workspaces || !memberships) return null;
  return (
    <WorkspaceContext value={value}>
      <Stack screenOptions={getStackOptions} />
    </WorkspaceContext>
  );
}

function listActiveMembers(memberships: readonly Membership[]): CurrentWorkspace['members'] {
  return memberships
    .flatMap(({ user_id, ...membership }) =>
      membership.status === 'active' && user_id ? [{ ...membership, user_id }] : [],
    )
    .sort((a, b) => a.display_name.localeCompare(b.display_name));
}
