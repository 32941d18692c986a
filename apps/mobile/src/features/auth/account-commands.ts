import { type ChangePasswordRequest, userSchema } from '@site-inspection/domain/api/auth';
import { z } from 'zod';
import { sendJsonRequest } from '../../api/json-request';
import { useServices } from '../../services/context';
import { getFileUri } from '../../sync/media-paths';
import { classifyFailure } from '../../sync/workspace-state';
import { useRuntime } from '../shell/runtime-context';
import { useAccount } from './account-context';
import { getServerCacheKey } from './server-cache';

interface AccountCommands {
  changeName: (displayName: string) => Promise<void>;
  changePassword: (body: ChangePasswordRequest) => Promise<void>;
  requestVerification: () => Promise<void>;
  /** Works offline. Unsent work stays on the phone for this account. */
  signOut: () => Promise<void>;
  /** Also erases everything that this phone holds for the account. */
  deleteAccount: (currentPassword: string | undefined) => Promise<void>;
}

export function useAccountCommands(): AccountCommands {
  const services = useServices();
  const runtime = useRuntime();
  const { account, user } = useAccount();
  const { api } = account;

  return {
    async changeName(displayName) {
      await runtime.sessions.saveUser(
        await api.sendRequest({
          method: 'patch',
          path: '/account',
          body: { display_name: displayName },
          responseSchema: userSchema,
        }),
      );
    },
    async changePassword(body) {
      await api.sendRequest({ method: 'put', path: '/account/password', body, responseSchema: z.void() });
      await runtime.sessions.saveUser({ ...user, has_password: true });
    },
    requestVerification: () =>
      api.sendRequest({ method: 'post', path: '/account/verification', responseSchema: z.void() }),
    async signOut() {
      const body = { refresh_token: runtime.sessions.store.getState().session?.refresh_token };
      await runtime.endSession();
      // Offline, the server's session cannot be revoked. Its token no longer exists anywhere, and it expires.
      await sendJsonRequest(services.network, {
        method: 'post',
        path: '/auth/sign-out',
        body,
        responseSchema: z.void(),
      }).catch((error: unknown) => classifyFailure({ services }, error));
    },
    async deleteAccount(currentPassword) {
      await api.sendRequest({
        method: 'post',
        path: '/account/delete',
        body: { current_password: currentPassword },
        responseSchema: z.void(),
      });
      await runtime.endSession();
      for (const { client } of account.listWorkspaces()) {
        await client.database.eraseDatabase();
        await services.files.deleteDirectory(getFileUri(client, client.directoryPath));
      }
      await account.preferences.eraseValues();
      await services.storage.removeItem(getServerCacheKey(user.id));
    },
  };
}
