import {
  AUTH_CODE_LENGTH,
  AUTH_CODE_LIFETIME_MINUTES,
  redeemCodeRequestSchema,
} from '@site-inspection/domain/api/auth';
import { type ReactNode, useState } from 'react';
import { Button, TextButton } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { useAuthRequests } from './auth-requests';

const codeSchema = redeemCodeRequestSchema.shape.code;

interface CodeSheetProps {
  email: string;
  /** Mails a new code. */
  onResend: () => Promise<void>;
  onClose: () => void;
}

/** Takes the code of a sign-in, reset or verification e-mail. The last digit submits it. */
export function CodeSheet({ email, onResend, onClose }: CodeSheetProps): ReactNode {
  const { redeemCode } = useAuthRequests();
  const [code, setCode] = useState('');
  const [hint, setHint] = useState(`It works for ${AUTH_CODE_LIFETIME_MINUTES} minutes.`);
  const request = useAction((sendRequest: () => Promise<void>) => sendRequest(), { errorDisplay: 'inline' });

  function submitCode(text: string): void {
    setCode(text);
    if (!codeSchema.safeParse(text).success) return;
    request.run(async () => {
      await redeemCode(email, text);
      onClose();
    });
  }

  async function resendCode(): Promise<void> {
    await onResend();
    setCode('');
    setHint('A new code is on its way.');
  }

  return (
    <Sheet
      title="Check your e-mail"
      message={`Open the link that we sent to ${email}, or enter its code here.`}
      onClose={onClose}
      footer={
        <Button
          label="Continue"
          isDisabled={!codeSchema.safeParse(code).success}
          isBusy={request.isRunning}
          onPress={() => submitCode(code)}
        />
      }
    >
      <TextField
        label={`${AUTH_CODE_LENGTH}-digit code`}
        labelAction={<TextButton label="Send again" onPress={() => request.run(resendCode)} />}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={submitCode}
        hint={hint}
        error={request.errorMessage}
      />
    </Sheet>
  );
}
