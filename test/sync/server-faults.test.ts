import { Transform } from 'node:stream';
import { listPendingItems } from '@site-inspection/mobile/src/sync/work-items';
import { expect, onTestFinished, test, vi } from 'vitest';
import { interruptPush } from '../support/database-faults';
import { getOutcome } from '../support/outcomes';
import { createIssue, createOwnedProject, createPhoto, uploadFile } from '../support/record-factories';
import { killProcess, startServerProcess } from '../support/server-process';
import { startSuiteServer } from '../support/suite-server';
import { pullRecords } from '../support/sync-requests';
import { startTcpProxy } from '../support/tcp-proxy';
import { computeSha256, createJpeg, createNoiseJpeg } from '../support/test-images';
import { addIssue, startPhone, syncPhone, takePhoto, type TestPhone } from '../support/test-phone';
import { subscribeSocket } from '../support/test-socket';
import { startInstance } from '../support/test-server';
import { createTestUser } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

/** Arranges and inspects the data that the faulty instances serve. */
const server = await startSuiteServer();
const largeJpeg = await createNoiseJpeg();

/** Unlike `syncPhone`, it starts nothing: the phone must recover automatically. */
async function waitUntilSent({ client }: TestPhone): Promise<void> {
  await waitUntil(() => listPendingItems(client.store.getState()).length === 0);
}

test('killing the server during a push loses and duplicates nothing', async () => {
  const { owner, project } = await createOwnedProject(server);
  const serverProcess = await startServerProcess(server);
  const proxy = await startTcpProxy(serverProcess.url);
  onTestFinished(proxy.stopListening);
  const phone = await startPhone(proxy, owner);
  await addIssue(phone, project, { title: 'Acknowledged' });
  await syncPhone(phone);

  await interruptPush(
    server,
    () => addIssue(phone, project, { title: 'Interrupted', number: 2 }),
    () => killProcess(serverProcess),
  );
  proxy.setTarget(server.url);
  await waitUntilSent(phone);

  expect(await pullRecords(owner, 'issue_events')).toMatchObject([
    { new_value: 'Acknowledged' },
    { new_value: 'Interrupted' },
  ]);
});

test('killing the server during an upload loses nothing', async () => {
  const { owner, project } = await createOwnedProject(server);
  const serverProcess = await startServerProcess(server);
  let forwardedByteCount = 0;
  const proxy = await startTcpProxy(
    serverProcess.url,
    () =>
      new Transform({
        transform(chunk: Buffer, _encoding, forwardChunk) {
          forwardedByteCount += chunk.length;
          if (forwardedByteCount > largeJpeg.length / 2) serverProcess.child.kill('SIGKILL');
          forwardChunk(null, chunk);
        },
      }),
  );
  onTestFinished(proxy.stopListening);
  const phone = await startPhone(proxy, owner);

  const photoId = await takePhoto(phone, project, largeJpeg);
  await serverProcess.exitCode;
  proxy.setTarget(server.url);
  await waitUntilSent(phone);

  const response = await owner.http.get(`/media/photos/${photoId}`);
  expect(computeSha256(response.body as Buffer)).toBe(phone.client.store.getState().uploads.get(photoId)?.sha256);
});

test('the server recovers from a PostgreSQL restart during a push', async () => {
  const { owner, project } = await createOwnedProject(server);
  const { databaseUrl } = server.context.settings;
  const postgresProxy = await startTcpProxy(databaseUrl);
  onTestFinished(postgresProxy.stopListening);
  const phone = await startPhone(await startServerProcess(server, { databaseUrl: postgresProxy.url }), owner);

  await interruptPush(
    server,
    () => addIssue(phone, project),
    () => postgresProxy.setTarget(null),
  );
  await waitUntil(() => phone.client.store.getState().syncErrorCode === 'service_unavailable');
  postgresProxy.setTarget(databaseUrl);
  await waitUntilSent(phone);

  expect(await pullRecords(owner, 'issue_events')).toMatchObject([{ new_value: 'Cracked slab' }]);
});

test('a socket receives the version of a commit that its server missed while PostgreSQL was unreachable', async () => {
  const { owner, project } = await createOwnedProject(server);
  const { databaseUrl } = server.context.settings;
  const postgresProxy = await startTcpProxy(databaseUrl);
  onTestFinished(postgresProxy.stopListening);
  const instance = await startInstance(server, { settings: { databaseUrl: postgresProxy.url } });
  onTestFinished(instance.stopListening);
  const { receivedVersions } = await subscribeSocket(instance, owner);
  await waitUntil(() => receivedVersions.length === 1);

  postgresProxy.setTarget(null);
  await createIssue(owner, project);
  postgresProxy.setTarget(databaseUrl);

  expect(await waitUntil(() => receivedVersions[1])).toBe(5);
});

test('a write that the kernel refuses fails only that upload', async () => {
  const serverProcess = await startServerProcess(server, { maxFileKibibytes: 1024 });
  const { owner, project } = await createOwnedProject(server);
  const uploader = { ...owner, ...createTestUser(serverProcess, owner.session) };
  const { id } = await createPhoto(owner, project);

  expect(await getOutcome(uploadFile(uploader, 'photos', id, largeJpeg))).toBe('storage_full');
  expect(await getOutcome(uploadFile(uploader, 'photos', id, await createJpeg()))).toBe('success');
});

test('an upload that finds the media disk full finishes once there is space', async () => {
  const { owner, project } = await createOwnedProject(server);
  const phone = await startPhone(server, owner);
  const diskFullError = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  const putFile = vi.spyOn(server.context.mediaStore, 'putFile').mockRejectedValue(diskFullError);
  const photoId = await takePhoto(phone, project);
  await waitUntil(() => phone.client.store.getState().uploads.get(photoId)?.error_code === 'storage_full');

  putFile.mockRestore();
  await waitUntilSent(phone);

  expect((await owner.http.get(`/media/photos/${photoId}`)).status).toBe(200);
});
