import { randomUUID } from 'node:crypto';
import { type Role, roleSchema } from '@site-inspection/domain/permissions';
import { ROUTES } from '@site-inspection/server/src/features/registry';
import supertest from 'supertest';
import { describe, expect, test } from 'vitest';
import { getOutcome } from '../support/outcomes';
import { createProject, uploadFile } from '../support/record-factories';
import { createRouteTargets, type RouteTargets, WORKSPACE_ROUTE_CASES } from '../support/route-cases';
import { startSuiteServer } from '../support/suite-server';
import { pullPage } from '../support/sync-requests';
import { addMember, createProjectWithMembers, createVerifiedOwner } from '../support/team-factories';
import { createOwner, signInByMail, type TestMember } from '../support/test-users';

/** Routes that take no id, and so reach only the caller's own data. */
const OWN_DATA_ROUTES = [
  'GET /account',
  'PATCH /account',
  'PUT /account/password',
  'POST /account/verification',
  'POST /account/delete',
  'GET /workspaces',
  'POST /workspaces',
  'GET /invitations',
  'GET /tile-source',
];

const ROLE_REJECTION_PATTERN = /^(permission_denied|owner_must_transfer|not_found)$/;

const routes = ROUTES.map((route) => ({ ...route, name: `${route.method.toUpperCase()} ${route.path}` }));
const protectedRoutes = routes.filter(({ access }) => access !== 'public');

const server = await startSuiteServer();
const team = await createProjectWithMembers(server);
const { owner } = team;
const targets = await createRouteTargets(server, owner);
const otherOwner = await createOwner(server);
const outsider = { ...otherOwner, ...(await signInByMail(server, otherOwner.email)) };
const formerMember = await addMember(server, owner, 'manager');
await formerMember.http.post(`/workspaces/${owner.workspaceId}/leave`).expect(204);

/** A successful write can remove its target, so it gets a workspace of its own. */
async function createWriteScenario(role: Role): Promise<{ caller: TestMember; targets: RouteTargets }> {
  const newOwner = await createVerifiedOwner(server);
  const caller = role === 'owner' ? newOwner : await addMember(server, newOwner, role);
  return { caller, targets: await createRouteTargets(server, newOwner, role === 'viewer' ? newOwner : caller) };
}

test('only these routes work without a session', () => {
  const publicRoutes = routes.filter(({ access }) => access === 'public');

  expect(publicRoutes.map(({ name }) => name).sort()).toEqual([
    'GET /health',
    'GET /l/:token',
    'GET /l/:token/issues',
    'GET /l/:token/issues/:number',
    'GET /l/:token/logo.png',
    'GET /l/:token/map.json',
    'GET /l/:token/measurements',
    'GET /l/:token/open.css',
    'GET /l/:token/photos',
    'GET /l/:token/photos/:id',
    'GET /l/:token/photos/:id/:size',
    'GET /l/:token/report.pdf',
    'GET /l/:token/tiles/:z/:x/:y',
    'GET /open/auth-link',
    'GET /open/workspaces',
    'POST /auth/magic',
    'POST /auth/password-reset',
    'POST /auth/redeem-code',
    'POST /auth/redeem-link',
    'POST /auth/refresh',
    'POST /auth/sign-in',
    'POST /auth/sign-out',
    'POST /auth/sign-up',
    'POST /l/:token/opens',
    'POST /l/:token/unlock',
  ]);
});

test.each(protectedRoutes)('$name rejects a request without a session', async ({ method, path }) => {
  const request = supertest(server.url)[method](path.replace(/:\w+/g, randomUUID()));

  expect(await getOutcome(request)).toBe('unauthenticated');
});

test('every protected route is in WORKSPACE_ROUTE_CASES or OWN_DATA_ROUTES', () => {
  expect([...Object.keys(WORKSPACE_ROUTE_CASES), ...OWN_DATA_ROUTES].sort()).toEqual(
    protectedRoutes.map(({ name }) => name).sort(),
  );
});

describe.each(Object.entries(WORKSPACE_ROUTE_CASES))('%s', (name, { allowedRoles, sendRequest }) => {
  test.each([
    ['the owner of another workspace', outsider],
    ['a former member', formerMember],
  ])('rejects %s and changes nothing', async (_description, caller) => {
    const originalPage = await pullPage(owner);

    const outcome = await getOutcome(sendRequest(caller, targets));

    expect(outcome).toBe(allowedRoles.length > 0 ? 'not_a_member' : 'not_found');
    expect(await pullPage(owner)).toEqual(originalPage);
  });

  test.each(roleSchema.options.filter((role) => !allowedRoles.includes(role)))('rejects role %s', async (role) => {
    expect(await getOutcome(sendRequest(team[role], targets))).toMatch(ROLE_REJECTION_PATTERN);
  });

  test.each(allowedRoles)('allows role %s', async (role) => {
    const scenario = name.startsWith('GET ') ? { caller: team[role], targets } : await createWriteScenario(role);

    expect(await getOutcome(sendRequest(scenario.caller, scenario.targets))).toBe('success');
  });
});

test.each(['/workspaces', '/invitations'])('GET %s lists nothing of another workspace', async (path) => {
  expect((await outsider.http.get(path).expect(200)).text).not.toContain(owner.workspaceId);
});

test.each([
  ['phase_ids', [targets.recordIds.phases]],
  ['issue_ids', [targets.recordIds.issues]],
  ['report_id', targets.recordIds.reports],
])("a link cannot have another workspace's %s", async (field, value) => {
  const linkOwner = await createOwner(server);
  const project = await createProject(linkOwner);

  const request = linkOwner.http
    .post(`/projects/${project.id}/links`)
    .send({ kind: 'project', name: 'Client', [field]: value });

  expect(await getOutcome(request)).toBe('invalid_reference');
});

test("an editor cannot upload a report's file", async () => {
  const editor = await addMember(server, owner, 'editor');

  const request = uploadFile(editor, 'reports', targets.recordIds.reports, Buffer.from('%PDF-1.7\n%%EOF'));

  expect(await getOutcome(request)).toBe('permission_denied');
});
