import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createIssue, createPhoto, linkPhoto } from '../support/record-factories';
import { pullRecords, pushDelete, pushUpdate } from '../support/sync-requests';
import { getClient, launchApp, waitUntilSynced } from './support/app';
import { createTwoPhotos, deleteQuayWall } from './support/gallery';
import { findControl, findText, pressControl } from './support/interactions';
import { openGallery, pullOnlyPhoto, pullPhotos } from './support/photos';
import { addMember, createSite, type TestSite } from './support/server';

let site: TestSite;
beforeEach(async () => {
  site = await createSite();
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
