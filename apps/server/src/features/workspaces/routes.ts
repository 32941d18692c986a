import {
  createWorkspaceRequestSchema,
  deleteWorkspaceRequestSchema,
  updateWorkspaceRequestSchema,
  workspaceListSchema,
  workspaceSummarySchema,
} from '@site-inspection/domain/api/workspaces';
import { workspaceSchema } from '@site-inspection/domain/records/workspace';
import { defineMemberRoute, defineUserRoute } from '../../http/route';
import { WORKSPACE_SCOPE } from './workspace-scope';
import { createWorkspace, deleteWorkspace, listWorkspaces, updateWorkspace } from './workspaces';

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
  defineMemberRoute({
    ...WORKSPACE_SCOPE,
    method: 'patch',
    path: '/workspaces/:id',
    summary: 'Change the name, the company details or the logo',
    permission: 'manage_workspace',
    body: updateWorkspaceRequestSchema,
    response: workspaceSchema,
    handleRequest: ({ context, member, body }) => updateWorkspace(context, member, body),
  }),
  defineMemberRoute({
    ...WORKSPACE_SCOPE,
    method: 'post',
    path: '/workspaces/:id/delete',
    summary: 'Delete the workspace with every record, link and file',
    permission: 'manage_workspace',
    body: deleteWorkspaceRequestSchema,
    handleRequest: ({ context, member, body }) => deleteWorkspace(context, member, body.name),
  }),
];
