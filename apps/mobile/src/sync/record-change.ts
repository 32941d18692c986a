import type { Mutation } from '@site-inspection/domain/api/sync';
import type { Fields } from '@site-inspection/domain/field-merge';
import { applyWriteFields, buildRecord } from '@site-inspection/domain/record-writes';
import type { CreateFields, UpdateFields, WritableTable } from '@site-inspection/domain/tables';
import type { SyncContext } from './workspace-state';

type TableChange<Table extends WritableTable> = { table: Table; id: string } & (
  | { operation: 'create'; fields: CreateFields<Table> }
  | { operation: 'update'; fields: UpdateFields<Table> }
  | { operation: 'delete' }
);

/** One edit by the user. */
export type RecordChange = { [Table in WritableTable]: TableChange<Table> }[WritableTable];

/** A RecordChange whose fields are not validated yet, as read back from storage. */
export type StoredChange = Pick<Mutation, 'table' | 'operation' | 'from_status'> & { id: string; fields?: unknown };

const LABEL_COLUMNS = ['name', 'title', 'caption', 'label', 'body'];

/** Returns the record as this phone shows it after `mutation`, or null if it does not exist then. */
export function applyMutation(
  { workspaceId, api }: SyncContext,
  record: Fields | null,
  mutation: Mutation,
): Fields | null {
  if (mutation.operation === 'delete') return null;
  if (record) return { ...applyWriteFields(mutation.table, record, mutation.fields), updated_at: mutation.edited_at };
  if (mutation.operation === 'update') return null;
  return buildRecord(mutation.table, mutation.fields, {
    id: mutation.record_id,
    workspaceId,
    userId: api.userId,
    time: mutation.edited_at,
  });
}

export function getRecordLabel(record: Fields): string {
  return LABEL_COLUMNS.map((column) => record[column]).find((value) => typeof value === 'string') ?? '';
}
