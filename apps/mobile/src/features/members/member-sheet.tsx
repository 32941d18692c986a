import type { MemberList } from '@site-inspection/domain/api/members';
import type { Role } from '@site-inspection/domain/permissions';
import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { RowGroup } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { ErrorText } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { useServerCommand } from '../auth/server-cache';
import { useWorkspace } from '../workspaces/workspace-context';
import { ROLE_OPTIONS } from './role-options';

export type ListedMember = MemberList['members'][number];

/** What the Owner can do with another member. */
export function MemberSheet({ member, onClose }: { member: ListedMember; onClose: () => void }): ReactNode {
  const { workspace } = useWorkspace();
  const sendCommand = useServerCommand();
  const [confirmation, setConfirmation] = useState<'transfer' | 'remove' | null>(null);
  const [requestedRole, setRequestedRole] = useState(member.role);
  const name = member.display_name;
  const request = { path: `/members/${member.id}`, responseSchema: z.void() };
  const roleChange = useAction(
    async (role: Role) => {
      setRequestedRole(role);
      if (role !== member.role) await sendCommand({ ...request, method: 'patch', body: { role } });
      onClose();
    },
    { errorDisplay: 'inline' },
  );

  const selectedRole = roleChange.isRunning ? requestedRole : member.role;
  const subscriptionNote =
    workspace.plan === 'pro' ? ' A subscription that you bought renews until you cancel it.' : '';
  return (
    <Sheet title={name} message={member.email} onClose={onClose}>
      <ErrorText message={roleChange.errorMessage} />
      <RowGroup>
        {ROLE_OPTIONS.map(({ value, ...content }) => (
          <ListRow
            key={value}
            {...content}
            role="radio"
            aria-checked={value === selectedRole}
            trailing={value === selectedRole ? <Icon icon={Check} color="accent" /> : null}
            onPress={() => roleChange.run(value)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow icon={Crown} label="Make Owner" trailing={null} onPress={() => setConfirmation('transfer')} />
        <ListRow
          icon={UserMinus}
          label="Remove from workspace"
          isDestructive
          onPress={() => setConfirmation('remove')}
        />
      </RowGroup>
      {confirmation === 'transfer' && (
        <ConfirmSheet
          title={`Make ${name} the Owner?`}
          message={`You become a Manager. Only the new Owner can then manage members and the plan, or give ownership back.${subscriptionNote}`}
          confirmLabel="Transfer ownership"
          errorMessages={{ workspace_limit: `${name} already owns a free workspace. One of the two needs Pro first.` }}
          onConfirm={() =>
            sendCommand({ ...request, method: 'post', path: `${request.path}/transfer-ownership` }).then(onClose)
          }
          onClose={() => setConfirmation(null)}
        />
      )}
      {confirmation === 'remove' && (
        <ConfirmSheet
          title={`Remove ${name}?`}
          message="They lose access at once, and their issues become unassigned. Their photos and history keep their name."
          confirmLabel="Remove"
          onConfirm={() => sendCommand({ ...request, method: 'delete' }).then(onClose)}
          onClose={() => setConfirmation(null)}
        />
      )}
    </Sheet>
  );
}
