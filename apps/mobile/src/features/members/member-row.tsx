import type { MemberList } from '@site-inspection/domain/api/members';
import { ROLE_LABELS } from '@site-inspection/domain/labels';
import type { Role } from '@site-inspection/domain/permissions';
import Crown from 'lucide-react-native/icons/crown';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { ActionSheet } from '../../ui/action-sheet';
import { Avatar } from '../../ui/avatar';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ListRow } from '../../ui/list-row';
import { OptionSheet } from '../../ui/option-sheet';
import { Tag } from '../../ui/tag';
import { useAction } from '../../ui/use-action';
import { useAccount } from '../auth/account-context';
import { useServerCommand } from '../auth/server-cache';
import { usePermission } from '../workspaces/workspace-context';
import { ROLE_OPTIONS } from './role-options';

export function MemberRow({ member }: { member: MemberList['members'][number] }): ReactNode {
  const isSelf = useAccount().user.id === member.user_id;
  const canManage = usePermission('manage_workspace') && !isSelf;
  const sendCommand = useServerCommand();
  const [openSheet, setOpenSheet] = useState<'menu' | 'role' | 'transfer' | 'remove' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const name = member.display_name;
  const request = { path: `/members/${member.id}`, responseSchema: z.void() };
  const roleChange = useAction((role: Role) => sendCommand({ ...request, method: 'patch', body: { role } }));

  return (
    <>
      <ListRow
        leading={<Avatar name={name} size={40} />}
        label={isSelf ? `${name} (you)` : name}
        description={member.email}
        trailing={<Tag label={ROLE_LABELS[member.role]} tone={member.role === 'owner' ? 'accent' : 'neutral'} />}
        trailingLabel={ROLE_LABELS[member.role]}
        onPress={canManage ? () => setOpenSheet('menu') : undefined}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={name}
          onClose={closeSheet}
          actions={[
            { icon: UserCog, label: 'Change role', onPress: () => setOpenSheet('role') },
            { icon: Crown, label: 'Make Owner', onPress: () => setOpenSheet('transfer') },
            {
              icon: UserMinus,
              label: 'Remove from workspace',
              isDestructive: true,
              onPress: () => setOpenSheet('remove'),
            },
          ]}
        />
      )}
      {openSheet === 'role' && (
        <OptionSheet
          title={`Role of ${name}`}
          options={ROLE_OPTIONS}
          value={member.role}
          onSelect={roleChange.run}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'transfer' && (
        <ConfirmSheet
          title={`Make ${name} the Owner?`}
          message="You become a Manager. Only the new Owner can then manage members and the plan, or give ownership back."
          confirmLabel="Transfer ownership"
          errorMessages={{ workspace_limit: `${name} already owns a free workspace. One of the two needs Pro first.` }}
          onConfirm={() => sendCommand({ ...request, method: 'post', path: `${request.path}/transfer-ownership` })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'remove' && (
        <ConfirmSheet
          title={`Remove ${name}?`}
          message="They lose access at once, and their issues become unassigned. Their photos and history keep their name."
          confirmLabel="Remove"
          onConfirm={() => sendCommand({ ...request, method: 'delete' })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
