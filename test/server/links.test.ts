import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@site-inspection/domain/clock';
import { linkExpiryWorker } from '@site-inspection/server/src/features/links/expiry-job';
import { describe, expect, test } from 'vitest';
import { createLink, getLinkDetail, postLink, revokeLink } from '../support/link-factories';
import {
  createIssue,
  createOwnedProject,
  createPhase,
  createProject,
  createUploadedReport,
} from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pullPage } from '../support/sync-requests';
import { createProjectWithMembers, setPlan } from '../support/team-factories';

const server = await startSuiteServer();
const team = await createProjectWithMembers(server);
const teamLink = await createLink(team.manager, team.project);

test('a pull contains no link token', async () => {
  expect(JSON.stringify(await pullPage(team.editor))).not.toContain(teamLink.url.slice(-32));
});

describe('creating a link', () => {
  test('gives a URL with a token of 32 letters and digits', () => {
    expect(teamLink.url.replace(server.url, '')).toMatch(/^\/l\/[A-Za-z0-9]{32}$/);
  });

  test('sets the expiry to 30 days by default', () => {
    expect(teamLink.expires_at).toBe(teamLink.created_at + 30 * DAY_MS);
  });

  test('starts with no opens', () => {
    expect(teamLink).toMatchObject({ status: 'active', open_count: 0, last_opened_at: null });
  });

  test('sets no expiry for a null expires_at', async () => {
    const { owner, project } = await createOwnedProject(server);

    expect(await createLink(owner, project, { expires_at: null })).toMatchObject({ expires_at: null });
  });

  test('returns only the presence of the password', async () => {
    const { owner, project } = await createOwnedProject(server);

    const response = await postLink(owner, project, { password: 'harbour gate' });

    expect(response.body.has_password).toBe(true);
    expect(response.text).not.toMatch(/harbour gate|password_hash/);
  });

  test.each([
    ['a blank name', { name: '  ' }],
    ['an expiry in the past', { expires_at: 1000 }],
    ['a blank password', { password: '      ' }],
    ['a report link with no report', { kind: 'report' as const }],
  ])('rejects %s', async (_description, fields) => {
    const response = await postLink(team.manager, team.project, fields);

    expect(response.body.error.code).toBe('invalid_input');
  });

  test('rejects an unknown project', async () => {
    expect((await postLink(team.manager, { id: randomUUID() })).status).toBe(404);
  });
});

describe('a reference to another project', async () => {
  const otherProject = await createProject(team.owner);

  test.each([
    ['phase', { phase_ids: [(await createPhase(team.owner, otherProject)).id] }],
    ['issue', { issue_ids: [(await createIssue(team.owner, otherProject)).id] }],
    ['report', { report_id: (await createUploadedReport(team.owner, otherProject)).id }],
  ])('is rejected for its %s', async (_description, fields) => {
    const response = await postLink(team.manager, team.project, fields);

    expect(response.body.error.code).toBe('invalid_reference');
  });
});

describe('the link limit', () => {
  test('lets 3 of 10 parallel requests succeed on the free plan', async () => {
    const { owner, project } = await createOwnedProject(server);

    const responses = await Promise.all(Array.from({ length: 10 }, () => postLink(owner, project)));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(3);
    expect(responses.filter(({ body }) => body.error?.code === 'link_limit')).toHaveLength(7);
  });

  test('does not count a revoked link', async () => {
    const { owner, project } = await createOwnedProject(server);
    const [link] = await Promise.all([
      createLink(owner, project),
      createLink(owner, project),
      createLink(owner, project),
    ]);

    await revokeLink(owner, link);

    expect((await postLink(owner, project)).status).toBe(200);
  });

  test('does not count expired links', async () => {
    const { owner, project } = await createOwnedProject(server);
    const fields = { expires_at: server.clock.getTime() + MINUTE_MS };
    await Promise.all(Array.from({ length: 3 }, () => createLink(owner, project, fields)));

    server.clock.advanceTime(MINUTE_MS);

    expect((await postLink(owner, project)).status).toBe(200);
  });

  test('does not apply to Pro', async () => {
    const { owner, project } = await createOwnedProject(server);
    await Promise.all(Array.from({ length: 3 }, () => createLink(owner, project)));

    await setPlan(server, owner, 'pro');

    expect((await postLink(owner, project)).status).toBe(200);
  });
});

test("lists only the project's links, newest first", async () => {
  const { owner, project } = await createOwnedProject(server);
  await createLink(owner, project, { name: 'First' });
  await createLink(owner, await createProject(owner), { name: 'Other project' });
  await createLink(owner, project, { name: 'Second' });

  const response = await owner.http.get(`/projects/${project.id}/links`);

  expect(response.body.links).toMatchObject([{ name: 'Second' }, { name: 'First' }]);
});

test('revoking a link twice succeeds', async () => {
  const link = await createLink(team.manager, team.project);
  await revokeLink(team.manager, link);

  expect(await revokeLink(team.manager, link)).toMatchObject({ revoked: true, status: 'revoked' });
});

test('reports a link as expired before the nightly job runs', async () => {
  const { owner, project } = await createOwnedProject(server);
  const link = await createLink(owner, project, { expires_at: server.clock.getTime() + MINUTE_MS });

  server.clock.advanceTime(MINUTE_MS);

  expect((await getLinkDetail(owner, link)).status).toBe('expired');
});

describe('the expiry job', () => {
  test('is scheduled nightly in pg-boss', async () => {
    const schedules = await server.context.database('pgboss.schedule').where({ name: 'expire-links' });

    expect(schedules).toMatchObject([{ cron: '0 3 * * *' }]);
  });

  test('marks only the links that are past their expiry', async () => {
    const { owner, project } = await createOwnedProject(server);
    await createLink(owner, project, { name: 'Past', expires_at: server.clock.getTime() + MINUTE_MS });
    await createLink(owner, project, { name: 'Future' });
    await createLink(owner, project, { name: 'Never', expires_at: null });
    server.clock.advanceTime(MINUTE_MS);

    await linkExpiryWorker.runJob(server.context, {});

    const expiredLinks = await server.context.database('share_links').where({ project_id: project.id, expired: true });
    expect(expiredLinks).toMatchObject([{ name: 'Past' }]);
  });
});
