import {
  type CodePurpose,
  type Redemption,
  redemptionSchema,
  sessionSchema,
  type SignInRequest,
  type SignUpRequest,
} from '@site-inspection/domain/api/auth';
import { z } from 'zod';
import { sendJsonRequest } from '../../api/json-request';
import { useServices } from '../../services/context';
import { useRuntime } from '../shell/runtime-context';
import { ACCOUNT_PROMPTS_PREFERENCE } from './account-prompts-preference';

export type SignInPurpose = Exclude<CodePurpose, 'verify_email'>;

const CODE_REQUEST_PATHS: Record<SignInPurpose, string> = {
  sign_in: '/auth/magic',
  reset_password: '/auth/password-reset',
};

interface AuthRequests {
  signIn: (body: SignInRequest) => Promise<void>;
  signUp: (body: SignUpRequest) => Promise<void>;
  requestCode: (purpose: SignInPurpose, email: string) => Promise<void>;
  redeemCode: (email: string, code: string) => Promise<Redemption>;
  redeemLink: (token: string) => Promise<Redemption>;
}

/** The requests that need no session. Each that returns one also starts it. */
export function useAuthRequests(): AuthRequests {
  const { network } = useServices();
  const runtime = useRuntime();

  function postJson<Result>(path: string, body: object, responseSchema: z.ZodType<Result>): Promise<Result> {
    return sendJsonRequest(network, { method: 'post', path, body, responseSchema });
  }

  async function redeemSecret(path: string, body: object): Promise<Redemption> {
    // The current session proves that this device also knew the password, so the account keeps it.
    const refreshToken = runtime.sessions.store.getState().session?.refresh_token;
    const redemption = await postJson(path, { ...body, refresh_token: refreshToken }, redemptionSchema);
    await runtime.startSession(sessionSchema.parse(redemption));
    const prompts = { needsName: redemption.is_new_user, needsPassword: redemption.needs_new_password };
    runtime.account.getState().client?.preferences.setValue(ACCOUNT_PROMPTS_PREFERENCE, prompts);
    return redemption;
  }

  return {
    signIn: async (body) => runtime.startSession(await postJson('/auth/sign-in', body, sessionSchema)),
    signUp: async (body) => runtime.startSession(await postJson('/auth/sign-up', body, sessionSchema)),
    requestCode: (purpose, email) => postJson(CODE_REQUEST_PATHS[purpose], { email }, z.void()),
    redeemCode: (email, code) => redeemSecret('/auth/redeem-code', { email, code }),
    redeemLink: (token) => redeemSecret('/auth/redeem-link', { token }),
  };
}
