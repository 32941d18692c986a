import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { formatCount } from '@site-inspection/domain/format-text';
import { ROLE_LABELS } from '@site-inspection/domain/labels';
import Building from 'lucide-react-native/icons/building-2';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ErrorState } from '../../ui/error-state';
import { Header, HEADER_HEIGHT } from '../../ui/header';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Screen, ScrollContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { AccountButton } from '../auth/account-button';
import { useAccount } from '../auth/account-context';
import { useAccountRefresh } from '../auth/use-account-refresh';
import { VerifyEmailBanner } from '../auth/verify-email-banner';
import { SyncBanner } from '../sync-status/sync-banner';
import { InvitationCard } from './invitation-card';
import { NewWorkspaceSheet } from './new-workspace-sheet';
import { useSelectedWorkspace } from './selected-workspace';
import { useOpenWorkspace } from './use-open-workspace';
import { useReceivedInvitations } from './use-received-invitations';
import { WorkspaceMenu } from './workspace-menu';

export function WorkspacesScreen(): ReactNode {
  const { account, user } = useAccount();
  const { workspaces, listErrorCode } = useStore(account.store);
  const selected = useSelectedWorkspace();
  const openWorkspace = useOpenWorkspace();
  const { data: received, refetch } = useReceivedInvitations();
  const refreshControl = useRefreshControl(() => Promise.all([account.refreshWorkspaces(), refetch()]));
  const [isCreating, setIsCreating] = useState(false);
  useAccountRefresh();
  useEffect(() => void refetch(), [refetch, user.email_verified]);

  const joinedWorkspaces = workspaces?.filter(({ isMember }) => isMember) ?? [];
  const hasInvitation = received !== undefined && received.invitations.length + received.hidden_count > 0;
  const nextStep = hasInvitation
    ? 'Answer your invitation, or start your own.'
    : `To join one, ask its Owner to invite ${user.email}.`;
  return (
    <Screen>
      {selected ? (
        <Header title="Workspaces" />
      ) : (
        <View style={styles.titleBar}>
          <Text role="heading" variant="title">
            Workspaces
          </Text>
          <AccountButton />
        </View>
      )}
      <SyncBanner />
      <ScrollContent refreshControl={refreshControl}>
        {received && received.hidden_count > 0 && (
          <VerifyEmailBanner title={`${formatCount(received.hidden_count, 'invitation')} waiting`} />
        )}
        {received?.invitations.map((invitation) => (
          <InvitationCard key={invitation.id} invitation={invitation} onJoined={openWorkspace} />
        ))}
        {!workspaces && listErrorCode && (
          <ErrorState code={listErrorCode} onRetry={() => account.refreshWorkspaces()} />
        )}
        {workspaces && joinedWorkspaces.length === 0 && (
          <View style={styles.emptyState}>
            <EmptyState
              icon={Building}
              title="Create or join a workspace"
              message={`A workspace holds a team’s projects. ${nextStep}`}
            >
              <Button
                icon={Plus}
                label="New workspace"
                variant={hasInvitation ? 'secondary' : 'primary'}
                onPress={() => setIsCreating(true)}
              />
            </EmptyState>
          </View>
        )}
        {joinedWorkspaces.length > 0 && (
          <RowGroup>
            {joinedWorkspaces.map((workspace) => (
              <ListRow
                key={workspace.id}
                role="radio"
                aria-checked={workspace === selected}
                leading={<Avatar kind="workspace" name={workspace.name} size={40} />}
                label={workspace.name}
                description={`${ROLE_LABELS[workspace.role]} · ${workspace.plan === 'pro' ? 'Pro' : 'Free'} plan`}
                trailing={workspace === selected ? <Icon icon={Check} color="accent" /> : null}
                onPress={() => void openWorkspace(workspace)}
              />
            ))}
            <ListRow icon={Plus} label="New workspace" trailing={null} onPress={() => setIsCreating(true)} />
          </RowGroup>
        )}
        {selected && <WorkspaceMenu key={selected.id} workspace={selected} />}
      </ScrollContent>
      {isCreating && <NewWorkspaceSheet onCreated={openWorkspace} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyState: { flexGrow: 1, marginHorizontal: -SCREEN_MARGIN },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
