import type { ShareLink } from './api/links';

type LinkState = Pick<ShareLink, 'kind' | 'report_id' | 'revoked' | 'expires_at'>;

/** A `report` link whose report was deleted counts as revoked. */
export function getLinkStatus(link: LinkState, now: number): ShareLink['status'] {
  if (link.revoked || (link.kind === 'report' && link.report_id === null)) return 'revoked';
  if (link.expires_at !== null && link.expires_at <= now) return 'expired';
  return 'active';
}
