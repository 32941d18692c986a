import type { Invitation } from '@site-inspection/domain/api/members';
import { formatRelativeTime } from '@site-inspection/domain/dates';
import { ROLE_LABELS } from '@site-inspection/domain/labels';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { ActionSheet } from '../../ui/action-sheet';
import { ListRow } from '../../ui/list-row';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { useCurrentTime } from '../../ui/use-current-time';
import { useServerCommand } from '../auth/server-cache';
import { usePermission } from '../workspaces/workspace-context';

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactNode {
  const canManage = usePermission('manage_workspace');
  const sendCommand = useServerCommand();
  const now = useCurrentTime();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const path = `/invitations/${invitation.id}`;
  const cancellation = useAction(async () => {
    await sendCommand({ method: 'delete', path, responseSchema: z.void() });
    showToast(`Invitation to ${invitation.email} cancelled.`);
  });
  const resending = useAction(async () => {
    await sendCommand({ method: 'post', path: `${path}/resend`, responseSchema: z.void() });
    showToast(`Invitation sent again to ${invitation.email}.`);
  });

  return (
    <>
      <ListRow
        icon={Mail}
        label={invitation.email}
        description={`${ROLE_LABELS[invitation.role]} · invited ${formatRelativeTime(invitation.created_at, now)}`}
        onPress={canManage ? () => setIsMenuOpen(true) : undefined}
      />
      {isMenuOpen && (
        <ActionSheet
          title={invitation.email}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            { icon: Send, label: 'Send again', onPress: resending.run },
            { icon: MailX, label: 'Cancel invitation', isDestructive: true, onPress: cancellation.run },
          ]}
        />
      )}
    </>
  );
}
