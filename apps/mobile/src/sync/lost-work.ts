import type { Mutation, PullResponse } from '@site-inspection/domain/api/sync';
import { indexById } from '@site-inspection/domain/collections';
import { diffWriteFields, parseWriteFields } from '@site-inspection/domain/record-writes';
import { type IssueStatus, issueStatusSchema } from '@site-inspection/domain/records/issue';
import { listNextStatuses } from '@site-inspection/domain/status-transitions';
import { type WritableTable, writableTableSchema } from '@site-inspection/domain/tables';
import type { Fields } from '@site-inspection/domain/field-merge';
import type { FailedMutation, LocalRecord, OutboxEntry } from '../database/tables';
import { buildFailedMutation } from './outbox-entries';
import type { SyncContext } from './workspace-state';

type LostChange = Pick<Mutation, 'operation' | 'fields' | 'from_status'>;

/** Returns "Not sent" entries, parents first, that restore what this phone has and `snapshot` lacks. */
export async function listLostWork(context: SyncContext, snapshot: PullResponse): Promise<FailedMutation[]> {
  const { outbox, failedMutations } = context.store.getState();
  const acknowledgedIds = new Set(snapshot.acknowledged_mutation_ids);
  const pendingEntries = [...outbox.values()].filter((entry) => !acknowledgedIds.has(entry.id));
  const pendingCreates = pendingEntries.filter(
    ({ mutation }) => mutation.operation === 'create' && !mutation.base_version,
  );
  const pendingRecordIds = new Set(pendingCreates.map(({ mutation }) => mutation.record_id));
  const restoredVersion = snapshot.restored_version ?? snapshot.latest_version;
  // The id of a rejected create is listed as deleted, although it has no tombstone.
  const rejectedIds = new Set(snapshot.changes.rejections?.updated.map((rejection) => rejection.record_id));
  const entries: FailedMutation[] = [];

  for (const table of writableTableSchema.options) {
    const serverRecords = indexById(snapshot.changes[table]?.updated ?? []);
    const deletedIds = new Set(snapshot.changes[table]?.deleted.filter((id) => !rejectedIds.has(id)));
    for (const record of await context.database.fetchRecords(table)) {
      const serverRecord = serverRecords.get(record.id);
      const isInBackup =
        (serverRecord !== undefined || deletedIds.has(record.id)) && record.sync_version <= restoredVersion;
      if (isInBackup || pendingRecordIds.has(record.id)) continue;
      if (!serverRecord && !canRecreateRecord(context, table, record)) continue;
      for (const change of listLostChanges(table, record, serverRecord, pendingEntries))
        entries.push(buildFailedMutation(context, record, { ...change, table }, 'stale_epoch'));
    }
  }

  const firstSequence = [...failedMutations.values()].reduce((first, entry) => Math.min(first, entry.sequence), 0);
  return [
    ...entries.map((entry, index) => ({ ...entry, sequence: firstSequence - entries.length + index })),
    ...listDependentEntries(pendingEntries, entries),
  ];
}

/** A photo or a report needs its file. The server would attribute a teammate's comment to this user. */
function canRecreateRecord({ store, api }: SyncContext, table: WritableTable, record: Fields): boolean {
  if (table === 'photos' || table === 'reports') return store.getState().uploads.has(String(record.id));
  return table !== 'comments' || record.author_id === api.userId;
}

function listLostChanges(
  table: WritableTable,
  record: LocalRecord<WritableTable>,
  serverRecord: Fields | undefined,
  pendingEntries: readonly OutboxEntry[],
): LostChange[] {
  const { status, ...columns }: Fields = record;
  const change: LostChange = serverRecord
    ? { operation: 'update', fields: diffWriteFields(table, serverRecord, columns) }
    : { operation: 'create', fields: parseWriteFields(table, 'create', columns) };
  const changes = Object.keys(change.fields).length > 0 ? [change] : [];
  if (table !== 'issues') return changes;

  // The local status includes unsent transitions, which have their own entries.
  const pendingTransition = pendingEntries.find(
    ({ mutation }) => mutation.record_id === record.id && mutation.from_status,
  );
  const syncedStatus = pendingTransition?.mutation.from_status ?? issueStatusSchema.parse(status);
  return [...changes, ...listTransitions(issueStatusSchema.parse(serverRecord?.status ?? 'open'), syncedStatus)];
}

/** An issue is created open, and reaches any other status only through allowed transitions. */
function listTransitions(fromStatus: IssueStatus, targetStatus: IssueStatus): LostChange[] {
  const nextStatuses = listNextStatuses(fromStatus, 'owner');
  const status = nextStatuses.includes(targetStatus) ? targetStatus : nextStatuses[0];
  if (fromStatus === targetStatus || !status) return [];
  return [
    { operation: 'update', fields: { status }, from_status: fromStatus },
    ...listTransitions(status, targetStatus),
  ];
}

/** Unsent entries that edit or refer to lost work wait with it. Pushed now, they would lose the reference. */
function listDependentEntries(
  pendingEntries: readonly OutboxEntry[],
  lostEntries: readonly FailedMutation[],
): FailedMutation[] {
  const changedIds = new Set<string>();
  const missingIds = new Set<unknown>();
  function addLostMutation({ record_id: id, operation }: Mutation): void {
    changedIds.add(id);
    if (operation === 'create') missingIds.add(id);
  }

  for (const { mutation } of lostEntries) addLostMutation(mutation);
  const dependentEntries: FailedMutation[] = [];
  for (const entry of pendingEntries) {
    const { record_id: id, fields } = entry.mutation;
    if (!changedIds.has(id) && !Object.values(fields).some((value) => missingIds.has(value))) continue;
    addLostMutation(entry.mutation);
    dependentEntries.push({ ...entry, error_code: 'stale_epoch' });
  }
  return dependentEntries;
}
