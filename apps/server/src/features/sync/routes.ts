import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@site-inspection/domain/api/sync';
import { MAX_PUSH_BYTES } from '@site-inspection/domain/limits';
import { defineMemberRoute } from '../../http/route';
import { authorizeClient } from './clients';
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
    loadMember: ({ context, body }, userId) => authorizeClient(context.database, body, userId),
    async handleRequest({ context, member, body, receivedAt }) {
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
    loadMember: ({ context, query }, userId) => authorizeClient(context.database, query, userId),
    handleRequest: ({ context, query }) => pullChanges(context.database, query),
  }),
];
