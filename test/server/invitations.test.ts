import type supertest from 'supertest';
import { expect, test } from 'vitest';
import { countOutcomes, getOutcome } from '../support/outcomes';
import { startSuiteServer } from '../support/suite-server';
import { pullPage, pullRecords } from '../support/sync-requests';
import { addMember, createInvitation, createVerifiedOwner } from '../support/team-factories';
import { receiveMail } from '../support/test-mail';
import {
  createOwner,
  createUniqueEmail,
  signInByMail,
  signUpUser,
  type TestMember,
  type TestUser,
} from '../support/test-users';

const server = await startSuiteServer();

async function inviteUser(invitee: TestUser): Promise<{ owner: TestMember; invitee: TestUser; path: string }> {
  const owner = await createVerifiedOwner(server);
  const { id } = await createInvitation(server, owner, invitee.email);
  return { owner, invitee, path: `/invitations/${id}` };
}

function postInvitation(owner: TestMember, email: string, role = 'viewer'): supertest.Test {
  return owner.http.post(`/workspaces/${owner.workspaceId}/invitations`).send({ email, role });
}

test('an unverified owner cannot invite', async () => {
  const owner = await createOwner(server);

  expect(await getOutcome(postInvitation(owner, createUniqueEmail()))).toBe('email_not_verified');
});

test('a verified invitee sees the workspace, its owner and the role', async () => {
  const { invitee } = await inviteUser(await signInByMail(server));

  expect((await invitee.http.get('/invitations')).body).toMatchObject({
    invitations: [{ workspace_name: 'North Yard', owner_name: 'Mia Kim', role: 'editor' }],
    hidden_count: 0,
  });
});

test('an unverified invitee sees only a count', async () => {
  const { invitee } = await inviteUser(await signUpUser(server));

  expect((await invitee.http.get('/invitations')).body).toEqual({ invitations: [], hidden_count: 1 });
});

test.each(['accept', 'decline'])('an unverified invitee cannot %s', async (action) => {
  const { invitee, path } = await inviteUser(await signUpUser(server));

  expect(await getOutcome(invitee.http.post(`${path}/${action}`))).toBe('email_not_verified');
});

test('a pending invitation gives no access', async () => {
  const { owner, invitee } = await inviteUser(await signInByMail(server));

  expect(await getOutcome(invitee.http.get(`/workspaces/${owner.workspaceId}/plan`))).toBe('not_a_member');
});

test('an invitation is accepted once, also in parallel', async () => {
  const { invitee, path } = await inviteUser(await signInByMail(server));

  expect(await countOutcomes(4, () => invitee.http.post(`${path}/accept`))).toEqual({ success: 1, not_found: 3 });
});

test("declining removes the invitation from the owner's list", async () => {
  const { owner, invitee, path } = await inviteUser(await signInByMail(server));

  await invitee.http.post(`${path}/decline`).expect(204);

  expect((await owner.http.get(`/workspaces/${owner.workspaceId}/members`)).body.invitations).toEqual([]);
});

test('a cancelled invitation cannot be accepted', async () => {
  const { owner, invitee, path } = await inviteUser(await signInByMail(server));

  await owner.http.delete(path).expect(204);

  expect(await getOutcome(invitee.http.post(`${path}/accept`))).toBe('not_found');
});

test('cancelling an accepted invitation removes no member', async () => {
  const { owner, invitee, path } = await inviteUser(await signInByMail(server));
  await invitee.http.post(`${path}/accept`).expect(200);

  expect(await getOutcome(owner.http.delete(path))).toBe('not_found');
});

test('resending mails the invitation again', async () => {
  const { owner, invitee, path } = await inviteUser(await signUpUser(server));

  const mail = await receiveMail(server, invitee.email, () => owner.http.post(`${path}/resend`).expect(204));

  expect(mail.subject).toBe('Mia Kim invited you to North Yard');
});

test('an owner can mail one address five times in 15 minutes', async () => {
  const { owner, path } = await inviteUser(await signUpUser(server));

  expect(await countOutcomes(6, () => owner.http.post(`${path}/resend`))).toEqual({ success: 4, rate_limited: 2 });
});

test('inviting an address again, in any case and spacing, changes its one invitation', async () => {
  const owner = await createVerifiedOwner(server);
  await createInvitation(server, owner, 'jo@example.com');

  await postInvitation(owner, ' Jo@Example.COM ', 'manager').expect(200);

  expect((await owner.http.get(`/workspaces/${owner.workspaceId}/members`)).body.invitations).toMatchObject([
    { email: 'jo@example.com', role: 'manager' },
  ]);
});

test('rejects an invitation to a member', async () => {
  const owner = await createVerifiedOwner(server);

  expect(await getOutcome(postInvitation(owner, owner.email))).toBe('already_a_member');
});

test('rejects an invitation with the owner role', async () => {
  expect(await getOutcome(postInvitation(await createVerifiedOwner(server), createUniqueEmail(), 'owner'))).toBe(
    'invalid_input',
  );
});

test('a pull contains no e-mail address', async () => {
  const { owner } = await inviteUser(await signUpUser(server));
  const viewer = await addMember(server, owner, 'viewer');

  expect(JSON.stringify(await pullPage(viewer))).not.toContain('@');
});

test('a former member rejoins with one membership and the new role', async () => {
  const { owner, invitee, path } = await inviteUser(await signInByMail(server));
  await invitee.http.post(`${path}/accept`).expect(200);
  await invitee.http.post(`/workspaces/${owner.workspaceId}/leave`).expect(204);
  const { id } = await createInvitation(server, owner, invitee.email, 'viewer');

  await invitee.http.post(`/invitations/${id}/accept`).expect(200);

  expect(await pullRecords(owner, 'memberships')).toMatchObject([
    { user_id: owner.id },
    { user_id: invitee.id, status: 'active', role: 'viewer' },
  ]);
});
