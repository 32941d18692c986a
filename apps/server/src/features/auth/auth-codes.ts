import { randomBytes } from 'node:crypto';
import { AUTH_CODE_LENGTH, AUTH_CODE_LIFETIME_MINUTES, type CodePurpose } from '@site-inspection/domain/api/auth';
import { DAY_MS, MINUTE_MS } from '@site-inspection/domain/clock';
import { AppError } from '@site-inspection/domain/errors';
import type { ServerContext } from '../../context';
import { computeHmac } from '../../http/hmac';
import { defineNightlyWorker } from '../../jobs/worker';

/** An expired row stays this long, so that its link is reported as expired instead of unknown. */
const EXPIRED_CODE_RETENTION_MS = 7 * DAY_MS;

interface AuthCodeRow {
  token_hash: string;
  code_hash: string;
  email: string;
  purpose: CodePurpose;
  expires_at: number;
}

/** What one mail proves an address with: the token of its link, or its code. */
export type MailProof = { token: string } | { email: string; code: string };

export const authCodeCleanupWorker = defineNightlyWorker('delete-expired-auth-codes', async ({ database, clock }) => {
  await database<AuthCodeRow>('auth_codes')
    .where('expires_at', '<', clock.getTime() - EXPIRED_CODE_RETENTION_MS)
    .delete();
});

/** Stores only keyed hashes: a plain hash of six digits can be reversed by trying them all. */
export async function createAuthCode(
  context: ServerContext,
  email: string,
  purpose: CodePurpose,
): Promise<{ token: string; code: string }> {
  const token = randomBytes(32).toString('base64url');
  const code = String(randomBytes(6).readUIntBE(0, 6) % 10 ** AUTH_CODE_LENGTH).padStart(AUTH_CODE_LENGTH, '0');
  await context.database<AuthCodeRow>('auth_codes').insert({
    ...hashProof(context, { token }),
    ...hashProof(context, { email, code }),
    purpose,
    expires_at: context.clock.getTime() + AUTH_CODE_LIFETIME_MINUTES * MINUTE_MS,
  });
  return { token, code };
}

/** Deletes every code of the address that `proof` belongs to. Of parallel calls, one succeeds. */
export async function consumeAuthCode(context: ServerContext, proof: MailProof): Promise<AuthCodeRow> {
  const { database, clock } = context;
  const row = await database<AuthCodeRow>('auth_codes')
    .where(hashProof(context, proof))
    .orderBy('expires_at', 'desc')
    .first();
  if (!row) throw new AppError('invalid_code', 'code or token is unknown or was already used');
  if (row.expires_at <= clock.getTime()) throw new AppError('code_expired', `code expired at ${row.expires_at}`);
  const deletedRows = await database<AuthCodeRow>('auth_codes')
    .where({ email: row.email })
    .delete()
    .returning('token_hash');
  if (!deletedRows.some(({ token_hash }) => token_hash === row.token_hash)) {
    throw new AppError('invalid_code', 'a parallel request used the code or token');
  }
  return row;
}

function hashProof(context: ServerContext, proof: MailProof): Partial<AuthCodeRow> {
  if ('token' in proof) return { token_hash: computeHmac(context, 'auth-token', proof.token) };
  return { email: proof.email, code_hash: computeHmac(context, 'auth-code', proof.email, proof.code) };
}
