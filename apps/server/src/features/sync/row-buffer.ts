import type { Fields } from '@site-inspection/domain/field-merge';
import type { Knex } from 'knex';
import { selectRows } from '../../database/queries';
import type { Rows, RowTable, TombstoneRow } from '../../database/rows';

/** What the transaction knows about one id. A `foreign` id belongs to a row of another workspace. */
export type RowState<Row> = { status: 'live'; row: Row } | { status: 'deleted' | 'foreign' | 'absent' };

/** Caches reads and buffers writes for one table, so that a push needs a few statements, not one per row. */
export class RowBuffer<Table extends RowTable> {
  private readonly statesById = new Map<string, RowState<Rows[Table]>>();
  private readonly savedRowsById = new Map<string, Rows[Table]>();
  private readonly deleteVersionsById = new Map<string, number>();
  private readonly restoredIds = new Set<string>();
  /** `${column} ${parentId}` of each parent whose children are all in `statesById`. */
  private readonly loadedParentKeys = new Set<string>();

  constructor(
    private readonly sql: Knex.Transaction,
    private readonly workspaceId: string,
    private readonly table: Table,
  ) {}

  async loadRows(ids: readonly string[]): Promise<void> {
    const unknownIds = [...new Set(ids)].filter((id) => !this.statesById.has(id));
    if (unknownIds.length === 0) return;
    const rows = await selectRows(this.sql, this.table, 'id', unknownIds);
    const hasMissingRows = rows.length < unknownIds.length;
    const deletedIds = hasMissingRows ? await this.selectTombstones(unknownIds).pluck('record_id') : [];
    for (const id of unknownIds) this.statesById.set(id, { status: 'absent' });
    for (const id of deletedIds) this.statesById.set(id, { status: 'deleted' });
    for (const row of rows) {
      this.statesById.set(
        row.id,
        row.workspace_id === this.workspaceId ? { status: 'live', row } : { status: 'foreign' },
      );
    }
  }

  async getState(id: string): Promise<RowState<Rows[Table]>> {
    if (!this.statesById.has(id)) await this.loadRows([id]);
    return this.statesById.get(id) ?? { status: 'absent' };
  }

  async listChildRows(column: string, parentIds: readonly string[]): Promise<Rows[Table][]> {
    const unknownIds = parentIds.filter((id) => !this.loadedParentKeys.has(`${column} ${id}`));
    const storedRows = unknownIds.length > 0 ? await this.selectStoredRows(column, unknownIds) : [];
    for (const id of unknownIds) this.loadedParentKeys.add(`${column} ${id}`);
    for (const row of storedRows) {
      if (!this.statesById.has(row.id)) this.statesById.set(row.id, { status: 'live', row });
    }
    const parentIdSet = new Set<unknown>(parentIds);
    const isChild = (row: Fields): boolean => parentIdSet.has(row[column]);
    const childRows: Rows[Table][] = [];
    for (const state of this.statesById.values()) {
      if (state.status === 'live' && isChild(state.row)) childRows.push(state.row);
    }
    return childRows;
  }

  /** Ignores the buffered writes. */
  async selectStoredRows(column: string, values: string[] | boolean[]): Promise<Rows[Table][]> {
    const result = await this.sql.raw<{ rows: Rows[Table][] }>(
      'SELECT * FROM ?? WHERE workspace_id = ? AND ?? = ANY(?)',
      [this.table, this.workspaceId, column, values],
    );
    return result.rows;
  }

  saveRow(row: Rows[Table]): void {
    if (this.statesById.get(row.id)?.status === 'deleted') this.restoredIds.add(row.id);
    this.statesById.set(row.id, { status: 'live', row });
    this.savedRowsById.set(row.id, row);
    this.deleteVersionsById.delete(row.id);
  }

  deleteRow(id: string, syncVersion: number): void {
    this.statesById.set(id, { status: 'deleted' });
    this.savedRowsById.delete(id);
    this.deleteVersionsById.set(id, syncVersion);
  }

  async flushWrites(): Promise<void> {
    if (this.restoredIds.size > 0) await this.selectTombstones([...this.restoredIds]).delete();
    if (this.deleteVersionsById.size > 0) await this.writeDeletes();
    if (this.savedRowsById.size > 0) await this.writeRows([...this.savedRowsById.values()]);
    this.restoredIds.clear();
    this.deleteVersionsById.clear();
    this.savedRowsById.clear();
  }

  private selectTombstones(ids: string[]): Knex.QueryBuilder<TombstoneRow> {
    return this.sql<TombstoneRow>('tombstones')
      .where({ workspace_id: this.workspaceId, table_name: this.table })
      .whereRaw('record_id = ANY(?)', [ids]);
  }

  private async writeDeletes(): Promise<void> {
    const ids = [...this.deleteVersionsById.keys()];
    await this.sql(this.table).where({ workspace_id: this.workspaceId }).whereRaw('id = ANY(?)', [ids]).delete();
    await this.sql.raw(
      `INSERT INTO tombstones (workspace_id, table_name, record_id, sync_version)
       SELECT ?, ?, * FROM unnest(?::uuid[], ?::bigint[])`,
      [this.workspaceId, this.table, ids, [...this.deleteVersionsById.values()]],
    );
  }

  private async writeRows(rows: Rows[Table][]): Promise<void> {
    const columns = [...new Set(rows.flatMap((row) => Object.keys(row)))];
    const assignments = this.sql.raw(
      columns.map(() => '?? = excluded.??').join(', '),
      columns.flatMap((column) => [column, column]),
    );
    const { rowCount } = await this.sql.raw<{ rowCount: number }>(
      `INSERT INTO :table: SELECT * FROM json_populate_recordset(CAST(NULL AS :table:), :rows)
       ON CONFLICT (id) DO UPDATE SET :assignments WHERE :table:.workspace_id = excluded.workspace_id`,
      { table: this.table, rows: JSON.stringify(rows), assignments },
    );
    if (rowCount !== rows.length) {
      throw new Error(`another workspace concurrently inserted ${rows.length - rowCount} of the ids in ${this.table}`);
    }
  }
}
