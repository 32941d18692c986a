import type { RateLimit } from '../../http/rate-limits';

// A limit by e-mail address counts alike whether or not the address has an account.

/** A whole site office can share one IP address. */
export const AUTH_BY_IP_LIMIT: RateLimit = { name: 'auth-by-ip', maxCount: 600, windowSeconds: 15 * 60 };
export const MAIL_BY_IP_LIMIT: RateLimit = { name: 'mail-by-ip', maxCount: 100, windowSeconds: 15 * 60 };

export const SIGN_IN_LIMIT: RateLimit = { name: 'sign-in-by-email', maxCount: 10, windowSeconds: 15 * 60 };
export const CONFIRMATION_LIMIT: RateLimit = { name: 'password-by-user', maxCount: 10, windowSeconds: 15 * 60 };
export const MAIL_BY_EMAIL_LIMIT: RateLimit = { name: 'mail-by-email', maxCount: 5, windowSeconds: 15 * 60 };

/** A new code gives no new attempts. Links are exempt, so guessing cannot lock the address's owner out. */
export const CODE_ATTEMPT_LIMITS: readonly RateLimit[] = [
  { name: 'code-by-email', maxCount: 5, windowSeconds: 15 * 60 },
  { name: 'code-by-email-daily', maxCount: 20, windowSeconds: 24 * 60 * 60 },
];
