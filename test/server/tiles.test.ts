import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { formatTilePath } from '@site-inspection/domain/tile-math';
import { listPackTiles } from '@site-inspection/domain/tile-pack';
import { createHttpTileSource } from '@site-inspection/server/src/adapters/http-tile-source';
import { afterAll, expect, test } from 'vitest';
import { createProject } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { createJpeg } from '../support/test-images';
import { createOwner } from '../support/test-users';

type SourceHandler = (response: ServerResponse) => unknown;

const tileJpeg = await createJpeg({ width: 256, height: 256 });
const requestedUrls: string[] = [];
const queuedHandlers: SourceHandler[] = [];
const source = createServer((request, response) => {
  requestedUrls.push(String(request.url));
  const handleRequest = queuedHandlers.shift();
  if (handleRequest) handleRequest(response);
  else response.end(tileJpeg);
}).listen(0, '127.0.0.1');
await once(source, 'listening');
afterAll(() => void source.close().closeAllConnections());

const sourceUrl = `http://127.0.0.1:${(source.address() as AddressInfo).port}`;
const sourceOptions = { attribution: 'Test', maxZoom: 18, timeoutMs: 2000 };
const server = await startSuiteServer({
  tileSource: createHttpTileSource({ urlTemplate: `${sourceUrl}/{z}/{x}/{y}?key=SECRET_KEY`, ...sourceOptions }),
});
const owner = await createOwner(server);
const project = await createProject(owner);
const uncachedTileUrls = listPackTiles(project, 18).map(
  (tile) => `/projects/${project.id}/tiles/${formatTilePath(tile)}`,
);

function takeUncachedTileUrl(): string {
  return String(uncachedTileUrls.pop());
}

const FAILURES: [string, SourceHandler][] = [
  ['never answers', () => undefined],
  ['is rate-limited', (response) => response.writeHead(429).end('SECRET_KEY is over its quota')],
  ['answers 200 with HTML', (response) => response.end('<html>Invalid key SECRET_KEY</html>')],
  ['answers 200 with half an image', (response) => response.end(tileJpeg.subarray(0, tileJpeg.length - 200))],
];

test('rejects a member of another workspace', async () => {
  const outsider = await createOwner(server);

  const response = await outsider.http.get(takeUncachedTileUrl());

  expect(response.status).toBe(403);
});

test("rejects a tile outside the project's area", async () => {
  const response = await owner.http.get(`/projects/${project.id}/tiles/18/1/1`);

  expect(response.status).toBe(404);
});

test('requests a tile from the source only once', async () => {
  const url = takeUncachedTileUrl();
  requestedUrls.length = 0;

  await owner.http.get(url).expect('Content-Type', 'image/jpeg');
  await owner.http.get(url).expect('Content-Type', 'image/jpeg');

  expect(requestedUrls).toHaveLength(1);
});

test('answers 404 when the source has no such tile', async () => {
  queuedHandlers.push((response) => response.writeHead(404).end());

  const response = await owner.http.get(takeUncachedTileUrl());

  expect(response.status).toBe(404);
});

test.each(FAILURES)('reports a source that %s without revealing its key', async (_description, handleRequest) => {
  queuedHandlers.push(handleRequest);

  const response = await owner.http.get(takeUncachedTileUrl());

  expect(response.body).toMatchObject({ error: { code: 'tile_source_unavailable' } });
  expect(response.text).not.toContain('SECRET_KEY');
});

test.each(FAILURES.slice(1))('caches nothing from a source that %s', async (_description, handleRequest) => {
  const url = takeUncachedTileUrl();
  queuedHandlers.push(handleRequest);
  await owner.http.get(url).expect(502);

  const response = await owner.http.get(url);

  expect(response.status).toBe(200);
});

test('expands {bbox-epsg-3857}', async () => {
  const tileSource = createHttpTileSource({
    urlTemplate: `${sourceUrl}/export?bbox={bbox-epsg-3857}`,
    ...sourceOptions,
  });

  await tileSource.fetchTile({ z: 1, x: 1, y: 0 });

  expect(requestedUrls.at(-1)).toBe('/export?bbox=0,0,20037508.342789244,20037508.342789244');
});
