import { ROLE_LABELS } from '@site-inspection/domain/labels';
import { type ReactNode, useState } from 'react';
import { Avatar } from '../../ui/avatar';
import { ListRow } from '../../ui/list-row';
import { Tag } from '../../ui/tag';
import { useIsNarrow } from '../../ui/use-is-narrow';
import { useAccount } from '../auth/account-context';
import { usePermission } from '../workspaces/workspace-context';
import { type ListedMember, MemberSheet } from './member-sheet';

export function MemberRow({ member }: { member: ListedMember }): ReactNode {
  const isSelf = useAccount().user.id === member.user_id;
  const canManage = usePermission('manage_workspace') && !isSelf;
  const isNarrow = useIsNarrow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = member.display_name;
  const roleLabel = ROLE_LABELS[member.role];
  return (
    <>
      <ListRow
        leading={<Avatar name={name} size={40} />}
        label={isSelf ? `${name} (you)` : name}
        description={isNarrow ? `${roleLabel}\n${member.email}` : member.email}
        trailing={isNarrow ? null : <Tag label={roleLabel} tone={member.role === 'owner' ? 'accent' : 'neutral'} />}
        trailingLabel={roleLabel}
        onPress={canManage ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && canManage && <MemberSheet member={member} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
