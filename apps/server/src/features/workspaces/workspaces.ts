import { randomUUID } from 'node:crypto';
import type { WorkspaceSummary } from '@site-inspection/domain/api/workspaces';
import { assertPlanCapacity } from '@site-inspection/domain/plan-limits';
import type { Knex } from 'knex';
import type { ServerContext } from '../../context';
import type { Rows, WorkspaceRow } from '../../database/rows';
import { getUserRow } from '../auth/users';

export function listWorkspaces(database: Knex, userId: string): Promise<WorkspaceSummary[]> {
  return database('memberships')
    .join('workspaces', 'workspaces.id', 'memberships.workspace_id')
    .where({ user_id: userId, status: 'active' })
    .orderBy('workspaces.created_at')
    .select<WorkspaceSummary[]>('workspaces.id', 'name', 'plan', 'workspaces.created_at', 'role');
}

export function createWorkspace(context: ServerContext, userId: string, name: string): Promise<WorkspaceSummary> {
  return context.database.transaction(async (transaction) => {
    // The user's row lock serializes parallel requests at the limit check.
    await transaction('users').where({ id: userId }).forNoKeyUpdate();
    const user = await getUserRow(transaction, userId);
    const ownedWorkspaces = (await listWorkspaces(transaction, userId)).filter(({ role }) => role === 'owner');
    const ownerPlan = ownedWorkspaces.some(({ plan }) => plan === 'pro') ? 'pro' : 'free';
    assertPlanCapacity(ownerPlan, 'workspaces', ownedWorkspaces.length);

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
