import { spawn } from 'node:child_process';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { listServerVariables, observeProcess, type ServerProcess, waitForServerUrl } from './production-server';
import type { TestServer } from './test-server';

const SOURCE_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/server/src');

interface ProcessOptions {
  databaseUrl?: string;
  /** The kernel fails a write that would make a file larger, as it does on a full disk. */
  maxFileKibibytes?: number;
}

/** Runs a production entry point on the data of `server`, until the current test ends. */
export function spawnEntryPoint(server: TestServer, fileName: string, options: ProcessOptions = {}): ServerProcess {
  const command = [process.execPath, '--import', 'tsx', path.join(SOURCE_DIRECTORY, fileName)];
  const script = `ulimit -f ${options.maxFileKibibytes ?? 'hard'} && exec "$@"`;
  const env = {
    ...process.env,
    ...listServerVariables(server),
    DATABASE_URL: options.databaseUrl ?? server.context.settings.databaseUrl,
    LOG_LEVEL: 'info',
  };
  const serverProcess = observeProcess(spawn('bash', ['-c', script, 'bash', ...command], { env }));
  onTestFinished(() => killProcess(serverProcess));
  return serverProcess;
}

export async function startServerProcess(
  server: TestServer,
  options?: ProcessOptions,
): Promise<ServerProcess & { url: string }> {
  const serverProcess = spawnEntryPoint(server, 'main.ts', options);
  return { ...serverProcess, url: await waitForServerUrl(serverProcess) };
}

export async function killProcess({ child, exitCode }: ServerProcess): Promise<void> {
  child.kill('SIGKILL');
  await exitCode;
}
