import { Database, type DatabaseAdapter, Model, Q, type Query } from '@nozbe/watermelondb';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import { synchronize } from '@nozbe/watermelondb/sync';
import { groupByKey, indexById } from '@site-inspection/domain/collections';
import type { Fields } from '@site-inspection/domain/field-merge';
import { decodeRecord, encodeRecord, MIGRATIONS, SCHEMA } from './schema';
import { LOCAL_TABLES, type LocalRecord, type LocalTable } from './tables';

export type DatabaseAdapterFactory = (options: {
  dbName: string;
  schema: typeof SCHEMA;
  migrations: typeof MIGRATIONS;
}) => DatabaseAdapter;

/** Each listed column must equal its value. */
export type RecordFilter = Readonly<Record<string, string | number | boolean | null>>;

/** Inserts or replaces the row, or deletes it if `record` is null. */
export interface RecordWrite {
  table: LocalTable;
  id: string;
  record: Fields | null;
}

export interface RecordEvent<Table extends LocalTable> {
  id: string;
  /** Null if the record was deleted. */
  record: LocalRecord<Table> | null;
}

/** One user's copy of one workspace. It hands out plain records, never WatermelonDB's mutable models. */
export class LocalDatabase {
  private readonly database: Database;

  constructor(dbName: string, createAdapter: DatabaseAdapterFactory) {
    this.database = new Database({
      adapter: createAdapter({ dbName, schema: SCHEMA, migrations: MIGRATIONS }),
      modelClasses: LOCAL_TABLES.map(
        (table) =>
          class extends Model {
            static override table = table;
          },
      ),
    });
  }

  /** Reads the stored rows, not the model cache: a model keeps the values of a batch that failed. */
  async fetchRecords<Table extends LocalTable>(table: Table, filter: RecordFilter = {}): Promise<LocalRecord<Table>[]> {
    const rows = await this.buildQuery(table, filter).unsafeFetchRaw();
    return rows.map((row: Fields) => decodeRecord(table, row));
  }

  async findRecord<Table extends LocalTable>(table: Table, id: string): Promise<LocalRecord<Table> | null> {
    const [record] = await this.fetchRecords(table, { id });
    return record ?? null;
  }

  /** Returns those of `ids` that exist, with one query. */
  async findRecords<Table extends LocalTable>(table: Table, ids: string[]): Promise<LocalRecord<Table>[]> {
    if (ids.length === 0) return [];
    const rows = await this.buildIdQuery(table, ids).unsafeFetchRaw();
    return rows.map((row: Fields) => decodeRecord(table, row));
  }

  /** Runs a SELECT statement that reads only `table`, and returns its rows as SQLite has them. */
  fetchSqlRows(table: LocalTable, sql: string): Promise<Fields[]> {
    return this.database.get(table).query(Q.unsafeSqlQuery(sql)).unsafeFetchRaw() as Promise<Fields[]>;
  }

  /** Calls `listener` after each committed batch that changes `table`. Returns the unsubscribe function. */
  subscribeToTable<Table extends LocalTable>(
    table: Table,
    listener: (events: RecordEvent<Table>[]) => void,
  ): () => void {
    return this.database.get(table).experimentalSubscribe((changes) => {
      listener(
        changes.map(({ type, record: model }) => ({
          id: model.id,
          record: type === 'destroyed' ? null : decodeRecord(table, model._raw),
        })),
      );
    });
  }

  /** Commits `writes` as one batch. Of several writes to one row, the last applies. */
  writeRecords(writes: readonly RecordWrite[]): Promise<void> {
    return this.database.write(async () => {
      const targets: { write: RecordWrite; model: Model | undefined }[] = [];
      for (const [table, tableWrites] of groupLastWrites(writes)) {
        const ids = tableWrites.map((write) => write.id);
        const modelsById = indexById(await this.buildIdQuery(table, ids).fetch());
        for (const write of tableWrites) targets.push({ write, model: modelsById.get(write.id) });
      }
      await this.database.batch(targets.flatMap(({ write, model }) => this.prepareWrite(write, model) ?? []));
    });
  }

  /** Commits a pulled page as one batch. `writes` already has the unacknowledged local edits applied. */
  writePulledPage(writes: readonly RecordWrite[]): Promise<void> {
    const tableChanges = groupLastWrites(writes).map(([table, tableWrites]) => {
      const updated = tableWrites.flatMap(({ record }) => (record ? [encodeRecord(table, record)] : []));
      const deleted = tableWrites.filter(({ record }) => !record).map(({ id }) => id);
      return [table, { created: [] as Fields[], updated, deleted }] as const;
    });
    return synchronize({
      database: this.database,
      // synchronize() stores `timestamp` in a second write, so the cursor is a row in `writes` instead.
      pullChanges: () => Promise.resolve({ changes: Object.fromEntries(tableChanges), timestamp: 1 }),
      sendCreatedAsUpdated: true,
      // synchronize() skips a row that equals its cached `synced` model. After a failed batch the model has
      // values that were never stored, so a changed row is not marked `synced`, and a retry writes it.
      conflictResolver: (_table, _local, remote) => ({ ...remote, _status: 'updated' }),
    });
  }

  /** Deletes every row. The instance must have no subscribers. */
  eraseDatabase(): Promise<void> {
    return this.database.write(() => this.database.unsafeResetDatabase());
  }

  private buildQuery(table: LocalTable, filter: RecordFilter): Query<Model> {
    return this.database.get(table).query(Object.entries(filter).map(([column, value]) => Q.where(column, value)));
  }

  private buildIdQuery(table: LocalTable, ids: string[]): Query<Model> {
    return this.database.get(table).query(Q.where('id', Q.oneOf(ids)));
  }

  private prepareWrite({ table, record }: RecordWrite, model: Model | undefined): Model | null {
    if (!record) return model?.prepareDestroyPermanently() ?? null;
    const collection = this.database.get(table);
    const row = encodeRecord(table, record);
    if (!model) return collection.prepareCreateFromDirtyRaw(row);
    return model.prepareUpdate(() => {
      model._raw = sanitizedRaw(row, collection.schema);
    });
  }
}

function groupLastWrites(writes: readonly RecordWrite[]): [LocalTable, RecordWrite[]][] {
  return [...groupByKey(writes, (write) => write.table)].map(([table, tableWrites]) => [
    table,
    [...indexById(tableWrites).values()],
  ]);
}
