import { expect, test, vi } from 'vitest';
import { createUploadedPhoto } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pushDelete } from '../support/sync-requests';
import { createProjectWithMembers } from '../support/team-factories';
import { startPhone } from '../support/test-phone';

const server = await startSuiteServer();

test('a photo that is deleted during its download leaves no file', async () => {
  const { project, editor, viewer } = await createProjectWithMembers(server);
  const photo = await createUploadedPhoto(editor, project);
  const { client, services } = await startPhone(server, viewer);
  const { moveFile } = services.files;
  vi.spyOn(services.files, 'moveFile').mockImplementation(async (sourceUri, targetUri) => {
    await pushDelete(editor, 'photos', photo.id);
    await client.syncNow();
    await moveFile(sourceUri, targetUri);
  });

  await expect(client.media.getPhotoUri(photo, 'preview')).rejects.toMatchObject({ code: 'file_missing' });

  expect(await client.media.isPhotoOnPhone(photo, 'preview')).toBe(false);
});
