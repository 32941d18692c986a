import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { useAccount } from './account-context';
import { useEmailVerification } from './use-email-verification';

/** Renders nothing once the address is verified. */
export function VerifyEmailBanner({ title = 'E-mail not confirmed' }: { title?: string }): ReactNode {
  const { user } = useAccount();
  const { codeRequest, codeSheet } = useEmailVerification();

  if (user.email_verified) return null;
  return (
    <>
      <Banner
        icon={MailWarning}
        tone="warning"
        title={title}
        detail="confirm your address to work in a team"
        actionLabel={codeRequest.isRunning ? 'Sending…' : 'Confirm'}
        onPress={codeRequest.run}
      />
      {codeSheet}
    </>
  );
}
