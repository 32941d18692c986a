import { getWorkspacePrefix } from '@site-inspection/server/src/features/media/media-keys';
import { finishRestore } from '@site-inspection/server/src/features/restore/restore';
import { expect, test } from 'vitest';
import { createLink, createVisitor } from '../support/link-factories';
import { getOutcome } from '../support/outcomes';
import { createOwnedProject, createUploadedPhoto } from '../support/record-factories';
import { spawnEntryPoint } from '../support/server-process';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

test('the command revokes every session and link', async () => {
  const { owner, project } = await createOwnedProject(server);
  const link = await createLink(owner, project);

  expect(await spawnEntryPoint(server, 'finish-restore.ts').exitCode).toBe(0);

  expect(await getOutcome(owner.http.get('/account'))).toBe('unauthenticated');
  expect((await createVisitor(link).get('')).status).toBe(404);
});

test('changes nothing if a file is missing and that is not allowed', async () => {
  const { owner, project } = await createOwnedProject(server);
  await createUploadedPhoto(owner, project);
  await server.context.mediaStore.deletePrefix(getWorkspacePrefix(owner.workspaceId));

  await expect(finishRestore(server.context, false)).rejects.toThrow('lacks the files of 1 records');

  expect(await getOutcome(owner.http.get('/account'))).toBe('success');
});

test('a cursor that is ahead of the server gets stale_epoch even if the command was not run', async () => {
  const { owner } = await createOwnedProject(server);

  const request = owner.http
    .get('/sync')
    .query({ workspace_id: owner.workspaceId, client_id: owner.clientId, since: 99 });

  expect(await getOutcome(request)).toBe('stale_epoch');
});
