import { formatCaptureTime } from '@site-inspection/domain/dates';
import { readMetadata } from '@site-inspection/mobile/src/exif/read-metadata';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeDeviceState } from '../../dev/stand-ins/fake-device';
import { createIssue, createPhase, createPhoto, SITE_CENTER } from '../support/record-factories';
import { pullRecords } from '../support/sync-requests';
import { launchApp, restartApp, setOnline, type TestApp, waitUntilSynced } from './support/app';
import { countTaps, fillField, findControl, findText, pressControl } from './support/interactions';
import {
  downloadOriginal,
  listHeadings,
  listUploadStates,
  openCamera,
  openGallery,
  pullOnlyPhoto,
  pullPhotos,
  takePhotos,
} from './support/photos';
import { addMember, createSite, type TestSite } from './support/server';

let site: TestSite;
beforeEach(async () => {
  site = await createSite();
});

function launchCamera(device?: Partial<FakeDeviceState>): Promise<TestApp> {
  return launchApp({ user: site.owner, url: `${site.projectPath}/camera`, device });
}

async function createIssueFromLastShot(): Promise<void> {
  await pressControl('Issue');
  await pressControl('Crack');
  await pressControl('Save issue');
  await findControl('Add next photos to #1');
}

test('acceptance check 2: photo capture with location', async () => {
  const app = await openGallery(site);
  await openCamera();
  await findText('GPS ±4 m');
  const startTime = Date.now();

  await takePhotos(1);
  await pressControl('Done');

  const photo = await pullOnlyPhoto(app, site);
  expect(photo.taken_at).toBeGreaterThanOrEqual(startTime);
  expect(photo.taken_at).toBeLessThanOrEqual(Date.now());
  expect(listHeadings()).toEqual(['Dock Repair', 'Demolition', 'Today']);
  await pressControl(/^Photo, /);
  await findText(formatCaptureTime(photo));
  await findText('33.75600, −118.21300 ±4 m');
});

test('acceptance check 3: no location permission', async () => {
  await createPhoto(site.owner, site.project, { ...SITE_CENTER, taken_at: 0 });
  const app = await openGallery(site, { locationPermission: 'undetermined', promptAnswer: 'denied' });
  await openCamera();

  await takePhotos(1);
  await pressControl('Done');

  await findControl(/^Photo, .*No GPS/);
  await findText('No GPS');
  expect(await pullPhotos(app, site)).toMatchObject([SITE_CENTER, { lat: null, lng: null }]);
  await pressControl('Map');
  await findControl('1 photo');
  expect(screen.getAllByRole('button', { name: /^\d+ photos?$/ })).toHaveLength(1);
});

test('acceptance check 12: offline sync', async () => {
  const app = await openGallery(site);
  setOnline(app, false);
  await openCamera();
  await takePhotos(3);
  await pressControl('Done');
  await findText('3 pending');

  setOnline(app, true);

  await waitFor(() => expect(listUploadStates(app)).toEqual(['done', 'done', 'done']));
  await findText('All changes saved');
  expect((await pullPhotos(app, site)).filter((photo) => photo.media_url !== null)).toHaveLength(3);
});

test('10 photos in a row take 11 taps from the gallery', async () => {
  const app = await openGallery(site);

  const tapCount = await countTaps(async () => {
    await openCamera();
    await takePhotos(10);
  });

  expect(tapCount).toBe(11);
  expect(await pullPhotos(app, site)).toHaveLength(10);
});

test('a photo becomes an issue at its position and in its phase in 3 taps', async () => {
  const app = await launchCamera();
  await findText('GPS ±4 m');
  await takePhotos(1);

  const tapCount = await countTaps(createIssueFromLastShot);

  await waitUntilSynced(app);
  expect(tapCount).toBe(3);
  expect(await pullRecords(site.owner, 'issues')).toMatchObject([
    { title: 'Crack', lat: 33.756, lng: -118.213, phase_id: site.phase.id },
  ]);
});

test('links the next shots to the new issue on request', async () => {
  const app = await launchCamera();
  await findText('GPS ±4 m');
  await takePhotos(1);
  await createIssueFromLastShot();

  await pressControl('Add next photos to #1');
  await pressControl('Take photo');

  await findControl('Last photo, 2 taken');
  await waitUntilSynced(app);
  expect(await pullRecords(site.owner, 'issue_photos')).toHaveLength(2);
});

test('links the last shot to the new issue in 1 tap', async () => {
  const app = await launchCamera();
  await findText('GPS ±4 m');
  await takePhotos(1);
  await createIssueFromLastShot();
  await pressControl('Take photo');

  await pressControl('Add last photo to #1');

  await waitUntilSynced(app);
  expect(await pullRecords(site.owner, 'issue_photos')).toHaveLength(2);
});

test('a new issue links only the earlier shots that the user selects', async () => {
  const app = await launchCamera();
  await findText('GPS ±4 m');
  await takePhotos(3);

  for (const name of ['Issue', 'Link photo 2', 'Crack', 'Save issue']) await pressControl(name);

  await findControl('Add next photos to #1');
  const [, ...expectedPhotos] = await pullPhotos(app, site);
  const links = await pullRecords(site.owner, 'issue_photos');
  expect(new Set(links.map((link) => link.photo_id))).toEqual(new Set(expectedPhotos.map((photo) => photo.id)));
});

test('records the heading', async () => {
  const app = await launchCamera({ heading: 275 });
  await findText('GPS ±4 m');

  await takePhotos(1);

  expect(await pullOnlyPhoto(app, site)).toMatchObject({ heading: 275 });
});

test('links each shot to the issue of the route', async () => {
  const issue = await createIssue(site.owner, site.project);
  const app = await launchApp({ user: site.owner, url: `${site.projectPath}/camera?issueId=${issue.id}` });
  await findControl('Adding to #1');

  await takePhotos(2);

  await waitUntilSynced(app);
  expect(await pullRecords(site.owner, 'issue_photos')).toMatchObject([{ issue_id: issue.id }, { issue_id: issue.id }]);
});

test('saves a burst of shots that is followed at once by Done', async () => {
  const app = await openGallery(site);
  await openCamera();
  const [shutter, doneButton] = [await findControl('Take photo'), await findControl('Done')];

  for (const control of [shutter, shutter, shutter, doneButton]) fireEvent.press(control);

  await findControl('Open camera');
  expect(await pullPhotos(app, site)).toHaveLength(3);
});

test('the uploaded original has the position in its EXIF data', async () => {
  const app = await launchCamera({ position: { lat: -34.611, lng: -58.363, accuracyM: 4 } });
  await findText('GPS ±4 m');

  await takePhotos(1);

  const { position } = await readMetadata(await downloadOriginal(site, await pullOnlyPhoto(app, site)));
  expect(position).toMatchObject({ lat: expect.closeTo(-34.611, 5), lng: expect.closeTo(-58.363, 5) });
});

test('says that the photo was not saved when a write fails', async () => {
  const app = await launchCamera();
  jest.spyOn(app.services.files, 'moveFile').mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Take photo');

  await findText('Photo not saved');
  expect(screen.queryByText('Saved')).toBeNull();
});

test('stays open when a shot fails after Done was pressed', async () => {
  const app = await openGallery(site);
  await openCamera();
  const controls = [await findControl('Take photo'), await findControl('Done')];
  jest.spyOn(app.services.files, 'moveFile').mockRejectedValue(new Error('ENOSPC'));

  for (const control of controls) fireEvent.press(control);

  expect(await findText('Photo not saved')).toBeVisible();
});

test.each([
  { device: { freeByteCount: 180e6 }, text: 'Storage low · 180 MB left' },
  { device: { position: null }, text: 'Locating…' },
  { device: { position: { ...SITE_CENTER, accuracyM: 65 } }, text: 'Weak GPS ±65 m' },
])('shows "$text" and still takes the photo', async ({ device, text }) => {
  const app = await launchCamera(device);
  await findText(text);

  await takePhotos(1);

  expect(await pullPhotos(app, site)).toHaveLength(1);
});

test('offers the settings when the camera permission is denied', async () => {
  const app = await launchCamera({ cameraPermission: 'undetermined', promptAnswer: 'denied' });
  await pressControl('Continue');

  await pressControl('Open settings');

  expect(app.services.openSettings).toHaveBeenCalledTimes(1);
});

test('a viewer cannot open the camera by its URL', async () => {
  await launchApp({ user: await addMember(site.owner, 'viewer'), url: `${site.projectPath}/camera` });

  expect(await findText('Not available for your role')).toBeVisible();
});

test.each([
  { control: 'Flash off', expectedProps: { flash: 'auto' } },
  { control: 'Zoom: 1×', expectedProps: { zoom: 0.4 } },
])('pressing "$control" passes $expectedProps to the camera', async ({ control, expectedProps }) => {
  await launchCamera();

  await pressControl(control);

  expect(screen.getByTestId('viewfinder').props).toMatchObject(expectedProps);
});

test('remembers the phase and the location label after a restart', async () => {
  const survey = await createPhase(site.owner, site.project, 'Survey', 1);
  const app = await launchCamera();
  await pressControl('Phase: Demolition');
  await pressControl('Survey');
  await pressControl('Location: none');
  await fillField('Location', 'Berth 2');
  await pressControl('Save');
  await findControl('Location: Berth 2');

  await restartApp(app, `${site.projectPath}/camera`);
  await takePhotos(1);

  expect(await pullOnlyPhoto(app, site)).toMatchObject({ phase_id: survey.id, location_label: 'Berth 2' });
});

test('applies a changed phase to the last shot on request', async () => {
  const app = await launchCamera();
  await takePhotos(1);

  await pressControl('Phase: Demolition');
  await pressControl('No phase');
  await pressControl('Apply to last photo');

  expect(await pullOnlyPhoto(app, site)).toMatchObject({ phase_id: null });
});

test('captions the last shot', async () => {
  const app = await launchCamera();
  await takePhotos(2);

  await pressControl('Caption');
  await fillField('Caption', ' Spalling at C4 ');
  await pressControl('Save');

  expect(await pullPhotos(app, site)).toMatchObject([{ caption: '' }, { caption: 'Spalling at C4' }]);
});

test("the project's stack refuses the iOS back swipe while the camera is open", async () => {
  await openGallery(site);

  await openCamera();

  await findControl('Take photo');
  const projectScreen = screen.UNSAFE_root.find(
    ({ type, props }) => String(type) === 'RNSScreen' && String(props.screenId).startsWith('projects/[projectId]'),
  );
  expect(projectScreen.props.gestureEnabled).toBe(false);
});
