import { Runtime } from '@site-inspection/mobile/src/sync/runtime';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestUser } from '../../support/test-users';
import type { TestApp } from './app';
import { createTestServices } from './test-services';

const cleanups: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0)) await cleanUp();
});

/** Starts a second phone with no screens, signed in and synced. It stops when the test ends. */
export async function launchHeadlessApp(user: TestUser): Promise<TestApp> {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'site-inspection-phone-'));
  const services = createTestServices(rootDirectory);
  const runtime = new Runtime(services);
  cleanups.push(() => runtime.stopRuntime().then(() => rmSync(rootDirectory, { recursive: true, force: true })));
  await runtime.startRuntime();
  await runtime.startSession(user.session);
  await runtime.syncAll();
  return { services, runtime };
}
