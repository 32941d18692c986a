import { existsSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import type supertest from 'supertest';
import { expect, test } from 'vitest';
import { getOutcome } from '../support/outcomes';
import { createRecordSet } from '../support/record-set';
import { startSuiteServer } from '../support/suite-server';
import { pullPage, pullRecord, pullRecords } from '../support/sync-requests';
import { addMember } from '../support/team-factories';
import { createJpeg } from '../support/test-images';
import { subscribeSocket } from '../support/test-socket';
import { createOwner, type TestMember } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const server = await startSuiteServer();
const jpeg = await createJpeg({ width: 1200, height: 300 });

function encodeDataUri(bytes: Buffer, type = 'jpeg'): string {
  return `data:image/${type};base64,${bytes.toString('base64')}`;
}

function updateWorkspace(owner: TestMember, fields: object): supertest.Test {
  return owner.http.patch(`/workspaces/${owner.workspaceId}`).send(fields);
}

function deleteWorkspace(owner: TestMember, name = 'North Yard'): supertest.Test {
  return owner.http.post(`/workspaces/${owner.workspaceId}/delete`).send({ name });
}

test('members pull a new name and company details', async () => {
  const owner = await createOwner(server);
  const { timestamp } = await pullPage(owner);

  await updateWorkspace(owner, { name: ' Pier 7 ', company_details: 'Kim Ltd\n1 Quay St' }).expect(200);

  expect(await pullRecords(owner, 'workspaces', timestamp)).toMatchObject([
    { name: 'Pier 7', company_details: 'Kim Ltd\n1 Quay St' },
  ]);
});

test('an update cannot set the plan', async () => {
  expect((await updateWorkspace(await createOwner(server), { plan: 'pro' })).body.plan).toBe('free');
});

test('a logo is stored as a small PNG', async () => {
  const owner = await createOwner(server);

  await updateWorkspace(owner, { logo_data_uri: encodeDataUri(jpeg) }).expect(200);

  const { logo_data_uri } = await pullRecord(owner, 'workspaces', owner.workspaceId);
  const png = Buffer.from(String(logo_data_uri).replace('data:image/png;base64,', ''), 'base64');
  expect(await sharp(png).metadata()).toMatchObject({ format: 'png', width: 480, height: 120 });
});

test('null removes the logo', async () => {
  const owner = await createOwner(server);
  await updateWorkspace(owner, { logo_data_uri: encodeDataUri(await sharp(jpeg).png().toBuffer(), 'png') }).expect(200);

  expect((await updateWorkspace(owner, { logo_data_uri: null })).body.logo_data_uri).toBeNull();
});

test.each([
  [
    'an SVG labelled as a PNG',
    'file_type_unsupported',
    encodeDataUri(Buffer.from('<svg width="9" height="9"/>'), 'png'),
  ],
  ['truncated', 'file_truncated', encodeDataUri(jpeg.subarray(0, jpeg.length - 500))],
  ['36 megapixels', 'too_many_pixels', encodeDataUri(await createJpeg({ width: 6000, height: 6000 }))],
  ['760 kB', 'invalid_input', encodeDataUri(Buffer.alloc(760_000))],
])('a logo that is %s gives %s', async (_description, expectedOutcome, dataUri) => {
  expect(await getOutcome(updateWorkspace(await createOwner(server), { logo_data_uri: dataUri }))).toBe(
    expectedOutcome,
  );
});

test('deleting needs the name of the workspace', async () => {
  expect(await getOutcome(deleteWorkspace(await createOwner(server), 'North'))).toBe('name_mismatch');
});

test('deleting removes every record', async () => {
  const owner = await createOwner(server);
  const recordIds = await createRecordSet(owner);

  await deleteWorkspace(owner).expect(204);

  const rows = await Promise.all(
    Object.entries(recordIds).map(([table, id]) => server.context.database(table).where({ id })),
  );
  expect(rows.flat()).toEqual([]);
});

test('deleting removes the files', async () => {
  const owner = await createOwner(server);
  await createRecordSet(owner);
  const workspaceDirectory = path.join(server.mediaDirectory, 'workspaces', owner.workspaceId);
  expect(existsSync(workspaceDirectory)).toBe(true);

  await deleteWorkspace(owner).expect(204);

  expect(await waitUntil(() => !existsSync(workspaceDirectory))).toBe(true);
});

test("deleting closes the members' sockets", async () => {
  const owner = await createOwner(server);
  const { receivedVersions, closeCode } = await subscribeSocket(server, await addMember(server, owner, 'viewer'));
  await waitUntil(() => receivedVersions[0]);

  await deleteWorkspace(owner).expect(204);

  expect(await closeCode).toBe(4403);
});
