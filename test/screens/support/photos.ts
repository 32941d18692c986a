import { randomUUID } from 'node:crypto';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { Project } from '@site-inspection/domain/records/project';
import { screen } from '@testing-library/react-native';
import type { FakeDeviceState } from '../../../dev/stand-ins/fake-device';
import { pullRecords } from '../../support/sync-requests';
import { createJpeg } from '../../support/test-images';
import { getClient, launchApp, type TestApp, waitUntilSynced } from './app';
import { findControl, pressControl } from './interactions';
import type { TestSite } from './server';

export function openGallery(site: TestSite, device?: Partial<FakeDeviceState>): Promise<TestApp> {
  return launchApp({ user: site.owner, url: `${site.projectPath}/gallery`, device });
}

export function openCamera(): Promise<void> {
  return pressControl(/^(Open camera|Take the first photo)$/);
}

/** Presses the shutter of a newly opened camera `count` times, and waits until every shot is saved. */
export async function takePhotos(count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) await pressControl('Take photo');
  await findControl(`Last photo, ${count} taken`);
}

/** Saves a photo without opening the camera. */
export async function savePhoto(app: TestApp, project: Project): Promise<void> {
  const { files, createUuid, clock } = app.services;
  const id = createUuid();
  const sourceUri = `${files.cacheDirectory}${id}.jpg`;
  await files.writeBytes(sourceUri, await createJpeg());
  const fields = { project_id: project.id, taken_at: clock.getTime(), width: 800, height: 600 };
  await getClient(app).saveMedia({ table: 'photos', operation: 'create', id, sourceUri, fields });
}

/** Imports `files` from the empty gallery. */
export async function importFiles({ services }: TestApp, files: Buffer[]): Promise<void> {
  const uris = await Promise.all(
    files.map(async (bytes) => {
      const uri = services.files.cacheDirectory + randomUUID();
      await services.files.writeBytes(uri, bytes);
      return uri;
    }),
  );
  jest.mocked(services.photoLibrary.pickPhotos).mockResolvedValueOnce(uris);
  await pressControl('Import from library');
}

/** Waits for sync, then returns the server's photos, oldest first. */
export async function pullPhotos(app: TestApp, site: TestSite): Promise<Photo[]> {
  await waitUntilSynced(app);
  return (await pullRecords(site.owner, 'photos')).sort((a, b) => a.taken_at - b.taken_at);
}

export async function pullOnlyPhoto(app: TestApp, site: TestSite): Promise<Photo> {
  const [photo, ...otherPhotos] = await pullPhotos(app, site);
  if (!photo || otherPhotos.length > 0) throw new Error('the server does not have exactly 1 photo');
  return photo;
}

export async function downloadOriginal(site: TestSite, photo: Photo): Promise<Uint8Array> {
  return new Uint8Array((await site.owner.http.get(String(photo.media_url)).expect(200)).body as Buffer);
}

export function listUploadStates(app: TestApp): string[] {
  return Array.from(getClient(app).store.getState().uploads.values(), (upload) => upload.upload_state);
}

export function listHeadings(): unknown[] {
  return screen.getAllByRole('heading').map((heading): unknown => heading.children[0]);
}
