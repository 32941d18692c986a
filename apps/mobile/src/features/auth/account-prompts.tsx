import type { ReactNode } from 'react';
import { useDelayedCondition } from '../../ui/use-delayed-condition';
import { usePreference } from './account-context';
import { ACCOUNT_PROMPTS_PREFERENCE } from './account-prompts-preference';
import { NameSheet } from './name-sheet';
import { PasswordSheet } from './password-sheet';

/** iOS never presents a Modal that mounts before the previous one, here the code's sheet, is dismissed. */
const PROMPT_DELAY_MS = 500;

/** After a sign-in by e-mail, asks a new user for their name, or asks for a new password. */
export function AccountPrompts(): ReactNode {
  const [prompts, setPrompts] = usePreference(ACCOUNT_PROMPTS_PREFERENCE);
  const isPasswordDue = useDelayedCondition(prompts.needsPassword, PROMPT_DELAY_MS);
  const isNameDue = useDelayedCondition(prompts.needsName && !prompts.needsPassword, PROMPT_DELAY_MS);

  if (isPasswordDue) return <PasswordSheet onClose={() => setPrompts({ ...prompts, needsPassword: false })} />;
  if (isNameDue) return <NameSheet onClose={() => setPrompts({ ...prompts, needsName: false })} />;
  return null;
}
