import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import sharp from 'sharp';
import { createIssue, createPhoto, linkPhoto } from '../support/record-factories';
import { pullRecords, pushDelete, pushUpdate } from '../support/sync-requests';
import { createJpeg } from '../support/test-images';
import { getClient, launchApp, waitUntilSynced } from './support/app';
import { takePhotoOnScreen } from './support/flows';
import { createTwoPhotos, deleteQuayWall, selectAllPhotos } from './support/gallery';
import { fillField, findControl, findText, pressControl } from './support/interactions';
import { importFiles, listHeadings, openGallery, pullOnlyPhoto, pullPhotos } from './support/photos';
import { addMember, createSite, type TestSite } from './support/server';

const SYDNEY_EXIF = {
  IFD2: { DateTimeOriginal: '2024:07:16 14:03:53', OffsetTimeOriginal: '+10:00' },
  IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '33/1 45/1 0/1', GPSLongitudeRef: 'E', GPSLongitude: '151/1 15/1 0/1' },
};

let site: TestSite;
beforeEach(async () => {
  site = await createSite();
});

describe('grid', () => {
  test('groups by phase and day, newest first', async () => {
    await createTwoPhotos(site);
    await openGallery(site);

    await findControl(/^Photo, Fender/);

    expect(listHeadings()).toEqual([
      'Dock Repair',
      'Demolition',
      'Wednesday 5 March 2025',
      'Survey',
      'Monday 3 March 2025',
    ]);
  });

  test('filters by phase', async () => {
    await createTwoPhotos(site);
    await openGallery(site);

    await pressControl('Survey');

    await waitFor(() => expect(screen.queryAllByLabelText(/^Photo, Quay wall/).length).toBe(0));
    await findControl(/^Photo, Fender/);
  });

  test('filters by date', async () => {
    await createTwoPhotos(site);
    await openGallery(site);

    for (const name of ['Any date', 'From: Any date', 'Pick a date']) await pressControl(name);
    await fillField('Date', '2025-03-04');
    await pressControl('Done');

    await findControl('From 4 Mar 2025');
    await waitFor(() => expect(screen.queryAllByLabelText(/^Photo, Fender/).length).toBe(0));
  });

  test('a search also limits the neighbors in Photo detail', async () => {
    await createTwoPhotos(site);
    await openGallery(site);

    await pressControl('Search');
    await fillField('Caption or location', 'WALL quay');
    await pressControl(/^Photo, Quay wall/);

    expect(await findText('1 of 1')).toBeVisible();
  });

  test('moves a selection to a phase', async () => {
    await createTwoPhotos(site);
    const app = await openGallery(site);
    await selectAllPhotos();

    await pressControl('Phase');
    await pressControl('No phase');

    expect(await pullPhotos(app, site)).toMatchObject([{ phase_id: null }, { phase_id: null }]);
  });

  test('sets the location of a selection', async () => {
    await createTwoPhotos(site);
    const app = await openGallery(site);
    await selectAllPhotos();

    await pressControl('Location');
    await fillField('Location', ' Berth 2 ');
    await pressControl('Save');

    expect(await pullPhotos(app, site)).toMatchObject([{ location_label: 'Berth 2' }, { location_label: 'Berth 2' }]);
  });

  test('a filter for another phase does not hide a new photo', async () => {
    await createTwoPhotos(site);
    await openGallery(site);
    await pressControl('Survey');

    await takePhotoOnScreen();

    expect(await findText('Today')).toBeOnTheScreen();
  });

  test('links a selection to an issue', async () => {
    await createTwoPhotos(site);
    await createIssue(site.owner, site.project);
    const app = await openGallery(site);
    await selectAllPhotos();

    await pressControl('Issue');
    await pressControl('#1 Cracked slab');

    await findControl(/^Photo, Fender.*Issue 1/);
    await waitUntilSynced(app);
    expect(await pullRecords(site.owner, 'issue_photos')).toHaveLength(2);
  });

  test('shares the originals of a selection', async () => {
    await createTwoPhotos(site);
    const { services } = await openGallery(site);
    await selectAllPhotos();

    for (const name of ['Share', 'Original', 'Share']) await pressControl(name);

    await waitFor(() => expect(services.share.shareFiles).toHaveBeenCalled());
    expect(jest.mocked(services.share.shareFiles).mock.lastCall?.[0]).toMatchObject([
      { fileName: 'Dock Repair 2025-03-03 10-00-00 (1).jpg' },
      { fileName: 'Dock Repair 2025-03-05 10-00-00 (2).jpg' },
    ]);
  });

  test('caches previews in the background', async () => {
    const { fender } = await createTwoPhotos(site);

    const app = await openGallery(site);

    await waitFor(() => expect(getClient(app).media.peekPhotoUri(fender, 'preview')).not.toBeNull());
  });
});

describe('import', () => {
  test.each(['jpeg', 'png', 'webp'] as const)('keeps the time and position of a %s file', async (format) => {
    const app = await openGallery(site);

    await importFiles(app, [
      await sharp(await createJpeg())
        .withExif(SYDNEY_EXIF)
        .toFormat(format)
        .toBuffer(),
    ]);

    await findText('Imported 1 photo into Demolition');
    expect(await pullOnlyPhoto(app, site)).toMatchObject({
      taken_at: Date.parse('2024-07-16T04:03:53Z'),
      utc_offset_minutes: 600,
      lat: -33.75,
      lng: 151.25,
      imported: true,
      media_url: expect.any(String),
    });
  });

  test('reports an unreadable file and imports the others', async () => {
    const app = await openGallery(site);

    await importFiles(app, [Buffer.from('not an image'), await createJpeg()]);

    await findText('Imported 1 photo into Demolition. 1 file couldn’t be read. Use JPEG, HEIC, PNG or WebP.');
    expect(await pullPhotos(app, site)).toHaveLength(1);
  });
});

describe('Photo detail', () => {
  test('a swipe shows the next photo', async () => {
    await createTwoPhotos(site);
    await openGallery(site);
    await pressControl(/^Photo, Quay wall/);
    await findText('1 of 2');

    act(() =>
      fireGestureHandler(getByGestureTestId('swipe'), [{ state: State.ACTIVE, translationX: -600, velocityX: 0 }]),
    );

    await findText('2 of 2');
    expect(await findText('Fender')).toBeVisible();
  });

  test('no scroll view takes the first tap on Save to close the keyboard', async () => {
    await createPhoto(site.owner, site.project);
    await openGallery(site);

    for (const name of [/^Photo, /, 'Add a caption']) await pressControl(name);

    const scrollViews = screen.UNSAFE_getAllByType(ScrollView).filter((view) => within(view).queryByText('Save'));
    expect(scrollViews.map((view) => String(view.props.keyboardShouldPersistTaps))).toEqual(['handled']);
  });

  test("saving an unchanged caption keeps a teammate's edit", async () => {
    const photo = await createPhoto(site.owner, site.project);
    const app = await launchApp({ user: site.owner, url: `${site.projectPath}/photo/${photo.id}` });
    await pressControl('Add a caption');
    await pushUpdate(site.owner, 'photos', photo.id, { caption: 'Fender' });
    await findText('Fender');

    await pressControl('Save');

    expect(await pullOnlyPhoto(app, site)).toMatchObject({ caption: 'Fender' });
  });

  test('a viewer can only share', async () => {
    const { fender } = await createTwoPhotos(site);
    await launchApp({ user: await addMember(site.owner, 'viewer'), url: `${site.projectPath}/photo/${fender.id}` });

    await findControl('Share');

    expect(screen.queryByText(/^(Draw|Issue|Delete)$/)).toBeNull();
    expect(screen.getByLabelText('Phase: Survey')).toBeDisabled();
  });

  test('says when the author has not uploaded the file', async () => {
    await createPhoto(site.owner, site.project);
    await openGallery(site);

    await pressControl(/^Photo, /);

    expect(await findText('Not uploaded yet')).toBeVisible();
  });

  test('says when a teammate deletes the open photo', async () => {
    const { fender } = await createTwoPhotos(site);
    await openGallery(site);
    await pressControl(/^Photo, Fender/);

    await pushDelete(await addMember(site.owner, 'editor'), 'photos', fender.id);

    expect(await findText('This photo was deleted')).toBeVisible();
  });

  test('unlinks an issue', async () => {
    const { fender } = await createTwoPhotos(site);
    await linkPhoto(site.owner, await createIssue(site.owner, site.project), fender);
    const app = await openGallery(site);
    await pressControl(/^Photo, Fender/);

    await pressControl('Unlink issue 1');
    await pressControl('Unlink');

    await waitUntilSynced(app);
    expect(await pullRecords(site.owner, 'issue_photos')).toEqual([]);
  });

  test('creates an issue from a photo with no GPS after asking for a pin', async () => {
    await createTwoPhotos(site);
    await openGallery(site);
    await pressControl(/^Photo, Fender/);

    for (const name of ['Issue', 'New issue', 'Place pin here', 'Crack', 'Save issue']) await pressControl(name);

    expect(await findControl('Unlink issue 1')).toBeVisible();
  });
});

describe('delete', () => {
  test('writes nothing while Undo is offered', async () => {
    const { quayWall } = await createTwoPhotos(site);
    const client = getClient(await openGallery(site));

    await deleteQuayWall();

    await findText('1 of 1');
    expect(await client.runExclusive(() => client.database.findRecord('photos', quayWall.id))).not.toBeNull();
    await pressControl('Undo');
  });

  test('Undo shows the photo again', async () => {
    await createTwoPhotos(site);
    await openGallery(site);
    await deleteQuayWall();

    await pressControl('Undo');
    await pressControl('Back');

    expect(await findControl(/^Photo, Quay wall/)).toBeOnTheScreen();
  });

  test('removes the photo, its links and its files when the Undo window ends', async () => {
    const { quayWall } = await createTwoPhotos(site);
    await linkPhoto(site.owner, await createIssue(site.owner, site.project), quayWall);
    const app = await openGallery(site);
    for (const size of ['thumbnail', 'preview'] as const) await getClient(app).media.getPhotoUri(quayWall, size);
    for (const name of [/^Photo, Quay wall/, 'Delete']) await pressControl(name);
    const confirmButton = await findControl('Delete photo');

    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
    fireEvent.press(confirmButton);
    act(() => jest.advanceTimersByTime(5500));
    jest.useRealTimers();

    expect(await pullPhotos(app, site)).toHaveLength(1);
    expect(await pullRecords(site.owner, 'issue_photos')).toEqual([]);
    expect(await getClient(app).media.isPhotoOnPhone(quayWall, 'thumbnail')).toBe(false);
    await site.owner.http.get(String(quayWall.media_url)).expect(404);
  });
});
