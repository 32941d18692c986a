import { deriveMarkupId } from '@site-inspection/domain/derived-ids';
import { runWorkspaceTransaction } from '@site-inspection/server/src/features/sync/workspace-transaction';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createLink, createVisitor } from '../support/link-factories';
import {
  createIssue,
  createMeasurement,
  createOwnedProject,
  createPhase,
  createPhoto,
  createProject,
  createRecord,
  createUploadedPhoto,
  linkPhoto,
  SITE_CENTER,
} from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pushDelete, pushMutations, pushUpdate } from '../support/sync-requests';
import { createJpeg } from '../support/test-images';
import { createOwner } from '../support/test-users';

const server = await startSuiteServer({
  tileSource: {
    info: { source_id: 'empty', attribution: 'Test', max_zoom: 17 },
    fetchTile: () => Promise.resolve(null),
  },
});

function listIssueNumbers(html: string): number[] {
  return [...html.matchAll(/data-issue-number="(\d+)"/g)].map(([, number]) => Number(number));
}

describe('the issue list', async () => {
  const { owner, project } = await createOwnedProject(server);
  const phase = await createPhase(owner, project);
  const lowRiskIssue = await createIssue(owner, project, { risk: 'low', phase_id: phase.id });
  await createIssue(owner, project, { risk: 'critical', phase_id: phase.id });
  await createIssue(owner, project, { risk: 'low', title: '<script>alert("x")</script>' });
  await pushUpdate(owner, 'issues', lowRiskIssue.id, { status: 'in_progress' }, { from_status: 'open' });
  const visitor = createVisitor(await createLink(owner, project, { phase_ids: [phase.id] }));

  test.each([
    ['no filter', '', [2, 3, 1]],
    ['a risk', '?risk=low', [3, 1]],
    ['a status', '?status=in_progress', [1]],
    ['a phase', `?phase=${phase.id}`, [2, 1]],
    ['no phase', '?phase=none', [3]],
    ['two filters', '?risk=low&status=open', [3]],
    ['invalid parameters', '?risk=extreme&page=-1&status=open&status=closed', [2, 3, 1]],
  ])('shows the matching issues, highest risk first, for %s', async (_description, query, expectedNumbers) => {
    expect(listIssueNumbers((await visitor.get(`/issues${query}`)).text)).toEqual(expectedNumbers);
  });

  test('says so if no issue matches', async () => {
    expect((await visitor.get('/issues?status=closed')).text).toContain('No matching issues');
  });

  test('escapes text that users wrote', async () => {
    expect((await visitor.get('')).text).toContain('&lt;script>alert(&quot;x&quot;)&lt;/script>');
  });

  test.each([
    ['content-security-policy', "default-src 'none';script-src 'self';style-src 'self';"],
    ['referrer-policy', 'no-referrer'],
    ['x-robots-tag', 'noindex'],
    ['cache-control', 'no-store'],
  ])('has the header %s: %s', async (name, expectedValue) => {
    expect((await visitor.get('')).headers[name]).toContain(expectedValue);
  });
});

describe('a list of 26 issues', async () => {
  const { owner, project } = await createOwnedProject(server);
  const fields = { project_id: project.id, title: 'Crack', ...SITE_CENTER };
  await pushMutations(
    owner,
    Array.from({ length: 26 }, () => ({ table: 'issues', operation: 'create', fields })),
  );
  const visitor = createVisitor(await createLink(owner, project));

  test('has 24 on the first page', async () => {
    expect(listIssueNumbers((await visitor.get('')).text)).toHaveLength(24);
  });

  test.each([2, 99])('has the rest on page %i', async (page) => {
    expect(listIssueNumbers((await visitor.get('/issues').query({ page })).text)).toEqual([2, 1]);
  });
});

describe('a photo', async () => {
  const { owner, project } = await createOwnedProject(server);
  const jpeg = await sharp(await createJpeg())
    .withExif({ IFD0: { Artist: 'Mia Kim' } })
    .toBuffer();
  const captureFields = { taken_at: Date.UTC(2026, 0, 10, 2), utc_offset_minutes: -480, ...SITE_CENTER };
  const photo = await createUploadedPhoto(owner, project, captureFields, jpeg);
  const visitor = createVisitor(await createLink(owner, project));

  test.each(['thumbnail', 'preview'])('has no EXIF in its %s', async (size) => {
    const response = await visitor.get(`/photos/${photo.id}/${size}`).expect(200);

    expect((await sharp(response.body as Buffer).metadata()).exif).toBeUndefined();
  });

  test('has no original under the link', async () => {
    expect((await visitor.get(`/photos/${photo.id}/original`)).status).toBe(404);
  });

  test('must be revalidated by a cache', async () => {
    expect((await visitor.get(`/photos/${photo.id}/preview`)).headers['cache-control']).toBe('private, no-cache');
  });

  test('is listed under the local day where it was taken', async () => {
    expect((await visitor.get('/photos')).text).toContain('Friday 9 January 2026');
  });

  test("is on the link's first page if there are no issues", async () => {
    expect((await visitor.get('')).text).toContain(`/photos/${photo.id}/thumbnail`);
  });

  test.each([
    ['-118.213,33.756,-118.213,33.756', '1 matching photo'],
    ['-118.3,33.7,-118.25,33.8', 'No matching photos'],
  ])('is filtered by the map area %s', async (area, expectedText) => {
    expect((await visitor.get('/photos').query({ area })).text).toContain(expectedText);
  });

  test('is drawn with its markup', async () => {
    const shape = { id: 'a', type: 'text' as const, color: '#FFD60A', stroke: 8, text: 'crack' };
    await createRecord(
      owner,
      'markups',
      { photo_id: photo.id, shapes: [{ ...shape, points: [[0.5, 0.5]] }] },
      deriveMarkupId(photo.id),
    );

    expect((await visitor.get(`/photos/${photo.id}`)).text).toContain('>crack</text>');
  });

  test('is not listed until its file has arrived', async () => {
    const pendingPhoto = await createPhoto(owner, project);

    expect((await visitor.get('/photos')).text).not.toContain(pendingPhoto.id);
  });

  test('is not on the map if it has no GPS', async () => {
    await createUploadedPhoto(owner, project);

    expect((await visitor.get('/map.json')).body.photo_positions).toEqual([[33.756, -118.213]]);
  });
});

describe('live content', () => {
  test('"all issues" includes an issue created after the first visit', async () => {
    const { owner, project } = await createOwnedProject(server);
    const visitor = createVisitor(await createLink(owner, project));
    await visitor.get('').expect(/No issues to show/);

    await createIssue(owner, project);

    expect(listIssueNumbers((await visitor.get('')).text)).toEqual([1]);
  });

  test('a photo that moves to a hidden phase is no longer served', async () => {
    const { owner, project } = await createOwnedProject(server);
    const hiddenPhase = await createPhase(owner, project);
    const photo = await createUploadedPhoto(owner, project);
    await linkPhoto(owner, await createIssue(owner, project), photo);
    const visitor = createVisitor(await createLink(owner, project));
    await visitor.get(`/photos/${photo.id}/preview`).expect(200);

    await pushUpdate(owner, 'photos', photo.id, { phase_id: hiddenPhase.id });

    expect((await visitor.get(`/photos/${photo.id}/preview`)).status).toBe(404);
  });

  test('a deleted photo is no longer served', async () => {
    const { owner, project } = await createOwnedProject(server);
    const photo = await createUploadedPhoto(owner, project);
    const visitor = createVisitor(await createLink(owner, project));
    await visitor.get(`/photos/${photo.id}/preview`).expect(200);

    await pushDelete(owner, 'photos', photo.id);

    expect((await visitor.get(`/photos/${photo.id}/preview`)).status).toBe(404);
  });

  test('deleting a hidden phase does not reveal its content under "No phase"', async () => {
    const { owner, project } = await createOwnedProject(server);
    const hiddenPhase = await createPhase(owner, project);
    await createIssue(owner, project, { phase_id: hiddenPhase.id });
    const visitor = createVisitor(await createLink(owner, project, { include_null_phase: true }));

    await pushDelete(owner, 'phases', hiddenPhase.id);

    expect((await visitor.get('')).text).toContain('No issues to show');
  });

  test.each(['', '/photos', '/map.json', '/issues/2'])(
    'adding hidden records changes no byte of "%s"',
    async (path) => {
      const { owner, project } = await createOwnedProject(server);
      const issue = await createIssue(owner, project);
      const visitor = createVisitor(await createLink(owner, project, { show_measurements: false }));
      const expectedText = (await visitor.get(path)).text;

      const hiddenFields = { phase_id: (await createPhase(owner, project)).id, lat: 34, lng: -118 };
      await createIssue(owner, project, hiddenFields);
      await linkPhoto(owner, issue, await createUploadedPhoto(owner, project, hiddenFields));
      await createMeasurement(owner, project, { issue_id: issue.id });
      await createRecord(owner, 'comments', { issue_id: issue.id, body: 'Internal' });

      expect((await visitor.get(path)).text).toBe(expectedText);
    },
  );
});

test('lists an allowed measurement in metres and feet', async () => {
  const { owner, project } = await createOwnedProject(server);
  await createMeasurement(owner, project);

  const response = await createVisitor(await createLink(owner, project)).get('/measurements');

  expect(response.text).toMatch(/Quay length.*111\.20 m.*364\.81 ft/);
});

test("serves the workspace's logo under the link", async () => {
  const { owner, project } = await createOwnedProject(server);
  const png = await sharp(await createJpeg({ width: 8, height: 8 }))
    .png()
    .toBuffer();
  await runWorkspaceTransaction(server.context, owner.workspaceId, (transaction) =>
    transaction.updateWorkspace({ logo_data_uri: `data:image/png;base64,${png.toString('base64')}` }),
  );

  const response = await createVisitor(await createLink(owner, project)).get('/logo.png');

  expect(response.body).toEqual(png);
});

test("serves no tile outside the project's area", async () => {
  const { owner, project } = await createOwnedProject(server);

  expect((await createVisitor(await createLink(owner, project)).get('/tiles/17/0/0')).status).toBe(404);
});

test('serves a transparent image for a tile that the source lacks', async () => {
  const { owner, project } = await createOwnedProject(server);

  const response = await createVisitor(await createLink(owner, project)).get('/tiles/15/5623/13116');

  expect(response).toMatchObject({ status: 200, type: 'image/svg+xml' });
});

test('keeps map longitudes continuous across the antimeridian', async () => {
  const owner = await createOwner(server);
  const project = await createProject(owner, { center_lat: -16.8, center_lng: 179.999 });
  await createIssue(owner, project, { lat: -16.8, lng: -179.999 });

  const response = await createVisitor(await createLink(owner, project)).get('/map.json');

  expect(response.body.issues).toMatchObject([{ position: [-16.8, 180.001] }]);
});
