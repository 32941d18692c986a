import { randomUUID } from 'node:crypto';
import type { UpdateWorkspaceRequest, WorkspaceSummary } from '@site-inspection/domain/api/workspaces';
import { AppError } from '@site-inspection/domain/errors';
import { matchesTypedName } from '@site-inspection/domain/name-confirmation';
import { assertPlanCapacity, getOwnerPlan } from '@site-inspection/domain/plan-limits';
import type { Knex } from 'knex';
import type { ServerContext } from '../../context';
import type { Rows, WorkspaceRow } from '../../database/rows';
import type { Member } from '../../http/authentication';
import { runUserTransaction } from '../auth/users';
import { getWorkspacePrefix } from '../media/media-keys';
import { runMemberTransaction } from '../sync/workspace-transaction';
import { encodeLogo } from './logo';

export function listWorkspaces(database: Knex, userId: string): Promise<WorkspaceSummary[]> {
  return database('memberships')
    .join('workspaces', 'workspaces.id', 'memberships.workspace_id')
    .where({ user_id: userId, status: 'active' })
    .orderBy('workspaces.created_at')
    .select<WorkspaceSummary[]>('workspaces.id', 'name', 'plan', 'workspaces.created_at', 'role');
}

export async function listOwnedWorkspaces(database: Knex, userId: string): Promise<WorkspaceSummary[]> {
  return (await listWorkspaces(database, userId)).filter(({ role }) => role === 'owner');
}

/** Throws `workspace_limit` unless the user may own one more free workspace. Requires the user's row lock. */
export async function assertWorkspaceCapacity(database: Knex, userId: string): Promise<void> {
  const ownedWorkspaces = await listOwnedWorkspaces(database, userId);
  assertPlanCapacity(getOwnerPlan(ownedWorkspaces), 'workspaces', ownedWorkspaces.length);
}

export function createWorkspace(context: ServerContext, userId: string, name: string): Promise<WorkspaceSummary> {
  return runUserTransaction(context, userId, async ({ database: transaction }, user) => {
    await assertWorkspaceCapacity(transaction, userId);

    // No client can know the workspace before this commit, so its first two versions are set directly.
    const workspace = { id: randomUUID(), name, plan: 'free' as const, created_at: context.clock.getTime() };
    await transaction<WorkspaceRow>('workspaces').insert({ ...workspace, sync_version: 1, last_sync_version: 2 });
    await transaction<Rows['memberships']>('memberships').insert({
      id: randomUUID(),
      workspace_id: workspace.id,
      sync_version: 2,
      user_id: userId,
      display_name: user.display_name,
      role: 'owner',
      status: 'active',
      created_at: workspace.created_at,
    });
    return { ...workspace, role: 'owner' };
  });
}

export async function updateWorkspace(
  context: ServerContext,
  member: Member,
  fields: UpdateWorkspaceRequest,
): Promise<WorkspaceRow> {
  const logoFields = fields.logo_data_uri ? { logo_data_uri: await encodeLogo(fields.logo_data_uri) } : {};
  return runMemberTransaction(context, member, 'manage_workspace', async (transaction) => {
    await transaction.updateWorkspace({ ...fields, ...logoFields });
    return transaction.workspace;
  });
}

/** Foreign keys delete every row of the workspace, and a job deletes its files. */
export function deleteWorkspace(context: ServerContext, member: Member, typedName: string): Promise<void> {
  return runMemberTransaction(context, member, 'manage_workspace', async ({ sql, workspace, deletedMediaPrefixes }) => {
    if (!matchesTypedName(typedName, workspace.name)) {
      throw new AppError('name_mismatch', `name differs from the name of workspace ${workspace.id}`);
    }
    await sql<WorkspaceRow>('workspaces').where({ id: workspace.id }).delete();
    deletedMediaPrefixes.push(getWorkspacePrefix(workspace.id));
  });
}
