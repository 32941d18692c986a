import { MINUTE_MS } from '@site-inspection/domain/clock';
import type { ProjectContent } from '@site-inspection/domain/project-content';
import type { Shape } from '@site-inspection/domain/records/markup';
import type { Knex } from 'knex';
import { LRUCache } from 'lru-cache';
import type { RowTable, TombstoneRow, WorkspaceRow } from '../../database/rows';
import { loadProjectContent } from './project-rows';

/** A record takes about 1 kB of memory, and so do POINTS_PER_RECORD points of a shape or a measurement. */
const MAX_CACHED_RECORD_COUNT = 100_000;
const POINTS_PER_RECORD = 15;

export const CACHE_LIMITS = { max: 200, maxSize: MAX_CACHED_RECORD_COUNT, ttl: 30 * MINUTE_MS, ttlAutopurge: true };

const contentCache = new LRUCache<string, { version: number; content: ProjectContent }>({
  ...CACHE_LIMITS,
  sizeCalculation: ({ content }) =>
    estimateRecordCount(
      content,
      content.markups.flatMap(({ shapes }) => shapes),
    ),
});

/**
 * Returns all content of the project, and reads only what changed since the last call. `snapshot` must be the
 * repeatable-read transaction that read `workspace`.
 */
export async function getProjectContent(
  snapshot: Knex.Transaction,
  workspace: Pick<WorkspaceRow, 'id' | 'sync_epoch' | 'last_sync_version'>,
  projectId: string,
): Promise<ProjectContent> {
  const cacheKey = `${projectId} ${workspace.id} ${workspace.sync_epoch}`;
  const cached = contentCache.get(cacheKey);
  // A concurrent request has cached a later version than `snapshot` sees.
  if (cached && cached.version > workspace.last_sync_version) return loadProjectContent(snapshot, projectId);

  let content = await loadProjectContent(
    snapshot,
    projectId,
    cached && { workspaceId: workspace.id, since: cached.version },
  );
  if (cached) {
    const tombstones = await snapshot<TombstoneRow>('tombstones')
      .where({ workspace_id: workspace.id })
      .where('sync_version', '>', cached.version);
    content = mergeContent(cached.content, content, tombstones);
  }
  contentCache.set(cacheKey, { version: workspace.last_sync_version, content });
  return content;
}

export function estimateRecordCount(
  { issues, photos, measurements }: Pick<ProjectContent, 'issues' | 'photos' | 'measurements'>,
  shapes: readonly Shape[],
): number {
  const geometries = [...measurements, ...shapes];
  const pointCount = geometries.reduce((sum, { points }) => sum + points.length, 0);
  return 1 + issues.length + photos.length + geometries.length + Math.ceil(pointCount / POINTS_PER_RECORD);
}

function mergeContent(cached: ProjectContent, changed: ProjectContent, tombstones: TombstoneRow[]): ProjectContent {
  function mergeRecords<Item extends { id: string }>(
    table: RowTable,
    cachedRecords: readonly Item[],
    changedRecords: readonly Item[],
  ): Item[] {
    const deletedIds = tombstones.filter(({ table_name }) => table_name === table).map(({ record_id }) => record_id);
    const staleIds = new Set([...deletedIds, ...changedRecords.map(({ id }) => id)]);
    return [...cachedRecords.filter(({ id }) => !staleIds.has(id)), ...changedRecords];
  }

  return {
    phases: mergeRecords('phases', cached.phases, changed.phases),
    photos: mergeRecords('photos', cached.photos, changed.photos),
    markups: mergeRecords('markups', cached.markups, changed.markups),
    issues: mergeRecords('issues', cached.issues, changed.issues),
    issuePhotos: mergeRecords('issue_photos', cached.issuePhotos, changed.issuePhotos),
    measurements: mergeRecords('measurements', cached.measurements, changed.measurements),
  };
}
