import { expect, test } from 'vitest';
import { dropRequests } from '../support/phone-faults';
import { createOwnedProject, SITE_CENTER } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pushMutations, type TestMutation } from '../support/sync-requests';
import { goOffline, startPhone, syncPhone, type TestPhone } from '../support/test-phone';

const server = await startSuiteServer();

/** Returns an offline phone that lacks 500 issues. With their history rows, they fill more than one page. */
async function createOutdatedPhone(): Promise<TestPhone> {
  const { owner, project } = await createOwnedProject(server);
  const phone = await startPhone(server, owner);
  goOffline(phone);
  const fields = { project_id: project.id, title: 'Cracked slab', ...SITE_CENTER };
  await pushMutations(owner, Array<TestMutation>(500).fill({ table: 'issues', operation: 'create', fields }));
  return phone;
}

test('a pull stores every page', async () => {
  const phone = await createOutdatedPhone();

  await syncPhone(phone);

  expect(await phone.client.database.fetchRecords('issues')).toHaveLength(500);
});

test('a page is stored although the download of the next one fails', async () => {
  const phone = await createOutdatedPhone();
  const { last_pulled_at: firstSince } = phone.client.store.getState().cursor;
  dropRequests(phone, ({ params }) => params?.since > firstSince);

  phone.services.network.setConnectionType('wifi');
  await phone.client.syncNow();

  expect(await phone.client.database.fetchRecords('issues')).toHaveLength(450);
});
