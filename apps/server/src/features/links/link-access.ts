import type { LinkPreview } from '@site-inspection/domain/api/links';
import { MINUTE_MS } from '@site-inspection/domain/clock';
import { AppError } from '@site-inspection/domain/errors';
import { getLinkStatus } from '@site-inspection/domain/link-status';
import type { ServerContext } from '../../context';
import type { WorkspaceRow } from '../../database/rows';
import { signGrant, verifyGrant } from './grants';
import { getLinkPath, type LinkRow } from './link-rows';

export const PREVIEW_LIFETIME_MINUTES = 30;
const TOKEN_PATTERN = /^[A-Za-z0-9]{32}$/;
const LINK_COLUMNS = ['kind', 'report_id', 'password_hash', 'expires_at', 'revoked'] as const;

/** A link that is neither revoked nor expired, and the current version of its workspace. */
export type ActiveLink = Pick<LinkRow, 'id' | (typeof LINK_COLUMNS)[number]> &
  Pick<WorkspaceRow, 'last_sync_version' | 'sync_epoch'>;

export interface LinkAccess {
  link: ActiveLink;
  /** The prefix of every URL on the page. */
  basePath: string;
  isPreview: boolean;
}

/** `token` is a link's token or a preview grant. Returns null alike for an unknown, revoked or expired link. */
export async function resolveLinkToken(context: ServerContext, token: string): Promise<LinkAccess | null> {
  const isPreview = !TOKEN_PATTERN.test(token);
  const link = isPreview ? await findPreviewedLink(context, token) : await findActiveLink(context, 'token', token);
  return link && { link, basePath: getLinkPath(token), isPreview };
}

export async function createLinkPreview(context: ServerContext, linkId: string): Promise<LinkPreview> {
  const link = await findActiveLink(context, 'id', linkId);
  if (!link) throw new AppError('link_unavailable', `link ${linkId} is revoked or expired`);
  const expiresAt = context.clock.getTime() + PREVIEW_LIFETIME_MINUTES * MINUTE_MS;
  const grant = await signGrant(context, 'preview', linkId, expiresAt);
  return { url: context.settings.publicUrl + getLinkPath(grant), expires_at: expiresAt };
}

export async function findActiveLink(
  { database, clock }: ServerContext,
  column: 'id' | 'token',
  value: string,
): Promise<ActiveLink | null> {
  const link = await database('share_links')
    .join('workspaces', 'workspaces.id', 'workspace_id')
    .where(`share_links.${column}`, value)
    .first<ActiveLink | undefined>('share_links.id', ...LINK_COLUMNS, 'last_sync_version', 'sync_epoch');
  return link && getLinkStatus(link, clock.getTime()) === 'active' ? link : null;
}

async function findPreviewedLink(context: ServerContext, grant: string): Promise<ActiveLink | null> {
  const linkId = await verifyGrant(context, 'preview', grant);
  return linkId === null ? null : findActiveLink(context, 'id', linkId);
}
