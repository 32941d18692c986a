import type { ErrorCode } from '@site-inspection/domain/errors';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { ERROR_MESSAGES } from './error-messages';
import { goBack } from './go-back';
import { Header } from './header';
import { Screen } from './screen';

/** Replaces content that could not be loaded. */
export function ErrorState({ code, onRetry }: { code: ErrorCode; onRetry: () => unknown }): ReactNode {
  const isOffline = code === 'network_unavailable';
  return (
    <EmptyState
      icon={isOffline ? CloudOff : TriangleAlert}
      tone={isOffline ? 'neutral' : 'warning'}
      title={isOffline ? 'No connection' : 'Couldn’t load this'}
      message={
        isOffline ? 'This needs a connection the first time. Try again when you have signal.' : ERROR_MESSAGES[code]
      }
    >
      <Button label="Try again" onPress={() => void onRetry()} />
    </EmptyState>
  );
}

/** The whole screen for a record that was deleted while it was open. */
export function DeletedScreen({ noun, onLeave = goBack }: { noun: string; onLeave?: () => void }): ReactNode {
  return (
    <Screen>
      <Header onNavigate={onLeave} />
      <EmptyState
        icon={Trash}
        tone="neutral"
        title={`This ${noun} was deleted`}
        message="It has been removed for everyone on the team."
      >
        <Button label="Go back" variant="secondary" onPress={onLeave} />
      </EmptyState>
    </Screen>
  );
}
