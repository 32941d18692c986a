import { screen, waitFor } from '@testing-library/react-native';
import { createIssue, createProject, createUploadedPhoto } from '../support/record-factories';
import { pullRecords, pushDelete, pushUpdate } from '../support/sync-requests';
import { createOwner } from '../support/test-users';
import { launchApp, restartApp, waitUntilSynced } from './support/app';
import { createProjectOnScreen, createWorkspaceOnScreen, signUpOnScreen } from './support/flows';
import { fillField, findControl, findText, pressControl } from './support/interactions';
import { addMember, createSite, server } from './support/server';

test('acceptance check 1: empty start', async () => {
  await launchApp();

  await signUpOnScreen();
  await createWorkspaceOnScreen('North Yard');
  await createProjectOnScreen('Dock Repair');
  await pressControl('Back');

  expect(await findControl('Dock Repair')).toHaveTextContent(/0 open issues/);
  expect(screen.getAllByText(/open issue/)).toHaveLength(1);
});

test("a teammate's issue raises the open issue count", async () => {
  const { owner, project } = await createSite();
  await launchApp({ user: await addMember(owner, 'viewer') });
  await findText('0 open issues');

  await createIssue(owner, project);

  expect(await findText('1 open issue')).toBeVisible();
});

test('search ignores case and accents', async () => {
  const { owner } = await createSite();
  await createProject(owner, { name: 'Café Roof' });
  await launchApp({ user: owner });

  await pressControl('Search');
  await fillField('Name, address or client', 'CAFE');

  expect(await findText('Café Roof')).toBeVisible();
  expect(screen.queryByText('Dock Repair')).toBeNull();
});

test('a new project starts from an edited phase template', async () => {
  const owner = await createOwner(server);
  const app = await launchApp({ user: owner, url: '/new-project' });

  await fillField('Project name', 'Pump House');
  for (const name of ['Facility maintenance', 'Move Repair up', 'Follow-up', 'Delete phase', 'Create project'])
    await pressControl(name);
  await findControl('Gallery');
  await waitUntilSynced(app);

  expect(await pullRecords(owner, 'phases')).toMatchObject([
    { name: 'Repair', order: 0 },
    { name: 'Inspection', order: 1 },
  ]);
});

test("renaming a phase keeps a teammate's concurrent change of its date", async () => {
  const { owner, phase, projectPath } = await createSite();
  const app = await launchApp({ user: owner, url: `${projectPath}/settings` });
  await pressControl('Demolition');
  await fillField('Phase name', 'Strip-out');
  await pushUpdate(owner, 'phases', phase.id, { start_date: '2027-02-01' });
  await findText(/^From 1 Feb/);

  await pressControl('Save phase');
  await findControl('Strip-out');
  await waitUntilSynced(app);

  expect(await pullRecords(owner, 'phases')).toMatchObject([{ name: 'Strip-out', start_date: '2027-02-01' }]);
});

test('closing the form with a typed name asks first', async () => {
  await launchApp({ user: await createOwner(server) });
  await pressControl('New project');
  await fillField('Project name', 'Pump House');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Pump House')).toBeVisible();
});

test('the app reopens on the last project', async () => {
  const app = await launchApp({ user: (await createSite()).owner });
  await pressControl('Dock Repair');
  await findControl('Gallery');

  await restartApp(app);

  expect(await findControl('Gallery')).toBeSelected();
});

test('restoring a third project opens Plan', async () => {
  const { owner } = await createSite();
  await createProject(owner);
  const { id } = await createProject(owner, { archived: true });
  await launchApp({ user: owner, url: `/projects/${id}/settings` });

  await pressControl('Restore project');

  expect(await findText('The free plan includes 2 active projects.')).toBeVisible();
});

test('a Manager archives a project', async () => {
  const { owner, projectPath } = await createSite();
  await launchApp({ user: await addMember(owner, 'manager'), url: `${projectPath}/settings` });

  await pressControl('Archive project');

  expect(await findText('This project is archived')).toBeVisible();
});

test('a Manager cannot delete a project', async () => {
  const { owner, projectPath } = await createSite();
  await launchApp({ user: await addMember(owner, 'manager'), url: `${projectPath}/settings` });

  await findControl('Archive project');

  expect(screen.queryByText('Delete project')).toBeNull();
});

test('the Owner deletes a project by typing its name', async () => {
  const { owner, projectPath } = await createSite();
  const app = await launchApp({ user: owner, url: `${projectPath}/settings` });
  await pressControl('Delete project');
  expect(screen.getByRole('button', { name: 'Delete for everyone' })).toBeDisabled();

  await fillField('Type its name to confirm', 'Dock Repair');
  await pressControl('Delete for everyone');
  await waitUntilSynced(app);

  expect(await pullRecords(owner, 'projects')).toEqual([]);
});

test('a project that a teammate deletes while it is open says so', async () => {
  const { owner, project, projectPath } = await createSite();
  await launchApp({ user: await addMember(owner, 'editor'), url: `${projectPath}/gallery` });
  await findControl('Gallery');

  await pushDelete(owner, 'projects', project.id);

  expect(await findText('This project was deleted')).toBeVisible();
});

test('Export shares a ZIP file', async () => {
  const { owner, project, projectPath } = await createSite();
  await createUploadedPhoto(owner, project);
  const { services } = await launchApp({ user: owner, url: `${projectPath}/settings` });
  const sharedFiles: string[] = [];
  jest.mocked(services.share.shareFiles).mockImplementation(async (files) => {
    for (const { uri, fileName } of files)
      sharedFiles.push(`${fileName} ${Buffer.from(await services.files.readBytes(uri)).toString('latin1', 0, 2)}`);
  });

  await pressControl('Export project');
  await pressControl(/^Export · about/);

  await waitFor(() => expect(sharedFiles).toEqual(['Dock Repair.zip PK']));
});
