import { MINUTE_MS, SECOND_MS } from '@site-inspection/domain/clock';
import { AppError } from '@site-inspection/domain/errors';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { computeHmac } from './hmac';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

const payloadSchema = z.object({ sub: z.uuid(), sid: z.uuid(), exp: z.number() });

export interface AccessClaims {
  userId: string;
  sessionId: string;
  expiresAt: number;
}

export function signAccessToken(context: ServerContext, userId: string, sessionId: string): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(new Date(context.clock.getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(deriveSigningKey(context));
}

export async function verifyAccessToken(context: ServerContext, accessToken: string): Promise<AccessClaims> {
  try {
    const { payload } = await jwtVerify(accessToken, deriveSigningKey(context), {
      algorithms: ['HS256'],
      currentDate: new Date(context.clock.getTime()),
    });
    const { sub, sid, exp } = payloadSchema.parse(payload);
    return { userId: sub, sessionId: sid, expiresAt: exp * SECOND_MS };
  } catch (error) {
    throw new AppError('unauthenticated', 'access token is invalid or expired', { cause: error });
  }
}

function deriveSigningKey(context: ServerContext): Uint8Array {
  return Buffer.from(computeHmac(context, 'access-token'), 'base64url');
}
