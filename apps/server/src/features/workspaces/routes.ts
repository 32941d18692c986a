import {
  createWorkspaceRequestSchema,
  workspaceListSchema,
  workspaceSummarySchema,
} from '@site-inspection/domain/api/workspaces';
import { defineUserRoute } from '../../http/route';
import { createWorkspace, listWorkspaces } from './workspaces';

export const WORKSPACE_ROUTES = [
  defineUserRoute({
    method: 'get',
    path: '/workspaces',
    summary: "List the user's workspaces",
    response: workspaceListSchema,
    handleRequest: async ({ context, actor }) => ({ workspaces: await listWorkspaces(context.database, actor.userId) }),
  }),
  defineUserRoute({
    method: 'post',
    path: '/workspaces',
    summary: 'Create a workspace that the user owns',
    body: createWorkspaceRequestSchema,
    response: workspaceSummarySchema,
    handleRequest: ({ context, actor, body }) => createWorkspace(context, actor.userId, body.name),
  }),
];
