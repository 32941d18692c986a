import {
  invitationSchema,
  inviteRequestSchema,
  receivedInvitationListSchema,
} from '@site-inspection/domain/api/members';
import { workspaceSummarySchema } from '@site-inspection/domain/api/workspaces';
import { defineMemberRoute, defineUserRoute } from '../../http/route';
import { createRowScope } from '../../http/row-scope';
import { WORKSPACE_SCOPE } from '../workspaces/workspace-scope';
import { acceptInvitation, declineInvitation, listReceivedInvitations } from './received-invitations';
import { cancelInvitation, inviteMember, resendInvitation } from './sent-invitations';

const MEMBERSHIP_SCOPE = createRowScope('memberships');

export const INVITATION_ROUTES = [
  defineMemberRoute({
    ...WORKSPACE_SCOPE,
    method: 'post',
    path: '/workspaces/:id/invitations',
    summary: 'Invite an address by mail, as a verified user. Repeating it changes the role of the pending invitation',
    permission: 'manage_workspace',
    body: inviteRequestSchema,
    response: invitationSchema,
    handleRequest: ({ context, member, body }) => inviteMember(context, member, body),
  }),
  defineMemberRoute({
    ...MEMBERSHIP_SCOPE,
    method: 'post',
    path: '/invitations/:id/resend',
    summary: 'Mail a pending invitation again',
    permission: 'manage_workspace',
    handleRequest: ({ context, member, params }) => resendInvitation(context, member, params.id),
  }),
  defineMemberRoute({
    ...MEMBERSHIP_SCOPE,
    method: 'delete',
    path: '/invitations/:id',
    summary: 'Cancel a pending invitation',
    permission: 'manage_workspace',
    handleRequest: ({ context, member, params }) => cancelInvitation(context, member, params.id),
  }),
  defineUserRoute({
    method: 'get',
    path: '/invitations',
    summary: "List the pending invitations to the user's address",
    response: receivedInvitationListSchema,
    handleRequest: ({ context, actor }) => listReceivedInvitations(context.database, actor.userId),
  }),
  defineUserRoute({
    method: 'post',
    path: '/invitations/:id/accept',
    summary: 'Join the workspace. An unverified user gets `email_not_verified`',
    params: MEMBERSHIP_SCOPE.params,
    response: workspaceSummarySchema,
    handleRequest: ({ context, actor, params }) => acceptInvitation(context, actor.userId, params.id),
  }),
  defineUserRoute({
    method: 'post',
    path: '/invitations/:id/decline',
    summary: 'Decline and delete an invitation',
    params: MEMBERSHIP_SCOPE.params,
    handleRequest: ({ context, actor, params }) => declineInvitation(context, actor.userId, params.id),
  }),
];
