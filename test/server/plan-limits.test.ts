import { describe, expect, test } from 'vitest';
import { countOutcomes, getOutcome } from '../support/outcomes';
import { createProject } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pullRecords, pushMutations, pushUpdate, type TestMutation } from '../support/sync-requests';
import { addMember, createInvitation, createVerifiedOwner, setPlan } from '../support/team-factories';
import { createOwner, createUniqueEmail, type TestMember } from '../support/test-users';

const PROJECT_CREATE: TestMutation = {
  table: 'projects',
  operation: 'create',
  fields: { name: 'Dock Repair', center_lat: 33.7, center_lng: -118.2 },
};
const LINK_FIELDS = { kind: 'project', name: 'Client', phase_ids: [], issue_ids: null, show_measurements: true };

const server = await startSuiteServer();

test.each([
  ['free', { workspace_limit: 3 }],
  ['pro', { success: 3 }],
] as const)('the owner of a %s workspace who creates three more gets %o', async (plan, expectedCounts) => {
  const owner = await createOwner(server);
  await setPlan(server, owner, plan);

  expect(await countOutcomes(3, () => owner.http.post('/workspaces').send({ name: 'Pier 7' }))).toEqual(expectedCounts);
});

test('a member who owns no workspace creates one in parallel requests', async () => {
  const editor = await addMember(server, await createOwner(server), 'editor');

  expect(await countOutcomes(12, () => editor.http.post('/workspaces').send({ name: 'Pier 7' }))).toEqual({
    success: 1,
    workspace_limit: 11,
  });
});

test.each([
  ['free', { success: 2, member_limit: 10 }],
  ['pro', { success: 12 }],
] as const)('parallel invitations to a %s workspace give %o', async (plan, expectedCounts) => {
  const owner = await createVerifiedOwner(server);
  await setPlan(server, owner, plan);

  const counts = await countOutcomes(12, () =>
    owner.http
      .post(`/workspaces/${owner.workspaceId}/invitations`)
      .send({ email: createUniqueEmail(), role: 'viewer' }),
  );

  expect(counts).toEqual(expectedCounts);
});

test('a former member does not count toward the member limit', async () => {
  const owner = await createVerifiedOwner(server);
  await addMember(server, owner, 'editor');
  const viewer = await addMember(server, owner, 'viewer');
  await viewer.http.post(`/workspaces/${owner.workspaceId}/leave`).expect(204);

  const request = owner.http
    .post(`/workspaces/${owner.workspaceId}/invitations`)
    .send({ email: createUniqueEmail(), role: 'viewer' });

  expect(await getOutcome(request)).toBe('success');
});

test('parallel requests create three links', async () => {
  const owner = await createOwner(server);
  const project = await createProject(owner);

  const counts = await countOutcomes(12, () => owner.http.post(`/projects/${project.id}/links`).send(LINK_FIELDS));

  expect(counts).toEqual({ success: 3, link_limit: 9 });
});

test('parallel pushes create two projects', async () => {
  const owner = await createOwner(server);

  await Promise.all(Array.from({ length: 6 }, () => pushMutations(owner, [PROJECT_CREATE])));

  expect(await pullRecords(owner, 'projects')).toHaveLength(2);
});

test('the third project of an offline batch is rejected', async () => {
  const rejections = await pushMutations(await createOwner(server), [PROJECT_CREATE, PROJECT_CREATE, PROJECT_CREATE]);

  expect(rejections).toMatchObject([{ code: 'project_limit' }]);
});

test('an offline batch can archive one project and create another at the limit', async () => {
  const owner = await createOwner(server);
  const [project] = await Promise.all([createProject(owner), createProject(owner)]);

  const rejections = await pushMutations(owner, [
    { table: 'projects', operation: 'update', record_id: project.id, fields: { archived: true } },
    PROJECT_CREATE,
  ]);

  expect(rejections).toEqual([]);
});

test('parallel restores stop at the project limit', async () => {
  const owner = await createOwner(server);
  const projects = await Promise.all([1, 2, 3].map(() => createProject(owner, { archived: true })));

  const rejections = await Promise.all(
    projects.map(({ id }) => pushUpdate(owner, 'projects', id, { archived: false })),
  );

  expect(rejections.flat()).toMatchObject([{ code: 'project_limit' }]);
});

describe('after Pro ends with three projects', () => {
  async function createExpiredWorkspace(): Promise<{ owner: TestMember; projectId: string }> {
    const owner = await createOwner(server);
    await setPlan(server, owner, 'pro');
    const [project] = await Promise.all([createProject(owner), createProject(owner), createProject(owner)]);
    await setPlan(server, owner, 'free');
    return { owner, projectId: project.id };
  }

  test('a new project is rejected', async () => {
    const { owner } = await createExpiredWorkspace();

    expect(await pushMutations(owner, [PROJECT_CREATE])).toMatchObject([{ code: 'project_limit' }]);
  });

  test('a project stays editable', async () => {
    const { owner, projectId } = await createExpiredWorkspace();

    expect(await pushUpdate(owner, 'projects', projectId, { name: 'Edited' })).toEqual([]);
  });

  test('all three stay readable', async () => {
    const { owner } = await createExpiredWorkspace();

    expect(await pullRecords(owner, 'projects')).toHaveLength(3);
  });
});

test('a viewer reads the limits and what counts toward them', async () => {
  const owner = await createVerifiedOwner(server);
  const viewer = await addMember(server, owner, 'viewer');
  await createInvitation(server, owner, createUniqueEmail());
  await createProject(owner, { archived: true });
  const project = await createProject(owner);
  await owner.http.post(`/projects/${project.id}/links`).send(LINK_FIELDS).expect(200);
  const { body: revokedLink } = await owner.http.post(`/projects/${project.id}/links`).send(LINK_FIELDS);
  await owner.http.post(`/links/${revokedLink.id}/revoke`).expect(200);

  expect((await viewer.http.get(`/workspaces/${owner.workspaceId}/plan`)).body).toEqual({
    plan: 'free',
    owner_name: 'Mia Kim',
    usage: { workspaces: 1, members: 3, projects: 1, links: 1 },
    limits: { workspaces: 1, members: 3, projects: 2, links: 3 },
    purchase: null,
    available_stores: ['apple', 'google'],
  });
});
