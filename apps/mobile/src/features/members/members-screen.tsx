import { memberListSchema } from '@site-inspection/domain/api/members';
import { formatCount } from '@site-inspection/domain/format-text';
import { type ReactNode, useEffect } from 'react';
import { RowGroup } from '../../ui/card';
import { Header } from '../../ui/header';
import { Screen, ScrollContent } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { useServerQuery } from '../auth/server-cache';
import { QueryPlaceholder, StaleDataBanner } from '../auth/server-content';
import { PermissionGate } from '../workspaces/permission-gate';
import { usePermission, useWorkspace } from '../workspaces/workspace-context';
import { InvitationRow } from './invitation-row';
import { InviteButton } from './invite-button';
import { MemberRow } from './member-row';

export function MembersScreen(): ReactNode {
  const { workspace } = useWorkspace();
  return (
    <PermissionGate permission="view_members">
      <Screen>
        <Header title="Members" subtitle={workspace.name} />
        <MemberList />
      </Screen>
    </PermissionGate>
  );
}

function MemberList(): ReactNode {
  const { workspace, members: syncedMembers } = useWorkspace();
  const canManage = usePermission('manage_workspace');
  // E-mail addresses do not sync, so the list comes from the server, again whenever a synced membership changes.
  const query = useServerQuery(`/workspaces/${workspace.id}/members`, memberListSchema);
  const { data, refetch } = query;
  useEffect(() => void refetch(), [refetch, syncedMembers]);
  const refreshControl = useRefreshControl(refetch);

  if (!data) return <QueryPlaceholder query={query} />;
  const { members, invitations } = data;
  return (
    <ScrollContent
      refreshControl={refreshControl}
      footer={canManage && <InviteButton usedCount={members.length + invitations.length} />}
    >
      <StaleDataBanner query={query} />
      <Section
        title={formatCount(members.length, 'member')}
        footnote={
          canManage
            ? 'Tap a teammate to change their role or remove them.'
            : 'Only the Owner can invite members or change roles.'
        }
      >
        <RowGroup>
          {members.map((member) => (
            <MemberRow key={member.id} member={member} />
          ))}
        </RowGroup>
      </Section>
      {invitations.length > 0 && (
        <Section title="Invited">
          <RowGroup>
            {invitations.map((invitation) => (
              <InvitationRow key={invitation.id} invitation={invitation} />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollContent>
  );
}
