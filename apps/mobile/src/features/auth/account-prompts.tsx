import type { ReactNode } from 'react';
import { usePreference } from './account-context';
import { ACCOUNT_PROMPTS_PREFERENCE } from './account-prompts-preference';
import { NameSheet } from './name-sheet';
import { PasswordSheet } from './password-sheet';

/** After a sign-in by e-mail, asks a new user for their name, or asks for a new password. */
export function AccountPrompts(): ReactNode {
  const [prompts, setPrompts] = usePreference(ACCOUNT_PROMPTS_PREFERENCE);
  if (prompts.needsPassword)
    return (
      <PasswordSheet needsCurrentPassword={false} onClose={() => setPrompts({ ...prompts, needsPassword: false })} />
    );
  if (prompts.needsName) return <NameSheet onClose={() => setPrompts({ ...prompts, needsName: false })} />;
  return null;
}
