import { zodResolver } from '@hookform/resolvers/zod';
import { changePasswordRequestSchema } from '@site-inspection/domain/api/auth';
import { MIN_PASSWORD_LENGTH } from '@site-inspection/domain/limits';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { ErrorText, FormField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { useAccountCommands } from './account-commands';

export const WRONG_PASSWORD_MESSAGES = { invalid_credentials: 'That isn’t your current password.' };

export function PasswordSheet({
  needsCurrentPassword,
  onClose,
}: {
  needsCurrentPassword: boolean;
  onClose: () => void;
}): ReactNode {
  const { changePassword } = useAccountCommands();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(changePasswordRequestSchema),
    defaultValues: { current_password: needsCurrentPassword ? '' : undefined, new_password: '' },
  });
  const savePassword = handleSubmit(async (body) => {
    await changePassword(body);
    onClose();
    showToast('Password saved.');
  });
  const submission = useAction(() => savePassword(), { errorDisplay: 'inline', messages: WRONG_PASSWORD_MESSAGES });

  return (
    <Sheet
      title={needsCurrentPassword ? 'Change password' : 'Set a new password'}
      message="Your other devices will have to sign in again."
      onClose={onClose}
      footer={<Button label="Save password" isBusy={submission.isRunning} onPress={submission.run} />}
    >
      {needsCurrentPassword && (
        <FormField
          control={control}
          name="current_password"
          label="Current password"
          autoFocus
          secureTextEntry
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('new_password')}
        />
      )}
      <FormField
        control={control}
        name="new_password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoFocus={!needsCurrentPassword}
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submission.run}
      />
      <ErrorText message={submission.errorMessage} />
    </Sheet>
  );
}
