import { AppError } from '@site-inspection/domain/errors';
import { findReportConflicts, selectLinkContent } from '@site-inspection/domain/link-content';
import type { Project } from '@site-inspection/domain/records/project';
import type { Workspace } from '@site-inspection/domain/records/workspace';
import type { Knex } from 'knex';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../../context';
import { getRow } from '../../database/queries';
import type { Rows, WorkspaceRow } from '../../database/rows';
import { CACHE_LIMITS, estimateRecordCount, getProjectContent } from './content-cache';
import { type ContentIndex, indexContent } from './content-index';
import type { ActiveLink } from './link-access';
import type { LinkRow } from './link-rows';

/** Everything that one link shows at one workspace version. Pages and file requests read nothing else. */
export interface LinkSnapshot extends ContentIndex {
  workspace: Pick<Workspace, 'name' | 'logo_data_uri'>;
  project: Project;
  /** Null if the link has none, or if the PDF shows content that has since left the link's scope. */
  report: Rows['reports'] | null;
}

const snapshotCache = new LRUCache<string, LinkSnapshot, { database: Knex; linkId: string }>({
  ...CACHE_LIMITS,
  sizeCalculation: (snapshot) => estimateRecordCount(snapshot, [...snapshot.shapesByPhotoId.values()].flat()),
  // A request still needs its snapshot if the entry is evicted while it loads.
  ignoreFetchAbort: true,
  fetchMethod: (_key, _staleSnapshot, { context: { database, linkId } }) =>
    database.transaction((transaction) => loadSnapshot(transaction, linkId), {
      isolationLevel: 'repeatable read',
      readOnly: true,
    }),
});

/** Every write to the workspace raises `last_sync_version`, so a cached snapshot is never out of date. */
export function getLinkSnapshot({ database }: ServerContext, link: ActiveLink): Promise<LinkSnapshot> {
  const cacheKey = `${link.id} ${link.sync_epoch} ${link.last_sync_version}`;
  return snapshotCache.forceFetch(cacheKey, { context: { database, linkId: link.id } });
}

/** Reads the link's scope in the same transaction as the content, because deleting a phase changes both. */
async function loadSnapshot(transaction: Knex.Transaction, linkId: string): Promise<LinkSnapshot> {
  const link = await transaction<LinkRow>('share_links').where({ id: linkId }).first();
  const workspace = link && (await transaction<WorkspaceRow>('workspaces').where({ id: link.workspace_id }).first());
  if (!link || !workspace) throw new AppError('link_unavailable', `link ${linkId} was deleted`);

  const content = await getProjectContent(transaction, workspace, link.project_id);
  const report = link.report_id === null ? null : await getRow(transaction, 'reports', link.report_id);
  const isReportAllowed = report !== null && findReportConflicts(content, link, report.manifest).length === 0;
  return {
    ...indexContent(selectLinkContent(content, link)),
    workspace: { name: workspace.name, logo_data_uri: workspace.logo_data_uri },
    project: await getRow(transaction, 'projects', link.project_id),
    report: isReportAllowed ? report : null,
  };
}
