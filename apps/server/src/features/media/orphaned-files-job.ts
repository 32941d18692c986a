import { DAY_MS } from '@site-inspection/domain/clock';
import { RENDITIONS } from '@site-inspection/domain/media';
import type { Knex } from 'knex';
import { selectRows } from '../../database/queries';
import { defineNightlyWorker } from '../../jobs/worker';
import { getMediaKey, MEDIA_ROOT_PREFIX, parseMediaKey } from './media-keys';
import { deleteStaleUploadDirectories } from './upload-directories';

/** An upload stores its files before its row refers to them. */
const MIN_ORPHAN_AGE_MS = DAY_MS;

/** Covers a process that ended between a commit and its delete job, and interrupted or conflicting uploads. */
export const orphanedFilesWorker = defineNightlyWorker('delete-orphaned-files', async (context) => {
  const { database, mediaStore, clock, logger } = context;
  await deleteStaleUploadDirectories(logger);
  let deletedCount = 0;
  for await (const { key, modifiedAt } of mediaStore.listObjects(MEDIA_ROOT_PREFIX)) {
    if (modifiedAt < clock.getTime() - MIN_ORPHAN_AGE_MS && (await isOrphaned(database, key))) {
      await mediaStore.deleteObject(key);
      deletedCount += 1;
    }
  }
  logger.info({ deletedCount }, 'orphaned files deleted');
});

async function isOrphaned(database: Knex, key: string): Promise<boolean> {
  const owner = parseMediaKey(key);
  if (!owner) return false;
  const [row] = await selectRows(database, owner.table, 'id', [owner.id]);
  if (!row) return true;
  const { sha256 } = row;
  // A retry of the upload may be writing this key now.
  if (sha256 === null) return false;
  return [...RENDITIONS, 'original' as const].every((size) => key !== getMediaKey(owner.table, row, sha256, size));
}
