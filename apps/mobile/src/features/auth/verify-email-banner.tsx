import MailWarning from 'lucide-react-native/icons/mail-warning';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../ui/banner';
import { useAction } from '../../ui/use-action';
import { useAccountCommands } from './account-commands';
import { useAccount } from './account-context';
import { CodeSheet } from './code-sheet';

/** Renders nothing once the address is verified. */
export function VerifyEmailBanner({ title = 'E-mail not confirmed' }: { title?: string }): ReactNode {
  const { user } = useAccount();
  const { requestVerification } = useAccountCommands();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const codeRequest = useAction(async () => {
    await requestVerification();
    setIsCodeSent(true);
  });

  if (user.email_verified) return null;
  return (
    <>
      <Banner
        icon={MailWarning}
        tone="warning"
        title={title}
        detail="confirm your address to join a team"
        actionLabel={codeRequest.isRunning ? 'Sending…' : 'Confirm'}
        onPress={codeRequest.run}
      />
      {isCodeSent && (
        <CodeSheet email={user.email} onResend={requestVerification} onClose={() => setIsCodeSent(false)} />
      )}
    </>
  );
}
