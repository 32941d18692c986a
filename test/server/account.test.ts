import { sessionSchema } from '@site-inspection/domain/api/auth';
import { MINUTE_MS } from '@site-inspection/domain/clock';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { getOutcome } from '../support/outcomes';
import { createIssue } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pullPage, pullRecord, pullRecords } from '../support/sync-requests';
import { createProjectWithMembers, getMembershipId } from '../support/team-factories';
import { createTestUser, signInByMail, signUpUser, TEST_PASSWORD, type TestUser } from '../support/test-users';

const NEW_PASSWORD = 'a different password';

const server = await startSuiteServer();
const http = supertest(server.url);

function signInUser({ email }: TestUser, password: string): supertest.Test {
  return http.post('/auth/sign-in').send({ email, password });
}

function changePassword(user: TestUser, currentPassword?: string): supertest.Test {
  return user.http.put('/account/password').send({ current_password: currentPassword, new_password: NEW_PASSWORD });
}

function deleteAccount(user: TestUser, currentPassword = TEST_PASSWORD): supertest.Test {
  return user.http.post('/account/delete').send({ current_password: currentPassword });
}

test('signing out revokes the access token at once', async () => {
  const user = await signUpUser(server);

  await http.post('/auth/sign-out').send(user.session).expect(204);

  expect(await getOutcome(user.http.get('/account'))).toBe('unauthenticated');
});

test("signing out keeps the user's other sessions", async () => {
  const user = await signUpUser(server);
  const otherSession = sessionSchema.parse((await signInUser(user, TEST_PASSWORD)).body);

  await http.post('/auth/sign-out').send(otherSession).expect(204);

  expect(await getOutcome(user.http.get('/account'))).toBe('success');
});

test('GET /account returns the changed name and no password hash', async () => {
  const user = await signUpUser(server);

  await user.http.patch('/account').send({ display_name: ' Zoë O’Neil ' }).expect(200);

  expect((await user.http.get('/account')).body).toEqual({ ...user.session.user, display_name: 'Zoë O’Neil' });
});

test('teammates pull a changed name', async () => {
  const { editor, viewer } = await createProjectWithMembers(server);
  const { timestamp } = await pullPage(viewer);

  await editor.http.patch('/account').send({ display_name: 'Jo Okafor' }).expect(200);

  expect(await pullRecords(viewer, 'memberships', timestamp)).toMatchObject([
    { user_id: editor.id, display_name: 'Jo Okafor' },
  ]);
});

test.each([
  [NEW_PASSWORD, 'success'],
  [TEST_PASSWORD, 'invalid_credentials'],
])('after a password change, signing in with "%s" gives %s', async (password, expectedOutcome) => {
  const user = await signUpUser(server);

  await changePassword(user, TEST_PASSWORD).expect(204);

  expect(await getOutcome(signInUser(user, password))).toBe(expectedOutcome);
});

test.each([undefined, 'wrong'])('rejects a password change with current_password %s', async (currentPassword) => {
  expect(await getOutcome(changePassword(await signUpUser(server), currentPassword))).toBe('invalid_credentials');
});

test('a password change ends only the other sessions', async () => {
  const user = await signUpUser(server);
  const otherSession = sessionSchema.parse((await signInUser(user, TEST_PASSWORD)).body);

  await changePassword(user, TEST_PASSWORD).expect(204);

  expect(await getOutcome(http.post('/auth/refresh').send(otherSession))).toBe('session_expired');
  expect(await getOutcome(http.post('/auth/refresh').send(user.session))).toBe('success');
});

test.each([
  [29, 'success'],
  [30, 'invalid_credentials'],
])(
  '%i minutes after a sign-in by mail, a change with no current_password gives %s',
  async (minuteCount, expectedOutcome) => {
    const user = await signInByMail(server);
    await changePassword(user).expect(204);
    server.clock.advanceTime(minuteCount * MINUTE_MS);
    const session = sessionSchema.parse((await http.post('/auth/refresh').send(user.session)).body);

    expect(await getOutcome(changePassword(createTestUser(server, session)))).toBe(expectedOutcome);
  },
);

test('deleting an account needs its password', async () => {
  expect(await getOutcome(deleteAccount(await signUpUser(server), 'wrong'))).toBe('invalid_credentials');
});

test('a deleted account cannot sign in', async () => {
  const user = await signUpUser(server);

  await deleteAccount(user).expect(204);

  expect(await getOutcome(signInUser(user, TEST_PASSWORD))).toBe('invalid_credentials');
});

test("a deleted account's work and name stay in the workspace", async () => {
  const { owner, editor, project } = await createProjectWithMembers(server);
  const issue = await createIssue(editor, project, { assignee_id: editor.id });
  const membershipId = await getMembershipId(editor);

  await deleteAccount(editor).expect(204);

  expect(await pullRecord(owner, 'issues', issue.id)).toMatchObject({ created_by: editor.id, assignee_id: null });
  expect(await pullRecord(owner, 'memberships', membershipId)).toMatchObject({
    status: 'removed',
    display_name: 'Test editor',
  });
});

test("an owner's account deletion is rejected and ends no membership", async () => {
  const { editor } = await createProjectWithMembers(server);
  await editor.http.post('/workspaces').send({ name: 'South Yard' }).expect(200);

  expect(await getOutcome(deleteAccount(editor))).toBe('owner_must_transfer');
  expect((await editor.http.get('/workspaces')).body.workspaces).toHaveLength(2);
});
