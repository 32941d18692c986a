import { Q } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { SerializedQuery } from '@nozbe/watermelondb/Query';
import { fromPromise, type ResultCallback, toPromise } from '@nozbe/watermelondb/utils/fp/Result';
import initializeSqlite, { type ParamsObject } from 'sql.js';
import { API_URL } from './device';

declare global {
  interface Window {
    /** Set by the screenshot runner. A query of these tables is never answered, so its screen keeps loading. */
    previewStalledTables?: string[];
  }
}

const sqliteModule = initializeSqlite({ locateFile: () => `${API_URL}/dev/sqlite.wasm` });

/** LokiJS has no SQL, so a raw query runs on an in-memory SQLite copy of its table. */
export class PreviewDatabaseAdapter extends LokiJSAdapter {
  override unsafeQueryRaw(query: SerializedQuery, callback: ResultCallback<ParamsObject[]>): void {
    if (window.previewStalledTables?.includes(query.table)) return;
    const sql = query.description.sql?.sql;
    if (sql) fromPromise(this.runSql(query, sql), callback);
    else super.unsafeQueryRaw(query, callback);
  }

  private async runSql(query: SerializedQuery, sql: string): Promise<ParamsObject[]> {
    const tableQuery = { ...query, description: Q.buildQueryDescription([]) };
    const storedRows = await toPromise<ParamsObject[]>((callback) => this.unsafeQueryRaw(tableQuery, callback));
    const columns = ['id', ...Object.keys(this.schema.tables[query.table]?.columns ?? {})];
    const database = new (await sqliteModule).Database();
    database.run(`CREATE TABLE ${query.table} ("${columns.join('", "')}")`);
    const insertion = database.prepare(`INSERT INTO ${query.table} VALUES (${columns.map(() => '?').join()})`);
    for (const row of storedRows) insertion.run(columns.map((column) => row[column] ?? null));

    const selection = database.prepare(sql);
    const resultRows: ParamsObject[] = [];
    while (selection.step()) resultRows.push(selection.getAsObject());
    database.close();
    return resultRows;
  }
}
