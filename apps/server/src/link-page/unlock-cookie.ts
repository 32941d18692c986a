import { HOUR_MS } from '@site-inspection/domain/clock';
import type { Request, Response } from 'express';
import type { ServerContext } from '../context';
import { signGrant, verifyGrant } from '../features/links/grants';
import type { LinkAccess } from '../features/links/link-access';

const COOKIE_NAME = 'link_unlock';
const UNLOCK_LIFETIME_MS = 12 * HOUR_MS;

export async function isLinkUnlocked(context: ServerContext, request: Request, access: LinkAccess): Promise<boolean> {
  if (access.link.password_hash === null || access.isPreview) return true;
  const grant: unknown = request.cookies[COOKIE_NAME];
  return typeof grant === 'string' && (await verifyGrant(context, 'unlock', grant)) === access.link.id;
}

export async function setUnlockCookie(context: ServerContext, response: Response, access: LinkAccess): Promise<void> {
  const grant = await signGrant(context, 'unlock', access.link.id, context.clock.getTime() + UNLOCK_LIFETIME_MS);
  response.cookie(COOKIE_NAME, grant, {
    path: access.basePath,
    maxAge: UNLOCK_LIFETIME_MS,
    httpOnly: true,
    sameSite: 'lax',
    secure: context.settings.publicUrl.startsWith('https:'),
  });
}
