import { errors, jwtVerify, SignJWT } from 'jose';
import type { ServerContext } from '../../context';
import { computeHmac } from '../../http/hmac';

/** An `unlock` grant is the cookie of a visitor who gave the password. A `preview` grant replaces the URL's token. */
type GrantPurpose = 'unlock' | 'preview';

export function signGrant(
  context: ServerContext,
  purpose: GrantPurpose,
  linkId: string,
  expiresAt: number,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(linkId)
    .setExpirationTime(new Date(expiresAt))
    .sign(deriveGrantKey(context, purpose));
}

/** Returns the id of the link that `grant` is for, or null if `grant` is invalid or expired. */
export async function verifyGrant(
  context: ServerContext,
  purpose: GrantPurpose,
  grant: string,
): Promise<string | null> {
  try {
    const { payload } = await jwtVerify(grant, deriveGrantKey(context, purpose), {
      algorithms: ['HS256'],
      currentDate: new Date(context.clock.getTime()),
    });
    return payload.sub ?? null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

function deriveGrantKey(context: ServerContext, purpose: GrantPurpose): Uint8Array {
  return Buffer.from(computeHmac(context, 'link-grant', purpose), 'base64url');
}
