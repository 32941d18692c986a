import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm, utimes } from 'node:fs/promises';
import { DAY_MS } from '@site-inspection/domain/clock';
import { getMediaKey, getWorkspacePrefix } from '@site-inspection/server/src/features/media/media-keys';
import { orphanedFilesWorker } from '@site-inspection/server/src/features/media/orphaned-files-job';
import { createUploadDirectory } from '@site-inspection/server/src/features/media/upload-directories';
import { expect, onTestFinished, test } from 'vitest';
import { createOwnedProject, createUploadedPhoto, createUploadedReport } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pushDelete } from '../support/sync-requests';

const server = await startSuiteServer();
const { mediaStore } = server.context;
const { owner, project } = await createOwnedProject(server);
const photo = { ...(await createUploadedPhoto(owner, project)), workspace_id: owner.workspaceId };
await createUploadedReport(owner, project);
const referencedKeys = await listKeys(owner.workspaceId);

async function listKeys(workspaceId: string): Promise<string[]> {
  const keys: string[] = [];
  for await (const { key } of mediaStore.listObjects(getWorkspacePrefix(workspaceId))) keys.push(key);
  return keys.sort();
}

function runJobAfter(delayMs: number): Promise<void> {
  return orphanedFilesWorker.runJob({ ...server.context, clock: { getTime: () => Date.now() + delayMs } }, {});
}

test.each([
  ['a deleted record', getMediaKey('photos', { ...photo, id: randomUUID() }, 'a'.repeat(64), 'original')],
  ['a conflicting upload', getMediaKey('photos', photo, 'a'.repeat(64), 'preview')],
  ['an interrupted write', `${getMediaKey('photos', photo, String(photo.sha256), 'original')}.1.tmp`],
])('the job deletes only the file of %s', async (_description, key) => {
  await mediaStore.putBytes(key, Buffer.from('orphan'));

  await runJobAfter(2 * DAY_MS);

  expect(await listKeys(owner.workspaceId)).toEqual(referencedKeys);
});

test('the job keeps a file that a running upload may just have written', async () => {
  const workspaceId = randomUUID();
  const key = getMediaKey(
    'photos',
    { ...photo, id: randomUUID(), workspace_id: workspaceId },
    'a'.repeat(64),
    'original',
  );
  await mediaStore.putBytes(key, Buffer.from('new'));

  await runJobAfter(0);

  expect(await listKeys(workspaceId)).toEqual([key]);
});

test.each([
  { ageMs: 2 * DAY_MS, isKept: false },
  { ageMs: 0, isKept: true },
])('the job keeps a temporary directory of age $ageMs ms: $isKept', async ({ ageMs, isKept }) => {
  const directory = await createUploadDirectory();
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  await utimes(directory, new Date(), new Date(Date.now() - ageMs));

  await runJobAfter(0);

  expect(existsSync(directory)).toBe(isKept);
});

test('deleting a project leaves no file', async () => {
  const other = await createOwnedProject(server);
  await createUploadedPhoto(other.owner, other.project);
  await createUploadedReport(other.owner, other.project);

  await pushDelete(other.owner, 'projects', other.project.id);

  await expect.poll(() => listKeys(other.owner.workspaceId), { timeout: 20_000 }).toEqual([]);
});
