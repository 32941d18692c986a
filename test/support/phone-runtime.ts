import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Runtime } from '@site-inspection/mobile/src/sync/runtime';
import type { WorkspaceClient } from '@site-inspection/mobile/src/sync/workspace-client';
import axios from 'axios';
import { createNodeCoreServices, type NodeCoreServices } from '../../dev/stand-ins/node-core-services';
import type { TestMember } from './test-users';
import { waitUntil } from './wait-until';

/** The real sync client on SQLite, signed in as one member. */
export interface TestPhone {
  rootDirectory: string;
  services: NodeCoreServices;
  runtime: Runtime;
  client: WorkspaceClient;
}

/** Resolves after the first pull. */
export async function openPhone(
  server: { url: string },
  member: Pick<TestMember, 'session' | 'workspaceId'>,
): Promise<TestPhone> {
  const rootDirectory = await createPhoneDirectory();
  const services = createNodeCoreServices(rootDirectory, server.url, axios.create());
  const runtime = new Runtime(services);
  await runtime.startRuntime();
  await runtime.startSession(member.session);
  const client = await waitForClient(runtime, member.workspaceId);
  await client.syncNow();
  return { rootDirectory, services, runtime, client };
}

export async function closePhone({ runtime, rootDirectory }: TestPhone): Promise<void> {
  await runtime.stopRuntime();
  await rm(rootDirectory, { recursive: true, force: true });
}

/** Discards everything in memory and starts again from the phone's storage. */
export async function restartPhone(phone: TestPhone): Promise<void> {
  await restartRuntime(phone);
  phone.client = await waitForClient(phone.runtime, phone.client.workspaceId);
}

export async function restartRuntime(phone: TestPhone): Promise<void> {
  await phone.runtime.stopRuntime();
  phone.runtime = new Runtime(phone.services);
  await phone.runtime.startRuntime();
}

export function createPhoneDirectory(): Promise<string> {
  return mkdtemp(path.join(tmpdir(), 'site-inspection-phone-'));
}

export function findClient(runtime: Runtime, workspaceId: string): WorkspaceClient | undefined {
  const workspaces = runtime.account.getState().client?.listWorkspaces();
  return workspaces?.find(({ id }) => id === workspaceId)?.client;
}

function waitForClient(runtime: Runtime, workspaceId: string): Promise<WorkspaceClient> {
  return waitUntil(() => findClient(runtime, workspaceId));
}
