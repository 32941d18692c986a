import { act, waitFor } from '@testing-library/react-native';
import { pullRecords } from '../support/sync-requests';
import { type TestMember } from '../support/test-users';
import { getClient, launchApp, setOnline, type TestApp, waitUntilSynced } from './support/app';
import { findText, pressControl } from './support/interactions';
import { savePhoto } from './support/photos';
import { addMember, changeRole, createSite, type TestSite } from './support/server';

async function openWithPendingPhoto(url: string): Promise<void> {
  const site = await createSite();
  const app = await launchApp({ user: site.owner, url });
  setOnline(app, false);
  await savePhoto(app, site.project);
}

/** An Editor takes a photo offline and is demoted before reconnecting. */
async function openWithRejectedPhoto(
  site: TestSite,
  url = '/sync-status',
): Promise<{ app: TestApp; editor: TestMember }> {
  const editor = await addMember(site.owner, 'editor');
  const app = await launchApp({ user: editor, url });
  setOnline(app, false);
  await savePhoto(app, site.project);
  await changeRole(site.owner, editor, 'viewer');
  setOnline(app, true);
  return { app, editor };
}

test('the banner opens the reason that an item waits', async () => {
  await openWithPendingPhoto('/');

  await pressControl(/1 pending/);

  expect(await findText('Waiting for a connection')).toBeVisible();
});

test('with Wi-Fi only, a photo waits on cellular and says why', async () => {
  const site = await createSite();
  const app = await launchApp({ user: site.owner, url: '/sync-status' });
  act(() => app.services.network.setConnectionType('cellular'));
  await pressControl(/^Upload on Wi-Fi only/);

  await savePhoto(app, site.project);

  expect(await findText(/Uploads wait for Wi-Fi/)).toBeVisible();
});

test('"Retry now" with no connection says so', async () => {
  await openWithPendingPhoto('/sync-status');

  await pressControl('Retry now');

  expect(await findText(/^No connection/)).toBeVisible();
});

test('a permission error rolls the photo back and shows a toast', async () => {
  const site = await createSite();

  await openWithRejectedPhoto(site, `${site.projectPath}/gallery`);

  await findText(/^Not sent\. Your role doesn’t allow this/);
  expect(await findText('No photos yet')).toBeVisible();
});

test('"Try again" sends a rejected photo once the role allows it', async () => {
  const site = await createSite();
  const { editor } = await openWithRejectedPhoto(site, '/');
  await pressControl(/1 not sent/);
  await changeRole(site.owner, editor, 'editor');

  await pressControl('Try again');

  await findText('All changes saved');
  expect(await pullRecords(site.owner, 'photos')).toMatchObject([{ sha256: expect.any(String) }]);
});

test.each([
  { taps: ['New photo', 'Share'], fileName: 'New photo.jpg' },
  { taps: ['More', 'Share 1 photo'], fileName: 'Photo 1.jpg' },
])("$taps shares a rejected photo's file", async ({ taps, fileName }) => {
  const { app } = await openWithRejectedPhoto(await createSite());

  for (const name of taps) await pressControl(name);

  await waitFor(() =>
    expect(app.services.share.shareFiles).toHaveBeenCalledWith([{ uri: expect.any(String), fileName }], 'image/jpeg'),
  );
});

test('"Discard all" empties "Not sent"', async () => {
  await openWithRejectedPhoto(await createSite());

  for (const name of ['More', 'Discard all', 'Discard']) await pressControl(name);

  expect(await findText('All changes saved')).toBeVisible();
});

test('"Free up space" removes only originals that the server has', async () => {
  const site = await createSite();
  const app = await launchApp({ user: site.owner, url: '/sync-status' });
  await savePhoto(app, site.project);
  await waitUntilSynced(app);
  await getClient(app).syncNow();
  setOnline(app, false);
  await savePhoto(app, site.project);

  for (const name of ['Free up space', 'Remove from this phone']) await pressControl(name);

  await findText('No uploaded originals are on this phone');
  expect([...getClient(app).store.getState().uploads.values()]).toMatchObject([{ upload_state: 'pending' }]);
});
