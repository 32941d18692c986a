import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@site-inspection/domain/api/sync';
import { MAX_PUSH_BYTES } from '@site-inspection/domain/limits';
import { defineMemberRoute } from '../../http/route';
import { assertClientNotLost, claimClientId } from './clients';
import { pullChanges } from './pull';
import { pushIsolatingFailures } from './push-isolation';

export const SYNC_ROUTES = [
  defineMemberRoute({
    method: 'post',
    path: '/sync',
    summary: 'Push mutations. Each is authorized alone, and the next pull delivers its rejection',
    permission: 'read',
    body: pushRequestSchema,
    maxBodyBytes: MAX_PUSH_BYTES,
    response: pushResponseSchema,
    async getWorkspaceId({ context, body }) {
      await assertClientNotLost(context.database, body);
      return body.workspace_id;
    },
    async handleRequest({ context, member, body, receivedAt }) {
      await claimClientId(context.database, body.client_id, member.userId);
      return { sync_version: await pushIsolatingFailures(context, member, body, receivedAt) };
    },
  }),
  defineMemberRoute({
    method: 'get',
    path: '/sync',
    summary: 'Pull one page of the changes after version `since`',
    permission: 'read',
    query: pullQuerySchema,
    response: pullResponseSchema,
    async getWorkspaceId({ context, query }) {
      await assertClientNotLost(context.database, query);
      return query.workspace_id;
    },
    async handleRequest({ context, member, query }) {
      await claimClientId(context.database, query.client_id, member.userId);
      return pullChanges(context.database, query);
    },
  }),
];
