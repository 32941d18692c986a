import { screen, waitFor, within } from '@testing-library/react-native';
import type { FakeDeviceState } from '../../dev/stand-ins/fake-device';
import { createIssue, SITE_CENTER } from '../support/record-factories';
import { pullRecords } from '../support/sync-requests';
import { launchApp, restartApp, setOnline, startSecondPhone, type TestApp } from './support/app';
import { fillField, findControl, findText, pressControl } from './support/interactions';
import { getMapProps, getSitePosition, longPressMap, moveMap, tapMap } from './support/map-gestures';
import { addMember, createSite } from './support/server';

async function saveNewIssue(title: string): Promise<void> {
  await fillField('Title', title);
  await pressControl('High');
  await pressControl('Save issue');
}

async function waitForPack(): Promise<void> {
  await pressControl('Offline map');
  await findText('On this phone');
}

async function removePack(): Promise<void> {
  await waitForPack();
  await pressControl('Remove from this phone');
  await pressControl('Remove map');
  await findText('Not on this phone');
}

describe('pins', () => {
  test('acceptance check 5: pin an issue', async () => {
    const { owner, projectPath } = await createSite();
    const app = await launchApp({ user: await addMember(owner, 'editor'), url: `${projectPath}/map` });
    const { database } = await startSecondPhone(app, owner);
    const position = getSitePosition(20, 10);

    await longPressMap(position);
    await saveNewIssue('Loose bollard');

    await waitFor(
      async () =>
        expect(await database.fetchRecords('issues')).toMatchObject([
          { title: 'Loose bollard', risk: 'high', ...position },
        ]),
      { timeout: 5000 },
    );
    const pin = await findControl('Pin 1, High risk: Loose bollard');
    expect(within(pin).UNSAFE_queryAllByProps({ fill: '#DC2626' })).not.toEqual([]);
  });

  test("a teammate's pin appears on an open map", async () => {
    const { owner, project, projectPath } = await createSite();
    await launchApp({ user: await addMember(owner, 'viewer'), url: `${projectPath}/map` });
    await findText('No issues are pinned yet');

    await createIssue(owner, project);

    expect(await findControl('Pin 1, Medium risk: Cracked slab')).toBeVisible();
  });

  test('the Issue button pins at the crosshair', async () => {
    const { owner, projectPath } = await createSite();
    await launchApp({ user: owner, url: `${projectPath}/map` });

    await pressControl('Issue');
    await moveMap({ lat: 33.7564, lng: -118.2131 });
    await pressControl('Place pin');
    await saveNewIssue('Loose bollard');

    await waitFor(async () =>
      expect(await pullRecords(owner, 'issues')).toMatchObject([{ lat: 33.7564, lng: -118.2131 }]),
    );
  });

  test('a viewer has no way to add to the map', async () => {
    const { owner, projectPath } = await createSite();
    await launchApp({ user: await addMember(owner, 'viewer'), url: `${projectPath}/map` });

    await longPressMap(SITE_CENTER);

    expect(screen.queryAllByText(/^(New issue|Issue|Measure)$/)).toEqual([]);
  });

  test('issues at one position open as a list', async () => {
    const { owner, project, projectPath } = await createSite();
    await createIssue(owner, project);
    await createIssue(owner, project, { title: 'Leak', risk: 'critical' });
    await launchApp({ user: owner, url: `${projectPath}/map` });

    await pressControl('2 issues, up to Critical risk');
    await pressControl('#2 Leak');

    expect(await findControl('Pin 2, Critical risk: Leak')).toBeVisible();
  });

  test('"Show on map" selects the issue on the Map tab', async () => {
    const { owner, project, projectPath } = await createSite();
    await createIssue(owner, project);
    await launchApp({ user: owner, url: `${projectPath}/issues` });
    await pressControl('#1 Cracked slab');

    await pressControl(/^Map: /);

    await findControl('Offline map');
    expect(await findControl('#1 Cracked slab')).toBeVisible();
  });
});

describe('offline after a restart', () => {
  async function restartOffline(): Promise<TestApp> {
    const { owner, projectPath } = await createSite();
    const app = await launchApp({ user: owner, url: `${projectPath}/map` });
    await waitForPack();
    setOnline(app, false);
    await restartApp(app, `${projectPath}/map`);
    return app;
  }

  test('the map draws from the pack', async () => {
    const app = await restartOffline();

    await findText('Test imagery');

    const { tiles, background } = getMapProps();
    expect({ background, maxZoom: tiles?.maxZoom }).toEqual({ background: 'grid', maxZoom: 15 });
    expect(await app.services.files.listFiles(String(tiles?.directoryUri))).toContain('15/5623/13116');
  });

  test('an issue can be pinned', async () => {
    await restartOffline();

    await longPressMap(SITE_CENTER);
    await saveNewIssue('Loose bollard');

    expect(await findControl('Pin 1, High risk: Loose bollard')).toBeVisible();
  });

  test('a measurement can be saved', async () => {
    await restartOffline();

    await pressControl('Measure');
    await tapMap([0, 0], [100, 0]);
    await pressControl('Save measurement');
    await pressControl('Save');

    expect(await findControl('Distance 1: 100.00 m')).toBeVisible();
  });
});

describe('tile pack', () => {
  test('a removed pack stays removed after a restart', async () => {
    const { owner, projectPath } = await createSite();
    const app = await launchApp({ user: owner, url: `${projectPath}/map` });
    await removePack();

    await restartApp(app, `${projectPath}/map`);
    await pressControl('Offline map');
    await app.runtime.syncAll();

    expect(await findText('Not on this phone')).toBeVisible();
  });

  test.each([
    { isOnline: true, background: 'satellite' },
    { isOnline: false, background: 'grid' },
  ])('with no pack and isOnline $isOnline, the background is $background', async ({ isOnline, background }) => {
    const { owner, projectPath } = await createSite();
    const app = await launchApp({ user: owner, url: `${projectPath}/map` });
    await removePack();

    setOnline(app, isOnline);

    expect(getMapProps()).toMatchObject({ background, tiles: null });
  });

  test('a manager extends the pack to a pin outside it', async () => {
    const { owner, project, projectPath } = await createSite();
    await createIssue(owner, project, getSitePosition(2500, 0));
    const app = await launchApp({ user: await addMember(owner, 'manager'), url: `${projectPath}/map` });

    await pressControl('The offline map misses some pins');
    await pressControl('Extend to 3 km');

    await waitFor(async () =>
      expect(await app.services.files.listFiles(String(getMapProps().tiles?.directoryUri))).toContain('15/5623/13114'),
    );
  });
});

describe('site center', () => {
  async function launchSettings(device: Partial<FakeDeviceState> = {}): Promise<void> {
    const { owner, projectPath } = await createSite();
    await launchApp({
      user: owner,
      url: `${projectPath}/settings`,
      device: { position: { lat: 51.5, lng: -0.12, accuracyM: 4 }, ...device },
    });
  }

  test('is set from the current position', async () => {
    await launchSettings({ locationPermission: 'undetermined' });

    await pressControl('Use my position');

    expect(await findText('51.50000, −0.12000')).toBeVisible();
  });

  test('offers the system settings when location is denied', async () => {
    await launchSettings({ locationPermission: 'denied' });

    await pressControl('Use my position');

    expect(await findControl('Open settings')).toBeVisible();
  });

  test('is set from an address', async () => {
    await launchSettings();

    await pressControl('Find address');
    await fillField('Address', 'Whitehall, London');
    await pressControl('Search');
    await pressControl('Set site center');

    expect(await findText('51.50000, −0.12000')).toBeVisible();
  });

  test('says when no address matches', async () => {
    await launchSettings();

    await pressControl('Find address');
    await fillField('Address', 'nowhere');
    await pressControl('Search');

    expect(await findText(/^No place matches that/)).toBeVisible();
  });

  test('is set on the map', async () => {
    await launchSettings();

    await pressControl('Pick on map');
    await moveMap({ lat: 33.76, lng: -118.2 });
    await pressControl('Set site center');

    expect(await findText('33.76000, −118.20000')).toBeVisible();
  });

  test('is set from pasted coordinates', async () => {
    await launchSettings();

    await pressControl('Enter coordinates');
    await fillField('Coordinates', '51,5072; -0,1276');
    await pressControl('Set site center');

    expect(await findText('51.50720, −0.12760')).toBeVisible();
  });
});
