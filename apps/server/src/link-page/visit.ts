import type { TileSourceInfo } from '@site-inspection/domain/api/tiles';
import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { LinkAccess } from '../features/links/link-access';
import type { LinkSnapshot } from '../features/links/link-snapshot';

/** An authorized request under a link. */
export interface Visit extends LinkAccess {
  snapshot: LinkSnapshot;
  tileSource: TileSourceInfo;
  /** True only at the link's own URL, outside a preview. No page of a project link links to it. */
  shouldReportOpen: boolean;
}

export const VisitContext = createContext<Visit | null>(null);

export function useVisit(): Visit {
  const visit = useContext(VisitContext);
  if (!visit) throw new Error('useVisit was called outside VisitContext');
  return visit;
}
