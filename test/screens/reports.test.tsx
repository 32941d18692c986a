import { randomUUID } from 'node:crypto';
import { WIFI_ONLY_PREFERENCE } from '@site-inspection/mobile/src/sync/account-client';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createIssue, createPhoto, createUploadedReport, REPORT_PDF } from '../support/record-factories';
import { pushMutations, type TestMutation } from '../support/sync-requests';
import { launchApp, restartApp, setOnline } from './support/app';
import { readPreviewedPdf } from './support/flows';
import { createTwoPhotos } from './support/gallery';
import { fillField, findControl, findText, pressControl } from './support/interactions';
import { addMember, createSite, createTwoPhaseSite } from './support/server';

test('a report generated offline contains only the selected phase', async () => {
  const { owner, projectPath } = await createTwoPhaseSite();
  const app = await launchApp({ user: owner, url: `${projectPath}/new-report` });
  setOnline(app, false);

  await pressControl('Rebuild');
  await pressControl('Generate PDF');

  const { text } = await readPreviewedPdf(app);
  expect(text).toContain('Cracked slab');
  expect(text).not.toContain('Loose railing');
});

test('generating a report acquires the wake lock and releases it', async () => {
  const { owner, projectPath } = await createTwoPhaseSite();
  const app = await launchApp({ user: owner, url: `${projectPath}/new-report` });

  await pressControl('Generate PDF');
  await readPreviewedPdf(app);

  const { acquireLock, releaseLock } = jest.mocked(app.services.wakeLock);
  expect(acquireLock).toHaveBeenCalledTimes(1);
  expect(releaseLock.mock.calls).toEqual(acquireLock.mock.calls);
});

test('the builder remembers its choices after a restart', async () => {
  const { owner, projectPath } = await createTwoPhaseSite();
  const app = await launchApp({ user: owner, url: `${projectPath}/new-report` });
  await pressControl('Rebuild');

  await restartApp(app, `${projectPath}/new-report`);

  expect(await findText(/^1 issue · 0 photos/)).toBeVisible();
});

test('a checklist line opens its items', async () => {
  const { owner, projectPath } = await createTwoPhaseSite();
  await launchApp({ user: owner, url: `${projectPath}/new-report` });

  await pressControl(/Review/);
  await pressControl('2 issues have no photo');

  expect(await findControl('#2 Loose railing')).toBeOnTheScreen();
});

test("a checklist line's items stay open when the keyboard appears", async () => {
  const { owner, project, projectPath } = await createTwoPhaseSite();
  await launchApp({ user: owner, url: `${projectPath}/new-report` });
  for (const name of [/Review/, '2 issues have no photo']) await pressControl(name);

  await jest.mocked(useKeyboardState).withImplementation(
    () => true,
    async () => {
      await createIssue(owner, project, { title: 'Roof leak' });

      expect(await findControl('#3 Roof leak')).toBeOnTheScreen();
    },
  );
});

test("the checklist counts a teammate's photo that is not on this phone", async () => {
  const { owner, project, projectPath } = await createSite();
  await createPhoto(owner, project);

  await launchApp({ user: owner, url: `${projectPath}/new-report` });

  expect(await findControl(/1 photo isn’t on this phone/)).toBeVisible();
});

test('the builder warns past 300 photos', async () => {
  const { owner, project, projectPath } = await createSite();
  const fields = { project_id: project.id, taken_at: Date.now(), width: 800, height: 600 };
  await pushMutations(
    owner,
    Array.from({ length: 302 }, (): TestMutation => ({
      table: 'photos',
      operation: 'create',
      record_id: randomUUID(),
      fields,
    })),
  );

  await launchApp({ user: owner, url: `${projectPath}/new-report` });

  expect(await findControl(/2 photos over the limit of 300/)).toBeVisible();
});

test('tapping another cover photo replaces the selected one', async () => {
  const { owner, project, projectPath } = await createSite();
  await createPhoto(owner, project, { caption: 'Fender', taken_at: Date.parse('2025-03-03T10:00Z') });
  await createPhoto(owner, project, { caption: 'Quay wall', taken_at: Date.parse('2025-03-05T10:00Z') });
  await launchApp({ user: owner, url: `${projectPath}/new-report` });
  await pressControl('Cover photo');

  await pressControl(/^Photo, Fender/);

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^Photo, Fender/);
});

test('a print that fails once is repeated', async () => {
  const { owner, projectPath } = await createTwoPhaseSite();
  const app = await launchApp({ user: owner, url: `${projectPath}/new-report` });
  jest.spyOn(app.services.print, 'printToFile').mockRejectedValueOnce(new Error('web view was collected'));

  await pressControl('Generate PDF');

  expect((await readPreviewedPdf(app)).text).toContain('Cracked slab');
});

test('a report has its map on cellular, where no tile pack has downloaded', async () => {
  const { owner } = await createTwoPhaseSite();
  const app = await launchApp({ user: owner });
  act(() => {
    app.runtime.account.getState().client?.preferences.setValue(WIFI_ONLY_PREFERENCE, true);
    app.services.network.setConnectionType('cellular');
  });

  for (const name of [/^Dock Repair/, 'Reports', 'New report', 'Generate PDF']) await pressControl(name);

  expect((await readPreviewedPdf(app)).text).toContain('Test imagery');
});

test('a removed photo stays removed while its phase is switched off and on', async () => {
  const site = await createSite();
  await createTwoPhotos(site);
  await launchApp({ user: site.owner, url: `${site.projectPath}/new-report` });
  for (const name of [/^Choose photos/, /^Photo, Fender/, 'Done']) await pressControl(name);

  for (const name of ['Survey', /^Choose photos/, 'Done', 'Survey']) await pressControl(name);

  expect(await findControl('Choose photos: 1 of 2')).toBeOnTheScreen();
});

test('a failed print keeps the form', async () => {
  const { owner, projectPath } = await createSite();
  const { services } = await launchApp({ user: owner, url: `${projectPath}/new-report` });
  jest.spyOn(services.print, 'printToFile').mockRejectedValue(new Error('web view was terminated'));
  await fillField('Summary', 'Berth 3 is closed.');

  await pressControl('Generate PDF');

  await findText(/The PDF couldn’t be made/);
  expect(screen.getByDisplayValue('Berth 3 is closed.')).toBeVisible();
});

test('Cancel ends the generation', async () => {
  const { owner, projectPath } = await createSite();
  const app = await launchApp({ user: owner, url: `${projectPath}/new-report` });
  jest.spyOn(app.services.print, 'printToFile').mockReturnValue(new Promise(() => undefined));
  await pressControl('Generate PDF');

  await pressControl('Cancel');

  await waitFor(() => expect(screen.queryByText('Generating the PDF')).toBeNull());
});

test('"Compare with" makes a progress report', async () => {
  const { owner, project, projectPath } = await createTwoPhaseSite();
  const baseline = await createUploadedReport(owner, project);
  const app = await launchApp({ user: owner, url: `${projectPath}/new-report` });

  for (const name of ['Compare with: None', baseline.title, 'Generate PDF']) await pressControl(name);

  expect((await readPreviewedPdf(app)).text).toMatch(new RegExp(`Progress.*${baseline.title}`, 's'));
});

test("a Viewer opens and shares a teammate's report", async () => {
  const { owner, project, projectPath } = await createSite();
  const report = await createUploadedReport(owner, project);
  const { services } = await launchApp({ user: await addMember(owner, 'viewer'), url: `${projectPath}/reports` });

  await pressControl(new RegExp(report.title));
  await pressControl('Share PDF');

  await waitFor(() => expect(services.share.shareFiles).toHaveBeenCalled());
  const [sharedFile] = jest.mocked(services.share.shareFiles).mock.lastCall?.[0] ?? [];
  expect(await services.files.readBase64(String(sharedFile?.uri))).toBe(REPORT_PDF.toString('base64'));
});

test('an Editor has neither "New report" nor the Links tab', async () => {
  const { owner, projectPath } = await createSite();
  await launchApp({ user: await addMember(owner, 'editor'), url: `${projectPath}/reports` });

  await findText('No reports yet');

  expect(screen.queryByText(/^(New report|Links)$/)).toBeNull();
});
