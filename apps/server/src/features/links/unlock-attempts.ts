import { MINUTE_MS } from '@site-inspection/domain/clock';
import type { Request } from 'express';
import type { ServerContext } from '../../context';
import { computeHmac } from '../../http/hmac';
import { getClientAddress } from '../../http/client-address';

const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_MS = 15 * MINUTE_MS;

// One statement counts and checks, so parallel guesses cannot exceed the limit. An attempt during the lockout
// matches no row, and so does not extend it.
const CLAIM_ATTEMPT_SQL = `
  INSERT INTO link_unlock_attempts AS attempts (link_id, address_hash, attempt_count, expires_at)
  VALUES (:link_id, :address_hash, 1, :expiresAt)
  ON CONFLICT (link_id, address_hash) DO UPDATE SET
    attempt_count = CASE WHEN attempts.expires_at <= :now THEN 1 ELSE attempts.attempt_count + 1 END,
    expires_at = EXCLUDED.expires_at
  WHERE attempts.expires_at <= :now OR attempts.attempt_count < ${MAX_ATTEMPT_COUNT}
  RETURNING attempt_count`;

interface AttemptKey {
  link_id: string;
  address_hash: string;
}

interface AttemptRow extends AttemptKey {
  attempt_count: number;
  expires_at: number;
}

/** Attempts count per link and address, whatever the user agent or the day. */
export function getAttemptKey(context: ServerContext, request: Request, linkId: string): AttemptKey {
  return { link_id: linkId, address_hash: computeHmac(context, 'link-lockout', linkId, getClientAddress(request)) };
}

/** Counts an attempt before its password is compared. Returns how many remain after it, or null during a lockout. */
export async function claimUnlockAttempt({ database, clock }: ServerContext, key: AttemptKey): Promise<number | null> {
  const now = clock.getTime();
  const result = await database.raw<{ rows: Pick<AttemptRow, 'attempt_count'>[] }>(CLAIM_ATTEMPT_SQL, {
    ...key,
    now,
    expiresAt: now + LOCKOUT_MS,
  });
  const [row] = result.rows;
  return row ? MAX_ATTEMPT_COUNT - row.attempt_count : null;
}

/** Returns 0 if there is no lockout. */
export async function getRemainingLockoutMs({ database, clock }: ServerContext, key: AttemptKey): Promise<number> {
  const row = await database<AttemptRow>('link_unlock_attempts')
    .where({ ...key, attempt_count: MAX_ATTEMPT_COUNT })
    .first('expires_at');
  return row ? Math.max(0, row.expires_at - clock.getTime()) : 0;
}

export async function clearUnlockAttempts({ database }: ServerContext, key: AttemptKey): Promise<void> {
  await database<AttemptRow>('link_unlock_attempts').where(key).delete();
}
