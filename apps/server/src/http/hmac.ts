import { createHmac } from 'node:crypto';
import type { ServerContext } from '../context';

/** Returns the base64url HMAC-SHA256 of `values` under the session secret. `purpose` separates its uses. */
export function computeHmac({ settings }: ServerContext, purpose: string, ...values: string[]): string {
  return createHmac('sha256', settings.sessionSecret)
    .update(JSON.stringify([purpose, ...values]))
    .digest('base64url');
}
