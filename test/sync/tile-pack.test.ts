import { AppError, type ErrorCode } from '@site-inspection/domain/errors';
import type { Project } from '@site-inspection/domain/records/project';
import type { PackArea } from '@site-inspection/domain/tile-pack';
import { TilePackStore } from '@site-inspection/mobile/src/features/map/tile-pack-store';
import { getProjectDirectoryUri } from '@site-inspection/mobile/src/sync/media-paths';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { restartPhone, type TestPhone } from '../support/phone-runtime';
import { createProject } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pushUpdate } from '../support/sync-requests';
import { createJpeg } from '../support/test-images';
import { goOffline, startPhone } from '../support/test-phone';
import { createOwner, type TestMember } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const SOURCE_INFO = { source_id: 'first', attribution: 'Test imagery', max_zoom: 15 };
const TILE_PATHS = [
  '12/702/1639',
  '12/703/1639',
  '13/1405/3279',
  '13/1406/3279',
  '14/2811/6558',
  '14/2812/6558',
  '15/5623/13116',
  '15/5624/13116',
];
const CENTER_TILE = { z: 15, x: 5623, y: 13116 };

const tileJpeg = await createJpeg({ width: 256, height: 256 });
const tileSource = { info: SOURCE_INFO, fetchTile: () => Promise.resolve(tileJpeg) };
const server = await startSuiteServer({ tileSource });

beforeEach(() => {
  tileSource.info = SOURCE_INFO;
});

async function loadPack(phone: TestPhone, project: Project): Promise<TilePackStore> {
  const pack = new TilePackStore(phone.client, project.id);
  onTestFinished(() => pack.pauseDownload());
  await pack.loadManifest();
  return pack;
}

async function createPack(): Promise<{ phone: TestPhone; owner: TestMember; project: Project; pack: TilePackStore }> {
  const owner = await createOwner(server);
  const project = await createProject(owner, { tile_radius_m: 100 });
  const phone = await startPhone(server, owner);
  return { phone, owner, project, pack: await loadPack(phone, project) };
}

/** Resolves when one attempt has ended: `loadManifest` queues behind it. */
async function attemptDownload(pack: TilePackStore, area: PackArea): Promise<void> {
  pack.startDownload(area);
  await pack.loadManifest();
  pack.stopDownload();
}

/** Makes the phone's requests for the tiles whose path matches `pattern` fail with `code`. */
function failTiles({ client: { api } }: TestPhone, pattern: RegExp, code: ErrorCode): { mockRestore: () => void } {
  const fetchJpeg = api.fetchJpeg.bind(api);
  return vi
    .spyOn(api, 'fetchJpeg')
    .mockImplementation((path, signal) =>
      pattern.test(path) ? Promise.reject(new AppError(code, `${path} failed`)) : fetchJpeg(path, signal),
    );
}

async function listStoredPaths(
  { services, client }: TestPhone,
  project: Project,
  sourceId = 'first',
): Promise<string[]> {
  return (await services.files.listFiles(`${getProjectDirectoryUri(client, project.id)}tiles/${sourceId}/`)).sort();
}

test('stores every tile of the area as {z}/{x}/{y}', async () => {
  const { phone, project, pack } = await createPack();

  await attemptDownload(pack, project);

  expect(await listStoredPaths(phone, project)).toEqual(TILE_PATHS);
});

test('resumes after a restart with only the missing tiles', async () => {
  const { phone, project, pack } = await createPack();
  failTiles(phone, /tiles\/15\//, 'network_unavailable');
  await attemptDownload(pack, project);
  await restartPhone(phone);
  const fetchSpy = vi.spyOn(phone.client.api, 'fetchJpeg');

  await attemptDownload(await loadPack(phone, project), project);

  expect(fetchSpy.mock.calls.map(([path]) => path.split('/tiles/')[1])).toEqual(['15/5623/13116', '15/5624/13116']);
});

test('retries a failed download automatically', async () => {
  const { phone, project, pack } = await createPack();
  const failure = failTiles(phone, /tiles/, 'service_unavailable');
  pack.startDownload(project);
  await waitUntil(() => pack.store.getState().errorCode);

  failure.mockRestore();

  await waitUntil(() => pack.store.getState().completedArea);
  expect(await listStoredPaths(phone, project)).toEqual(TILE_PATHS);
});

test('completes although the source has no tile at one position', async () => {
  const { phone, project, pack } = await createPack();
  failTiles(phone, /15\/5623/, 'not_found');

  await attemptDownload(pack, project);

  expect(pack.store.getState()).toMatchObject({ completedArea: { tile_radius_m: 100 }, errorCode: null });
});

test('a tile that the source fails on does not block the others', async () => {
  const { phone, project, pack } = await createPack();
  failTiles(phone, /12\/702/, 'tile_source_unavailable');

  await attemptDownload(pack, project);

  expect(await listStoredPaths(phone, project)).toEqual(TILE_PATHS.slice(1));
});

test('a moved site center replaces the tiles of the previous area', async () => {
  const { phone, owner, project, pack } = await createPack();
  await attemptDownload(pack, project);
  const center = { center_lat: 51.5072, center_lng: -0.1276 };
  await pushUpdate(owner, 'projects', project.id, center);

  await attemptDownload(pack, { ...project, ...center });

  const storedPaths = await listStoredPaths(phone, project);
  expect(storedPaths).toContain('15/16372/10896');
  expect(storedPaths.filter((path) => TILE_PATHS.includes(path))).toEqual([]);
});

test('a new tile source replaces the previous one', async () => {
  const { phone, project, pack } = await createPack();
  await attemptDownload(pack, project);
  tileSource.info = { ...SOURCE_INFO, source_id: 'second' };

  await attemptDownload(pack, project);

  expect(await listStoredPaths(phone, project, 'second')).toEqual(TILE_PATHS);
  expect(await listStoredPaths(phone, project, 'first')).toEqual([]);
});

test('a complete pack stays readable while its replacement fails', async () => {
  const { phone, project, pack } = await createPack();
  await attemptDownload(pack, project);
  tileSource.info = { ...SOURCE_INFO, source_id: 'second' };
  failTiles(phone, /tiles\/15\//, 'network_unavailable');

  await attemptDownload(pack, project);

  expect(await pack.createTileReader(false)(CENTER_TILE)).toMatch(/^\/9j\//);
});

test('removal during a download leaves no file', async () => {
  const { phone, project, pack } = await createPack();
  pack.startDownload(project);
  await new Promise((resolve) => pack.store.subscribe(({ progress }) => progress?.byteCount && resolve(progress)));

  await pack.removePack();

  expect(await listStoredPaths(phone, project)).toEqual([]);
});

test('a tile reader fetches a tile that is not on the phone', async () => {
  const { pack } = await createPack();

  expect(await pack.createTileReader(true)(CENTER_TILE)).toMatch(/^\/9j\//);
});

test('a tile reader returns null when the server is unreachable', async () => {
  const { phone, pack } = await createPack();
  goOffline(phone);

  expect(await pack.createTileReader(true)(CENTER_TILE)).toBeNull();
});

test('a tile reader sends no request after a network failure', async () => {
  const { phone, pack } = await createPack();
  goOffline(phone);
  const fetchSpy = vi.spyOn(phone.client.api, 'fetchJpeg');
  const readTile = pack.createTileReader(true);
  await readTile(CENTER_TILE);

  await readTile({ ...CENTER_TILE, x: 5624 });

  expect(fetchSpy).toHaveBeenCalledTimes(1);
});
