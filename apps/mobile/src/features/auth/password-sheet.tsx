import { zodResolver } from '@hookform/resolvers/zod';
import { changePasswordRequestSchema } from '@site-inspection/domain/api/auth';
import { MIN_PASSWORD_LENGTH } from '@site-inspection/domain/limits';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, TextButton } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { ErrorText, FormField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { useAccountCommands } from './account-commands';

export const WRONG_PASSWORD_MESSAGES = { invalid_credentials: 'That isn’t your current password.' };

const EXPIRED_RESET_MESSAGES = {
  invalid_credentials: 'Your code has expired. Close this, then choose “Change password” in Account.',
};

interface PasswordSheetProps {
  /** Mails a reset code. Absent if the sheet does not ask for the current password. */
  onForgotPassword?: () => Promise<void>;
  onClose: () => void;
}

export function PasswordSheet({ onForgotPassword, onClose }: PasswordSheetProps): ReactNode {
  const { changePassword } = useAccountCommands();
  const needsCurrentPassword = onForgotPassword !== undefined;
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(changePasswordRequestSchema),
    defaultValues: { current_password: needsCurrentPassword ? '' : undefined, new_password: '' },
  });
  const savePassword = handleSubmit(async (body) => {
    await changePassword(body);
    onClose();
    showToast('Password saved.');
  });
  const request = useAction((sendRequest: () => Promise<unknown>) => sendRequest(), {
    errorDisplay: 'inline',
    messages: needsCurrentPassword ? WRONG_PASSWORD_MESSAGES : EXPIRED_RESET_MESSAGES,
  });
  const submitForm = (): void => request.run(savePassword);

  return (
    <Sheet
      title={needsCurrentPassword ? 'Change password' : 'Set a new password'}
      message="Your other devices will have to sign in again."
      hasUnsavedInput={formState.dirtyFields.new_password}
      onClose={onClose}
      footer={<Button label="Save password" isBusy={request.isRunning} onPress={submitForm} />}
    >
      {needsCurrentPassword && (
        <FormField
          control={control}
          name="current_password"
          label="Current password"
          labelAction={<TextButton label="Forgot it?" onPress={() => request.run(onForgotPassword)} />}
          autoFocus
          secureTextEntry
          autoComplete="current-password"
          onNext={() => setFocus('new_password')}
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
        onSubmitEditing={submitForm}
      />
      <ErrorText message={request.errorMessage} />
    </Sheet>
  );
}
