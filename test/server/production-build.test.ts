import supertest from 'supertest';
import { beforeAll, expect, test } from 'vitest';
import { encodeFakePurchaseToken } from '../../dev/stand-ins/fake-purchase-token';
import { getOutcome } from '../support/outcomes';
import { buildProductionServer, spawnProductionServer, startProductionServer } from '../support/production-server';
import { createIssue, createPhase, createProject, createUploadedPhoto } from '../support/record-factories';
import { createJpeg } from '../support/test-images';
import { receiveMail } from '../support/test-mail';
import { subscribeSocket } from '../support/test-socket';
import { createOwner, TEST_PASSWORD } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

beforeAll(buildProductionServer);

test('serves the core contract, from sign-up to a revoked link', async () => {
  const server = await startProductionServer();
  const http = supertest(server.url);
  const jpeg = await createJpeg();

  await http.get('/health').expect(200);
  const owner = await createOwner(server);
  await http.post('/auth/sign-in').send({ email: owner.email, password: TEST_PASSWORD }).expect(200);
  await http.post('/auth/refresh').send({ refresh_token: owner.session.refresh_token }).expect(200);

  const project = await createProject(owner);
  const phase = await createPhase(owner, project);
  await createIssue(owner, project, { phase_id: phase.id });
  const photo = await createUploadedPhoto(owner, project, {}, jpeg);
  expect((await owner.http.get(String(photo.media_url))).body).toEqual(jpeg);
  await owner.http.get(`${photo.media_url}?size=thumbnail`).expect('Content-Type', 'image/jpeg');

  const { body: link } = await owner.http.post(`/projects/${project.id}/links`).send({
    kind: 'project',
    name: 'Client',
    phase_ids: [phase.id],
    issue_ids: null,
    show_measurements: false,
    password: 'harbor',
  });
  const linkPath = new URL(String(link.url)).pathname;
  const unlockResponse = await http.post(`${linkPath}/unlock`).type('form').send({ password: 'harbor' });
  await http
    .get(linkPath)
    .set('Cookie', unlockResponse.get('Set-Cookie') ?? [])
    .expect(200, /Cracked slab/);
  await owner.http.post(`/links/${link.id}/revoke`).expect(200);
  await http.get(linkPath).expect(/Link unavailable/);
});

test('mails a link on PUBLIC_URL over SMTP', async () => {
  const server = await startProductionServer();
  const email = 'mia@example.com';

  const { url } = await receiveMail(server, email, () => supertest(server.url).post('/auth/magic').send({ email }));

  expect(url).toMatch(/^https:\/\/inspections\.example\.com\/open\/auth-link\?token=[\w-]{43}$/);
});

test('never grants Pro without store credentials', async () => {
  const { http, workspaceId } = await createOwner(await startProductionServer());
  const purchaseToken = encodeFakePurchaseToken({
    subscriptionId: '1',
    productId: 'pro_monthly',
    workspaceId,
    state: 'active',
    expiresAt: 4_000_000_000_000,
    autoRenews: true,
  });

  const request = http
    .post(`/workspaces/${workspaceId}/purchases`)
    .send({ store: 'apple', purchase_token: purchaseToken });

  expect(await getOutcome(request)).toBe('purchases_unavailable');
  expect((await http.get(`/workspaces/${workspaceId}/plan`)).body).toMatchObject({
    plan: 'free',
    available_stores: [],
  });
});

test('exits with code 0 on SIGTERM while a socket is open', async () => {
  const server = await startProductionServer();
  const { receivedVersions } = await subscribeSocket(server, await createOwner(server));
  await waitUntil(() => receivedVersions[0]);

  server.child.kill('SIGTERM');

  expect(await server.exitCode).toBe(0);
  expect(server.getOutput()).not.toContain('"err"');
});

test('exits with code 1 and names a missing variable', async () => {
  const { exitCode, getOutput } = spawnProductionServer({});

  expect(await exitCode).toBe(1);
  expect(getOutput()).toContain('DATABASE_URL: is required');
});
