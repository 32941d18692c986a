import { type ChildProcess, type ChildProcessWithoutNullStreams, execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../../dev/server/postgres';
import { startSmtpServer, type TestSmtpServer } from './smtp-server';
import type { TestServer } from './test-server';
import { waitUntil } from './wait-until';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/server');

const SERVER_VARIABLES = {
  PUBLIC_URL: 'https://inspections.example.com',
  MAIL_FROM: 'no-reply@example.com',
  TILE_SOURCE_URL: 'http://tiles.invalid/{z}/{x}/{y}',
  TILE_ATTRIBUTION: 'Test imagery',
  HOST: '127.0.0.1',
  PORT: '0',
};

export interface ServerProcess {
  child: ChildProcess;
  exitCode: Promise<number | null>;
  getOutput: () => string;
}

/** The environment of a production server that shares the data and the sessions of `server`. */
export function listServerVariables({ context: { settings }, mediaDirectory }: TestServer): Record<string, string> {
  return {
    ...SERVER_VARIABLES,
    DATABASE_URL: settings.databaseUrl,
    SESSION_SECRET: settings.sessionSecret,
    SMTP_URL: 'smtp://mail.invalid',
    MEDIA_DIRECTORY: mediaDirectory,
  };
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
  return observeProcess(child);
}

export function observeProcess(child: ChildProcessWithoutNullStreams): ServerProcess {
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
    ...SERVER_VARIABLES,
    DATABASE_URL: databaseUrl,
    SESSION_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: smtpServer.url,
    MEDIA_DIRECTORY: mediaDirectory,
  });
  const { child, exitCode } = serverProcess;
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
    await Promise.all([smtpServer.stopListening(), dropDatabase(databaseUrl), rm(mediaDirectory, { recursive: true })]);
  });

  return { ...serverProcess, url: await waitForServerUrl(serverProcess), sentMessages: smtpServer.sentMessages };
}

export async function waitForServerUrl({ child, getOutput }: ServerProcess): Promise<string> {
  const port = await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`server exited with code ${child.exitCode}: ${getOutput()}`);
    return /"port":(\d+),"msg":"server started"/.exec(getOutput())?.[1];
  }, 50_000);
  return `http://127.0.0.1:${port}`;
}
