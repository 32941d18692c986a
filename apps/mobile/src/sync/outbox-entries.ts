import type { Mutation } from '@site-inspection/domain/api/sync';
import type { ErrorCode } from '@site-inspection/domain/errors';
import type { Fields } from '@site-inspection/domain/field-merge';
import type { WritableTable } from '@site-inspection/domain/tables';
import type { FailedMutation, LocalRecord, OutboxEntry } from '../database/tables';
import { getRecordLabel } from './record-change';
import { ITEM_ID_COLUMNS } from './work-items';
import type { SyncContext } from './workspace-state';

/** `record` is the result of `mutation`, or the record that it deletes. */
export function buildOutboxEntry(mutation: Mutation, record: Fields, sequence: number): OutboxEntry {
  return {
    id: mutation.mutation_id,
    sequence,
    project_id: mutation.table === 'projects' ? mutation.record_id : String(record.project_id),
    item_id: String(record[ITEM_ID_COLUMNS[mutation.table]]),
    label: getRecordLabel(record),
    mutation,
  };
}

/** For work that the server had acknowledged and no longer has. It precedes every mutation that is unsent. */
export function buildFailedMutation(
  { services }: SyncContext,
  record: LocalRecord<WritableTable>,
  change: Pick<Mutation, 'table' | 'operation' | 'fields' | 'from_status'>,
  errorCode: ErrorCode,
): FailedMutation {
  const mutation = {
    ...change,
    mutation_id: services.createUuid(),
    record_id: record.id,
    edited_at: record.updated_at,
  };
  return { ...buildOutboxEntry(mutation, record, 0), error_code: errorCode };
}
