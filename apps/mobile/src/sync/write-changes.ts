import type { Mutation } from '@site-inspection/domain/api/sync';
import { groupByKey, indexById } from '@site-inspection/domain/collections';
import { AppError } from '@site-inspection/domain/errors';
import type { Fields } from '@site-inspection/domain/field-merge';
import { parseWriteFields } from '@site-inspection/domain/record-writes';
import { issueStatusSchema } from '@site-inspection/domain/records/issue';
import type { WritableTable } from '@site-inspection/domain/tables';
import type { RecordWrite } from '../database/local-database';
import type { OutboxEntry } from '../database/tables';
import { getCacheDirectoryUri, getFileUri } from './media-paths';
import { deleteObsoleteFiles } from './obsolete-files';
import { buildOutboxEntry } from './outbox-entries';
import { applyMutation, type StoredChange } from './record-change';
import type { SyncContext } from './workspace-state';

export type MutationOverrides = Partial<Pick<Mutation, 'mutation_id' | 'edited_at' | 'base_version'>>;

/**
 * Stores each changed record together with its outbox entry, and `extraWrites`, in one batch. It does not
 * check the role: the server does, and what it rejects is kept in "Not sent".
 */
export function writeChanges(
  context: SyncContext,
  changes: readonly StoredChange[],
  extraWrites: readonly RecordWrite[] = [],
): Promise<void> {
  return context.runExclusive(async () => {
    const batch = new ChangeBatch(context);
    for (const write of extraWrites) batch.addWrite(write);
    await batch.preloadRecords(changes);
    for (const change of changes) await batch.addChange(change);
    await batch.commitWrites();
  });
}

/** Collects the writes of one batch. Use it only inside `runExclusive`. */
export class ChangeBatch {
  private readonly writes: RecordWrite[] = [];
  private readonly knownRecords = new Map<string, Fields | null>();
  private readonly obsoleteUris: string[] = [];
  private lastSequence: number;

  constructor(private readonly context: SyncContext) {
    // "Not sent" keeps its entries' numbers, so a later rejection sorts after an earlier one.
    const { outbox, failedMutations } = context.store.getState();
    this.lastSequence = [...outbox.values(), ...failedMutations.values()].reduce(
      (last, entry) => Math.max(last, entry.sequence),
      0,
    );
  }

  /** Reads the records of `changes` with one query per table. Call it before the first `addChange`. */
  async preloadRecords(changes: readonly StoredChange[]): Promise<void> {
    for (const [table, tableChanges] of groupByKey(changes, (change) => change.table)) {
      const ids = tableChanges.map((change) => change.id);
      const storedRecords = indexById(await this.context.database.findRecords(table, ids));
      for (const id of ids) this.knownRecords.set(id, storedRecords.get(id) ?? null);
    }
  }

  /** Returns the record as it is after the changes added so far. */
  async findRecord(table: WritableTable, id: string): Promise<Fields | null> {
    const knownRecord = this.knownRecords.get(id);
    return knownRecord === undefined ? this.context.database.findRecord(table, id) : knownRecord;
  }

  addWrite(write: RecordWrite): void {
    this.writes.push(write);
  }

  /** Throws, and adds nothing, if `change` is invalid or updates a record that does not exist. */
  async addChange(change: StoredChange, overrides: MutationOverrides = {}): Promise<void> {
    const { table, id, operation } = change;
    const current = await this.findRecord(table, id);
    if (!current && operation === 'delete') return;
    const mutation = { ...buildMutation(this.context, change, current), ...overrides };
    const record = applyMutation(this.context, current, mutation);
    const subject = record ?? current;
    if (!subject) throw new AppError('record_deleted', `${table} has no record ${id} to update`);

    this.lastSequence += 1;
    const entry = buildOutboxEntry(mutation, subject, this.lastSequence);
    this.writes.push({ table, id, record }, { table: 'outbox', id: entry.id, record: entry });
    this.knownRecords.set(id, record);
    if (operation === 'delete') this.addFileDeletions(entry);
  }

  async commitWrites(): Promise<void> {
    await this.context.database.writeRecords(this.writes);
    await deleteObsoleteFiles(this.context, this.obsoleteUris);
  }

  /** Dependent rows stay until their tombstones arrive, so that a rejected delete restores every row. */
  private addFileDeletions({ project_id, mutation: { table, record_id: id } }: OutboxEntry): void {
    const { context } = this;
    const { uploads } = context.store.getState();
    const deletedUploads =
      table === 'projects' ? [...uploads.values()].filter((upload) => upload.project_id === id) : [uploads.get(id)];
    for (const upload of deletedUploads.filter((candidate) => candidate !== undefined)) {
      this.addWrite({ table: 'uploads', id: upload.id, record: null });
      this.obsoleteUris.push(getFileUri(context, upload.local_path));
    }
    if (table === 'photos' || table === 'reports') {
      this.obsoleteUris.push(getCacheDirectoryUri(context, { id, project_id }));
    }
  }
}

function buildMutation({ services }: SyncContext, change: StoredChange, current: Fields | null): Mutation {
  const { table, operation } = change;
  const fields = operation === 'delete' ? {} : parseWriteFields(table, operation, change.fields);
  const isStatusChange = current !== null && operation === 'update' && 'status' in fields;
  return {
    mutation_id: services.createUuid(),
    table,
    record_id: change.id,
    operation,
    fields,
    edited_at: services.clock.getTime(),
    base_version: Number(current?.sync_version ?? 0),
    from_status: isStatusChange ? (change.from_status ?? issueStatusSchema.parse(current.status)) : undefined,
  };
}
