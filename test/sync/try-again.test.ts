import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { listNotSentItems } from '@site-inspection/mobile/src/sync/work-items';
import { describe, expect, test } from 'vitest';
import { updateMembership } from '../support/membership-changes';
import { dropRequests } from '../support/phone-faults';
import { createIssue, createProject } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pullRecords, pushDelete, pushUpdate } from '../support/sync-requests';
import { createProjectWithMembers, type ProjectWithMembers, setPlan } from '../support/team-factories';
import { createJpeg } from '../support/test-images';
import {
  addIssue,
  goOffline,
  restartPhone,
  startPhone,
  syncPhone,
  takePhoto,
  type TestPhone,
} from '../support/test-phone';

const server = await startSuiteServer();
const jpeg = await createJpeg({ width: 16, height: 16 });

interface RejectionCause {
  /** The project that the offline work goes into. */
  projectId: string;
  /** Returns the project that "Try again" sends the work to. */
  endCause: () => Promise<{ id: string } | void>;
}

const REJECTION_CAUSES: Record<string, (team: ProjectWithMembers, phone: TestPhone) => Promise<RejectionCause>> = {
  async 'a demotion'({ manager, project }) {
    await updateMembership(server, manager, { role: 'viewer' });
    return { projectId: project.id, endCause: () => updateMembership(server, manager, { role: 'manager' }) };
  },
  async 'a removal'({ manager, project }) {
    await updateMembership(server, manager, { status: 'removed' });
    return { projectId: project.id, endCause: () => updateMembership(server, manager, { status: 'active' }) };
  },
  async "the project's deletion"({ owner, project }) {
    await pushDelete(owner, 'projects', project.id);
    return { projectId: project.id, endCause: () => createProject(owner) };
  },
  async 'the project limit'({ owner }, { client }) {
    const id = randomUUID();
    await createProject(owner);
    await client.writeChanges([
      { table: 'projects', operation: 'create', id, fields: { name: 'Third', center_lat: 0, center_lng: 0 } },
    ]);
    return { projectId: id, endCause: () => setPlan(server, owner, 'pro') };
  },
};

/** Adds five photos, and five issues that are each in progress and have a comment. */
async function addFieldWork(phone: TestPhone, projectId: string): Promise<void> {
  for (let number = 1; number <= 5; number += 1) {
    await takePhoto(phone, { id: projectId }, jpeg);
    const id = await addIssue(phone, { id: projectId }, { number });
    await phone.client.writeChanges([
      { table: 'issues', operation: 'update', id, fields: { status: 'in_progress' } },
      {
        table: 'comments',
        operation: 'create',
        id: randomUUID(),
        fields: { project_id: projectId, issue_id: id, body: 'Started' },
      },
    ]);
  }
}

describe.each(Object.entries(REJECTION_CAUSES))('offline work after %s', (_description, startCause) => {
  async function createOfflineWork(): Promise<ProjectWithMembers & RejectionCause & { phone: TestPhone }> {
    const team = await createProjectWithMembers(server);
    const phone = await startPhone(server, team.manager);
    goOffline(phone);
    const cause = await startCause(team, phone);
    await addFieldWork(phone, cause.projectId);
    return { ...team, ...cause, phone };
  }

  test('moves to "Not sent"', async () => {
    const { phone } = await createOfflineWork();

    await syncPhone(phone);

    const items = listNotSentItems(phone.client.store.getState());
    expect(items.filter(({ table }) => table !== 'projects')).toHaveLength(10);
  });

  test('is reported as one rejection', async () => {
    const { phone } = await createOfflineWork();
    const rejections = new Set();
    phone.runtime.account
      .getState()
      .client?.store.subscribe(({ lastRejection }) => lastRejection && rejections.add(lastRejection));

    await syncPhone(phone);

    expect(rejections.size).toBe(1);
  });

  test('is restored by "Try again" once the cause no longer applies', async () => {
    const { phone, owner, projectId, endCause } = await createOfflineWork();
    await syncPhone(phone);
    const targetProject = await endCause();

    await phone.client.retryNotSent(new Map(targetProject ? [[projectId, targetProject.id]] : []));
    await syncPhone(phone);

    expect(await pullRecords(owner, 'photos')).toMatchObject(Array(5).fill({ sha256: expect.any(String) }));
    expect(await pullRecords(owner, 'issues')).toMatchObject(Array(5).fill({ status: 'in_progress' }));
    expect(await pullRecords(owner, 'comments')).toHaveLength(5);
  });
});

test('does not repeat an edit that the server applied before a removal', async () => {
  const { project, owner, editor } = await createProjectWithMembers(server);
  const { id } = await createIssue(owner, project);
  const phone = await startPhone(server, editor);
  const endFault = dropRequests(phone, ({ method }) => method === 'get');
  await phone.client.writeChanges([{ table: 'issues', operation: 'update', id, fields: { title: 'Earlier' } }]);
  await phone.client.syncNow();
  await updateMembership(server, editor, { status: 'removed' });
  endFault();
  await syncPhone(phone);
  await pushUpdate(owner, 'issues', id, { title: 'Later' });
  await updateMembership(server, editor, { status: 'active' });

  await phone.client.retryNotSent();

  expect(await pullRecords(owner, 'issues')).toMatchObject([{ title: 'Later' }]);
});

test('keeps an unsent deletion while the user is still not a member', async () => {
  const { project, owner, editor } = await createProjectWithMembers(server);
  const { id } = await createIssue(owner, project);
  const phone = await startPhone(server, editor);
  goOffline(phone);
  await phone.client.writeChanges([{ table: 'issues', operation: 'delete', id }]);
  await updateMembership(server, editor, { status: 'removed' });
  await syncPhone(phone);

  await expect(phone.client.retryNotSent()).rejects.toMatchObject({ code: 'not_a_member' });

  expect(listNotSentItems(phone.client.store.getState())).toMatchObject([{ id, operation: 'delete' }]);
});

test("does not apply a deleted project's edits to the project that receives its work", async () => {
  const { project, owner } = await createProjectWithMembers(server);
  const otherProject = await createProject(owner, { name: 'Pier 7' });
  const phone = await startPhone(server, owner);
  goOffline(phone);
  await phone.client.writeChanges([
    { table: 'projects', operation: 'update', id: project.id, fields: { name: 'Edited' } },
  ]);
  await pushDelete(owner, 'projects', project.id);
  await syncPhone(phone);

  await phone.client.retryNotSent(new Map([[project.id, otherProject.id]]));

  expect(await pullRecords(owner, 'projects')).toMatchObject([{ name: 'Pier 7' }]);
});

test('a phone restored from an older copy does not send a photo twice', async () => {
  const { project, owner } = await createProjectWithMembers(server);
  const replacements = new Map([[project.id, (await createProject(owner)).id]]);
  const [phone, restoredPhone] = [await startPhone(server, owner), await startPhone(server, owner)];
  goOffline(phone);
  await takePhoto(phone, project, jpeg);
  await pushDelete(owner, 'projects', project.id);
  await syncPhone(phone);
  await Promise.all([phone.runtime.stopRuntime(), restoredPhone.runtime.stopRuntime()]);
  await cp(phone.rootDirectory, restoredPhone.rootDirectory, { recursive: true });

  for (const copy of [phone, restoredPhone]) {
    await restartPhone(copy);
    await copy.client.retryNotSent(replacements);
    await syncPhone(copy);
  }

  expect(await pullRecords(owner, 'photos')).toMatchObject([{ sha256: expect.any(String) }]);
});

test('does not create a photo that the user deleted before its rejection arrived', async () => {
  const { project, owner, editor } = await createProjectWithMembers(server);
  const phone = await startPhone(server, editor);
  goOffline(phone);
  await phone.client.writeChanges([
    { table: 'photos', operation: 'delete', id: await takePhoto(phone, project, jpeg) },
  ]);
  await pushDelete(owner, 'projects', project.id);
  await syncPhone(phone);

  await phone.client.retryNotSent(new Map([[project.id, (await createProject(owner)).id]]));

  expect(await pullRecords(owner, 'photos')).toEqual([]);
});
