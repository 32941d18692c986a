import { MINUTE_MS, SECOND_MS } from '@site-inspection/domain/clock';
import { MAX_SOCKET_MESSAGE_BYTES } from '@site-inspection/domain/limits';
import { expect, test } from 'vitest';
import { createProject } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { subscribeSocket } from '../support/test-socket';
import { createOwner } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const server = await startSuiteServer();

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

test('closes a socket when its access token expires', async () => {
  const owner = await createOwner(server);
  server.clock.advanceTime(15 * MINUTE_MS - 2 * SECOND_MS);

  const { closeCode } = await subscribeSocket(server, owner);

  expect(await closeCode).toBe(4401);
});

test('closes a socket that sends an oversized message', async () => {
  const { socket, closeCode } = await subscribeSocket(server, await createOwner(server));

  socket.send('x'.repeat(MAX_SOCKET_MESSAGE_BYTES + 1));

  expect(await closeCode).toBe(1009);
});
