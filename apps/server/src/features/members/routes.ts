import { changeRoleRequestSchema, memberListSchema } from '@site-inspection/domain/api/members';
import { defineMemberRoute } from '../../http/route';
import { createRowScope } from '../../http/row-scope';
import { WORKSPACE_SCOPE } from '../workspaces/workspace-scope';
import { changeRole, leaveWorkspace, listMembers, removeMember, transferOwnership } from './members';

const MEMBERSHIP_SCOPE = createRowScope('memberships');

export const MEMBER_ROUTES = [
  defineMemberRoute({
    ...WORKSPACE_SCOPE,
    method: 'get',
    path: '/workspaces/:id/members',
    summary: 'List the members and pending invitations, with their e-mail addresses',
    permission: 'view_members',
    response: memberListSchema,
    handleRequest: ({ context, member }) => listMembers(context.database, member.workspaceId),
  }),
  defineMemberRoute({
    ...WORKSPACE_SCOPE,
    method: 'post',
    path: '/workspaces/:id/leave',
    summary: 'Leave the workspace. The Owner gets `owner_must_transfer`',
    permission: 'read',
    handleRequest: ({ context, member }) => leaveWorkspace(context, member),
  }),
  defineMemberRoute({
    ...MEMBERSHIP_SCOPE,
    method: 'patch',
    path: '/members/:id',
    summary: "Change a member's role",
    permission: 'manage_workspace',
    body: changeRoleRequestSchema,
    handleRequest: ({ context, member, params, body }) => changeRole(context, member, params.id, body.role),
  }),
  defineMemberRoute({
    ...MEMBERSHIP_SCOPE,
    method: 'delete',
    path: '/members/:id',
    summary: 'Remove a member and unassign their issues',
    permission: 'manage_workspace',
    handleRequest: ({ context, member, params }) => removeMember(context, member, params.id),
  }),
  defineMemberRoute({
    ...MEMBERSHIP_SCOPE,
    method: 'post',
    path: '/members/:id/transfer-ownership',
    summary: 'Make a member the Owner, and the Owner a Manager. `workspace_limit` refers to that member',
    permission: 'manage_workspace',
    handleRequest: ({ context, member, params }) => transferOwnership(context, member, params.id),
  }),
];
