/** @jsxImportSource preact */
import { SECOND_MS } from '@site-inspection/domain/clock';
import { normalizeText } from '@site-inspection/domain/fields';
import { z } from 'zod';
import { verifyPassword } from '../features/auth/passwords';
import {
  claimUnlockAttempt,
  clearUnlockAttempts,
  getAttemptKey,
  getRemainingLockoutMs,
} from '../features/links/unlock-attempts';
import { defineLinkRoute, tokenParamsSchema } from './link-route';
import { sendPage } from './send-page';
import { isLinkUnlocked, setUnlockCookie } from './unlock-cookie';
import { PasswordPage } from './views/password-page';

const unlockFormSchema = z.object({
  password: z.string().overwrite(normalizeText),
  /** The page that asked for the password, relative to the link's own path. */
  return_path: z
    .string()
    .regex(/^(\/[\w-]+){0,2}$/)
    .catch(''),
});

export const UNLOCK_ROUTE = defineLinkRoute({
  method: 'post',
  path: '/l/:token/unlock',
  summary: "Submit a link's password: 303 if it is correct, 403 if it is wrong, 429 during a lockout",
  params: tokenParamsSchema,
  body: unlockFormSchema,
  bodyType: 'form',
  maxBodyBytes: 8192,
  response: 'text/html',
  async handleAccess({ context, request, response, body }, access) {
    const { link, basePath } = access;
    if (await isLinkUnlocked(context, request, access)) return response.redirect(303, basePath + body.return_path);

    const attemptKey = getAttemptKey(context, request, link.id);
    const remainingAttemptCount = await claimUnlockAttempt(context, attemptKey);
    if (remainingAttemptCount !== null && (await verifyPassword(context, body.password, link.password_hash))) {
      await clearUnlockAttempts(context, attemptKey);
      await setUnlockCookie(context, response, access);
      return response.redirect(303, basePath + body.return_path);
    }

    const lockoutMs = await getRemainingLockoutMs(context, attemptKey);
    if (lockoutMs > 0) response.set('Retry-After', String(Math.ceil(lockoutMs / SECOND_MS)));
    sendPage(
      response,
      remainingAttemptCount === null ? 429 : 403,
      <PasswordPage
        basePath={basePath}
        returnPath={body.return_path}
        lockoutMs={lockoutMs}
        remainingAttemptCount={remainingAttemptCount}
      />,
    );
  },
});
