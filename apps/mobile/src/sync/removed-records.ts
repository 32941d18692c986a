import type { MediaTable } from '@site-inspection/domain/api/media';
import type { ErrorCode } from '@site-inspection/domain/errors';
import { parseWriteFields } from '@site-inspection/domain/record-writes';
import type { RecordWrite } from '../database/local-database';
import type { FailedMutation, LocalRecord, LocalTable } from '../database/tables';
import { getCacheDirectoryUri, getFileUri, getProjectDirectoryUri } from './media-paths';
import { buildFailedMutation } from './outbox-entries';
import type { SyncContext } from './workspace-state';

interface Removals {
  /** To commit in the same batch as the removals, so that nothing is rolled back before it is in "Not sent". */
  writes: RecordWrite[];
  /** Photos and reports that were removed before their file reached the server. */
  unsentMediaEntries: FailedMutation[];
  /** To delete after the batch has committed. */
  obsoleteUris: string[];
}

/** Decides what is kept when `recordWrites` removes records: `failedMutations`, and every file not uploaded. */
export async function prepareRemovals(
  context: SyncContext,
  recordWrites: readonly RecordWrite[],
  failedMutations: readonly FailedMutation[],
  errorCode: ErrorCode,
): Promise<Removals> {
  const { uploads, failedMutations: earlierFailures } = context.store.getState();
  const failedCreateIds = new Set(
    [...earlierFailures.values(), ...failedMutations]
      .filter(({ mutation }) => mutation.operation === 'create')
      .map(({ mutation }) => mutation.record_id),
  );
  const writes: RecordWrite[] = [];
  const unsentMediaEntries: FailedMutation[] = [];
  const obsoleteUris = listDeletedIds(recordWrites, 'projects').map((id) => getProjectDirectoryUri(context, id));

  for (const { table, record } of await findDeletedMedia(context, recordWrites)) {
    const { id } = record;
    obsoleteUris.push(getCacheDirectoryUri(context, record));
    const upload = uploads.get(id);
    if (!upload || failedCreateIds.has(id)) continue;
    if (upload.upload_state === 'done') {
      writes.push({ table: 'uploads', id, record: null });
      obsoleteUris.push(getFileUri(context, upload.local_path));
    } else {
      const fields = parseWriteFields(table, 'create', record);
      unsentMediaEntries.push(buildFailedMutation(context, record, { table, operation: 'create', fields }, errorCode));
    }
  }
  for (const entry of [...unsentMediaEntries, ...failedMutations])
    writes.push({ table: 'failed_mutations', id: entry.id, record: entry });

  return { writes, unsentMediaEntries, obsoleteUris };
}

async function findDeletedMedia(
  { database }: SyncContext,
  recordWrites: readonly RecordWrite[],
): Promise<{ table: MediaTable; record: LocalRecord<MediaTable> }[]> {
  const photos = await database.findRecords('photos', listDeletedIds(recordWrites, 'photos'));
  const reports = await database.findRecords('reports', listDeletedIds(recordWrites, 'reports'));
  return [
    ...photos.map((record) => ({ table: 'photos' as const, record })),
    ...reports.map((record) => ({ table: 'reports' as const, record })),
  ];
}

function listDeletedIds(recordWrites: readonly RecordWrite[], table: LocalTable): string[] {
  return recordWrites.filter((write) => write.table === table && write.record === null).map((write) => write.id);
}
