import { type PlanStatus, storeSchema } from '@site-inspection/domain/api/plan';
import { AppError } from '@site-inspection/domain/errors';
import { getOwnerPlan, getPlanLimit } from '@site-inspection/domain/plan-limits';
import type { ServerContext } from '../../context';
import type { WorkspaceRow } from '../../database/rows';
import { countActiveLinks } from '../links/link-rows';
import { listMembers } from '../members/members';
import { listOwnedWorkspaces } from '../workspaces/workspaces';
import type { PurchaseRow } from './purchases';

export async function getPlanStatus(
  { database, clock, storeVerifiers }: ServerContext,
  workspaceId: string,
): Promise<PlanStatus> {
  const { members, invitations } = await listMembers(database, workspaceId);
  const owner = members.find(({ role }) => role === 'owner');
  const workspace = await database<WorkspaceRow>('workspaces').where({ id: workspaceId }).first('plan');
  if (!owner || !workspace) throw new AppError('not_a_member', `workspace ${workspaceId} does not exist`);
  const { plan } = workspace;
  const ownedWorkspaces = await listOwnedWorkspaces(database, owner.user_id);
  const purchase = await database<PurchaseRow>('purchases')
    .where({ workspace_id: workspaceId })
    .orderByRaw("status = 'active' DESC, expires_at DESC")
    .first();
  const activeProjectIds = await database('projects').where({ workspace_id: workspaceId, archived: false }).pluck('id');

  return {
    plan,
    owner_name: owner.display_name,
    usage: {
      workspaces: ownedWorkspaces.length,
      members: members.length + invitations.length,
      projects: activeProjectIds.length,
      links: await countActiveLinks(database, workspaceId, clock.getTime()),
    },
    limits: {
      workspaces: getPlanLimit(getOwnerPlan(ownedWorkspaces), 'workspaces'),
      members: getPlanLimit(plan, 'members'),
      projects: getPlanLimit(plan, 'projects'),
      links: getPlanLimit(plan, 'links'),
    },
    purchase: purchase ?? null,
    available_stores: storeSchema.options.filter((store) => storeVerifiers[store]),
  };
}
