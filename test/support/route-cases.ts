import { type ShareLink, shareLinkSchema } from '@site-inspection/domain/api/links';
import type { Role } from '@site-inspection/domain/permissions';
import type supertest from 'supertest';
import { encodeFakePurchaseToken } from '../../dev/stand-ins/fake-purchase-token';
import { createPhoto, uploadFile } from './record-factories';
import { createRecordSet, type RecordIds } from './record-set';
import { pullRecord } from './sync-requests';
import { addMember, createInvitation, getMembershipId, setPlan } from './team-factories';
import { createJpeg } from './test-images';
import type { TestServer } from './test-server';
import { createUniqueEmail, type TestMember } from './test-users';

/** One of each resource that a route can name, all in one workspace. */
export interface RouteTargets {
  workspaceId: string;
  recordIds: RecordIds;
  pendingPhotoId: string;
  membershipId: string;
  invitationId: string;
  link: ShareLink;
}

interface RouteCase {
  allowedRoles: Role[];
  /** Sends a request that succeeds if `caller` is authorized. */
  sendRequest: (caller: TestMember, targets: RouteTargets) => PromiseLike<supertest.Response>;
}

const ALL_ROLES: Role[] = ['viewer', 'editor', 'manager', 'owner'];
export const EDITOR_OR_HIGHER: Role[] = ['editor', 'manager', 'owner'];
export const MANAGER_OR_HIGHER: Role[] = ['manager', 'owner'];
export const OWNER_ONLY: Role[] = ['owner'];
const INVITEE_ONLY: Role[] = [];

const LINK_FIELDS = { kind: 'project', name: 'Client' };
/** The tile at zoom 16 that contains SITE_CENTER. */
const CENTER_TILE_PATH = '16/11247/26233';

function defineCase(allowedRoles: Role[], sendRequest: RouteCase['sendRequest']): RouteCase {
  return { allowedRoles, sendRequest };
}

/** Every route that names a resource of a workspace. A test fails until a new route is listed here. */
export const WORKSPACE_ROUTE_CASES: Record<string, RouteCase> = {
  'PATCH /workspaces/:id': defineCase(OWNER_ONLY, ({ http }, { workspaceId }) =>
    http.patch(`/workspaces/${workspaceId}`).send({ name: 'Pier 7' }),
  ),
  'POST /workspaces/:id/delete': defineCase(OWNER_ONLY, ({ http }, { workspaceId }) =>
    http.post(`/workspaces/${workspaceId}/delete`).send({ name: 'North Yard' }),
  ),
  'GET /workspaces/:id/members': defineCase(MANAGER_OR_HIGHER, ({ http }, { workspaceId }) =>
    http.get(`/workspaces/${workspaceId}/members`),
  ),
  'POST /workspaces/:id/leave': defineCase(['viewer', 'editor', 'manager'], ({ http }, { workspaceId }) =>
    http.post(`/workspaces/${workspaceId}/leave`),
  ),
  'POST /workspaces/:id/invitations': defineCase(OWNER_ONLY, ({ http }, { workspaceId }) =>
    http.post(`/workspaces/${workspaceId}/invitations`).send({ email: createUniqueEmail(), role: 'viewer' }),
  ),
  'GET /workspaces/:id/plan': defineCase(ALL_ROLES, ({ http }, { workspaceId }) =>
    http.get(`/workspaces/${workspaceId}/plan`),
  ),
  'POST /workspaces/:id/purchases': defineCase(OWNER_ONLY, ({ http }, { workspaceId }) =>
    http.post(`/workspaces/${workspaceId}/purchases`).send({
      store: 'google',
      purchase_token: encodeFakePurchaseToken({
        subscriptionId: workspaceId,
        productId: 'pro_monthly',
        workspaceId,
        state: 'expired',
        expiresAt: 0,
        autoRenews: false,
      }),
    }),
  ),
  'PATCH /members/:id': defineCase(OWNER_ONLY, ({ http }, { membershipId }) =>
    http.patch(`/members/${membershipId}`).send({ role: 'manager' }),
  ),
  'DELETE /members/:id': defineCase(OWNER_ONLY, ({ http }, { membershipId }) =>
    http.delete(`/members/${membershipId}`),
  ),
  'POST /members/:id/transfer-ownership': defineCase(OWNER_ONLY, ({ http }, { membershipId }) =>
    http.post(`/members/${membershipId}/transfer-ownership`),
  ),
  'POST /invitations/:id/resend': defineCase(OWNER_ONLY, ({ http }, { invitationId }) =>
    http.post(`/invitations/${invitationId}/resend`),
  ),
  'DELETE /invitations/:id': defineCase(OWNER_ONLY, ({ http }, { invitationId }) =>
    http.delete(`/invitations/${invitationId}`),
  ),
  'POST /invitations/:id/accept': defineCase(INVITEE_ONLY, ({ http }, { invitationId }) =>
    http.post(`/invitations/${invitationId}/accept`),
  ),
  'POST /invitations/:id/decline': defineCase(INVITEE_ONLY, ({ http }, { invitationId }) =>
    http.post(`/invitations/${invitationId}/decline`),
  ),
  'POST /sync': defineCase(ALL_ROLES, ({ http, clientId }, { workspaceId }) =>
    http.post('/sync').send({ workspace_id: workspaceId, client_id: clientId, sent_at: Date.now(), mutations: [] }),
  ),
  'GET /sync': defineCase(ALL_ROLES, ({ http, clientId }, { workspaceId }) =>
    http.get('/sync').query({ workspace_id: workspaceId, client_id: clientId }),
  ),
  'POST /media': defineCase(EDITOR_OR_HIGHER, async (caller, { pendingPhotoId }) =>
    uploadFile(caller, 'photos', pendingPhotoId, await createJpeg()),
  ),
  'GET /media/:table/:id': defineCase(ALL_ROLES, ({ http }, { recordIds }) =>
    http.get(`/media/photos/${recordIds.photos}`),
  ),
  'GET /projects/:id/tiles/:z/:x/:y': defineCase(ALL_ROLES, ({ http }, { recordIds }) =>
    http.get(`/projects/${recordIds.projects}/tiles/${CENTER_TILE_PATH}`),
  ),
  'GET /projects/:id/export': defineCase(MANAGER_OR_HIGHER, ({ http }, { recordIds }) =>
    http.get(`/projects/${recordIds.projects}/export`),
  ),
  'POST /projects/:id/links': defineCase(MANAGER_OR_HIGHER, ({ http }, { recordIds }) =>
    http.post(`/projects/${recordIds.projects}/links`).send(LINK_FIELDS),
  ),
  'GET /projects/:id/links': defineCase(MANAGER_OR_HIGHER, ({ http }, { recordIds }) =>
    http.get(`/projects/${recordIds.projects}/links`),
  ),
  'GET /links/:id': defineCase(MANAGER_OR_HIGHER, ({ http }, { link }) => http.get(`/links/${link.id}`)),
  'POST /links/:id/revoke': defineCase(MANAGER_OR_HIGHER, ({ http }, { link }) =>
    http.post(`/links/${link.id}/revoke`),
  ),
  'POST /links/:id/preview': defineCase(MANAGER_OR_HIGHER, ({ http }, { link }) =>
    http.post(`/links/${link.id}/preview`),
  ),
};

/** Fills the owner's workspace. Only its author may upload a photo's file, so `photoAuthor` creates the pending one. */
export async function createRouteTargets(
  server: TestServer,
  owner: TestMember,
  photoAuthor = owner,
): Promise<RouteTargets> {
  await setPlan(server, owner, 'pro');
  const recordIds = await createRecordSet(owner);
  const pendingPhoto = await createPhoto(photoAuthor, await pullRecord(owner, 'projects', recordIds.projects));
  const invitation = await createInvitation(server, owner, createUniqueEmail());
  const linkResponse = await owner.http.post(`/projects/${recordIds.projects}/links`).send(LINK_FIELDS).expect(200);
  return {
    workspaceId: owner.workspaceId,
    recordIds,
    pendingPhotoId: pendingPhoto.id,
    membershipId: await getMembershipId(await addMember(server, owner, 'viewer')),
    invitationId: invitation.id,
    link: shareLinkSchema.parse(linkResponse.body),
  };
}
