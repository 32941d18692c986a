import { randomUUID } from 'node:crypto';
import { MUTATIONS_PER_BATCH } from '@site-inspection/mobile/src/sync/push';
import { listNotSentItems, listPendingItems } from '@site-inspection/mobile/src/sync/work-items';
import { expect, test, vi } from 'vitest';
import { failIssueWrites } from '../support/database-faults';
import { dropRequests, dropUploads } from '../support/phone-faults';
import { createIssue, createOwnedProject, uploadFile } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pullRecords } from '../support/sync-requests';
import { createJpeg } from '../support/test-images';
import { addIssue, goOffline, restartPhone, startPhone, syncPhone, takePhoto } from '../support/test-phone';
import { signUpUser } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const CHECK_VIOLATION_SQLSTATE = '23514';
const DISK_FULL_SQLSTATE = '53100';

const server = await startSuiteServer();

test('a mutation that always fails on the server goes to "Not sent" and blocks no other', async () => {
  const { owner, project } = await createOwnedProject(server);
  const phone = await startPhone(server, owner);
  await failIssueWrites(server, 'Unstorable', CHECK_VIOLATION_SQLSTATE);
  goOffline(phone);
  for (const title of ['First', 'Unstorable', 'Last']) await addIssue(phone, project, { title });

  await syncPhone(phone);

  expect(await pullRecords(owner, 'issues')).toMatchObject([{ title: 'First' }, { title: 'Last' }]);
  expect(listNotSentItems(phone.client.store.getState())).toMatchObject([
    { label: 'Unstorable', errorCode: 'internal_error' },
  ]);
});

test("work stays queued while the database's disk is full, and then syncs", async () => {
  const { owner, project } = await createOwnedProject(server);
  const phone = await startPhone(server, owner);
  const endFault = await failIssueWrites(server, 'Queued', DISK_FULL_SQLSTATE);
  await addIssue(phone, project, { title: 'Queued' });
  await waitUntil(() => phone.client.store.getState().syncErrorCode === 'storage_full');

  await endFault();

  await waitUntil(() => phone.client.store.getState().outbox.size === 0);
  expect(await pullRecords(owner, 'issues')).toMatchObject([{ title: 'Queued' }]);
});

test("teammates' changes arrive while the server fails every push", async () => {
  const { owner, project } = await createOwnedProject(server);
  const phone = await startPhone(server, owner);
  await failIssueWrites(server, 'Blocked', DISK_FULL_SQLSTATE);
  await addIssue(phone, project, { title: 'Blocked' });
  const issue = await createIssue(owner, project);

  await phone.client.syncNow();

  expect(await phone.client.database.findRecord('issues', issue.id)).toEqual(issue);
});

test('a connection that drops during a long outbox keeps the progress so far', async () => {
  const { owner, project } = await createOwnedProject(server);
  const phone = await startPhone(server, owner);
  let pushCount = 0;
  dropRequests(phone, ({ method }) => (pushCount += Number(method === 'post')) > 1);
  const change = { table: 'projects', operation: 'update', id: project.id, fields: { name: 'Edited' } } as const;

  await phone.client.writeChanges(Array.from({ length: MUTATIONS_PER_BATCH + 1 }, () => change));
  await phone.client.syncNow();

  expect(phone.client.store.getState().outbox.size).toBe(1);
});

test('a phone whose client_id belongs to another user takes a new one', async () => {
  const { owner, project } = await createOwnedProject(server);
  const phone = await startPhone(server, owner);
  const { client_id: id } = phone.client.store.getState().cursor;
  await server.context
    .database('sync_clients')
    .where({ id })
    .update({ user_id: (await signUpUser(server)).id });

  await addIssue(phone, project);
  await syncPhone(phone);

  expect(await pullRecords(owner, 'issues')).toHaveLength(1);
});

test('a phone with an expired session opens no socket', async () => {
  const { owner } = await createOwnedProject(server);
  const phone = await startPhone(server, owner);
  await server.context.database('sessions').where({ user_id: owner.id }).delete();
  await phone.client.syncNow();
  const openSocket = vi.spyOn(phone.services.network, 'openSocket');

  await restartPhone(phone);
  await phone.client.syncNow();

  expect(openSocket).not.toHaveBeenCalled();
});

test("a late response with the user's details does not end a session's expiry", async () => {
  const { owner } = await createOwnedProject(server);
  const { client, runtime } = await startPhone(server, owner);
  await server.context.database('sessions').where({ user_id: owner.id }).delete();
  await client.syncNow();

  await runtime.sessions.saveUser(owner.session.user);

  expect(runtime.sessions.store.getState().isExpired).toBe(true);
});

test('a photo that cannot be decoded goes to "Not sent"', async () => {
  const { owner, project } = await createOwnedProject(server);
  const phone = await startPhone(server, owner);
  const id = await takePhoto(phone, project, Buffer.from('not a JPEG'));

  for (let attemptCount = 0; attemptCount < 3; attemptCount += 1) await phone.runtime.syncAll();

  expect(listNotSentItems(phone.client.store.getState())).toMatchObject([{ id, errorCode: 'file_truncated' }]);
});

test('a photo that cannot be compressed on a full phone stays pending', async () => {
  const { owner, project } = await createOwnedProject(server);
  const phone = await startPhone(server, owner);
  vi.spyOn(phone.services.images, 'compressPhoto').mockRejectedValue(new Error('no space left on device'));
  vi.spyOn(phone.services.files, 'getFreeByteCount').mockResolvedValue(0);
  await takePhoto(phone, project);

  for (let attemptCount = 0; attemptCount < 3; attemptCount += 1) await phone.runtime.syncAll();

  expect(listNotSentItems(phone.client.store.getState())).toEqual([]);
  expect(listPendingItems(phone.client.store.getState())).toHaveLength(1);
});

test('a queued upload whose record no longer exists goes to "Not sent"', async () => {
  const { owner, project } = await createOwnedProject(server);
  const phone = await startPhone(server, owner);
  dropUploads(phone);
  const id = await takePhoto(phone, project);
  await phone.runtime.syncAll();
  await phone.client.database.writeRecords([{ table: 'photos', id, record: null }]);

  await syncPhone(phone);

  expect(listNotSentItems(phone.client.store.getState())).toMatchObject([{ id, errorCode: 'record_deleted' }]);
});

test('"Discard" keeps a record for which the server has a file', async () => {
  const { owner, project } = await createOwnedProject(server);
  const phone = await startPhone(server, owner);
  const endFault = dropUploads(phone);
  const id = await takePhoto(phone, project);
  await phone.runtime.syncAll();
  await uploadFile(owner, 'photos', id, await createJpeg({ color: 'red' })).expect(200);
  endFault();
  await syncPhone(phone);

  await phone.client.discardNotSent(await waitUntil(() => listNotSentItems(phone.client.store.getState())[0]));
  await syncPhone(phone);

  expect(await pullRecords(owner, 'photos')).toMatchObject([{ id }]);
});

test('a restart saves a photo whose related change is no longer valid', async () => {
  const { owner, project } = await createOwnedProject(server);
  const phone = await startPhone(server, owner);
  const sourceUri = `${phone.services.files.cacheDirectory}capture.jpg`;
  await phone.services.files.writeBytes(sourceUri, await createJpeg());
  const save = phone.client.saveMedia({
    table: 'photos',
    operation: 'create',
    id: randomUUID(),
    sourceUri,
    fields: { project_id: project.id, taken_at: 0, width: 800, height: 600 },
    relatedChanges: [{ table: 'issues', operation: 'update', id: randomUUID(), fields: { risk: 'low' } }],
  });
  await expect(save).rejects.toMatchObject({ code: 'record_deleted' });

  await restartPhone(phone);
  await syncPhone(phone);

  expect(await pullRecords(owner, 'photos')).toMatchObject([{ sha256: expect.any(String) }]);
});

test('a mutation whose acknowledgement is behind the cursor leaves the outbox', async () => {
  const { owner, project } = await createOwnedProject(server);
  const phone = await startPhone(server, owner);
  goOffline(phone);
  await addIssue(phone, project);
  const entries = [...phone.client.store.getState().outbox.values()];
  await syncPhone(phone);
  await phone.client.database.writeRecords(entries.map((record) => ({ table: 'outbox', id: record.id, record })));

  await phone.client.syncNow();

  expect(listPendingItems(phone.client.store.getState())).toEqual([]);
});
