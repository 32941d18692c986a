import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../ui/banner';
import { useIsOnline, useRuntime } from '../shell/runtime-context';

export function useIsSessionExpired(): boolean {
  return useStore(useRuntime().sessions.store, (state) => state.isExpired);
}

export function openSignIn(): void {
  router.navigate('/sign-in');
}

export function SessionExpiredBanner(): ReactNode {
  const title = useIsOnline() ? 'Sign in again to sync' : 'Sign in again when online';
  return <Banner icon={LogIn} tone="warning" title={title} onPress={openSignIn} />;
}
