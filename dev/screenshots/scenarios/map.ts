import type { PreviewPhone } from '../preview-phone';
import type { Scenario } from '../scenario';

async function openMap(phone: PreviewPhone): Promise<void> {
  await phone.openProject();
  await phone.pressControl('Map');
  await phone.pressControl('Offline map');
  await phone.waitForText('On this phone');
  await phone.findControl('Check for updates').waitFor();
  await phone.pressControl('Close');
}

/** Each point is a fraction of the screen's width and height. */
async function tapPoints(phone: PreviewPhone, points: [x: number, y: number][]): Promise<void> {
  const { width, height } = await phone.page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  for (const [x, y] of points) await phone.page.touchscreen.tap(x * width, y * height);
}

export default [
  {
    name: 'map-pins',
    role: 'editor',
    async run(phone, captureState) {
      await openMap(phone);
      await captureState('site');
      await phone.pressControl(/^Pin 14,/);
      await captureState('selected');
      await phone.pressControl(/^Filter:/);
      await captureState('filter');
      await phone.pressControl('Saved measurements');
      await captureState('measurements');
      await phone.pressControl(/^Area to close off/);
      await captureState('measurement');
      await phone.pressControl('Show on map');
      await phone.pressControl('Issue');
      await captureState('placing');
      await phone.pressControl('Cancel');
      await phone.dragFinger([[280, 200]], () => phone.findControl('Save issue').waitFor());
      await captureState('new-issue');
      await phone.pressControl('Close');
      await phone.page.mouse.move(160, 300);
      await phone.page.mouse.wheel(0, 400);
      await phone.findControl(/issues, up to/).waitFor();
      await captureState('clusters');
    },
  },
  {
    name: 'map-viewer-role',
    role: 'viewer',
    async run(phone, captureState) {
      await phone.openProject();
      await phone.setDevice({ locationPermission: 'denied' });
      await phone.pressControl('Map');
      await phone.pressControl(/^Pin 14,/);
      await captureState('selected');
      for (const name of [/^Filter:/, 'Saved measurements', /^Area to close off/]) await phone.pressControl(name);
      await captureState('measurement');
      for (const name of ['Close', 'Close', 'Mine', 'Show 0 issues']) await phone.pressControl(name);
      await tapPoints(phone, [[0.05, 0.3]]);
      await captureState('no-results');
      await phone.pressControl('Show my position');
      await captureState('location-denied');
    },
  },
  {
    name: 'map-pack',
    role: 'manager',
    async run(phone, captureState) {
      await openMap(phone);
      await phone.pressControl('Offline map');
      await captureState('ready');
      await phone.pressControl(/^Around the center/);
      await phone.pressControl('100 m');
      await phone.findControl('Check for updates').waitFor();
      await captureState('pins-outside');
      await phone.pressControl('Remove from this phone');
      await phone.pressControl('Remove map');
      await phone.waitForText('Not on this phone');
      await phone.pressControl('Close');
      await phone.setDevice({ connection: 'none' });
      await captureState('grid');
      await phone.setDevice({ connection: 'wifi' });
      // The tiles of the highest zoom are never answered, so the download stays in progress.
      await phone.page.context().route('**/projects/*/tiles/18/**', () => undefined);
      await phone.pressControl('Offline map');
      await phone.pressControl('Download');
      await phone.waitForText(/^[1-9]\d%$/);
      await captureState('downloading');
    },
  },
  {
    name: 'map-measure',
    role: 'editor',
    async run(phone, captureState) {
      await openMap(phone);
      await phone.pressControl('Measure');
      await phone.waitForText('Tap where the line starts');
      await captureState('hint');
      await tapPoints(phone, [
        [0.28, 0.29],
        [0.72, 0.28],
      ]);
      const box = await phone.findControl('Point 1').boundingBox();
      if (!box) throw new Error('the first point has no bounding box');
      await phone.dragFinger([
        [box.x + 24, box.y + 24],
        [box.x - 6, box.y + 24],
      ]);
      await captureState('distance');
      await phone.pressControl('Area');
      await tapPoints(phone, [
        [0.73, 0.49],
        [0.29, 0.5],
      ]);
      await captureState('area');
      await tapPoints(phone, [[0.9, 0.4]]);
      await captureState('edges-cross');
      await phone.pressControl('Undo');
      await phone.pressControl('Save measurement');
      await captureState('save');
      await phone.pressControl('Close');
      await phone.pressControl('Point 2');
      await captureState('adjust');
    },
  },
  {
    name: 'map-site-center',
    role: 'manager',
    async run(phone, captureState) {
      await phone.openProject();
      await phone.pressControl('More');
      await phone.pressControl('Project settings');
      await phone.findControl('Enter coordinates').scrollIntoViewIfNeeded();
      await captureState('field');
      await phone.pressControl('Find address');
      await phone.pressControl('Search');
      await phone.findControl('Set site center').waitFor();
      await captureState('picker');
      await phone.pressControl('Set site center');
      await phone.pressControl('Enter coordinates');
      await phone.fillField('Coordinates', '51.5072');
      await phone.pressControl('Set site center');
      await captureState('invalid');
    },
  },
] satisfies Scenario[];
