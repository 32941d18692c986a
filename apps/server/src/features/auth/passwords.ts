import { createHmac } from 'node:crypto';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';
import type { ServerContext } from '../../context';

/** Leaves one of Node's four pool threads free. Token checks, compression and file reads wait for that pool too. */
const limitHashing = pLimit(3);

export function hashPassword({ settings }: ServerContext, password: string): Promise<string> {
  return limitHashing(() => bcrypt.hash(prehashPassword(password), settings.bcryptCost));
}

/** Takes as long for a null `passwordHash`, so the response time does not reveal whether an account exists. */
export async function verifyPassword(
  context: ServerContext,
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  if (passwordHash !== null) return limitHashing(() => bcrypt.compare(prehashPassword(password), passwordHash));
  await hashPassword(context, password);
  return false;
}

/** bcrypt ignores input past 72 bytes, so it receives a digest. NFKC unifies what different keyboards type. */
function prehashPassword(password: string): string {
  return createHmac('sha256', 'site-inspection-photo').update(password.normalize('NFKC')).digest('base64');
}
