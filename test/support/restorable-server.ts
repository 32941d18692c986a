import { cp, mkdir, rename, rm } from 'node:fs/promises';
import { sessionSchema } from '@site-inspection/domain/api/auth';
import { finishRestore } from '@site-inspection/server/src/features/restore/restore';
import supertest from 'supertest';
import { afterAll } from 'vitest';
import { runMaintenanceQuery } from '../../dev/server/postgres';
import { startTcpProxy, type TcpProxy } from './tcp-proxy';
import { startInstance, startTestServer, stopTestServer, type TestServer } from './test-server';
import { createTestUser, TEST_PASSWORD, type TestMember } from './test-users';

/** `url` is that of `proxy`, and so stays the same when the server starts again. */
type RestorableServer = TestServer & { proxy: TcpProxy };

/** Call it at the top level of a test file. */
export async function startRestorableServer(): Promise<RestorableServer> {
  const instance = await startTestServer();
  const proxy = await startTcpProxy(instance.url);
  const server = { ...instance, proxy, url: proxy.url };
  afterAll(async () => {
    proxy.stopListening();
    await stopTestServer(server);
    await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${server.databaseName}_backup`);
  });
  return server;
}

/** Clones the database, so that the tests need no PostgreSQL client programs. */
export function createBackup(server: RestorableServer): Promise<void> {
  const { databaseName, mediaDirectory } = server;
  return runWhileStopped(server, async () => {
    await runMaintenanceQuery(`CREATE DATABASE ${databaseName}_backup TEMPLATE ${databaseName}`);
    await mkdir(mediaDirectory, { recursive: true });
    await cp(mediaDirectory, `${mediaDirectory}-backup`, { recursive: true });
  });
}

/** The phones must be offline. */
export async function restoreBackup(server: RestorableServer, { hasFiles } = { hasFiles: true }): Promise<void> {
  const { databaseName, mediaDirectory } = server;
  await runWhileStopped(server, async () => {
    await runMaintenanceQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`);
    await runMaintenanceQuery(`ALTER DATABASE ${databaseName}_backup RENAME TO ${databaseName}`);
    await rm(mediaDirectory, { recursive: true });
    await rename(`${mediaDirectory}-backup`, mediaDirectory);
    if (!hasFiles) await rm(mediaDirectory, { recursive: true });
  });
  await finishRestore(server.context, !hasFiles);
}

export async function signInAgain(server: { url: string }, member: TestMember): Promise<TestMember> {
  const response = await supertest(server.url)
    .post('/auth/sign-in')
    .send({ email: member.email, password: TEST_PASSWORD });
  return { ...member, ...createTestUser(server, sessionSchema.parse(response.body)) };
}

async function runWhileStopped(server: RestorableServer, runOperation: () => Promise<void>): Promise<void> {
  server.proxy.setTarget(null);
  await server.stopListening();
  await runOperation();
  const { url, ...instance } = await startInstance(server);
  Object.assign(server, instance);
  server.proxy.setTarget(url);
}
