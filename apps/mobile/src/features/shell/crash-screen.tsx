import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SystemScheme, useColors } from '../../ui/theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { monitoring } = useServices();
  useEffect(() => {
    monitoring.reportError(error);
    hideSplashScreen();
  }, [monitoring, error]);

  return (
    <SystemScheme>
      <CrashMessage onRestart={() => void retry()} />
    </SystemScheme>
  );
}

function CrashMessage({ onRestart }: { onRestart: () => void }): ReactNode {
  const colors = useColors();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title="Something went wrong"
        message="Everything that you saved is still on this phone."
      >
        <Button label="Restart" onPress={onRestart} />
      </EmptyState>
    </SafeAreaView>
  );
}
