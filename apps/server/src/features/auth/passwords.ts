import { createHmac } from 'node:crypto';
import bcrypt from 'bcrypt';
import type { ServerContext } from '../../context';

export function hashPassword({ settings }: ServerContext, password: string): Promise<string> {
  return bcrypt.hash(prehashPassword(password), settings.bcryptCost);
}

/** Takes as long for a null `passwordHash`, so the response time does not reveal whether an account exists. */
export async function verifyPassword(
  context: ServerContext,
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  if (passwordHash !== null) return bcrypt.compare(prehashPassword(password), passwordHash);
  await hashPassword(context, password);
  return false;
}

/** bcrypt ignores input past 72 bytes, so it receives a digest. NFKC unifies what different keyboards type. */
function prehashPassword(password: string): string {
  return createHmac('sha256', 'site-inspection-photo').update(password.normalize('NFKC')).digest('base64');
}
