import { zodResolver } from '@hookform/resolvers/zod';
import { invitationSchema, type InviteRequest, inviteRequestSchema } from '@site-inspection/domain/api/members';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../ui/button';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { ErrorText } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { EmailField } from '../auth/email-field';
import { useServerCommand } from '../auth/server-cache';
import { runWithinPlan } from '../plan/open-plan';
import { useWorkspace } from '../workspaces/workspace-context';
import { ROLE_OPTIONS } from './role-options';

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { workspace } = useWorkspace();
  const sendCommand = useServerCommand();
  const { control, handleSubmit, formState } = useForm<InviteRequest>({
    resolver: zodResolver(inviteRequestSchema),
    defaultValues: { email: '', role: 'editor' },
  });
  const { value: role, onChange: setRole } = useController({ control, name: 'role' }).field;

  const sendInvitation = handleSubmit(async (body) => {
    await runWithinPlan(() =>
      sendCommand({
        method: 'post',
        path: `/workspaces/${workspace.id}/invitations`,
        body,
        responseSchema: invitationSchema,
      }),
    );
    onClose();
    showToast(`Invitation sent to ${body.email}.`);
  });
  const submission = useAction(() => sendInvitation(), { errorDisplay: 'inline' });

  return (
    <Sheet
      title="Invite a teammate"
      hasUnsavedInput={formState.dirtyFields.email}
      onClose={onClose}
      footer={<Button label="Send invitation" isBusy={submission.isRunning} onPress={submission.run} />}
    >
      <EmailField control={control} name="email" autoFocus autoComplete="off" />
      <Section title="Role" footnote={ROLE_OPTIONS.find((option) => option.value === role)?.description}>
        <SegmentedControl options={ROLE_OPTIONS} value={role} onChange={setRole} />
      </Section>
      <ErrorText message={submission.errorMessage} />
    </Sheet>
  );
}
