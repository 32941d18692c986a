import { randomUUID } from 'node:crypto';
import type { Redemption } from '@site-inspection/domain/api/auth';
import { normalizeText } from '@site-inspection/domain/fields';
import { MAX_DISPLAY_NAME_LENGTH } from '@site-inspection/domain/limits';
import type { ServerContext } from '../../context';
import { resetRateLimit } from '../../http/rate-limits';
import type { LinkRow } from '../links/link-rows';
import { consumeAuthCode, type MailProof } from './auth-codes';
import { CODE_ATTEMPT_LIMITS, MAIL_BY_EMAIL_LIMIT, SIGN_IN_LIMIT } from './auth-limits';
import { createSession, isSessionOfUser, type SessionRow } from './sessions';
import { getUserRow, type UserRow } from './users';

/** Verifies the address of `proof` and signs in to its account, which is created if there is none. */
export async function redeemProof(
  context: ServerContext,
  proof: MailProof,
  deviceRefreshToken: string | undefined,
): Promise<Redemption> {
  const redemption = await context.database.transaction(async (database) => {
    const transactionContext = { ...context, database };
    const { email, purpose } = await consumeAuthCode(transactionContext, proof);
    const newUserId = randomUUID();
    const user = await lockOrCreateUser(transactionContext, email, newUserId);
    const isTakeover = await detectTakeover(transactionContext, user, deviceRefreshToken);
    if (isTakeover) await revokeCredentials(transactionContext, user.id);
    await database<UserRow>('users').where({ id: user.id }).update({ email_verified: true });
    return {
      ...(await createSession(transactionContext, await getUserRow(database, user.id), 'mail')),
      purpose,
      is_new_user: user.id === newUserId,
      needs_new_password: isTakeover || purpose === 'reset_password',
    };
  });
  for (const limit of [...CODE_ATTEMPT_LIMITS, MAIL_BY_EMAIL_LIMIT, SIGN_IN_LIMIT]) {
    await resetRateLimit(context, limit, redemption.user.email);
  }
  return redemption;
}

/**
 * Anyone can sign up with any address. Only a device that is already signed in shows that the owner of the
 * address and the creator of an unverified account are the same person.
 */
async function detectTakeover(
  context: ServerContext,
  user: UserRow,
  deviceRefreshToken: string | undefined,
): Promise<boolean> {
  if (user.email_verified) return false;
  return deviceRefreshToken === undefined || !(await isSessionOfUser(context, deviceRefreshToken, user.id));
}

/** A `project` link would show its creator what the address's owner adds later. A `report` link is frozen. */
async function revokeCredentials({ database }: ServerContext, userId: string): Promise<void> {
  await database<UserRow>('users').where({ id: userId }).update({ password_hash: null });
  await database<SessionRow>('sessions').where({ user_id: userId }).delete();
  await database<LinkRow>('share_links').where({ created_by: userId, kind: 'project' }).update({ revoked: true });
}

async function lockOrCreateUser(
  { database, clock }: ServerContext,
  email: string,
  newUserId: string,
): Promise<UserRow> {
  const [user] = await database<UserRow>('users')
    .insert({
      id: newUserId,
      email,
      display_name: deriveDisplayName(email),
      email_verified: true,
      created_at: clock.getTime(),
    })
    .onConflict('email')
    .merge(['email'])
    .returning('*');
  if (!user) throw new Error('upsert into users returned no row');
  return user;
}

/** Returns "Mia Kim" for mia.kim2+work@example.com. */
function deriveDisplayName(email: string): string {
  const words = email.replace(/[+@].*/, '').match(/[\p{L}\p{M}]+/gu) ?? ['New member'];
  const name = words.map((word) => word.replace(/^./u, (letter) => letter.toUpperCase())).join(' ');
  return normalizeText(name.slice(0, MAX_DISPLAY_NAME_LENGTH));
}
