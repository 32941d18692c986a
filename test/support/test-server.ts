import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDiskMediaStore } from '@site-inspection/server/src/adapters/disk-media-store';
import type { ServerContext, ServerDependencies, ServerSettings } from '@site-inspection/server/src/context';
import { createServer } from '@site-inspection/server/src/create-server';
import { startListening } from '@site-inspection/server/src/listen';
import { createLogger } from '@site-inspection/server/src/logger';
import type { MailMessage } from '@site-inspection/server/src/ports/mailer';
import { createFakeStoreVerifiers } from '../../dev/server/fake-store-verifier';
import { dropDatabase, getSiblingDatabaseUrl, runMaintenanceQuery } from '../../dev/server/postgres';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createJpeg } from './test-images';

export interface TestServer {
  url: string;
  context: ServerContext;
  clock: FakeClock;
  databaseName: string;
  mediaDirectory: string;
  /** Filled unless `mailer` is overridden. */
  sentMessages: MailMessage[];
  /** In use unless `storeVerifiers` is overridden. */
  fakeStores: ReturnType<typeof createFakeStoreVerifiers>;
  stopListening: () => Promise<void>;
  deleteData: () => Promise<void>;
}

export type TestServerOverrides = Partial<Omit<ServerDependencies, 'settings' | 'clock'>> & {
  settings?: Partial<ServerSettings>;
};

/** Starts the real server on a loopback port, with a new database and a temporary media directory. */
export async function startTestServer(overrides: TestServerOverrides = {}): Promise<TestServer> {
  const databaseName = `site_inspection_test_${randomBytes(6).toString('hex')}`;
  const templateName = process.env.TEMPLATE_DATABASE_NAME ?? 'template0';
  await runMaintenanceQuery(`CREATE DATABASE ${databaseName} ENCODING 'UTF8' TEMPLATE ${templateName}`);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'site-inspection-test-'));
  return startInstance({ databaseName, mediaDirectory: path.join(dataDirectory, 'media') }, overrides);
}

/** Starts a server on the database and the media directory of another, which may be running or stopped. */
export async function startInstance(
  { databaseName, mediaDirectory }: Pick<TestServer, 'databaseName' | 'mediaDirectory'>,
  overrides: TestServerOverrides = {},
): Promise<TestServer> {
  const databaseUrl = getSiblingDatabaseUrl(databaseName);
  const dataDirectory = path.dirname(mediaDirectory);
  const clock = createFakeClock();
  const sentMessages: MailMessage[] = [];
  const fakeStores = createFakeStoreVerifiers(clock);

  const server = await createServer({
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    clock,
    mailer: { sendMail: (message) => Promise.resolve(void sentMessages.push(message)) },
    mediaStore: createDiskMediaStore(mediaDirectory),
    storeVerifiers: fakeStores,
    tileSource: {
      info: { source_id: 'test', attribution: 'Test imagery', max_zoom: 17 },
      fetchTile: () => createJpeg({ width: 256, height: 256 }),
    },
    ...overrides,
    settings: {
      databaseUrl,
      publicUrl: '',
      sessionSecret: 'test-secret-test-secret-test-secret',
      bcryptCost: 4,
      trustedProxyCount: 1,
      countryHeader: undefined,
      assetDirectory: path.join(dataDirectory, 'assets'),
      ...overrides.settings,
    },
  });
  const { port, stopListening } = await startListening(server, '127.0.0.1', 0);
  const url = `http://127.0.0.1:${port}`;
  server.context.settings.publicUrl ||= url;

  async function deleteData(): Promise<void> {
    await dropDatabase(databaseUrl);
    await rm(dataDirectory, { recursive: true, force: true });
  }

  return {
    url,
    context: server.context,
    clock,
    databaseName,
    mediaDirectory,
    sentMessages,
    fakeStores,
    stopListening,
    deleteData,
  };
}

export async function stopTestServer(server: TestServer): Promise<void> {
  await server.stopListening();
  await server.deleteData();
}
