import { type ReactNode, useState } from 'react';
import { type Action, useAction } from '../../ui/use-action';
import { useAccountCommands } from './account-commands';
import { useAccount } from './account-context';
import { CodeSheet } from './code-sheet';

/** `codeRequest` mails a verification code. The caller renders `codeSheet`, which then asks for it. */
export function useEmailVerification(): { codeRequest: Action<[]>; codeSheet: ReactNode } {
  const { user } = useAccount();
  const { requestVerification } = useAccountCommands();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const codeRequest = useAction(async () => {
    await requestVerification();
    setIsCodeSent(true);
  });
  const codeSheet = isCodeSent && (
    <CodeSheet email={user.email} onResend={requestVerification} onClose={() => setIsCodeSent(false)} />
  );
  return { codeRequest, codeSheet };
}
