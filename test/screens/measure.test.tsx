import type { Issue } from '@site-inspection/domain/records/issue';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createIssue, createRecord } from '../support/record-factories';
import { pullRecords } from '../support/sync-requests';
import { getClient, launchApp, restartApp, setOnline, type TestApp, waitUntilSynced } from './support/app';
import { fillField, findControl, findText, pressControl } from './support/interactions';
import { getSitePosition, moveMap, tapMap } from './support/map-gestures';
import { createSite, type TestSite } from './support/server';

const SQUARE_OFFSETS_M: [number, number][] = [
  [0, 0],
  [50, 0],
  [50, 50],
  [0, 50],
];

async function launchMeasure(): Promise<TestSite & { app: TestApp }> {
  const site = await createSite();
  const app = await launchApp({ user: site.owner, url: `${site.projectPath}/map` });
  await pressControl('Measure');
  return { ...site, app };
}

/** The issue is in Demolition. Its measurement, "Fence", has no phase of its own. */
async function createMeasuredIssue(site: TestSite): Promise<Issue> {
  const issue = await createIssue(site.owner, site.project, { phase_id: site.phase.id });
  await createRecord(site.owner, 'measurements', {
    project_id: site.project.id,
    issue_id: issue.id,
    kind: 'distance',
    label: 'Fence',
    points: [
      [33.756, -118.213],
      [33.7565, -118.213],
    ],
  });
  return issue;
}

async function openSavedMeasurement(): Promise<TestSite & { app: TestApp }> {
  const site = await createSite();
  await createMeasuredIssue(site);
  const app = await launchApp({ user: site.owner, url: `${site.projectPath}/measure` });
  await pressControl('Saved measurements');
  await pressControl('Fence: 55.60 m');
  return { ...site, app };
}

test('acceptance check 7: distance', async () => {
  await launchMeasure();

  await tapMap([0, 0], [60, 80]);

  expect(await findText('100.00 m')).toBeVisible();
  await pressControl('ft');
  expect(await findText('328.08 ft')).toBeVisible();
});

test('acceptance check 8: area and attach', async () => {
  const { owner, project } = await launchMeasure();
  await createIssue(owner, project);

  await pressControl('Area');
  await tapMap(...SQUARE_OFFSETS_M);
  await pressControl('Save measurement');
  await fillField('Label', 'Slab');
  await pressControl('Issue: None');
  await pressControl('#1 Cracked slab');
  await pressControl('Save');
  await pressControl(/^Pin 1,/);
  await pressControl('#1 Cracked slab');

  await findText('History');
  expect(await findControl('Slab: 2,500.00 m²')).toBeVisible();
});

test('crossing edges block saving', async () => {
  await launchMeasure();
  await pressControl('Area');

  await tapMap([0, 0], [50, 50], [50, 0], [0, 50]);

  expect(await findText('Shape edges cross')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save measurement' })).toBeDisabled();
});

test('points on one line have no area', async () => {
  await launchMeasure();
  await pressControl('Area');

  await tapMap([0, 0], [20, 0], [40, 0]);

  expect(await findText('Shape has no area')).toBeVisible();
});

test('the total follows a point while it is dragged', async () => {
  await launchMeasure();
  await tapMap([0, 0], [100, 0]);

  fireEvent(await findControl('Point 1'), 'drag', getSitePosition(25, 0));

  expect(await findText('75.00 m')).toBeVisible();
});

test('a point moves to the crosshair without a drag', async () => {
  await launchMeasure();
  await tapMap([0, 0], [100, 0]);

  await pressControl('Point 1');
  await moveMap(getSitePosition(40, 0));
  await pressControl('Move here');

  expect(await findText('60.00 m')).toBeVisible();
});

test('closing with a drawing asks first', async () => {
  await launchMeasure();
  await tapMap([0, 0], [100, 0]);

  await pressControl('Close');

  expect(await findText('Discard your changes?')).toBeVisible();
});

test('the unit is remembered after a restart', async () => {
  const { app, projectPath } = await launchMeasure();
  await pressControl('ft');

  await restartApp(app, `${projectPath}/measure`);

  expect(await findText('0.00 ft')).toBeVisible();
});

test('a saved measurement can be renamed', async () => {
  const { owner } = await openSavedMeasurement();

  await pressControl('Rename');
  await fillField('Label', 'North fence');
  await pressControl('Save');

  await waitFor(async () => expect(await pullRecords(owner, 'measurements')).toMatchObject([{ label: 'North fence' }]));
});

test("a measurement that is detached offline keeps its issue's phase", async () => {
  const { app } = await openSavedMeasurement();
  setOnline(app, false);

  await pressControl('Detach from issue');

  expect(await findControl('Phase: Demolition')).toBeVisible();
});

test('a saved measurement can be deleted', async () => {
  await openSavedMeasurement();

  await pressControl('Delete measurement');
  await pressControl('Delete');

  expect(await findText('No measurements yet')).toBeVisible();
});

test("a measurement that is started from an issue stores the issue's phase", async () => {
  const { owner, project, projectPath } = await createSite();
  const issue = await createIssue(owner, project, { phase_id: null });
  const app = await launchApp({ user: owner, url: `${projectPath}/measure?issueId=${issue.id}` });

  await tapMap([0, 0], [60, 80]);
  for (const name of ['Save measurement', 'Save']) await pressControl(name);

  await waitUntilSynced(app);
  expect(await pullRecords(owner, 'measurements')).toMatchObject([{ issue_id: issue.id, phase_id: null }]);
});

test("a measurement whose issue is deleted offline has that issue's phase", async () => {
  const site = await createSite();
  const issue = await createMeasuredIssue(site);
  const app = await launchApp({ user: site.owner, url: `${site.projectPath}/issue/${issue.id}` });
  setOnline(app, false);

  for (const name of ['More', 'Delete issue', 'Delete for everyone']) await pressControl(name);

  await findText('Issue #1 deleted');
  expect(await getClient(app).database.fetchRecords('measurements')).toMatchObject([{ phase_id: site.phase.id }]);
});
