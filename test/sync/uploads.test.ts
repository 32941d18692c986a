import { deriveMarkupId } from '@site-inspection/domain/derived-ids';
import { WIFI_ONLY_PREFERENCE } from '@site-inspection/mobile/src/sync/account-client';
import { listPendingItems } from '@site-inspection/mobile/src/sync/work-items';
import { expect, test, vi } from 'vitest';
import { createUploadedPhoto } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pullRecord, pullRecords } from '../support/sync-requests';
import { createProjectWithMembers } from '../support/team-factories';
import { createJpeg } from '../support/test-images';
import { goOffline, restartPhone, startPhone, syncPhone, takePhoto } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

const server = await startSuiteServer();

test('the original is byte-identical on phone and server', async () => {
  const { project, editor } = await createProjectWithMembers(server);
  const phone = await startPhone(server, editor);

  const photoId = await takePhoto(phone, project);
  await syncPhone(phone);

  const photo = await pullRecord(editor, 'photos', photoId);
  expect(photo.sha256).toBe(
    await phone.services.files.computeSha256(String(await phone.client.media.findOwnFileUri(photoId))),
  );
});

test('compresses a 12 MP photo to an upright original of 3072 px', async () => {
  const { project, editor } = await createProjectWithMembers(server);
  const phone = await startPhone(server, editor);

  const photoId = await takePhoto(phone, project, await createJpeg({ width: 4032, height: 3024, orientation: 6 }));
  await syncPhone(phone);

  expect(await pullRecord(editor, 'photos', photoId)).toMatchObject({ width: 2304, height: 3072 });
});

test('a photo with a caption and markup is one pending item', async () => {
  const { project, editor } = await createProjectWithMembers(server);
  const phone = await startPhone(server, editor);
  goOffline(phone);

  const id = await takePhoto(phone, project);
  await phone.client.writeChanges([
    { table: 'photos', operation: 'update', id, fields: { caption: 'Crack' } },
    { table: 'markups', operation: 'create', id: deriveMarkupId(id), fields: { project_id: project.id, photo_id: id } },
  ]);

  expect(listPendingItems(phone.client.store.getState())).toMatchObject([{ id, table: 'photos', label: 'Crack' }]);
});

test('retries a failed upload automatically', async () => {
  const { project, editor } = await createProjectWithMembers(server);
  const phone = await startPhone(server, editor);
  const uploadFile = vi.spyOn(phone.services.transfers, 'uploadFile').mockResolvedValueOnce({ status: 503, body: '' });

  const photoId = await takePhoto(phone, project);

  await waitUntil(() => phone.client.store.getState().uploads.get(photoId)?.upload_state === 'done');
  expect(uploadFile).toHaveBeenCalledTimes(2);
});

test('a permanent upload failure is reported as a rejection', async () => {
  const { project, editor } = await createProjectWithMembers(server);
  const phone = await startPhone(server, editor);
  const body = JSON.stringify({ error: { code: 'file_too_large', message: 'byteCount exceeds MAX_PHOTO_BYTES' } });
  vi.spyOn(phone.services.transfers, 'uploadFile').mockResolvedValue({ status: 413, body });

  await takePhoto(phone, project);

  const rejection = await waitUntil(() => phone.runtime.account.getState().client?.store.getState().lastRejection);
  expect(rejection).toEqual({ codes: ['file_too_large'] });
});

test('a 401 on upload refreshes the session and retries', async () => {
  const { project, editor } = await createProjectWithMembers(server);
  const phone = await startPhone(server, editor);
  const { uploadFile } = phone.services.transfers;
  vi.spyOn(phone.services.transfers, 'uploadFile').mockImplementationOnce((request) =>
    uploadFile({ ...request, headers: { Authorization: 'Bearer expired' } }),
  );
  const refreshSession = vi.spyOn(phone.runtime.sessions, 'refreshSession');

  await takePhoto(phone, project);
  await syncPhone(phone);

  expect(refreshSession).toHaveBeenCalledTimes(1);
  expect(await pullRecords(editor, 'photos')).toMatchObject([{ sha256: expect.any(String) }]);
});

test('"Upload on Wi-Fi only" sends the record but not the file over cellular', async () => {
  const { project, editor } = await createProjectWithMembers(server);
  const phone = await startPhone(server, editor);
  phone.runtime.account.getState().client?.preferences.setValue(WIFI_ONLY_PREFERENCE, true);
  phone.services.network.setConnectionType('cellular');

  await takePhoto(phone, project);
  await phone.runtime.syncAll();

  expect(await pullRecords(editor, 'photos')).toMatchObject([{ media_url: null }]);
});

test('finishes a save that stopped between the file move and the row', async () => {
  const { project, editor } = await createProjectWithMembers(server);
  const phone = await startPhone(server, editor);
  vi.spyOn(phone.client.database, 'writeRecords').mockRejectedValueOnce(new Error('process ended'));
  await expect(takePhoto(phone, project)).rejects.toThrow('process ended');

  await restartPhone(phone);
  await syncPhone(phone);

  expect(await pullRecords(editor, 'photos')).toMatchObject([{ sha256: expect.any(String) }]);
});

test('a save succeeds although its intent file cannot be deleted', async () => {
  const { project, editor } = await createProjectWithMembers(server);
  const phone = await startPhone(server, editor);
  vi.spyOn(phone.services.files, 'deleteFile').mockRejectedValueOnce(new Error('file is busy'));

  await takePhoto(phone, project);

  expect(phone.services.reportedErrors).toMatchObject([{ message: 'file is busy' }]);
});

test('a deletion succeeds although its cached files cannot be deleted', async () => {
  const { project, editor } = await createProjectWithMembers(server);
  const { id } = await createUploadedPhoto(editor, project);
  const phone = await startPhone(server, editor);
  vi.spyOn(phone.services.files, 'deleteDirectory').mockRejectedValueOnce(new Error('directory is not empty'));

  await phone.client.writeChanges([{ table: 'photos', operation: 'delete', id }]);

  expect(phone.services.reportedErrors).toMatchObject([{ message: 'directory is not empty' }]);
});

test("a teammate's thumbnail stays available offline", async () => {
  const { project, editor, viewer } = await createProjectWithMembers(server);
  const photo = await createUploadedPhoto(editor, project);
  const phone = await startPhone(server, viewer);
  const uri = await phone.client.media.getPhotoUri(photo, 'thumbnail');

  goOffline(phone);
  await restartPhone(phone);

  expect(await phone.client.media.getPhotoUri(photo, 'thumbnail')).toBe(uri);
});
