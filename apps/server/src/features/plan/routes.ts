import { planStatusSchema, purchaseRequestSchema, purchaseResultSchema } from '@site-inspection/domain/api/plan';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limits';
import { defineMemberRoute } from '../../http/route';
import { WORKSPACE_SCOPE } from '../workspaces/workspace-scope';
import { getPlanStatus } from './plan-status';
import { submitPurchase } from './purchases';

/** Each submission uses the store's API quota. */
const PURCHASE_LIMIT: RateLimit = { name: 'purchases-by-user', maxCount: 60, windowSeconds: 15 * 60 };

export const PLAN_ROUTES = [
  defineMemberRoute({
    ...WORKSPACE_SCOPE,
    method: 'get',
    path: '/workspaces/:id/plan',
    summary: 'Get the plan, its limits and usage, and the state of its purchase',
    permission: 'read',
    response: planStatusSchema,
    handleRequest: ({ context, member }) => getPlanStatus(context, member.workspaceId),
  }),
  defineMemberRoute({
    ...WORKSPACE_SCOPE,
    method: 'post',
    path: '/workspaces/:id/purchases',
    summary: 'Verify a new or restored purchase with its store, and record it. Repeating it succeeds',
    permission: 'manage_workspace',
    body: purchaseRequestSchema,
    response: purchaseResultSchema,
    async handleRequest({ context, member, body }) {
      await consumeRateLimit(context, PURCHASE_LIMIT, member.userId);
      const outcome = await submitPurchase(context, member.workspaceId, body);
      return { outcome, plan_status: await getPlanStatus(context, member.workspaceId) };
    },
  }),
];
