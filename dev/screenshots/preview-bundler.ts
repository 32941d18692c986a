import { setTimeout } from 'node:timers/promises';
import getPort from 'get-port';
import { spawnExpo } from '../expo-cli';

const POLL_INTERVAL_MS = 250;

export interface PreviewBundler {
  url: string;
  stopBundler: () => void;
}

/** Starts Metro for the preview on a free port. */
export async function startPreviewBundler(): Promise<PreviewBundler> {
  const port = await getPort();
  const url = `http://localhost:${port}`;
  const child = spawnExpo('dev/preview', ['start', '--localhost', '--port', String(port)], {
    environment: { CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  while (!(await isAnswering(`${url}/status`))) {
    if (child.exitCode !== null) throw new Error(`expo start exited with code ${child.exitCode}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
  return { url, stopBundler: () => void child.kill() };
}

function isAnswering(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}
