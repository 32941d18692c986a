import getPort from 'get-port';
import { spawnExpo, waitForMetro } from '../expo-cli';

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
  await waitForMetro(child, url);
  return { url, stopBundler: () => void child.kill() };
}
