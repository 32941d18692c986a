import sharp from 'sharp';
import type { PreviewPhone } from '../preview-phone';
import type { Scenario } from '../scenario';

async function pressPhoto({ page }: PreviewPhone, name = /^Photo, /, index = 0): Promise<void> {
  await page.getByLabel(name).nth(index).click();
}

async function takePhoto(phone: PreviewPhone, shotCount: number): Promise<void> {
  await phone.pressControl('Take photo');
  await phone.findControl(`Last photo, ${shotCount} taken`).waitFor();
}

async function pinchToZoom({ page }: PreviewPhone, x: number, y: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (radius: number): { id: number; x: number; y: number }[] => [
    { id: 0, x: x - radius, y },
    { id: 1, x: x + radius, y },
  ];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(20) });
  for (let radius = 25; radius <= 100; radius += 5)
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(radius) });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export default [
  {
    name: 'gallery',
    role: 'editor',
    async run(phone, captureState) {
      await phone.openProject();
      await captureState('grouped');
      await phone.pressControl('Any date');
      await captureState('dates');
      await phone.pressControl('Last 7 days');
      await phone.pressControl('Search');
      await phone.fillField('Caption or location', 'berth 2');
      await captureState('filtered');
      await phone.fillField('Caption or location', 'tunnel');
      await captureState('no-results');
      await phone.pressControl('Clear filters');
      await phone.pressControl('More');
      await phone.pressControl('Select photos');
      await phone.findControl('Select all').waitFor();
      for (const index of [0, 2]) await pressPhoto(phone, /^Photo, /, index);
      await captureState('selecting');
      for (const action of ['Location', 'Issue', 'Share', 'Delete']) {
        await phone.pressControl(action);
        await captureState(action.toLowerCase());
        await phone.pressControl('Close');
      }
    },
  },
  {
    name: 'gallery-uploads',
    role: 'editor',
    async run(phone, captureState) {
      await phone.openProject('Warehouse 4');
      for (const name of ['More', 'Select photos', 'Select all', 'Delete', /^Delete \d+ photos/])
        await phone.pressControl(name);
      await phone.findControl('Undo').waitFor({ state: 'hidden' });
      await captureState('empty');
      await phone.page.route(/\/media\?/, (route) => route.abort());
      await phone.pressControl('Take the first photo');
      await takePhoto(phone, 1);
      await phone.pressControl('Done');
      await phone.waitForText('Failed');
      await phone.setDevice({ connection: 'none', locationPermission: 'denied' });
      await phone.pressControl('Open camera');
      for (const shotCount of [1, 2]) await takePhoto(phone, shotCount);
      await phone.pressControl('Done');
      await captureState('pending-and-failed');

      const buffer = await sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'slategray' } })
        .jpeg()
        .toBuffer();
      const fileChooser = phone.page.waitForEvent('filechooser');
      await phone.pressControl('More');
      await phone.pressControl('Import from library');
      await (
        await fileChooser
      ).setFiles(Array.from({ length: 150 }, () => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })));
      await phone.waitForText(/^Importing \d\d/);
      await captureState('importing');
    },
  },
  {
    name: 'camera',
    role: 'editor',
    async run(phone, captureState) {
      await phone.openProject();
      await phone.pressControl('Open camera');
      await captureState('ready');
      for (const shotCount of [1, 2, 3]) await takePhoto(phone, shotCount);
      await captureState('saved');
      await phone.pressControl('Issue');
      await phone.fillField('Title', 'Loose fender bolt');
      await captureState('new-issue');
      await phone.pressControl('Save issue');
      await takePhoto(phone, 4);
      await captureState('after-issue');
      for (const name of [/^Add last photo to/, /^Add next photos to/, 'Zoom: 1×', 'Flash off'])
        await phone.pressControl(name);
      await captureState('adding-to-issue');
    },
  },
  {
    name: 'camera-states',
    role: 'editor',
    async run(phone, captureState) {
      await phone.openProject();
      await phone.setDevice({ cameraPermission: 'undetermined', promptAnswer: 'denied', position: 'none' });
      await phone.pressControl('Open camera');
      await captureState('asking');
      await phone.pressControl('Continue');
      await captureState('denied');
      await phone.pressControl('Open settings');
      await captureState('locating');
      await phone.setDevice({ position: '33.756, -118.213, 65', freeByteCount: 180e6 });
      await takePhoto(phone, 1);
      await captureState('weak-gps-and-storage-low');
      await phone.pressControl('Done');
      await phone.setDevice({ locationPermission: 'denied', freeByteCount: 0 });
      await phone.pressControl('Open camera');
      await phone.pressControl('Take photo');
      await captureState('not-saved');
      await phone.pressControl('No GPS');
      await captureState('no-gps');
      await phone.pressControl('Close');
      await phone.pressControl(/^Photo not saved/);
      await phone.setDevice({ cameraImage: 'data:,' });
      await captureState('not-started');
    },
  },
  {
    name: 'photo',
    role: 'manager',
    async run(phone, captureState) {
      await phone.openProject();
      await pressPhoto(phone, /^Photo, .*Marked up/);
      await captureState('marked-up');
      await phone.page.getByText('Linked issues').evaluate((heading) => heading.scrollIntoView());
      await captureState('properties');
      await phone.pressControl('Enlarge photo');
      await phone.pressControl('Hide markup');
      await captureState('original');
      await phone.pressControl('Show markup');
      await phone.page.mouse.dblclick(160, 300);
      await captureState('zoomed');
      await phone.pressControl('Show details');
      await phone.dragFinger([
        [290, 250],
        [40, 250],
      ]);
      await captureState('neighbor');
      await phone.pressControl('Back');
      await phone.setDevice({ connection: 'none', locationPermission: 'denied' });
      await phone.pressControl('Open camera');
      await takePhoto(phone, 1);
      await phone.pressControl(/^Last photo/);
      await captureState('no-gps');
      await phone.page.goto(new URL('deleted-photo', phone.page.url()).href);
      await phone.waitForText('This photo was deleted');
      await captureState('deleted');
    },
  },
  {
    name: 'photo-not-downloaded',
    role: 'editor',
    async run(phone, captureState) {
      await phone.page.route(/size=(preview|thumbnail)/, (route) => route.abort());
      await phone.openProject();
      await captureState('gallery');
      await pressPhoto(phone, /^Photo, /, 4);
      await captureState('detail');
      await phone.pressControl('Draw');
      await captureState('markup');
    },
  },
  {
    name: 'photo-viewer-role',
    role: 'viewer',
    async run(phone, captureState) {
      await phone.openProject();
      await captureState('gallery');
      await pressPhoto(phone, /^Photo, .*Marked up/);
      await captureState('detail');
    },
  },
  {
    name: 'markup',
    role: 'editor',
    async run(phone, captureState) {
      await phone.openProject();
      await phone.pressControl('Open camera');
      await takePhoto(phone, 1);
      await phone.pressControl('Draw');
      await phone.page.locator('canvas').waitFor();
      await phone.dragFinger([
        [250, 230],
        [190, 280],
      ]);
      await captureState('arrow');
      await phone.pressControl('Ellipse');
      await phone.dragFinger([
        [100, 220],
        [180, 370],
      ]);
      await captureState('ellipse');
      for (const name of ['Rectangle', 'Red']) await phone.pressControl(name);
      await phone.dragFinger([
        [200, 310],
        [270, 370],
      ]);
      await captureState('rectangle');
      for (const name of ['Freehand', 'Blue', 'Line width', 'Thick']) await phone.pressControl(name);
      await phone.dragFinger([
        [50, 160],
        [80, 190],
        [60, 230],
        [85, 270],
        [55, 330],
      ]);
      await captureState('freehand');
      for (const name of ['Medium', 'Color', 'Yellow', 'Text']) await phone.pressControl(name);
      await phone.page.mouse.click(245, 205);
      await phone.fillField('Text on the photo', 'crack');
      await captureState('text-entry');
      for (const name of ['Done', 'Select']) await phone.pressControl(name);
      await phone.dragFinger([
        [245, 205],
        [255, 185],
      ]);
      await captureState('selected');
      await phone.pressControl('Freehand');
      await pinchToZoom(phone, 210, 230);
      await captureState('zoomed');
      await phone.pressControl('Cancel');
      await captureState('discard');
    },
  },
] satisfies Scenario[];
