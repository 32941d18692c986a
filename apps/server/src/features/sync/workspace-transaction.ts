import { AppError } from '@site-inspection/domain/errors';
import { assertPermission, type Permission } from '@site-inspection/domain/permissions';
import type { Workspace } from '@site-inspection/domain/records/workspace';
import type { Knex } from 'knex';
import type { ServerContext } from '../../context';
import type { Rows, RowTable, WorkspaceRow } from '../../database/rows';
import { getMember, type Member } from '../../http/authentication';
import { DELETE_MEDIA_JOB } from '../media/delete-media-job';
import { type Commit, VERSION_CHANNEL } from '../realtime/notifications';
import { RowBuffer, type RowState } from './row-buffer';

/** Reads and writes the synced rows of one locked workspace, and gives each written row its own version. */
export class WorkspaceTransaction {
  /** The media prefixes to delete after the commit. */
  readonly deletedMediaPrefixes: string[] = [];
  private readonly buffers: { [Table in RowTable]?: RowBuffer<Table> } = {};

  constructor(
    /** For tables that do not sync. Call `flushWrites` before reading a synced table through it. */
    readonly sql: Knex.Transaction,
    readonly workspace: WorkspaceRow,
  ) {}

  /** The version that the next written row receives. */
  get nextVersion(): number {
    return this.workspace.last_sync_version + 1;
  }

  allocateVersion(): number {
    this.workspace.last_sync_version += 1;
    return this.workspace.last_sync_version;
  }

  /** Loads `ids` with one query, so that later reads of them need none. */
  preloadRows(table: RowTable, ids: readonly string[]): Promise<void> {
    return this.getBuffer(table).loadRows(ids);
  }

  getRowState<Table extends RowTable>(table: Table, id: string): Promise<RowState<Rows[Table]>> {
    return this.getBuffer(table).getState(id);
  }

  async findRow<Table extends RowTable>(table: Table, id: string): Promise<Rows[Table] | null> {
    const state = await this.getRowState(table, id);
    return state.status === 'live' ? state.row : null;
  }

  /** Returns this workspace's rows whose `column` has one of `values`. */
  async listRows<Table extends RowTable>(
    table: Table,
    column: string,
    values: string[] | boolean[],
  ): Promise<Rows[Table][]> {
    await this.getBuffer(table).flushWrites();
    return this.getBuffer(table).selectStoredRows(column, values);
  }

  /** Like `listRows` for a reference `column`, but it queries each of `parentIds` only once per transaction. */
  listChildRows<Table extends RowTable>(
    table: Table,
    column: string,
    parentIds: readonly string[],
  ): Promise<Rows[Table][]> {
    return this.getBuffer(table).listChildRows(column, parentIds);
  }

  /** Inserts or replaces `row`. Its `sync_version` is replaced with the next version. */
  saveRow<Table extends RowTable>(table: Table, row: Rows[Table]): void {
    this.getBuffer(table).saveRow({ ...row, sync_version: this.allocateVersion() });
  }

  /** Replaces the row with a tombstone. `deleteRecord` also handles the rows that reference it. */
  deleteRow(table: RowTable, id: string): void {
    this.getBuffer(table).deleteRow(id, this.allocateVersion());
  }

  async updateWorkspace(
    fields: Partial<Pick<Workspace, 'name' | 'plan' | 'company_details' | 'logo_data_uri'>>,
  ): Promise<void> {
    const update = { ...fields, sync_version: this.allocateVersion() };
    Object.assign(this.workspace, update);
    await this.sql<WorkspaceRow>('workspaces').where({ id: this.workspace.id }).update(update);
  }

  async flushWrites(): Promise<void> {
    for (const buffer of Object.values(this.buffers)) await buffer.flushWrites();
  }

  private getBuffer<Table extends RowTable>(table: Table): RowBuffer<Table> {
    const buffers: { [Key in Table]?: RowBuffer<Key> } = this.buffers;
    return (buffers[table] ??= new RowBuffer(this.sql, this.workspace.id, table));
  }
}

/**
 * Writes synced tables of an existing workspace. It locks the workspace row, so versions commit in order, and
 * notifies every server instance on commit. `runWrites` must do no file, image or mail work, and must query
 * through `transaction`, never `context.database`.
 */
export async function runWorkspaceTransaction<Result>(
  context: ServerContext,
  workspaceId: string,
  runWrites: (transaction: WorkspaceTransaction) => Promise<Result>,
): Promise<Result> {
  const { result, prefixes } = await commitWorkspaceWrites(context.database, workspaceId, async (transaction) => ({
    result: await runWrites(transaction),
    prefixes: transaction.deletedMediaPrefixes,
  }));
  if (prefixes.length > 0) await context.jobs.enqueueJob(DELETE_MEDIA_JOB, { prefixes });
  return result;
}

/** `runWorkspaceTransaction` for a command that has no job queue. It ignores `deletedMediaPrefixes`. */
export function commitWorkspaceWrites<Result>(
  database: Knex,
  workspaceId: string,
  runWrites: (transaction: WorkspaceTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (sql) => {
    const workspace = await sql<WorkspaceRow>('workspaces').where({ id: workspaceId }).forNoKeyUpdate().first();
    if (!workspace) throw new AppError('not_a_member', `workspace ${workspaceId} does not exist`);
    const transaction = new WorkspaceTransaction(sql, { ...workspace });
    const result = await runWrites(transaction);
    await transaction.flushWrites();
    const since = workspace.last_sync_version;
    const syncVersion = transaction.workspace.last_sync_version;
    if (syncVersion > since) await publishCommit(sql, { workspace_id: workspaceId, since, sync_version: syncVersion });
    return result;
  });
}

/** Checks `permission` again under the lock: the role may have changed while the request waited for it. */
export function runMemberTransaction<Result>(
  context: ServerContext,
  { workspaceId, userId }: Member,
  permission: Permission,
  runWrites: (transaction: WorkspaceTransaction, member: Member) => Promise<Result>,
): Promise<Result> {
  return runWorkspaceTransaction(context, workspaceId, async (transaction) => {
    const member = await getMember(transaction.sql, workspaceId, userId);
    assertPermission(member.role, permission);
    return runWrites(transaction, member);
  });
}

async function publishCommit(sql: Knex.Transaction, commit: Commit): Promise<void> {
  await sql.raw(
    'UPDATE workspaces SET last_sync_version = :sync_version WHERE id = :workspace_id RETURNING pg_notify(:channel, :payload)',
    { ...commit, channel: VERSION_CHANNEL, payload: JSON.stringify(commit) },
  );
}
