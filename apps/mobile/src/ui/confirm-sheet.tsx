import { matchesTypedName } from '@site-inspection/domain/name-confirmation';
import { type ReactNode, useState } from 'react';
import { Button } from './button';
import { Sheet } from './sheet';
import { ErrorText, TextField } from './text-field';
import { type ActionOptions, useAction } from './use-action';

interface ConfirmSheetProps {
  /** Names what the action removes. */
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The user must type this name first. */
  requiredName?: string;
  errorMessages?: ActionOptions['messages'];
  /** The sheet closes when this resolves, and shows the error if it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive = true,
  requiredName,
  errorMessages,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const [typedName, setTypedName] = useState('');
  const confirmation = useAction(
    async () => {
      await onConfirm();
      onClose();
    },
    { errorDisplay: 'inline', messages: errorMessages },
  );
  const isNameMissing = requiredName !== undefined && !matchesTypedName(typedName, requiredName);
  const buttons = (
    <>
      <ErrorText message={confirmation.errorMessage} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={isNameMissing}
        isBusy={confirmation.isRunning}
        onPress={confirmation.run}
      />
      {requiredName === undefined && <Button label="Cancel" variant="secondary" onPress={onClose} />}
    </>
  );
  return (
    <Sheet title={title} message={message} onClose={onClose} footer={buttons}>
      {requiredName !== undefined && (
        <TextField
          label="Type its name to confirm"
          hint={requiredName}
          autoCorrect={false}
          returnKeyType="done"
          value={typedName}
          onChangeText={setTypedName}
        />
      )}
    </Sheet>
  );
}
