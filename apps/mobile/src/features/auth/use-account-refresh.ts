import { userSchema } from '@site-inspection/domain/api/auth';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../../services/context';
import { classifyFailure } from '../../sync/workspace-state';
import { useRuntime } from '../shell/runtime-context';
import { useAccount } from './account-context';

/** Fetches the user and their workspaces whenever the screen gains focus: another device may have changed them. */
export function useAccountRefresh(): void {
  const services = useServices();
  const { sessions } = useRuntime();
  const { account } = useAccount();
  useFocusEffect(
    useCallback(() => {
      void account.refreshWorkspaces();
      account.api
        .sendRequest({ method: 'get', path: '/account', responseSchema: userSchema })
        .then((user) => sessions.saveUser(user))
        .catch((error: unknown) => classifyFailure({ services }, error));
    }, [account, sessions, services]),
  );
}
