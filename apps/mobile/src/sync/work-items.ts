import type { ErrorCode } from '@site-inspection/domain/errors';
import type { Operation, WritableTable } from '@site-inspection/domain/tables';
import type { OutboxEntry, Upload } from '../database/tables';
import { hasFailedPermanently } from './upload-steps';
import { sortBySequence, type WorkspaceState } from './workspace-state';

/** Something that the user made or changed, however many mutations and files it takes. */
export interface WorkItem {
  /** The record's id. */
  id: string;
  table: Exclude<WritableTable, 'phases' | 'markups' | 'issue_photos' | 'comments'>;
  projectId: string;
  operation: Operation;
  /** Empty if the record has no name, or if only its markup, links, comments or phases changed. */
  label: string;
  editedAt: number;
  entries: OutboxEntry[];
  upload: Upload | null;
  /** Why the item is in "Not sent", or why its last upload attempt failed. */
  errorCode: ErrorCode | null;
}

export type UnsentState = Pick<WorkspaceState, 'outbox' | 'failedMutations' | 'uploads'>;

/** Returns what will reach the server without the user's help, oldest first. */
export function listPendingItems(state: UnsentState): WorkItem[] {
  const rejectedIds = new Set(
    listNotSentItems(state)
      .filter((item) => item.operation === 'create')
      .map((item) => item.id),
  );
  const uploads = [...state.uploads.values()].filter(
    (upload) => upload.upload_state !== 'done' && !rejectedIds.has(upload.id),
  );
  return groupIntoItems(state, [...state.outbox.values()], uploads);
}

/** Returns what the server refused, oldest first. */
export function listNotSentItems(state: UnsentState): WorkItem[] {
  return groupIntoItems(
    state,
    sortBySequence(state.failedMutations.values()),
    [...state.uploads.values()].filter(hasFailedPermanently),
  );
}

function groupIntoItems(
  state: UnsentState,
  entries: readonly (OutboxEntry & { error_code?: ErrorCode })[],
  uploads: readonly Upload[],
): WorkItem[] {
  const itemsById = new Map<string, WorkItem>();
  for (const upload of uploads) {
    const { id, table_name: table, project_id: projectId, created_at: editedAt, error_code: errorCode } = upload;
    itemsById.set(id, {
      id,
      table,
      projectId,
      operation: 'create',
      label: '',
      editedAt,
      entries: [],
      upload,
      errorCode,
    });
  }
  for (const entry of entries) {
    const { mutation } = entry;
    const { id, table } = getItemRecord(entry);
    const upload = state.uploads.get(id) ?? null;
    const item = itemsById.get(id) ?? {
      id,
      table,
      projectId: entry.project_id,
      operation: 'update',
      label: '',
      editedAt: mutation.edited_at,
      entries: [],
      upload,
      errorCode: null,
    };
    itemsById.set(id, item);
    if (item.entries.length === 0) item.errorCode = entry.error_code ?? item.errorCode;
    item.entries.push(entry);
    if (mutation.record_id !== id) continue;
    item.label = entry.label;
    if (mutation.operation !== 'update') item.operation = mutation.operation;
  }
  return [...itemsById.values()].sort((a, b) => a.editedAt - b.editedAt);
}

function getItemRecord({ mutation, item_id: id }: OutboxEntry): Pick<WorkItem, 'id' | 'table'> {
  switch (mutation.table) {
    case 'phases':
      return { id, table: 'projects' };
    case 'markups':
    case 'issue_photos':
      return { id, table: 'photos' };
    case 'comments':
      return { id, table: 'issues' };
    default:
      return { id, table: mutation.table };
  }
}

/** The column that holds the id of the item that a record belongs to. */
export const ITEM_ID_COLUMNS: Record<WritableTable, string> = {
  projects: 'id',
  phases: 'project_id',
  photos: 'id',
  markups: 'photo_id',
  issue_photos: 'photo_id',
  issues: 'id',
  comments: 'issue_id',
  measurements: 'id',
  reports: 'id',
};
