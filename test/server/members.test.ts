import { randomUUID } from 'node:crypto';
import type supertest from 'supertest';
import { describe, expect, test } from 'vitest';
import { countOutcomes, getOutcome } from '../support/outcomes';
import { createIssue } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pullPage, pullRecord, pullRecords, pushUpdate } from '../support/sync-requests';
import { createProjectWithMembers, getMembershipId, setPlan } from '../support/team-factories';
import { subscribeSocket } from '../support/test-socket';
import { createOwner, type TestMember } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const server = await startSuiteServer();

async function transferOwnership(owner: TestMember, member: TestMember): Promise<supertest.Response> {
  return owner.http.post(`/members/${await getMembershipId(member)}/transfer-ownership`);
}

test('the member list starts with the owner and has addresses', async () => {
  const { owner, manager } = await createProjectWithMembers(server);

  const { members } = (await manager.http.get(`/workspaces/${owner.workspaceId}/members`)).body;

  expect(members).toHaveLength(4);
  expect(members[0]).toMatchObject({ user_id: owner.id, email: owner.email, display_name: 'Mia Kim', role: 'owner' });
});

test('a role change applies to an existing access token', async () => {
  const { owner, editor, project } = await createProjectWithMembers(server);
  const issue = await createIssue(editor, project);

  await owner.http
    .patch(`/members/${await getMembershipId(editor)}`)
    .send({ role: 'viewer' })
    .expect(204);

  expect(await pushUpdate(editor, 'issues', issue.id, { title: 'Edited' })).toMatchObject([
    { code: 'permission_denied' },
  ]);
});

test("a role change is announced on the member's open socket", async () => {
  const { owner, editor } = await createProjectWithMembers(server);
  const { receivedVersions } = await subscribeSocket(server, editor);
  const firstVersion = await waitUntil(() => receivedVersions[0]);

  await owner.http
    .patch(`/members/${await getMembershipId(editor)}`)
    .send({ role: 'manager' })
    .expect(204);
  await waitUntil(() => receivedVersions.some((version) => version > firstVersion));

  expect(await pullRecords(editor, 'memberships', firstVersion)).toMatchObject([{ role: 'manager' }]);
});

describe('removing a member', () => {
  test('closes their open socket', async () => {
    const { owner, editor } = await createProjectWithMembers(server);
    const { receivedVersions, closeCode } = await subscribeSocket(server, editor);
    await waitUntil(() => receivedVersions[0]);

    await owner.http.delete(`/members/${await getMembershipId(editor)}`).expect(204);

    expect(await closeCode).toBe(4403);
  });

  test('keeps their name', async () => {
    const { owner, editor } = await createProjectWithMembers(server);
    const id = await getMembershipId(editor);

    await owner.http.delete(`/members/${id}`).expect(204);

    expect(await pullRecord(owner, 'memberships', id)).toMatchObject({
      status: 'removed',
      display_name: 'Test editor',
    });
  });

  test('unassigns only their issues, with history', async () => {
    const { owner, editor, project } = await createProjectWithMembers(server);
    const issue = await createIssue(owner, project, { assignee_id: editor.id });
    await createIssue(owner, project, { assignee_id: owner.id });
    const { timestamp } = await pullPage(owner);

    await owner.http.delete(`/members/${await getMembershipId(editor)}`).expect(204);

    expect(await pullRecords(owner, 'issues', timestamp)).toMatchObject([{ id: issue.id, assignee_id: null }]);
    expect(await pullRecords(owner, 'issue_events', timestamp)).toMatchObject([
      { user_id: owner.id, old_value: editor.id, new_value: null },
    ]);
  });
});

test('a member who leaves no longer has the workspace', async () => {
  const { viewer } = await createProjectWithMembers(server);

  await viewer.http.post(`/workspaces/${viewer.workspaceId}/leave`).expect(204);

  expect((await viewer.http.get('/workspaces')).body).toEqual({ workspaces: [] });
});

test.each<[string, (owner: TestMember, membershipId: string) => supertest.Test]>([
  ['leave', (owner) => owner.http.post(`/workspaces/${owner.workspaceId}/leave`)],
  ['remove themselves', (owner, id) => owner.http.delete(`/members/${id}`)],
  ['change their own role', (owner, id) => owner.http.patch(`/members/${id}`).send({ role: 'manager' })],
])('the owner cannot %s', async (_action, sendRequest) => {
  const owner = await createOwner(server);

  expect(await getOutcome(sendRequest(owner, await getMembershipId(owner)))).toBe('owner_must_transfer');
});

describe('a transfer', () => {
  test('makes the previous owner a manager', async () => {
    const { owner, viewer } = await createProjectWithMembers(server);
    const { timestamp } = await pullPage(owner);

    await transferOwnership(owner, viewer);

    expect(await pullRecords(owner, 'memberships', timestamp)).toMatchObject([
      { user_id: owner.id, role: 'manager' },
      { user_id: viewer.id, role: 'owner' },
    ]);
  });

  test('to two members at once succeeds for one', async () => {
    const { owner, editor, viewer } = await createProjectWithMembers(server);

    const counts = await countOutcomes(2, (index) => transferOwnership(owner, index === 0 ? editor : viewer));

    expect(counts).toEqual({ success: 1, permission_denied: 1 });
  });

  test.each([
    ['free', 'workspace_limit'],
    ['pro', 'success'],
  ] as const)('of a %s workspace to the owner of a free one gives %s', async (plan, expectedOutcome) => {
    const { owner, editor } = await createProjectWithMembers(server);
    await setPlan(server, owner, plan);
    await editor.http.post('/workspaces').send({ name: 'South Yard' }).expect(200);

    expect(await getOutcome(transferOwnership(owner, editor))).toBe(expectedOutcome);
  });
});

describe('the database rejects', () => {
  const { database } = server.context;

  test('a second owner', async () => {
    const { editor } = await createProjectWithMembers(server);

    await expect(database('memberships').where({ user_id: editor.id }).update({ role: 'owner' })).rejects.toThrow(
      'at_most_one_owner',
    );
  });

  test('the demotion of the only owner', async () => {
    const { id } = await createOwner(server);

    await expect(database('memberships').where({ user_id: id }).update({ role: 'manager' })).rejects.toThrow(
      'has no owner',
    );
  });

  test("the deletion of the owner's membership", async () => {
    const { id } = await createOwner(server);

    await expect(database('memberships').where({ user_id: id }).delete()).rejects.toThrow('has no owner');
  });

  test('a new workspace with no owner', async () => {
    await expect(database('workspaces').insert({ id: randomUUID(), name: 'Pier 7', created_at: 0 })).rejects.toThrow(
      'has no owner',
    );
  });
});
