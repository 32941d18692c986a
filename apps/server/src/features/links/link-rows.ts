import type { LinkScope, ShareLink } from '@site-inspection/domain/api/links';
import { AppError } from '@site-inspection/domain/errors';
import { getLinkStatus } from '@site-inspection/domain/link-status';
import type { Knex } from 'knex';
import type { ServerContext } from '../../context';

export interface LinkRow extends LinkScope {
  id: string;
  workspace_id: string;
  project_id: string;
  token: string;
  name: string;
  report_id: string | null;
  password_hash: string | null;
  expires_at: number | null;
  expired: boolean;
  revoked: boolean;
  created_by: string;
  created_at: number;
}

export function getLinkPath(token: string): string {
  return `/l/${token}`;
}

/** Returns the number of links that count toward the plan limit at `now`. */
export async function countActiveLinks(database: Knex, workspaceId: string, now: number): Promise<number> {
  const rows = await database<LinkRow>('share_links')
    .where({ workspace_id: workspaceId, expired: false, revoked: false })
    .select('kind', 'report_id', 'revoked', 'expires_at');
  return rows.filter((row) => getLinkStatus(row, now) === 'active').length;
}

/** Returns the links that match `filter`, newest first. */
export async function listLinks(
  { database, settings, clock }: ServerContext,
  filter: Pick<LinkRow, 'id'> | Pick<LinkRow, 'project_id'>,
): Promise<ShareLink[]> {
  const rows = await database('share_links')
    .leftJoin('link_access_totals', 'link_id', 'id')
    .where(filter)
    .groupBy('id')
    .orderBy('created_at', 'desc')
    .select<(LinkRow & Pick<ShareLink, 'open_count' | 'last_opened_at'>)[]>(
      'share_links.*',
      database.raw('COALESCE(sum(open_count), 0) AS open_count, max(last_opened_at) AS last_opened_at'),
    );
  return rows.map(({ token, password_hash, ...row }) => ({
    ...row,
    url: settings.publicUrl + getLinkPath(token),
    has_password: password_hash !== null,
    status: getLinkStatus(row, clock.getTime()),
  }));
}

/** Throws `not_found`. */
export async function getLink(context: ServerContext, id: string): Promise<ShareLink> {
  const [link] = await listLinks(context, { id });
  if (!link) throw new AppError('not_found', `share_links has no row ${id}`);
  return link;
}
