import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../../dev/server/postgres';
import { startSmtpServer, type TestSmtpServer } from './smtp-server';
import { waitUntil } from './wait-until';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/server');

interface ServerProcess {
  child: ChildProcess;
  exitCode: Promise<number | null>;
  getOutput: () => string;
}

export async function buildProductionServer(): Promise<void> {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', path.join(SERVER_DIRECTORY, 'scripts/build.ts')]);
}

/** Runs the built server with only `variables` and PostgreSQL's own `PG*` variables. */
export function spawnProductionServer(variables: Record<string, string>): ServerProcess {
  const postgresVariables = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const child = spawn(process.execPath, [path.join(SERVER_DIRECTORY, 'dist/main.js')], {
    env: { NODE_ENV: 'production', ...Object.fromEntries(postgresVariables), ...variables },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => (output += chunk.toString()));
  return { child, exitCode: new Promise((resolve) => child.on('close', resolve)), getOutput: () => output };
}

/** Runs the built server on an empty database until the current test ends. */
export async function startProductionServer(): Promise<ServerProcess & Pick<TestSmtpServer, 'url' | 'sentMessages'>> {
  const databaseUrl = getSiblingDatabaseUrl(`site_inspection_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'site-inspection-test-'));
  const smtpServer = await startSmtpServer();
  const serverProcess = spawnProductionServer({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://inspections.example.com',
    SESSION_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'no-reply@example.com',
    TILE_SOURCE_URL: 'http://127.0.0.1/{z}/{x}/{y}',
    TILE_ATTRIBUTION: 'Test imagery',
    MEDIA_DIRECTORY: mediaDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
  });
  const { child, exitCode, getOutput } = serverProcess;
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
    await Promise.all([smtpServer.stopListening(), dropDatabase(databaseUrl), rm(mediaDirectory, { recursive: true })]);
  });

  const port = await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`server exited with code ${child.exitCode}: ${getOutput()}`);
    return /"port":(\d+),"msg":"server started"/.exec(getOutput())?.[1];
  });
  return { ...serverProcess, url: `http://127.0.0.1:${port}`, sentMessages: smtpServer.sentMessages };
}
