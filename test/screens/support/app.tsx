import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Session } from '@site-inspection/domain/api/auth';
import { RuntimeContext } from '@site-inspection/mobile/src/features/shell/runtime-context';
import { ServicesContext } from '@site-inspection/mobile/src/services/context';
import { Runtime } from '@site-inspection/mobile/src/sync/runtime';
import { listPendingItems } from '@site-inspection/mobile/src/sync/work-items';
import type { WorkspaceClient } from '@site-inspection/mobile/src/sync/workspace-client';
import { act, configure, screen, waitFor } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import type { FakeDeviceState } from '../../../dev/stand-ins/fake-device';
import type { TestUser } from '../../support/test-users';
import { createTestServices, type TestServices } from './test-services';

const ROUTES_DIRECTORY = path.resolve(__dirname, '../../../apps/mobile/src/routes');
const MODULE_LOAD_TIMEOUT_MS = 600_000;
/** Sync changes state at any time, as on a phone, so updates outside `act` are expected. */
const ACT_WARNING_PATTERN = /not wrapped in act|not configured to support act/;

export interface TestApp {
  services: TestServices;
  runtime: Runtime;
}

interface LaunchOptions {
  /** Starts signed in, with this user's workspaces already pulled. */
  user?: TestUser;
  url?: string;
  device?: Partial<FakeDeviceState>;
}

const launchedApps: { app: TestApp; rootDirectory: string }[] = [];
const logError = console.error;
console.error = (...args: unknown[]) => ACT_WARNING_PATTERN.test(String(args[0])) || logError(...args);
configure({ asyncUtilTimeout: Number(process.env.SCREEN_TIMEOUT_MS ?? 30_000) });

// Loading every screen first keeps Babel's work on a cold cache out of the first test's timeout.
beforeAll(() => {
  const routes = getMockContext(ROUTES_DIRECTORY);
  for (const routePath of routes.keys()) routes(routePath);
}, MODULE_LOAD_TIMEOUT_MS);

afterEach(async () => {
  for (const { app, rootDirectory } of launchedApps.splice(0)) {
    await app.runtime.stopRuntime();
    // A download that had already finished may still be writing its file.
    await rm(rootDirectory, { recursive: true, force: true, maxRetries: 10 });
  }
});

/** Renders the real router and screens on a new phone. It stops when the test ends. */
export async function launchApp({ user, url = '/', device = {} }: LaunchOptions = {}): Promise<TestApp> {
  const app = await startPhone(user?.session ?? null, device);
  renderApp(app, url);
  return app;
}

/** Starts a phone without screens, signed in as `user` or else as the user of `app`, and returns its client. */
export async function startSecondPhone(app: TestApp, user?: TestUser): Promise<WorkspaceClient> {
  return getClient(await startPhone(user?.session ?? app.runtime.sessions.store.getState().session, {}));
}

async function startPhone(session: Session | null, device: Partial<FakeDeviceState>): Promise<TestApp> {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'site-inspection-phone-'));
  const services = createTestServices(rootDirectory);
  services.device.setState(device);
  const app = { services, runtime: new Runtime(services) };
  launchedApps.push({ app, rootDirectory });
  await app.runtime.startRuntime();
  if (session) {
    await app.runtime.startSession(session);
    await app.runtime.syncAll();
  }
  return app;
}

/** Discards everything in memory and launches again from the phone's storage. */
export async function restartApp(app: TestApp, url = '/'): Promise<void> {
  screen.unmount();
  await app.runtime.stopRuntime();
  app.runtime = new Runtime(app.services);
  renderApp(app, url);
}

export function setOnline({ services }: TestApp, isOnline: boolean): void {
  act(() => services.network.setConnectionType(isOnline ? 'wifi' : 'none'));
}

/** Returns the client of the user's first workspace. */
export function getClient({ runtime }: TestApp): WorkspaceClient {
  const [workspace] = runtime.account.getState().client?.listWorkspaces() ?? [];
  if (!workspace) throw new Error('the app has no open workspace');
  return workspace.client;
}

/** Resolves when every saved record and file is on the server or in "Not sent". */
export async function waitUntilSynced(app: TestApp): Promise<void> {
  const client = getClient(app);
  await client.runExclusive(() => undefined);
  await waitFor(() => expect(listPendingItems(client.store.getState())).toEqual([]));
}

function renderApp({ services, runtime }: TestApp, initialUrl: string): void {
  function Providers({ children }: { children: ReactNode }): ReactNode {
    return (
      <ServicesContext value={services}>
        <RuntimeContext value={runtime}>{children}</RuntimeContext>
      </ServicesContext>
    );
  }
  renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper: Providers });
  // renderRouter turns fake timers on. Any `await` before they are off again loses updates.
  act(() => jest.advanceTimersByTime(0));
  jest.useRealTimers();
}
