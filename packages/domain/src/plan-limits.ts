import { z } from 'zod';
import { AppError, type ErrorCode } from './errors';

export const planSchema = z.enum(['free', 'pro']);

export type Plan = z.infer<typeof planSchema>;
export type LimitedResource = 'workspaces' | 'members' | 'projects' | 'links';

export const FREE_PLAN_LIMITS: Record<LimitedResource, number> = {
  workspaces: 1,
  members: 3,
  projects: 2,
  links: 3,
};

export const LIMIT_ERROR_CODES: Record<LimitedResource, ErrorCode> = {
  workspaces: 'workspace_limit',
  members: 'member_limit',
  projects: 'project_limit',
  links: 'link_limit',
};

/** The plan that limits how many workspaces a user owns: one Pro workspace lifts the limit. */
export function getOwnerPlan(ownedWorkspaces: readonly { plan: Plan }[]): Plan {
  return ownedWorkspaces.some(({ plan }) => plan === 'pro') ? 'pro' : 'free';
}

/** Null means unlimited. */
export function getPlanLimit(plan: Plan, resource: LimitedResource): number | null {
  return plan === 'pro' ? null : FREE_PLAN_LIMITS[resource];
}

/** Whether `plan` allows one more of `resource` when `usedCount` already count toward its limit. */
export function hasPlanCapacity(plan: Plan, resource: LimitedResource, usedCount: number): boolean {
  return usedCount < (getPlanLimit(plan, resource) ?? Infinity);
}

export function assertPlanCapacity(plan: Plan, resource: LimitedResource, usedCount: number): void {
  if (!hasPlanCapacity(plan, resource, usedCount)) {
    throw new AppError(
      LIMIT_ERROR_CODES[resource],
      `usedCount ${usedCount} has reached the free plan limit of ${FREE_PLAN_LIMITS[resource]} ${resource}`,
    );
  }
}
