import { screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { createIssue } from '../support/record-factories';
import { pullRecords } from '../support/sync-requests';
import { createJpeg } from '../support/test-images';
import { getClient, waitUntilSynced } from './support/app';
import { takePhotoOnScreen } from './support/flows';
import { createTwoPhotos, selectAllPhotos } from './support/gallery';
import { fillField, findControl, findText, pressControl } from './support/interactions';
import { importFiles, listHeadings, openGallery, pullOnlyPhoto, pullPhotos } from './support/photos';
import { createSite, type TestSite } from './support/server';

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
