import { Readable } from 'node:stream';
import { deriveMarkupId } from '@site-inspection/domain/derived-ids';
import type { Project } from '@site-inspection/domain/records/project';
import { getWorkspacePrefix } from '@site-inspection/server/src/features/media/media-keys';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import {
  createIssue,
  createMeasurement,
  createOwnedProject,
  createPhase,
  createPhoto,
  createRecord,
  createUploadedPhoto,
  createUploadedReport,
  linkPhoto,
} from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pushUpdate } from '../support/sync-requests';
import { computeSha256, createJpeg } from '../support/test-images';
import type { TestMember } from '../support/test-users';

/** 23:30 on 8 January where the photo was taken. */
const CAPTURE_TIME = { taken_at: Date.UTC(2027, 0, 9, 7, 30), utc_offset_minutes: -480 };

const server = await startSuiteServer();
const { owner, project } = await createOwnedProject(server);
const jpeg = await createJpeg();
const phase = await createPhase(owner, project, 'Démolition');
const issue = await createIssue(owner, project, { title: '=Façade' });
const photo = await createUploadedPhoto(
  owner,
  project,
  { ...CAPTURE_TIME, phase_id: phase.id, lat: 33.7, lng: -118.2 },
  jpeg,
);
const pendingPhoto = await createPhoto(owner, project);
const report = await createUploadedReport(owner, project);
await linkPhoto(owner, issue, photo);
await pushUpdate(owner, 'issues', issue.id, { phase_id: phase.id });
await createRecord(owner, 'comments', { issue_id: issue.id, body: 'Still leaking' });
await createMeasurement(owner, project, {
  kind: 'area',
  issue_id: issue.id,
  points: [
    [0, 0],
    [0.001, 0],
    [0, 0.002],
  ],
});
await createRecord(
  owner,
  'markups',
  {
    photo_id: photo.id,
    shapes: [{ id: 'a', type: 'text', points: [[0.5, 0.5]], color: '#FFD60A', stroke: 8, text: '<crack> &\u0001 gap' }],
  },
  deriveMarkupId(photo.id),
);
const files = await downloadExport(owner, project);
const photoStem = `photos/Démolition/2027-01-08/2330-${photo.id.slice(0, 8)}`;

async function downloadExport(member: TestMember, { id }: Project): Promise<Record<string, Uint8Array>> {
  const response = await member.http.get(`/projects/${id}/export`).responseType('blob').expect(200);
  return unzipSync(response.body as Buffer);
}

function readFile(path: string): Buffer {
  return Buffer.from(files[path] ?? []);
}

test('a free workspace exports its originals by phase and capture date, with reports and tables', () => {
  expect(Object.keys(files)).toEqual([
    'project.csv',
    'issues.csv',
    'history.csv',
    'measurements.csv',
    'photos.csv',
    'locations.geojson',
    `${photoStem}.svg`,
    `${photoStem}.jpg`,
    `reports/${new Date(report.created_at).toISOString().slice(0, 10)} Weekly walk.pdf`,
    'SHA256SUMS',
  ]);
});

test('an original is unchanged', () => {
  expect(readFile(`${photoStem}.jpg`)).toEqual(jpeg);
});

test('SHA256SUMS has the hash of every other file', () => {
  const paths = Object.keys(files).filter((path) => path !== 'SHA256SUMS');

  expect(String(readFile('SHA256SUMS'))).toBe(
    paths.map((path) => `${computeSha256(readFile(path))}  ${path}\n`).join(''),
  );
});

test('markup is a well-formed SVG of the size of its photo, whatever its text', async () => {
  expect(await sharp(readFile(`${photoStem}.svg`)).metadata()).toMatchObject({
    format: 'svg',
    width: 800,
    height: 600,
  });
});

test.each([
  ['issues.csv', '\uFEFFNumber,Title,'],
  ['issues.csv', `\r\n1,"'=Façade",,Medium,Open,Démolition,,,,33.756,-118.213,Mia Kim,`],
  ['history.csv', ',Mia Kim,phase,,Démolition,true'],
  ['history.csv', ',Mia Kim,comment,,Still leaking,true'],
  ['measurements.csv', ',m²,1,Démolition,Mia Kim,'],
])('%s contains %j', (path, expectedText) => {
  expect(String(readFile(path))).toContain(expectedText);
});

test("photos.csv has each photo's capture and receipt times", () => {
  const receivedAt = new Date(Number(photo.received_at)).toISOString();

  expect(String(readFile('photos.csv'))).toContain(
    `${photoStem}.jpg,,Démolition,,#1,Mia Kim,Camera,2027-01-09T07:30:00.000Z,-480,${receivedAt},`,
  );
});

test('photos.csv lists a photo that has no file yet', () => {
  expect(String(readFile('photos.csv'))).toContain(`,,${pendingPhoto.id}`);
});

test('GeoJSON has longitude first, and a closed counterclockwise ring', () => {
  expect(JSON.parse(String(readFile('locations.geojson'))).features).toMatchObject([
    { properties: { kind: 'site' } },
    { properties: { kind: 'issue', number: 1 }, geometry: { coordinates: [-118.213, 33.756] } },
    { properties: { kind: 'photo', file: `${photoStem}.jpg` }, geometry: { coordinates: [-118.2, 33.7] } },
    {
      geometry: {
        type: 'Polygon',
        coordinates: [
          [
            [0, 0],
            [0.002, 0],
            [0, 0.001],
            [0, 0],
          ],
        ],
      },
    },
  ]);
});

test('each phase gets its own directory that is valid on Windows', async () => {
  const other = await createOwnedProject(server);
  for (const [order, name] of ['CON', '../Roof: east?', 'ROOF  EAST.', 'No phase'].entries()) {
    const { id } = await createPhase(other.owner, other.project, name, order);
    await createUploadedPhoto(other.owner, other.project, { phase_id: id }, jpeg);
  }

  const paths = Object.keys(await downloadExport(other.owner, other.project));

  const directoryNames = paths.filter((path) => path.endsWith('.jpg')).map((path) => path.split('/')[1]);
  expect(directoryNames).toEqual(['_CON', 'Roof east', 'ROOF EAST (2)', 'No phase (2)']);
});

test('the download fails if the media store lacks a file', async () => {
  const other = await createOwnedProject(server);
  await createUploadedPhoto(other.owner, other.project);
  await server.context.mediaStore.deletePrefix(getWorkspacePrefix(other.owner.workspaceId));

  await expect(downloadExport(other.owner, other.project)).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('a cancelled download closes the open file', async () => {
  const stream: Readable = new Readable({ read: () => void stream.push(Buffer.alloc(65_536)) });
  const getObject = vi.spyOn(server.context.mediaStore, 'getObject').mockResolvedValueOnce({ stream, byteCount: 1e12 });
  const headers = { Authorization: `Bearer ${owner.session.access_token}` };
  const response = await fetch(`${server.url}/projects/${project.id}/export`, { headers });
  await expect.poll(() => getObject.mock.calls, { timeout: 20_000 }).toHaveLength(1);

  await response.body?.cancel();

  await expect.poll(() => stream.destroyed, { timeout: 20_000 }).toBe(true);
});
