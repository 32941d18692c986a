import { formatCount } from '@site-inspection/domain/format-text';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { ErrorText, TextField } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { useAccountCommands } from './account-commands';
import { useAccount } from './account-context';
import { WRONG_PASSWORD_MESSAGES } from './password-sheet';

export function DeleteAccountSheet({ unsentCount, onClose }: { unsentCount: number; onClose: () => void }): ReactNode {
  const { account, user } = useAccount();
  const { deleteAccount } = useAccountCommands();
  const [password, setPassword] = useState('');
  const deletion = useAction(() => deleteAccount(password || undefined), {
    errorDisplay: 'inline',
    messages: WRONG_PASSWORD_MESSAGES,
  });
  const workspaces = useStore(account.store, (state) => state.workspaces) ?? [];
  const ownedNames = workspaces
    .filter(({ role, isMember }) => isMember && role === 'owner')
    .map(({ name }) => `“${name}”`);

  function openWorkspaces(): void {
    onClose();
    router.navigate('/workspaces');
  }

  if (ownedNames.length > 0) {
    const message = `You own ${ownedNames.join(', ')}. Make another member the Owner, or delete the workspace, before you delete your account.`;
    return (
      <Sheet
        title="You still own a workspace"
        message={message}
        onClose={onClose}
        footer={<Button label="Open Workspaces" onPress={openWorkspaces} />}
      />
    );
  }
  const unsentWarning =
    unsentCount > 0 ? ` ${formatCount(unsentCount, 'unsent item')} on this phone will be erased.` : '';
  return (
    <Sheet
      title="Delete your account?"
      message={`${user.email} will leave every workspace, for good. Your photos and issues stay with your teams.${unsentWarning}`}
      onClose={onClose}
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          isDisabled={user.has_password && password === ''}
          isBusy={deletion.isRunning}
          onPress={deletion.run}
        />
      }
    >
      {user.has_password && (
        <TextField
          label="Password"
          secureTextEntry
          autoComplete="current-password"
          value={password}
          onChangeText={setPassword}
        />
      )}
      <ErrorText message={deletion.errorMessage} />
    </Sheet>
  );
}
