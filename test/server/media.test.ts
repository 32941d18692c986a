import { existsSync } from 'node:fs';
import path from 'node:path';
import { MAX_PHOTO_BYTES } from '@site-inspection/domain/limits';
import type { Photo } from '@site-inspection/domain/records/photo';
import sharp from 'sharp';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createPhoto, createRecord, createUploadedPhoto, uploadFile } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pullRecord, pushDelete } from '../support/sync-requests';
import { createProjectWithMembers } from '../support/team-factories';
import { computeSha256, createJpeg } from '../support/test-images';
import { waitUntil } from '../support/wait-until';

const server = await startSuiteServer();
const { project, manager, editor, viewer } = await createProjectWithMembers(server);
const jpeg = await createJpeg({ width: 2000, height: 1000 });

function hasStoredFiles(photo: Photo): boolean {
  return existsSync(
    path.join(server.mediaDirectory, 'workspaces', project.workspace_id, project.id, 'photos', photo.id),
  );
}

/** Returns a copy of `jpeg` whose frame header declares `side` by `side` pixels. */
function declareJpegSize(side: number): Buffer {
  const bytes = Buffer.from(jpeg);
  const headerIndex = bytes.indexOf(Buffer.from([0xff, 0xc0, 0x00, 0x11]));
  bytes.writeUInt16BE(side, headerIndex + 5);
  bytes.writeUInt16BE(side, headerIndex + 7);
  return bytes;
}

test.each([
  ['a viewer', viewer],
  ['a member who is not the author', manager],
])('rejects an upload from %s', async (_description, member) => {
  const photo = await createPhoto(editor, project);

  const response = await uploadFile(member, 'photos', photo.id, jpeg);

  expect(response.body).toMatchObject({ error: { code: 'permission_denied' } });
});

test('rejects a download without a session', async () => {
  const photo = await createUploadedPhoto(editor, project);

  const response = await supertest(server.url).get(String(photo.media_url));

  expect(response.status).toBe(401);
});

test('publishes the hash and the upright size in the row', async () => {
  const rotatedJpeg = await createJpeg({ width: 2000, height: 1000, orientation: 6 });

  const photo = await createUploadedPhoto(editor, project, {}, rotatedJpeg);

  expect(photo).toMatchObject({
    sha256: computeSha256(rotatedJpeg),
    width: 1000,
    height: 2000,
    received_at: expect.any(Number),
  });
});

test('serves the original byte for byte', async () => {
  const photo = await createUploadedPhoto(editor, project, {}, jpeg);

  const response = await viewer.http.get(String(photo.media_url));

  expect(response.body).toEqual(jpeg);
});

test.each([
  ['thumbnail', 200, 400],
  ['preview', 800, 1600],
])('serves an upright %s without EXIF', async (size, width, height) => {
  const photo = await createUploadedPhoto(
    editor,
    project,
    {},
    await createJpeg({ width: 2000, height: 1000, orientation: 6 }),
  );

  const response = await viewer.http.get(String(photo.media_url)).query({ size });

  const metadata = await sharp(response.body as Buffer).metadata();
  expect([metadata.width, metadata.height, metadata.exif]).toEqual([width, height, undefined]);
});

test('accepts the same bytes again', async () => {
  const photo = await createUploadedPhoto(editor, project, {}, jpeg);

  const response = await uploadFile(editor, 'photos', photo.id, jpeg);

  expect(response.body).toEqual({ media_url: photo.media_url });
});

test('rejects other bytes for the same photo', async () => {
  const photo = await createUploadedPhoto(editor, project, {}, jpeg);

  const response = await uploadFile(editor, 'photos', photo.id, await createJpeg({ color: 'red' }));

  expect(response).toMatchObject({ status: 409, body: { error: { code: 'media_conflict' } } });
});

test.each([
  { code: 'file_empty', bytes: Buffer.alloc(0) },
  { code: 'file_truncated', bytes: jpeg.subarray(0, jpeg.length / 2) },
  { code: 'file_type_unsupported', bytes: Buffer.from('<html>Sign in to Wi-Fi</html>') },
  { code: 'file_too_large', bytes: Buffer.alloc(MAX_PHOTO_BYTES + 1) },
  { code: 'too_many_pixels', bytes: declareJpegSize(10_001) },
  { code: 'hash_mismatch', bytes: jpeg, sha256: '0'.repeat(64) },
])('rejects a photo with $code and stores no file', async ({ code, bytes, sha256 }) => {
  const photo = await createPhoto(editor, project);

  const response = await uploadFile(editor, 'photos', photo.id, bytes, sha256);

  expect(response.body).toMatchObject({ error: { code } });
  expect(hasStoredFiles(photo)).toBe(false);
});

test('deleting a photo deletes its files', async () => {
  const photo = await createUploadedPhoto(editor, project);
  expect(hasStoredFiles(photo)).toBe(true);

  await pushDelete(editor, 'photos', photo.id);

  await expect(waitUntil(() => !hasStoredFiles(photo))).resolves.toBe(true);
});

test("publishes a report's PDF", async () => {
  const report = await createRecord(manager, 'reports', { project_id: project.id, title: 'Weekly walk' });

  await uploadFile(manager, 'reports', report.id, Buffer.from('%PDF-1.7\n%%EOF'));

  expect(await pullRecord(viewer, 'reports', report.id)).toMatchObject({
    file_url: `/media/reports/${report.id}`,
    byte_count: 14,
  });
});

test('rejects a truncated PDF', async () => {
  const report = await createRecord(manager, 'reports', { project_id: project.id, title: 'Weekly walk' });

  const response = await uploadFile(manager, 'reports', report.id, Buffer.from('%PDF-1.7\n1 0 obj'));

  expect(response.body).toMatchObject({ error: { code: 'file_truncated' } });
});
