import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { listPendingItems } from '@site-inspection/mobile/src/sync/work-items';
import { hasSystemErrorCode } from '@site-inspection/server/src/system-errors';
import { updateMembership } from '../../support/membership-changes';
import { closePhone, findClient, openPhone } from '../../support/phone-runtime';
import { createRecordSet } from '../../support/record-set';
import { pullPage } from '../../support/sync-requests';
import { startTcpProxy } from '../../support/tcp-proxy';
import { addMember } from '../../support/team-factories';
import { startTestServer, stopTestServer } from '../../support/test-server';
import { createOwner, type TestMember } from '../../support/test-users';
import { waitUntil } from '../../support/wait-until';
import { FAULT_ACTIONS } from './fault-actions';
import { createFaultyAdapter } from './faulty-transport';
import { assertInvariants } from './invariants';
import { createRandom } from './random';
import type { Deployment, Simulation } from './simulation-state';
import { retryNotSent, USER_ACTIONS } from './user-actions';

const STEP_COUNT = 75;

/** Keeps the id of every record that ever had a file, also after the record is deleted. */
const PUBLISHED_FILES_SQL = `
  CREATE TABLE published_files (id uuid PRIMARY KEY);
  CREATE FUNCTION record_published_file() RETURNS trigger LANGUAGE plpgsql AS
    'BEGIN INSERT INTO published_files VALUES (NEW.id) ON CONFLICT DO NOTHING; RETURN NULL; END';
  CREATE TRIGGER published AFTER UPDATE ON photos
    FOR EACH ROW WHEN (NEW.sha256 IS NOT NULL) EXECUTE FUNCTION record_published_file();
  CREATE TRIGGER published AFTER UPDATE ON reports
    FOR EACH ROW WHEN (NEW.sha256 IS NOT NULL) EXECUTE FUNCTION record_published_file();`;

export async function startDeployment(): Promise<Deployment> {
  const server = await startTestServer();
  await server.context.database.raw(PUBLISHED_FILES_SQL);
  return { server, proxy: await startTcpProxy(server.url) };
}

export async function stopDeployment({ server, proxy }: Deployment): Promise<void> {
  proxy.stopListening();
  await stopTestServer(server);
}

/**
 * Runs four phones in a new workspace, and throws if an invariant fails. `seed` decides the actions and faults.
 * Requests run concurrently in real time, so a failing seed may need several runs to fail again.
 */
export async function runSimulation(deployment: Deployment, seed: number): Promise<void> {
  const simulation: Simulation = {
    deployment,
    random: createRandom(seed),
    transportRandom: createRandom(-seed),
    hasFaults: true,
    phones: [],
    requests: [],
  };
  // Every seed signs up from one address.
  await deployment.server.context.database('rate_limits').delete();
  const owner = await createOwner(deployment.proxy);
  await createRecordSet(owner);
  try {
    await addPhone(simulation, owner);
    for (const role of ['manager', 'editor', 'editor'] as const)
      await addPhone(simulation, await addMember(deployment.server, owner, role));
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await runStep(simulation);
    await endFaults(simulation);
    await assertInvariants(simulation, (await pullPage({ ...owner, clientId: randomUUID() })).changes);
  } finally {
    for (const phone of simulation.phones) {
      await closePhone(phone);
      if (phone.backup) await rm(phone.backup.directory, { recursive: true });
    }
  }
}

async function addPhone(simulation: Simulation, member: TestMember): Promise<void> {
  const phone = await openPhone(simulation.deployment.proxy, member);
  phone.services.network.http.defaults.adapter = createFaultyAdapter(simulation);
  simulation.phones.push({ ...phone, member, work: [], deletedIds: new Set(), backup: null });
}

async function runStep(simulation: Simulation): Promise<void> {
  const { random } = simulation;
  const phone = random.drawItem(simulation.phones);
  if (!phone) return;
  const client = findClient(phone.runtime, phone.member.workspaceId);
  if (!client || random.drawIndex(3) === 0) return random.drawItem(FAULT_ACTIONS)?.(simulation, phone);
  try {
    await random.drawItem(USER_ACTIONS)?.({ random, phone, client });
  } catch (error) {
    // The app shows an AppError to the user, for example when a pull has just deleted the edited record.
    // tsx loads the app as CommonJS, with its own copy of the class, so `instanceof` would not match.
    if (!String(error).startsWith('AppError') || hasSystemErrorCode(error, 'invalid_input')) throw error;
  }
}

/** Restores every connection and membership. About half of the users then choose "Try again". */
async function endFaults(simulation: Simulation): Promise<void> {
  const { deployment, phones, random } = simulation;
  simulation.hasFaults = false;
  for (const phone of phones) {
    await updateMembership(deployment.server, phone.member, { status: 'active' });
    phone.services.network.setConnectionType('wifi');
  }
  await Promise.all(simulation.requests);
  await waitForConvergence(simulation);
  for (const phone of phones) {
    if (random.drawIndex(2) === 0) await retryNotSent({ random, phone, client: phone.client });
  }
  await waitForConvergence(simulation);
}

/** Resolves when no phone has pending work and each has pulled the server's last version. */
async function waitForConvergence({ deployment, phones }: Simulation): Promise<void> {
  await waitUntil(async () => {
    let hasConverged = true;
    for (const phone of phones) {
      const { workspaceId } = phone.member;
      const client = findClient(phone.runtime, workspaceId);
      const state = client?.store.getState();
      const workspace = { id: workspaceId, last_sync_version: state?.cursor.last_pulled_at ?? 0 };
      const isCurrent = Boolean(await deployment.server.context.database('workspaces').where(workspace).first('id'));
      phone.client = client ?? phone.client;
      if (isCurrent && state && listPendingItems(state).length === 0) continue;
      hasConverged = false;
      await phone.runtime.syncAll();
    }
    return hasConverged;
  }, 120_000);
}
