import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import * as SkiaLibrary from '@shopify/react-native-skia';
import { deriveMarkupId } from '@site-inspection/domain/derived-ids';
import type { Shape } from '@site-inspection/domain/records/markup';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import sharp, { type Region } from 'sharp';
import { createRecord, createUploadedPhoto } from '../support/record-factories';
import { pullRecords } from '../support/sync-requests';
import { computeSha256 } from '../support/test-images';
import { getClient, restartApp, setOnline, type TestApp, waitUntilSynced } from './support/app';
import { fillField, findControl, findText, pressControl } from './support/interactions';
import { downloadOriginal, openCamera, openGallery, pullOnlyPhoto, takePhotos } from './support/photos';
import { createSite, type TestSite } from './support/server';

type ScreenPoint = [x: number, y: number];

/** A landscape photo fills its width, from y = 50 to y = 350. */
const FRAME = { width: 400, height: 400 };
const BOX: Shape = {
  id: 'box',
  type: 'rectangle',
  points: [
    [0.25, 0.2],
    [0.5, 0.6],
  ],
  color: '#FF3B30',
  stroke: 15,
};
const LABEL: Shape = { id: 'label', type: 'text', points: [[0.75, 0.8]], color: '#FFD60A', stroke: 15, text: 'crack' };

let site: TestSite;
beforeEach(async () => {
  site = await createSite();
  const { Data } = SkiaLibrary.Skia;
  const fontBytes = readFileSync(require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'));
  jest.spyOn(Data, 'fromURI').mockResolvedValue(Data.fromBytes(new Uint8Array(fontBytes)));
});

async function openPhotoWithShapes(shapes: Shape[]): Promise<TestApp> {
  const photo = await createUploadedPhoto(site.owner, site.project);
  await createRecord(site.owner, 'markups', { photo_id: photo.id, shapes }, deriveMarkupId(photo.id));
  const app = await openGallery(site);
  await pressControl(/^Photo, /);
  return app;
}

async function openEditor(): Promise<void> {
  await pressControl('Draw');
  fireEvent(await screen.findByLabelText('Drawing area'), 'layout', { nativeEvent: { layout: FRAME } });
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
}

async function editShapes(shapes: Shape[] = []): Promise<TestApp> {
  const app = await openPhotoWithShapes(shapes);
  await openEditor();
  return app;
}

/** The gesture library attaches the handlers of a render in a later task. */
async function fireGesture(testId: string, events: object[]): Promise<void> {
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

function dragFinger([x, y]: ScreenPoint, ...points: ScreenPoint[]): Promise<void> {
  return fireGesture('drag', [
    { state: State.BEGAN, x, y },
    ...points.map((point) => ({ state: State.ACTIVE, x: point[0], y: point[1] })),
  ]);
}

function tapCanvas([x, y]: ScreenPoint): Promise<void> {
  return fireGesture('tap', [{ state: State.ACTIVE, x, y }]);
}

async function saveShapes(app: TestApp): Promise<Shape[] | undefined> {
  await pressControl('Save');
  await findControl('Draw');
  await waitUntilSynced(app);
  return (await pullRecords(site.owner, 'markups'))[0]?.shapes;
}

async function listDraftPaths({ services: { files } }: TestApp): Promise<string[]> {
  return (await files.listFiles(files.documentDirectory)).filter((path) => path.endsWith('markup-draft.json'));
}

/** Confirms the open share sheet, and returns the darkest and the brightest red value in `region` of the copy. */
async function measureSharedCopy({ services }: TestApp, region: Region): Promise<{ min: number; max: number }> {
  await pressControl('Share');
  await waitFor(() => expect(services.share.shareFiles).toHaveBeenCalled());
  const uri = String(jest.mocked(services.share.shareFiles).mock.lastCall?.[0][0]?.uri);
  const values = await sharp(fileURLToPath(uri)).extract(region).extractChannel('red').raw().toBuffer();
  return { min: Math.min(...values), max: Math.max(...values) };
}

test('acceptance check 4: markup', async () => {
  const app = await openGallery(site);
  await openCamera();
  await takePhotos(1);
  await pressControl('Done');
  const photo = await pullOnlyPhoto(app, site);
  const originalUri = await getClient(app).media.getPhotoUri(photo, 'original');
  const hashBefore = await app.services.files.computeSha256(originalUri);
  await pressControl(/^Photo, /);
  await openEditor();

  await dragFinger([275, 100], [200, 200]);
  await pressControl('Text');
  await tapCanvas([275, 80]);
  await fillField('Text on the photo', 'crack');
  await pressControl('Done');
  const shapes = await saveShapes(app);
  await pressControl('Back');
  await pressControl(/^Photo, .*Marked up/);

  await screen.findByLabelText('Markup: arrow, “crack”');
  expect(shapes).toMatchObject([
    {
      type: 'arrow',
      points: [
        [0.75, 0.25],
        [0.5, 0.5],
      ],
    },
    { type: 'text', text: 'crack', points: [[0.75, 0.2]] },
  ]);
  expect(await app.services.files.computeSha256(originalUri)).toBe(hashBefore);
  expect(computeSha256(await downloadOriginal(site, photo))).toBe(hashBefore);
});

test.each(['Rectangle', 'Ellipse', 'Freehand'])('%s draws with the chosen color and width', async (tool) => {
  const app = await editShapes();

  for (const name of [tool, 'Red', 'Line width', 'Thick']) await pressControl(name);
  await dragFinger([100, 110], [200, 230]);

  expect(await saveShapes(app)).toEqual([{ ...BOX, id: expect.any(String), type: tool.toLowerCase() }]);
});

test('a stroke of 200 points renders the canvas at most twice', async () => {
  await editShapes();
  await pressControl('Freehand');
  const useImage = jest.spyOn(jest.requireMock<typeof SkiaLibrary>('@shopify/react-native-skia'), 'useImage');
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  const event = { handlerTag: getByGestureTestId('drag').handlerTag, numberOfPointers: 1, x: 100, y: 100 };
  const changeState = (oldState: State, state: State): void =>
    act(() => DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState, state }));

  // One `act` for each event, so that React cannot batch their renders.
  changeState(State.UNDETERMINED, State.BEGAN);
  changeState(State.BEGAN, State.ACTIVE);
  for (let x = 101; x <= 300; x += 1)
    act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', { ...event, state: State.ACTIVE, x }));
  changeState(State.ACTIVE, State.END);

  expect([1, 2]).toContain(useImage.mock.calls.length);
});

test('a stroke lands under the finger when the photo is zoomed', async () => {
  const app = await editShapes();
  const focus = { focalX: 200, focalY: 200 };
  await fireGesture('zoom', [
    { ...focus, scale: 1 },
    { ...focus, scale: 1 },
    { ...focus, scale: 2 },
  ]);

  await dragFinger([0, 50], [400, 350]);

  expect(await saveShapes(app)).toMatchObject([
    {
      points: [
        [0.25, 0.25],
        [0.75, 0.75],
      ],
    },
  ]);
});

test('a second finger cancels the stroke', async () => {
  await editShapes();

  await fireGesture('drag', [
    { x: 100, y: 100 },
    { x: 150, y: 150 },
    { x: 200, y: 200, numberOfPointers: 2 },
  ]);

  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('Undo twice and Redo once keep the first shape', async () => {
  const app = await editShapes();
  await dragFinger([100, 110], [200, 230]);
  await pressControl('Ellipse');
  await dragFinger([100, 110], [200, 230]);

  for (const name of ['Undo', 'Undo', 'Redo']) await pressControl(name);

  expect(await saveShapes(app)).toMatchObject([{ type: 'arrow' }]);
});

test('a save carries only the moved shape and the removed id', async () => {
  const app = await editShapes([{ ...LABEL, id: 'untouched', points: [[0.8, 0.1]] }, BOX, LABEL]);
  await pressControl('Select');
  await dragFinger([300, 290], [200, 320]);
  await tapCanvas([100, 170]);
  await pressControl('Delete');
  setOnline(app, false);

  await pressControl('Save');

  await findControl('Draw');
  expect([...getClient(app).store.getState().outbox.values()]).toMatchObject([
    { mutation: { fields: { shapes: [{ id: 'label', points: [[0.5, 0.9]] }], removed_shape_ids: ['box'] } } },
  ]);
});

test('refuses a shape beyond the limit', async () => {
  await editShapes(Array.from({ length: 500 }, (_value, index) => ({ ...BOX, id: `box-${index}` })));

  await dragFinger([100, 110], [200, 230]);

  await findText('A photo can have 500 shapes. Delete some first.');
  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('Cancel asks first, and Discard deletes the draft', async () => {
  const app = await editShapes();
  await dragFinger([100, 110], [200, 230]);
  await waitFor(async () => expect(await listDraftPaths(app)).toHaveLength(1));

  await pressControl('Cancel');
  await pressControl('Discard');

  await findControl('Draw');
  await waitFor(async () => expect(await listDraftPaths(app)).toEqual([]));
});

test('restores an unsaved drawing after a restart', async () => {
  const app = await editShapes();
  await dragFinger([100, 110], [200, 230]);
  await waitFor(async () => expect(await listDraftPaths(app)).toHaveLength(1));

  await restartApp(app, `${site.projectPath}/gallery`);
  await pressControl(/^Photo, /);
  await openEditor();

  await findText('Your unsaved drawing was restored');
  expect(await saveShapes(app)).toMatchObject([{ type: 'arrow' }]);
});

describe('a shared copy', () => {
  test('has each line at its position', async () => {
    const app = await openPhotoWithShapes([BOX]);
    await pressControl('Share');

    const { min } = await measureSharedCopy(app, { left: 198, top: 150, width: 4, height: 180 });

    expect(min).toBeGreaterThan(230);
  });

  test('has dark glyphs inside a yellow label', async () => {
    const app = await openPhotoWithShapes([LABEL]);
    await pressControl('Share');

    const { min, max } = await measureSharedCopy(app, { left: 560, top: 465, width: 80, height: 30 });

    expect(max - min).toBeGreaterThan(200);
  });

  test('has the stamp in its bottom right corner', async () => {
    const app = await openPhotoWithShapes([]);
    await pressControl('Share');

    const { min, max } = await measureSharedCopy(app, { left: 600, top: 580, width: 180, height: 16 });

    expect(max - min).toBeGreaterThan(200);
  });

  test('has no stamp when that is switched off', async () => {
    const app = await openPhotoWithShapes([]);
    await pressControl('Share');
    await pressControl('Stamp time and position');

    const { min, max } = await measureSharedCopy(app, { left: 600, top: 580, width: 180, height: 16 });

    expect(max - min).toBeLessThan(5);
  });
});
