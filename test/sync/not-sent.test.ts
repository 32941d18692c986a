import { randomUUID } from 'node:crypto';
import { listNotSentItems } from '@site-inspection/mobile/src/sync/work-items';
import { expect, test } from 'vitest';
import { updateMembership } from '../support/membership-changes';
import { createIssue, createProject } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pullRecords, pushDelete } from '../support/sync-requests';
import { createProjectWithMembers, type ProjectWithMembers, setPlan } from '../support/team-factories';
import { addIssue, goOffline, startPhone, syncPhone, takePhoto, type TestPhone } from '../support/test-phone';

const server = await startSuiteServer();

/** The editor's phone is offline with one new photo and one new issue. */
async function createUnsentWork(): Promise<ProjectWithMembers & { phone: TestPhone }> {
  const team = await createProjectWithMembers(server);
  const phone = await startPhone(server, team.editor);
  goOffline(phone);
  await takePhoto(phone, team.project);
  await addIssue(phone, team.project);
  return { ...team, phone };
}

const ACCESS_LOSSES = [
  { code: 'permission_denied', fields: { role: 'viewer' } },
  { code: 'not_a_member', fields: { status: 'removed' } },
] as const;

test.each(['update', 'delete'] as const)('rolls back a rejected %s', async (operation) => {
  const { project, owner, viewer } = await createProjectWithMembers(server);
  const issue = await createIssue(owner, project);
  const phone = await startPhone(server, viewer);

  await phone.client.writeChanges([{ table: 'issues', operation, id: issue.id, fields: { title: 'Edited' } }]);
  await syncPhone(phone);

  expect(await phone.client.database.fetchRecords('issues')).toEqual([issue]);
});

test.each(ACCESS_LOSSES)('moves unsent work to "Not sent" on $code', async ({ code, fields }) => {
  const { phone, editor } = await createUnsentWork();
  await updateMembership(server, editor, fields);

  await syncPhone(phone);

  expect(await phone.client.database.fetchRecords('photos')).toEqual([]);
  expect(listNotSentItems(phone.client.store.getState())).toMatchObject([
    { table: 'photos', errorCode: code },
    { table: 'issues', errorCode: code },
  ]);
});

test.each(ACCESS_LOSSES)('"Try again" restores the work once $code no longer applies', async ({ fields }) => {
  const { phone, owner, editor } = await createUnsentWork();
  await updateMembership(server, editor, fields);
  await syncPhone(phone);
  await updateMembership(server, editor, { role: 'editor', status: 'active' });

  await phone.client.retryNotSent();
  await syncPhone(phone);

  expect(await pullRecords(owner, 'photos')).toMatchObject([{ sha256: expect.any(String) }]);
  expect(await pullRecords(owner, 'issues')).toMatchObject([{ title: 'Cracked slab' }]);
});

test('"Try again" moves the work of a deleted project to another project', async () => {
  const { phone, owner, project } = await createUnsentWork();
  await pushDelete(owner, 'projects', project.id);
  const otherProject = await createProject(owner);
  await syncPhone(phone);

  await phone.client.retryNotSent(new Map([[project.id, otherProject.id]]));
  await syncPhone(phone);

  expect(await pullRecords(owner, 'photos')).toMatchObject([
    { project_id: otherProject.id, sha256: expect.any(String) },
  ]);
});

test('"Try again" restores a project that the plan limit rejected', async () => {
  const { owner } = await createProjectWithMembers(server);
  const phone = await startPhone(server, owner);
  goOffline(phone);
  const id = randomUUID();
  await phone.client.writeChanges([
    { table: 'projects', operation: 'create', id, fields: { name: 'Third', center_lat: 0, center_lng: 0 } },
  ]);
  await takePhoto(phone, { id });
  await createProject(owner);
  await syncPhone(phone);
  await setPlan(server, owner, 'pro');

  await phone.client.retryNotSent();
  await syncPhone(phone);

  expect(await pullRecords(owner, 'photos')).toMatchObject([{ project_id: id, sha256: expect.any(String) }]);
});

test('keeps the file of a photo that a teammate deleted before its upload', async () => {
  const { project, owner, editor } = await createProjectWithMembers(server);
  const phone = await startPhone(server, editor);
  phone.services.transfers.uploadFile = () => Promise.reject(new Error('upload dropped'));
  const photoId = await takePhoto(phone, project);
  await phone.runtime.syncAll();

  await pushDelete(owner, 'photos', photoId);
  await syncPhone(phone);

  expect(listNotSentItems(phone.client.store.getState())).toMatchObject([{ id: photoId, errorCode: 'record_deleted' }]);
  expect(
    await phone.services.files.getByteCount(String(await phone.client.media.findOwnFileUri(photoId))),
  ).toBeGreaterThan(0);
});

test('"Discard" deletes the files', async () => {
  const { phone, editor } = await createUnsentWork();
  await updateMembership(server, editor, { role: 'viewer' });
  await syncPhone(phone);
  await phone.client.uploadQueue.waitUntilIdle();

  for (const item of listNotSentItems(phone.client.store.getState())) await phone.client.discardNotSent(item);

  expect(await phone.services.files.listFiles(phone.services.files.documentDirectory)).toEqual([]);
});
