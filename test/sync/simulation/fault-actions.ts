import { cp, rm } from 'node:fs/promises';
import { DAY_MS } from '@site-inspection/domain/clock';
import { createNodeCoreServices } from '../../../dev/stand-ins/node-core-services';
import { updateMembership } from '../../support/membership-changes';
import { createPhoneDirectory, restartRuntime } from '../../support/phone-runtime';
import { setPlan } from '../../support/team-factories';
import { startInstance } from '../../support/test-server';
import { expandWeights } from './random';
import type { SimulatedPhone, Simulation } from './simulation-state';

type FaultAction = (simulation: Simulation, phone: SimulatedPhone) => Promise<void> | void;

export const FAULT_ACTIONS = expandWeights<FaultAction>([
  [30, (_simulation, phone) => phone.runtime.syncAll()],
  [16, switchConnection],
  [6, skewClock],
  [6, (_simulation, phone) => restartRuntime(phone)],
  [14, copyOrRestorePhone],
  [16, changeMembership],
  [2, ({ deployment }, phone) => setPlan(deployment.server, phone.member, 'pro')],
  [1, restartServer],
]);

function switchConnection(_simulation: Simulation, { runtime, services }: SimulatedPhone): void {
  services.network.setConnectionType(runtime.connection.getState() === 'none' ? 'wifi' : 'none');
}

function skewClock({ random }: Simulation, { services }: SimulatedPhone): void {
  const offsetMs = (random.drawIndex(3) - 1) * DAY_MS;
  services.clock = { getTime: () => Date.now() + offsetMs };
}

/** Restores the phone that has a copy, or else makes a copy of `phone`. */
async function copyOrRestorePhone({ phones }: Simulation, phone: SimulatedPhone): Promise<void> {
  const target = phones.find(({ backup }) => backup !== null) ?? phone;
  await target.runtime.stopRuntime();
  if (target.backup) {
    await restoreBackup(target, target.backup);
  } else {
    target.backup = { directory: await createPhoneDirectory(), workCount: target.work.length };
    await cp(target.rootDirectory, target.backup.directory, { recursive: true });
  }
  await restartRuntime(target);
}

/** The restore itself erases unsent work that is newer than the copy, so that work is no longer expected. */
async function restoreBackup(phone: SimulatedPhone, backup: { directory: string; workCount: number }): Promise<void> {
  const { apiUrl, http } = phone.services.network;
  const { createDatabaseAdapter, files, images, transfers } = createNodeCoreServices(backup.directory, apiUrl, http);
  await rm(phone.rootDirectory, { recursive: true });
  phone.services = { ...phone.services, createDatabaseAdapter, files, images, transfers };
  phone.rootDirectory = backup.directory;
  phone.work = phone.work.slice(0, backup.workCount);
  phone.backup = null;
}

async function changeMembership({ deployment, random, phones }: Simulation, phone: SimulatedPhone): Promise<void> {
  const isOwner = phone === phones[0];
  if (isOwner) return;
  await updateMembership(deployment.server, phone.member, {
    role: random.drawItem(['manager', 'editor', 'viewer'] as const),
    status: random.drawItem(['active', 'active', 'removed'] as const),
  });
}

async function restartServer({ deployment }: Simulation): Promise<void> {
  deployment.proxy.setTarget(null);
  await deployment.server.stopListening();
  deployment.server = await startInstance(deployment.server);
  deployment.proxy.setTarget(deployment.server.url);
}
