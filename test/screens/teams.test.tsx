import { screen, waitFor } from '@testing-library/react-native';
import { createProject } from '../support/record-factories';
import { pullRecords } from '../support/sync-requests';
import { createJpeg } from '../support/test-images';
import { createOwner, createUniqueEmail, type TestMember } from '../support/test-users';
import { launchApp, restartApp, setOnline } from './support/app';
import { createWorkspaceOnScreen, signUpOnScreen } from './support/flows';
import { fillField, findControl, findText, pressControl } from './support/interactions';
import {
  addMember,
  changeRole,
  createSite,
  receiveMailCode,
  receiveMailText,
  removeMember,
  server,
  setPlan,
} from './support/server';

async function fetchPlan(owner: TestMember): Promise<string | undefined> {
  return (await pullRecords(owner, 'workspaces'))[0]?.plan;
}

describe('members', () => {
  test('an invitation goes from the screen by mail to a new user, who confirms their address and joins', async () => {
    const email = createUniqueEmail();
    const app = await launchApp({ user: (await createSite()).owner, url: '/members' });
    await pressControl('Invite');
    await fillField('E-mail', email);
    await pressControl('Send invitation');
    expect(await receiveMailText(email)).toContain('North Yard');
    await app.runtime.endSession();

    await signUpOnScreen(email);
    await pressControl(/1 invitation waiting/);
    await fillField('6-digit code', await receiveMailCode(email));
    await pressControl('Accept');

    expect(await findText('Dock Repair')).toBeVisible();
  });

  test('Projects shows an invitation to another workspace', async () => {
    const [inviter, invitee] = await Promise.all([createOwner(server), createOwner(server)]);
    await inviter.http
      .post(`/workspaces/${inviter.workspaceId}/invitations`)
      .send({ email: invitee.email, role: 'editor' })
      .expect(200);

    await launchApp({ user: invitee });

    expect(await findText('1 invitation waiting')).toBeVisible();
  });

  test('a Manager sees the members but cannot change them', async () => {
    const owner = await createOwner(server);
    await launchApp({ user: await addMember(owner, 'manager'), url: '/members' });

    await findText(owner.email);

    expect(screen.queryByRole('button', { name: /Invite|Mia Kim/ })).toBeNull();
  });

  test.each([
    { taps: ['Viewer'], expected: { role: 'viewer' } },
    { taps: ['Make Owner', 'Transfer ownership'], expected: { role: 'owner' } },
    { taps: ['Remove from workspace', 'Remove'], expected: { status: 'removed' } },
  ])('the Owner taps $taps on a member', async ({ taps, expected }) => {
    const owner = await createOwner(server);
    const editor = await addMember(owner, 'editor');
    await launchApp({ user: owner, url: '/members' });

    for (const name of ['Test editor', ...taps]) await pressControl(name);

    await waitFor(async () =>
      expect(await pullRecords(owner, 'memberships')).toContainEqual(
        expect.objectContaining({ user_id: editor.id, ...expected }),
      ),
    );
  });

  test('a demotion takes effect on the open screen', async () => {
    const owner = await createOwner(server);
    const manager = await addMember(owner, 'manager');
    await launchApp({ user: manager, url: '/new-project' });
    await findControl('Create project');

    await changeRole(owner, manager, 'viewer');

    expect(await findText('Not available for your role')).toBeVisible();
  });

  test('a removal takes effect on the open screen', async () => {
    const { owner } = await createSite();
    const editor = await addMember(owner, 'editor');
    await launchApp({ user: editor });
    await findText('Dock Repair');

    await removeMember(owner, editor);

    expect(await findText('Create or join a workspace')).toBeVisible();
  });

  test('Members shows the cached list offline', async () => {
    const owner = await createOwner(server);
    const app = await launchApp({ user: owner, url: '/members' });
    await waitFor(async () =>
      expect(await app.services.storage.getItem(`server-cache.${owner.id}`)).toContain(owner.email),
    );

    setOnline(app, false);
    await restartApp(app, '/members');

    await findText(/Offline/);
    expect(await findText(owner.email)).toBeVisible();
  });
});

describe('workspaces', () => {
  test('a member leaves', async () => {
    await launchApp({ user: await addMember(await createOwner(server), 'editor'), url: '/workspaces' });

    await pressControl('Leave workspace');
    await pressControl('Leave');

    expect(await findText('Create or join a workspace')).toBeVisible();
  });

  test('the Owner deletes the workspace by typing its name', async () => {
    await launchApp({ user: await createOwner(server) });

    for (const name of ['Workspace: North Yard', 'Workspace settings', 'Delete workspace']) await pressControl(name);
    await fillField('Type its name to confirm', 'north yard ');
    await pressControl('Delete for everyone');

    expect(await findText('Create or join a workspace')).toBeVisible();
  });

  test('switching workspaces shows the projects of the chosen one', async () => {
    const { owner } = await createSite();
    await setPlan(owner, 'pro');
    await launchApp({ user: owner, url: '/workspaces' });
    await createWorkspaceOnScreen('South Yard');
    await findText('No projects yet');

    await pressControl('Workspace: South Yard');
    await pressControl('North Yard');

    expect(await findText('Dock Repair')).toBeVisible();
  });

  test('a member of several workspaces chooses one after the first sign-in', async () => {
    const owner = await createOwner(server);
    await setPlan(owner, 'pro');
    await owner.http.post('/workspaces').send({ name: 'South Yard' }).expect(200);
    await launchApp({ user: owner });

    await pressControl('South Yard');

    expect(await findControl('Workspace: South Yard')).toBeVisible();
  });

  test('a chosen logo syncs with the workspace', async () => {
    const owner = await createOwner(server);
    const { services } = await launchApp({ user: owner, url: '/workspace-settings' });
    const logoUri = `${services.files.cacheDirectory}logo.jpg`;
    await services.files.writeBytes(logoUri, await createJpeg());
    jest.mocked(services.photoLibrary.pickPhotos).mockResolvedValue([logoUri]);

    await pressControl('Choose a logo');

    await findControl('Remove the logo');
    expect(await pullRecords(owner, 'workspaces')).toMatchObject([
      { logo_data_uri: expect.stringMatching(/^data:image\/png/) },
    ]);
  });
});

describe('plan', () => {
  test('a third project opens Plan with the reason, also offline', async () => {
    const { owner } = await createSite();
    await createProject(owner);
    setOnline(await launchApp({ user: owner }), false);

    await pressControl('New project');

    expect(await findText('The free plan includes 2 active projects.')).toBeVisible();
  });

  test('a second free workspace opens Plan with the reason', async () => {
    await launchApp({ user: await createOwner(server), url: '/workspaces' });

    await createWorkspaceOnScreen('South Yard');

    expect(await findText('The free plan includes 1 workspace of your own.')).toBeVisible();
  });

  test('a fourth member opens Plan with the usage', async () => {
    const owner = await createOwner(server);
    await Promise.all([addMember(owner, 'editor'), addMember(owner, 'viewer')]);
    await launchApp({ user: owner, url: '/members' });

    await pressControl('Invite');

    expect(await findText('3 of 3')).toBeVisible();
  });

  test("a Manager sees the Owner's name instead of the buy buttons", async () => {
    await launchApp({ user: await addMember(await createOwner(server), 'manager'), url: '/plan' });

    await findText('Ask Mia Kim');

    expect(screen.queryByText(/a month/)).toBeNull();
  });

  test.each([
    ['active', /Pro is active/, 'pro'],
    ['pending', /waiting for approval/, 'free'],
    ['purchases_unavailable', /aren’t available/, 'free'],
  ] as const)('a purchase that ends as %s says so', async (purchaseAnswer, message, expectedPlan) => {
    const owner = await createOwner(server);
    await launchApp({ user: owner, url: '/plan', device: { purchaseAnswer } });

    await pressControl('$19.99 a month');

    await findText(message);
    expect(await fetchPlan(owner)).toBe(expectedPlan);
  });

  test.each([
    ['Terms of use', 'https://example.com/terms'],
    ['Privacy policy', 'https://example.com/privacy'],
  ])('the offer links to %s', async (label, expectedUrl) => {
    const app = await launchApp({ user: await createOwner(server), url: '/plan' });

    await pressControl(label);

    expect(app.services.documents.openWebPage).toHaveBeenCalledWith(expectedUrl);
  });

  test('a purchase that never reached the server is finished at the next start', async () => {
    const owner = await createOwner(server);
    const app = await launchApp({ user: owner, url: '/plan' });
    const { request } = app.services.network.http.interceptors;
    const interceptorId = request.use((config) =>
      config.url?.endsWith('/purchases') ? Promise.reject(new Error('request dropped')) : config,
    );
    await pressControl('$19.99 a month');
    await findText(/No connection/);

    request.eject(interceptorId);
    await restartApp(app);

    await waitFor(async () => expect(await fetchPlan(owner)).toBe('pro'));
  });
});
