import { indexById } from '@site-inspection/domain/collections';
import { AppError, type ErrorCode, getErrorCode } from '@site-inspection/domain/errors';
import pLimit, { type LimitFunction } from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import { LocalDatabase, type RecordEvent } from '../database/local-database';
import { SCHEMA_VERSION } from '../database/schema';
import type { FailedMutation, LocalRecord, LocalTable, OutboxEntry, SyncCursor, Upload } from '../database/tables';
import type { CoreServices } from '../services/core-services';

const CURSOR_ID = 'cursor';

export interface WorkspaceState {
  /** These four mirror their tables, and change only after a batch commits. `outbox` is in sequence order. */
  outbox: ReadonlyMap<string, OutboxEntry>;
  failedMutations: ReadonlyMap<string, FailedMutation>;
  uploads: ReadonlyMap<string, Upload>;
  cursor: SyncCursor;
  /** Why the last sync failed, or null if it succeeded. */
  syncErrorCode: ErrorCode | null;
  /** From 0 to 1. */
  pullProgress: number;
}

/** What every part of one workspace's sync shares. */
export interface SyncContext {
  workspaceId: string;
  services: CoreServices;
  api: ApiClient;
  database: LocalDatabase;
  store: StoreApi<WorkspaceState>;
  /** Serializes each read-then-write sequence on `database`. Never hold it during a request. */
  runExclusive: LimitFunction;
  /** The workspace's files, relative to the document directory. Ends with a slash. */
  directoryPath: string;
  /** Aborts when the client stops. */
  signal: AbortSignal;
}

export async function openSyncContext(
  services: CoreServices,
  api: ApiClient,
  workspaceId: string,
  signal: AbortSignal,
): Promise<SyncContext> {
  const database = new LocalDatabase(`workspace-${api.userId}-${workspaceId}`, services.createDatabaseAdapter);
  const [outbox, failedMutations, uploads, cursor] = await Promise.all([
    database.fetchRecords('outbox'),
    database.fetchRecords('failed_mutations'),
    database.fetchRecords('uploads'),
    loadCursor(database, services),
  ]);
  const store = createStore<WorkspaceState>(() => ({
    outbox: indexById(sortBySequence(outbox)),
    failedMutations: indexById(failedMutations),
    uploads: indexById(uploads),
    cursor,
    syncErrorCode: null,
    pullProgress: 0,
  }));
  database.subscribeToTable('outbox', (events) =>
    store.setState((state) => ({ outbox: applyEvents(state.outbox, events) })),
  );
  database.subscribeToTable('uploads', (events) =>
    store.setState((state) => ({ uploads: applyEvents(state.uploads, events) })),
  );
  database.subscribeToTable('failed_mutations', (events) =>
    store.setState((state) => ({ failedMutations: applyEvents(state.failedMutations, events) })),
  );
  database.subscribeToTable('sync_cursors', ([event]) =>
    store.setState((state) => ({ cursor: event?.record ?? state.cursor })),
  );

  const directoryPath = `accounts/${api.userId}/${workspaceId}/`;
  return { workspaceId, services, api, database, store, runExclusive: pLimit(1), directoryPath, signal };
}

export function sortBySequence<Entry extends OutboxEntry>(entries: Iterable<Entry>): Entry[] {
  return [...entries].sort((a, b) => a.sequence - b.sequence);
}

/** Returns the code of a background failure, and reports it unless it is an expected AppError. */
export function classifyFailure({ services }: Pick<SyncContext, 'services'>, error: unknown): ErrorCode {
  if (!(error instanceof AppError)) services.monitoring.reportError(error);
  return getErrorCode(error);
}

/** Columns that a migration added are empty, so a new schema version pulls from the start. */
async function loadCursor(database: LocalDatabase, services: CoreServices): Promise<SyncCursor> {
  const storedCursor = await database.findRecord('sync_cursors', CURSOR_ID);
  if (storedCursor?.schema_version === SCHEMA_VERSION) return storedCursor;
  const cursor: SyncCursor = {
    ...(storedCursor ?? {
      id: CURSOR_ID,
      client_id: services.createUuid(),
      sync_epoch: null,
      has_completed_pull: false,
    }),
    last_pulled_at: 0,
    schema_version: SCHEMA_VERSION,
  };
  await database.writeRecords([{ table: 'sync_cursors', id: CURSOR_ID, record: cursor }]);
  return cursor;
}

function applyEvents<Table extends LocalTable>(
  records: ReadonlyMap<string, LocalRecord<Table>>,
  events: readonly RecordEvent<Table>[],
): Map<string, LocalRecord<Table>> {
  const nextRecords = new Map(records);
  for (const { id, record } of events) {
    if (record) nextRecords.set(id, record);
    else nextRecords.delete(id);
  }
  return nextRecords;
}
