import { MINUTE_MS, SECOND_MS } from '@site-inspection/domain/clock';
import { MAX_SOCKET_MESSAGE_BYTES } from '@site-inspection/domain/limits';
import { expect, onTestFinished, test } from 'vitest';
import { updateMembership } from '../support/membership-changes';
import { createProject } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pullPage, pushMutations, type TestMutation } from '../support/sync-requests';
import { addMember } from '../support/team-factories';
import { subscribeSocket, type TestSocket } from '../support/test-socket';
import { createOwner, type TestMember } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const server = await startSuiteServer();

/** Resolves after the message that confirms the subscription. */
async function openSubscription(member: TestMember): Promise<TestSocket> {
  const socket = await subscribeSocket(server, member);
  await waitUntil(() => socket.messages[0]);
  return socket;
}

/** Until the test ends, a change to `table` closes no socket, as before its notification has been handled. */
async function suspendAccessNotifications(table: string): Promise<void> {
  const { database } = server.context;
  await database.raw('ALTER TABLE ?? DISABLE TRIGGER notify_access_change', [table]);
  onTestFinished(async () => {
    await database.raw('ALTER TABLE ?? ENABLE TRIGGER notify_access_change', [table]);
  });
}

test('closes a socket with an invalid access token', async () => {
  const owner = await createOwner(server);

  const { closeCode } = await subscribeSocket(server, {
    ...owner,
    session: { ...owner.session, access_token: 'invalid' },
  });

  expect(await closeCode).toBe(4401);
});

test('closes a socket for another workspace', async () => {
  const [owner, outsider] = [await createOwner(server), await createOwner(server)];

  const { closeCode } = await subscribeSocket(server, { ...outsider, workspaceId: owner.workspaceId });

  expect(await closeCode).toBe(4403);
});

test('sends the version on subscription and after each commit', async () => {
  const owner = await createOwner(server);
  const { receivedVersions } = await subscribeSocket(server, owner);
  await waitUntil(() => receivedVersions.length === 1);

  await createProject(owner);

  await waitUntil(() => receivedVersions.length === 2);
  expect(receivedVersions).toEqual([2, 3]);
});

test('sends a teammate the page that a pull would return', async () => {
  const owner = await createOwner(server);
  const viewer = await addMember(server, owner, 'viewer');
  const { messages } = await openSubscription(viewer);

  await createProject(owner);

  expect((await waitUntil(() => messages[1])).page).toEqual({ ...(await pullPage(viewer, 3)), since: 3 });
});

test('sends the author no page, because it would lack their acknowledgements', async () => {
  const owner = await createOwner(server);
  const { messages } = await openSubscription(owner);

  await createProject(owner);

  expect(await waitUntil(() => messages[1])).toEqual({ workspace_id: owner.workspaceId, sync_version: 3 });
});

test('sends no page for a commit of more than 50 rows', async () => {
  const owner = await createOwner(server);
  const fields = { project_id: (await createProject(owner)).id, name: 'Survey' };
  const { messages } = await openSubscription(await addMember(server, owner, 'viewer'));

  await pushMutations(owner, Array<TestMutation>(51).fill({ table: 'phases', operation: 'create', fields }));

  expect(await waitUntil(() => messages[1])).toEqual({ workspace_id: owner.workspaceId, sync_version: 55 });
});

test('sends no page to a removed member whose socket is still open', async () => {
  const owner = await createOwner(server);
  const viewer = await addMember(server, owner, 'viewer');
  const { messages } = await openSubscription(viewer);
  await suspendAccessNotifications('memberships');
  await updateMembership(server, viewer, { status: 'removed' });

  await createProject(owner);

  await waitUntil(() => messages[2]);
  expect(messages.filter(({ page }) => page)).toEqual([]);
});

test('sends no page to a revoked session whose socket is still open', async () => {
  const owner = await createOwner(server);
  const viewer = await addMember(server, owner, 'viewer');
  const { messages } = await openSubscription(viewer);
  await suspendAccessNotifications('sessions');
  await server.context.database('sessions').where({ user_id: viewer.id }).delete();

  await createProject(owner);

  expect((await waitUntil(() => messages[1])).page).toBeUndefined();
});

test('closes a socket when its access token expires', async () => {
  const owner = await createOwner(server);
  server.clock.advanceTime(15 * MINUTE_MS - 5 * SECOND_MS);

  const { closeCode } = await openSubscription(owner);

  expect(await closeCode).toBe(4401);
});

test('closes a socket that sends an oversized message', async () => {
  const { socket, closeCode } = await subscribeSocket(server, await createOwner(server));

  socket.send('x'.repeat(MAX_SOCKET_MESSAGE_BYTES + 1));

  expect(await closeCode).toBe(1009);
});
