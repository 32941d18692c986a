import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '..');

const POLL_INTERVAL_MS = 250;
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Without these, Expo's CLI needs the internet. */
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

interface ExpoOptions {
  environment?: Record<string, string>;
  stdio?: StdioOptions;
}

/** Runs Expo's CLI in `projectDirectory`, relative to the repository. It ends when this process does. */
export function spawnExpo(
  projectDirectory: string,
  args: string[],
  { environment, stdio = ['ignore', 'inherit', 'inherit'] }: ExpoOptions = {},
): ChildProcess {
  const child = spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: path.resolve(REPOSITORY_DIRECTORY, projectDirectory),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, EXPO_NO_METRO_LAZY: '1', ...environment },
    stdio,
  });
  process.once('exit', () => child.kill());
  return child;
}

/** Resolves when the `expo start` process `child` answers at `url`. */
export async function waitForMetro(child: ChildProcess, url: string): Promise<void> {
  while (!(await isAnswering(`${url}/status`))) {
    if (child.exitCode !== null) throw new Error(`expo start exited with code ${child.exitCode}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

function isAnswering(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}
