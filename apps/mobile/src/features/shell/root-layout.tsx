import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { FONT_ASSETS } from '../../ui/fonts';
import { SheetExitHost } from '../../ui/sheet-exit';
import { SystemScheme, useColors, useScheme } from '../../ui/theme';
import { ToastHost } from '../../ui/toast';
import { getStackOptions } from './navigation-options';
import { useRuntime } from './runtime-context';
import { useForegroundEffect } from './use-foreground-effect';

export function RootLayout(): ReactNode {
  return (
    <SystemScheme>
      <RootStack />
    </SystemScheme>
  );
}

function RootStack(): ReactNode {
  const runtime = useRuntime();
  const colors = useColors();
  const scheme = useScheme();
  const isSignedIn = useStore(runtime.account, ({ client }) => client !== null);
  const isExpired = useStore(runtime.sessions.store, (state) => state.isExpired);
  const isReady = useStartup();
  useForegroundEffect(() => void runtime.syncAll());

  if (!isReady) return null;
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <Stack screenOptions={getStackOptions}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(account)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn || isExpired}>
              <Stack.Screen name="sign-in" />
              <Stack.Screen name="sign-up" />
            </Stack.Protected>
          </Stack>
        </ThemeProvider>
        <SheetExitHost />
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Loads the fonts and the stored session behind the splash screen. A failure goes to the crash screen. */
function useStartup(): boolean {
  const runtime = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [result, setResult] = useState<{ error?: unknown } | null>(null);
  const isReady = result !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    runtime.startRuntime().then(
      () => setResult({}),
      (error: unknown) => setResult({ error }),
    );
  }, [runtime]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (result?.error) throw new Error('startRuntime failed', { cause: result.error });
  return isReady;
}
