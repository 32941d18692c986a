import { Stack } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { getStackOptions } from '../shell/navigation-options';
import { useRuntime } from '../shell/runtime-context';
import { useRejectionToast } from '../sync-status/use-rejection-toast';
import { AccountContext } from './account-context';
import { AccountPrompts } from './account-prompts';
import { ServerCacheProvider } from './server-cache';

export function AccountLayout(): ReactNode {
  const runtime = useRuntime();
  const account = useStore(runtime.account, ({ client }) => client);
  const user = useStore(runtime.sessions.store, ({ session }) => session?.user);
  const value = useMemo(() => (account && user ? { account, user } : null), [account, user]);

  if (!value) return null;
  return (
    <AccountContext key={value.user.id} value={value}>
      <ServerCacheProvider>
        <AccountStack />
        <AccountPrompts />
      </ServerCacheProvider>
    </AccountContext>
  );
}

function AccountStack(): ReactNode {
  useRejectionToast();
  return (
    <Stack screenOptions={getStackOptions}>
      <Stack.Screen name="(workspace)" />
    </Stack>
  );
}
