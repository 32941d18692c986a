import {
  AUTH_CODE_LENGTH,
  AUTH_CODE_LIFETIME_MINUTES,
  redeemCodeRequestSchema,
} from '@site-inspection/domain/api/auth';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Button, TextButton } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { useRuntime } from '../shell/runtime-context';
import { useAuthRequests } from './auth-requests';

const codeSchema = redeemCodeRequestSchema.shape.code;

interface CodeSheetProps {
  email: string;
  /** The server mails nothing to an address with no account, and does not say so. */
  requiresAccount?: boolean;
  /** Mails a new code. */
  onResend: () => Promise<void>;
  onClose: () => void;
}

/** Takes the code of a sign-in, reset or verification e-mail. The last digit submits it. */
export function CodeSheet({ email, requiresAccount = false, onResend, onClose }: CodeSheetProps): ReactNode {
  const { redeemCode } = useAuthRequests();
  const { sessions } = useRuntime();
  const [code, setCode] = useState('');
  const [hint, setHint] = useState(`It works for ${AUTH_CODE_LIFETIME_MINUTES} minutes.`);
  const request = useAction((sendRequest: () => Promise<void>) => sendRequest(), {
    errorDisplay: 'inline',
    messages: { rate_limited: 'Too many attempts. Open the link in the latest e-mail, or try again later.' },
  });

  // Opening the e-mail's link replaces the session of a signed-in user, and invalidates the code.
  const handleNewSession = useEffectEvent(onClose);
  useEffect(
    () =>
      sessions.store.subscribe(({ session }, previous) => {
        if (previous.session && session?.refresh_token !== previous.session.refresh_token) handleNewSession();
      }),
    [sessions],
  );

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
      message={
        requiresAccount
          ? `If ${email} has an account, we sent it a link. Open it, or enter its code here.`
          : `Open the link that we sent to ${email}, or enter its code here.`
      }
      ignoresOutsideTap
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
