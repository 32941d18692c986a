import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Project } from '@site-inspection/domain/records/project';
import type { CreateFields } from '@site-inspection/domain/tables';
import { Runtime } from '@site-inspection/mobile/src/sync/runtime';
import { listPendingItems } from '@site-inspection/mobile/src/sync/work-items';
import type { WorkspaceClient } from '@site-inspection/mobile/src/sync/workspace-client';
import axios from 'axios';
import { onTestFinished } from 'vitest';
import { createNodeCoreServices, type NodeCoreServices } from '../../dev/stand-ins/node-core-services';
import { SITE_CENTER } from './record-factories';
import { createJpeg } from './test-images';
import type { TestMember } from './test-users';
import { waitUntil } from './wait-until';

/** The real sync client on SQLite, signed in as one member. */
export interface TestPhone {
  services: NodeCoreServices;
  runtime: Runtime;
  client: WorkspaceClient;
}

/** Resolves after the first pull. The phone stops when the current test finishes. */
export async function startPhone(server: { url: string }, member: TestMember): Promise<TestPhone> {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'site-inspection-phone-'));
  const services = createNodeCoreServices(rootDirectory, server.url, axios.create());
  const runtime = new Runtime(services);
  await runtime.startRuntime();
  await runtime.startSession(member.session);
  const phone = { services, runtime, client: await waitForClient(runtime, member.workspaceId) };
  onTestFinished(async () => {
    await phone.runtime.stopRuntime();
    await rm(rootDirectory, { recursive: true, force: true });
  });
  await phone.client.syncNow();
  return phone;
}

/** Discards everything in memory and starts again from the phone's storage. */
export async function restartPhone(phone: TestPhone): Promise<void> {
  await phone.runtime.stopRuntime();
  phone.runtime = new Runtime(phone.services);
  await phone.runtime.startRuntime();
  phone.client = await waitForClient(phone.runtime, phone.client.workspaceId);
}

export function goOffline(phone: TestPhone): void {
  phone.services.network.setConnectionType('none');
}

/** Reconnects, and resolves when nothing is pending and the phone has pulled the result. */
export async function syncPhone({ services, client }: TestPhone): Promise<void> {
  services.network.setConnectionType('wifi');
  await client.syncNow();
  await waitUntil(() => listPendingItems(client.store.getState()).length === 0);
  await client.syncNow();
}

/** Saves a new photo as the camera does, and returns its id. */
export async function takePhoto(
  { services, client }: TestPhone,
  project: Pick<Project, 'id'>,
  jpeg?: Buffer,
): Promise<string> {
  const id = randomUUID();
  const sourceUri = `${services.files.cacheDirectory}${id}.jpg`;
  await services.files.writeBytes(sourceUri, jpeg ?? (await createJpeg()));
  await client.saveMedia({
    table: 'photos',
    operation: 'create',
    id,
    sourceUri,
    fields: { project_id: project.id, taken_at: Date.now(), width: 800, height: 600 },
  });
  return id;
}

export async function addIssue(
  { client }: TestPhone,
  project: Pick<Project, 'id'>,
  fields: Partial<CreateFields<'issues'>> = {},
): Promise<string> {
  const id = randomUUID();
  await client.writeChanges([
    {
      table: 'issues',
      operation: 'create',
      id,
      fields: { project_id: project.id, number: 1, title: 'Cracked slab', ...SITE_CENTER, ...fields },
    },
  ]);
  return id;
}

function waitForClient(runtime: Runtime, workspaceId: string): Promise<WorkspaceClient> {
  return waitUntil(
    () =>
      runtime.account
        .getState()
        .client?.listWorkspaces()
        .find(({ id }) => id === workspaceId)?.client,
  );
}
