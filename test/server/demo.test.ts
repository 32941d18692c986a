import path from 'node:path';
import { projectToPixel, TILE_SIZE } from '@site-inspection/domain/tile-math';
import { listLinks } from '@site-inspection/server/src/features/links/link-rows';
import sharp from 'sharp';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../dev/server/demo/demo-accounts';
import { loadDemoAssets } from '../../dev/server/demo/demo-assets';
import { loadDemo } from '../../dev/server/demo/load-demo';
import { startSuiteServer } from '../support/suite-server';
import { startTestServer, stopTestServer } from '../support/test-server';

const server = await startSuiteServer();
const { database } = server.context;
const assets = await loadDemoAssets({ cacheDirectory: path.join(server.mediaDirectory, 'demo-cache') });
await loadDemo(server.context, assets);

test.each(Object.values(DEMO_ACCOUNTS))('signs in $email with a verified address', async ({ email }) => {
  const response = await supertest(server.url).post('/auth/sign-in').send({ email, password: DEMO_PASSWORD });

  expect(response.body.user).toMatchObject({ email, email_verified: true });
});

test('adds nothing on a second load', async () => {
  await loadDemo(server.context, assets);

  expect(await database('projects').orderBy('name').pluck('name')).toEqual([
    'Dock Repair',
    'Gate Road Resurfacing',
    'Warehouse 4',
    'Yard Maintenance',
  ]);
});

test('a failed load stores no account', async () => {
  const emptyServer = await startTestServer();
  onTestFinished(() => stopTestServer(emptyServer));
  const images = { ...assets.images, wallCrack: { ...assets.images.wallCrack, path: 'missing.jpg' } };

  await expect(loadDemo(emptyServer.context, { ...assets, images })).rejects.toThrow('missing.jpg');

  expect(await emptyServer.context.database('users')).toEqual([]);
});

test('uploads a file for every photo', async () => {
  expect(await database('photos').whereNull('media_url')).toEqual([]);
});

test('serves a full tile at the site center', async () => {
  const { x, y } = projectToPixel(assets.siteCenter, 15);

  const tile = await assets.tileSource.fetchTile({ z: 15, x: Math.floor(x / TILE_SIZE), y: Math.floor(y / TILE_SIZE) });

  expect(await sharp(tile ?? undefined).metadata()).toMatchObject({ format: 'jpeg', width: 256, height: 256 });
});

test('creates a link in every state', async () => {
  const project = await database('projects').where({ name: 'Dock Repair' }).first();

  expect(await listLinks(server.context, { project_id: project.id })).toMatchObject([
    { status: 'active', open_count: 0 },
    { status: 'active', has_password: true },
    { status: 'revoked' },
    { status: 'expired' },
    { status: 'active', open_count: 74 },
  ]);
});
