import { randomUUID } from 'node:crypto';
import { deriveIssuePhotoId } from '@site-inspection/domain/derived-ids';
import type { IssueStatus } from '@site-inspection/domain/records/issue';
import { listNotSentItems } from '@site-inspection/mobile/src/sync/work-items';
import { expect, test } from 'vitest';
import { updateMembership } from '../support/membership-changes';
import { createIssue, createOwnedProject, createPhase, createProject } from '../support/record-factories';
import { createBackup, restoreBackup, signInAgain, startRestorableServer } from '../support/restorable-server';
import { pullRecords, pushUpdate } from '../support/sync-requests';
import { addMember, setPlan } from '../support/team-factories';
import { addIssue, goOffline, startPhone, syncPhone, takePhoto, type TestPhone } from '../support/test-phone';
import type { TestMember } from '../support/test-users';

const server = await startRestorableServer();

/** Returns `member` with a new session. The phones get that session too, and stay offline. */
async function restoreServer(member: TestMember, phones: TestPhone[], hasFiles = true): Promise<TestMember> {
  phones.forEach(goOffline);
  await restoreBackup(server, { hasFiles });
  const signedInMember = await signInAgain(server, member);
  for (const { runtime } of phones) await runtime.startSession(signedInMember.session);
  return signedInMember;
}

async function retryAfterSync(phone: TestPhone): Promise<void> {
  await syncPhone(phone);
  await phone.client.retryNotSent();
  await syncPhone(phone);
}

function changeStatus({ client }: TestPhone, id: string, statuses: IssueStatus[]): Promise<void> {
  return client.writeChanges(
    statuses.map((status) => ({ table: 'issues', operation: 'update', id, fields: { status } })),
  );
}

test('only work that the backup lacks moves to "Not sent"', async () => {
  const { owner, project } = await createOwnedProject(server);
  await createIssue(owner, project, { title: 'In the backup' });
  await createBackup(server);
  const phone = await startPhone(server, owner);
  await addIssue(phone, project, { title: 'Lost' });
  await syncPhone(phone);
  await restoreServer(owner, [phone]);
  await addIssue(phone, project, { title: 'Unsent' });

  await syncPhone(phone);

  const issues = await phone.client.database.fetchRecords('issues');
  expect(issues.map(({ title }) => title).sort()).toEqual(['In the backup', 'Unsent']);
  expect(listNotSentItems(phone.client.store.getState())).toMatchObject([{ label: 'Lost', errorCode: 'stale_epoch' }]);
});

test('"Try again" restores a lost project with its issue, status, photo and file', async () => {
  const { owner } = await createOwnedProject(server);
  await createBackup(server);
  const project = await createProject(owner);
  const phone = await startPhone(server, owner);
  const link = {
    project_id: project.id,
    issue_id: await addIssue(phone, project),
    photo_id: await takePhoto(phone, project),
  };
  const linkId = deriveIssuePhotoId(link.issue_id, link.photo_id);
  await phone.client.writeChanges([{ table: 'issue_photos', operation: 'create', id: linkId, fields: link }]);
  await changeStatus(phone, link.issue_id, ['in_progress', 'resolved']);
  await syncPhone(phone);
  const member = await restoreServer(owner, [phone]);

  await retryAfterSync(phone);

  expect(await pullRecords(member, 'issues')).toMatchObject([{ id: link.issue_id, status: 'resolved' }]);
  expect(await pullRecords(member, 'issue_photos')).toMatchObject([link]);
  expect((await member.http.get(`/media/photos/${link.photo_id}`)).status).toBe(200);
});

test('unsent work that depends on lost work is restored after it', async () => {
  const { owner, project } = await createOwnedProject(server);
  const { id } = await createIssue(owner, project);
  await createBackup(server);
  const phase = await createPhase(owner, project);
  const phone = await startPhone(server, owner);
  await changeStatus(phone, id, ['in_progress']);
  await syncPhone(phone);
  const member = await restoreServer(owner, [phone]);
  await changeStatus(phone, id, ['resolved']);
  await addIssue(phone, project, { phase_id: phase.id });

  await retryAfterSync(phone);

  expect(await pullRecords(member, 'issues')).toMatchObject([{ id, status: 'resolved' }, { phase_id: phase.id }]);
});

test('a lost edit returns without overwriting an edit made after the restore', async () => {
  const { owner, project } = await createOwnedProject(server);
  const { id } = await createIssue(owner, project);
  await createBackup(server);
  await pushUpdate(owner, 'issues', id, { title: 'Lost edit' });
  const phone = await startPhone(server, owner);
  const member = await restoreServer(owner, [phone]);
  await pushUpdate(member, 'issues', id, { risk: 'critical' });

  await retryAfterSync(phone);

  expect(await pullRecords(member, 'issues')).toMatchObject([{ title: 'Lost edit', risk: 'critical' }]);
});

test('two phones that hold the same lost issue restore it once', async () => {
  const { owner, project } = await createOwnedProject(server);
  await createBackup(server);
  const phone = await startPhone(server, owner);
  await changeStatus(phone, await addIssue(phone, project), ['in_progress', 'resolved']);
  await syncPhone(phone);
  const phones = [phone, await startPhone(server, owner)];
  const member = await restoreServer(owner, phones);
  await Promise.all(phones.map(syncPhone));

  for (const restoringPhone of phones) await retryAfterSync(restoringPhone);

  const events = await pullRecords(member, 'issue_events');
  expect(events.map((event) => event.new_value)).toEqual(['Cracked slab', 'in_progress', 'resolved']);
});

test('a phone uploads a file again that the restored media store lacks', async () => {
  const { owner, project } = await createOwnedProject(server);
  const phone = await startPhone(server, owner);
  const photoId = await takePhoto(phone, project);
  await syncPhone(phone);
  await createBackup(server);
  const member = await restoreServer(owner, [phone], false);

  await syncPhone(phone);

  expect((await member.http.get(`/media/photos/${photoId}`)).status).toBe(200);
});

test('a phone keeps the uploaded photos of a workspace that the backup lacks', async () => {
  const { owner } = await createOwnedProject(server);
  await setPlan(server, owner, 'pro');
  await createBackup(server);
  const { body: workspace } = await owner.http.post('/workspaces').send({ name: 'South Yard' }).expect(200);
  const member = { ...owner, workspaceId: String(workspace.id), clientId: randomUUID() };
  const phone = await startPhone(server, member);
  const photoId = await takePhoto(phone, await createProject(member));
  await syncPhone(phone);
  await restoreServer(member, [phone]);

  await syncPhone(phone);

  const fileUri = String(await phone.client.media.findOwnFileUri(photoId));
  expect(listNotSentItems(phone.client.store.getState())).toMatchObject([{ table: 'projects' }, { id: photoId }]);
  expect(await phone.services.files.getByteCount(fileUri)).toBeGreaterThan(0);
});

test('a member who rejoined after the backup keeps their uploaded photos', async () => {
  const { owner, project } = await createOwnedProject(server);
  const editor = await addMember(server, owner, 'editor');
  const phone = await startPhone(server, editor);
  goOffline(phone);
  await updateMembership(server, editor, { status: 'removed' });
  await createBackup(server);
  await updateMembership(server, editor, { status: 'active' });
  const photoId = await takePhoto(phone, project);
  await syncPhone(phone);
  await restoreServer(editor, [phone]);

  await syncPhone(phone);

  const fileUri = String(await phone.client.media.findOwnFileUri(photoId));
  expect(await phone.services.files.getByteCount(fileUri)).toBeGreaterThan(0);
});
