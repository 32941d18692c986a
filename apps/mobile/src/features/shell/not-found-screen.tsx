import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useRuntime } from './runtime-context';

export function NotFoundScreen(): ReactNode {
  const runtime = useRuntime();
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title="That page doesn’t exist"
        message="The link may be incomplete, or meant for a newer version of the app."
      >
        <Button
          label="Go to the start"
          onPress={() => router.dismissTo(runtime.account.getState().client ? '/' : '/sign-in')}
        />
      </EmptyState>
    </Screen>
  );
}
