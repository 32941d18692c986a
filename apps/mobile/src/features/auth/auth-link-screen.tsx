import { type ErrorCode, getErrorCode } from '@site-inspection/domain/errors';
import { router, useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ErrorState } from '../../ui/error-state';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { useRuntime } from '../shell/runtime-context';
import { useAuthRequests } from './auth-requests';

/** The target of a mailed sign-in, reset or verification link. */
export function AuthLinkScreen(): ReactNode {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const { redeemLink } = useAuthRequests();
  const isSignedIn = useStore(useRuntime().account, ({ client }) => client !== null);
  const [result, setResult] = useState<ErrorCode | 'redeemed' | null>(null);

  function leaveScreen(): void {
    router.dismissTo(isSignedIn ? '/' : '/sign-in');
  }

  function redeemToken(): Promise<void> {
    return redeemLink(token).then(
      ({ purpose, user }) => {
        showToast(purpose === 'verify_email' ? 'E-mail address confirmed.' : `Signed in as ${user.email}.`);
        setResult('redeemed');
      },
      (error: unknown) => setResult(getErrorCode(error)),
    );
  }

  function retryToken(): Promise<void> {
    setResult(null);
    return redeemToken();
  }

  const handleToken = useEffectEvent(redeemToken);
  const handleRedeemed = useEffectEvent(leaveScreen);
  useEffect(() => void handleToken(), [token]);
  useEffect(() => {
    if (result === 'redeemed') handleRedeemed();
  }, [result]);

  const isLinkUnusable = result === 'invalid_code' || result === 'code_expired' || result === 'invalid_input';
  const isWaiting = result === null || result === 'redeemed';
  return (
    <Screen>
      <Header navigation="close" onNavigate={leaveScreen} />
      {isWaiting && <EmptyState icon={MailCheck} title="Checking your link" message="This takes a moment." />}
      {isLinkUnusable && (
        <EmptyState
          icon={TimerOff}
          tone="warning"
          title="This link has expired"
          message="Each link works once, for a short time. Ask for a new one."
        >
          <Button label={isSignedIn ? 'Back to the app' : 'Back to sign in'} onPress={leaveScreen} />
        </EmptyState>
      )}
      {!isWaiting && !isLinkUnusable && <ErrorState code={result} onRetry={retryToken} />}
    </Screen>
  );
}
