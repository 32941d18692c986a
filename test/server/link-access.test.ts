import { HOUR_MS, MINUTE_MS } from '@site-inspection/domain/clock';
import type supertest from 'supertest';
import { describe, expect, test } from 'vitest';
import type { ShareLink } from '@site-inspection/domain/api/links';
import { createLink, createPreview, createVisitor, revokeLink, submitPassword } from '../support/link-factories';
import {
  createIssue,
  createOwnedProject,
  createUploadedPhoto,
  createUploadedReport,
} from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pushDelete } from '../support/sync-requests';
import type { TestMember } from '../support/test-users';

const PASSWORD = 'café gate';
const server = await startSuiteServer();

interface ProtectedLink {
  owner: TestMember;
  link: ShareLink;
  visitor: supertest.Agent;
}

async function createProtectedLink(): Promise<ProtectedLink> {
  const { owner, project } = await createOwnedProject(server);
  const link = await createLink(owner, project, { password: PASSWORD });
  return { owner, link, visitor: createVisitor(link) };
}

/** The link expires in one hour. `paths` has one path for each kind of page and file. */
async function createProtectedLinkWithFiles(): Promise<ProtectedLink & { paths: string[] }> {
  const { owner, project } = await createOwnedProject(server);
  await createIssue(owner, project);
  const photo = await createUploadedPhoto(owner, project);
  const report = await createUploadedReport(owner, project);
  const link = await createLink(owner, project, {
    password: PASSWORD,
    report_id: report.id,
    expires_at: server.clock.getTime() + HOUR_MS,
  });
  const paths = ['', '/issues/1', `/photos/${photo.id}/preview`, '/report.pdf', '/map.json', '/tiles/15/5623/13116'];
  return { owner, link, visitor: createVisitor(link), paths };
}

function getStatuses(visitor: supertest.Agent, paths: string[]): Promise<number[]> {
  return Promise.all(paths.map(async (path) => (await visitor.get(path)).status));
}

function submitWrongPasswords(visitor: supertest.Agent, attemptCount: number): Promise<supertest.Response[]> {
  return Promise.all(Array.from({ length: attemptCount }, () => submitPassword(visitor, 'wrong')));
}

describe.each([
  ['revoked', ({ owner, link }: ProtectedLink) => revokeLink(owner, link)],
  ['expired', () => Promise.resolve(server.clock.advanceTime(HOUR_MS))],
  ['deleted with its project', ({ owner, link }: ProtectedLink) => pushDelete(owner, 'projects', link.project_id)],
])('a link that is %s', (_description, deactivateLink) => {
  test('gives the same page as an unknown link', async () => {
    const protectedLink = await createProtectedLinkWithFiles();
    const unknownResponse = await createVisitor(server).get(`/l/${'a'.repeat(32)}`);

    await deactivateLink(protectedLink);

    expect(await protectedLink.visitor.get('')).toMatchObject({ status: 404, text: unknownResponse.text });
  });

  test('stops its pages and files for a visitor who had unlocked it', async () => {
    const protectedLink = await createProtectedLinkWithFiles();
    const { visitor, paths } = protectedLink;
    await submitPassword(visitor, PASSWORD);
    expect(await getStatuses(visitor, paths)).toEqual([200, 200, 200, 200, 200, 200]);

    await deactivateLink(protectedLink);

    expect(await getStatuses(visitor, paths)).toEqual([404, 404, 404, 404, 404, 404]);
  });
});

test.each(['a'.repeat(32), 'short', '%00', 'a.b.c'])('the token %s gives "Link unavailable"', async (token) => {
  const response = await createVisitor(server).get(`/l/${token}`);

  expect(response).toMatchObject({ status: 404, text: expect.stringContaining('Link unavailable') });
});

describe('the password', () => {
  test("hides the project's, the workspace's and the link's names", async () => {
    const { visitor } = await createProtectedLink();

    const response = await visitor.get('').expect(/Password required/);

    expect(response.text).not.toMatch(/Dock Repair|North Yard|Port engineer/);
  });

  test('protects every file', async () => {
    const { visitor, paths } = await createProtectedLinkWithFiles();

    expect(await getStatuses(visitor, paths.slice(2))).toEqual([403, 403, 403, 403]);
  });

  test.each([PASSWORD, ` ${PASSWORD} `, 'cafe\u0301 gate'])('unlocks the page when typed as %j', async (password) => {
    const { visitor } = await createProtectedLink();

    await submitPassword(visitor, password).expect(303);

    expect((await visitor.get('')).text).toContain('Dock Repair');
  });

  test('says how many tries remain after a wrong one', async () => {
    const { visitor } = await createProtectedLink();

    expect((await submitPassword(visitor, 'wrong')).text).toContain('Wrong password. You have 4 tries left.');
  });

  test.each([
    ['/issues/12', '/issues/12'],
    ['/../../elsewhere', ''],
  ])('with return_path %s redirects to "%s" under the link', async (returnPath, expectedPath) => {
    const { link, visitor } = await createProtectedLink();

    const response = await submitPassword(visitor, PASSWORD).send({ return_path: returnPath });

    expect(server.url + response.headers.location).toBe(link.url + expectedPath);
  });

  test('of one link does not unlock another', async () => {
    const [cookie = ''] =
      (await submitPassword((await createProtectedLink()).visitor, PASSWORD).expect(303)).get('Set-Cookie') ?? [];
    const { visitor } = await createProtectedLink();

    expect((await visitor.get('').set('Cookie', cookie)).text).toContain('Password required');
  });

  test('is required again after 12 hours', async () => {
    const { visitor } = await createProtectedLink();
    await submitPassword(visitor, PASSWORD).expect(303);

    server.clock.advanceTime(12 * HOUR_MS);

    expect((await visitor.get('')).text).toContain('Password required');
  });
});

describe('the lockout', () => {
  test('lets 5 of 50 parallel guesses be checked', async () => {
    const { visitor } = await createProtectedLink();

    const responses = await submitWrongPasswords(visitor, 50);

    expect(responses.filter(({ status }) => status === 403)).toHaveLength(5);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(45);
  });

  test('does not start if the fifth attempt is correct', async () => {
    const { link, visitor } = await createProtectedLink();
    await submitWrongPasswords(visitor, 4);

    await submitPassword(visitor, PASSWORD).expect(303);

    expect((await submitPassword(createVisitor(link), PASSWORD)).status).toBe(303);
  });

  test('rejects the correct password from another user agent at the same address', async () => {
    const { visitor } = await createProtectedLink();
    await submitWrongPasswords(visitor, 5);

    const response = await submitPassword(visitor, PASSWORD).set('User-Agent', 'Other');

    expect(response).toMatchObject({ status: 429, text: expect.stringContaining('Try again in 15 minutes') });
  });

  test('does not apply to another address', async () => {
    const { link, visitor } = await createProtectedLink();
    await submitWrongPasswords(visitor, 5);

    expect((await submitPassword(createVisitor(link, '203.0.113.8'), PASSWORD)).status).toBe(303);
  });

  test('does not apply to another link', async () => {
    await submitWrongPasswords((await createProtectedLink()).visitor, 5);

    expect((await submitPassword((await createProtectedLink()).visitor, PASSWORD)).status).toBe(303);
  });

  test('lasts 15 minutes from the fifth attempt', async () => {
    const { visitor } = await createProtectedLink();
    await submitWrongPasswords(visitor, 4);
    server.clock.advanceTime(10 * MINUTE_MS);
    await submitWrongPasswords(visitor, 1);

    server.clock.advanceTime(14 * MINUTE_MS);
    const earlyResponse = await submitPassword(visitor, PASSWORD);
    server.clock.advanceTime(MINUTE_MS);
    const lateResponse = await submitPassword(visitor, PASSWORD);

    expect([earlyResponse.status, lateResponse.status]).toEqual([429, 303]);
  });
});

describe('a preview', () => {
  test('serves the pages and files without the password', async () => {
    const { owner, link, paths } = await createProtectedLinkWithFiles();

    const visitor = createVisitor(await createPreview(owner, link));

    expect(await getStatuses(visitor, paths)).toEqual([200, 200, 200, 200, 200, 200]);
  });

  test('ends after 30 minutes', async () => {
    const { owner, link } = await createProtectedLink();
    const visitor = createVisitor(await createPreview(owner, link));

    server.clock.advanceTime(30 * MINUTE_MS);

    expect((await visitor.get('')).status).toBe(404);
  });

  test('ends when the link is revoked', async () => {
    const { owner, link } = await createProtectedLink();
    const visitor = createVisitor(await createPreview(owner, link));

    await revokeLink(owner, link);

    expect((await visitor.get('')).status).toBe(404);
  });
});
