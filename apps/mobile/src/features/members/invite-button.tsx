import { assertPlanCapacity } from '@site-inspection/domain/plan-limits';
import MailCheck from 'lucide-react-native/icons/mail-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/button';
import { useAction } from '../../ui/use-action';
import { useAccount } from '../auth/account-context';
import { useAccountRefresh } from '../auth/use-account-refresh';
import { useEmailVerification } from '../auth/use-email-verification';
import { runWithinPlan } from '../plan/open-plan';
import { useWorkspace } from '../workspaces/workspace-context';
import { InviteSheet } from './invite-sheet';

/** Only a verified user can invite. `usedCount` is the number of members and pending invitations. */
export function InviteButton({ usedCount }: { usedCount: number }): ReactNode {
  const { user } = useAccount();
  useAccountRefresh();
  const { workspace } = useWorkspace();
  const { codeRequest, codeSheet } = useEmailVerification();
  const [isInviting, setIsInviting] = useState(false);
  const capacityCheck = useAction(async () => {
    await runWithinPlan(() => assertPlanCapacity(workspace.plan, 'members', usedCount));
    setIsInviting(true);
  });
  return (
    <>
      {user.email_verified ? (
        <Button icon={UserPlus} label="Invite" onPress={capacityCheck.run} />
      ) : (
        <Button
          icon={MailCheck}
          label="Confirm e-mail to invite"
          isBusy={codeRequest.isRunning}
          onPress={codeRequest.run}
        />
      )}
      {codeSheet}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </>
  );
}
