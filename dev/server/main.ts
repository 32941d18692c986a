import path from 'node:path';
import { ROLE_LABELS } from '@site-inspection/domain/labels';
import { roleSchema } from '@site-inspection/domain/permissions';
import { buildAssets } from '@site-inspection/server/scripts/build-assets';
import { REPOSITORY_DIRECTORY, spawnExpo, waitForMetro } from '../expo-cli';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demo/demo-accounts';
import { loadDemoAssets } from './demo/demo-assets';
import { loadDemo } from './demo/load-demo';
import { startDevServer } from './dev-server';
import { createDatabaseIfMissing, getDatabaseUrl } from './postgres';
import { exitWithError } from './prerequisite-error';

const DATA_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.dev-data');

async function main(): Promise<void> {
  const {
    HOST = '0.0.0.0',
    PORT = '3000',
    PHONE_PORT = '8081',
    PREVIEW_PORT = '8082',
    PUBLIC_URL,
    DEMO_DATA_DIRECTORY,
  } = process.env;
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await buildAssets(path.join(DATA_DIRECTORY, 'assets'));
  const assets = await loadDemoAssets({
    dataDirectory: DEMO_DATA_DIRECTORY,
    cacheDirectory: path.join(DATA_DIRECTORY, 'demo'),
  });
  const server = await startDevServer({
    databaseUrl,
    dataDirectory: DATA_DIRECTORY,
    assets,
    host: HOST,
    port: Number(PORT),
    publicUrl: PUBLIC_URL,
  });
  await loadDemo(server.context, assets);

  const environment = { EXPO_PUBLIC_DEV_SERVER_PORT: PORT };
  const phoneBundler = spawnExpo('dev/phone', ['start', '--dev-client', '--port', PHONE_PORT], { environment });
  const previewBundler = spawnExpo('dev/preview', ['start', '--port', PREVIEW_PORT], { environment });
  for (const bundler of [phoneBundler, previewBundler]) bundler.once('exit', (exitCode) => process.exit(exitCode));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());
  await waitForMetro(previewBundler, `http://localhost:${PREVIEW_PORT}`);

  const accountLines = roleSchema.options.map(
    (role) => `    ${ROLE_LABELS[role].padEnd(8)} ${DEMO_ACCOUNTS[role].email}`,
  );
  console.log(`
  Preview   http://localhost:${PREVIEW_PORT}/phone.html
  Phone     Metro on port ${PHONE_PORT}, for a development build
  Server    ${server.url}
  Mailbox   ${server.url}/dev/mail

  Demo accounts, with the password ${DEMO_PASSWORD}
${accountLines.join('\n')}
`);
}

main().catch(exitWithError);
