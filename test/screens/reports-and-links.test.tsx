import { randomUUID } from 'node:crypto';
import { linkListSchema, type ShareLink } from '@site-inspection/domain/api/links';
import { screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createLink, createUploadedReport, createVisitor, REPORT_PDF } from '../support/link-factories';
import { createIssue, createPhase, createPhoto } from '../support/record-factories';
import { pullRecords, pushDelete, pushMutations, type TestMutation } from '../support/sync-requests';
import { getClient, launchApp, restartApp, setOnline, waitUntilSynced } from './support/app';
import { readPreviewedPdf } from './support/flows';
import { fillField, findControl, findText, pressControl } from './support/interactions';
import { addMember, createSite, type TestSite } from './support/server';

/** "Cracked slab" is in Demolition, and "Loose railing" in Rebuild. */
async function createTwoPhaseSite(): Promise<TestSite> {
  const site = await createSite();
  const rebuild = await createPhase(site.owner, site.project, 'Rebuild', 1);
  await createIssue(site.owner, site.project, { title: 'Cracked slab', phase_id: site.phase.id });
  await createIssue(site.owner, site.project, { title: 'Loose railing', phase_id: rebuild.id });
  return site;
}

async function fetchLinks({ owner, project }: TestSite): Promise<ShareLink[]> {
  return linkListSchema.parse((await owner.http.get(`/projects/${project.id}/links`)).body).links;
}

describe('reports', () => {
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

  test('generating a report holds the wake lock until the PDF is saved', async () => {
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

  test('a failed print keeps the form', async () => {
    const { owner, projectPath } = await createSite();
    const { services } = await launchApp({ user: owner, url: `${projectPath}/new-report` });
    jest.spyOn(services.print, 'printToFile').mockRejectedValue(new Error('web view was terminated'));
    await fillField('Summary', 'Berth 3 is closed.');

    await pressControl('Generate PDF');

    await findText(/The PDF couldn’t be made/);
    expect(screen.getByDisplayValue('Berth 3 is closed.')).toBeVisible();
  });

  test('Cancel saves no report', async () => {
    const { owner, projectPath } = await createSite();
    const app = await launchApp({ user: owner, url: `${projectPath}/new-report` });
    jest.spyOn(app.services.print, 'printToFile').mockReturnValue(new Promise(() => undefined));
    await pressControl('Generate PDF');

    await pressControl('Cancel');

    await waitFor(() => expect(screen.queryByText('Generating the PDF')).toBeNull());
    expect(await getClient(app).database.fetchRecords('reports')).toEqual([]);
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
});

describe('links', () => {
  test('the form creates a link with the chosen scope, password and expiry', async () => {
    const site = await createTwoPhaseSite();
    await launchApp({ user: site.owner, url: `${site.projectPath}/links` });

    for (const name of [
      'New link',
      'Rebuild',
      'Selected issues',
      '#1 Cracked slab',
      'Done',
      'Measurements',
      /^Expires/,
      'Never',
      'Require a password',
    ])
      await pressControl(name);
    await fillField('Password', 'harbor');
    await pressControl('Create link');

    await findControl('Share');
    expect(await fetchLinks(site)).toMatchObject([
      {
        phase_ids: [site.phase.id],
        issue_ids: [expect.any(String)],
        show_measurements: false,
        has_password: true,
        expires_at: null,
      },
    ]);
  });

  test('a link to a project without phases shows its future content', async () => {
    const site = await createSite();
    await pushDelete(site.owner, 'phases', site.phase.id);
    await launchApp({ user: site.owner, url: `${site.projectPath}/new-link` });

    await pressControl('Create link');

    await findControl('Share');
    expect(await fetchLinks(site)).toMatchObject([{ include_null_phase: true }]);
  });

  test('offline, the form keeps what was typed', async () => {
    const { owner, projectPath } = await createSite();
    setOnline(await launchApp({ user: owner, url: `${projectPath}/new-link` }), false);
    await fillField('Name', 'Insurer');

    await pressControl('Create link');

    await findText(/No connection/);
    expect(screen.getByDisplayValue('Insurer')).toBeVisible();
  });

  test('a secure link waits for its PDF to upload', async () => {
    const site = await createSite();
    const app = await launchApp({ user: site.owner, url: `${site.projectPath}/new-report` });
    setOnline(app, false);
    await pressControl('Generate PDF');
    await pressControl('Create secure link');
    await findText(/Visitors see only the PDF/);
    expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();

    setOnline(app, true);
    await pressControl('Create link');

    await findControl('Share');
    expect(await fetchLinks(site)).toMatchObject([{ kind: 'report' }]);
  });

  test('a report that shows a hidden phase is replaced by a matching one', async () => {
    const site = await createTwoPhaseSite();
    const app = await launchApp({ user: site.owner, url: `${site.projectPath}/reports` });
    for (const name of ['New report', 'Generate PDF']) await pressControl(name);
    await findControl('Share PDF');
    for (const name of ['Back', 'Links', 'New link', 'Rebuild', 'Report: None', /^Site visit/])
      await pressControl(name);
    await findText('This report shows “Rebuild”, which the link hides.');

    for (const name of ['Generate a matching report', 'Generate PDF', 'Create link']) await pressControl(name);

    await findControl('Share');
    await waitUntilSynced(app);
    const matchingReport = (await pullRecords(site.owner, 'reports')).find(
      ({ manifest }) => manifest.issue_ids.length === 1,
    );
    expect(await fetchLinks(site)).toMatchObject([{ phase_ids: [site.phase.id], report_id: matchingReport?.id }]);
  });

  test('a fourth link opens Plan', async () => {
    const { owner, project, projectPath } = await createSite();
    await Promise.all([1, 2, 3].map(() => createLink(owner, project)));
    await launchApp({ user: owner, url: `${projectPath}/new-link` });

    await pressControl('Create link');

    expect(await findText('The free plan includes 3 active links.')).toBeVisible();
  });

  test("Copy puts the link's URL on the clipboard", async () => {
    const { owner, project, projectPath } = await createSite();
    const link = await createLink(owner, project);
    const { services } = await launchApp({ user: owner, url: `${projectPath}/link/${link.id}` });

    await pressControl('Copy');

    expect(services.share.copyText).toHaveBeenCalledWith(link.url);
  });

  test('revoking on the phone makes the page unavailable', async () => {
    const { owner, project, projectPath } = await createSite();
    const link = await createLink(owner, project);
    await launchApp({ user: owner, url: `${projectPath}/link/${link.id}` });

    await pressControl('Revoke link');
    await pressControl('Revoke');

    await findText('Revoked');
    expect((await createVisitor(link).get('')).text).toContain('Link unavailable');
  });
});
