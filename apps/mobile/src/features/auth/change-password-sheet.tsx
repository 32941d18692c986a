import { type ReactNode, useState } from 'react';
import { runAfterSheetCloses } from '../../ui/sheet-host';
import { useAccount } from './account-context';
import { useAuthRequests } from './auth-requests';
import { CodeSheet } from './code-sheet';
import { PasswordSheet } from './password-sheet';

/** Asks for the current password, or for a mailed code. After a code, AccountPrompts asks for the new password. */
export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { user } = useAccount();
  const { requestCode } = useAuthRequests();
  const [openSheet, setOpenSheet] = useState<'password' | 'code' | null>('password');
  const requestResetCode = (): Promise<void> => requestCode('reset_password', user.email);

  async function startReset(): Promise<void> {
    await requestResetCode();
    setOpenSheet(null);
    runAfterSheetCloses(() => setOpenSheet('code'));
  }

  if (openSheet === 'code') return <CodeSheet email={user.email} onResend={requestResetCode} onClose={onClose} />;
  return openSheet && <PasswordSheet onForgotPassword={user.has_password ? startReset : undefined} onClose={onClose} />;
}
