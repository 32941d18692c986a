import { screen, waitFor } from '@testing-library/react-native';
import { createProject } from '../support/record-factories';
import { pullRecords } from '../support/sync-requests';
import { createOwner, type TestMember } from '../support/test-users';
import { launchApp, restartApp, setOnline } from './support/app';
import { createWorkspaceOnScreen } from './support/flows';
import { findText, pressControl } from './support/interactions';
import { addMember, createSite, server, verifyEmail } from './support/server';

async function fetchPlan(owner: TestMember): Promise<string | undefined> {
  return (await pullRecords(owner, 'workspaces'))[0]?.plan;
}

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
  const owner = await verifyEmail(await createOwner(server));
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
] as const)('a purchase that ends as %s says so', async (purchaseOutcome, message, expectedPlan) => {
  const owner = await createOwner(server);
  await launchApp({ user: owner, url: '/plan', device: { purchaseOutcome } });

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
