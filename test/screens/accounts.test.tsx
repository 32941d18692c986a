import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import supertest from 'supertest';
import { pullRecords } from '../support/sync-requests';
import { createOwner, createUniqueEmail, signUpUser, TEST_PASSWORD, type TestUser } from '../support/test-users';
import { getClient, launchApp, restartApp, setOnline, type TestApp, waitUntilSynced } from './support/app';
import { createProjectOnScreen, signInOnScreen, signUpOnScreen } from './support/flows';
import { fillField, findControl, findText, pressControl } from './support/interactions';
import { addMember, createSite, receiveMailCode, receiveMailText, server } from './support/server';

const NEW_PASSWORD = 'a new long password';

async function requestSignInStatus({ email }: TestUser, password: string): Promise<number> {
  return (await supertest(server.url).post('/auth/sign-in').send({ email, password })).status;
}

async function resetPasswordOnScreen({ email }: TestUser): Promise<void> {
  await fillField('6-digit code', await receiveMailCode(email));
  await fillField('New password', NEW_PASSWORD);
  await pressControl('Save password');
  await findText('Password saved.');
}

async function signOutWithUnsentProject(app: TestApp, name: string): Promise<void> {
  setOnline(app, false);
  await getClient(app).writeChanges([
    {
      table: 'projects',
      operation: 'create',
      id: app.services.createUuid(),
      fields: { name, center_lat: 0, center_lng: 0 },
    },
  ]);
  await pressControl('Account');
  await pressControl('Sign out');
  await findText('Sign out with 1 unsent item?');
  await pressControl('Sign out anyway');
  await findControl('Sign in');
  setOnline(app, true);
}

test('a wrong password shows an inline error', async () => {
  const { email } = await signUpUser(server);
  await launchApp();

  await signInOnScreen(email, 'wrong password');

  expect(await findText('That e-mail and password don’t match.')).toBeVisible();
});

test('a failed mail request does not hide the next sign-in error', async () => {
  const app = await launchApp();
  setOnline(app, false);
  await fillField('E-mail', createUniqueEmail());
  await pressControl('E-mail me a sign-in link');
  await findText(/^No connection/);
  setOnline(app, true);

  await signInOnScreen(createUniqueEmail());

  expect(await findText('That e-mail and password don’t match.')).toBeVisible();
});

test('signing up with a registered address leads to Sign in with that address', async () => {
  const { email } = await signUpUser(server);
  await launchApp();
  await signUpOnScreen(email);

  await pressControl('Sign in instead');

  await findControl('Forgot it?');
  expect(screen.getByDisplayValue(email)).toBeVisible();
});

test('a mailed link signs a new user in and asks for their name', async () => {
  const email = createUniqueEmail();
  const app = await launchApp();
  await fillField('E-mail', ` ${email.toUpperCase()} `);
  await pressControl('E-mail me a sign-in link');
  const token = /token=(\S+)/.exec(await receiveMailText(email))?.[1];

  act(() => router.push(`/auth-link?token=${token}`));
  await fillField('Your name', 'Lee Novak');
  await pressControl('Save');

  await findText('Create or join a workspace');
  await waitFor(() =>
    expect(app.runtime.sessions.store.getState().session?.user).toMatchObject({ email, display_name: 'Lee Novak' }),
  );
});

test('an unknown link says that it has expired', async () => {
  await launchApp({ url: '/auth-link?token=unknown' });

  expect(await findText('This link has expired')).toBeVisible();
});

test('a mailed code resets the password', async () => {
  const user = await signUpUser(server);
  await launchApp();

  await fillField('E-mail', user.email);
  await pressControl('Forgot it?');
  await resetPasswordOnScreen(user);

  expect(await requestSignInStatus(user, NEW_PASSWORD)).toBe(200);
});

test('signing in by mail to an unverified account asks for a new password', async () => {
  const { email } = await signUpUser(server);
  await launchApp();

  await fillField('E-mail', email);
  await pressControl('E-mail me a sign-in link');
  await fillField('6-digit code', await receiveMailCode(email));

  expect(await findText('Set a new password')).toBeVisible();
});

test('changing the password needs the current one', async () => {
  await launchApp({ user: await signUpUser(server), url: '/account' });

  await pressControl('Change password');
  await fillField('Current password', 'wrong password');
  await fillField('New password', NEW_PASSWORD);
  await pressControl('Save password');

  expect(await findText('That isn’t your current password.')).toBeVisible();
});

test('a signed-in user resets a forgotten password with a mailed code', async () => {
  const user = await signUpUser(server);
  await launchApp({ user, url: '/account' });

  await pressControl('Change password');
  await pressControl('Forgot it?');
  await resetPasswordOnScreen(user);

  expect(await requestSignInStatus(user, NEW_PASSWORD)).toBe(200);
});

test('work done offline with an expired session syncs after signing in again', async () => {
  const owner = await createOwner(server);
  const app = await launchApp({ user: owner });
  await supertest(server.url).post('/auth/sign-out').send(owner.session);
  await findText('Sign in again to sync');
  setOnline(app, false);
  await restartApp(app);
  await createProjectOnScreen('Pump House');

  await pressControl(/Sign in again when online/);
  setOnline(app, true);
  await signInOnScreen(owner.email);

  expect(await findText('All changes saved')).toBeVisible();
});

test('a screen that needs the server loads after signing in again from it', async () => {
  const owner = await createOwner(server);
  await launchApp({ user: owner, url: '/workspaces' });
  await supertest(server.url).post('/auth/sign-out').send(owner.session);

  await pressControl('Members');
  await pressControl('Sign in again');
  await signInOnScreen(owner.email);

  expect(await findText('1 member')).toBeVisible();
});

test('unsent work survives signing out and in again', async () => {
  const owner = await createOwner(server);
  const app = await launchApp({ user: owner });
  await signOutWithUnsentProject(app, 'Pump House');

  await signInOnScreen(owner.email);
  await findText('Pump House');
  await waitUntilSynced(app);

  expect(await pullRecords(owner, 'projects')).toMatchObject([{ name: 'Pump House' }]);
});

test("a teammate who signs in on the same phone sees none of another account's unsent work", async () => {
  const { owner } = await createSite();
  const manager = await addMember(owner, 'manager');
  const app = await launchApp({ user: owner });
  await signOutWithUnsentProject(app, 'Pump House');

  await signInOnScreen(manager.email);

  await findText('Dock Repair');
  expect(screen.queryByText(/Pump House|pending/)).toBeNull();
});

test('a deleted account can no longer sign in', async () => {
  const editor = await addMember((await createSite()).owner, 'editor');
  await launchApp({ user: editor, url: '/account' });

  await pressControl('Delete account');
  await fillField('Password', TEST_PASSWORD);
  await pressControl('Delete my account');

  await findControl('Sign in');
  expect(await requestSignInStatus(editor, TEST_PASSWORD)).toBe(401);
});

test('an Owner must transfer their workspace before deleting the account', async () => {
  await launchApp({ user: await createOwner(server), url: '/account' });

  await pressControl('Delete account');

  expect(await findText(/You own “North Yard”/)).toBeVisible();
});
