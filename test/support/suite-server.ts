import { afterAll } from 'vitest';
import { startTestServer, stopTestServer, type TestServer, type TestServerOverrides } from './test-server';

/** Starts a server that the tests of one Vitest file share. Call it at the top level of the file. */
export async function startSuiteServer(overrides?: TestServerOverrides): Promise<TestServer> {
  const server = await startTestServer(overrides);
  afterAll(() => stopTestServer(server));
  return server;
}
