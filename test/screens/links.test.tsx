import { linkListSchema, type ShareLink } from '@site-inspection/domain/api/links';
import { screen } from '@testing-library/react-native';
import { createLink, createVisitor } from '../support/link-factories';
import { pullRecords, pushDelete } from '../support/sync-requests';
import { launchApp, setOnline, waitUntilSynced } from './support/app';
import { fillField, findControl, findText, pressControl } from './support/interactions';
import { createSite, createTwoPhaseSite, type TestSite } from './support/server';

async function fetchLinks({ owner, project }: TestSite): Promise<ShareLink[]> {
  return linkListSchema.parse((await owner.http.get(`/projects/${project.id}/links`)).body).links;
}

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
  for (const name of ['Back', 'Links', 'New link', 'Rebuild', 'Report: None', /^Site visit/]) await pressControl(name);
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
