import { screen, waitFor } from '@testing-library/react-native';
import { pullRecords } from '../support/sync-requests';
import { createJpeg } from '../support/test-images';
import { createOwner, createUniqueEmail } from '../support/test-users';
import { launchApp, restartApp, setOnline } from './support/app';
import { createWorkspaceOnScreen, signUpOnScreen } from './support/flows';
import { fillField, findControl, findText, pressControl } from './support/interactions';
import { savePhoto } from './support/photos';
import {
  addMember,
  changeRole,
  createSite,
  inviteUser,
  receiveMailCode,
  receiveMailText,
  removeMember,
  server,
  setPlan,
  verifyEmail,
} from './support/server';

describe('members', () => {
  test('an invitation goes from the screen by mail to a new user, who confirms their address and joins', async () => {
    const email = createUniqueEmail();
    const app = await launchApp({ user: await verifyEmail((await createSite()).owner), url: '/members' });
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

  test('an Owner confirms their address before the first invitation', async () => {
    const owner = await createOwner(server);
    await launchApp({ user: owner, url: '/members' });

    await pressControl('Confirm e-mail to invite');
    await fillField('6-digit code', await receiveMailCode(owner.email));

    expect(await findControl('Invite')).toBeVisible();
  });

  test('an invitation is declined after a confirmation', async () => {
    const inviter = await verifyEmail(await createOwner(server));
    const invitee = await verifyEmail(await createOwner(server));
    await inviteUser(inviter, invitee.email);
    await launchApp({ user: invitee, url: '/workspaces' });

    for (const name of ['Decline', 'Decline invitation']) await pressControl(name);

    await waitFor(async () => expect((await invitee.http.get('/invitations')).body.invitations).toEqual([]));
  });

  test('Projects shows an invitation to another workspace', async () => {
    const [inviter, invitee] = await Promise.all([createOwner(server), createOwner(server)]);
    await inviteUser(await verifyEmail(inviter), invitee.email);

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

  test('leaving with pending work names it', async () => {
    const { owner, project } = await createSite();
    const app = await launchApp({ user: await addMember(owner, 'editor'), url: '/workspaces' });
    setOnline(app, false);
    await savePhoto(app, project);

    await pressControl('Leave workspace');

    expect(await findText(/^You have 1 pending item/)).toBeVisible();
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
